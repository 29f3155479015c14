import { overlapOf, says, type Cell } from '../layout/lines';
import { isParticle } from '../wording';
import type { ItemRow } from './itemRows';
import type { Wording } from './names';

/** The line right under a name. */
export interface Wrap {
  row: ItemRow;
  rest: Wording;
  /**
   * Why it would be more of the name: the words demand it (`sure`), the line above was clearly `full` or is `long`
   * enough to be, or that line is a single word such as a `maker`. Else the two are only `aligned`.
   */
  reason: 'sure' | 'full' | 'long' | 'maker' | 'aligned';
}

// In line heights.
export const ALIGNED = 1.1;
export const LINE_PITCH = 1.75;
// In characters.
const FULL_LINE = 50;
const PADDING = 3;
const LONG_LINE = 18;
/** The rows this near show how wide a column is. */
const NEARBY = 6;

const count = (text: string, character: string): number => text.split(character).length - 1;

function endsOpen({ printed, text, words }: Wording): boolean {
  const endsWithParticle = words.length > 1 && / [a-zà]+$/.test(text) && isParticle(words.at(-1)!);
  return /(?:[,&+/–]|[^\d]-)$/.test(printed) || endsWithParticle || count(text, '(') > count(text, ')');
}

/** The cell that would have stopped the line from growing to `edge`. */
function blockerOf(cell: Cell, edge: number, near: readonly ItemRow[]): Cell | undefined {
  return near
    .flatMap(({ kind, line }) =>
      kind === 'goods' || kind === 'head' || line === cell.line ? line.cells : [],
    )
    .find(({ left }) => left > cell.right && left < edge);
}

/** A mail's HTML is never wrapped, and each of its rows has columns of its own. */
function isLoneColumn(blocker: Cell, near: readonly ItemRow[]): boolean {
  const sharesIt = ({ line }: ItemRow): boolean =>
    line !== blocker.line &&
    line.cells.some((other) => other.start > 0 && overlapOf(other, blocker) > -ALIGNED);
  return blocker.line.source === 'exact' && !near.some(sharesIt);
}

/** Whether the next line's first word had no room: it would have run into the next column, or beyond its own. */
function fullnessOf({ cell }: Wording, rest: Wording, near: readonly ItemRow[]): 'full' | 'long' | undefined {
  const character = (cell.right - cell.left) / cell.text.length;
  const needed = cell.right + character * (rest.printed.split(' ')[0]!.length + 2);
  if (rest.cell.right > needed + character) return undefined;
  const blocker = cell.text.includes(' ') ? blockerOf(cell, needed + PADDING * character, near) : undefined;
  if (blocker && !isLoneColumn(blocker, near)) return 'full';
  const hadRoom = near.some(({ names }) =>
    names.some(
      ({ cell: other, text }) =>
        Math.abs(other.left - cell.left) < ALIGNED &&
        other.right > needed + 2 * character &&
        text.length + PADDING >= other.text.length,
    ),
  );
  if (cell.text.length >= FULL_LINE) return hadRoom || blocker ? 'long' : 'full';
  return cell.text.length >= LONG_LINE && !hadRoom && !blocker ? 'long' : undefined;
}

function reasonFor(name: Wording, rest: Wording, near: readonly ItemRow[]): Wrap['reason'] {
  if (endsOpen(name)) return 'sure';
  const fullness = fullnessOf(name, rest, near);
  if (!/^(?:[a-zà-ÿ]{2}|à |[&+–-] )/.test(rest.printed)) return fullness ?? 'aligned';
  if (fullness) return 'sure';
  return /[A-Z]/.test(name.text) ? 'long' : 'aligned';
}

const isDetail = ({ cell, printed, use, isCounted, formula }: Wording): boolean =>
  (use !== undefined && use !== 'measure') ||
  isCounted ||
  /^\S+(?: \S+){0,2} ?:|^\W*\d{5}\S*$|^\( ?\w+ ?\)$/.test(printed) ||
  cell.line.dates.length > 0 ||
  (formula > 0 && says(cell, 'warranty', 'returns', 'fee', 'tax'));

/** Finds the line right under a name that could be more of it. A row of other columns may lie between. */
export function wrapOf(name: Wording, row: ItemRow, rows: readonly ItemRow[]): Wrap | undefined {
  const { cell, printed, text } = name;
  // A count or a tax code closes the name.
  if (/ [x×] ?\d+$|<\w>$/.test(printed)) return undefined;
  const indent = ((cell.right - cell.left) * Math.max(printed.indexOf(text), 0)) / cell.text.length;
  for (const next of rows.slice(row.index + 1, row.index + 3)) {
    if (next.line.page !== row.line.page) break;
    const rest = next.wordings.find(
      ({ cell: { left } }) => left > cell.left - ALIGNED && left < cell.left + indent + ALIGNED,
    );
    if (!rest && next.kind === 'goods' && next.line.cells.some((other) => overlapOf(other, cell) > 0)) break;
    if (!rest) continue;
    const isClose = rest.cell.y - cell.y < LINE_PITCH * Math.max(cell.size, rest.cell.size, 1);
    const isOtherEntry = next.kind !== 'text' && (next.kind !== 'goods' || row.kind === 'goods');
    const isPartOfMenu = /^\d{1,2} [A-Z][a-z]/.test(rest.printed) && /^\d{1,2}\s/.test(row.line.text);
    const repeats = rest.words[0] === name.words[0] && rest.words[1] === name.words[1];
    const after = rows[next.index + 1];
    const hasOwnPrice = next.index > row.index + 1 && after?.kind === 'goods' && after.names.length === 0;
    const hasArticleNumber = next.kind === 'goods' && /^\d{5}/.test(rest.printed);
    if (hasOwnPrice || hasArticleNumber) break;
    if (!isClose || isOtherEntry || isPartOfMenu || repeats || isDetail(rest)) break;
    const reason = reasonFor(name, rest, rows.slice(Math.max(row.index - NEARBY, 0), next.index + NEARBY));
    const isMaker =
      reason === 'aligned' && row.kind === 'text' && next.kind === 'text' && !/[\s\d]/.test(row.line.text);
    return { row: next, rest, reason: isMaker ? 'maker' : reason };
  }
  return undefined;
}

/** The lines of a name as one text, without the hyphens that only broke a word. */
export function joined(parts: readonly Wording[]): string {
  if (parts.length === 1) return parts[0]!.text;
  const lines = parts.map(({ printed, text }, index) => {
    const start = printed.indexOf(text);
    return printed
      .slice(index === 0 ? start : 0, index === parts.length - 1 ? start + text.length : undefined)
      .trim();
  });
  return lines
    .join('\n')
    .replace(/(?<=[a-zß])-\n(?=[a-zäöü])(?!und |oder )/g, '')
    .replace(/(?<=\w-)\n/g, '')
    .replace(/\n/g, ' ');
}
