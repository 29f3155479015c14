import type { Signs } from '../judging/model';
import { isUnderDescription, type Columns } from './columns';
import type { ItemRow } from './itemRows';
import type { NameReader, Reading } from './NameReader';
import {
  EXTRA_GAP,
  isNumbered,
  isRightOfPrice,
  OFFSET,
  rowsBeside,
  spotsOn,
  titleOf,
  widestGap,
  type Side,
  type Spot,
} from './surroundings';

/** A name of this many letters leaves little need to look for a better one. */
const FULL_NAME = 12;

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
  const hasOwnWords = beside.some(({ name, look }) => /[a-z]{4}/i.test(name.text) && !look.contra.variant);
  const substance = mostSubstance(spots);
  const code = beside.find(({ look, name }) => look.substance === 0 && /\d/.test(name.text));
  const outdoes = ({ row, name, look }: Spot, neighbour: Spot): boolean => {
    if (row !== neighbour.row || isRightOfPrice(name.cell, item)) return false;
    const isDescription = columns !== undefined && isUnderDescription(name.cell, columns) === true;
    return look.substance > Math.min(neighbour.look.substance, isDescription ? FULL_NAME / 2 : Infinity);
  };

  return spots.flatMap((spot) => {
    const { name, row, look, strays } = spot;
    const step = Math.sign(row.index - item.index);
    const farEnd = (step > 0 ? below : above).at(-1);
    const limit = step !== 0 && farEnd && rows[farEnd.index + step];
    const underDescription = columns && isUnderDescription(name.cell, columns);
    const isUnderTitle = title !== undefined && row.index > title.row.index;
    const isRival = step !== 0 && ownNames.length > 0 && !(spot === title && name.isCounted);
    const signs: Signs = {
      pro: {
        underCode:
          step > 0 &&
          strays === 0 &&
          code !== undefined &&
          Math.abs(code.name.cell.left - name.cell.left) < OFFSET,
        numbered:
          step <= 0 &&
          look.substance > 0 &&
          (title ? spot === title && [row, item].some(isNumbered) : isNumbered(row)),
      },
      contra: {
        above: step < 0 && spot !== title,
        below: step > 0,
        underTitle: isUnderTitle && step < 0,
        besideUnderTitleInTable: isUnderTitle && step === 0 && columns !== undefined,
        overTitle: title !== undefined && row.index < title.row.index,
        besideIsNamed: isRival,
        besideIsNamedOnSlip: isRival && name.text === name.text.toUpperCase(),
        leavesWordsOnSlip: reader.isSlip && step !== 0 && hasOwnWords,
        otherSide: side !== undefined && spot !== title && step === (side === 'below' ? -1 : 1),
        strayRows: spot !== title && Math.log1p(strays),
        beyondLetterhead: spot.isBeyondLetterhead,
        acrossGap: limit ? widestGap(item, row, rows) > widestGap(row, limit, rows) + EXTRA_GAP : false,
        otherColumn: underDescription === false,
        rightOfPrice: isRightOfPrice(name.cell, item),
        lessSubstance: Math.max(substance - look.substance, 0) / FULL_NAME,
        lessThanNeighbour: !underDescription && !look.isFuel && spots.some((other) => outdoes(other, spot)),
      },
    };
    return reader.readingsFrom(name, row, item, signs);
  });
}
