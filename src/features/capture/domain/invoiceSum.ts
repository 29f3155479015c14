import type { Language } from '@/src/utils/language';
import type { Cents } from '@/src/utils/money';

import type { Draft, DraftInvoice } from './draft';
import { amountText } from './receiptForm';

/** An invoice counts unless it is left out or in another currency: currencies are never added up. */
export function isCounted(invoice: DraftInvoice, currency: string): boolean {
  return !invoice.leftOut && (invoice.currency ?? currency) === currency;
}

export function countedTotals(invoices: readonly DraftInvoice[], currency: string): Cents[] {
  return invoices.filter((invoice) => isCounted(invoice, currency)).map((invoice) => invoice.amount);
}

export function sumOf(totals: readonly Cents[]): Cents {
  return totals.reduce((sum, total) => sum + total, 0);
}

/** The sub-totals of a receipt. None where the amount is no sum of them, as after a correction. */
export function subTotalsOf(
  invoices: readonly DraftInvoice[],
  amount: Cents | null | undefined,
  currency: string,
): Cents[] {
  const totals = countedTotals(invoices, currency);
  return totals.length > 1 && sumOf(totals) === amount ? totals : [];
}

/** Takes an invoice into the sum or out of it. Taking one in another currency switches to that currency. */
export function withInvoiceToggled(draft: Draft, index: number, language: Language): Draft {
  const chosen = draft.invoices[index];
  if (!chosen) return draft;
  const leftOut = isCounted(chosen, draft.texts.currency);
  const invoices = draft.invoices.map((invoice) => (invoice === chosen ? { ...invoice, leftOut } : invoice));
  const currency = chosen.currency ?? draft.texts.currency;
  const totals = countedTotals(invoices, currency);
  const amount = totals.length > 0 ? amountText(sumOf(totals), language) : '';
  const switched = currency !== draft.texts.currency;
  return {
    ...draft,
    hasContent: true,
    invoices,
    texts: { ...draft.texts, amount, currency },
    // A new draft's amount follows its invoices again, also when more pages are read.
    decided: [
      ...draft.decided.filter((name) => draft.savedHashes || name !== 'amount'),
      ...(switched ? (['currency'] as const) : []),
    ],
    evidence: { ...draft.evidence, amount: { offers: [] } },
  };
}
