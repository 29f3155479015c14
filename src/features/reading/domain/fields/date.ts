import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import type { Country } from '../countries';
import { decide, weigh, type Candidate } from '../evidence';
import type { Term } from '../languages/Vocabulary';
import { cellAt, says, stacked, termsOf, within, type Line } from '../layout/lines';
import { grouped, highest } from '../statistics';
import type { Finding } from '../TextReader';
import type { DateOrder, PrintedDate } from '../tokens/dates';

const WEIGHTS = {
  printed: 2,
  issueLabel: 4,
  orderLabel: 2,
  plainLabel: 2,
  afterDocumentNumber: 2.5,
  withTime: 2,
  first: 0.5,
  otherLabel: -3.5,
  inRange: -2.5,
  inProse: -1,
  inItemRow: -1,
  laterPage: -1.8,
  looseSpelling: -1,
  unusualOrder: -1.5,
};
const REPEATED = 1;
const MOST_REPEATS = 2;
/** A misread year lands far from the dates around it. */
const YEARS_BEFORE_THE_OTHERS = -1.5;
const THRESHOLDS = { least: -1.6, sure: 1.2, lead: 0.9 };
const TIME = /(?:[01]?\d|2[0-3]) ?[:h] ?[0-5]\d/;
const PROSE_LENGTH = 60;
const LABELS: Term[] = ['date', 'issueDate', 'orderDate', 'otherDate', 'until', 'warranty', 'returns'];

interface Sighting {
  line: Line;
  date: PrintedDate;
}

function labelOf({ line, date }: Sighting): Set<Term> {
  const cell = cellAt(line, date.start);
  const previousDate = line.dates[line.dates.indexOf(date) - 1];
  const cellBefore = line.cells[line.cells.indexOf(cell) - 1];
  for (const start of [cell.start, cellBefore?.start ?? cell.start]) {
    const phrases = within(
      line.phrases,
      Math.max(start, previousDate?.end ?? 0, date.start - PROSE_LENGTH),
      date.start,
    );
    if (says({ phrases }, ...LABELS, 'invoice', 'order')) return termsOf(phrases);
  }
  const head = date.start - cell.start < 3 ? stacked(cell, 'previous') : undefined;
  return termsOf(head && head.line.dates.length === 0 ? head.phrases : []);
}

/** The order that the page's own dates prove, else the one of its country. Unsettled if neither tells. */
function orderOf(
  sightings: readonly Sighting[],
  separator: string,
  country?: Country,
): DateOrder | undefined {
  const proofs = sightings
    .filter(({ date }) => date.separator === separator && !date.loose)
    .flatMap(({ date: { readings } }): DateOrder[] =>
      readings.dayFirst && !readings.monthFirst
        ? ['dayFirst']
        : readings.monthFirst && !readings.dayFirst
          ? ['monthFirst']
          : [],
    );
  if (new Set(proofs).size === 1) return proofs[0];
  if (separator === '.' && country?.dateOrder !== 'monthFirst') return 'dayFirst';
  return country?.dateOrder === 'either' ? undefined : country?.dateOrder;
}

function weighSighting(sighting: Sighting, index: number, firstPage: number, unusualOrder: boolean): number {
  const { line, date } = sighting;
  const label = labelOf(sighting);
  const isOther =
    !label.has('issueDate') &&
    (['otherDate', 'until', 'warranty', 'returns'] as const).some((term) => label.has(term));
  const neighbour = line.dates.find(
    (other) =>
      other !== date && Math.min(Math.abs(other.start - date.end), Math.abs(date.start - other.end)) < 6,
  );
  return weigh(WEIGHTS, {
    printed: true,
    issueLabel: label.has('issueDate'),
    orderLabel: label.has('orderDate') && !label.has('issueDate'),
    plainLabel: label.has('date') && !isOther && !label.has('issueDate') && !label.has('orderDate'),
    afterDocumentNumber: !isOther && (label.has('invoice') || label.has('ticket')),
    withTime: TIME.test(line.folded.slice(0, date.start)) || TIME.test(line.folded.slice(date.end)),
    first: index === 0,
    otherLabel: isOther,
    inRange: neighbour !== undefined && cellAt(line, neighbour.start) === cellAt(line, date.start),
    inProse: cellAt(line, date.start).text.length > PROSE_LENGTH,
    inItemRow: line.amounts.length > 0,
    laterPage: line.page > firstPage,
    looseSpelling: date.loose,
    unusualOrder,
  });
}

/** The day of the purchase. Days after `today` are rejected. */
export function findDate(
  lines: readonly Line[],
  today: CalendarDate,
  country?: Country,
): Finding<CalendarDate> | undefined {
  const sightings = lines.flatMap((line) => line.dates.map((date) => ({ line, date })));
  const separators = new Set(sightings.map(({ date }) => date.separator));
  const orders = new Map(
    [...separators].map((separator) => [separator, orderOf(sightings, separator, country)]),
  );

  const readings = sightings.flatMap((sighting, index): Candidate<CalendarDate>[] => {
    const { readings, separator, start } = sighting.date;
    const order = country?.dateOrder === 'either' && readings.yearFirst ? undefined : orders.get(separator);
    const { dayFirst, monthFirst, yearFirst } = readings;
    // Only Canada puts a two-digit year first.
    const inAnyOrder = [
      dayFirst,
      monthFirst,
      country?.dateOrder === 'either' || !(dayFirst ?? monthFirst) ? yearFirst : undefined,
    ];
    const usual = order && readings[order];
    const days = usual && usual <= today ? [usual] : inAnyOrder;
    const isGuess = usual !== undefined && usual > today;
    if (isGuess && separator === '.') return [];
    const score = weighSighting(sighting, index, lines[0]!.page, isGuess);
    if (isGuess && score < WEIGHTS.printed) return [];
    return [...new Set(days)].flatMap((day) =>
      day && day <= today ? [{ value: day, score, cell: cellAt(sighting.line, start) }] : [],
    );
  });

  const latest = highest(
    readings.filter(({ score }) => score > WEIGHTS.printed),
    ({ value }) => Number(value.replace(/-/g, '')),
  )?.value;
  const candidates = [...grouped(readings, ({ value }) => value).values()].map((same) => {
    const best = highest(same, ({ score }) => score)!;
    const repeats = Math.min(same.filter(({ score }) => score > 0).length - 1, MOST_REPEATS);
    const isStale = latest !== undefined && daysBetween(best.value, latest) > 700;
    return {
      ...best,
      score: best.score + REPEATED * Math.max(repeats, 0) + (isStale ? YEARS_BEFORE_THE_OTHERS : 0),
    };
  });
  return decide(candidates, THRESHOLDS);
}
