import { and, eq, getTableColumns, max, sql } from 'drizzle-orm';

import { withAttachmentIds } from '@/protocol/records';
import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { attachmentRecords, attachments, receipts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { hasSoundFile } from '@/src/infrastructure/files/checkedFiles';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { sha256Of } from '@/src/infrastructure/files/sha256';

import { placePages } from '../domain/pagePositions';
import type { Attachment } from '../domain/receipt';

const { receiptId: _receiptId, position: _position, ...pageColumns } = getTableColumns(attachments);

export function listPages(db: Db, receiptId: string): Promise<Attachment[]> {
  return db
    .select(pageColumns)
    .from(attachments)
    .where(eq(attachments.receiptId, receiptId))
    .orderBy(attachments.position);
}

/** Stamps the records of the pages that were added, moved or removed, and no other. */
async function recordPages(db: Db, receiptId: string, pages: readonly Attachment[]): Promise<void> {
  const rows = await db
    .select()
    .from(attachmentRecords)
    .where(and(eq(attachmentRecords.receiptId, receiptId), eq(attachmentRecords.deleted, false)));
  const former = new Map(rows.map(({ id, position }) => [id, position]));
  const named = withAttachmentIds(receiptId, pages);
  const placed = placePages(
    named.map(({ recordId }) => recordId),
    former,
  );

  for (const [index, { recordId, page }] of named.entries()) {
    const position = placed[index]?.position ?? index;
    const stays = former.get(recordId) === position;
    former.delete(recordId);
    if (stays) continue;
    await db
      .insert(attachmentRecords)
      .values({ ...page, id: recordId, receiptId, position, ...(await insertStamp(db)) })
      .onConflictDoUpdate({
        target: attachmentRecords.id,
        set: { position, deleted: false, ...(await updateStamp(db)) },
      });
  }
  for (const id of former.keys()) {
    await db
      .update(attachmentRecords)
      .set({ deleted: true, ...(await updateStamp(db)) })
      .where(eq(attachmentRecords.id, id));
  }
}

/** Sets the pages on this device alone. Returns the paths of the files that are no longer used. */
export async function showPages(db: Db, receiptId: string, pages: readonly Attachment[]): Promise<string[]> {
  const before = await db.delete(attachments).where(eq(attachments.receiptId, receiptId)).returning();
  // A lost file may have been put back under a new path while an edit was open.
  const rows = pages.map((page, position) => {
    const { localPath } = before.find(({ id, sha256 }) => id === page.id && sha256 === page.sha256) ?? page;
    return { ...page, localPath, receiptId, position };
  });
  if (rows.length > 0) await db.insert(attachments).values(rows);
  const kept = new Set(rows.map((page) => page.localPath));
  return [...before, ...pages].map((page) => page.localPath).filter((path) => !kept.has(path));
}

/** The user's change. Returns the paths of the files to remove once the transaction has committed. */
export async function replacePages(
  db: Db,
  receiptId: string,
  pages: readonly Attachment[],
): Promise<string[]> {
  await recordPages(db, receiptId, pages);
  return showPages(db, receiptId, pages);
}

/**
 * For a receipt that has just been deleted. Its pages' records stay, so that a later edit on another device
 * brings it back whole. Returns what `replacePages` returns.
 */
export async function dropPages(db: Db, receiptId: string): Promise<string[]> {
  // A page that is newer than the deletion undoes it, so the deletion follows those it saw, whatever the clock.
  const newestPage = db
    .select({ time: max(attachmentRecords.updatedAt) })
    .from(attachmentRecords)
    .where(eq(attachmentRecords.receiptId, receiptId));
  await db
    .update(receipts)
    .set({ updatedAt: sql`max(updated_at, coalesce(${newestPage}, 0) + 1)` })
    .where(and(eq(receipts.id, receiptId), eq(receipts.queued, true)));
  return showPages(db, receiptId, []);
}

/** Puts a sound file in the place of a page's lost one. Returns the path that is unused afterwards. */
export async function swapFile(db: Db, page: Attachment, localPath: string): Promise<string> {
  const swapped = await db
    .update(attachments)
    .set({ localPath })
    .where(and(eq(attachments.id, page.id), eq(attachments.localPath, page.localPath)))
    .returning({ id: attachments.id });
  return swapped.length > 0 ? page.localPath : localPath;
}

/** Has sync offer the receipt's files again, in case the server lacks one. */
export async function offerPagesAgain(db: Db, receiptId: string): Promise<void> {
  await db.update(attachmentRecords).set({ queued: true }).where(eq(attachmentRecords.receiptId, receiptId));
}

/** Gives the bytes to each page whose lost file they are. False if no page has their hash. */
export async function attachMissingFile(bytes: Bytes): Promise<boolean> {
  const sha256 = await sha256Of(bytes);
  const pages = await readDb((db) => db.select().from(attachments).where(eq(attachments.sha256, sha256)));
  for (const page of pages) {
    if (await hasSoundFile(page)) continue;
    let unused = await writeAttachmentFile(bytes, page.mimeType);
    try {
      unused = await writeDb(['receipts'], async (db) => {
        await offerPagesAgain(db, page.receiptId);
        return swapFile(db, page, unused);
      });
    } finally {
      await removeAttachmentFiles([unused]);
    }
  }
  return pages.length > 0;
}
