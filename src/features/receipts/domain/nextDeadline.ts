import { deadlinesOf, type PurchaseTerms } from '@/src/features/reminders/domain';
import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

export interface NextDeadline {
  kind: 'return' | 'warranty';
  date: CalendarDate;
  /** 0 on the last day. */
  daysLeft: number;
}

/** The soonest deadline that has not passed, or null. `itemEnds` are those of items' own warranties. */
export function nextDeadline(
  terms: PurchaseTerms,
  today: CalendarDate,
  itemEnds: readonly CalendarDate[] = [],
): NextDeadline | null {
  const { returnEnd, warrantyEnd } = deadlinesOf(terms);
  const date = [returnEnd, warrantyEnd, ...itemEnds].sort().find((end) => end !== null && end >= today);
  if (!date) return null;
  return { kind: date === returnEnd ? 'return' : 'warranty', date, daysLeft: daysBetween(today, date) };
}
