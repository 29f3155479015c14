import { and, eq, getTableColumns, inArray, like } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { draftFilePaths } from '@/src/features/capture/data';
import { showPages } from '@/src/features/receipts/data';
import type { Attachment } from '@/src/features/receipts/domain';
import type { Db } from '@/src/infrastructure/database/database';
import { attachmentRecords, attachments, receipts } from '@/src/infrastructure/database/schema';
import { ATTACHMENT_FOLDER } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

export type PageRow = typeof attachments.$inferSelect;

// The `localPath` of a page whose file is still to come. Each sync asks for it.
const AWAITED = `${ATTACHMENT_FOLDER}/awaited-`;
const awaitedPath = (): string => AWAITED + randomUUID();

export function listAwaitedPages(db: Db): Promise<PageRow[]> {
  return db
    .select()
    .from(attachments)
    .where(like(attachments.localPath, `${AWAITED}%`));
}

/** For a device that has got its database without the files. */
export async function awaitMissingFiles(db: Db): Promise<void> {
  const present = new Set(await documentFiles.list(ATTACHMENT_FOLDER));
  for (const { id, localPath } of await db.select().from(attachments)) {
    if (present.has(localPath) || localPath.startsWith(AWAITED)) continue;
    await db.update(attachments).set({ localPath: awaitedPath() }).where(eq(attachments.id, id));
  }
}

function byReceipt<Row extends { receiptId: string }>(rows: readonly Row[]): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(row.receiptId, [...(groups.get(row.receiptId) ?? []), row]);
  return groups;
}

/** Gives these receipts the pages that their records name. Returns the files that nothing uses now. */
export async function followPageRecords(db: Db, receiptIds: string[]): Promise<string[]> {
  if (receiptIds.length === 0) return [];
  const shown = byReceipt(
    await db
      .select()
      .from(attachments)
      .where(inArray(attachments.receiptId, receiptIds))
      .orderBy(attachments.position),
  );
  const recorded = byReceipt(
    await db
      .select(getTableColumns(attachmentRecords))
      .from(attachmentRecords)
      .innerJoin(receipts, and(eq(receipts.id, attachmentRecords.receiptId), eq(receipts.deleted, false)))
      .where(and(inArray(attachmentRecords.receiptId, receiptIds), eq(attachmentRecords.deleted, false)))
      .orderBy(attachmentRecords.position, attachmentRecords.id),
  );

  const hashesOf = (pages: { sha256: string }[]): string => pages.map(({ sha256 }) => sha256).join();
  const unused: string[] = [];
  for (const receiptId of receiptIds) {
    const [unclaimed, wanted] = [shown.get(receiptId) ?? [], recorded.get(receiptId) ?? []];
    if (hashesOf(unclaimed) === hashesOf(wanted)) continue;
    const pages = wanted.map((record): Attachment => {
      const index = unclaimed.findIndex(({ sha256 }) => sha256 === record.sha256);
      const [same] = index < 0 ? [] : unclaimed.splice(index, 1);
      return same ?? { ...record, id: randomUUID(), localPath: awaitedPath() };
    });
    unused.push(...(await showPages(db, receiptId, pages)));
  }
  // An open edit shares its files with the receipt, and removes them itself when it ends.
  const inDrafts = new Set(unused.length > 0 ? await draftFilePaths(db) : []);
  return unused.filter((path) => !inDrafts.has(path));
}
