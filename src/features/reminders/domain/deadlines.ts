import { plusDays, plusMonths, type CalendarDate } from '@/src/utils/calendar';
import type { ReceiptItem } from '@/src/utils/receiptParts';

import type { ReminderKind } from './reminder';

export interface PurchaseTerms {
  purchaseDate: CalendarDate;
  returnDays: number;
  statutoryMonths: number;
  mfrWarrantyMonths: number;
}

/** Each is the last day on which the right still holds, or null where there is none. */
export interface Deadlines {
  returnEnd: CalendarDate | null;
  statutoryEnd: CalendarDate | null;
  manufacturerEnd: CalendarDate | null;
  warrantyEnd: CalendarDate | null;
}

export function deadlinesOf(terms: PurchaseTerms): Deadlines {
  const { purchaseDate, returnDays, statutoryMonths, mfrWarrantyMonths } = terms;
  const after = (months: number): CalendarDate | null =>
    months > 0 ? plusMonths(purchaseDate, months) : null;
  return {
    returnEnd: returnDays > 0 ? plusDays(purchaseDate, returnDays) : null,
    statutoryEnd: after(statutoryMonths),
    manufacturerEnd: after(mfrWarrantyMonths),
    warrantyEnd: after(Math.max(statutoryMonths, mfrWarrantyMonths)),
  };
}

export type ItemisedTerms = PurchaseTerms & { items: readonly ReceiptItem[] };

/** The warranty of the items that end on one day, which is another than the receipt's. */
export interface OwnWarranty {
  months: number;
  end: CalendarDate;
  /** Of the first few items, ready to show. */
  names: string;
}

const MOST_NAMES = 3;

/** The statutory warranty holds for an item as for the receipt. Null where it ends with the receipt's. */
function ownMonthsOf(
  { statutoryMonths, mfrWarrantyMonths }: PurchaseTerms,
  item: ReceiptItem,
): number | null {
  const months = Math.max(statutoryMonths, item.warrantyMonths ?? mfrWarrantyMonths);
  return months > 0 && months !== Math.max(statutoryMonths, mfrWarrantyMonths) ? months : null;
}

/** Null for an item whose warranty ends with the receipt's. */
export function ownEndOf(terms: PurchaseTerms, item: ReceiptItem): CalendarDate | null {
  const months = ownMonthsOf(terms, item);
  return months === null ? null : plusMonths(terms.purchaseDate, months);
}

/** Soonest first. */
export function ownWarrantiesOf(terms: ItemisedTerms): OwnWarranty[] {
  const namesByMonths = new Map<number, Set<string>>();
  for (const item of terms.items) {
    const months = ownMonthsOf(terms, item);
    if (months !== null)
      namesByMonths.set(months, (namesByMonths.get(months) ?? new Set<string>()).add(item.name));
  }
  return [...namesByMonths]
    .sort(([one], [other]) => one - other)
    .map(([months, names]) => ({
      months,
      end: plusMonths(terms.purchaseDate, months),
      names: [...names].slice(0, MOST_NAMES).join(', ') + (names.size > MOST_NAMES ? ' …' : ''),
    }));
}

interface RemindedDeadline {
  kind: ReminderKind;
  /** Null for the receipt's own. */
  itemMonths: number | null;
  deadline: CalendarDate;
}

/** One for each reminder that a receipt gets. */
export function remindedDeadlinesOf(terms: ItemisedTerms): RemindedDeadline[] {
  const { returnEnd, warrantyEnd } = deadlinesOf(terms);
  const entry = (
    kind: ReminderKind,
    deadline: CalendarDate | null,
    itemMonths: number | null,
  ): RemindedDeadline[] => (deadline ? [{ kind, itemMonths, deadline }] : []);
  return [
    ...entry('return', returnEnd, null),
    ...entry('warranty', warrantyEnd, null),
    ...ownWarrantiesOf(terms).flatMap(({ end, months }) => entry('warranty', end, months)),
  ];
}

/** From this many days before its end, a deadline is shown as urgent. */
export const URGENT_WITHIN_DAYS = { return: 3, warranty: 30 } as const;
