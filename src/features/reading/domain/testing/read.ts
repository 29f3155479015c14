import { toDecimalString } from '@/src/utils/money';

import { extractReceipt, type ExtractionContext } from '../extractReceipt';
import { pagesFromPlainText } from '../plainText';
import type { TextPage } from '../TextReader';

export const TODAY = '2026-06-30';

/** A made-up receipt and what must be read from it; `undefined` where nothing may be. */
export type Sample = [name: string, text: string, expected: Record<string, unknown>];

/** The values alone, in one flat object. */
export function readPages(pages: TextPage[], context: Partial<ExtractionContext> = {}) {
  const { fields, seller, invoiceCount } = extractReceipt(pages, { today: TODAY, ...context });
  const found = Object.entries(fields);
  return {
    ...Object.fromEntries(found.map(([field, { value }]) => [field, value])),
    amount: fields.amount && toDecimalString(fields.amount.value),
    ...seller,
    invoiceCount,
    doubtful: found.filter(([, { doubtful }]) => doubtful).map(([field]) => field),
  };
}

export function readText(text: string, context: Partial<ExtractionContext> = {}) {
  return readPages(pagesFromPlainText(text), context);
}
