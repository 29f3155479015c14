import type { CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';

import { listOf, VOCABULARIES } from '../languages';
import { findDates, type PrintedDate } from '../tokens/dates';
import { repairDigits } from '../tokens/digits';
import { foldInPlace, matchesIn, type Span } from '../tokens/letters';
import { knownWordsIn, type Word } from './lexicon';
import type { Sense, Unit } from './words/TermWords';

type Mark = 'stop' | 'question' | 'pause' | 'colon' | 'open' | 'close';
export type Role = Sense | Mark | 'unknown' | 'price' | 'length' | 'date';

export interface Length {
  count: number;
  /** Several where the letter is a day in one language and a year in another. */
  units: Unit[];
  /** A single letter, which may as well be metres or a size. */
  isTerse?: boolean;
}

/** A word, a mark, a length of time or a date. */
export interface Token extends Span {
  roles: Role[];
  length?: Length;
  date?: PrintedDate;
}

export const is = (token: Token | undefined, ...roles: Role[]): boolean =>
  token !== undefined && token.roles.some((role) => roles.includes(role));

export const has = (tokens: readonly Token[], ...roles: Role[]): boolean =>
  tokens.some((token) => is(token, ...roles));

const UNITS: Unit[] = ['hours', 'days', 'weeks', 'fortnights', 'months', 'years', 'lifetime'];
// prettier-ignore
const MARKS: Record<string, Role> = {
  '.': 'stop', '!': 'stop', '?': 'question', ':': 'colon', '(': 'open', ')': 'close', '+': 'extra', '&': 'and',
};
const SHORTEST_NAME = 4;

const COUNT = /(?<![\d/]|\d[.,:])(?:(\d{1,2}) ?([+-]) ?)?((?:\b[li])?\d[\do]{0,2})([.,]5)?\)?[\s-]{0,2}$/;
// The second of "within 30 days, or else within 14".
const BARE_COUNT = /^([^.\d]{3,60}[a-z:] ?)(\d{1,3})(?= ?(?:[.,;)](?!\d)|$| for| fur| pour))/;
const ZERO_AS_LETTER = /(?<=\d)O(?=[A-Z][a-z]|[\s\d-])/g;
const PRICE = /\d ?(?:€|eur|chf|£|\$)|[€£$] ?\d|\d[.,]\d\d(?![.,/]?\d)/g;
const REST = /[a-z]+|[!?:()+&;|·•]|[.,](?!\d)|(?<=\s)[-–—](?=\s)|\//g;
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

/** The number that stands before a unit: "24", "2+3", "two (2)", "einundzwanzig", "ein halbes". */
function countBefore(words: readonly Word[], at: number, folded: string): (Length & Span) | undefined {
  const unit = words[at]!;
  // "2 extra years", "30 full days"
  const isQualified = words[at - 1]?.senses.some((sense) => sense === 'extra' || sense === 'plain');
  const length = { units: UNITS.filter((one) => unit.senses.includes(one)), end: unit.end };
  for (const next of isQualified && unit.start - words[at - 1]!.end < 2 ? [at, at - 1] : [at]) {
    const end = words[next]!.start;
    const digits = COUNT.exec(folded.slice(Math.max(0, end - 12), end));
    if (digits) {
      const [printed, first, sign, figure = '', half] = digits;
      const count = Number(figure.replace(/o/g, '0').replace(/[li]/, '1')) + (half ? 0.5 : 0);
      // "3-5 days" is an estimate, and terms give none.
      if (sign === '-') return undefined;
      return { ...length, count: count + Number(first ?? 0), start: end - printed.length };
    }
    let [count, start] = [0, end];
    for (
      let index = next - 1;
      index >= 0 && /^[\s-]?$/.test(folded.slice(words[index]!.end, start));
      index--
    ) {
      const { number, senses } = words[index]!;
      const joins = count > 0 && senses.includes('and') && (words[index - 1]?.number ?? 0) > 0;
      const isArticle = number === 1 && count > 0 && folded.slice(words[index]!.end, start) !== '';
      if (senses.includes('half')) return { ...length, count: 0.5, start: words[index]!.start };
      if ((!number && !joins) || isArticle) break;
      [count, start] = [count + (number ?? 0), words[index]!.start];
    }
    if (count > 0 && unit.end - unit.start > 1) return { ...length, count, start };
  }
  return undefined;
}

