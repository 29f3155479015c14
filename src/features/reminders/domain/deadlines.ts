import { plusDays, plusMonths, type CalendarDate } from '@/src/utils/calendar';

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

/** From this many days before its end, a deadline is shown as urgent. */
export const URGENT_WITHIN_DAYS = { return: 3, warranty: 30 } as const;
