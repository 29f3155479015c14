import { useCallback, useMemo, useState } from 'react';

import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { listReceiptRows } from '../data/receiptRows';
import type { ReceiptRow } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/search';

// The window moves by this many rows. It holds the step at the top of the screen, one before and two after.
const STEP = 20;

type Stretch = { filter: ReceiptFilter; first: number; rows: ReceiptRow[]; complete: boolean };

const { useReceiptStretchQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    receiptStretch: build.query<Stretch, { filter: ReceiptFilter; step: number }>({
      query:
        ({ filter, step }) =>
        async () => {
          const first = Math.max(0, step - 1) * STEP;
          const count = (step + 3) * STEP - first;
          const rows = await readDb((db) => listReceiptRows(db, filter, { first, count }));
          return { filter, first, rows, complete: rows.length < count };
        },
      providesTags: ['receipts', 'merchants'],
      keepUnusedDataFor: 0,
    }),
  }),
});

const keyOf = (filter: ReceiptFilter): string => JSON.stringify(filter);

export interface ReceiptWindow {
  query: ReturnType<typeof useReceiptStretchQuery>;
  /** The filter that `slots` answer. It trails the requested one while that loads. */
  filter: ReceiptFilter | undefined;
  /** One for each receipt reached so far. Those far from the screen are null. */
  slots: (ReceiptRow | null)[];
  onTopRow: (index: number) => void;
}

/** Holds only the rows around the screen, however long the list is and however far it is scrolled. */
export function useReceiptWindow(filter: ReceiptFilter): ReceiptWindow {
  const [place, setPlace] = useState({ key: '', step: 0, reached: 0 });
  const key = keyOf(filter);
  if (place.key !== key) setPlace({ key, step: 0, reached: 0 });

  const query = useReceiptStretchQuery({ filter, step: place.key === key ? place.step : 0 });
  const { data } = query;
  const answered = data !== undefined && keyOf(data.filter) === place.key;
  const end = data ? data.first + data.rows.length : 0;
  // The list keeps its length on the way back up, or the scroll bar would jump.
  const length = answered && !data.complete ? Math.max(end, place.reached) : end;

  const slots = useMemo(
    () => Array.from({ length }, (_, index) => data?.rows[index - data.first] ?? null),
    [data, length],
  );
  const onTopRow = useCallback(
    (index: number) => {
      const step = Math.floor(index / STEP);
      if (answered) setPlace((last) => (last.step === step ? last : { ...last, step, reached: length }));
    },
    [answered, length],
  );
  return { query, filter: data?.filter, slots, onTopRow };
}
