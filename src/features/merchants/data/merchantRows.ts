import { and, count, desc, eq, max, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';
import type { CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';

import { isLiveMerchant } from './merchantStore';

export interface MerchantRow {
  id: string;
  name: string;
  nameFolded: string;
  receiptCount: number;
  lastPurchase: CalendarDate | null;
}

const SUGGESTIONS = 4;

/** In alphabetical order. Archived receipts count. */
export function listMerchantRows(db: Db): Promise<MerchantRow[]> {
  const { id, name, nameFolded } = merchants;
  return db
    .select({
      id,
      name,
      nameFolded,
      receiptCount: count(receipts.merchantId),
      lastPurchase: max(receipts.purchaseDate),
    })
    .from(merchants)
    .leftJoin(receipts, and(eq(receipts.merchantId, id), eq(receipts.deleted, false)))
    .where(isLiveMerchant)
    .groupBy(nameFolded)
    .orderBy(nameFolded);
}

/** Where `text` stands in a name, from 1, or 0. Spaces and hyphens do not count: "media m" finds MediaMarkt. */
function placeInName(text: string): SQL<number> {
  return sql`instr(replace(replace(${merchants.nameFolded}, ' ', ''), '-', ''), ${fold(text).replace(/[ -]/g, '')})`;
}

/** Saved names that hold `text`: first those that begin with it, then the most recently changed. */
export async function suggestMerchantNames(db: Db, text: string): Promise<string[]> {
  const place = placeInName(text);
  const rows = await db
    .select({ name: merchants.name })
    .from(merchants)
    .where(and(isLiveMerchant, sql`${place} > 0`, sql`${merchants.name} <> ${text.trim()}`))
    .orderBy(sql`${place} > 1`, desc(merchants.updatedAt))
    .limit(SUGGESTIONS);
  return rows.map((row) => row.name);
}
