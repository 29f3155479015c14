import { traitsOf, type OCRResult } from '@/src/features/reading/domain';
import type { Db } from '@/src/infrastructure/database/database';
import { MAX_PAGES } from '@/src/utils/limits';

import { countPages, withPages, withReading, type Draft } from '../../domain/draft';
import { destinationOf, insertedBefore, withFileSorted, type Destination } from '../../domain/pile';
import { deleteDraft, draftOrFresh, findDraft, putDraft } from '../draftStore';
import { changePile, queueOf } from './pileStore';

/** False where the purchase has no room for the pages. */
async function join(db: Db, draft: Draft, { id, beforePageId }: Destination): Promise<boolean> {
  const target = await draftOrFresh(db, id, draft.source);
  if (countPages([...target.pages, ...draft.pages]) > MAX_PAGES) return false;
  await putDraft(
    db,
    withPages(
      target,
      insertedBefore(target.pages, draft.pages[0]!, (page) => page.id === beforePageId),
    ),
  );
  await deleteDraft(db, draft);
  return true;
}

/** Puts an unread draft into the purchase that it belongs to, or makes it one. `result` is null if reading failed. */
export function sortFile(id: string, result: OCRResult | null): Promise<void> {
  const traits = result ? traitsOf(result) : undefined;
  return changePile(async (pile, db) => {
    const draft = await findDraft(db, id);
    const page = draft?.pages[0];
    if (!page || !pile.unread.includes(id))
      return { ...pile, unread: pile.unread.filter((other) => other !== id) };

    const { entries } = await queueOf(db, pile);
    const gone = new Set(entries.filter(({ state }) => state === 'gone').map((entry) => entry.id));
    const destination = traits && destinationOf(pile, traits, (other) => !gone.has(other));
    const file = { pageId: page.id, traits };
    if (destination && (await join(db, draft, destination)))
      return withFileSorted(pile, id, file, destination);
    await putDraft(db, result ? withReading(draft, result) : { ...draft, reading: 'failed' });
    return withFileSorted(pile, id, file);
  });
}
