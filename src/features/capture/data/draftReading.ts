import { listMerchantNames } from '@/src/features/merchants/data';
import { textReader } from '@/src/features/reading/data';
import type { OCRResult, ReadOptions } from '@/src/features/reading/domain';
import { readDb } from '@/src/infrastructure/database/database';

import { pagesKeyOf, withReading, type Draft } from '../domain/draft';
import { changeDraft } from './draftStore';

type Options = Omit<ReadOptions, 'knownMerchants'>;

/** Null where reading fails. */
export async function readPages(pages: Draft['pages'], options: Options = {}): Promise<OCRResult | null> {
  const knownMerchants = await readDb(listMerchantNames);
  return textReader.read(pages, { ...options, knownMerchants }).catch(() => null);
}

/** Reads the draft's pages and keeps what was found. Once aborted it changes nothing, so the reading stays due. */
export async function readDraft({ id, pages }: Pick<Draft, 'id' | 'pages'>, options: Options): Promise<void> {
  const result = await readPages(pages, options);
  if (options.signal?.aborted) return;
  await changeDraft(id, (draft) => {
    if (draft.reading !== 'due' || pagesKeyOf(draft.pages) !== pagesKeyOf(pages)) return draft;
    return result ? withReading(draft, result) : { ...draft, reading: 'failed' };
  });
}
