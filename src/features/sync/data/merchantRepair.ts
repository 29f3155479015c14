import { eq, sql, type SQL } from 'drizzle-orm';

import { receiptsOf } from '@/src/features/merchants/data/merchantStore';
import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts } from '@/src/infrastructure/database/schema';
import { fold } from '@/src/utils/folding';

import { settleMerchants } from '../domain/settleMerchants';
import { REPAIR_MARK } from '../domain/versions';

/**
 * Names are unique, but a clash may last only until the next page renames the other merchant. So a pulled
 * name is written with the id after a line break, which `fold` never leaves, and loses it once it is free.
 */
export function parkedName({ id, name }: { id: string; name: string }): string {
  return `${fold(name)}\n${id}`;
}

export async function releaseParkedNames(db: Db, among: SQL = sql`1`): Promise<void> {
  await db.run(sql`
    UPDATE OR IGNORE merchants SET name_folded = substr(name_folded, 1, instr(name_folded, char(10)) - 1)
    WHERE ${among} AND instr(name_folded, char(10)) > 0`);
}

/** Makes same-named merchants one and gives every receipt a merchant that exists. Call it after a whole pull. */
export async function repairMerchants(db: Db): Promise<void> {
  const repairStamp = { updatedBy: sql`updated_by || ${REPAIR_MARK}`, queued: true };
  const used = await db
    .selectDistinct({ id: receipts.merchantId })
    .from(receipts)
    .where(eq(receipts.deleted, false));
  const { changed, moves } = settleMerchants(
    await db.select().from(merchants),
    new Set(used.flatMap(({ id }) => id ?? [])),
  );

  for (const merchant of changed) {
    await db
      .update(merchants)
      .set({ ...merchant, nameFolded: parkedName(merchant), ...repairStamp })
      .where(eq(merchants.id, merchant.id));
  }
  await releaseParkedNames(db);
  for (const [from, merchantId] of moves) {
    await db
      .update(receipts)
      .set({ merchantId, ...repairStamp })
      .where(receiptsOf(from));
  }
}
