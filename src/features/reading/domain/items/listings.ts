import type { Cents } from '@/src/utils/money';

import type { Columns } from './columns';
import type { ItemRow } from './itemRows';
import { isSum } from './rowKinds';

/** Priced rows that belong together. One listing on a receipt holds its items. */
export interface Listing {
  /** Goods, charges and reductions. */
  rows: ItemRow[];
  /** What stands above it: the top of the page, a head, an advert's heading, or a sum. */
  opener: 'top' | 'head' | 'advert' | 'subtotal' | 'total';
  columns?: Columns;
  /** The sum or the payment below it. */
  closer?: ItemRow;
  /** A total that had goods above it came before. */
  isAfterTotal: boolean;
}

/** An item may equal the sum of fewer rows than this by chance. */
const FEWEST_SUMMED = 3;

export const goodsIn = (rows: readonly ItemRow[]): ItemRow[] => rows.filter(({ kind }) => kind === 'goods');

export function listingsOf(rows: readonly ItemRow[], total?: Cents): Listing[] {
  const listings: Listing[] = [];
  let current: Listing = { rows: [], opener: 'top', isAfterTotal: false };
  let hasGoods = false;
  let [running, undiscounted, count] = [0, 0, 0];

  function open(opener: Listing['opener'], closer?: ItemRow): void {
    if (current.rows.length > 0) listings.push(Object.assign(current, { closer }));
    const isAfterTotal = current.isAfterTotal || (opener === 'total' && hasGoods);
    current = { rows: [], opener, isAfterTotal };
    [running, undiscounted, count] = [0, 0, 0];
  }

  /** The table goes on, after a section's sum, a shipment's or a page's. */
  function resume(earlier: Listing): void {
    listings.length = listings.indexOf(earlier);
    current = earlier;
  }

  let table: Listing | undefined;
  for (const row of rows) {
    const { kind, price } = row;
    if (kind === 'head') {
      const columns = row.columns;
      const repeatsHead =
        columns && table?.columns?.heads[0]!.text === columns.heads[0]!.text && table.rows.length > 0;
      if (repeatsHead && table === current) continue;
      const isEmptyTable = current.columns && current.rows.length === 0;
      if (isEmptyTable && !columns?.description) continue;
      // "Order summary" may stand between the items and their sum.
      if (!columns && isSum(rows[row.index + 1]?.kind)) continue;
      open('head');
      if (repeatsHead && table!.closer?.price!.cents !== total) resume(table!);
      else current.columns = columns;
      if (columns) table = current;
    } else if (kind === 'advert') {
      open(kind);
    } else if (isSum(kind)) {
      const earlier = listings.at(-1);
      const isSection =
        current.opener === 'subtotal' &&
        count > 0 &&
        price!.cents !== total &&
        (running === price!.cents ||
          (kind === 'subtotal' && sumsUpSection(price!.cents, running, earlier?.closer?.price!.cents)));
      if (isSection && earlier) {
        earlier.rows.push(...current.rows.splice(0));
        earlier.closer = row;
      }
      open(kind, row);
    } else if (
      kind === 'goods' &&
      [running, undiscounted].some((cents) => isUnlabelledSum(row, cents, count, total))
    ) {
      row.kind = price!.cents === total ? 'total' : 'subtotal';
      open(row.kind, row);
    } else if (kind === 'goods' || kind === 'charge' || kind === 'reduction') {
      current.rows.push(row);
      running += kind === 'reduction' ? -price!.cents : price!.cents;
      if (kind !== 'reduction') undiscounted += price!.cents;
      if (kind === 'goods') count++;
      hasGoods ||= kind === 'goods' && current.opener !== 'subtotal';
    }
  }
  open('top');
  return listings;
}

/** Whether a subtotal is that of the rows since the last one alone, rather than the last one with surcharges. */
function sumsUpSection(cents: Cents, running: Cents, earlier = 0): boolean {
  return cents !== earlier && Math.abs(running - cents) < Math.abs(earlier + running - cents);
}

function isUnlabelledSum({ price, names }: ItemRow, running: Cents, count: number, total?: Cents): boolean {
  const { cents, labelClarity } = price!;
  if (count === 0) return false;
  if (cents === total)
    return running === total || labelClarity > 0 || (running < total && 2 * running > total);
  return cents === running && (count >= FEWEST_SUMMED || (labelClarity > 0 && names.length < 2));
}
