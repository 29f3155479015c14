import type { CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';

import { listOf, VOCABULARIES } from '../languages';
import { findDates, type PrintedDate } from '../tokens/dates';
import { repairDigits } from '../tokens/digits';

const YEARLESS =
  /(?:(?<!\d)\d\d?(?:er|st|nd|rd|th|\.)? ?[a-z]{3,9}\b\.?|\b[a-z]{3,9}\.? ?\d\d?(?:st|nd|rd|th)?\b|(?<!\d)\d\d?\.\d\d\.(?!\d))/g;

const MONTH_STARTS = VOCABULARIES.flatMap(({ months }) => months.flatMap(listOf)).map((name) =>
  fold(name).slice(0, 3),
);
const MONTH_OR_FIGURES = new RegExp(`(?<![a-z])(?:${[...new Set(MONTH_STARTS)].join('|')})|^[\\d./]+$`);
const DAYLESS = /(?<![\d./-] ?)\b(?:[a-z]{3,9}\.? |\d\d[./])20\d\d\b/g;

/** Dates, also those that lack the year or the day, which they take from the purchase. */
export function datesIn(folded: string, purchase?: CalendarDate): PrintedDate[] {
  if (!/\d/.test(folded)) return [];
  const dates = findDates(repairDigits(folded));
  if (!purchase) return dates;
  const taken = new Uint8Array(folded.length);
  for (const { start, end } of dates) taken.fill(1, start, end);
  const day = Math.min(28, Number(purchase.slice(8)));
  const completions: [RegExp, (printed: string) => string][] = [
    [DAYLESS, (printed) => `${day}${printed[2] === '/' ? '/' : '.'}${printed}`],
    [YEARLESS, (printed) => `${printed} ${purchase.slice(0, 4)}`],
  ];
  for (const [pattern, completed] of completions) {
    pattern.lastIndex = 0;
    for (let match = pattern.exec(folded); match; match = pattern.exec(folded)) {
      const [start, end] = [match.index, match.index + match[0].length];
      const isOpen = !taken[start] && !taken[end - 1] && MONTH_OR_FIGURES.test(match[0]);
      const [date] = isOpen ? findDates(completed(match[0])) : [];
      if (date?.start === 0 && !date.loose) {
        dates.push({ ...date, start, end });
        taken.fill(1, start, end);
      } else pattern.lastIndex = start + 1;
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}
