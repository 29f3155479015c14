import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { pagesOf, type Attachment } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { space } from '@/src/infrastructure/theme/tokens';

import { PageThumbnail } from '../components/pages/PageThumbnail';

type Props = { files: readonly Attachment[]; name: string; onSplit: (firstPageId: string) => void };

/** The files of one receipt, with a cut to make between each two. */
export function FileStrip({ files, name, onSplit }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <FlatList
      horizontal
      data={files}
      keyExtractor={({ id }) => id}
      windowSize={3}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <View style={styles.file}>
          {index > 0 && (
            <Touchable
              label={t('capture.pile.splitLabel', { name, number: index + 1 })}
              onPress={() => onSplit(item.id)}
              style={styles.cut}
            >
              <Icon name="content-cut" size={18} />
              <AppText variant="small" color="primary">
                {t('capture.pile.split')}
              </AppText>
            </Touchable>
          )}
          <PageThumbnail page={pagesOf([item])[0]!} width={44} height={56} />
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { borderTopWidth: 1, borderTopColor: palette.divider },
  content: { paddingVertical: space.sm, paddingHorizontal: space.md },
  file: { flexDirection: 'row', alignItems: 'center' },
  cut: { alignItems: 'center', justifyContent: 'center', gap: 2, paddingHorizontal: space.md },
}));
