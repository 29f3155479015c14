import type { Cents } from '@/src/utils/money';

import { says, type Cell, type Line } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { grouped } from '../statistics';
import { isUnitPrice } from '../sums/arithmetic';
import { type Entry } from '../sums/entries';
import { PAYMENTS, TOTALS, type Role } from '../sums/roles';
import { columnsOn, type Columns } from './columns';
import { wordingsOn, type Wording } from './names';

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

export interface Price {
  cents: Cents;
  /** Another amount that may be the one that counts: a net price, or the second of a struck and a sale price. */
  rival?: Cents;
  cell: Cell;
  /** How clearly its label calls it something else than goods, from 0 to 1. */
  labelClarity: number;
  /** It is a quantity times a unit price, and printed nowhere. */
  isWorkedOut?: boolean;
}

/** A line, as a part of the list of items. */
export interface ItemRow {
  line: Line;
  index: number;
  kind: RowKind;
  price?: Price;
  wordings: Wording[];
  /** Those of the wordings that could name an item. */
  names: Wording[];
  /** Only on a table's head. */
  columns?: Columns;
}

/** "USB Port Hub" is no postage: a label that is fainter than this does not count. */
const FAINT_LABEL = 0.45;
/** Also that of a label with a letter misread. */
const PLAIN_LABEL = 0.6;
const BORROWED_LABEL = 0.8;
const ALL_FORMULA = 0.9;
const LONGEST_HEADING = 70;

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

/** How clearly the row's own words give the amount its role. A name takes no label from a line nearby. */
function clarityOf({ role, clarity }: Entry, { wordings, names, line }: ItemRow): number {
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

function kindOf(entry: Entry, clarity: number, { line, wordings, names }: ItemRow): RowKind {
  const { role, negative, cents } = entry;
  const isPlainly = (...roles: Role[]): boolean => clarity > PLAIN_LABEL && roles.includes(role);
  const isFaintly = (...roles: Role[]): boolean => clarity > FAINT_LABEL && roles.includes(role);
  const opensLine = (line.phrases[0]?.start ?? Infinity) <= (wordings[0]?.cell.start ?? 0) + 1;
  const use = wordings[0]?.use;
  if (isPlainly('carryOver')) return 'carryOver';
  if (isFaintly('subtotal') || isPlainly('net') || (wordings.length === 1 && use === 'listHeading'))
    return 'subtotal';
  if (isPlainly(...TOTALS, ...PAYMENTS, 'change', 'amount', 'gross') || isFaintly('grandTotal'))
    return 'total';
  if (role === 'total' && opensLine && line.amounts.length === 1 && (names[0]?.words.length ?? 0) < 3)
    return 'total';
  if (isPlainly('tax')) return 'tax';
  if (isFaintly('aside') || isInOffer(entry)) return 'aside';
  if (negative || isFaintly('discount')) return 'reduction';
  if (
    cents === 0 ||
    use === 'formerPrice' ||
    (use === 'priceLabel' && line.amounts.length > 1 && names.length > 0)
  )
    return 'aside';
  if (isPlainly('fee', 'tip', 'rounding') || isFaintly('shipping') || names[0]?.isCharge) {
    return says(line, 'including') || use === 'note' ? 'aside' : 'charge';
  }
  return isPerUnit(entry) ? 'unitPrice' : 'goods';
}

function readPrice(row: ItemRow, entries: readonly Entry[]): void {
  const isPlain = (entry: Entry): boolean =>
    entry.clarity <= FAINT_LABEL && !entry.negative && entry.cents > 0;
  const last = entries.at(-1)!;
  // A row may end with its tax or its discount, or with the order's summary in a column beside it.
  const endsWithOther = !isPlain(last) && last.role !== entries[0]!.role && isPlain(entries[0]!);
  const entry =
    endsWithOther && row.names[0] && row.names[0].cell.start < entries[0]!.start
      ? entries.findLast(isPlain)!
      : last;
  const labelClarity = clarityOf(entry, row);
  row.kind = kindOf(entry, labelClarity, row);
  // A car park sells nothing but its fee, and a post office postage.
  if (row.kind === 'charge') row.names = row.wordings.filter(({ use }) => !use);
  const count = row.names.some(({ isCounted }) => isCounted) && /^\W*(\d+)/.exec(row.line.text);
  row.price = {
    cents: entry.cents,
    rival: entries[entries.indexOf(entry) - 1]?.cents ?? (count ? Number(count[1]) * entry.cents : undefined),
    cell: entry.cell,
    labelClarity,
  };
}

/** "Cola 8.40Z" and "Polish 10 02" end with their ounces. */
const isSize = ({ cell, line, end, blurred }: Entry, names: readonly Wording[]): boolean =>
  names.at(-1)?.cell === cell &&
  (line.folded.charAt(end) === 'z' || (blurred === true && cell.text.endsWith(' 02')));

function rowOf(line: Line, index: number, entries?: readonly Entry[]): ItemRow {
  const columns = columnsOn(line);
  if (columns) return { line, index, kind: 'head', wordings: [], names: [], columns };
  const wordings = wordingsOn(line);
  const names = wordings.filter((wording) => !wording.use && wording.formula < ALL_FORMULA);
  const row: ItemRow = { line, index, kind: 'text', wordings, names };
  if (entries && !isSize(entries.at(-1)!, names)) readPrice(row, entries);
  else if (wordings[0]?.use === 'advertHeading' && wordings[0].text.length < LONGEST_HEADING)
    row.kind = 'advert';
  else if (wordings[0]?.use === 'listHeading' && !/\d{3}/.test(line.text)) row.kind = 'head';
  return row;
}

export function itemRowsOf({ lines, entries }: Pick<Sheet, 'lines' | 'entries'>): ItemRow[] {
  const entriesOn = grouped(entries, ({ line }) => line);
  return lines.map((line, index) => rowOf(line, index, entriesOn.get(line)));
}
