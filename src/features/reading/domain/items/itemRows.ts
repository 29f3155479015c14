import type { Cents } from '@/src/utils/money';

import type { Term } from '../languages/Vocabulary';
import { overlapOf, says, type Cell, type Line } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { grouped } from '../statistics';
import type { Entry } from '../sums/entries';
import { PAYMENTS } from '../sums/roles';
import { columnsOn, type Columns } from './columns';
import { ALL_FORMULA, wordingsOn, type Wording } from './names';
import { clarityOf, FAINT_LABEL, isSum, kindOf, type RowKind } from './rowKinds';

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

const LONGEST_HEADING = 70;
/** Words that may stand beside a price but are never the thing bought. */
const NO_GOODS: Term[] = [
  'price',
  'quantity',
  'currency',
  'description',
  'itemDetail',
  'number',
  'including',
  'date',
];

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
  if (row.kind === 'charge')
    row.names = row.wordings.filter(({ use, cell }) => !use && !says(cell, 'tax', 'tip', 'rounding'));
  else if (entry.role === 'item' && row.names.length === 0)
    row.names = row.wordings.filter(({ use, cell }) => !use && !says(cell, ...NO_GOODS));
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

/** A last column of tax rates, such as "20,00", holds no prices. */
function withoutTaxRate(entries?: readonly Entry[], columns?: Columns): readonly Entry[] | undefined {
  if (!entries || entries.length < 2 || !columns?.taxRate) return entries;
  const { cell, end, line } = entries.at(-1)!;
  return end === line.text.length && overlapOf(cell, columns.taxRate) > 0 ? entries.slice(0, -1) : entries;
}

/** Nothing is paid between two items: "Deposit" is a bottle's there, and "Liquides" are drinks. */
function keepPaymentsOutOfGoods(rows: readonly ItemRow[], isPayment: (row: ItemRow) => boolean): void {
  const firstSum = rows.findIndex((row) => isSum(row.kind) && !isPayment(row));
  const goods = rows.filter(({ kind, index }) => kind === 'goods' && index < firstSum);
  for (const row of rows.slice(goods[0]?.index, goods.at(-1)?.index ?? 0)) {
    if (row.kind !== 'total' || 2 * row.price!.cents > rows[firstSum]!.price!.cents) continue;
    if (row.line.amounts.length === 1) row.kind = 'charge';
    else Object.assign(row, { kind: 'goods', names: row.wordings, price: { ...row.price, labelClarity: 0 } });
  }
}

export function itemRowsOf({ lines, entries }: Pick<Sheet, 'lines' | 'entries'>): ItemRow[] {
  const entriesOn = grouped(entries, ({ line }) => line);
  const rows: ItemRow[] = [];
  let columns: Columns | undefined;
  for (const line of lines) {
    const row = rowOf(line, rows.length, withoutTaxRate(entriesOn.get(line), columns));
    columns = isSum(row.kind) ? undefined : (row.columns ?? columns);
    rows.push(row);
  }
  keepPaymentsOutOfGoods(rows, ({ line }) => PAYMENTS.includes(entriesOn.get(line)!.at(-1)!.role));
  return rows;
}
