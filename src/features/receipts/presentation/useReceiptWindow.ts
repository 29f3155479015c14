import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo, useState } from 'react';

import type { ReceiptRow } from '../domain/receipt';
import type { ReceiptFilter } from '../domain/receiptFilter';
import { useNameMatchesQuery, useReceiptTotalQuery, useTextMatchesQuery } from './listQueries';

// The window moves by this many rows. It holds the step at the top of the screen, one before and two after.
const STEP = 20;

export interface Answer {
  /** It trails the requested filter while that loads. */
  filter: ReceiptFilter;
  /** One for each matching receipt. Those far from the screen are null. */
  slots: (ReceiptRow | null)[];
  /** The search index is still catching up, so receipts can be missing. */
  partial: boolean;
}

interface ReceiptWindow {
  /** The one that failed, if any did. */
  query: ReturnType<typeof useNameMatchesQuery> | ReturnType<typeof useTextMatchesQuery>;
  answer: Answer | undefined;
  onTopRow: (index: number) => void;
}

/**
 * Holds only the rows around the screen, however long the list is. Those that match by name never wait for
 * those that match by text, which follow them. `filter` must keep its identity.
 */
export function useReceiptWindow(filter: ReceiptFilter): ReceiptWindow {
  const [place, setPlace] = useState({ filter, step: 0 });
  if (place.filter !== filter) setPlace({ filter, step: 0 });

  const first = Math.max(0, place.step - 1) * STEP;
  const names = useNameMatchesQuery({ filter: place.filter, first, count: (place.step + 3) * STEP - first });
  const named = names.data;
  // Counted after the first rows are there, so that they never wait for it.
  const counted = useReceiptTotalQuery(named && named.total === null ? named.filter : skipToken);
  const texts = useTextMatchesQuery(named?.rest ? { filter: named.filter, ...named.rest } : skipToken);
  const isForNamed = JSON.stringify(texts.data?.filter) === JSON.stringify(named?.filter);
  const further = named?.rest && isForNamed ? texts.data : undefined;

  const fresh = useMemo(() => {
    // "No matching receipts" has to wait for the text.
    if (!named || (named.total === 0 && named.rest && !further)) return undefined;
    const total = named.total ?? Math.max(named.first + named.rows.length, counted.currentData ?? 0);
    const furtherStart = total + (further?.first ?? 0);
    const slots = Array.from(
      { length: furtherStart + (further?.rows.length ?? 0) },
      (_, index) => named.rows[index - named.first] ?? further?.rows[index - furtherStart] ?? null,
    );
    return { filter: named.filter, slots, partial: named.partial };
  }, [named, further, counted.currentData]);
  const [last, setLast] = useState(fresh);
  if (fresh && fresh !== last) setLast(fresh);

  const onTopRow = useCallback((index: number) => {
    const step = Math.floor(index / STEP);
    setPlace((before) => (before.step === step ? before : { ...before, step }));
  }, []);
  return { query: texts.error ? texts : names, answer: fresh ?? last, onTopRow };
}
