import { and, eq, isNotNull, ne, or, sql } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';

import { isOrderOf, orderNumbersOf, type SavedOrder } from '../domain/sameOrder';
import type { OpenDraft } from './openDraft';

/** The receipt that was saved from a link or a shared text, and whose order a new draft's pages are about. */
export async function findSavedOrder(db: Db, { draft, form }: OpenDraft): Promise<SavedOrder | null> {
  if (draft.savedHashes || draft.pages.length === 0) return null;
  for (const number of orderNumbersOf(draft, form)) {
    const candidates = await db
      .select({
        id: receipts.id,
        orderNumber: receipts.orderNumber,
        orderUrl: receipts.orderUrl,
        shop: merchants.name,
      })
      .from(receipts)
      .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
      .where(
        and(
          eq(receipts.deleted, false),
          ne(receipts.id, draft.id),
          or(isNotNull(receipts.orderUrl), eq(receipts.source, 'link')),
          sql`instr(lower(coalesce(${receipts.orderNumber}, '') || ' ' || coalesce(${receipts.orderUrl}, '')), lower(${number}))`,
        ),
      );
    const saved = candidates.find((order) => isOrderOf(order, number, form.texts.merchant));
    if (saved) return saved;
  }
  return null;
}
