import type { Signs } from '../judging/model';
import { isUnderDescription, type Columns } from './columns';
import type { ItemRow } from './itemRows';
import type { NameReader, Reading } from './NameReader';
import type { Wording } from './names';
import type { Look } from './nameSigns';
import { LINE_PITCH } from './wrapping';

/** Where the names of a listing stand. With `around`, they stand above their prices and other lines below. */
type Side = 'above' | 'around' | 'below';

/** A name on or near an item's row. */
interface Spot {
  name: Wording;
  row: ItemRow;
  look: Look;
  /** Rows between it and the item's that are no details of an item. */
  strays: number;
  /** An address, a date or a greeting lies between. */
  isBeyondLetterhead: boolean;
}

/** A position or a quantity opens an item. */
const NUMBERED = /^\d{1,3}(?:\.?[ \t]|x)/;
const ROWS_ABOVE = 10;
const ROWS_BELOW = 3;
/** A name of this many letters leaves little need to look for a better one. */
const FULL_NAME = 12;
// In line heights.
const OFFSET = 2;
const EXTRA_GAP = 0.4;

const isPassable = ({ kind }: ItemRow): boolean =>
  kind === 'text' || kind === 'aside' || kind === 'tax' || kind === 'reduction';

/** The rows on one side of an item's row, the nearest first, up to the next item, head or sum. */
function rowsBeside(item: ItemRow, rows: readonly ItemRow[], step: 1 | -1): ItemRow[] {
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

function widestGap(from: ItemRow, to: ItemRow, rows: readonly ItemRow[]): number {
  return Math.max(
    0,
    ...rows.slice(Math.min(from.index, to.index) + 1, Math.max(from.index, to.index) + 1).map(gapAbove),
  );
}

function spotsOn(side: readonly ItemRow[], reader: NameReader): Spot[] {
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

/**
 * The name that the item's block of lines begins with. Undefined where nothing shows the block's upper end: neither
 * a gap, a heading, an indent, nor the price of the item before.
 */
function titleOf(
  item: ItemRow,
  upwards: readonly Spot[],
  rows: readonly ItemRow[],
  side?: Side,
): Spot | undefined {
  let title: Spot | undefined;
  let pitch = Infinity;
  for (let row = item; item.index - row.index <= ROWS_ABOVE;) {
    const left = title?.name.cell.left;
    const spot = upwards.find(
      ({ row: own, look, name }) =>
        own === row && look.isName && Math.abs(name.cell.left - (left ?? name.cell.left)) < OFFSET,
    );
    if (spot?.isBeyondLetterhead) return undefined;
    if (spot && (spot.look.isFuel || NUMBERED.test(row.line.text))) return spot;
    title = spot ?? title;
    const before = rows[row.index - 1];
    if (!before) return undefined;
    const gap = gapAbove(row);
    const isAligned =
      before.line.cells.some((cell) => Math.abs(cell.left - (title?.name.cell.left ?? cell.left)) < OFFSET) ||
      (before.wordings.length === 0 && !before.price);
    const isParted = gap > LINE_PITCH * Math.max(title?.name.cell.size ?? 1, 1) || gap > pitch + EXTRA_GAP;
    if (
      title &&
      (isParted || !isAligned || before.kind === 'head' || (before.wordings[0]?.use === 'status' && spot))
    )
      return title;
    if (!isPassable(before)) return side === 'above' ? title : undefined;
    if (gap >= 1) pitch = Math.min(pitch, gap);
    row = before;
  }
  return undefined;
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

const mostSubstance = (spots: readonly Spot[]): number =>
  Math.min(FULL_NAME, Math.max(0, ...spots.map(({ look }) => look.substance)));

/** Every way to name the item of a row. `side` is where the other names of its listing seem to stand. */
export function readingsOf(item: ItemRow, reader: NameReader, columns?: Columns, side?: Side): Reading[] {
  const { rows } = reader;
  const [above, below] = [rowsBeside(item, rows, -1), rowsBeside(item, rows, 1)];
  const beside = spotsOn([item], reader);
  const upwards = [...beside, ...spotsOn(above, reader)];
  const spots = [...upwards, ...spotsOn(below, reader)];
  const title = above.length > 0 ? titleOf(item, upwards, rows, side) : undefined;
  const ownNames = beside.filter(
    ({ name, look }) => !reader.runOnOf(name, item) && (look.isName || name.isCounted),
  );
  const substance = mostSubstance(spots);
  const code = beside.find(({ look, name }) => look.substance === 0 && /\d/.test(name.text));

  return spots.flatMap((spot) => {
    const { name, row, look, strays } = spot;
    const step = Math.sign(row.index - item.index);
    const farEnd = (step > 0 ? below : above).at(-1);
    const limit = step !== 0 && farEnd && rows[farEnd.index + step];
    const underDescription = columns && isUnderDescription(name.cell, columns);
    const isRival = step !== 0 && ownNames.length > 0;
    const signs: Signs = {
      pro: {
        underCode:
          step > 0 &&
          strays === 0 &&
          code !== undefined &&
          Math.abs(code.name.cell.left - name.cell.left) < OFFSET,
        numbered: step <= 0 && look.substance > 0 && NUMBERED.test(row.line.text),
      },
      contra: {
        above: step < 0 && spot !== title,
        below: step > 0,
        underTitle: title !== undefined && row.index > title.row.index && step < 0,
        besideUnderTitle: title !== undefined && row.index > title.row.index && step === 0,
        besideUnderTitleInTable:
          columns !== undefined && title !== undefined && row.index > title.row.index && step === 0,
        overTitle: title !== undefined && row.index < title.row.index,
        besideIsNamed: isRival,
        besideIsNamedOnSlip: isRival && name.text === name.text.toUpperCase(),
        otherSide: side !== undefined && spot !== title && step === (side === 'below' ? -1 : 1),
        strayRows: spot !== title && Math.log1p(strays),
        beyondLetterhead: spot.isBeyondLetterhead,
        acrossGap: limit ? widestGap(item, row, rows) > widestGap(row, limit, rows) + EXTRA_GAP : false,
        otherColumn: underDescription === false,
        rightOfPrice: name.cell.left > (item.price?.cell ?? item.line.cells[0]!).right,
        lessSubstance: Math.max(substance - look.substance, 0) / FULL_NAME,
        lessThanNeighbour:
          !underDescription &&
          !look.isFuel &&
          spots.some(
            (other) =>
              other.row === row &&
              (other.look.substance > look.substance ||
                (other.look.substance > FULL_NAME / 2 &&
                  columns &&
                  isUnderDescription(other.name.cell, columns))),
          ),
      },
    };
    return reader.readingsFrom(name, row, item, signs);
  });
}
