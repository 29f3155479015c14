import { fold } from '@/src/utils/folding';

/** A stretch of a line's text. */
export interface Span {
  start: number;
  end: number;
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

function mayBeLetters(text: string, part: string, index: number): boolean {
  if (part >= 'A') return true;
  const neighbours = countLetters(text.charAt(index - 1) + text.charAt(index + part.length));
  return part !== '\t' && part.length <= neighbours;
}

export function skeletonOf(text: string, folded = foldInPlace(text)): Skeleton {
  const skeleton: Skeleton = { letters: '', positions: [], breaks: [] };
  for (const { 0: part, index } of text.matchAll(PART)) {
    const isWall = !mayBeLetters(text, part, index);
    for (let at = index; at < index + (isWall ? 1 : part.length); at++) {
      const plain = folded.charAt(at);
      const letters = isWall ? '#' : (LOOKALIKES[text.charAt(at)] ?? LOOKALIKES[plain] ?? plain);
      skeleton.letters += letters;
      for (let count = 0; count < letters.length; count++) {
        skeleton.positions.push(at);
        skeleton.breaks.push(at === index && count === 0);
      }
    }
  }
  skeleton.breaks.push(true);
  return skeleton;
}
