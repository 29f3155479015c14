import { means, within, type Cell, type Line } from '../layout/lines';
import { countLetters } from '../tokens/letters';
import { isParticle } from '../wording';
import { openingOf, wordsIn } from './words';
import type { Opening } from './words/ItemWords';

/** The words of a cell that stand before any price in it. */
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

const anyOf = (...patterns: RegExp[]): string => `(?:${patterns.map(({ source }) => source).join('|')})`;

const COUNT =
  /\d{1,3} ?(?:[xX×*@]|of:|[Ss]t[kc]\.?|[Ss]t(?!\.)|pcs?|ex\. de ?:|Exemplare? von:)(?: |(?=[A-Z][A-Za-z]{2}))/;
const BEFORE_NAME = new RegExp(
  `^${anyOf(
    /[^A-Za-zÀ-ÿŒ\d[]/, // bullets and stars
    /\[[\w-]+\]|\d{5,}(?![\d-])|\d{3,}(?:[.-]\d{2,}){1,3} |(?=\w*\d{4})[\dA-Z]{9,} /, // article numbers
    COUNT,
    /\d{1,4}\.? (?![a-z]{1,2} |%)|\d[.,]\d{3} (?=[A-Z][A-Za-z]{2})|\d(?=[A-Z][A-Za-z]{3})/, // a bare quantity or position
    /[A-CxX] (?=\w{3})/, // a tax code
  )}+`,
);
const AFTER_NAME = new RegExp(
  `${anyOf(
    /[\s*#€£$:,=(–|-]/,
    /\s(?:\d{9,} [A-Z]|\d{6,}[A-Z]{0,2}|\(\d+\)?)|\[\w+ ?[:#] ?[\w-]+\]|\((?:#|SKU|Art|R[ée]f)[^()]*\)/, // article numbers
    /\s(?:[x×] ?\d{1,2}|\d{1,2} ?[x×@]|[aà@]|\(?(?:Qty|Menge|Qté)[.: ]*\d+\)?)/, // quantities
    /\s\(?(?:S\/N|SN:|IMEI|Serial:)[ :]*[\w-]{5,}\)?/, // serial numbers
    /\s(?:\d+[.,]\d+ ?%|EUR|CHF|<\w>)/, // tax rates and codes
  )}+$`,
);
const COUNTED = new RegExp(`^\\W*${COUNT.source}| [x×] ?\\d{1,2}$`);
/** What stands between a name and a price in the same cell. */
const BEFORE_PRICE =
  /(?:(?:^|\s)(?:for|für|pour|je|at))?(?:(?:^|\s)(?:[A-Z]{1,3} ?\$|S|Fr\.?|Rs\.?|USD|GBP|CAD)|\s?[$€£])?\s?$/;
/** "0,792 kg" or "26.06 litre Pump 2". */
const MEASURE = /^[\d.,]+ ?[a-z]{1,6}\b(?:.{0,4}$| ?[x×@*])/i;
const PIECES = /^[\d.,]+ ?(?:st[kc]?|stück|pcs?|eur|chf)\.?$/i;
const LINK = /https?:|www\.|\w@\w+\.\w/;
/** A phrase of this many letters is no accident inside a longer word. */
const LONG_PHRASE = 8;
const LONGEST_WORDING = 200;
/** Fewer letters than this after a figure make it a price, and more make it a size within the name. */
const LETTERS_AFTER_SIZE = 5;

/** Most names end with a word or a small number, and the search for a tail is slow. */
const withoutTail = (text: string): string =>
  /[a-zà-ÿ]{2}(?: \d{1,3})?$/.test(text) && !/(?:Qty|Menge|Qté)\D{0,3}\d+$/.test(text)
    ? text
    : text.replace(AFTER_NAME, '');

function endOfWording({ line, start, end }: Cell): number {
  const price = within(line.amounts, start, end).find(
    (amount) =>
      countLetters(line.text.slice(amount.end, end)) < LETTERS_AFTER_SIZE ||
      /[$€£]/.test(line.text.slice(amount.start - 1, amount.end + 2)),
  );
  return Math.min(price?.start ?? end, start + LONGEST_WORDING);
}

function purposeAmong(senses: readonly Opening[], isWhole: boolean, isLabel: boolean): Wording['use'] {
  return senses.find((sense): sense is Exclude<Opening, 'nameLabel' | 'charge'> => {
    if (sense === 'nameLabel' || sense === 'charge') return false;
    if (sense === 'listHeading' || sense === 'priceLabel' || sense === 'formerPrice') return isWhole;
    return sense !== 'detail' || isWhole || isLabel;
  });
}

function wordingIn(cell: Cell): Wording | undefined {
  if (!/[A-Za-zÀ-ÿ]{2}/.test(cell.text) || PIECES.test(cell.text)) return undefined;
  const end = endOfWording(cell);
  const upToPrice = cell.line.text.slice(cell.start, end);
  const printed = end < cell.end ? upToPrice.replace(BEFORE_PRICE, '') : upToPrice;
  let start = BEFORE_NAME.exec(printed)?.[0].length ?? 0;
  const folded = cell.line.folded.slice(cell.start, cell.start + printed.length);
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
  let use = label ? undefined : purposeAmong(senses, length === allWords.length, isLabel);
  if (LINK.test(text)) use = 'link';
  else if (MEASURE.test(text)) use = 'measure';
  return {
    cell,
    printed,
    text,
    words,
    use,
    formula: formulaShareOf(cell, printed, words),
    isCharge: senses.includes('charge'),
    isLabelled: label !== null,
    isCounted: COUNTED.test(printed),
  };
}

export function wordingsOn({ cells }: Line): Wording[] {
  return cells.flatMap((cell) => wordingIn(cell) ?? []);
}

/** The share of a wording's letters that are whole words of any receipt. "CB2M" says nothing of a card. */
function formulaShareOf({ line, phrases, start }: Cell, printed: string, words: readonly string[]): number {
  if (phrases.length === 0) return 0;
  const own = within(phrases, start, start + printed.length);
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
