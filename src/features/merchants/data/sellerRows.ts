import { and, desc, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { receiptClues, receipts } from '@/src/infrastructure/database/schema';
import type { SellerEvidence } from '@/src/utils/receiptParts';

import { CONTACT_FIELDS, type KnownMerchant, type Merchant, type MerchantProfile } from '../domain/merchant';
import { readDetailsOf, withReadDetails, type ReadDetails } from '../domain/pageDetails';
import { receiptsOf } from './merchantStore';

// Every search here takes the latest few receipts from an index, so none slows down as a shop's receipts grow.
const LATEST = 12;

const seller = sql<SellerEvidence>`${receipts.seller}`.mapWith(receipts.seller);

function among(selections: readonly SQLWrapper[]): SQL {
  const lists = selections.map((ids) => sql`SELECT * FROM ${ids}`);
  return sql`${receipts.id} IN (${sql.join(lists, sql` UNION `)})`;
}

export async function profileOf(db: Db, merchant: KnownMerchant): Promise<MerchantProfile> {
  const rows = await db
    .select({ seller: receipts.seller })
    .from(receipts)
    .where(receiptsOf(merchant.id))
    .orderBy(desc(receipts.createdAt))
    .limit(LATEST);
  return { ...merchant, sellers: rows.flatMap((row) => row.seller ?? []) };
}

export interface Sighting {
  merchantId: string;
  seller: SellerEvidence;
  /** When it was last changed if its merchant was typed, else 0. */
  correctedAt: number;
}

/** For each clue, the receipts that hold it: those whose merchant was typed, then the latest. */
export async function sightingsOf(db: Db, clues: readonly string[]): Promise<Sighting[]> {
  if (clues.length === 0) return [];
  const holders = clues.map((clue) =>
    db
      .select({ id: receiptClues.receiptId })
      .from(receiptClues)
      .where(eq(receiptClues.clue, clue))
      .orderBy(desc(receiptClues.typed), desc(receiptClues.changedAt))
      .limit(LATEST),
  );
  return db
    .select({
      merchantId: sql<string>`${receipts.merchantId}`,
      seller,
      correctedAt: sql<number>`(json_extract(origins, '$.merchant') IS 'typed') * ${receipts.updatedAt}`,
    })
    .from(receipts)
    .where(and(among(holders), isNotNull(receipts.merchantId)));
}

export async function findReadDetails(db: Db, merchant: Merchant): Promise<ReadDetails> {
  const newestFirst = [desc(receipts.purchaseDate), desc(receipts.createdAt)];
  const holders = CONTACT_FIELDS.map((field) =>
    db
      .select({ id: receipts.id })
      .from(receipts)
      // Spelled as in the partial index, or SQLite would not use it.
      .where(and(receiptsOf(merchant.id), sql.raw(`json_extract(seller, '$.details.${field}') IS NOT NULL`)))
      .orderBy(...newestFirst)
      .limit(LATEST),
  );
  const rows = await db
    .select({ receiptId: receipts.id, purchaseDate: receipts.purchaseDate, seller })
    .from(receipts)
    .where(among(holders))
    .orderBy(...newestFirst);
  return readDetailsOf(merchant.name, rows);
}

/** The merchant with the details that its page shows. */
export async function asShown(db: Db, merchant: Merchant): Promise<Merchant> {
  return withReadDetails(merchant, await findReadDetails(db, merchant));
}
