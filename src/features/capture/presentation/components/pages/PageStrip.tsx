import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { ShownPage } from '@/src/features/receipts/domain/pages';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL = { width: 76, height: 96 };

type Props = {
  pages: readonly ShownPage[];
  onOpen: (index: number) => void;
  onAdd: () => void;
  onArrange: () => void;
};

function PageAction({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.action}>
      <Icon name={icon} size={20} />
      <AppText variant="label" color="primary" style={styles.actionText}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function PageStrip({ pages, onOpen, onAdd, onArrange }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  if (pages.length === 0) {
    return (
      <View style={[styles.strip, styles.empty]}>
        <PageAction icon="attach-file" label={t('review.pages.attach')} onPress={onAdd} />
      </View>
    );
  }
  return (
    <View style={styles.strip}>
      <FlatList
        horizontal
        data={pages}
        initialNumToRender={5}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.thumbnails}
        renderItem={({ item, index }) => (
          <Touchable label={t('receipts.viewer.open', { page: index + 1 })} onPress={() => onOpen(index)}>
            <PageThumbnail page={item} {...THUMBNAIL} />
            {pages.length > 1 && (
              <AppText variant="small" color="onStage" style={styles.number}>
                {index + 1}
              </AppText>
            )}
          </Touchable>
        )}
      />
      <View style={styles.actions}>
        <PageAction icon="add" label={t('review.pages.add')} onPress={onAdd} />
        <PageAction icon="crop-rotate" label={t('review.pages.arrange')} onPress={onArrange} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  empty: {
    justifyContent: 'center',
    padding: space.xs,
    borderStyle: 'dashed',
    borderColor: palette.inputBorder,
  },
  list: { flex: 1 },
  thumbnails: { gap: space.sm },
  number: {
    position: 'absolute',
    left: space.xs,
    bottom: space.xs,
    overflow: 'hidden',
    paddingHorizontal: 6,
    borderRadius: radius.small,
    backgroundColor: palette.stageScrim,
  },
  actions: { maxWidth: '60%' },
  action: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  actionText: { flexShrink: 1 },
}));
