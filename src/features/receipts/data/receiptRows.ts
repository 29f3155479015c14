import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import type { Cents } from '@/src/utils/money';

import type { ReceiptRow } from '../domain/receipt';
import { searchTermsOf, type ReceiptFilter } from '../domain/search';

const rowColumns = {
  id: receipts.id,
  // Unlike a join, this is not looked up for the rows that an offset skips.
  merchantName: sql<string | null>`(SELECT name FROM merchants WHERE merchants.id = receipts.merchant_id)`,
  product: receipts.product,
  amount: receipts.amount,
  currency: receipts.currency,
  categoryId: receipts.categoryId,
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

const costs = (amount: Cents | null): SQL | undefined =>
  amount === null ? undefined : eq(receipts.amount, amount);

// `instr` has no wildcards. The unary plus keeps SQLite on the list's index, which is in order already.
const mentions = (word: string): SQL => sql`(
  instr(${receipts.productFolded}, ${word}) OR +${receipts.merchantId} IN
    (SELECT id FROM merchants WHERE deleted = 0 AND instr(replace(name_folded, ' ', ''), ${word})))`;

function matching({ text, categoryId, shelf }: ReceiptFilter): SQL | undefined {
  const { amount, words } = searchTermsOf(text);
  return and(
    shelf === 'both' ? undefined : eq(receipts.archived, shelf === 'archived'),
    categoryId === null ? undefined : eq(receipts.categoryId, categoryId),
    or(costs(amount), and(...words.map((word) => or(costs(word.amount), mentions(word.text))))),
  );
}

/** A stretch of the matching receipts, newest purchase first. */
export function listReceiptRows(
  db: Db,
  filter: ReceiptFilter,
  { first, count }: { first: number; count: number },
): Promise<ReceiptRow[]> {
  return selectRows(db, matching(filter)).limit(count).offset(first);
}

export async function countReceiptRows(db: Db, filter: ReceiptFilter): Promise<number> {
  return db.$count(receipts, and(eq(receipts.deleted, false), matching(filter)));
}

/** Newest purchase first, archived ones included. */
export function listMerchantReceipts(db: Db, merchantId: string, limit = -1): Promise<ReceiptRow[]> {
  return selectRows(db, eq(receipts.merchantId, merchantId)).limit(limit);
}

export async function hasArchivedReceipts(db: Db): Promise<boolean> {
  const found = await db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(eq(receipts.deleted, false), eq(receipts.archived, true)))
    .limit(1);
  return found.length > 0;
}
