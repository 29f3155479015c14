import type { Cents } from '@/src/utils/money';

import { says } from '../layout/lines';
import { sum } from '../statistics';
import type { ItemRow } from './itemRows';
import { goodsIn, type Listing } from './listings';
import type { RowKind } from './rowKinds';

/** Rows of goods whose prices add up to a sum that the page prints. */
export interface Proof {
  goods: ItemRow[];
  /** It is the rival of each price that adds up. */
  byRivals: boolean;
}

/** At either end of a listing this many rows may be strays, such as an offer or a misread tax. */
const STRAY_ROWS = 2;
/** The last ones, which bounds the work on a long file. */
const MOST_SUBTOTALS = 20;

/** The subtotals, and the total with and without the tax, the charges and the reductions. */
export function sumsToReach(rows: readonly ItemRow[], total?: Cents): Set<Cents> {
  const centsOf = (kind: RowKind, some = rows): Cents[] =>
    some.flatMap((row) => (row.kind === kind ? row.price!.cents : []));
  // The bare figures of a tax table are no subtotals of the items.
  const labelled = rows.filter(({ line, wordings }) => wordings.length > 0 || line.amounts.length === 1);
  const sums = new Set(centsOf('subtotal', labelled).slice(-MOST_SUBTOTALS));
  // The total that was read may be wrong, so the page's last grand total counts as well.
  const grandTotal = rows.findLast(({ kind, line }) => kind === 'total' && says(line, 'grandTotal'))?.price!
    .cents;
  for (const cents of new Set([total, grandTotal])) {
    if (cents === undefined) continue;
    const summary = rows.slice(
      0,
      rows.findLastIndex(({ kind, price }) => kind === 'total' && price!.cents === cents) + 1,
    );
    const amountOf = (kind: RowKind): Cents => sum([...new Set(centsOf(kind, summary))]);
    for (const gross of [cents, cents - amountOf('charge') + amountOf('reduction')])
      sums.add(gross).add(gross - amountOf('tax'));
  }
  return sums;
}

type Reckoning = (row: ItemRow) => Cents;

const RECKONINGS: Reckoning[] = [
  ({ kind, price }) => (kind === 'goods' ? price!.cents : 0),
  ({ kind, price }) => (kind === 'reduction' ? -price!.cents : price!.cents),
  ({ kind, price }) => (kind === 'reduction' ? 0 : price!.cents),
  ({ kind, price }) => (kind === 'charge' ? 0 : kind === 'reduction' ? -price!.cents : price!.cents),
];
const byRival: Reckoning = ({ kind, price }) => (kind === 'goods' ? (price!.rival ?? price!.cents) : 0);

/** The longest run of the listing that adds up. */
export function proofOf({ rows }: Listing, sums: ReadonlySet<Cents>): Proof | undefined {
  const places = rows.flatMap(({ kind }, place) => (kind === 'goods' ? place : []));
  const starts = [0, ...places.slice(0, 1 + STRAY_ROWS)];
  const soonestEnd = (places.at(-1 - STRAY_ROWS) ?? places[0] ?? 0) + 1;
  let best: Proof | undefined;
  for (const reckon of [...RECKONINGS, byRival]) {
    const running = [0];
    for (const row of rows) running.push(running.at(-1)! + reckon(row));
    for (const start of starts) {
      let end = rows.length;
      while (end >= soonestEnd && end > start && !sums.has(running[end]! - running[start]!)) end--;
      const goods = end >= soonestEnd ? goodsIn(rows.slice(start, end)) : [];
      const isOutpriced =
        goods.length === 1 &&
        rows.slice(end).some(({ kind, price }) => kind === 'goods' && price!.cents > goods[0]!.price!.cents);
      if (isOutpriced) continue;
      // One price that equals a sum proves little among many.
      if (goods.length > (best?.goods.length ?? Number(places.length > STRAY_ROWS)))
        best = { goods, byRivals: reckon === byRival };
    }
    if (best?.goods.length === places.length) break;
  }
  return best;
}
