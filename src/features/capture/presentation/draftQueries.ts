import type { Misnamed } from '@/src/features/merchants/data';
import { readDb, type Topic } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { findDraft, listDrafts } from '../data/draftStore';
import { findMisnamed, openDraft, type OpenDraft } from '../data/openDraft';
import { readPile } from '../data/pile/pileStore';
import { listRecentCurrencies } from '../data/recentCurrencies';
import { draftIdsOf } from '../domain/pile';

export type UnfinishedDraft = OpenDraft & { updatedAt: number };

/** All that a draft's form is derived from. */
export const FORM_TOPICS: Topic[] = ['drafts', 'receipts', 'merchants', 'categories', 'settings'];

export const { useOpenDraftQuery, useMisnamedQuery, useUnfinishedDraftsQuery, useRecentCurrenciesQuery } =
  queries.injectEndpoints({
    endpoints: (build) => ({
      openDraft: build.query<OpenDraft | null, string>({
        query: (id) => () =>
          readDb(async (db) => {
            const draft = await findDraft(db, id);
            return draft && openDraft(db, draft);
          }),
        providesTags: FORM_TOPICS,
        // A receipt's next edit has the same id, and must not start from this one's input.
        keepUnusedDataFor: 0,
      }),
      misnamed: build.query<Misnamed | null, string>({
        query: (id) => () =>
          readDb(async (db) => {
            const draft = await findDraft(db, id);
            return draft?.input.typed.merchant ? findMisnamed(db, await openDraft(db, draft)) : null;
          }),
        providesTags: FORM_TOPICS,
        keepUnusedDataFor: 0,
      }),
      unfinishedDrafts: build.query<UnfinishedDraft[], void>({
        query: () => () =>
          readDb(async (db) => {
            const unfinished: UnfinishedDraft[] = [];
            const inPile = new Set(draftIdsOf(await readPile(db)));
            for (const { draft, updatedAt } of await listDrafts(db))
              if (draft.hasContent && !inPile.has(draft.id))
                unfinished.push({ ...(await openDraft(db, draft)), updatedAt });
            return unfinished;
          }),
        providesTags: FORM_TOPICS,
      }),
      recentCurrencies: build.query<string[], void>({
        query: () => () => readDb(listRecentCurrencies),
        providesTags: ['receipts'],
      }),
    }),
  });
