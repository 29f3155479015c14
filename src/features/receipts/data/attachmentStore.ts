import { eq, getTableColumns } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { attachments } from '@/src/infrastructure/database/schema';

import type { Attachment } from '../domain/receipt';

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
