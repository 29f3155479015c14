import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { space } from '@/src/infrastructure/theme/tokens';

import { countedTotals, isCounted, sumOf, withInvoiceToggled } from '../../../domain/invoiceSum';
import { amountText, currencyNamedIn, valueOf } from '../../../domain/receiptForm';
import type { DraftForm } from '../../useDraftForm';
import { CheckRow } from './CheckRow';
import { DraftTextField } from './DraftFields';

type Props = { editor: DraftForm };

function InvoiceList({ editor: { draft, form, revise } }: Props): ReactElement {
  const { t, formatMoney, language } = useLocale();
  const { invoices } = draft;
  const [amount, typedCurrency] = useWatch({ control: form.control, name: ['amount', 'currency'] });
  const currency = valueOf('currency', typedCurrency) ?? draft.initialTexts.currency;
  const totals = countedTotals(invoices, currency);

  function headline(): 'currencies' | 'listed' | 'partly' | 'summed' {
    if (new Set(invoices.map((invoice) => invoice.currency ?? currency)).size > 1) return 'currencies';
    if (valueOf('amount', amount) !== sumOf(totals)) return 'listed';
    return totals.length < invoices.length ? 'partly' : 'summed';
  }

  return (
    <Notice
      icon="functions"
      text={t(`review.invoices.${headline()}`, { found: invoices.length, counted: totals.length })}
    >
      <View>
        {invoices.map((invoice, index) => (
          <CheckRow
            key={index}
            name={t('receipts.facts.invoice', { number: invoice.number ?? index + 1 })}
            value={formatMoney(invoice.amount, invoice.currency ?? currency)}
            checked={isCounted(invoice, currency)}
            onToggle={() => revise((stored) => withInvoiceToggled(stored, index, language))}
          />
        ))}
      </View>
    </Notice>
  );
}

export function AmountSection({ editor }: Props): ReactElement {
  const { language } = useLocale();

  function typeAmount(text: string): void {
    editor.enter('amount', text);
    const current = editor.form.getValues('currency');
    const named = currencyNamedIn(text, current);
    if (named && named !== current) editor.enter('currency', named);
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.amount}>
          <DraftTextField
            editor={editor}
            name="amount"
            inputMode="decimal"
            placeholder={amountText(0, language)}
            onChangeText={typeAmount}
          />
        </View>
        <View style={styles.currency}>
          <DraftTextField editor={editor} name="currency" autoCapitalize="characters" autoCorrect={false} />
        </View>
      </View>
      {editor.draft.invoices.length > 1 && <InvoiceList editor={editor} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  amount: { flexGrow: 4, flexBasis: 150 },
  currency: { flexGrow: 1, flexBasis: 140 },
});
