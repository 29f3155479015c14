import { listMerchantNames } from '@/src/features/merchants/data/merchantStore';
import { textReader } from '@/src/features/reading/data/textReader';
import type { ReadOptions } from '@/src/features/reading/domain/TextReader';
import { readDb } from '@/src/infrastructure/database/database';

import { pagesKeyOf, withReading, type Draft } from '../domain/draft';
import { changeDraft } from './draftStore';

/** Reads the draft's pages and keeps what was found. Once aborted it changes nothing, so the reading stays due. */
export async function readDraft(
  { id, pages }: Pick<Draft, 'id' | 'pages'>,
  options: Omit<ReadOptions, 'knownMerchants'>,
): Promise<void> {
  const knownMerchants = await readDb(listMerchantNames);
  const result = await textReader.read(pages, { ...options, knownMerchants }).catch(() => null);
  if (options.signal?.aborted) return;
  await changeDraft(id, (draft) => {
    if (draft.reading !== 'due' || pagesKeyOf(draft.pages) !== pagesKeyOf(pages)) return draft;
    return result ? withReading(draft, result) : { ...draft, reading: 'failed' };
  });
}
