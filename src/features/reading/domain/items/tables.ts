import type { Cents } from '@/src/utils/money';

import { sum } from '../statistics';
import type { ItemRow } from './itemRows';
import { goodsIn, type Listing } from './listings';
import { proofOf, type Proof } from './proof';

/** The rows of a listing that are taken to be its items. */
export interface Table {
  /** Each with the price of its whole line. */
  items: Map<ItemRow, Cents | null>;
  proof?: Proof;
  /** How near the items come to a printed sum, from 0 to 1. */
  fit: number;
}

/** A label that is clearer than this makes a row doubtful as an item. */
const DOUBTFUL_LABEL = 0.55;

/** Where nothing adds up: the goods that the sums have room for, else all goods, else the charges. */
function likelyItems({ rows, opener, isAfterTotal }: Listing, sums: ReadonlySet<Cents>): ItemRow[] {
  const reductions = sum(rows.map(({ kind, price }) => (kind === 'reduction' ? price!.cents : 0)));
  const most = (Math.max(0, ...sums) || Infinity) + reductions;
  const goods = goodsIn(rows);
  const plausible = goods.filter(({ price }) => price!.cents <= most && price!.labelClarity < DOUBTFUL_LABEL);
  if (goods.length > 0) return plausible.length > 0 ? plausible : goods;
  return opener === 'subtotal' || isAfterTotal ? [] : rows.filter(({ kind }) => kind === 'charge');
}

export function tableOf(
  listing: Listing,
  sums: ReadonlySet<Cents>,
  isNamed: (row: ItemRow) => boolean,
): Table {
  const proof = proofOf(listing, sums);
  const rows = (proof?.goods ?? likelyItems(listing, sums)).filter(isNamed);
  const items = new Map(rows.map((row) => [row, (proof?.byRivals && row.price!.rival) || row.price!.cents]));
  if (proof) return { items, proof, fit: 1 };
  const cents = sum([...items.values()]);
  return {
    items,
    fit: Math.max(0, ...[...sums].map((other) => Math.min(cents, other) / Math.max(cents, other, 1))),
  };
}
