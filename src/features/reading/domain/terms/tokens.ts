import type { CalendarDate } from '@/src/utils/calendar';

import type { PrintedDate } from '../tokens/dates';
import { foldInPlace, matchesIn, type Span } from '../tokens/letters';
import { lengthsAmong, type Length } from './lengths';
import { knownWordsIn } from './lexicon';
import { datesIn } from './partialDates';
import type { Sense } from './words/TermWords';

type Mark = 'stop' | 'question' | 'pause' | 'colon' | 'open' | 'close';
export type Role = Sense | Mark | 'unknown' | 'price' | 'length' | 'date';

/** A word, a mark, a length of time or a date. */
export interface Token extends Span {
  roles: Role[];
  length?: Length;
  date?: PrintedDate;
}

// Plain loops, since these run for every token many times over, on phones without a JIT.
function playsAny(token: Token, roles: readonly Role[]): boolean {
  for (let at = 0; at < token.roles.length; at++) if (roles.includes(token.roles[at]!)) return true;
  return false;
}

export const is = (token: Token | undefined, ...roles: Role[]): boolean =>
  token !== undefined && playsAny(token, roles);

export function has(tokens: readonly Token[], ...roles: Role[]): boolean {
  for (let at = 0; at < tokens.length; at++) if (playsAny(tokens[at]!, roles)) return true;
  return false;
}

// prettier-ignore
const MARKS: Record<string, Role> = {
  '.': 'stop', '!': 'stop', '?': 'question', ':': 'colon', '(': 'open', ')': 'close', '+': 'extra', '&': 'and', '%': 'sideMatter',
};
const SHORTEST_NAME = 4;

const ZERO_AS_LETTER = /(?<=\d)O(?=[A-Z][a-z]|[\s\d-])/g;
const PRICE = /\d ?(?:€|eur|chf|£|\$)|[€£$] ?\d|\d[.,]\d\d(?![.,/]?\d)/gi;
const LETTER = /[a-zà-ÿœ]/i;
const REST = /[a-zà-ÿœ]+|[!?:()+&%;|·•–—/]|[.,](?!\d)|(?<=\s)-(?=\s)/gi;
/** The marks and the unknown words in a stretch that holds no known one. */
function restIn(text: string, from: number, to: number): Token[] {
  // One character more, since a full stop before a digit is no mark.
  return matchesIn(text.slice(from, to + 1), REST).flatMap(({ 0: piece, index }): Token[] => {
    const span = { start: from + index, end: Math.min(to, from + index + piece.length) };
    if (span.start >= to) return [];
    if (!LETTER.test(piece)) return [{ ...span, roles: [MARKS[piece] ?? 'pause'] }];
    return span.end - span.start >= SHORTEST_NAME || /^(?:tv|pc)s?$/i.test(piece)
      ? [{ ...span, roles: ['unknown'] }]
      : [];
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
  for (const length of lengthsAmong(words, text, folded)) add(length, withDot(length.end));
  for (const { 0: price, index } of matchesIn(text, PRICE)) {
    add({ start: index, end: index + price.length, roles: ['price'] });
  }
  for (const { start, end, senses } of words) {
    const isNumberSign =
      folded.slice(start, end) === 'no' && /^(?:\.? ?[:#]|\. ?\d| \d{3})/.test(folded.slice(end, end + 4));
    add({ start, end, roles: isNumberSign ? ['plain'] : senses }, withDot(end));
  }
  tokens.sort((a, b) => a.start - b.start);

  const all: Token[] = [];
  let done = 0;
  for (const token of [...tokens, undefined]) {
    while (taken[done] && done < (token?.start ?? text.length)) done++;
    const end = token?.start ?? text.length;
    if (end - done > 1 || (end > done && text[done] !== ' ')) all.push(...restIn(text, done, end));
    if (token) all.push(token);
    done = token?.end ?? end;
  }
  return all;
}
