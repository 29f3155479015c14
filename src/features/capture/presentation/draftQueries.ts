import { proposeForName, type MerchantProposal } from '@/src/features/merchants/data/merchantMatching';
import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { readSettings } from '@/src/features/settings/data/settingsStore';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { findDraft, listDrafts, type StoredDraft } from '../data/draftStore';
import type { Draft } from '../domain/draft';

export interface OpenDraft {
  draft: Draft;
  statutoryMonths: number;
  /** The saved merchant that the merchant field names. */
  merchant: MerchantProposal | null;
}

async function openDraft(db: Db, id: string): Promise<OpenDraft | null> {
  const draft = await findDraft(db, id);
  if (!draft) return null;
  const { statutoryMonths } = (await findReceipt(db, id)) ?? (await readSettings(db));
  return { draft, statutoryMonths, merchant: await proposeForName(db, draft.texts.merchant) };
}

export const { useOpenDraftQuery, useUnfinishedDraftsQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    openDraft: build.query<OpenDraft | null, string>({
      query: (id) => () => readDb((db) => openDraft(db, id)),
      providesTags: ['drafts', 'settings', 'merchants'],
      // A receipt's next edit has the same id, and must not start from this one's texts.
      keepUnusedDataFor: 0,
    }),
    unfinishedDrafts: build.query<StoredDraft[], void>({
      query: () => async () => (await readDb(listDrafts)).filter(({ draft }) => draft.hasContent),
      providesTags: ['drafts'],
    }),
  }),
});
