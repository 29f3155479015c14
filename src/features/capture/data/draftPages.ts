import { and, ne, sql } from 'drizzle-orm';

import type { Attachment, ReceiptSource } from '@/src/features/receipts/domain';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { drafts } from '@/src/infrastructure/database/schema';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { Failure } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';

import { addedPages, withPage, type Draft } from '../domain/draft';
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

/** A saved receipt, archived or not, or an unsaved one. */
export type Holder = { savedId: string } | { draftId: string };

const holds = ({ pages }: Pick<Draft, 'pages'>, hash: string): boolean =>
  pages.some(({ sha256, sourceSha256 }) => sha256 === hash || sourceSha256 === hash);

/** The route that a picked file counts as. */
export const sourceOf = ({ kind }: Attachment): ReceiptSource => (kind === 'image' ? 'photo' : 'pdf');

/** Runs `adopt`, which puts the page into a draft. If that fails, the page's file goes. */
export async function adoptOrRemove(page: Attachment, adopt: () => Promise<unknown>): Promise<void> {
  try {
    await adopt();
  } catch (error) {
    await removeAttachmentFiles([page.localPath]);
    throw error;
  }
}

function attach({ draftId, source, replacing }: PageTarget, page: Attachment): Promise<void> {
  function add(draft: Draft): Draft {
    // The same file twice would double an invoice's total.
    if (!source && !replacing && holds(draft, page.sourceSha256)) throw new Failure('already-added');
    return withPage(draft, page, replacing);
  }
  return adoptOrRemove(page, () => changeDraft(draftId, add, source ?? sourceOf(page)));
}

export function refuseTooMany(files: readonly IncomingFile[]): void {
  if (files.length > MAX_PAGES) throw new Failure('too-many-files');
}

/** Removes those of the files that a picker copied for the app alone. */
export function removeCopies(files: readonly IncomingFile[]): void {
  for (const { uri, temporary } of files) if (temporary) removeTemporaryFile(uri);
}

/** Stores the files one by one, so that neither a bad one nor the app's end loses those before it. */
export async function addFiles(target: PageTarget, files: readonly IncomingFile[]): Promise<RefusedFile[]> {
  const refused: RefusedFile[] = [];
  for (const file of files) {
    try {
      await attach(target, await storeIncoming(file));
      removeCopies([file]);
    } catch (error) {
      refused.push({ file, error });
    }
  }
  return refused;
}

export async function turnPage(draftId: string, page: Attachment): Promise<void> {
  await attach({ draftId, replacing: page.id }, await storeTurned(page));
}

/** The id of an unsaved draft that adds the file. */
export async function findDraftWithFile(db: Db, hash: string, exceptId = ''): Promise<string | null> {
  // The search in SQL spares parsing every draft of a pile for each of its files.
  const rows = await db
    .select()
    .from(drafts)
    .where(and(sql`instr(${drafts.content}, ${hash})`, ne(drafts.id, exceptId)));
  const found = rows.map(({ content }) => content as Draft);
  return found.find((draft) => holds({ pages: addedPages(draft) }, hash))?.id ?? null;
}

export async function findHolderOf(db: Db, hash: string, exceptId = ''): Promise<Holder | null> {
  const savedId = await findReceiptWithFile(db, [hash], exceptId);
  if (savedId) return { savedId };
  const draftId = await findDraftWithFile(db, hash, exceptId);
  return draftId ? { draftId } : null;
}

/** What already holds one of the files, other than the draft that they are meant for. */
export async function findHolder(files: readonly IncomingFile[], draftId: string): Promise<Holder | null> {
  for (const file of files) {
    // A file that cannot be read is reported when it is added.
    const hash = await readIncoming(file).then(sha256Of, () => null);
    const holder = hash && (await readDb((db) => findHolderOf(db, hash, draftId)));
    if (holder) return holder;
  }
  return null;
}
