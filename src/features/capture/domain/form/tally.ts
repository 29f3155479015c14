import { areMixed, combineInvoices, type FoundInvoice, type Purchase } from '@/src/features/reading/domain';
import type { Receipt } from '@/src/features/receipts/domain';
import type { Cents } from '@/src/utils/money';
import type { SubTotal } from '@/src/utils/receiptParts';

import type { Draft } from '../draft';
import type { ListedInvoice } from './FormState';

/** A draft's invoices under the user's ticks. */
export interface Tally {
  /** Empty for a single invoice. One in another currency than those counted is left out too. */
  subTotals: ListedInvoice[];
  /** The invoices read that are not unticked, whatever their currency. */
  ticked: FoundInvoice[];
  counted: FoundInvoice[];
  /** What those that count say together. */
  purchase: Purchase;
  mixed: boolean;
  /** The reading speaks for all pages, and so takes the place of what was read for the saved receipt. */
  replacesSaved: boolean;
}

export function subTotalOf({ fields, number, firstPage, lastPage }: FoundInvoice): SubTotal {
  const amount = fields.amount?.value ?? 0;
  return { amount, currency: fields.currency?.value, number, firstPage, lastPage, leftOut: false };
}

export function sumOfCounted(subTotals: readonly SubTotal[]): Cents {
  return subTotals.reduce((sum, { amount, leftOut }) => (leftOut ? sum : sum + amount), 0);
}

/** Undefined where it is in the currency of those that count, and so in the receipt's, even a corrected one. */
export function currencyOfInvoice({ currency }: SubTotal, all: readonly SubTotal[]): string | undefined {
  return all.some((other) => !other.leftOut && other.currency === currency) ? undefined : currency;
}

/** Where `marks` are among `listed`. Pages may have moved since, so they only tell twins apart. */
function indexesOf(marks: readonly SubTotal[], listed: readonly SubTotal[]): Set<number> {
  const found = new Set<number>();
  for (const { amount, number, firstPage } of marks) {
    const alike = [...listed.entries()].filter(
      ([index, other]) => !found.has(index) && (number ? other.number === number : other.amount === amount),
    );
    const match = alike.find(([, other]) => other.firstPage === firstPage) ?? alike[0];
    if (match) found.add(match[0]);
  }
  return found.size < listed.length ? found : new Set();
}

export function tallyOf({ found, reading, input }: Draft, saved: Receipt | null): Tally {
  const replacesSaved = !saved || (found?.unread.length === 0 && reading === 'settled');
  const invoices = found?.invoices ?? [];
  const asSaved = saved?.subTotals.map((part) => ({ ...part, currency: part.currency ?? saved.currency }));
  const marks = input.leftOut ?? asSaved?.filter(({ leftOut }) => leftOut) ?? [];

  function underTicks(listed: SubTotal[]): { parts: SubTotal[]; unticked: Set<number> } {
    const unticked = indexesOf(marks, listed);
    const currencies = listed
      .filter((_, index) => !unticked.has(index))
      .flatMap(({ currency }) => currency ?? []);
    const chosen = currencies.find((code) => code === input.typed.currency) ?? currencies[0];
    const parts = listed.map((part, index) => ({
      ...part,
      leftOut: unticked.has(index) || (part.currency ?? chosen) !== chosen,
    }));
    return { parts, unticked };
  }

  const { parts, unticked } = underTicks(invoices.map(subTotalOf));
  const ticked = invoices.filter((_, index) => !unticked.has(index));
  const counted = invoices.filter((_, index) => !parts[index]?.leftOut);
  const described = (part: SubTotal, index: number): ListedInvoice => {
    const { merchant, date } = invoices[index]?.fields ?? {};
    return { ...part, seller: merchant?.value, date: date?.value };
  };
  const listed = areMixed(invoices) ? parts.map(described) : parts;
  const subTotals = replacesSaved ? listed : underTicks(asSaved ?? []).parts;
  return {
    subTotals: subTotals.length > 1 ? subTotals : [],
    ticked,
    counted,
    purchase: combineInvoices(counted),
    mixed: replacesSaved && (areMixed(counted) || ticked.length > counted.length),
    replacesSaved,
  };
}
