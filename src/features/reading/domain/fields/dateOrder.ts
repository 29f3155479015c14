import type { CalendarDate } from '@/src/utils/calendar';

import type { Country } from '../countries';
import { grouped } from '../statistics';
import type { DateOrder, PrintedDate } from '../tokens/dates';

/** The days that a printed date may mean: the likely ones, and those that only a doubt about the order allows. */
export interface Readings {
  likely: CalendarDate[];
  unlikely: CalendarDate[];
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

const present = (days: readonly (CalendarDate | undefined)[]): CalendarDate[] => [
  ...new Set(days.filter((day) => day !== undefined)),
];

/** Takes the order from the page's own dates, else from its country, and never from the interface's language. */
export function dateReader(
  dates: readonly PrintedDate[],
  country?: Country,
): (date: PrintedDate) => Readings {
  const bySeparator = grouped(dates, ({ separator }) => separator);
  const proven = new Map([...bySeparator].map(([separator, alike]) => [separator, provenOrder(alike)]));

  return ({ readings, separator }) => {
    const { dayFirst, monthFirst, yearFirst } = readings;
    // Only Canada puts a two-digit year first.
    if (country?.dateOrder === 'either' && yearFirst)
      return { likely: present([dayFirst, monthFirst, yearFirst]), unlikely: [] };
    if (!dayFirst || !monthFirst)
      return { likely: present([dayFirst ?? monthFirst ?? yearFirst]), unlikely: [] };

    const settled =
      separator === '.' && country?.dateOrder !== 'monthFirst' ? 'dayFirst' : proven.get(separator);
    if (settled) return { likely: present([readings[settled]]), unlikely: [] };
    const [usual, other] =
      country?.dateOrder === 'monthFirst' ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
    const isOpen = !country || country.dateOrder === 'either' || country.isOrderInDoubt;
    return isOpen
      ? { likely: present([usual, other]), unlikely: [] }
      : { likely: [usual], unlikely: [other] };
  };
}
