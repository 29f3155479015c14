import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { ShownPage } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import type { Review } from '../review/useReviewForm';
import { PagePane } from './PagePane';
import { PageThumbnail } from './PageThumbnail';

const THUMBNAIL = { width: 44, height: 56 };

type Props = {
  review: Review;
  pages: readonly ShownPage[];
  /** Left out where it fills a column. */
  height?: number;
  onEnlarge: (index: number) => void;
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
      <Icon name={icon} size={18} />
      <AppText variant="label" color="primary" style={styles.actionText}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The page that the user is concerned with: that of the focused field, a chosen one, or that of the first doubt. */
export function PagePreview({ review, pages, height, onEnlarge, onAdd, onArrange }: Props): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [chosen, setChosen] = useState<number>();
  const { form, focused } = review;
  const marked = [...new Set([...(focused ? [focused] : []), ...form.toCheck])].flatMap((name) => {
    const { place } = form.fields[name];
    return place ? { ...place, name, doubtful: form.toCheck.includes(name) } : [];
  });
  const firstCounted = form.subTotals.find(({ leftOut }) => !leftOut)?.firstPage;
  const wanted =
    marked.find(({ name }) => name === focused)?.page ?? chosen ?? marked[0]?.page ?? firstCounted ?? 0;
  const index = Math.min(wanted, pages.length - 1);
  const page = pages[index];

  if (!page) {
    return (
      <View style={[styles.card, styles.empty]}>
        <PageAction icon="attach-file" label={t('review.pages.attach')} onPress={onAdd} />
      </View>
    );
  }

  function show(other: number): void {
    review.setFocused(null);
    setChosen(other);
  }

  return (
    <View style={[styles.card, height === undefined && styles.filling]}>
      <View style={[styles.stage, height === undefined ? styles.filling : { height }]}>
        <PagePane
          key={page.key}
          page={page}
          label={t('receipts.viewer.open', { page: index + 1 })}
          printed={review.draft.found?.printed[index]}
          spots={marked.filter((spot) => spot.page === index)}
          onPress={() => onEnlarge(index)}
        />
        {pages.length > 1 && (
          <FlatList
            data={pages}
            extraData={index}
            nestedScrollEnabled
            initialNumToRender={8}
            windowSize={3}
            showsVerticalScrollIndicator={false}
            style={styles.list}
            contentContainerStyle={styles.thumbnails}
            renderItem={({ item, index: at }) => (
              <Touchable
                label={t('receipts.pageOf', { page: at + 1, pages: pages.length })}
                aria-current={at === index}
                onPress={() => show(at)}
                style={[styles.thumbnail, at === index && styles.shown]}
              >
                <PageThumbnail page={item} {...THUMBNAIL} />
                <AppText variant="small" color="onStage" style={styles.number}>
                  {at + 1}
                </AppText>
              </Touchable>
            )}
          />
        )}
      </View>
      <View style={styles.actions}>
        <PageAction icon="add" label={t('review.pages.add')} onPress={onAdd} />
        <PageAction icon="crop-rotate" label={t('review.pages.arrange')} onPress={onArrange} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  empty: { padding: space.xs, borderStyle: 'dashed', borderColor: palette.inputBorder },
  filling: { flex: 1 },
  stage: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: palette.divider },
  list: { flexGrow: 0, borderLeftWidth: 1, borderLeftColor: palette.divider },
  thumbnails: { gap: space.xs, padding: space.xs },
  thumbnail: { borderRadius: radius.small + 2, borderWidth: 2, borderColor: palette.card },
  shown: { borderColor: palette.primary },
  number: {
    position: 'absolute',
    left: 2,
    bottom: 2,
    overflow: 'hidden',
    paddingHorizontal: 5,
    borderRadius: radius.small,
    backgroundColor: palette.stageScrim,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  actionText: { flexShrink: 1 },
}));
