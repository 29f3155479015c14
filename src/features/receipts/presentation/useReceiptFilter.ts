import { useCallback, useEffect, useMemo, useState } from 'react';

import { useDebouncedSearch } from '@/components/useDebouncedSearch';
import { useToday } from '@/components/useToday';
import { useCategories } from '@/src/features/categories/presentation';

import { lastAddedReceipt } from '../data/receiptStore';
import type { ReceiptFilter } from '../domain/receiptFilter';

const NOTHING_CHOSEN = {
  typed: '',
  categoryId: null as string | null,
  endingSoon: false,
  archiveView: false,
  includeArchived: false,
};

type Choices = typeof NOTHING_CHOSEN;

export type Choose = (changes: Partial<Choices>) => void;

/** What the user has chosen above the list, and the filter that it comes to. `hidden` drops the choices. */
export function useReceiptFilter(hidden: boolean): Choices & { filter: ReceiptFilter; choose: Choose } {
  const [choices, setChoices] = useState(NOTHING_CHOSEN);
  if (hidden && choices !== NOTHING_CHOSEN) setChoices(NOTHING_CHOSEN);
  // Any of them could hide the receipt that the user has just saved.
  useEffect(() => lastAddedReceipt.subscribe(() => setChoices(NOTHING_CHOSEN)), []);

  const today = useToday();
  const text = useDebouncedSearch(choices.typed).trim();
  // The chosen category can be deleted in Settings, or on another device.
  const categoryId = useCategories().find(({ id }) => id === choices.categoryId)?.id ?? null;
  const shelf = choices.archiveView ? 'archived' : choices.includeArchived ? 'both' : 'active';
  const urgentOn = choices.endingSoon && !choices.archiveView ? today : undefined;

  const filter = useMemo<ReceiptFilter>(
    () => ({ text, categoryId, shelf, urgentOn }),
    [text, categoryId, shelf, urgentOn],
  );
  const choose = useCallback<Choose>((changes) => setChoices((last) => ({ ...last, ...changes })), []);
  return { ...choices, categoryId, filter, choose };
}
