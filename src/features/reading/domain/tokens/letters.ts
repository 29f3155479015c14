import { fold } from '@/src/utils/folding';

/** A stretch of a line's text. */
export interface Span {
  start: number;
  end: number;
}

/** Like `matchAll`, which copies its pattern at every call: too slow, without a JIT, for every line. */
export function matchesIn(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) matches.push(match);
  return matches;
}

const plainLetters = new Map<string, string>();

function plainLetter(letter: string): string {
  let plain = plainLetters.get(letter);
  if (plain === undefined) plainLetters.set(letter, (plain = fold(letter).charAt(0) || ' '));
  return plain;
}

/** Like `fold`, but letter for letter, so that a position in the result is one in the text. */
export function foldInPlace(text: string): string {
  return text.replace(/[^\t -~]/g, plainLetter).toLowerCase();
}

/** Letters and digits alone: what is left of a name after OCR has lost its accents and spaces. */
export function squeeze(text: string): string {
  return fold(text).replace(/[^a-z0-9]/g, '');
}

export function countLetters(text: string): number {
  return text.replace(/[^A-Za-zÀ-ÿŒœ]/g, '').length;
}

/** A line's letters, with those that OCR confuses made the same. */
export interface Skeleton {
  letters: string;
  /** For each letter, its position in the text. */
  positions: number[];
  /** For each letter, and for the end, whether a word may start there. */
  breaks: boolean[];
}

// prettier-ignore
export const LOOKALIKES: Record<string, string> = {
  i: 'l', m: 'n', v: 'u', w: 'u', 0: 'o', 1: 'l', 5: 's', 8: 'b', ß: 'ss', œ: 'oe', '°': 'o',
};
// A word, digits that may be misread letters, the ° of n°, or a tab, which no phrase runs across.
const PART = /[A-ZÀ-Þ]*[a-zß-ÿœ]+|[A-ZÀ-ÞŒ]+|\d+|[°\t]/g;

const isLetter = (character: string): boolean => character >= 'a' && character <= 'z';

export function skeletonOf(text: string, folded = foldInPlace(text)): Skeleton {
  let letters = '';
  const positions: number[] = [];
  const breaks: boolean[] = [];
  for (const { 0: part, index } of matchesIn(text, PART)) {
    const end = index + part.length;
    const isWord = part >= 'A';
    const neighbours = isWord
      ? 0
      : Number(isLetter(folded.charAt(index - 1))) + Number(isLetter(folded.charAt(end)));
    const isWall = !isWord && (part === '\t' || part.length > neighbours);
    const spelled = isWall ? '#' : folded.slice(index, end);
    for (let offset = 0; offset < spelled.length; offset++) {
      const letter = spelled[offset]!;
      const alike = (isWall ? letter : (LOOKALIKES[part[offset]!] ?? LOOKALIKES[letter])) ?? letter;
      letters += alike;
      positions.push(index + offset);
      breaks.push(offset === 0);
      if (alike.length > 1) {
        positions.push(index + offset);
        breaks.push(false);
      }
    }
  }
  breaks.push(true);
  return { letters, positions, breaks };
}
