import type { Cents } from '@/src/utils/money';

import { says, type Cell, type Line } from '../layout/lines';
import { isUnitPrice, sumsOfItems } from './arithmetic';
import { plays, type Entry } from './entries';
import { continuesLineAbove, isFreeText, isTableHead, nameNear, nameOn, withRunOn } from './itemNames';
import { ADJUSTMENTS, PAYMENTS, TOTALS } from './roles';

export interface Item {
  name: string;
  cents: Cents;
  cell: Cell;
}

const PROSE_LENGTH = 60;
const FAINT_LABEL = 0.45;

function isGoods(entry: Entry): boolean {
  const { role, cents, negative, line, cell } = entry;
  if (negative || cents === 0 || isUnitPrice(entry) || says(line, 'grandTotal')) return false;
  if (role === 'subtotal' || (role === 'total' && (line.phrases[0]?.start ?? 0) === 0)) return false;
  if (cell.text.length > PROSE_LENGTH) return false;
  // "USB Port Hub" is no postage, so a faint label does not count.
  if (['aside', 'discount', 'shipping'].includes(role) && entry.clarity > FAINT_LABEL) return false;
  return !plays(
    entry,
    ...ADJUSTMENTS,
    ...PAYMENTS,
    'subtotal',
    'net',
    'amount',
    'carryOver',
    'balance',
    'total',
    'gross',
  );
}

/** The prices before the first total that follows any. A total printed above the table closes nothing. */
function listedPrices(entries: readonly Entry[], total?: Cents): Entry[] {
  const sums = new Set(sumsOfItems(entries));
  const prices: Entry[] = [];
  for (const entry of entries.filter(({ endsLine }) => endsLine)) {
    const isTotal = entry.cents === total && (entry.role !== 'item' || !nameOn(entry.line));
    const isSum = (isTotal || sums.has(entry)) && entry.role !== 'subtotal' && entry.role !== 'carryOver';
    if (prices.length > 0 && (isSum || plays(entry, ...TOTALS, 'cash', 'card', 'change'))) break;
    if (isGoods(entry)) prices.push(entry);
  }
  return prices;
}

/** Where names have lines of their own, they stand under their prices if the list ends with one and starts with none. */
function sideOfNames(first: Line, last: Line): 'previous' | 'next' {
  const above = isFreeText(first.previous) ? nameOn(first.previous) : undefined;
  const startsWithName = above !== undefined && !/\d{4}/.test(above.text);
  return !startsWithName && nameNear(last, 'next') ? 'next' : 'previous';
}

function named(prices: readonly Entry[], description?: Cell): Item[] {
  if (prices.length === 0) return [];
  const side = sideOfNames(prices[0]!.line, prices.at(-1)!.line);
  return prices.flatMap(({ line, cents }) => {
    const beside = nameOn(line, description);
    const above = beside && continuesLineAbove(beside) ? nameNear(line, 'previous') : undefined;
    const name = above ?? beside ?? nameNear(line, side, description);
    return name ? [{ name: withRunOn(name, !beside && side === 'next'), cents, cell: name.cell }] : [];
  });
}

/** What was bought, in the order of the page: the rows of the item table, else those from the top. */
export function findItems(lines: readonly Line[], entries: readonly Entry[], total?: Cents): Item[] {
  const head = lines.find(isTableHead);
  const table = new Set(head ? lines.slice(lines.indexOf(head)) : []);
  const description = head?.cells.findLast((cell) => says(cell, 'description'));
  const inTable = named(
    listedPrices(
      entries.filter(({ line }) => table.has(line)),
      total,
    ),
    description,
  );
  const goods = inTable.length > 0 ? inTable : named(listedPrices(entries, total));
  // A car park sells nothing but its fee, and a post office postage.
  return goods.length > 0
    ? goods
    : named(
        entries.filter(
          ({ role, endsLine, cents }) => endsLine && cents > 0 && (role === 'fee' || role === 'shipping'),
        ),
      );
}
