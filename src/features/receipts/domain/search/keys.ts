// Search compares keys: a text's letters and digits without what stands between them, so that "wk200" finds
// "WK-200". Each word's first character is a capital, which keeps "dm" out of "SoundMarket".
import { fold } from '@/src/utils/folding';

const WORDS = /\d+|[\p{L}\p{M}]+/gu;
const UMLAUTS = /([aou])\u0308/gi;
const CAPITAL_DIGITS = '~!@#;%&<=>';

/** A shorter term is found only at the start of a word. */
const SHORTEST_INSIDE_WORD = 3;

/** Folded runs of letters, and runs of digits. */
export function wordsOf(text: string): string[] {
  return fold(text).match(WORDS) ?? [];
}

/** The words of a text, and again with "ue" for "ü" where it has umlauts. */
export function spellingsOf(text: string): string[][] {
  const apart = text.normalize('NFD');
  const spelledOut = apart.replace(UMLAUTS, '$1e');
  return (spelledOut === apart ? [text] : [text, spelledOut]).map(wordsOf);
}

function capitalOf(character: string): string {
  if (character >= '0' && character <= '9') return CAPITAL_DIGITS.charAt(Number(character));
  const capital = character.toUpperCase();
  return capital.length === character.length ? capital : character;
}

export function keyOfSpellings(spellings: readonly string[][]): string {
  return spellings
    .map((words) => words.map((word) => capitalOf(word.charAt(0)) + word.slice(1)).join(''))
    .join(' ');
}

export function searchKeyOf(text: string): string {
  return keyOfSpellings(spellingsOf(text));
}

/**
 * What a key holds where it matches these words: a run that starts with a word, or one inside a single word.
 * Each is a sequence of character classes, which reads the same as a GLOB and as a regular expression.
 */
export function patternsOf(words: readonly string[]): string[] {
  const either = (character: string): string => `[${character}${capitalOf(character)}]`;
  const [first = '', ...rest] = words.join('');
  const fromWordStart = capitalOf(first) + rest.map(either).join('');
  if (rest.length + 1 < SHORTEST_INSIDE_WORD) return [fromWordStart];

  // Numbers are printed in groups of any length, so their gaps do not count.
  const insideWord = words
    .flatMap((word) => [...word].map((each, at) => (at === 0 || /\d/.test(each) ? either(each) : each)))
    .slice(1);
  return [fromWordStart, first + insideWord.join('')];
}
