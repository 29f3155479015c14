import type { Cents } from '@/src/utils/money';

import type { Candidate } from '../judging/ballot';
import type { Signs } from '../judging/model';
import type { Medium } from '../layout/medium';
import type { ItemRow } from './itemRows';
import { goodsIn, listingsOf, type Listing } from './listings';
import { NameReader, type Reading } from './NameReader';
import { sumsToReach } from './proof';
import { readingsOf } from './readings';
import { plainNameOf, sideOfNames } from './surroundings';
import { tableOf, type Table } from './tables';
import { unpricedRows } from './unpriced';
import { joined } from './wrapping';

/** An item's row with a name for it, as a candidate for the product. */
export interface ItemCandidate extends Candidate<string> {
  reading: Reading;
  /** The row of the price, or of the first detail where there is no price. */
  row: ItemRow;
  amount: Cents | null;
  table: Table;
}

/** An item that so many others outprice is not the product. */
const CONTENDERS = 3;

function candidatesFor(
  row: ItemRow,
  readings: readonly Reading[],
  table: Table,
  { pro, contra }: Signs,
): ItemCandidate[] {
  return readings.map((reading) => ({
    value: joined(reading.parts),
    cell: reading.parts[0]!.cell,
    pro: { ...pro, ...reading.pro },
    contra: { ...contra, ...reading.contra },
    reading,
    row,
    amount: table.items.get(row) ?? row.price?.cents ?? null,
    table,
  }));
}

function candidatesIn(
  listing: Listing,
  reader: NameReader,
  sums: ReadonlySet<Cents>,
  isAfterProof: boolean,
): ItemCandidate[] {
  const { opener, closer, columns, isAfterTotal } = listing;
  const side = sideOfNames(goodsIn(listing.rows), reader, columns !== undefined);
  const priced = listing.rows.filter(({ kind }) => kind !== 'reduction');
  const rivals = new Map(
    priced
      .filter((row) => !plainNameOf(row, reader.rows))
      .map((row) => [row, readingsOf(row, reader, columns, side)]),
  );
  const table = tableOf(listing, sums, (row) => rivals.get(row)?.length !== 0);
  const { items, proof, fit } = table;
  if (opener === 'advert' && !closer && !proof) return [];

  const dearest = [...items].sort(([, a], [, b]) => b! - a!).slice(0, CONTENDERS);
  const doubtful = priced.filter((row) => !items.has(row)).sort((a, b) => b.price!.cents - a.price!.cents);
  const contenders = new Set([...dearest.map(([row]) => row), ...doubtful.slice(0, CONTENDERS)]);
  const largestSum = Math.max(...sums);
  const pro = {
    proven: proof !== undefined,
    provenBySeveral: (proof?.goods.length ?? 0) > 1,
    fit,
    underHead: opener === 'head',
  };
  return priced.flatMap((row) => {
    // A cheap item whose name is beyond doubt needs no ballot.
    if (!rivals.has(row) && !contenders.has(row)) return [];
    const { cents, labelClarity } = row.price!;
    const amount = items.get(row) ?? cents;
    const dearer = dearest.filter(([, other]) => other! > amount).length;
    const contra = {
      advert: opener === 'advert',
      afterSubtotal: opener === 'subtotal',
      afterTotal: isAfterTotal,
      afterProof: isAfterProof,
      outpriced: dearer > 0,
      dearerItems: dearer,
      cheaper: Math.max(0, 1 - amount / (dearest[0]?.[1] ?? amount)),
      beyondSums: !proof && sums.size > 0 && amount > largestSum,
      leftOutOfProof: proof !== undefined && !items.has(row),
      charge: row.kind === 'charge',
      labelledOtherwise: labelClarity,
    };
    const readings = rivals.get(row) ?? readingsOf(row, reader, columns, side);
    return candidatesFor(row, readings, table, { pro, contra });
  });
}

function unpricedCandidates(reader: NameReader): ItemCandidate[] {
  const { marked, introduced } = unpricedRows(reader);
  for (const row of marked) row.kind = 'unpriced';
  const readings = new Map(
    [...marked, ...introduced].map((row) => [
      row,
      readingsOf(row, reader, undefined, 'above').filter((reading) => reading.row.index <= row.index),
    ]),
  );
  const isSound = ({ parts, contra }: Reading): boolean =>
    reader.lookOf(parts[0]!).isName && !contra.acrossGap && !contra.beyondLetterhead;
  const items = marked.filter((row) => readings.get(row)!.some(isSound));
  const table: Table = { items: new Map(items.map((row) => [row, null])), fit: 0 };
  return [...readings].flatMap(([row, some]) => {
    const contra = {
      onlyIntroduced: row.kind === 'text',
      laterItem: row.index > (items[0]?.index ?? Infinity),
    };
    return candidatesFor(row, some, table, { pro: {}, contra });
  });
}

/** Rival rows, each under its rival names. Items without a price are looked for only where no prices add up. */
export function candidatesOf(rows: readonly ItemRow[], medium: Medium, total?: Cents): ItemCandidate[] {
  const reader = new NameReader(rows, medium === 'slip');
  const listings = listingsOf(rows, total);
  const sums = sumsToReach(rows, total);
  let isProven = false;
  const priced = listings.flatMap((listing) => {
    const candidates = candidatesIn(listing, reader, sums, isProven);
    isProven ||= candidates.some(
      ({ table, reading }) => table.proof && reader.lookOf(reading.parts[0]!).isName,
    );
    return candidates;
  });
  return isProven ? priced : [...priced, ...unpricedCandidates(reader)];
}
