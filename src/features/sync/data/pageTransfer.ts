import { and, eq, like } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Attachment } from '@/src/features/receipts/domain/receipt';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { attachments } from '@/src/infrastructure/database/schema';
import {
  ATTACHMENT_FOLDER,
  removeAttachmentFiles,
  writeAttachmentFile,
} from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { sha256Of } from '@/src/infrastructure/files/sha256';

import type { SyncedPage } from '../domain/records';
import { problemOf, type SyncApi } from './syncApi';

const AWAITED = `${ATTACHMENT_FOLDER}/awaited-`;

/** The `localPath` of a page whose file could not be had. Each sync asks for it again. */
export const awaitedPath = (): string => AWAITED + randomUUID();

/** False if a file has to be tried again. One that is lost or damaged here cannot be, and is passed over. */
export async function uploadPages(api: SyncApi, pages: readonly Attachment[]): Promise<boolean> {
  try {
    for (const { sha256, localPath } of pages) {
      if (!(await documentFiles.exists(localPath)) || (await api.holds(sha256))) continue;
      const bytes = await documentFiles.read(localPath);
      if ((await sha256Of(bytes)) === sha256) await api.upload(sha256, bytes);
    }
    return true;
  } catch (error) {
    if (['unreachable', 'signed-out'].includes(problemOf(error))) throw error;
    return false;
  }
}

/** The new file's path, or null if the server has no sound copy. */
export async function downloadPage(api: SyncApi, { sha256, mimeType }: SyncedPage): Promise<string | null> {
  const bytes = await api.download(sha256).catch((error: unknown) => {
    if (problemOf(error) !== 'server-error') throw error;
    return null;
  });
  return bytes && (await sha256Of(bytes)) === sha256 ? writeAttachmentFile(bytes, mimeType) : null;
}

/** Returns how many files are still missing. */
export async function downloadAwaitedPages(api: SyncApi): Promise<number> {
  const isAwaited = like(attachments.localPath, `${AWAITED}%`);
  let missing = 0;
  for (const page of await readDb((db) => db.select().from(attachments).where(isAwaited))) {
    const localPath = await downloadPage(api, page);
    if (!localPath) {
      missing++;
      continue;
    }
    const updated = await writeDb(['receipts', 'sync'], (db) =>
      db
        .update(attachments)
        .set({ localPath })
        .where(and(eq(attachments.id, page.id), isAwaited))
        .returning({ id: attachments.id }),
    );
    if (updated.length === 0) await removeAttachmentFiles([localPath]);
  }
  return missing;
}
