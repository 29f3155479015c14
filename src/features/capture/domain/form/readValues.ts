import type { Finding } from '@/src/features/reading/domain';
import { cleanText } from '@/src/utils/cleanText';

import type { Draft } from '../draft';
import { amountText } from '../receiptForm';
import type { Candidate, Candidates, FormContext } from './FormState';
import { sellerNameIn } from './seller';
import { sumOfCounted, type Tally } from './tally';

function asRead<Value>(
  finding?: Finding<Value>,
  write: (value: Value) => string = String,
): Candidate | undefined {
  if (!finding) return undefined;
  const { value, runnersUp, ...evidence } = finding;
  const [text = '', ...others] = [value, ...runnersUp].map((found) => cleanText(write(found)));
  return { ...evidence, origin: 'read', text, runnersUp: others };
}

/** A read name gives way to that of the merchant which it is known as. */
function readMerchant({ purchase }: Tally, { saved, shop }: FormContext): Candidate | undefined {
  const printed = sellerNameIn(purchase);
  const read = asRead(purchase.fields.merchant);
  if (!read) return undefined;
  if (saved?.merchantName && printed === saved.seller?.printedName)
    return { ...read, text: saved.merchantName };
  if (!shop || shop.askedFor !== printed) return read;
  return { ...read, text: shop.name, doubtful: shop.doubtful, runnersUp: [read.text] };
}

function readAmount(draft: Draft, tally: Tally, write: (cents: number) => string): Candidate | undefined {
  const read = asRead(tally.purchase.fields.amount, write);
  // Unticking needs no reading to change the sum.
  if (!tally.replacesSaved && draft.input.leftOut && tally.subTotals.length > 0)
    return { origin: 'read', text: write(sumOfCounted(tally.subTotals)) };
  const missesPages = draft.reading === 'due' || Boolean(draft.found?.unread.length);
  // A sum is printed nowhere.
  const place = tally.counted.length > 1 ? undefined : read?.place;
  return read && { ...read, place, doubtful: read.doubtful || tally.mixed || missesPages };
}

/** What the invoices that count say. */
export function readCandidates(draft: Draft, tally: Tally, context: FormContext): Candidates {
  const { fields } = tally.purchase;
  const currency =
    draft.input.typed.currency ?? fields.currency?.value ?? (context.saved ?? context.defaults).currency;
  return {
    merchant: readMerchant(tally, context),
    product: asRead(fields.product),
    amount: readAmount(draft, tally, (cents) => amountText(cents, currency, context.language)),
    currency: asRead(fields.currency),
    purchaseDate: asRead(fields.date),
    orderNumber: asRead(fields.orderNumber),
    mfrWarrantyMonths: asRead(fields.warrantyMonths),
    returnDays: asRead(fields.returnDays),
  };
}
