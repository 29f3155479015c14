import { between } from 'drizzle-orm';

import { listDrafts } from '@/src/features/capture/data/draftStore';
import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';

import { isSameLink, linkStem } from '../domain/sameLink';

/** The id of the saved receipt, archived or not, that has this link. */
export async function findSavedLink(db: Db, url: string): Promise<string | null> {
  const stem = linkStem(url);
  const alike = await db
    .select({ id: receipts.id, url: receipts.orderUrl, deleted: receipts.deleted })
    .from(receipts)
    .where(between(receipts.orderUrl, stem, `${stem}\uffff`));
  return alike.find((receipt) => !receipt.deleted && isSameLink(receipt.url ?? '', url))?.id ?? null;
}

/** The id of the unsaved new receipt that was begun from this link. */
export async function findLinkDraft(db: Db, url: string): Promise<string | null> {
  const drafts = await listDrafts(db);
  return (
    drafts.find(({ draft }) => !draft.savedHashes && isSameLink(draft.input.typed.orderUrl ?? '', url))?.draft
      .id ?? null
  );
}