function lengthsAmong(words: readonly Word[], folded: string): Token[] {
  return words.flatMap((word, at): Token[] => {
    if (word.senses.includes('lifetime')) {
      return [{ ...word, roles: ['length'], length: { count: 1, units: ['lifetime'] } }];
    }
    const counted =
      word.senses.some((sense) => UNITS.includes(sense as Unit)) && countBefore(words, at, folded);
    if (!counted) return [];
    const { start, end, count, units } = counted;
    // Part of a code, such as "F103C8T6".
    if (
      word.end - word.start === 1 &&
      /\w\w/.test((folded[start - 1] ?? ' ') + folded[start]) &&
      /\d/.test(folded.slice(Math.max(0, start - 4), start) + folded.charAt(end))
    )
      return [];
    const within = words.slice(Math.max(0, at - 1), at + 1).filter((other) => other.start >= start);
    const roles: Role[] = within.flatMap(({ senses }) =>
      senses.filter((sense) => sense === 'extra' || sense === 'payout'),
    );
    if (folded.slice(start, end).includes('+')) roles.push('inTotal');
    return [
      {
        start,
        end,
        roles: ['length', ...roles],
        length: { count, units, isTerse: word.end - word.start === 1 },
      },
    ];
  });
}

/** All tokens of a text, in order. Of two that overlap, the more telling one stays. */
export function tokensOf(printed: string, printedFolded: string, purchase?: CalendarDate): Token[] {
  const text = printed.replace(ZERO_AS_LETTER, '0');
  const folded = text === printed ? printedFolded : foldInPlace(text);
  const words = knownWordsIn(text, folded);
  const taken = new Uint8Array(text.length + 1);
  const tokens: Token[] = [];
  function add(token: Token, end = token.end): void {
    if (taken[token.start] || taken[token.end - 1]) return;
    taken.fill(1, token.start, end);
    tokens.push(token);
  }
  const abbreviationEnds = new Set(words.flatMap(({ end, isAbbreviation }) => (isAbbreviation ? end : [])));
  const withDot = (end: number): number => end + Number(abbreviationEnds.has(end) && text[end] === '.');

  for (const date of datesIn(folded, purchase))
    add({ start: date.start, end: date.end, roles: ['date'], date });
  const lengths = lengthsAmong(words, folded);
  for (const length of lengths) add(length, withDot(length.end));
  for (const { end, length } of lengths) {
    const [, between, count] = BARE_COUNT.exec(folded.slice(end, end + 70)) ?? [];
    if (
      !between ||
      !count ||
      !/[,;]/.test(between) ||
      text.slice(end + between.length - 1, end + between.length) === '\n'
    )
      continue;
    const start = end + between.length;
    add({
      start,
      end: start + count.length,
      roles: ['length'],
      length: { ...length!, count: Number(count) },
    });
  }
  for (const { 0: price, index } of matchesIn(text.toLowerCase(), PRICE)) {
    add({ start: index, end: index + price.length, roles: ['price'] });
  }
  for (const { start, end, senses } of words) {
    const isNumberSign =
      folded.slice(start, end) === 'no' && /^(?:\.? ?[:#]|\. ?\d| \d{3})/.test(folded.slice(end, end + 4));
    add({ start, end, roles: isNumberSign ? ['plain'] : senses }, withDot(end));
  }
  const rest = Array.from(folded, (letter, at) =>
    taken[at] ? '_' : /[–—·•]/.test(text[at]!) ? '|' : letter,
  ).join('');
  for (const { 0: piece, index } of matchesIn(rest, REST)) {
    const span = { start: index, end: index + piece.length };
    if (piece < 'a' || piece === '|') tokens.push({ ...span, roles: [MARKS[piece] ?? 'pause'] });
    else if (piece.length >= SHORTEST_NAME || /^(?:tv|pc)s?$/.test(piece))
      tokens.push({ ...span, roles: ['unknown'] });
  }
  return tokens.sort((a, b) => a.start - b.start);
}
