import { distance } from 'fastest-levenshtein';

import type { CalendarDate } from '@/src/utils/calendar';

import type { Country } from '../countries';
import { decide, weigh, type Candidate } from '../evidence';
import type { Term } from '../languages/Vocabulary';
import { cellAt, says, stacked, termsOf, within, type Line } from '../layout/lines';
import { grouped, highest } from '../statistics';
import type { Finding } from '../TextReader';
import type { PrintedDate } from '../tokens/dates';
import { dateReader } from './dateOrder';

const SIGHTING = {
  printed: 2,
  issueLabel: 4,
  afterDocumentNumber: 2.5,
  orderLabel: 2,
  plainLabel: 2,
  withTime: 2,
  first: 0.5,
  otherLabel: -3.5,
  inRange: -2.5,
  inList: -2.5,
  printStamp: -3,
  laterPage: -1.8,
  inProse: -1,
  besideAmount: -1,
  looseSpelling: -1,
};
const DAY = { repeated: 1, yearsBeforeOthers: -1.5 };
const THRESHOLDS = { least: -1.6, sure: 1.2, lead: 0.9 };
const MOST_REPEATS = 2;
const PROSE_LENGTH = 60;
/** Below this confidence of the engine, a date that is printed only once is doubtful. */
const CLEARLY_READ = 0.85;
const TIME = /(?:[01]?\d|2[0-3]) ?[:h] ?[0-5]\d/;
const OTHER_LABELS: Term[] = ['otherDate', 'until', 'warranty', 'returns'];
const LABELS: Term[] = [...OTHER_LABELS, 'date', 'issueDate', 'orderDate', 'invoice', 'order'];

/** The words before a date in its cell, else in the cell before, else in the one above. */
function labelOf(line: Line, date: PrintedDate): Set<Term> {
  const cell = cellAt(line, date.start);
  const earliest = Math.max(line.dates[line.dates.indexOf(date) - 1]?.end ?? 0, date.start - PROSE_LENGTH);
  for (const { start } of [cell, line.cells[line.cells.indexOf(cell) - 1] ?? cell]) {
    const phrases = within(line.phrases, Math.max(start, earliest), date.start);
    if (says({ phrases }, ...LABELS)) return termsOf(phrases);
  }
  const head = date.start - cell.start < 3 ? stacked(cell, 'previous') : undefined;
  return termsOf(head && !/\d/.test(head.text) ? head.phrases : []);
}

/** Browsers and mail programs head a page with the time of printing and its title. */
function isPrintStamp({ row, cells, text }: Line, { end }: PrintedDate): boolean {
  return row === 0 && cells.length === 2 && /^, \d\d?:\d\d/.test(text.slice(end));
}

function weighSighting(line: Line, date: PrintedDate, isFirst: boolean, firstPage: number): number {
  const cell = cellAt(line, date.start);
  const label = labelOf(line, date);
  const isIssue = label.has('issueDate');
  const isOther = !isIssue && OTHER_LABELS.some((term) => label.has(term));
  const adjoins = (other: PrintedDate): boolean =>
    Math.min(Math.abs(other.start - date.end), Math.abs(date.start - other.end)) < 6;
  const startsWithDate = (other?: Line): boolean => other?.dates[0]?.start === 0;
  return weigh(SIGHTING, {
    printed: true,
    issueLabel: isIssue,
    afterDocumentNumber:
      !isOther && !isIssue && !label.has('orderDate') && (label.has('invoice') || label.has('ticket')),
    orderLabel: !isIssue && label.has('orderDate'),
    plainLabel: label.has('date') && !isOther && !isIssue && !label.has('orderDate'),
    withTime: TIME.test(line.folded.slice(0, date.start)) || TIME.test(line.folded.slice(date.end)),
    first: isFirst,
    otherLabel: isOther,
    inRange: within(line.dates, cell.start, cell.end).some(adjoins),
    inList: date.start === 0 && [line.previous, line.next, line.next?.next].filter(startsWithDate).length > 1,
    printStamp: isPrintStamp(line, date),
    laterPage: line.page > firstPage,
    inProse: cell.text.length > PROSE_LENGTH,
    besideAmount: line.amounts.length > 0,
    looseSpelling: date.loose,
  });
}

/** The day of the purchase. Days after `today` are rejected. */
export function findDate(
  lines: readonly Line[],
  today: CalendarDate,
  country?: Country,
): Finding<CalendarDate> | undefined {
  const sightings = lines.flatMap((line) => line.dates.map((date) => ({ line, date })));
  const read = dateReader(
    sightings.map(({ date }) => date),
    country,
  );
  const stamp = sightings.find(({ line, date }) => isPrintStamp(line, date));
  const printedOn = stamp && read(stamp.date).likely.sort().at(-1);
  const lastDay = printedOn && printedOn < today ? printedOn : today;
  const guesses = new Set<CalendarDate>();

  const readings = sightings.flatMap(({ line, date }, index): Candidate<CalendarDate>[] => {
    const score = weighSighting(line, date, index === 0, sightings[0]!.line.page);
    const { likely, unlikely } = read(date);
    const days = likely.filter((day) => day <= lastDay);
    // A purchase that would lie in the future was perhaps printed in the other order.
    const swapped =
      days.length === 0 && score >= SIGHTING.printed ? unlikely.filter((day) => day <= lastDay) : [];
    swapped.forEach((day) => guesses.add(day));
    return [...days, ...swapped].map((value) => ({ value, score, cell: cellAt(line, date.start) }));
  });

  const yearOf = ({ value }: Candidate<CalendarDate>): number => Number(value.slice(0, 4));
  const strong = readings.filter(({ score }) => score > SIGHTING.printed + SIGHTING.first);
  const latest = highest(strong, yearOf);
  const byDay = grouped(readings, ({ value }) => value);
  const candidates = [...byDay.values()].map((same) => {
    const best = highest(same, ({ score }) => score)!;
    const repeated = Math.min(Math.max(same.filter(({ score }) => score > 0).length - 1, 0), MOST_REPEATS);
    const yearsBeforeOthers = latest !== undefined && yearOf(latest) - yearOf(best) > 1;
    return { ...best, score: best.score + weigh(DAY, { repeated, yearsBeforeOthers }) };
  });

  const finding = decide(candidates, THRESHOLDS);
  if (!finding) return undefined;
  const [printed, again] = byDay.get(finding.value)!;
  const hasTwin = strong.some(
    ({ value, cell }) => distance(value, finding.value) === 1 && TIME.test(cell!.line.folded),
  );
  const isShaky = !again && (hasTwin || (printed!.cell!.confidence ?? 1) < CLEARLY_READ);
  return { ...finding, doubtful: finding.doubtful || isShaky || guesses.has(finding.value) };
}
