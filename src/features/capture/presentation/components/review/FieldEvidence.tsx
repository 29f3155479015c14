import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { ShownPage } from '@/src/features/receipts/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { keepFocusInView } from '../pages/keepFocusInView';
import { PageExcerpt } from '../pages/PageExcerpt';
import { FIELD_LABELS } from './fieldLabels';
import type { Review } from './useReviewForm';

type Props = {
  review: Review;
  /** Empty where the page is in view anyway. */
  pages: readonly ShownPage[];
  onEnlarge: (page: number) => void;
};

/** What the focused field was read from: the sentence that states a period, or else the strip of the page. */
export function FieldEvidence({ review: { form, focused }, pages, onEnlarge }: Props): ReactElement | null {
  const { t } = useLocale();
  const styles = useStyles();
  // It takes its room from the form, where the field may have been.
  useEffect(keepFocusInView, [focused]);
  if (!focused) return null;

  const { sentence, place } = form.fields[focused];
  const page = place && pages[place.page];
  if (sentence) {
    return (
      <View style={styles.quote}>
        <Icon name="format-quote" size={20} />
        <AppText variant="caption" numberOfLines={3} aria-live="polite" style={styles.sentence}>
          {sentence}
        </AppText>
      </View>
    );
  }
  return page ? (
    <PageExcerpt
      key={page.key}
      page={page}
      place={place}
      label={t('review.excerpt', { field: t(FIELD_LABELS[focused]) })}
      onPress={() => onEnlarge(place.page)}
    />
  ) : null;
}

const useStyles = themedStyles((palette) => ({
  quote: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.control,
    backgroundColor: palette.accentTint,
  },
  sentence: { flex: 1 },
}));
