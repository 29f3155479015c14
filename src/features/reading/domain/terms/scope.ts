import { hintsInName, wordsIn } from '../items/words';
import type { Line } from '../layout/lines';
import type { GoodsKind } from '../TextReader';
import { foldInPlace } from '../tokens/letters';
import { knownWordsIn } from './lexicon';
import { TOPICS } from './sentences';
import type { Statement } from './statements';
import { has, is, type Role, type Token } from './tokens';
import type { Condition } from './words/TermWords';

/**
 * Whether a statement is about an item: it `names` it, is `general`, is about goods that the item `may` be one of,
 * has `strange` words that may be goods, is about `unknown` goods, or about `other` ones.
 */
export type Fit = 'names' | 'general' | 'may' | 'strange' | 'unknown' | 'other';

/** An item as policies see it. */
export interface Subject {
  words: string[];
  kinds: GoodsKind[];
  conditions: Condition[];
}

const KINDS: GoodsKind[] = ['electronics', 'household', 'furniture', 'clothing', 'tools', 'leisure'];
const CONDITIONS: Condition[] = ['reduced', 'used', 'custom'];
const GOODS: Role[] = [...KINDS, ...CONDITIONS, 'part', 'niche', 'unknown'];
const BEST_FIRST: Fit[] = ['names', 'may', 'other', 'unknown', 'strange'];

const singular = (word: string): string =>
  word.length > 4 ? word.replace(/(?:es|en|[sxen])$/, '') : word.replace(/s$/, '');

function kindsOf(words: readonly string[]): GoodsKind[] {
  const hints = hintsInName(words).flat();
  return KINDS.filter((kind) => hints.includes(kind));
}

/** `rows` are the item's own lines, which may say that it is reduced or used. */
export function subjectOf(name: string, rows: readonly Line[]): Subject {
  const words = wordsIn(foldInPlace(name));
  const senses = rows.flatMap(({ text, folded }) =>
    knownWordsIn(text, folded).flatMap((word) => word.senses),
  );
  if (senses.includes('final') || rows.some(({ text }) => /- ?\d\d ?%/.test(text))) senses.push('reduced');
  const conditions = CONDITIONS.filter((one) => senses.includes(one));
  return { words, kinds: kindsOf(words), conditions };
}

function fitOfWord(token: Token, word: string, { words, kinds, conditions }: Subject): Fit | undefined {
  if (is(token, ...CONDITIONS)) return is(token, ...conditions) ? 'names' : 'other';
  const stem = singular(word);
  // An "Akku" is a part of an "Akkuschrauber", while a "Rasenmäher" is a "Mäher".
  if (is(token, 'part'))
    return singular(words[0] ?? '') === stem || singular(words.at(-1) ?? '') === stem ? 'names' : 'other';
  const isNamed = (own: string): boolean => own.endsWith(stem) || (own.length > 4 && stem.endsWith(own));
  if (words.some((own) => isNamed(singular(own)) || isNamed(own))) return 'names';
  if (is(token, 'niche')) return 'other';
  const named = is(token, 'unknown')
    ? kindsOf([word, stem, word.slice(0, -1)])
    : KINDS.filter((kind) => is(token, kind));
  if (named.length === 0) return undefined;
  if (kinds.length === 0) return is(token, 'unknown') ? 'unknown' : 'may';
  if (!named.some((kind) => kinds.includes(kind))) return 'other';
  return is(token, 'unknown') ? 'may' : 'names';
}

/** Goods are named before the topic ("Drones: 14 days") or after a preposition ("on drones"). */
export function fitOf({ tokens, sentence, parent }: Statement, subject: Subject): Fit {
  const fits = new Set<Fit>();
  let place: 'subject' | 'object' | undefined = 'subject';
  let isAll = false;
  tokens.forEach((token, at) => {
    if (is(token, 'for', 'except')) [place, isAll] = ['object', false];
    else if (is(token, ...TOPICS, 'length', 'date', 'with', 'if')) place = undefined;
    // What stands before a comma only leads in: "Please understand, …"
    if (place === 'subject' && is(token, 'pause')) fits.delete('strange');
    isAll ||= is(token, 'all', 'this');
    if (!is(token, ...GOODS) || (is(tokens[at - 1], 'not', 'without') && is(token, ...CONDITIONS))) return;
    const fit = fitOfWord(token, sentence.folded.slice(token.start, token.end), subject);
    // "produits complets"
    const isLoose = isAll || is(tokens[at - 1], 'plain');
    if (!is(token, 'unknown')) fits.add(fit!);
    else if (place) fits.add(fit ?? (!isLoose && (place === 'object' || parent) ? 'unknown' : 'strange'));
  });
  // "Garantie moteur du lave-linge" names the product, but is about its part.
  const isOfPart =
    has(tokens, 'part') &&
    !tokens.some(
      (token) =>
        is(token, 'part') &&
        fitOfWord(token, sentence.folded.slice(token.start, token.end), subject) === 'names',
    );
  return isOfPart ? 'other' : (BEST_FIRST.find((fit) => fits.has(fit)) ?? 'general');
}
