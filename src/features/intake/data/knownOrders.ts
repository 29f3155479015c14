import { and, eq, or, sql } from 'drizzle-orm';

import { listDrafts, type Holder } from '@/src/features/capture/data';
import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';

import { isSameOrder, siteOf } from '../domain/sameOrder';
import type { OrderLink } from '../domain/sharedLink';

/** The unsaved new receipt, or else the saved one, archived or not, that is the link's order. */
export async function findOrder(db: Db, link: OrderLink): Promise<Holder | null> {
  const begun = (await listDrafts(db)).find(({ draft: { savedHashes, input } }) => {
    const { orderUrl = null, orderNumber = null } = input.typed;
    return !savedHashes && isSameOrder({ url: orderUrl, orderNumber, merchant: null }, link);
  });
  if (begun) return { draftId: begun.draft.id };

  const alike = await db
    .select({
      id: receipts.id,
      url: receipts.orderUrl,
      orderNumber: receipts.orderNumber,
      merchant: merchants.name,
    })
    .from(receipts)
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .where(
      and(
        eq(receipts.deleted, false),
        or(
          sql`instr(lower(${receipts.orderUrl}), ${siteOf(link.url)})`,
          sql`lower(${receipts.orderNumber}) = lower(${link.orderNumber ?? null})`,
        ),
      ),
    );
  const saved = alike.find((receipt) => isSameOrder(receipt, link));
  return saved ? { savedId: saved.id } : null;
}
