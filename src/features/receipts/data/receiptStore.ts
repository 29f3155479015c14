import { and, eq, getTableColumns } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data/reminderStore';
import { readQuota } from '@/src/features/unlock/data/quotaStore';
import { allowsNewReceipt } from '@/src/features/unlock/domain/quota';
import type { Db } from '@/src/infrastructure/database/database';
import { attachments, merchants, receipts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import type { Attachment, Receipt, ReceiptContent } from '../domain/receipt';

const { receiptId: _receiptId, position: _position, ...pageColumns } = getTableColumns(attachments);

export function listPages(db: Db, receiptId: string): Promise<Attachment[]> {
  return db
    .select(pageColumns)
    .from(attachments)
    .where(eq(attachments.receiptId, receiptId))
    .orderBy(attachments.position);
}

/** Returns the paths of the files that are no longer used, to remove once the transaction has committed. */
export async function replacePages(
  db: Db,
  receiptId: string,
  pages: readonly Attachment[],
): Promise<string[]> {
  const before = await db.delete(attachments).where(eq(attachments.receiptId, receiptId)).returning();
  if (pages.length > 0) {
    await db.insert(attachments).values(pages.map((page, position) => ({ ...page, receiptId, position })));
  }
  const kept = new Set(pages.map((page) => page.localPath));
  return before.map((page) => page.localPath).filter((path) => !kept.has(path));
}

/** Null for a receipt that is unknown or deleted. */
export async function findReceipt(db: Db, id: string): Promise<Receipt | null> {
  const [row] = await db
    .select({ ...getTableColumns(receipts), merchantName: merchants.name })
    .from(receipts)
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .where(and(eq(receipts.id, id), eq(receipts.deleted, false)));
  return row ? { ...row, pages: await listPages(db, id) } : null;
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
