import { randomUUID } from 'expo-crypto';

import { correctMisnamed, resolveMerchant } from '@/src/features/merchants/data';
import { putReceipt, putTranscript } from '@/src/features/receipts/data';
import type { Attachment } from '@/src/features/receipts/domain';
import { readDb, writeDb, type Db, type Topic } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { Failure } from '@/src/utils/failure';

import type { Draft, DraftInput } from '../domain/draft';
import { shopEvidenceIn } from '../domain/form/seller';
import { contentOf, transcriptOf } from '../domain/receiptContent';
import { separateInvoices } from '../domain/separateInvoices';
import { deleteDraft, droppedPaths, findDraft, putDraft } from './draftStore';
import { findMisnamed, openDraft, type OpenDraft } from './openDraft';
import { findUnacceptedCopy } from './savedCopies';

export interface SaveOptions {
  /** The input on the screen, which may be ahead of the stored one. */
  input?: DraftInput;
  allowCopy?: boolean;
}

/** `incomplete` names the drafts that are not valid yet, and so stay drafts. */
export type SaveOutcome =
  { outcome: 'saved' } | { outcome: 'copy'; savedId: string } | { outcome: 'incomplete'; drafts: Draft[] };

const TOPICS: Topic[] = ['receipts', 'merchants', 'reminders', 'drafts'];

async function draftToSave(db: Db, id: string, { input, allowCopy }: SaveOptions): Promise<Draft> {
  const draft = await findDraft(db, id);
  if (!draft) throw new Failure('not-found');
  return { ...draft, input: input ?? draft.input, copyAccepted: allowCopy || draft.copyAccepted };
}

async function merchantIdFor(db: Db, open: OpenDraft, name: string): Promise<string | null> {
  const { draft, context, form } = open;
  if (name === '') return null;
  if (name === context.saved?.merchantName) return context.saved.merchantId;
  const misnamed = draft.input.correctsOthers ? await findMisnamed(db, open) : null;
  const isTyped = form.fields.merchant.origin === 'typed';
  const merchantId = await resolveMerchant(db, {
    ...shopEvidenceIn(form),
    name,
    isTyped,
    receiptId: draft.id,
  });
  if (misnamed) await correctMisnamed(db, misnamed.receiptIds, merchantId);
  return merchantId;
}

/** Returns the paths of the files that are no longer used, or null if the draft is not valid. */
async function putAsReceipt(db: Db, draft: Draft): Promise<string[] | null> {
  const open = await openDraft(db, draft);
  const { form, context } = open;
  if (!form.values) return null;
  const replaced = await putReceipt(db, draft.id, {
    ...contentOf(draft, form, form.values, context.saved),
    merchantId: await merchantIdFor(db, open, form.values.merchant),
  });
  const transcript = transcriptOf(draft, context.saved);
  if (transcript) await putTranscript(db, draft.id, transcript);
  return [...replaced, ...(await deleteDraft(db, draft))];
}

/** Turns a draft into the receipt of the same id. No file moves, so a failure leaves the draft as it was. */
export async function saveDraft(id: string, options: SaveOptions = {}): Promise<SaveOutcome> {
  let unused: string[] | null = null;
  const outcome = await writeDb(TOPICS, async (db): Promise<SaveOutcome> => {
    const draft = await draftToSave(db, id, options);
    const savedId = await findUnacceptedCopy(db, draft);
    if (savedId) return { outcome: 'copy', savedId };
    unused = await putAsReceipt(db, draft);
    return unused ? { outcome: 'saved' } : { outcome: 'incomplete', drafts: [draft] };
  });
  await removeAttachmentFiles(unused ?? []);
  return outcome;
}

/** No two receipts share a file. Each copy is added to `written` as soon as it exists. */
async function withOwnFiles(part: Draft, written: string[]): Promise<Draft> {
  const pages: Attachment[] = [];
  for (const page of part.pages) {
    const localPath = await writeAttachmentFile(await documentFiles.read(page.localPath), page.mimeType);
    written.push(localPath);
    pages.push({ ...page, id: randomUUID(), localPath });
  }
  return { ...part, id: randomUUID(), savedHashes: null, pages };
}

/** Saves each ticked invoice as a receipt of its own: all of them, or after a failure none. */
export async function saveSeparately(id: string, options: SaveOptions = {}): Promise<SaveOutcome> {
  const { draft, context } = await readDb(async (db) => openDraft(db, await draftToSave(db, id, options)));
  const savedId = await readDb((db) => findUnacceptedCopy(db, draft));
  if (savedId) return { outcome: 'copy', savedId };

  const written: string[] = [];
  try {
    const parts: Draft[] = [];
    for (const part of separateInvoices({ ...draft, copyAccepted: true }, context.saved))
      parts.push(parts.length === 0 ? part : await withOwnFiles(part, written));

    const { drafts, unused } = await writeDb(TOPICS, async (db) => {
      const left = { drafts: [] as Draft[], unused: await droppedPaths(db, draft, parts[0]) };
      for (const part of parts) {
        await putDraft(db, part);
        const paths = await putAsReceipt(db, part);
        if (paths) left.unused.push(...paths);
        else left.drafts.push(part);
      }
      return left;
    });
    await removeAttachmentFiles(unused);
    return drafts.length > 0 ? { outcome: 'incomplete', drafts } : { outcome: 'saved' };
  } catch (error) {
    await removeAttachmentFiles(written);
    throw error;
  }
}
