import { randomUUID } from 'expo-crypto';

import { findReceipt } from '@/src/features/receipts/data';
import { writeDb } from '@/src/infrastructure/database/database';
import { today } from '@/src/utils/calendar';
import { Failure } from '@/src/utils/failure';

import { editDraftOf, newDraft, withLink, type Draft, type SharedOrder } from '../domain/draft';
import { findDraft, putDraft } from './draftStore';

async function start(draft: Draft): Promise<string> {
  await writeDb(['drafts'], (db) => putDraft(db, draft));
  return draft.id;
}

export function startManualDraft(): Promise<string> {
  return start(newDraft(randomUUID(), 'manual', { purchaseDate: today() }));
}

/** Its merchant and its day are placeholders, which an invoice replaces. */
export function startLinkDraft(order: SharedOrder): Promise<string> {
  return start(withLink(newDraft(randomUUID(), 'link', { purchaseDate: today() }), order));
}

/** Begins an edit of a saved receipt, or goes on with one that was left unfinished. */
export function startEditDraft(receiptId: string): Promise<void> {
  return writeDb(['drafts'], async (db) => {
    if ((await findDraft(db, receiptId))?.hasContent) return;
    const receipt = await findReceipt(db, receiptId);
    if (!receipt) throw new Failure('not-found');
    await putDraft(db, editDraftOf(receipt));
  });
}
