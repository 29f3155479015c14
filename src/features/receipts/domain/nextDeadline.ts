import { deadlinesOf, type PurchaseTerms } from '@/src/features/reminders/domain/deadlines';
import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

export interface NextDeadline {
  kind: 'return' | 'warranty';
  date: CalendarDate;
  /** 0 on the last day. */
  daysLeft: number;
}

/** The soonest deadline that has not passed, or null. */
export function nextDeadline(terms: PurchaseTerms, today: CalendarDate): NextDeadline | null {
  const { returnEnd, warrantyEnd } = deadlinesOf(terms);
  const open = (kind: NextDeadline['kind'], date: CalendarDate | null): NextDeadline | null =>
    date && date >= today ? { kind, date, daysLeft: daysBetween(today, date) } : null;
  const toReturn = open('return', returnEnd);
  const warranty = open('warranty', warrantyEnd);
  return toReturn && warranty && warranty.date < toReturn.date ? warranty : (toReturn ?? warranty);
}
