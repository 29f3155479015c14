import { useCallback, useMemo, useState } from 'react';

import { useDebouncedSearch } from '@/components/useDebouncedSearch';
import { useCategories } from '@/src/features/categories/presentation/useCategories';

import type { ReceiptFilter } from '../domain/search';

interface Choices {
  typed: string;
  categoryId: string | null;
  archiveView: boolean;
  includeArchived: boolean;
}

export type Choose = (changes: Partial<Choices>) => void;

/** What the user has chosen above the list, and the filter that it comes to. */
export function useReceiptFilter(): Choices & { filter: ReceiptFilter; choose: Choose } {
  const [choices, setChoices] = useState<Choices>({
    typed: '',
    categoryId: null,
    archiveView: false,
    includeArchived: false,
  });
  const text = useDebouncedSearch(choices.typed).trim();
  // The chosen category can be deleted in Settings, or on another device.
  const categoryId = useCategories().find(({ id }) => id === choices.categoryId)?.id ?? null;
  const shelf = choices.archiveView ? 'archived' : choices.includeArchived ? 'both' : 'active';

  const filter = useMemo<ReceiptFilter>(() => ({ text, categoryId, shelf }), [text, categoryId, shelf]);
  const choose = useCallback<Choose>((changes) => setChoices((last) => ({ ...last, ...changes })), []);
  return { ...choices, categoryId, filter, choose };
}
