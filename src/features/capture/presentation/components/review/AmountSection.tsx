import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/ActionButton';
import { AppText } from '@/components/AppText';
import { Notice } from '@/components/Notice';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { togglingInvoice } from '../../../domain/form/choices';
import { currencyOfInvoice, sumOfCounted } from '../../../domain/form/tally';
import { amountText, valueOf } from '../../../domain/receiptForm';
import { CheckRow } from './CheckRow';
import { CurrencyField } from './CurrencyField';
import { DraftTextField } from './DraftField';
import type { Review } from './useReviewForm';
import type { Saving } from './useSaving';

type Props = { review: Review; saving: Saving };

function InvoiceList({ review: { form, choose }, saving }: Props): ReactElement {
  const { t, formatMoney, formatDate } = useLocale();
  const { subTotals, texts, separable } = form;
  const counted = subTotals.filter(({ leftOut }) => !leftOut).length;

  function headline(): 'currencies' | 'listed' | 'partly' | 'summed' {
    if (subTotals.some((part) => currencyOfInvoice(part, subTotals))) return 'currencies';
    if (valueOf('amount', texts.amount) !== sumOfCounted(subTotals)) return 'listed';
    return counted < subTotals.length ? 'partly' : 'summed';
  }

  return (
    <Notice icon="functions" text={t(`review.invoices.${headline()}`, { found: subTotals.length, counted })}>
      <View>
        {subTotals.map((part, index) => (
          <CheckRow
            key={index}
            name={t('receipts.facts.invoice', { number: part.number ?? index + 1 })}
            value={formatMoney(part.amount, currencyOfInvoice(part, subTotals) ?? texts.currency)}
            note={[part.seller, part.date && formatDate(part.date)].filter(Boolean).join(' · ')}
            checked={!part.leftOut}
            onToggle={() => choose(togglingInvoice(index))}
          />
        ))}
      </View>
      {separable > 0 && (
        <>
          <AppText variant="caption">{t('review.invoices.mixed')}</AppText>
          <ActionButton
            icon="call-split"
            label={t('review.invoices.separate', { receipts: separable })}
            disabled={saving.busy}
            onPress={saving.saveSeparately}
          />
        </>
      )}
    </Notice>
  );
}

export function AmountSection({ review, saving }: Props): ReactElement {
  const { language } = useLocale();
  return (
    <>
      <View style={styles.row}>
        <View style={styles.amount}>
          <DraftTextField
            review={review}
            name="amount"
            inputMode="decimal"
            placeholder={amountText(0, review.form.texts.currency, language)}
          />
        </View>
        <View style={styles.currency}>
          <CurrencyField review={review} />
        </View>
      </View>
      {review.form.subTotals.length > 0 && <InvoiceList review={review} saving={saving} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  amount: { flexGrow: 4, flexBasis: 160 },
  currency: { flexGrow: 1, flexBasis: 140 },
});
