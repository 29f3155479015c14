import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useState } from 'react';

import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { countReceiptRows, listReceiptRows } from '../data/receiptRows';
import type { ReceiptRow } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/search';

// The window moves by this many rows. It holds the step at the top of the screen, one before and two after.
const STEP = 20;

type Stretch = { filter: ReceiptFilter; first: number; rows: ReceiptRow[]; reachesEnd: boolean };

const { useReceiptStretchQuery, useReceiptTotalQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    receiptStretch: build.query<Stretch, { filter: ReceiptFilter; step: number }>({
      query:
        ({ filter, step }) =>
        async () => {
          const first = Math.max(0, step - 1) * STEP;
          const count = (step + 3) * STEP - first;
          const rows = await readDb((db) => listReceiptRows(db, filter, { first, count }));
          return { filter, first, rows, reachesEnd: rows.length < count };
        },
      providesTags: ['receipts', 'merchants'],
      keepUnusedDataFor: 0,
    }),
    receiptTotal: build.query<number, ReceiptFilter>({
      query: (filter) => () => readDb((db) => countReceiptRows(db, filter)),
      providesTags: ['receipts', 'merchants'],
    }),
  }),
});

export interface ReceiptWindow {
  query: ReturnType<typeof useReceiptStretchQuery>;
  /** The filter that `slots` answer. It trails the requested one while that loads. */
  filter: ReceiptFilter | undefined;
  /** One for each matching receipt. Those far from the screen are null. */
  slots: (ReceiptRow | null)[];
  onTopRow: (index: number) => void;
}

/** Holds only the rows around the screen, however long the list is. `filter` must keep its identity. */
export function useReceiptWindow(filter: ReceiptFilter): ReceiptWindow {
  const [place, setPlace] = useState({ filter, step: 0 });
  if (place.filter !== filter) setPlace({ filter, step: 0 });

  const query = useReceiptStretchQuery(place);
  const { data } = query;
  // Counted after the first rows are there, so that they never wait for it.
  const allLoaded = !data || (data.first === 0 && data.reachesEnd);
  const { currentData: total = 0 } = useReceiptTotalQuery(allLoaded ? skipToken : data.filter);
  const length = data ? Math.max(data.first + data.rows.length, data.reachesEnd ? 0 : total) : 0;

  const slots = useMemo(
    () => Array.from({ length }, (_, index) => data?.rows[index - data.first] ?? null),
    [data, length],
  );
  const onTopRow = useCallback((index: number) => {
    const step = Math.floor(index / STEP);
    setPlace((last) => (last.step === step ? last : { ...last, step }));
  }, []);
  return { query, filter: data?.filter, slots, onTopRow };
}
