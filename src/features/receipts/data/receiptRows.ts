import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import { hasUrgentDeadline, itemDeadlines } from '@/src/features/reminders/data';
import type { Db } from '@/src/infrastructure/database/database';
import { receipts, searchTexts, transcripts } from '@/src/infrastructure/database/schema';

import type { ReceiptRow } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/receiptFilter';
import { lineFinderFor } from '../domain/search/lines';
import { readingsOf } from '../domain/search/query';
import { matchesNames, matchesOnlyText } from './search/conditions';
import { searchedColumns } from './search/searchIndex';

export type Stretch = { first: number; count: number };

const rowColumns = {
  id: receipts.id,
  // Unlike joins, these are not looked up for the rows that an offset skips.
  merchantName: sql<string | null>`(SELECT name FROM merchants WHERE merchants.id = receipts.merchant_id)`,
  categoryId: sql<string | null>`(SELECT id FROM categories WHERE id = receipts.category_id AND NOT deleted)`,
  itemEnds: itemDeadlines,
  product: receipts.product,
  amount: receipts.amount,
  currency: receipts.currency,
  source: receipts.source,
  archived: receipts.archived,
  purchaseDate: receipts.purchaseDate,
  returnDays: receipts.returnDays,
  statutoryMonths: receipts.statutoryMonths,
  mfrWarrantyMonths: receipts.mfrWarrantyMonths,
};

function selectRows(db: Db, condition: SQL | undefined) {
  return db
    .select(rowColumns)
    .from(receipts)
    .where(and(eq(receipts.deleted, false), condition))
    .orderBy(desc(receipts.purchaseDate), desc(receipts.createdAt), desc(receipts.id));
}

function matching(filter: ReceiptFilter, matchesSearch = matchesNames): SQL | undefined {
  const { text, categoryId, shelf, urgentOn } = filter;
  return and(
    shelf === 'both' ? undefined : eq(receipts.archived, shelf === 'archived'),
    categoryId === null ? undefined : eq(receipts.categoryId, categoryId),
    urgentOn ? hasUrgentDeadline(urgentOn) : undefined,
    matchesSearch(readingsOf(text)),
  );
}

/** A stretch of the receipts that match by merchant, product or amount, newest purchase first. */
export function listReceiptRows(db: Db, filter: ReceiptFilter, stretch: Stretch): Promise<ReceiptRow[]> {
  return selectRows(db, matching(filter)).limit(stretch.count).offset(stretch.first);
}

export async function countReceiptRows(db: Db, filter: ReceiptFilter): Promise<number> {
  return db.$count(receipts, and(eq(receipts.deleted, false), matching(filter)));
}

/** A stretch of the further receipts that match by their items, numbers, notes or text, with the line that does. */
export async function listTextMatches(
  db: Db,
  filter: ReceiptFilter,
  stretch: Stretch,
): Promise<ReceiptRow[]> {
  const terms = readingsOf(filter.text).flat();
  // A single letter is in every text.
  if (!terms.some(({ spellings }) => spellings.some((words) => words.join('').length > 1))) return [];
  const rows = await selectRows(db, matching(filter, matchesOnlyText))
    .limit(stretch.count)
    .offset(stretch.first);
  if (rows.length === 0) return [];

  const found = await db
    .select({ ...searchedColumns, id: receipts.id, key: searchTexts.key })
    .from(receipts)
    .innerJoin(searchTexts, eq(searchTexts.id, receipts.id))
    .leftJoin(transcripts, eq(transcripts.id, receipts.id))
    .where(
      inArray(
        receipts.id,
        rows.map(({ id }) => id),
      ),
    );
  const partsById = new Map(found.map((parts) => [parts.id, parts]));
  const findLine = lineFinderFor(terms);
  return rows.map((row) => {
    const parts = partsById.get(row.id);
    return {
      ...row,
      matchedLine: parts && findLine([row.merchantName ?? '', row.product], parts, parts.key),
    };
  });
}

export async function hasAnyMatch(db: Db, filter: ReceiptFilter): Promise<boolean> {
  const one = { first: 0, count: 1 };
  return (
    (await listReceiptRows(db, filter, one)).length > 0 || (await listTextMatches(db, filter, one)).length > 0
  );
}

/** Newest purchase first, archived ones included. */
export function listMerchantReceipts(db: Db, merchantId: string, limit = -1): Promise<ReceiptRow[]> {
  return selectRows(db, eq(receipts.merchantId, merchantId)).limit(limit);
}

export type Shelves = Record<'active' | 'archived', boolean>;

/** Which shelves hold a receipt. */
export async function filledShelves(db: Db): Promise<Shelves> {
  const holds = (archived: 0 | 1): SQL =>
    sql`EXISTS (SELECT 1 FROM receipts WHERE deleted = 0 AND archived = ${archived})`;
  const [[active, archived] = []] = await db.values(sql`SELECT ${holds(0)}, ${holds(1)}`);
  return { active: Boolean(active), archived: Boolean(archived) };
}
