import { daysBetween, plusMonths, type CalendarDate } from '@/src/utils/calendar';

import type { PrintedDate } from '../tokens/dates';
import type { Statement } from './statements';
import { has, is, type Token } from './tokens';
import type { Unit } from './words/TermWords';

export interface Calendar {
  purchase?: CalendarDate;
  /** The purchase date is marked, and so is each period that is counted from it. */
  isInDoubt: boolean;
  /** The days that a printed date may mean, the most usual first. */
  daysOf(date: PrintedDate): CalendarDate[];
}

const MONTH = 365.25 / 12;
const DAYS_IN: Record<Unit, number> = {
  hours: 1 / 24,
  days: 1,
  weeks: 7,
  fortnights: 14,
  months: MONTH,
  years: 365.25,
  lifetime: 36_525,
};

/** The first day after the purchase that a date can mean. One without a year may lie in the next. */
export function laterDayOf(
  { date }: Pick<Token, 'date'>,
  { purchase, daysOf }: Calendar,
  printed: string,
): CalendarDate | undefined {
  if (!date || !purchase) return undefined;
  const days = daysOf(date);
  const hasYear = /\d{4}|\d\D+\d+\D+\d|\d\D+\d\d$/.test(printed);
  const nextYear = hasYear
    ? []
    : days.map((day) => plusMonths(day, 12)).filter((day) => daysBetween(purchase, day) < 180);
  return [...days, ...nextYear].find((day) => day > purchase);
}

/** In a table it is the heading that says so, a few rows up. */
function saysUntil(statement: Statement | undefined, reach = 6): boolean {
  return (
    statement !== undefined &&
    reach > 0 &&
    (has(statement.tokens, 'until') || saysUntil(statement.parent, reach - 1))
  );
}

/** How many days a statement's period lasts. */
export function daysOf(statement: Statement, calendar: Calendar): number | undefined {
  const { period, tokens, grants, sentence } = statement;
  if (!period) return undefined;
  if (period.date) {
    const before = tokens.slice(0, tokens.indexOf(period));
    // "Delivery by 23 December guaranteed"
    if (grants === 'warranty' && has(sentence.tokens, 'delivery')) return undefined;
    const isEnd = saysUntil(statement) || is(before.at(-1), 'to');
    const end = isEnd && laterDayOf(period, calendar, sentence.folded.slice(period.start, period.end));
    return end ? daysBetween(calendar.purchase!, end) : undefined;
  }
  const { count, units } = period.length!;
  // "J" is a year in German and a day in French.
  const unit = grants === 'warranty' && count <= 10 ? units.at(-1)! : units[0]!;
  if (grants === 'warranty' || unit !== 'months' || !calendar.purchase || count % 1 !== 0)
    return count * DAYS_IN[unit];
  // A month from a day in February is shorter than the mean.
  return Math.min(count * MONTH, daysBetween(calendar.purchase, plusMonths(calendar.purchase, count)));
}

/** An end date is often printed as the day before the anniversary. */
export function monthsIn(days: number): number {
  return Math.floor((days + 4) / MONTH);
}
