import type { Cell } from '../layout/lines';
import type { ItemRow } from './itemRows';
import type { NameReader } from './NameReader';
import type { Wording } from './names';
import type { Look } from './nameSigns';
import { LINE_PITCH } from './wrapping';

/** Where the names of a listing stand. With `around`, they stand above their prices and other lines below. */
export type Side = 'above' | 'around' | 'below';

/** A name on or near an item's row. */
export interface Spot {
  name: Wording;
  row: ItemRow;
  look: Look;
  /** Rows between it and the item's that are no details of an item. */
  strays: number;
  /** An address, a date or a greeting lies between. */
  isBeyondLetterhead: boolean;
}

/** A position or a quantity opens an item. */
export const isNumbered = ({ line }: ItemRow): boolean => /^\d{1,3}(?:\.?[ \t]|x)/.test(line.text);

const ROWS_ABOVE = 10;
const ROWS_BELOW = 3;
// In line heights.
export const OFFSET = 2;
export const EXTRA_GAP = 0.4;

const isPassable = ({ kind }: ItemRow): boolean =>
  kind === 'text' || kind === 'aside' || kind === 'tax' || kind === 'reduction';

/** The rows on one side of an item's row, the nearest first, up to the next item, head or sum. */
export function rowsBeside(item: ItemRow, rows: readonly ItemRow[], step: 1 | -1): ItemRow[] {
  const found: ItemRow[] = [];
  const reach = step > 0 ? ROWS_BELOW : ROWS_ABOVE;
  for (let row = rows[item.index + step]; row && found.length < reach; row = rows[row.index + step]) {
    const isInOtherColumn =
      row.price &&
      row.kind !== 'goods' &&
      (row.wordings.at(-1)?.cell.left ?? 0) > (item.price?.cell.right ?? Infinity);
    if (!isPassable(row) && !isInOtherColumn) break;
    found.push(row);
  }
  return found;
}

/** On a row of a sum or a discount, only cells that are not its label can name anything. */
function namesOf({ kind, names, line }: ItemRow): Wording[] {
  if (kind === 'text' || kind === 'goods' || kind === 'charge' || kind === 'unpriced') return names;
  const priceStart = line.amounts[0]?.start ?? 0;
  const label = line.cells.findLast(({ start }) => start < priceStart);
  return names.filter(({ cell }) => cell !== label && cell.start < priceStart && cell.phrases.length === 0);
}

export const gapAbove = ({ line }: ItemRow): number => line.y - (line.previous?.y ?? -Infinity);

/** There stand the buttons of an order page. */
export const isRightOfPrice = ({ left }: Cell, { price, line }: ItemRow): boolean =>
  left > (price?.cell ?? line.cells[0]!).right;

export function widestGap(from: ItemRow, to: ItemRow, rows: readonly ItemRow[]): number {
  return Math.max(
    0,
    ...rows.slice(Math.min(from.index, to.index) + 1, Math.max(from.index, to.index) + 1).map(gapAbove),
  );
}

export function spotsOn(side: readonly ItemRow[], reader: NameReader): Spot[] {
  let [strays, isBeyondLetterhead] = [0, false];
  return side.flatMap((row) => {
    const spots = namesOf(row).map((name) => ({
      name,
      row,
      look: reader.lookOf(name),
      strays,
      isBeyondLetterhead,
    }));
    if (side.length === 1) return spots;
    const isAboutItem = (wording: Wording): boolean =>
      wording.use !== undefined ||
      reader.lookOf(wording).isRemark ||
      reader.runOnOf(wording, row) !== undefined;
    isBeyondLetterhead ||=
      (row.line.dates.length > 0 && row.wordings.length === 0) ||
      row.wordings.some((wording) => !isAboutItem(wording) && reader.lookOf(wording).isLetterhead);
    if (row.kind === 'text' && !row.wordings.some(isAboutItem)) strays++;
    return spots;
  });
}

/** Whether a gap, a heading or an indent parts the row from the one before. `pitch` is that of the rows below. */
function opensBlock(row: ItemRow, before: ItemRow, title: Spot, pitch: number): boolean {
  const { left, size } = title.name.cell;
  const gap = gapAbove(row);
  const isBare = before.wordings.length === 0 && !before.price;
  const isAligned = isBare || before.line.cells.some((cell) => Math.abs(cell.left - left) < OFFSET);
  const isUnderHeading =
    before.kind === 'head' || (before.wordings[0]?.use === 'status' && title.row === row);
  return gap > LINE_PITCH * Math.max(size, 1) || gap > pitch + EXTRA_GAP || !isAligned || isUnderHeading;
}

/**
 * The name that the item's block of lines begins with. Undefined where nothing shows the block's upper end, not even
 * the price of the item before.
 */
export function titleOf(
  item: ItemRow,
  upwards: readonly Spot[],
  rows: readonly ItemRow[],
  side?: Side,
): Spot | undefined {
  let title: Spot | undefined;
  let numbered: Spot | undefined;
  let pitch = Infinity;
  for (let row = item; row.index > 0 && item.index - row.index <= ROWS_ABOVE; row = rows[row.index - 1]!) {
    const left = title?.name.cell.left;
    const spot = upwards.find(({ row: own, look, name: { cell } }) => {
      const isInColumn =
        own === row && !isRightOfPrice(cell, item) && Math.abs(cell.left - (left ?? cell.left)) < OFFSET;
      return isInColumn && (look.isName || (isNumbered(row) && row === item && look.substance > 0));
    });
    if (spot?.isBeyondLetterhead) break;
    // A number in a cell of its own may stand level with the middle of the block.
    const isMarked = isNumbered(row) && (row !== item || spot?.name.cell.start === 0);
    if (spot && (isMarked || spot.look.isFuel || spot.name.isLabelled)) return spot;
    if (isNumbered(row)) numbered ??= spot;
    title = spot ?? title;
    const before = rows[row.index - 1]!;
    if (title && opensBlock(row, before, title, pitch)) return title;
    if (!isPassable(before)) return numbered ?? (side === 'above' ? title : undefined);
    if (gapAbove(row) >= 1) pitch = Math.min(pitch, gapAbove(row));
  }
  return numbered;
}

/** The only name that a row can have: the one beside its price, with no line of text above or below. */
export function plainNameOf({ names, index }: ItemRow, rows: readonly ItemRow[]): Wording | undefined {
  const isAlone =
    names.length === 1 && [rows[index - 1], rows[index + 1]].every((row) => !row || !isPassable(row));
  return isAlone ? names[0] : undefined;
}

/** Names stand under their prices if the listing ends with one and starts with none, and the other way round. */
export function sideOfNames(
  goods: readonly ItemRow[],
  reader: NameReader,
  hasColumns: boolean,
): Side | undefined {
  const hasName = (row: ItemRow | undefined, step: 1 | -1): boolean =>
    row !== undefined &&
    rowsBeside(row, reader.rows, step)
      .filter(({ wordings }) => !wordings[0]?.use)
      .slice(0, 2)
      .some((other) => namesOf(other).some((name) => reader.lookOf(name).isName));
  const [leads, trails] = [hasName(goods[0], -1), hasName(goods.at(-1), 1)];
  // Between a table's head and its first price there is room for little else than a name.
  if (leads && trails && hasColumns) return 'around';
  if (leads === trails) return undefined;
  return leads ? 'above' : 'below';
}
