import type { Attachment, ReceiptSource } from '@/src/features/receipts/domain/receipt';
import { readDb } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { Failure } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';

import { withPage } from '../domain/draft';
import type { IncomingFile } from '../domain/fileKind';
import { changeDraft } from './draftStore';
import { removeTemporaryFile } from './incomingFiles';
import { readIncoming, storeIncoming, storeTurned } from './pageFiles';
import { findReceiptWithFile } from './savedCopies';

/** Where files go. A draft that does not exist yet begins with its first page. */
export interface PageTarget {
  draftId: string;
  /** Left out for picked files, whose content tells. */
  source?: 'camera' | 'scan';
  /** The id of the page that a retake replaces. */
  replacing?: string;
}

export type RefusedFile = { file: IncomingFile; error: unknown };

async function attach({ draftId, source, replacing }: PageTarget, page: Attachment): Promise<void> {
  const begunBy: ReceiptSource = source ?? (page.kind === 'image' ? 'photo' : 'pdf');
  let taken = false;
  try {
    await changeDraft(
      draftId,
      (draft) => {
        // The same file twice would double an invoice's total.
        const pickedAgain =
          !source && !replacing && draft.pages.some((other) => other.sourceSha256 === page.sourceSha256);
        return pickedAgain ? draft : withPage(draft, page, replacing);
      },
      begunBy,
    ).then((draft) => (taken = draft.pages.includes(page)));
  } finally {
    if (!taken) await removeAttachmentFiles([page.localPath]);
  }
}

export function refuseTooMany(files: readonly IncomingFile[]): void {
  if (files.length > MAX_PAGES) throw new Failure('too-many-pages');
}

/** Stores the files one by one, so that neither a bad one nor the app's end loses those before it. */
export async function addFiles(target: PageTarget, files: readonly IncomingFile[]): Promise<RefusedFile[]> {
  const refused: RefusedFile[] = [];
  for (const file of files) {
    try {
      await attach(target, await storeIncoming(file));
      if (file.temporary) removeTemporaryFile(file.uri);
    } catch (error) {
      refused.push({ file, error });
    }
  }
  return refused;
}

export async function turnPage(draftId: string, page: Attachment): Promise<void> {
  await attach({ draftId, replacing: page.id }, await storeTurned(page));
}

/** The id of a saved receipt, archived or not, that already holds one of the files. */
export async function findSavedCopy(
  files: readonly IncomingFile[],
  exceptId: string,
): Promise<string | null> {
  for (const file of files) {
    // A file that cannot be read is reported when it is added.
    const hash = await readIncoming(file).then(sha256Of, () => null);
    if (!hash) continue;
    const savedId = await readDb((db) => findReceiptWithFile(db, [hash], exceptId));
    if (savedId) return savedId;
  }
  return null;
}
