import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import {
  countReceiptRows,
  filledShelves,
  hasAnyMatch,
  listReceiptRows,
  listTextMatches,
  type Shelves,
  type Stretch,
} from '../data/receiptRows';
import { indexNextChanges } from '../data/search/searchIndex';
import type { ReceiptRow } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/receiptFilter';

type Request = Stretch & { filter: ReceiptFilter };
type Rows = Request & { rows: ReceiptRow[] };

type NameMatches = Rows & {
  /** Null where there are more beyond this stretch. */
  total: number | null;
  /** The part of the stretch that is left for text matches, counted among those. */
  rest: Stretch | null;
  partial: boolean;
};

async function loadNameMatches(request: Request): Promise<NameMatches> {
  const { filter, first, count } = request;
  const isSearch = filter.text !== '';
  // With storage full the index cannot be written, and what it holds is still worth searching.
  const partial =
    isSearch &&
    (await indexNextChanges().then(
      (left) => left === 'more',
      () => true,
    ));
  const rows = await readDb((db) => listReceiptRows(db, filter, request));
  if (rows.length === count) return { ...request, rows, partial, total: null, rest: null };

  const isBeyondEnd = first > 0 && rows.length === 0;
  const total = isBeyondEnd ? await readDb((db) => countReceiptRows(db, filter)) : first + rows.length;
  const rest = isSearch ? { first: Math.max(0, first - total), count: count - rows.length } : null;
  return { ...request, rows, partial, total, rest };
}

const TOPICS = ['receipts', 'merchants', 'categories'] as const;

export const {
  useNameMatchesQuery,
  useTextMatchesQuery,
  useReceiptTotalQuery,
  useHasMatchQuery,
  useShelvesQuery,
} = queries.injectEndpoints({
  endpoints: (build) => ({
    nameMatches: build.query<NameMatches, Request>({
      query: (request) => () => loadNameMatches(request),
      providesTags: TOPICS,
      keepUnusedDataFor: 0,
    }),
    textMatches: build.query<Rows, Request>({
      query: (request) => async () => {
        // After a change this loads beside the names, and must not overtake their look at the index.
        await indexNextChanges().catch(() => undefined);
        return { ...request, rows: await readDb((db) => listTextMatches(db, request.filter, request)) };
      },
      providesTags: TOPICS,
      keepUnusedDataFor: 0,
    }),
    receiptTotal: build.query<number, ReceiptFilter>({
      query: (filter) => () => readDb((db) => countReceiptRows(db, filter)),
      providesTags: TOPICS,
    }),
    hasMatch: build.query<boolean, ReceiptFilter>({
      query: (filter) => () => readDb((db) => hasAnyMatch(db, filter)),
      providesTags: TOPICS,
      keepUnusedDataFor: 0,
    }),
    shelves: build.query<Shelves, void>({
      query: () => () => readDb(filledShelves),
      providesTags: ['receipts'],
    }),
  }),
});
