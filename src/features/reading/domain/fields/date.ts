import { distance } from 'fastest-levenshtein';

import type { CalendarDate } from '@/src/utils/calendar';

import type { Candidate } from '../judging/ballot';
import { legibilityOf } from '../judging/legibility';
import type { Signs } from '../judging/model';
import { VOCABULARIES, listOf } from '../languages';
import type { Term } from '../languages/Vocabulary';
import { cellAt, says, stacked, termsOf, within, type Cell, type Line } from '../layout/lines';
import { isHeaderLine } from '../layout/mailHeaders';
import type { Sheet } from '../Sheet';
import { grouped, highest } from '../statistics';
import type { Finding } from '../TextReader';
import type { PrintedDate } from '../tokens/dates';
import { dateReader, type Reading } from './dateOrder';

const MOST_SIGHTINGS = 60;
const MOST_REPEATS = 2;
const PROSE_LENGTH = 60;
/** As much as a short weekday and a dash take up before a date. */
const WEEKDAY_LENGTH = 10;
/** The dates of one purchase, from its order to its last day for returns, lie within so many days. */
const DAYS_OF_A_PURCHASE = 100;
const MS_PER_DAY = 86_400_000;
const TIME = /(?:[01]?\d|2[0-3]) ?[:h] ?[0-5]\d/;
/** "Zürich, " or "Lyon, le " before the date of a letter. */
const DATELINE = /^[A-ZÀ-Þ][a-zà-ÿ]+(?:[ -][A-Za-zÀ-ÿ]+){0,2}, (?:den |le )?$/;
const OTHER_LABELS: Term[] = ['otherDate', 'until', 'warranty', 'returns'];
const LABELS: Term[] = [...OTHER_LABELS, 'date', 'issueDate', 'orderDate', 'invoice', 'order'];
/** From Sunday, by the first three letters in each language. */
const WEEKDAYS = VOCABULARIES.map(({ weekdays }) => listOf(weekdays));

interface Sighting extends Signs {
  date: PrintedDate;
  cell: Cell;
  /** It is called the day of the order or of the invoice, or heads the mail. */
  datesPurchase: boolean;
  isOther: boolean;
}

interface Choice extends Candidate<CalendarDate>, Reading {
  sighting: Sighting;
}

/** The words before a date in its cell, else in the cell before, else in the one above. */
function labelOf(line: Line, date: PrintedDate): Set<Term> {
  const cell = cellAt(line, date.start);
  const earliest = Math.max(line.dates[line.dates.indexOf(date) - 1]?.end ?? 0, date.start - PROSE_LENGTH);
  for (const { start } of [cell, line.cells[line.cells.indexOf(cell) - 1] ?? cell]) {
    const phrases = within(line.phrases, Math.max(start, earliest), date.start);
    if (says({ phrases }, ...LABELS)) return termsOf(phrases);
  }
  const head = line.dates[0]!.start - cell.start <= WEEKDAY_LENGTH ? stacked(cell, 'previous') : undefined;
  return termsOf(head && !/\d/.test(head.text) ? head.phrases : []);
}

function sightingOf(line: Line, date: PrintedDate, firstPage: number): Sighting {
  const cell = cellAt(line, date.start);
  const label = labelOf(line, date);
  const isIssue = label.has('issueDate');
  const isOrder =
    !isIssue &&
    (label.has('orderDate') ||
      (label.has('order') && !label.has('invoice') && !OTHER_LABELS.some((term) => label.has(term))));
  const isOther = !isIssue && !isOrder && OTHER_LABELS.some((term) => label.has(term));
  const isPlain = !isIssue && !isOrder && !isOther;
  const afterNumber = isPlain && (label.has('invoice') || label.has('ticket'));
  const headsMail = isPlain && [line, line.previous, line.next].some((near) => near && isHeaderLine(near));
  const isDateline = isPlain && DATELINE.test(line.text.slice(cell.start, date.start));
  const adjoins = (other: PrintedDate): boolean =>
    Math.min(Math.abs(other.start - date.end), Math.abs(date.start - other.end)) < WEEKDAY_LENGTH;
  const startsWithDate = (other?: Line): boolean => other?.dates[0]?.start === 0;
  return {
    date,
    cell,
    isOther,
    datesPurchase:
      isIssue || isOrder || afterNumber || headsMail || isDateline || (isPlain && label.has('date')),
    pro: {
      issueLabel: isIssue,
      orderLabel: isOrder,
      afterInvoiceNumber: afterNumber,
      plainLabel: isPlain && label.has('date'),
      headsMail,
      dateline: isDateline,
      withTime: TIME.test(line.folded.slice(0, date.start)) || TIME.test(line.folded.slice(date.end)),
      monthInWords: date.separator === '',
    },
    contra: {
      otherLabel: isOther,
      inRange: within(line.dates, cell.start, cell.end).some(adjoins),
      inList:
        date.start === 0 && [line.previous, line.next, line.next?.next].filter(startsWithDate).length > 1,
      laterPage: line.page > firstPage,
      inProse: cell.text.length > PROSE_LENGTH,
      besideAmount: line.amounts.length > 0,
      looseSpelling: date.loose,
      faint: legibilityOf(cell).faint!,
    },
  };
}

