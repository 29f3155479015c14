import { fold } from '@/src/utils/folding';

import { listOf } from '../../languages';
import { germanItemWords } from './de';
import { englishItemWords } from './en';
import { frenchItemWords } from './fr';
import type { Hint, ItemWords, Opening } from './ItemWords';

export interface Match<Sense> {
  /** The phrase's letters. */
  key: string;
  senses: Sense[];
  /** How many words the phrase takes up. */
  length: number;
}

/** By a phrase's letters. The start of a longer phrase is there too, with no sense. */
type Lexicon<Sense> = Map<string, Sense[]>;

/** The runs of letters in a folded text. */
export const wordsIn = (folded: string): string[] => folded.match(/[a-zßœ]+/g) ?? [];

const keyOf = (word: string): string => (/[ßœ]/.test(word) ? fold(word) : word);

function lexiconOf<Sense extends string>(pick: (words: ItemWords) => Record<Sense, string>): Lexicon<Sense> {
  const lexicon: Lexicon<Sense> = new Map();
  for (const lists of [germanItemWords, englishItemWords, frenchItemWords].map(pick)) {
    for (const sense in lists) {
      for (const phrase of listOf(fold(lists[sense]))) {
        let key = '';
        for (const word of wordsIn(phrase)) if (!lexicon.has((key += word))) lexicon.set(key, []);
        lexicon.get(key)!.push(sense);
      }
    }
  }
  return lexicon;
}

function longestAt<Sense>(
  lexicon: Lexicon<Sense>,
  words: readonly string[],
  from: number,
): Match<Sense> | undefined {
  let match: Match<Sense> | undefined;
  let key = '';
  for (let at = from; at < words.length; at++) {
    const senses = lexicon.get((key += keyOf(words[at]!)));
    if (!senses) break;
    if (senses.length > 0) match = { key, senses, length: at - from + 1 };
  }
  return match;
}

let openings: Lexicon<Opening> | undefined;
let hints: Lexicon<Hint> | undefined;

/** The longest phrase that the words begin with. */
export function openingOf(words: readonly string[]): Match<Opening> | undefined {
  return longestAt((openings ??= lexiconOf((lists) => lists.openings)), words, 0);
}

/** The phrases among the words, in order and without overlap. */
export function hintsIn(words: readonly string[]): Match<Hint>[] {
  hints ??= lexiconOf((lists) => lists.hints);
  const matches: Match<Hint>[] = [];
  for (let at = 0; at < words.length;) {
    const match = longestAt(hints, words, at);
    if (match) matches.push(match);
    at += match?.length ?? 1;
  }
  return matches;
}

const SHORTEST_HEAD = 4;
const SHORTEST_MODIFIER = 3;

/** What the words suggest, in order. A compound counts by its end: an "Akkuschrauber" is a "Schrauber". */
export function hintsInName(words: readonly string[]): Hint[][] {
  const heads = words.map((word) => {
    for (let cut = 0; cut <= word.length - SHORTEST_HEAD; cut = Math.max(cut + 1, SHORTEST_MODIFIER)) {
      if (hintsIn([word.slice(cut)]).length > 0) return word.slice(cut);
    }
    return word;
  });
  return hintsIn(heads).map(({ senses }) => senses);
}
