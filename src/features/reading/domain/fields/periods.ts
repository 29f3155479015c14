import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import type { Country } from '../countries';
import type { Term } from '../languages/Vocabulary';
import { cellAt, means, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';
import type { Span } from '../tokens/letters';

/** A length of time and what the words around it say that it is for. */
export interface Period {
  topic: Term;
  days: number;
  months: number;
  /** From 0 to 1: how close the word that names the topic stands. */
  closeness: number;
  /** Worked out from an end date. */
  fromDate: boolean;
  cell: Cell;
}

const DAYS_IN = { days: 1, weeks: 7, months: 365.25 / 12, years: 365.25 };
const UNITS = Object.keys(DAYS_IN) as (keyof typeof DAYS_IN)[];
const TOPICS: Term[] = ['warranty', 'returns', 'statutory', 'otherPeriod'];

// In characters.
const REACH = 90;
const LINE_BREAK = 12;
const CLAUSE_BREAK = 18;
const SENTENCE_BREAK = 60;

const breaksIn = (text: string): number =>
  (text.match(/[a-zà-ÿ]{3}[.!;](?:\s|$)|[,·•]\s/g) ?? []).reduce(
    (cost, mark) => cost + (mark.length > 2 ? SENTENCE_BREAK : CLAUSE_BREAK),
    0,
  );

/** The phrases with one of the terms on this line and the two beside it, with their distance from the span. */
function around(line: Line, span: Span, terms: Term[]): { terms: Term[]; distance: number }[] {
  const before = line.previous?.text ?? '';
  const text = `${before} ${line.text} ${line.next?.text ?? ''}`;
  const offset = before.length + 1;
  const shifted = [
    { other: line.previous, shift: 0 },
    { other: line, shift: offset },
    { other: line.next, shift: offset + line.text.length + 1 },
  ];
  return shifted.flatMap(({ other, shift }) =>
    (other?.phrases ?? [])
      .filter((phrase) => means(phrase, ...terms))
      .map((phrase) => {
        const [start, end] = [phrase.start + shift, phrase.end + shift];
        const between =
          start < span.start + offset
            ? text.slice(end, span.start + offset)
            : text.slice(span.end + offset, start);
        const lead =
          start < span.start + offset
            ? text.slice(end - 3, end)
            : text.slice(span.end + offset - 3, span.end + offset);
        return {
          terms: phrase.terms,
          distance: between.length + breaksIn(lead + between) + (other === line ? 0 : LINE_BREAK),
        };
      })
      .filter(({ distance }) => distance < REACH),
  );
}

function periodAt(line: Line, span: Span, days: number, fromDate: boolean): Period[] {
  const nearest = highest(around(line, span, TOPICS), ({ distance }) => -distance);
  const topic = TOPICS.find((term) => nearest?.terms.includes(term));
  if (!nearest || !topic) return [];
  const isOnOffer =
    topic === 'warranty' && around(line, span, ['offer']).some(({ distance }) => distance < SENTENCE_BREAK);
  if (isOnOffer) return [];
  const months = Math.round(days / DAYS_IN.months);
  return [
    {
      topic,
      days: Math.floor(days),
      months,
      closeness: 1 - nearest.distance / REACH,
      fromDate,
      cell: cellAt(line, span.start),
    },
  ];
}

/** The count before a unit, which may end the line above: "24", "deux", "two (2)". */
function countBefore(line: Line, end: number): { count: number; start: number } | undefined {
  const digits = /(?<![\d.,/])(\d{1,3})\)?[\s-]{0,2}$/.exec(line.folded.slice(Math.max(end - 8, 0), end));
  if (digits) return { count: Number(digits[1]), start: end - digits[0].length };
  const word = line.phrases.find((phrase) => phrase.number && phrase.end <= end && end - phrase.end < 2);
  if (word?.number) return { count: word.number, start: word.start };
  const above =
    end === 0 && line.previous?.text ? countBefore(line.previous, line.previous.text.length) : undefined;
  return above && { count: above.count, start: 0 };
}

export function findPeriods(
  lines: readonly Line[],
  purchaseDate?: CalendarDate,
  country?: Country,
): Period[] {
  return lines.flatMap((line) => [
    ...line.phrases.flatMap(({ terms, start, end }) => {
      const unit = UNITS.find((term) => terms.includes(term));
      const counted = unit && countBefore(line, start);
      return unit && counted
        ? periodAt(line, { start: counted.start, end }, counted.count * DAYS_IN[unit], false)
        : [];
    }),
    ...line.dates.flatMap((date) => {
      const isEnd = around(line, date, ['until']).some(({ distance }) => distance < LINE_BREAK + 4);
      const { dayFirst, monthFirst, yearFirst } = date.readings;
      const end =
        (country?.dateOrder === 'monthFirst' ? monthFirst : dayFirst) ?? dayFirst ?? monthFirst ?? yearFirst;
      return isEnd && purchaseDate && end ? periodAt(line, date, daysBetween(purchaseDate, end), true) : [];
    }),
  ]);
}
