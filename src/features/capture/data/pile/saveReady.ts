import { readDb } from '@/src/infrastructure/database/database';

import { findDraft } from '../draftStore';
import { saveDraft } from '../saveDraft';
import { itemOf } from './overview';

/** Saves those of the drafts that still have nothing marked, one by one. The free limit or a full disk ends it. */
export async function saveReady(ids: readonly string[], onSaved: (count: number) => void): Promise<void> {
  let count = 0;
  for (const id of ids) {
    // A receipt saved just now, or a page read meanwhile, can change what a draft comes to.
    const item = await readDb(async (db) => {
      const draft = await findDraft(db, id);
      return draft && itemOf(db, draft);
    });
    if (item?.verdict.kind === 'ready' && (await saveDraft(id)).outcome === 'saved') onSaved(++count);
  }
}
