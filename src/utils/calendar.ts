import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { dayAt } from './wallClock';

/** A day as `YYYY-MM-DD`, with no time zone. Such strings sort and compare as dates do. */
export type CalendarDate = string;

const pad = (value: number, length: number): string => String(value).padStart(length, '0');

/** The day on which `moment` falls by `Date`'s own time zone, which `toLocalMoment` shares. */
export function toCalendarDate(moment: Date): CalendarDate {
  return `${pad(moment.getFullYear(), 4)}-${pad(moment.getMonth() + 1, 2)}-${pad(moment.getDate(), 2)}`;
}

export function today(): CalendarDate {
  return dayAt(Date.now());
}

/** That day in local time. Noon by default, since daylight saving can skip midnight. */
export function toLocalMoment(date: CalendarDate, hours = 12, minutes = 0): Date {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8)),
    hours,
    minutes,
  );
}

export function isCalendarDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toCalendarDate(toLocalMoment(text)) === text;
}

/** Null for a day that does not exist, such as 30 February. `month` counts from 1. */
export function calendarDateOf(year: number, month: number, day: number): CalendarDate | null {
  const date = `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
  return isCalendarDate(date) ? date : null;
}

export function plusDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(toLocalMoment(date), days));
}

/** Clamps to the month's last day: 31 January + 1 month is 28 or 29 February. */
export function plusMonths(date: CalendarDate, months: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalMoment(date), months));
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalMoment(to), toLocalMoment(from));
}
