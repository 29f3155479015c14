import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { attachments } from '@/src/infrastructure/database/schema';
import { sweepAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';

import { deleteDraft, listDrafts } from './draftStore';

// An empty draft may still be on the screen, as after a reload.
const EMPTY_DRAFT_LIFE_MS = 24 * 60 * 60 * 1000;

/** The files that drafts use. An edit shares its files with the saved receipt. */
export async function draftFilePaths(db: Db): Promise<string[]> {
  return (await listDrafts(db)).flatMap(({ draft }) => draft.pages.map((page) => page.localPath));
}

/** Removes the drafts that were left empty, and the files that neither a receipt nor a draft names. */
export async function tidyStorage(): Promise<void> {
  // No screen shows such a draft, and a change to drafts would hold up the reading of saved receipts.
  const pathsInUse = await writeDb([], async (db) => {
    for (const { draft, updatedAt } of await listDrafts(db)) {
      if (!draft.hasContent && updatedAt < Date.now() - EMPTY_DRAFT_LIFE_MS) await deleteDraft(db, draft);
    }
    const saved = await db.select({ path: attachments.localPath }).from(attachments);
    return new Set([...saved.map(({ path }) => path), ...(await draftFilePaths(db))]);
  });
  await sweepAttachmentFiles(pathsInUse);
}
