import type { Cents } from '@/src/utils/money';

import { says } from '../layout/lines';
import { grouped, quantile } from '../statistics';
import { repairDigits } from '../tokens/digits';
import type { ItemRow } from './itemRows';
import { isSum } from './rowKinds';

/** How many rows from its line total a unit price may stand. */
const UNIT_REACH = 2;
const BLOCK_REACH = 3;
/** In line heights: tax codes and currency signs make a column's edge ragged. */
const RAGGED_EDGE = 2;
/** No item costs so many times the total. */
const FAR_BEYOND = 10;
/** A price whose point was lost or misread: 12e00, 97:43, 3 50. */
const SMUDGED = /^[^\da-z]{0,2}(\d{1,4})(?:[^\d%/-]{1,2})(\d\d)\d?(?: ?[a-z€$*]{1,2})?$/;

/** The whole numbers on a row that could count its items. */
function countsOn({ line }: ItemRow): number[] {
  return (line.folded.match(/(?<![\d.,])[1-9]\d{0,2}(?:[.,]0+)?(?![\d%]|[.,]\d| %)/g) ?? []).map((count) =>
    parseInt(count, 10),
  );
}

const isMultiple = (total: Cents, unit: Cents, rows: readonly ItemRow[]): boolean =>
  total % unit === 0 && rows.some((row) => countsOn(row).includes(total / unit));

/** "2 x 19,99" explains the price of a row nearby. Where there is none, it is the price itself. */
function settleUnitPrice(row: ItemRow, rows: readonly ItemRow[]): void {
  const price = row.price!;
  const near = rows
    .slice(Math.max(row.index - UNIT_REACH, 0), row.index + UNIT_REACH + 1)
    .filter(({ kind, price: other }) => kind === 'goods' && !other!.isWorkedOut);
  const count = /(?<![\d.,])(\d{1,3}) ?(?:[a-z]{2,5}\.? ?)?[x×*@à]|[x×] ?(\d{1,3})\s*$/.exec(row.line.folded);
  const cents = Number(count?.[1] ?? count?.[2] ?? 1) * price.cents;
  const isByWeight = /\/ ?[a-z1]/.test(row.line.folded.slice(row.line.amounts[0]!.end));
  const isNamed = row.names.some(({ isCounted, words }) => isCounted || words.length > 2);
  const explainsOther = near.some((other) => other.price!.cents === cents) || (near.length > 0 && !isNamed);
  if (explainsOther || (isByWeight && !isNamed) || cents === 0) row.kind = 'aside';
  else
    Object.assign(row, { kind: 'goods', price: { ...price, cents, rival: price.cents, isWorkedOut: true } });
}

function continuesItem({ names: [name], price }: ItemRow, upper: ItemRow): boolean {
  const [above] = upper.names;
  if (!name) return price!.labelClarity === 0;
  if (!above) return false;
  const runsOn =
    /^[a-z]{3}/.test(name.printed) &&
    /^[A-Z][a-z]/.test(above.text) &&
    price!.cents === upper.price!.cents &&
    price!.cell.left > upper.price!.cell.right;
  const isVariant = / [x×] ?\d+$/.test(above.printed) && !name.isCounted && name.text.includes(' / ');
  return runsOn || isVariant;
}

/** A second price in an item's block is its line total, or the other half of a struck and a sale price. */
function joinPrices(upper: ItemRow, lower: ItemRow, rows: readonly ItemRow[]): void {
  const [first, second] = [upper.price!, lower.price!];
  const block = rows.slice(Math.max(upper.index - 1, 0), lower.index + 1);
  const isLineTotal = second.cents === first.cents || isMultiple(second.cents, first.cents, block);
  // In an unbroken column of prices it is rather an item whose name was not read.
  const isInColumn = block[0]!.kind === 'goods' || (upper.names.length > 0 && second.cents > first.cents);
  const isStruckPair = lower.kind === 'goods' && lower.index === upper.index + 1 && !isInColumn;
  if (!isLineTotal && !isStruckPair) return;
  const cents = isLineTotal ? second.cents : Math.min(first.cents, second.cents);
  upper.price = { ...first, cents, rival: first.cents + second.cents - cents };
  lower.kind = 'text';
}

function joinPricesOfBlocks(rows: readonly ItemRow[]): void {
  // Where each block ends with a "Total", that word stands on the page more than once.
  const totals = grouped(
    rows.filter(({ kind, line }) => isSum(kind) && line.cells.length === 1),
    ({ wordings }) => wordings[0]?.text,
  );
  let upper: ItemRow | undefined;
  for (const row of rows) {
    const isBlockTotal = isSum(row.kind) && (totals.get(row.wordings[0]?.text)?.length ?? 0) > 1;
    const isNear = upper !== undefined && row.index - upper.index <= BLOCK_REACH;
    if (isNear && (isBlockTotal || (row.kind === 'goods' && continuesItem(row, upper!))))
      joinPrices(upper!, row, rows);
    if (row.kind === 'goods') upper = row;
    else if (row.kind !== 'text' || row.wordings.some(({ use }) => !use) || row.wordings.length === 0)
      upper = undefined;
  }
}

/** Figures in the column of prices that are no proper amount are one all the same. */
function readSmudgedPrices(rows: readonly ItemRow[], total: Cents): void {
  const edge = quantile(
    rows.flatMap(({ price }) => price?.cell.right ?? []),
    0.5,
  );
  for (const row of rows) {
    const { line, index } = row;
    const cell = line.cells.at(-1)!;
    const isInColumn = cell.start > 0 && Math.abs(cell.right - edge) <= RAGGED_EDGE;
    if (row.kind !== 'text' || line.source !== 'ocr' || !isInColumn) continue;
    const [, whole, fraction] = SMUDGED.exec(repairDigits(line.folded.slice(cell.start))) ?? [];
    const cents = Number(`${whole}${fraction}`);
    const isAmongPrices = rows
      .slice(Math.max(index - BLOCK_REACH, 0), index + BLOCK_REACH + 1)
      .some(({ price }) => price);
    const isTime = line.dates.length > 0 || says(line, 'service');
    if (cents > 0 && cents <= total && isAmongPrices && !isTime) {
      Object.assign(row, { kind: 'goods', price: { cents, cell, labelClarity: 0 } });
    }
  }
}

/** The total may stand under its label, and a unit price with three decimals reads as thousands. */
function setAsideByTotal(row: ItemRow, before: ItemRow | undefined, total: Cents): void {
  const isUnderLabel = before?.kind === 'text' && says(before.line, 'total', 'grandTotal');
  const isPayment = row.names.length === 0 && says(row.line, 'paid', 'issueDate', 'otherDate', 'balance');
  if (row.price!.cents === total && (isUnderLabel || isPayment)) row.kind = 'total';
  else if (row.names.length === 0 && row.price!.cents > FAR_BEYOND * total) row.kind = 'aside';
}

/** Leaves each item with one row of the kind `goods`, whose price is that of all its pieces. */
export function settlePrices(rows: readonly ItemRow[], total?: Cents): void {
  if (total) readSmudgedPrices(rows, total);
  for (const row of rows) if (row.kind === 'unitPrice') settleUnitPrice(row, rows);
  for (const row of rows) if (total && row.kind === 'goods') setAsideByTotal(row, rows[row.index - 1], total);
  joinPricesOfBlocks(rows);
}
