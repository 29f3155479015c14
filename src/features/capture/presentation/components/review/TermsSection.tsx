import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { RowGroup } from '@/components/Row';
import { ValueRow } from '@/components/ValueRow';
import { deadlinesOf, type Deadlines } from '@/src/features/reminders/domain';
import { useLocale } from '@/src/infrastructure/localization/locale';

import { countingFromDelivery, droppingDeadlines, keepingDeadlines } from '../../../domain/form/choices';
import { valueOf } from '../../../domain/receiptForm';
import { CheckRow } from './CheckRow';
import { ChipRow } from './ChipRow';
import { DraftTextField } from './DraftField';
import type { Review } from './useReviewForm';

type Props = { review: Review };

/** For a meal or fuel: the offer, or once it is taken the way back. */
export function DeadlineOffer({ review: { form, context, choose } }: Props): ReactElement | null {
  const { t } = useLocale();
  const { text, origin } = form.fields.statutoryMonths;
  const keep = {
    label: t('review.noDeadlines.keep'),
    take: () => choose(keepingDeadlines(context.defaults)),
  };
  const drop = {
    label: t('review.noDeadlines.drop'),
    icon: 'notifications-off' as const,
    take: () => choose(droppingDeadlines),
  };
  const isOpen = origin === 'default';
  if (!form.consumable || (!isOpen && (text !== '0' || form.texts.returnDays !== '0'))) return null;
  const state = isOpen ? 'offer' : origin === 'habit' ? 'remembered' : 'taken';
  return (
    <Notice icon="restaurant" text={t(`review.noDeadlines.${state}`)}>
      <ChipRow offers={isOpen ? [drop, keep] : [keep]} />
    </Notice>
  );
}

/** The periods, and the deadlines that follow from them as they are typed. */
export function TermsSection({ review }: Props): ReactElement {
  const { t, formatDate } = useLocale();
  const { texts, delivery } = review.form;
  const [correcting, setCorrecting] = useState(
    'statutoryMonths' in review.draft.input.typed && !review.form.consumable,
  );
  const purchaseDate = valueOf('purchaseDate', texts.purchaseDate);
  const returnDays = valueOf('returnDays', texts.returnDays) ?? 0;
  const mfrWarrantyMonths = valueOf('mfrWarrantyMonths', texts.mfrWarrantyMonths) ?? 0;
  const statutoryMonths = valueOf('statutoryMonths', texts.statutoryMonths);

  function shown(deadline: keyof Deadlines): string {
    if (!purchaseDate) return t('review.ends.needsDate');
    const end = deadlinesOf({
      purchaseDate,
      returnDays,
      mfrWarrantyMonths,
      statutoryMonths: statutoryMonths ?? 0,
    })[deadline];
    return end ? formatDate(end) : t('reminders.none');
  }

  const showsStatutory = correcting || statutoryMonths === undefined;
  const correct = {
    label: t('review.ends.correct', { count: statutoryMonths ?? 0 }),
    icon: 'edit' as const,
    take: () => setCorrecting(true),
  };
  return (
    <>
      <DraftTextField
        review={review}
        name="returnDays"
        inputMode="numeric"
        placeholder="0"
        below={
          delivery && (
            <CheckRow
              name={t('review.delivery.count', { date: formatDate(delivery.date) })}
              value={t('review.delivery.days', { count: delivery.days })}
              checked={delivery.counted}
              strikes={false}
              onToggle={() => review.choose(countingFromDelivery(!delivery.counted))}
            />
          )
        }
      />
      <DraftTextField review={review} name="mfrWarrantyMonths" inputMode="numeric" placeholder="0" />
      {showsStatutory && (
        <DraftTextField
          review={review}
          name="statutoryMonths"
          inputMode="numeric"
          placeholder="0"
          hint={t('review.ends.statutoryHint')}
          onChange={() => setCorrecting(true)}
        />
      )}
      <RowGroup>
        <ValueRow label={t('reminders.ends.return')} value={shown('returnEnd')} />
        <ValueRow label={t('review.ends.statutory')} value={shown('statutoryEnd')}>
          {!showsStatutory && (
            <View style={styles.correction}>
              <ChipRow offers={[correct]} />
            </View>
          )}
        </ValueRow>
        {mfrWarrantyMonths > (statutoryMonths ?? 0) && (
          <ValueRow label={t('reminders.ends.warranty')} value={shown('warrantyEnd')} />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ correction: { marginVertical: -4 } });
