import { findHolderOf, startLinkDraft, startTextDraft, type Holder } from '@/src/features/capture/data';
import { beginWithFiles, settleCopy, toDraft, type Destination } from '@/src/features/capture/presentation';
import { readDb } from '@/src/infrastructure/database/database';
import { sha256Of } from '@/src/infrastructure/files/sha256';

import { findOrder } from '../data/knownOrders';
import { decoded } from '../domain/queryValues';
import { isOwnCopy } from '../domain/share';
import type { Order } from '../domain/sharedOrder';

// Each way in resolves to where the user goes next, or to null if they backed out.

async function findKnown({ link, text, isTitle }: Order): Promise<Holder | null> {
  const hash = text && (await sha256Of(new TextEncoder().encode(text)));
  const sameText = hash ? await readDb((db) => findHolderOf(db, hash)) : null;
  if (sameText || !link) return sameText;
  const known = await readDb((db) => findOrder(db, link));
  if (!known || !text || isTitle) return known;
  // A confirmation says more than its link did, so it is read. Review offers to attach it to the saved order.
  return 'savedId' in known && !link.orderNumber ? known : null;
}

export async function takeInOrder(order: Order): Promise<Destination | null> {
  const known = await findKnown(order);
  if (known && 'draftId' in known) return toDraft(known.draftId);
  const choice = known ? await settleCopy(known) : 'keep';
  if (choice !== 'keep') return choice;

  const { link, text } = order;
  return toDraft(
    await (text ? startTextDraft({ ...order, text, copyAccepted: known !== null }) : startLinkDraft(link!)),
  );
}

/** A content URI, and the app's copy of its file, end in an id and not in a name. */
function nameIn(uri: string): string | undefined {
  const name = decoded(uri.slice(uri.lastIndexOf('/') + 1));
  return !uri.startsWith('content:') && name?.includes('.') ? name : undefined;
}

export function takeInFiles(draftId: string, uris: readonly string[]): Promise<Destination | null> {
  // A single file goes with its share, since a second attempt would need it again.
  const isPile = uris.length > 1;
  return beginWithFiles(
    uris.map((uri) => ({ uri, name: nameIn(uri), temporary: isPile && isOwnCopy(uri) })),
    draftId,
  );
}
