import { proposeForName, proposeMerchant } from '@/src/features/merchants/data/merchantMatching';
import { listMerchantNames } from '@/src/features/merchants/data/merchantStore';
import { textReader } from '@/src/features/reading/data/textReader';
import type { OCRResult, ReadOptions } from '@/src/features/reading/domain/TextReader';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { currentLocale } from '@/src/infrastructure/localization/locale';

import { withMerchantHabits, withReading } from '../domain/autofill';
import { pagesKeyOf, type Draft } from '../domain/draft';
import { changeDraft } from './draftStore';

async function filledFrom(db: Db, draft: Draft, result: OCRResult): Promise<Draft> {
  const read = withReading(draft, result, currentLocale().language);
  const merchant = read.decided.includes('merchant')
    ? await proposeForName(db, read.texts.merchant)
    : await proposeMerchant(db, { printedName: read.printedName, seller: read.seller });
  return merchant ? withMerchantHabits(read, merchant) : read;
}

/** Reads the draft's pages and fills its fields. Once aborted it changes nothing, so the reading stays due. */
export async function readDraft(
  { id, pages }: Pick<Draft, 'id' | 'pages'>,
  options: Omit<ReadOptions, 'knownMerchants'>,
): Promise<void> {
  const knownMerchants = await readDb(listMerchantNames);
  const result = await textReader.read(pages, { ...options, knownMerchants }).catch(() => null);
  if (options.signal?.aborted) return;
  await changeDraft(id, (draft, db) => {
    if (draft.reading !== 'due' || pagesKeyOf(draft.pages) !== pagesKeyOf(pages)) return draft;
    return result ? filledFrom(db, draft, result) : { ...draft, reading: 'failed' };
  });
}
