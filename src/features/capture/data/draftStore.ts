import { desc, eq, inArray } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import { proposeForName } from '@/src/features/merchants/data/merchantMatching';
import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import type { ReceiptSource } from '@/src/features/receipts/domain/receipt';
import { readSettings } from '@/src/features/settings/data/settingsStore';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { attachments, drafts } from '@/src/infrastructure/database/schema';
import { removeAttachmentFiles, sweepAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { today } from '@/src/utils/calendar';
import { Failure } from '@/src/utils/failure';

import { withMerchantHabits } from '../domain/autofill';
import { editDraftOf, newDraft, type Draft } from '../domain/draft';
import { blankTexts, type FormTexts } from '../domain/receiptForm';

export type StoredDraft = { draft: Draft; updatedAt: number };

const FALLBACK_CURRENCY = 'EUR';
// An empty draft may still be on the screen, as after a reload.
const EMPTY_DRAFT_LIFE_MS = 24 * 60 * 60 * 1000;

export async function findDraft(db: Db, id: string): Promise<Draft | null> {
  const [row] = await db.select().from(drafts).where(eq(drafts.id, id));
  return row ? (row.content as Draft) : null;
}

/** The latest first. */
export async function listDrafts(db: Db): Promise<StoredDraft[]> {
  const rows = await db.select().from(drafts).orderBy(desc(drafts.updatedAt));
  return rows.map(({ content, updatedAt }) => ({ draft: content as Draft, updatedAt }));
}

async function putDraft(db: Db, draft: Draft): Promise<void> {
  const values = { content: draft, updatedAt: Date.now() };
  await db
    .insert(drafts)
    .values({ id: draft.id, ...values })
    .onConflictDoUpdate({ target: drafts.id, set: values });
}

/** Of the files that `before` had and `after` has not, those that no saved receipt uses. */
async function droppedPaths(db: Db, before: Draft, after?: Draft): Promise<string[]> {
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

async function blankDraft(
  db: Db,
  id: string,
  source: ReceiptSource,
  texts: Partial<FormTexts> = {},
): Promise<Draft> {
  const { defaultReturnDays } = await readSettings(db);
  const currency = getLocales()[0]?.currencyCode ?? FALLBACK_CURRENCY;
  return newDraft(id, source, { ...blankTexts({ currency, returnDays: defaultReturnDays }), ...texts });
}

async function freshEditDraft(db: Db, receiptId: string): Promise<Draft | null> {
  const receipt = await findReceipt(db, receiptId);
  return receipt && editDraftOf(receipt, currentLocale().language);
}

/** Stores a change, then removes the files that it dropped. With `begunBy`, a missing draft is begun. */
export async function changeDraft(
  id: string,
  change: (draft: Draft, db: Db) => Draft | Promise<Draft>,
  begunBy?: ReceiptSource,
): Promise<Draft> {
  const { changed, unused } = await writeDb(['drafts'], async (db) => {
    const draft =
      (await findDraft(db, id)) ??
      (begunBy && ((await freshEditDraft(db, id)) ?? (await blankDraft(db, id, begunBy))));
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

export function startManualDraft(): Promise<string> {
  return writeDb(['drafts'], async (db) => {
    const draft = await blankDraft(db, randomUUID(), 'manual', { purchaseDate: today() });
    await putDraft(db, draft);
    return draft.id;
  });
}

/** Begins an edit of a saved receipt, or goes on with one that was left unfinished. */
export function startEditDraft(receiptId: string): Promise<void> {
  return writeDb(['drafts'], async (db) => {
    if ((await findDraft(db, receiptId))?.hasContent) return;
    const draft = await freshEditDraft(db, receiptId);
    if (!draft) throw new Failure('not-found');
    await putDraft(db, draft);
  });
}

/** The files that drafts use. An edit shares its files with the saved receipt. */
export async function draftFilePaths(db: Db): Promise<string[]> {
  return (await listDrafts(db)).flatMap(({ draft }) => draft.pages.map((page) => page.localPath));
}

async function isLeftover(db: Db, { draft, updatedAt }: StoredDraft): Promise<boolean> {
  if (!draft.hasContent) return updatedAt < Date.now() - EMPTY_DRAFT_LIFE_MS;
  // An edit goes with its deleted receipt, unless it holds pages that exist nowhere else.
  const addsNoPage =
    draft.savedHashes && draft.pages.every((page) => draft.savedHashes?.includes(page.sha256));
  return Boolean(addsNoPage) && !(await findReceipt(db, draft.id));
}

/** Removes the drafts that are of no use any more, and the files that neither a receipt nor a draft names. */
export async function tidyStorage(): Promise<void> {
  const pathsInUse = await writeDb(['drafts'], async (db) => {
    for (const stored of await listDrafts(db)) {
      if (await isLeftover(db, stored)) await deleteDraft(db, stored.draft);
    }
    const saved = await db.select({ path: attachments.localPath }).from(attachments);
    return new Set([...saved.map(({ path }) => path), ...(await draftFilePaths(db))]);
  });
  await sweepAttachmentFiles(pathsInUse);
}

export type SharedOrder = { url: string; merchant: string; orderNumber?: string | null };

/** Begins a draft for an order link. The order number is a guess, so it is only offered. */
export function startLinkDraft({ url, merchant, orderNumber }: SharedOrder): Promise<string> {
  return writeDb(['drafts'], async (db) => {
    const blank = await blankDraft(db, randomUUID(), 'link', {
      orderUrl: url,
      merchant,
      purchaseDate: today(),
    });
    const draft: Draft = {
      ...blank,
      hasContent: true,
      decided: merchant ? ['merchant'] : [],
      evidence: orderNumber ? { orderNumber: { offers: [orderNumber] } } : {},
    };
    const known = await proposeForName(db, merchant);
    await putDraft(db, known ? withMerchantHabits(draft, known) : draft);
    return draft.id;
  });
}
