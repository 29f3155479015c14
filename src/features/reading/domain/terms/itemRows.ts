import type { PrintedItem } from '../items/readGoods';
import type { Sheet } from '../Sheet';
import { plays } from '../sums/entries';
import { TOTALS } from '../sums/roles';
import type { Piece } from './passages';
import { lineOf, type Statement } from './statements';

/** The lines that belong to an item, by their places in the invoice. */
export interface ItemRows {
  item: PrintedItem;
  from: number;
  to: number;
  /** The first of them with an amount. */
  priced: number;
}

export interface Listing {
  rows: ItemRows[];
  /** Whether a line ends in a price and stands above the total. */
  isPriced(piece: Pick<Piece, 'line' | 'index'>): boolean;
  /** Whether money was charged on the statement's line, or on a bare line of figures below it. */
  isPaid(statement: Statement): boolean;
}

const MOST_ROWS = 8;
/** A tax code or a currency may follow the price. */
const AFTER_PRICE = 8;

export function listingOf({ lines, entries }: Sheet, items: readonly PrintedItem[]): Listing {
  const indexOf = new Map(lines.map((line, index) => [line, index]));
  const sums = new Set(
    entries.filter((entry) => plays(entry, ...TOTALS, 'subtotal')).map(({ line }) => indexOf.get(line)!),
  );
  const starts = items.map(({ cell }) => indexOf.get(cell.line) ?? -1);
  const rows = items.map((item, at) => {
    const from = starts[at]!;
    let to = from + 1;
    while (to < from + MOST_ROWS && to !== starts[at + 1] && !sums.has(to)) to++;
    return {
      item,
      from,
      to,
      priced:
        from +
        Math.max(
          0,
          lines.slice(from, to).findIndex(({ amounts }) => amounts.length > 0),
        ),
    };
  });
  const lastSum = [...sums].reduce((last, index) => Math.max(last, index), -1);
  const itemLines = new Set(starts);

  const isPriced: Listing['isPriced'] = ({ line: { amounts, text, cells }, index }) => {
    const last = amounts.at(-1);
    if (!last || text.length - last.end > AFTER_PRICE || /[.!]$/.test(text)) return false;
    return itemLines.has(index) || sums.has(index) || index < lastSum || (cells.length > 1 && lastSum < 0);
  };

  function isPaid({ sentence }: Statement): boolean {
    const own = sentence.pieces.at(-1)!;
    const below = own.line.next;
    const isBare = below && !/[a-z]{5}/.test(below.folded);
    const { line, index } = sentence.isPriced || !isBare ? own : { line: below, index: own.index + 1 };
    const price = isPriced({ line, index }) ? line.amounts.at(-1) : undefined;
    return price !== undefined && price.cents > 0 && !price.negative;
  }

  return { rows, isPriced, isPaid };
}

/** The item under which each statement stands. A plan is listed like an item, but belongs to the one above it. */
export function ownersIn(
  { rows }: Listing,
  plans: readonly Statement[],
): (statement: Statement) => ItemRows | undefined {
  const planLines = new Set(plans.map(lineOf));
  const owners = new Map<number, ItemRows>();
  let owner: ItemRows | undefined;
  for (const own of rows) {
    if (!owner || !(planLines.has(own.from) || planLines.has(own.priced))) owner = own;
    for (let index = own.from; index < own.to; index++) owners.set(index, owner);
  }
  return (statement) => owners.get(lineOf(statement));
}
