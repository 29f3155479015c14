import { distance } from 'fastest-levenshtein';

import { calendarDateOf, type CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';

import { listOf, VOCABULARIES } from '../languages';
import { LOOKALIKES, matchesIn, type Span } from './letters';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface PrintedDate extends Span {
  /** The days that it can mean. There is just one where the spelling settles the order. */
  readings: Partial<Record<DateOrder, CalendarDate>>;
  /** What stands between its numbers; empty where the month is a word. */
  separator: string;
  /** Spelled so loosely that it could as well be some other number. */
  loose: boolean;
}

const EARLIEST_YEAR = 1980;

const MONTHS = new Map(
  VOCABULARIES.flatMap(({ months }) =>
    months.flatMap((names, index) => listOf(names).map((name) => [fold(name), index + 1] as const)),
  ),
);
const alike = (name: string): string => name.replace(/./g, (letter) => LOOKALIKES[letter] ?? letter);
const MONTHS_ALIKE = new Map([...MONTHS].map(([name, month]) => [alike(name), month]));
const anyLookalike = (letter: string): string =>
  `[${letter}${Object.keys(LOOKALIKES)
    .filter((other) => LOOKALIKES[other] === letter)
    .join('')}]`;
const LONGEST_FIRST = [...MONTHS_ALIKE.keys()].sort((a, b) => b.length - a.length);
const MONTH = `(${LONGEST_FIRST.join('|').replace(/[a-z]/g, anyLookalike)})`;

// OCR often loses the space between a date and its time.
const END = String.raw`(?=\d?\d[:h]\d\d|(?!\d|[.,/]\d{1,2}(?![\d:])|[./]\d{4}|:\d))`;
const YEAR = String.raw`((?:19|20)\d\d|\d\d)${END}`;
const DAY = String.raw`(\d\d?)(?:er|st|nd|rd|th)?`;

function dayOf(year = '', month: string | number = '', day = ''): CalendarDate | undefined {
  const fullYear = Number(year) + (year.length > 2 ? 0 : Number(year) < EARLIEST_YEAR % 100 ? 2000 : 1900);
  if (fullYear < EARLIEST_YEAR) return undefined;
  return calendarDateOf(fullYear, Number(month), Number(day)) ?? undefined;
}

function monthOf(name = ''): number {
  const letters = alike(name);
  const known = MONTHS_ALIKE.has(letters)
    ? letters
    : LONGEST_FIRST.find((month) => month.length > 4 && distance(month, letters) === 1);
  return MONTHS_ALIKE.get(known ?? '') ?? 0;
}

function inAnyOrder(first = '', second = '', third = ''): PrintedDate['readings'] {
  return {
    dayFirst: dayOf(third, second, first),
    monthFirst: dayOf(third, first, second),
    yearFirst: (first + second + third).length === 6 ? dayOf(first, second, third) : undefined,
  };
}

type Spelling = [pattern: RegExp, read: (parts: string[]) => Omit<PrintedDate, keyof Span>];

const spelled = (pattern: string): RegExp => new RegExp(pattern, 'g');

const SPELLINGS: Spelling[] = [
  [
    spelled(String.raw`(?<!\d)((?:19|20)\d\d) ?([./-]) ?(\d\d?) ?\2 ?(\d\d?)${END}`),
    ([year, separator = '', month, day]) => ({
      readings: { yearFirst: dayOf(year, month, day) },
      separator,
      loose: false,
    }),
  ],
  [
    spelled(
      String.raw`(?<!\d|\d[./-])(\d\d?) ?([.,/-])[ -]{0,2}(\d\d?) ?([.,/·-]) ?${YEAR}(?!-\d+(?![\d:]))`,
    ),
    ([first, separator = '', second, otherSeparator, third = '']) => ({
      readings: inAnyOrder(first, second, third),
      separator: separator.replace(',', '.'),
      loose: third.length === 2 && (separator !== otherSeparator || separator === ','),
    }),
  ],
  [
    spelled(
      String.raw`(?<!\d)${DAY}[ .\t/-]{0,2}(?:of )?${MONTH}[ .,'"*\t/-]{0,3}${YEAR}(?!(?:st|nd|rd|th)?, ?20\d\d)`,
    ),
    ([day, month, year]) => ({
      readings: { dayFirst: dayOf(year, monthOf(month), day) },
      separator: '',
      loose: false,
    }),
  ],
  [
    spelled(String.raw`${MONTH}[ .\t/-]{0,2}${DAY}(?:[ .,'\t/-]{1,3}|(?=20\d\d))${YEAR}`),
    ([month, day, year]) => ({
      readings: { monthFirst: dayOf(year, monthOf(month), day) },
      separator: '',
      loose: false,
    }),
  ],
  [
    spelled(String.raw`(?<!\d|\d[., /-])(\d\d?)[ ./-](\d\d?)[ ./-]?(20\d\d)${END}`),
    ([first, second, third]) => ({ readings: inAnyOrder(first, second, third), separator: ' ', loose: true }),
  ],
  [
    // A month's name with a misread letter.
    spelled(String.raw`(?<!\d)${DAY}[. ]{1,2}([a-z\d]{4,10}) (20\d\d)${END}`),
    ([day, month, year]) => ({
      readings: { dayFirst: dayOf(year, monthOf(month), day) },
      separator: '',
      loose: true,
    }),
  ],
  [
    // A dot read as a space. The time beside it shows that it is a date.
    spelled(String.raw`(?<![\d.,/-])(\d\d?)([ ./-])(\d\d)([ ./-])(\d\d)(?=\s+\d\d?:\d\d)`),
    ([first, before = '', second, after = '', third]) => ({
      readings: inAnyOrder(first, second, third),
      separator: before.trim() || after,
      loose: true,
    }),
  ],
  [
    // The time or a till's number run into its front, or one of the dots lost.
    spelled(String.raw`(\d\d)([./]?)(\d\d)([./])(20\d\d)`),
    ([first, , second, separator = '', third]) => ({
      readings: inAnyOrder(first, second, third),
      separator,
      loose: true,
    }),
  ],
];

/** A year, three groups of digits, or a word between or before two. Most lines have none of these. */
const MAY_HOLD_DATE =
  /(?:19|20)\d\d|\d[ .,/-]{1,4}\d\d?[ .,/·-]{1,3}\d\d|\d[^\d\t]{0,5}[a-z][^\t]{2,12}\d\d|[a-z]\W{0,2}\d\w{0,3}\W{1,3}\d\d/;

/** The dates in a folded line, from left to right. */
export function findDates(folded: string): PrintedDate[] {
  const dates: PrintedDate[] = [];
  if (!MAY_HOLD_DATE.test(folded)) return dates;
  for (const [pattern, read] of SPELLINGS) {
    for (const match of matchesIn(folded, pattern)) {
      const [start, end] = [match.index, match.index + match[0].length];
      if (dates.some((date) => date.start < end && start < date.end)) continue;
      const date = { start, end, ...read(match.slice(1)) };
      if (Object.values(date.readings).some(Boolean)) dates.push(date);
    }
  }
  return dates.sort((a, b) => a.start - b.start);
}
