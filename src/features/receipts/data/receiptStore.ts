import { and, eq, getTableColumns } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data';
import { readQuota } from '@/src/features/unlock/data';
import { allowsNewReceipt } from '@/src/features/unlock/domain';
import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts, transcripts } from '@/src/infrastructure/database/schema';
import { shownItems } from '@/src/infrastructure/database/shownItems';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { Failure } from '@/src/utils/failure';
import { createObservable } from '@/src/utils/observable';

import type { Receipt, ReceiptContent } from '../domain/receipt';
import { listPages, replacePages } from './attachmentStore';

/** The id of the receipt that the user last added on this device. */
export const lastAddedReceipt = createObservable<string | null>(null);

/** Null for a receipt that is unknown or deleted. */
export async function findReceipt(db: Db, id: string): Promise<Receipt | null> {
  const { productKey: _productKey, ...columns } = getTableColumns(receipts);
  const [row] = await db
    .select({ ...columns, items: shownItems, merchantName: merchants.name, language: transcripts.language })
    .from(receipts)
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .leftJoin(transcripts, eq(transcripts.id, receipts.id))
    .where(and(eq(receipts.id, id), eq(receipts.deleted, false)));
  return row ? { ...row, pages: await listPages(db, id) } : null;
}

/** Adds the receipt if the quota allows, or changes it. Returns what `replacePages` returns. */
export async function putReceipt(
  db: Db,
  id: string,
  { pages, ...content }: ReceiptContent,
): Promise<string[]> {
  const [existing] = await db.select().from(receipts).where(eq(receipts.id, id));
  const takesSlot = !existing || existing.deleted;
  if (takesSlot && !allowsNewReceipt(await readQuota(db))) throw new Failure('quota-reached');

  // Pages are records of their own. Stamping the receipt for them would undo an edit on another device.
  const isEdit = (name: keyof typeof content): boolean =>
    JSON.stringify(existing?.[name]) !== JSON.stringify(content[name]);
  if (takesSlot || (Object.keys(content) as (keyof typeof content)[]).some(isEdit)) {
    const values = { ...content, deleted: false };
    await db
      .insert(receipts)
      .values({ ...values, id, createdAt: Date.now(), ...(await insertStamp(db)) })
      .onConflictDoUpdate({ target: receipts.id, set: { ...values, ...(await updateStamp(db)) } });
    await replanReminders(db, [id]);
  }
  if (takesSlot) lastAddedReceipt.set(id);
  return replacePages(db, id, pages);
}
