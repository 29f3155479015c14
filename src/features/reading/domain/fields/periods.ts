import { daysBetween, type CalendarDate } from '@/src/utils/calendar';

import type { Country } from '../countries';
import type { Term } from '../languages/Vocabulary';
import { cellAt, means, type Cell, type Line } from '../layout/lines';
import { highest, sum } from '../statistics';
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
const ADJOINING = 3;
const LINE_BREAK = 12;
const CLAUSE_BREAK = 18;
const SENTENCE_BREAK = 60;

const SENTENCE_END = /[a-zà-ÿ]{3}[.!;](?:\s|$)/g;
const CLAUSE_END = /[,·•]\s/g;

/** How far apart two spans of a text are, counting the ends of clauses and sentences between them. */
function gapBetween(text: string, a: Span, b: Span): number {
  const [from, to] = [Math.min(a.end, b.end), Math.max(a.start, b.start)];
  // A full stop is told from an abbreviation's by the word before it.
  const sentences = text.slice(Math.max(from - 3, 0), to).match(SENTENCE_END)?.length ?? 0;
  const clauses = text.slice(from, to).match(CLAUSE_END)?.length ?? 0;
  return to - from + sentences * SENTENCE_BREAK + clauses * CLAUSE_BREAK;
}

/** The lines that may hold the rest of the sentence. An item's line stands alone: "Whisky 12 Jahre 39,00". */
function passageOf(line: Line, span: Span): Line[] {
  if (line.amounts.length > 0) return [line];
  const isFinished = line.text.length - span.end > 2 && /^[A-Z][a-z]/.test(line.next?.text ?? '');
  const passage = [line.previous?.previous, line.previous, line, isFinished ? undefined : line.next];
  return passage.filter((one) => one !== undefined);
}

/** The phrases with one of the terms on this line and those around it, with their distance from the span. */
function around(line: Line, span: Span, terms: Term[]): { terms: Term[]; distance: number }[] {
  const passage = passageOf(line, span);
  const text = passage.map((one) => one.text).join(' ');
  const inPassage = (one: Line, { start, end }: Span): Span => {
    const offset = sum(passage.slice(0, passage.indexOf(one)).map((above) => above.text.length + 1));
    return { start: start + offset, end: end + offset };
  };
  return passage
    .flatMap((other) =>
      other.phrases
        .filter((phrase) => means(phrase, ...terms))
        .map((phrase) => ({
          terms: phrase.terms,
          distance:
            gapBetween(text, inPassage(line, span), inPassage(other, phrase)) +
            LINE_BREAK * Math.abs(other.row - line.row),
        })),
    )
    .filter(({ distance }) => distance < REACH);
}

function periodAt(line: Line, span: Span, days: number, fromDate: boolean): Period[] {
  const nearest = highest(around(line, span, TOPICS), ({ distance }) => -distance);
  const topic = TOPICS.find((term) => nearest?.terms.includes(term));
  if (!nearest || !topic) return [];
  const isNear = (term: Term, reach: number): boolean =>
    around(line, span, [term]).some(({ distance }) => distance < reach);
  if (topic === 'warranty' && (isNear('offer', SENTENCE_BREAK) || isNear('statutory', ADJOINING))) return [];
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
      // "J" is a year in German and a day in French. Only one of the two will suit the topic.
      const units = UNITS.filter((term) => terms.includes(term));
      const counted = units.length > 0 ? countBefore(line, start) : undefined;
      if (!counted) return [];
      return units.flatMap((unit) =>
        periodAt(line, { start: counted.start, end }, counted.count * DAYS_IN[unit], false),
      );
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
