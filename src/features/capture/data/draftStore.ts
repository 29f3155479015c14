import { desc, eq, inArray } from 'drizzle-orm';

import { findReceipt } from '@/src/features/receipts/data';
import type { ReceiptSource } from '@/src/features/receipts/domain';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { attachments, drafts } from '@/src/infrastructure/database/schema';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { Failure } from '@/src/utils/failure';

import { editDraftOf, newDraft, type Draft } from '../domain/draft';

export type StoredDraft = { draft: Draft; updatedAt: number };

export async function findDraft(db: Db, id: string): Promise<Draft | null> {
  const [row] = await db.select().from(drafts).where(eq(drafts.id, id));
  return row ? (row.content as Draft) : null;
}

/** The latest first. */
export async function listDrafts(db: Db): Promise<StoredDraft[]> {
  const rows = await db.select().from(drafts).orderBy(desc(drafts.updatedAt));
  return rows.map(({ content, updatedAt }) => ({ draft: content as Draft, updatedAt }));
}

export async function putDraft(db: Db, draft: Draft): Promise<void> {
  const values = { content: draft, updatedAt: Date.now() };
  await db
    .insert(drafts)
    .values({ id: draft.id, ...values })
    .onConflictDoUpdate({ target: drafts.id, set: values });
}

/** Of the files that `before` had and `after` has not, those that no saved receipt uses. */
export async function droppedPaths(db: Db, before: Draft, after?: Draft): Promise<string[]> {
  const kept = new Set(after?.pages.map((page) => page.localPath));
  const dropped = before.pages.map((page) => page.localPath).filter((path) => !kept.has(path));
  if (dropped.length === 0) return [];
  const saved = await db.select().from(attachments).where(inArray(attachments.localPath, dropped));
  return dropped.filter((path) => !saved.some((page) => page.localPath === path));
}

/** Returns the paths of its own files, to remove once the transaction has committed. */
export async function deleteDraft(db: Db, draft: Draft): Promise<string[]> {
  await db.delete(drafts).where(eq(drafts.id, draft.id));
  return droppedPaths(db, draft);
}

/** The stored draft. Where there is none, an edit of the receipt with that id, or else a blank one. */
export async function draftOrFresh(db: Db, id: string, source: ReceiptSource): Promise<Draft> {
  const stored = await findDraft(db, id);
  if (stored) return stored;
  const receipt = await findReceipt(db, id);
  return receipt ? editDraftOf(receipt) : newDraft(id, source);
}

/** Stores a change, then removes the files that it dropped. With `begunBy`, a missing draft is begun. */
export async function changeDraft(
  id: string,
  change: (draft: Draft, db: Db) => Draft | Promise<Draft>,
  begunBy?: ReceiptSource,
): Promise<Draft> {
  const { changed, unused } = await writeDb(['drafts'], async (db) => {
    const draft = await (begunBy ? draftOrFresh(db, id, begunBy) : findDraft(db, id));
    if (!draft) throw new Failure('not-found');
    const changed = await change(draft, db);
    await putDraft(db, changed);
    return { changed, unused: await droppedPaths(db, draft, changed) };
  });
  await removeAttachmentFiles(unused);
  return changed;
}

export async function discardDraft(id: string): Promise<void> {
  const unused = await writeDb(['drafts'], async (db) => {
    const draft = await findDraft(db, id);
    return draft ? deleteDraft(db, draft) : [];
  });
  await removeAttachmentFiles(unused);
}
