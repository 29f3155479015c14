import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { categories, receipts } from '@/src/infrastructure/database/schema';

import { receiptsOf } from './merchantStore';

/** What the user last chose for a merchant's receipts. What was read, or merely accepted, makes no habit. */
export interface MerchantHabits {
  categoryId: string | null;
  /** For receipts other than meals and fuel. */
  returnDays: number | null;
  /** Whether the user chose "No deadlines" for its meals or fuel. Null until they have answered. */
  noDeadlines: boolean | null;
}

// Spelled as in the partial indexes, or SQLite would not use them.
const wasTyped = (field: 'categoryId' | 'returnDays'): SQL =>
  sql.raw(`json_extract(origins, '$.${field}') = 'typed'`);

export async function habitsOf(db: Db, merchantId: string): Promise<MerchantHabits> {
  const latest = async (...conditions: SQL[]) => {
    const [row] = await db
      .select({
        categoryId: categories.id,
        returnDays: receipts.returnDays,
        statutoryMonths: receipts.statutoryMonths,
      })
      .from(receipts)
      .leftJoin(categories, and(eq(categories.id, receipts.categoryId), eq(categories.deleted, false)))
      .where(and(receiptsOf(merchantId), ...conditions))
      .orderBy(desc(receipts.createdAt), desc(sql`${receipts}.rowid`))
      .limit(1);
    return row;
  };
  const goods = await latest(wasTyped('returnDays'), eq(receipts.consumable, false));
  const meal = await latest(wasTyped('returnDays'), eq(receipts.consumable, true));
  return {
    categoryId: (await latest(wasTyped('categoryId')))?.categoryId ?? null,
    returnDays: goods?.returnDays ?? null,
    noDeadlines: meal ? meal.returnDays === 0 && meal.statutoryMonths === 0 : null,
  };
}