/** 1 if the weekday printed before a date is that of `day`, -1 if it is another, else 0. */
function weekdayFit({ cell, date }: Sighting, day: CalendarDate): number {
  const word = /([a-z]{3})[a-z]*\W{0,3}$/.exec(cell.line.folded.slice(0, date.start))?.[1];
  const named = WEEKDAYS.map((names) => names.indexOf(word ?? '')).filter((index) => index >= 0);
  return named.length === 0 ? 0 : named.includes(new Date(day).getUTCDay()) ? 1 : -1;
}

function choicesOf(readings: readonly (Reading & { sighting: Sighting })[], lastDay: CalendarDate): Choice[] {
  const timed = readings.map((reading) => ({ ...reading, time: Date.parse(reading.day) / MS_PER_DAY }));
  const possible = timed.filter(({ day }) => day <= lastDay);
  const byDay = grouped(
    possible.filter(({ sighting }) => !sighting.isOther),
    ({ day }) => day,
  );
  const latest = highest(
    [...byDay.values()].flat().filter(({ sighting }) => !sighting.date.loose),
    ({ time }) => time,
  );
  return possible.map(({ day, usual, sighting, time }) => {
    const fit = weekdayFit(sighting, day);
    const isNear = (other: (typeof timed)[number]): boolean =>
      other.usual === 1 && other.sighting !== sighting && Math.abs(other.time - time) < DAYS_OF_A_PURCHASE;
    return {
      value: day,
      day,
      usual,
      sighting,
      cell: sighting.cell,
      pro: {
        ...sighting.pro,
        first: sighting === possible[0]!.sighting,
        repeated: Math.min(Math.max((byDay.get(day)?.length ?? 0) - 1, 0), MOST_REPEATS),
        nearOtherDate: timed.some(isNear),
        weekdayFits: fit > 0 && usual < 1,
      },
      contra: {
        ...sighting.contra,
        unusualOrder: 1 - usual,
        weekdayClashes: fit < 0,
        yearsBeforeOthers: latest !== undefined && latest.time - time > 2 * 365,
      },
    };
  });
}

function trustIn({ day, usual, sighting, pro, contra }: Choice, choices: readonly Choice[]): Signs {
  const isAlone = !pro.repeated;
  const isTwin = (other: Choice): boolean =>
    other.sighting !== sighting && Boolean(other.pro.withTime) && distance(other.day, day) === 1;
  return {
    pro: { calledSo: sighting.datesPurchase || Boolean(pro.withTime) },
    contra: {
      ...(isAlone && legibilityOf(sighting.cell)),
      orderGuessed: pro.weekdayFits || pro.nearOtherDate ? 0 : 1 - usual,
      twinOneDigitOff: isAlone && choices.some(isTwin),
      otherLabel: sighting.isOther,
      looseSpelling: isAlone && sighting.date.loose,
      weekdayClashes: contra.weekdayClashes!,
    },
  };
}

/** The day of the purchase. Days after today, or after the page was printed, are rejected. */
export function findDate({
  lines,
  margins,
  today,
  country,
  judge,
}: Sheet): Finding<CalendarDate> | undefined {
  const printed = lines
    .flatMap((line) => line.dates.map((date) => ({ line, date })))
    .slice(0, MOST_SIGHTINGS);
  const read = dateReader(
    printed.map(({ date }) => date),
    country,
  );
  // The browser spells its stamp in its own order, which need not be the shop's.
  const stamps = margins.flatMap(({ dates }) =>
    dates.flatMap(({ readings }) => [readings.dayFirst, readings.monthFirst]),
  );
  const lastDay =
    stamps
      .filter((day) => day && day <= today)
      .sort()
      .at(-1) ?? today;

  const readings = printed.flatMap(({ line, date }) => {
    const sighting = sightingOf(line, date, printed[0]!.line.page);
    return read(date).map((reading) => ({ ...reading, sighting }));
  });
  const choices = choicesOf(readings, lastDay);
  // The day of the order and that of its invoice are both right.
  const purchaseDays = choices.filter(({ sighting, usual }) => sighting.datesPurchase && usual > 0.5);
  const isOrderDay = (day: CalendarDate): boolean =>
    purchaseDays.some((one) => one.day === day && (one.pro.orderLabel || one.pro.headsMail));
  const isPurchaseDay = (day: CalendarDate): boolean => purchaseDays.some((one) => one.day === day);
  return judge('date', {
    candidates: choices,
    agree: (one, other) =>
      one === other || (isOrderDay(one) && isPurchaseDay(other)) || (isOrderDay(other) && isPurchaseDay(one)),
    trustIn: (winner) => trustIn(winner, choices),
  })?.finding;
}
