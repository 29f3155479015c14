import type { Receipt, ReceiptContent, Transcript } from '@/src/features/receipts/domain';
import type { Origins } from '@/src/utils/receiptParts';
import { withoutGaps } from '@/src/utils/withoutGaps';

import { pagesToSave, type Draft } from './draft';
import type { FormState } from './form/FormState';
import { sellerToSave } from './form/seller';
import { currencyOfInvoice, tallyOf } from './form/tally';
import { byField, type FormValues } from './receiptForm';

function originsOf({ input }: Draft, form: FormState, saved: Receipt | null): Origins {
  const origins = byField((name) => {
    const { origin } = form.fields[name];
    // What is only presumed typed must not become the merchant's habit.
    const isPresumed = saved && !saved.origins[name] && origin === 'typed' && !(name in input.typed);
    return isPresumed ? undefined : origin;
  });
  return withoutGaps({ ...origins, items: form.itemsOrigin });
}

/** The receipt that a valid form stands for, but for its merchant. */
export function contentOf(
  draft: Draft,
  form: FormState,
  { merchant: _merchant, ...values }: FormValues,
  saved: Receipt | null,
): Omit<ReceiptContent, 'merchantId'> {
  return {
    ...values,
    orderNumber: values.orderNumber || null,
    categoryId: values.categoryId || null,
    subTotals: form.subTotals.map(({ seller: _seller, date: _date, ...part }) =>
      withoutGaps({ ...part, currency: currencyOfInvoice(part, form.subTotals) }),
    ),
    items: form.items.length > 0 || form.itemsOrigin === 'typed' ? form.items : null,
    seller: sellerToSave(form, saved),
    origins: originsOf(draft, form, saved),
    consumable: form.consumable,
    source: draft.source,
    pages: pagesToSave(draft, saved?.pages ?? []),
  };
}

/** What was read, without the pages of invoices that do not count. Null where the saved one holds. */
export function transcriptOf(draft: Draft, saved: Receipt | null): Transcript | null {
  const { found } = draft;
  const { counted, purchase, replacesSaved } = tallyOf(draft, saved);
  if (!found || found.text === null || !replacesSaved) return null;
  const isAmong = (invoices: typeof counted, page: number): boolean =>
    invoices.some(({ firstPage, lastPage }) => firstPage <= page && page <= lastPage);
  const pages = found.text
    .split('\f')
    .map((text, page) => (isAmong(found.invoices, page) && !isAmong(counted, page) ? '' : text));
  return { text: pages.join('\f'), items: purchase.items, language: purchase.language ?? null };
}
