import { differenceInMonths } from 'date-fns/differenceInMonths';

import { daysBetween, toLocalMoment, type CalendarDate } from '@/src/utils/calendar';

const MOST_DAYS = 60;
const MOST_MONTHS = 23;

/** `months` is what remains beyond the whole years. */
export type TimeLeft = {
  unit: 'days' | 'months' | 'years' | 'yearsAndMonths';
  count: number;
  months?: number;
};

/** In the unit that a person would use, and rounded down, so that it never promises too much. */
export function timeLeft(today: CalendarDate, deadline: CalendarDate): TimeLeft {
  const days = daysBetween(today, deadline);
  const allMonths = differenceInMonths(toLocalMoment(deadline), toLocalMoment(today));
  if (days <= MOST_DAYS || allMonths < 2) return { unit: 'days', count: days };
  if (allMonths <= MOST_MONTHS) return { unit: 'months', count: allMonths };
  const [count, months] = [Math.floor(allMonths / 12), allMonths % 12];
  return months === 0 ? { unit: 'years', count } : { unit: 'yearsAndMonths', count, months };
}
