import type { CalendarDate } from '@/src/utils/calendar';

import type { Whereabouts } from '../countries';
import { grouped } from '../statistics';
import type { DateOrder, PrintedDate } from '../tokens/dates';

/** A day that a printed date may mean. */
export interface Reading {
  day: CalendarDate;
  /** From 0 to 1: how usual its order of day and month is where the receipt comes from. */
  usual: number;
}

/** 25/12/2024 proves that the page's other dates with slashes put the day first too. */
function provenOrder(dates: readonly PrintedDate[]): DateOrder | undefined {
  const proofs = new Set(
    dates
      .filter(({ loose, readings }) => !loose && Boolean(readings.dayFirst) !== Boolean(readings.monthFirst))
      .map(({ readings }): DateOrder => (readings.dayFirst ? 'dayFirst' : 'monthFirst')),
  );
  return proofs.size === 1 ? [...proofs][0] : undefined;
}

/** Takes the order from the page's own dates, else from its country, and never from the interface's language. */
export function dateReader(
  dates: readonly PrintedDate[],
  country?: Whereabouts,
): (date: PrintedDate) => Reading[] {
  const bySeparator = grouped(dates, ({ separator }) => separator);
  const proven = new Map([...bySeparator].map(([separator, alike]) => [separator, provenOrder(alike)]));
  const chanceOf = (order: Whereabouts['dateOrder']): number =>
    country?.chanceOf(({ dateOrder }) => dateOrder === order) ?? 0;
  const either = country ? chanceOf('either') : 1;
  const monthFirstChance = chanceOf('monthFirst') + either / 2;

  return ({ readings, separator }) => {
    const { dayFirst, monthFirst, yearFirst } = readings;
    // Only Canada puts a two-digit year first.
    const canadian = country?.dateOrder === 'either' && yearFirst ? [{ day: yearFirst, usual: 0.5 }] : [];
    const settled =
      separator === '.' && country?.dateOrder !== 'monthFirst' ? 'dayFirst' : proven.get(separator);
    if (dayFirst && monthFirst && dayFirst !== monthFirst && !settled)
      return [
        { day: dayFirst, usual: 1 - monthFirstChance },
        { day: monthFirst, usual: monthFirstChance },
        ...canadian,
      ];
    const day = (settled && readings[settled]) ?? dayFirst ?? monthFirst ?? yearFirst!;
    return canadian.length > 0 && day !== yearFirst
      ? [{ day, usual: 0.5 }, ...canadian]
      : [{ day, usual: 1 }];
  };
}

/** An order that is less usual than this is no real alternative. */
const LIKELY = 0.25;

/** The most usual first. */
export function likelyDays(readings: readonly Reading[]): CalendarDate[] {
  return readings
    .filter(({ usual }) => usual >= LIKELY)
    .sort((a, b) => b.usual - a.usual)
    .map(({ day }) => day);
}
