import { and, eq, getTableColumns } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data/reminderStore';
import { readQuota } from '@/src/features/unlock/data/quotaStore';
import { allowsNewReceipt } from '@/src/features/unlock/domain/quota';
import type { Db } from '@/src/infrastructure/database/database';
import { merchants, receipts, transcripts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import type { Receipt, ReceiptContent } from '../domain/receipt';
import { listPages, replacePages } from './attachmentStore';

/** Null for a receipt that is unknown or deleted. */
export async function findReceipt(db: Db, id: string): Promise<Receipt | null> {
  const [row] = await db
    .select({
      ...getTableColumns(receipts),
      merchantName: merchants.name,
      readItems: transcripts.items,
      language: transcripts.language,
    })
    .from(receipts)
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .leftJoin(transcripts, eq(transcripts.id, receipts.id))
    .where(and(eq(receipts.id, id), eq(receipts.deleted, false)));
  if (!row) return null;
  const { readItems, ...receipt } = row;
  return { ...receipt, items: row.items ?? readItems ?? [], pages: await listPages(db, id) };
}

/** Adds the receipt if the quota allows, or changes it. Returns what `replacePages` returns. */
export async function putReceipt(
  db: Db,
  id: string,
  { pages, ...content }: ReceiptContent,
): Promise<string[]> {
  const [existing] = await db.select({ deleted: receipts.deleted }).from(receipts).where(eq(receipts.id, id));
  const takesSlot = !existing || existing.deleted;
  if (takesSlot && !allowsNewReceipt(await readQuota(db))) throw new Failure('quota-reached');

  const values = { ...content, productFolded: fold(content.product), deleted: false };
  await db
    .insert(receipts)
    .values({ ...values, id, createdAt: Date.now(), ...(await insertStamp(db)) })
    .onConflictDoUpdate({ target: receipts.id, set: { ...values, ...(await updateStamp(db)) } });
  await replanReminders(db, [id]);
  return replacePages(db, id, pages);
}
