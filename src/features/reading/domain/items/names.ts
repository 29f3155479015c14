import { means, within, type Cell, type Line } from '../layout/lines';
import { countLetters, type Span } from '../tokens/letters';
import { isParticle } from '../wording';
import { hasCount, startOfName, withoutTail, wordedPartOf } from './trimming';
import { openingOf, wordsIn } from './words';
import type { Opening } from './words/ItemWords';

/** The words of a cell that stand clear of any price in it. */
export interface Wording {
  cell: Cell;
  printed: string;
  /** Without quantity, article number and tax code. */
  text: string;
  /** Of `text`, folded. */
  words: string[];
  /** What the wording is, if it is plainly something else than an item's name. */
  use?: Exclude<Opening, 'nameLabel' | 'charge'> | 'measure' | 'link';
  /** The share of it that is words of any receipt, such as "Total" or "Thank you". */
  formula: number;
  isCharge: boolean;
  /** It follows "Item:" or the like. */
  isLabelled: boolean;
  /** It has a quantity such as "2 x" before or after it. */
  isCounted: boolean;
}

/** "0,792 kg" or "26.06 litre Pump 2". */
const MEASURE = /^[\d.,]+ ?[a-z]{1,6}\b(?:.{0,4}$| ?[x×@*])/i;
const PIECES = /^[\d.,]+ ?(?:st[kc]?|stück|pcs?|eur|chf)\.?$/i;
const LINK = /https?:|www\.|\w@\w+\.\w/;
/** A phrase of this many letters is no accident inside a longer word. */
const LONG_PHRASE = 8;
/** A wording with so much formula in it is no name. */
export const ALL_FORMULA = 0.9;
const WORDS_OF_MEASURE = 4;

function purposeAmong(senses: readonly Opening[], isWhole: boolean, isLabel: boolean): Wording['use'] {
  return senses.find((sense): sense is Exclude<Opening, 'nameLabel' | 'charge'> => {
    if (sense === 'nameLabel' || sense === 'charge') return false;
    if (sense === 'listHeading' || sense === 'priceLabel' || sense === 'formerPrice') return isWhole;
    return sense !== 'detail' || isWhole || isLabel;
  });
}

function wordingIn(cell: Cell): Wording | undefined {
  if (!/[A-Za-zÀ-ÿ]{2}/.test(cell.text) || PIECES.test(cell.text)) return undefined;
  const part = wordedPartOf(cell);
  const printed = cell.line.text.slice(part.start, part.end);
  const folded = cell.line.folded.slice(part.start, part.end);
  let start = startOfName(printed);
  const allWords = wordsIn(folded.slice(start));
  const { senses = [], length = 0 } = openingOf(allWords) ?? {};

  const afterOpening = allWords
    .slice(0, length)
    .reduce((at, word) => folded.indexOf(word, at) + word.length, start);
  const rest = printed.slice(afterOpening);
  const label = senses.includes('nameLabel') ? /^ ?: *(?=.*[A-Za-z]{3})/.exec(rest) : null;
  if (label) start = afterOpening + label[0].length;
  const text = withoutTail(printed.slice(start));
  const words =
    text.length === printed.length - start && !label
      ? allWords
      : wordsIn(folded.slice(start, start + text.length));
  if (!words.some((word) => word.length > 1)) return undefined;

  const isLabel = length > 0 && /^\.? ?[:#]|^[\s.-]*\S*\d\S*$|^[\s.-]*\d[\d .-]{3}|^ \S{1,3}$/.test(rest);
  // "Item #5512" has no other words than the heading "Item".
  const isWhole = length === allWords.length && !(senses.includes('listHeading') && /\d{3}/.test(rest));
  let use = label ? undefined : purposeAmong(senses, isWhole, isLabel);
  if (LINK.test(text)) use = 'link';
  else if (words.length < WORDS_OF_MEASURE && MEASURE.test(text)) use = 'measure';
  return {
    cell,
    printed,
    text,
    words,
    use,
    formula: formulaShareOf(cell, { start: part.start + start, end: part.end }, words),
    isCharge: senses.includes('charge'),
    isLabelled: label !== null || part.isQuoted === true,
    isCounted: hasCount(printed),
  };
}

export function wordingsOn({ cells }: Line): Wording[] {
  return cells.flatMap((cell) => wordingIn(cell) ?? []);
}

/** The share of a wording's letters that are whole words of any receipt. "CB2M" says nothing of a card. */
function formulaShareOf({ line, phrases }: Cell, { start, end }: Span, words: readonly string[]): number {
  if (phrases.length === 0) return 0;
  const own = within(phrases, start, end);
  const isEdge = (position: number, side: 'start' | 'end'): boolean =>
    !/[a-z\d]/.test(line.folded.charAt(side === 'start' ? position - 1 : position)) ||
    own.some((other) => other[side === 'start' ? 'end' : 'start'] === position);
  let known = 0;
  for (const phrase of own) {
    const letters = countLetters(line.text.slice(phrase.start, phrase.end));
    const isWhole = letters >= LONG_PHRASE || (isEdge(phrase.start, 'start') && isEdge(phrase.end, 'end'));
    if (isWhole && !means(phrase, 'trade')) known += letters;
  }
  return known && Math.min(1, known / Math.max(words.filter((word) => !isParticle(word)).join('').length, 1));
}
