import { and, count, desc, eq, max, sql, type SQL } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';
import type { CalendarDate } from '@/src/utils/calendar';
import { fold } from '@/src/utils/folding';

import { isShownMerchant, merchantsNear } from './merchantStore';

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
    .where(isShownMerchant)
    .groupBy(nameFolded, id)
    .orderBy(nameFolded, id);
}

/** Where `text` stands in a name, from 1, or 0. Spaces and hyphens do not count: "media m" finds MediaMarkt. */
function placeInName(text: string): SQL<number> {
  return sql`instr(replace(replace(${merchants.nameFolded}, ' ', ''), '-', ''), ${fold(text).replace(/[ -]/g, '')})`;
}

/** Saved names that begin with `text`, those that hold it, and those that are near it. */
export async function suggestMerchantNames(db: Db, text: string): Promise<string[]> {
  const place = placeInName(text);
  const rows = await db
    .select({ name: merchants.name })
    .from(merchants)
    .where(and(isShownMerchant, sql`${place} > 0`, sql`${merchants.name} <> ${text.trim()}`))
    .orderBy(sql`${place} > 1`, desc(merchants.updatedAt))
    .limit(SUGGESTIONS);
  const near = (await merchantsNear(db, text)).filter(({ name }) => name !== text.trim());
  return [...new Set([...rows, ...near].map(({ name }) => name))].slice(0, SUGGESTIONS);
}
