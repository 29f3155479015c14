import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { themedStyles } from '@/src/infrastructure/theme/theme';
import { radius, space } from '@/src/infrastructure/theme/tokens';

import { pageRanges, readingTrouble } from '../../../domain/readingTrouble';
import { ChipRow } from './ChipRow';
import { listFields } from './fieldLabels';
import type { Review } from './useReviewForm';

/** Leads with what needs checking, and jumps to it. */
function CheckSummary({ review: { form, jumpTo } }: { review: Review }): ReactElement {
  const { t } = useLocale();
  const styles = useStyles();
  const [first] = form.toCheck;
  if (!first) {
    return (
      <View style={[styles.summary, styles.clear]}>
        <Icon name="check-circle" size={20} color="success" />
        <AppText variant="label" color="success" aria-live="polite" style={styles.texts}>
          {t('review.nothingToCheck')}
        </AppText>
      </View>
    );
  }
  const [count, fields] = [t('review.toCheck', { count: form.toCheck.length }), listFields(t, form.toCheck)];
  return (
    <Touchable
      label={`${count}: ${fields}`}
      onPress={() => jumpTo(first)}
      style={[styles.summary, styles.open]}
    >
      <Icon name="help" size={20} color="warning" />
      <View style={styles.texts}>
        <AppText variant="label" color="warning">
          {count}
        </AppText>
        <AppText variant="caption" numberOfLines={1} style={styles.fields}>
          {fields}
        </AppText>
      </View>
      <Icon name="arrow-downward" size={20} color="warning" />
    </Touchable>
  );
}

type Props = { review: Review; stopped: boolean; onReadAgain: () => void };

/** What reading came to: pages that are missing from it, a slip that is no purchase, and what to check. */
export function ReviewNotices({ review, stopped, onReadAgain }: Props): ReactElement {
  const { t } = useLocale();
  const { draft, form } = review;
  const trouble = readingTrouble(draft, stopped);
  const pages = trouble?.pages ?? [];
  const texts = {
    nothing: t('failures.unreadable'),
    engine: t('failures.reader-unavailable'),
    stopped: t('review.reading.stopped'),
    page: '',
  };
  const unread =
    pages.length > 0 && t('review.reading.unread', { count: pages.length, pages: pageRanges(pages) });
  const hasValues = draft.found !== null && draft.reading === 'settled';
  return (
    <>
      {trouble && (
        <Notice tone="warning" text={[texts[trouble.cause], unread].filter(Boolean).join(' ')}>
          {trouble.mayHelp && (
            <ChipRow offers={[{ label: t('review.reading.again'), icon: 'refresh', take: onReadAgain }]} />
          )}
        </Notice>
      )}
      {form.looksLike && <Notice tone="warning" text={t(`review.looksLike.${form.looksLike}`)} />}
      {hasValues && (form.toCheck.length > 0 || !trouble) && <CheckSummary review={review} />}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 44,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  clear: { backgroundColor: palette.successTint },
  open: { backgroundColor: palette.warningTint },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  fields: { maxWidth: '100%' },
}));
