import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { findDraft } from '../../data/draftStore';
import { openDraft } from '../../data/openDraft';
import { readOverview, type Overview } from '../../data/pile/overview';
import { queueOf, readPile } from '../../data/pile/pileStore';
import { findSavedOrder } from '../../data/sameOrder';
import { findUnacceptedCopy } from '../../data/savedCopies';
import type { Queue } from '../../domain/queue';
import type { SavedOrder } from '../../domain/sameOrder';
import { FORM_TOPICS } from '../draftQueries';

// None is kept: a screen that came upon the state of an earlier pile would act on it.
const FRESH = { providesTags: FORM_TOPICS, keepUnusedDataFor: 0 };

export const { useOverviewQuery, useQueueQuery, useSavedCopyQuery, useSavedOrderQuery } =
  queries.injectEndpoints({
    endpoints: (build) => ({
      overview: build.query<Overview, void>({ query: () => () => readDb(readOverview), ...FRESH }),
      /** The argument only keeps one screen's copy apart from another's. */
      queue: build.query<Queue, string>({
        query: () => () => readDb(async (db) => queueOf(db, await readPile(db))),
        ...FRESH,
      }),
      savedCopy: build.query<string | null, string>({
        query: (id) => () =>
          readDb(async (db) => {
            const draft = await findDraft(db, id);
            return draft && findUnacceptedCopy(db, draft);
          }),
        ...FRESH,
      }),
      savedOrder: build.query<SavedOrder | null, string>({
        query: (id) => () =>
          readDb(async (db) => {
            const draft = await findDraft(db, id);
            return draft && findSavedOrder(db, await openDraft(db, draft));
          }),
        ...FRESH,
      }),
    }),
  });
