// The search index is local and derived. Triggers put each changed receipt and merchant into `search_due`,
// whoever wrote it, and this works that queue off.
import { and, desc, eq, inArray, sql } from 'drizzle-orm';

import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import {
  merchants,
  receipts,
  searchDue,
  searchGrams,
  searchMerchants,
  searchTexts,
  transcripts,
} from '@/src/infrastructure/database/schema';
import { shownItems } from '@/src/infrastructure/database/shownItems';

import { searchKeyOf } from '../../domain/search/keys';
import { indexEntryOf } from '../../domain/search/lines';

// Few enough that a tap never waits long for the database.
const AT_ONCE = 100;

/** Needs `transcripts` joined. */
export const searchedColumns = {
  items: shownItems,
  orderNumber: receipts.orderNumber,
  notes: receipts.notes,
  seller: receipts.seller,
  text: transcripts.text,
};

async function indexMerchants(db: Db, ids: string[]): Promise<void> {
  const rows = await db
    .select({ id: merchants.id, name: merchants.name })
    .from(merchants)
    .where(inArray(merchants.id, ids));
  if (rows.length === 0) return;
  await db.insert(searchMerchants).values(rows.map(({ id, name }) => ({ id, key: searchKeyOf(name) })));
}

async function indexReceipts(db: Db, ids: string[]): Promise<void> {
  const rows = await db
    .select({ ...searchedColumns, id: receipts.id, product: receipts.product })
    .from(receipts)
    .leftJoin(transcripts, eq(transcripts.id, receipts.id))
    .where(and(inArray(receipts.id, ids), sql`NOT ${receipts.deleted}`));
  if (rows.length === 0) return;

  const products = Object.fromEntries(rows.map(({ id, product }) => [id, searchKeyOf(product)]));
  await db.run(sql`
    UPDATE receipts SET product_key = fresh.value FROM json_each(${JSON.stringify(products)}) AS fresh
    WHERE receipts.id = fresh.key AND product_key <> fresh.value`);

  const entries = rows.map((row) => ({ id: row.id, ...indexEntryOf(row) })).filter(({ key }) => key !== '');
  if (entries.length === 0) return;
  await db.insert(searchTexts).values(entries.map(({ id, key }) => ({ id, key })));
  await db.insert(searchGrams).values(entries.map(({ id, grams }) => ({ id, grams })));
}

async function dueIds(db: Db, count: number): Promise<string[]> {
  const rows = await db
    .select()
    .from(searchDue)
    .orderBy(desc(sql`rowid`))
    .limit(count);
  return rows.map(({ id }) => id);
}

/** Indexes the latest changes, and tells whether there may be `more`. */
export async function indexNextChanges(): Promise<'done' | 'more'> {
  if ((await readDb((db) => dueIds(db, 1))).length === 0) return 'done';
  return writeDb([], async (db) => {
    const ids = await dueIds(db, AT_ONCE);
    await indexMerchants(db, ids);
    await indexReceipts(db, ids);
    await db.delete(searchDue).where(inArray(searchDue.id, ids));
    return ids.length < AT_ONCE ? 'done' : 'more';
  });
}
