import { says, type Line } from '../layout/lines';
import { isUnitPrice } from '../sums/arithmetic';
import type { Entry } from '../sums/entries';
import { PAYMENTS, TOTALS, type Role } from '../sums/roles';
import { ALL_FORMULA, type Wording } from './names';

export type RowKind =
  | 'text'
  | 'head' // of a table, or a heading such as "Your items"
  | 'advert' // the heading of recommendations
  | 'goods'
  | 'unpriced' // stands for an item that has no price
  | 'unitPrice'
  | 'charge'
  | 'reduction'
  | 'aside' // has an amount that adds nothing to the sum
  | 'tax'
  | 'subtotal'
  | 'carryOver'
  | 'total'; // or a payment

export const isSum = (kind?: RowKind): kind is 'total' | 'subtotal' =>
  kind === 'total' || kind === 'subtotal';

interface Worded {
  line: Line;
  wordings: readonly Wording[];
  names: readonly Wording[];
}

/** "USB Port Hub" is no postage: a label that is fainter than this does not count. */
export const FAINT_LABEL = 0.45;
/** Also that of a label with a letter misread. */
const PLAIN_LABEL = 0.6;
const BORROWED_LABEL = 0.8;
const INSTALMENTS =
  /\d (?:monats)?raten\b|\d (?:mensualites|instal+ments|(?:interest.free )?payments of)|payez en \d/;

const isPerUnit = (entry: Entry): boolean =>
  isUnitPrice(entry) ||
  /(?:@|\d ?[x×*à]|\d\/)\s?[$€£]?\s?$/.test(
    entry.line.folded.slice(Math.max(entry.start - 8, 0), entry.start).replace(/[x×]\t/, ''),
  );

/** "Free delivery over $75" and "Sofas ab 499 €" name no price that was paid. */
const isInOffer = ({ line, start }: Entry): boolean =>
  /\b(?:over|from|up to|under|ab|bis zu|dès|partir de|jusqu'à) [$€£]?$/i.test(
    line.text.slice(Math.max(start - 12, 0), start),
  );

/** The second price of "RRP 399.00  279.99". */
function isSalePrice({ line, cents, start, negative }: Entry, wordings: readonly Wording[]): boolean {
  const former = line.amounts.at(-2);
  const isLabelled =
    former !== undefined &&
    wordings.some(({ use, cell }) => use === 'formerPrice' && cell.start < former.start);
  return (
    isLabelled &&
    !negative &&
    cents > 0 &&
    cents < former.cents &&
    !/[a-z]{4}/.test(line.folded.slice(former.end, start))
  );
}

/** How clearly the row's own words give the amount its role. A name takes no label from a line nearby. */
export function clarityOf({ role, clarity }: Entry, { wordings, names, line }: Worded): number {
  if (role === 'item') return 0;
  if (wordings.length === 0)
    return clarity < BORROWED_LABEL && !TOTALS.includes(role) ? Math.min(clarity, FAINT_LABEL) : clarity;
  if (wordings.every(({ use, formula }) => !use && formula >= ALL_FORMULA)) return 1;
  const isMisread = clarity === PLAIN_LABEL;
  if (names.length > 0 && !isMisread && wordings.every(({ formula }) => formula === 0)) return 0;
  // "Filet de bar" is no payment in cash, and "casque à réduction de bruit" no discount.
  const isInProse =
    ['discount', 'aside', 'fee'].includes(role) &&
    clarity < BORROWED_LABEL &&
    (names[0]?.words.length ?? 0) > 3;
  const isInsideName =
    (isInProse || PAYMENTS.includes(role)) &&
    clarity < 1 &&
    (line.phrases[0]?.start ?? 0) > wordings[0]!.cell.start + 2;
  return isInsideName ? FAINT_LABEL : clarity;
}

export function kindOf(entry: Entry, clarity: number, { line, wordings, names }: Worded): RowKind {
  const { role, negative, cents } = entry;
  const isPlainly = (...roles: Role[]): boolean => clarity > PLAIN_LABEL && roles.includes(role);
  const isFaintly = (...roles: Role[]): boolean => clarity > FAINT_LABEL && roles.includes(role);
  const opensLine = (line.phrases[0]?.start ?? Infinity) <= (wordings[0]?.cell.start ?? 0) + 1;
  const use = wordings[0]?.use;
  if (isSalePrice(entry, wordings)) return 'goods';
  if (isPlainly('carryOver')) return 'carryOver';
  if (isFaintly('subtotal') || isPlainly('net') || (wordings.length === 1 && use === 'listHeading'))
    return 'subtotal';
  if (isPlainly(...TOTALS, ...PAYMENTS, 'change', 'amount', 'gross') || isFaintly('grandTotal'))
    return 'total';
  if (role === 'total' && opensLine && line.amounts.length === 1 && (names[0]?.words.length ?? 0) < 3)
    return 'total';
  if (isPlainly('tax')) return 'tax';
  if (isFaintly('aside') || isInOffer(entry) || INSTALMENTS.test(line.folded)) return 'aside';
  if (negative || isFaintly('discount')) return 'reduction';
  if (
    cents === 0 ||
    use === 'formerPrice' ||
    (use === 'priceLabel' && line.amounts.length > 1 && names.length > 0)
  )
    return 'aside';
  // "Shipping Scale" has a quantity of its own, and says more than its label.
  const isCounted = clarity < BORROWED_LABEL && (names[0]?.isCounted || /\t\d{1,3}\t/.test(line.text));
  if (names[0]?.isCharge || (!isCounted && (isPlainly('fee', 'tip', 'rounding') || isFaintly('shipping')))) {
    return says(line, 'including') || use === 'note' ? 'aside' : 'charge';
  }
  return isPerUnit(entry) ? 'unitPrice' : 'goods';
}
