import { startLinkDraft } from '@/src/features/capture/data/draftBeginning';
import { receiptHref, reviewHref, unlockHref } from '@/src/features/capture/presentation/captureLinks';
import { askAlreadySaved, importFiles } from '@/src/features/capture/presentation/importFiles';
import { proposeMerchant } from '@/src/features/merchants/data/merchantMatching';
import { hasFreeSlot } from '@/src/features/unlock/data/quotaStore';
import { readDb } from '@/src/infrastructure/database/database';

import { findLinkDraft, findSavedLink } from '../data/knownLinks';
import { decoded } from '../domain/queryValues';
import type { OrderLink } from '../domain/sharedLink';

// Each way in resolves to where the user goes next, or to null if they backed out.

export interface Destination {
  href: string;
  draftId?: string;
}

/** At the free limit the draft is kept, and waits behind Unlock. */
async function toDraft(draftId: string): Promise<Destination> {
  const review = reviewHref(draftId);
  return { draftId, href: (await hasFreeSlot()) ? review : unlockHref(review) };
}

export async function takeInLink(link: OrderLink): Promise<Destination | null> {
  const begun = await readDb((db) => findLinkDraft(db, link.url));
  if (begun) return toDraft(begun);

  const savedId = await readDb((db) => findSavedLink(db, link.url));
  if (savedId) {
    const answer = await askAlreadySaved();
    if (answer !== 'keep') return answer && { href: receiptHref(savedId) };
  }
  const known = await readDb((db) => proposeMerchant(db, { printedName: link.merchant, url: link.url }));
  return toDraft(await startLinkDraft({ ...link, merchant: known?.name ?? link.merchant }));
}

/** A content URI ends in an id, not in a name. */
const nameIn = (uri: string): string | undefined =>
  (uri.startsWith('file:') && decoded(uri.slice(uri.lastIndexOf('/') + 1))) || undefined;

export async function takeInFiles(draftId: string, uris: readonly string[]): Promise<Destination | null> {
  const outcome = await importFiles(
    { draftId },
    uris.map((uri) => ({ uri, name: nameIn(uri) })),
  );
  if (outcome === 'dropped') return null;
  return outcome === 'added' ? toDraft(draftId) : { href: receiptHref(outcome.savedId) };
}
