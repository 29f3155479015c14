import { randomUUID } from 'expo-crypto';

import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { Failure } from '@/src/utils/failure';

import { newDraft, withPages, type Draft } from '../../domain/draft';
import type { IncomingFile } from '../../domain/fileKind';
import { draftIdsOf, NO_PILE, withPurchasesJoined, withPurchaseSplit } from '../../domain/pile';
import { removeCopies, sourceOf } from '../draftPages';
import { deleteDraft, draftOrFresh, findDraft, putDraft } from '../draftStore';
import { changePile } from './pileStore';
import { workOnPile } from './pileWork';

/** What was typed into either stays, except for an amount that was meant for a part. */
function joined(into: Draft, from: Draft): Draft {
  const { amount: _amount, ...typed } = from.input.typed;
  const input = { ...into.input, typed: { ...typed, ...into.input.typed } };
  return { ...withPages(into, [...into.pages, ...from.pages]), input };
}

/** Moves the drafts' pages behind those of `intoId`, which is a draft or a saved receipt, in the pile or not. */
export async function joinDrafts(intoId: string, fromIds: readonly string[]): Promise<void> {
  await changePile(async (pile, db) => {
    let into = await draftOrFresh(db, intoId, 'photo');
    for (const fromId of fromIds) {
      const from = await findDraft(db, fromId);
      if (!from) throw new Failure('not-found');
      into = joined(into, from);
      await deleteDraft(db, from);
    }
    await putDraft(db, into);
    return fromIds.reduce((changed, fromId) => withPurchasesJoined(changed, intoId, fromId), pile);
  });
  void workOnPile();
}

/** Makes a file and those behind it a receipt of their own. */
export async function splitDraft(id: string, firstPageId: string): Promise<void> {
  await changePile(async (pile, db) => {
    const draft = await findDraft(db, id);
    const at = draft?.pages.findIndex((page) => page.id === firstPageId) ?? -1;
    if (!draft || at < 1) throw new Failure('not-found');
    const leaving = draft.pages.slice(at);
    const split = withPages(newDraft(randomUUID(), sourceOf(leaving[0]!)), leaving);
    await putDraft(db, withPages(draft, draft.pages.slice(0, at)));
    await putDraft(db, split);
    return withPurchaseSplit(
      pile,
      id,
      leaving.map((page) => page.id),
      split.id,
    );
  });
  void workOnPile();
}

/** Puts the drafts that saving a file's invoices separately has left right behind that file. */
export async function keepInPile(afterId: string, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await changePile((pile) =>
    ids.reduceRight((changed, id) => withPurchaseSplit(changed, afterId, [], id), pile),
  );
}

/** Discards all that is not saved. */
export async function discardPile(): Promise<void> {
  const unused: string[] = [];
  const picked: IncomingFile[] = [];
  await changePile(async (pile, db) => {
    for (const id of draftIdsOf(pile)) {
      const draft = await findDraft(db, id);
      if (draft) unused.push(...(await deleteDraft(db, draft)));
    }
    picked.push(...pile.incoming);
    return NO_PILE;
  });
  removeCopies(picked);
  await removeAttachmentFiles(unused);
}

/** Forgets the pile. A draft that it still has becomes an ordinary one. */
export function closePile(): Promise<void> {
  return changePile(() => NO_PILE);
}

export function forgetRefusals(): Promise<void> {
  return changePile((pile) => ({ ...pile, refused: [] }));
}
