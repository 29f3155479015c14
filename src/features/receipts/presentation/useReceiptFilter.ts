import { useState } from 'react';

import { useDebouncedSearch } from '@/components/useDebouncedSearch';
import { useCategories, type NamedCategory } from '@/src/features/categories/presentation/useCategories';

import type { ReceiptFilter } from '../domain/search';

interface Choices {
  typed: string;
  categoryId: string | null;
  archiveView: boolean;
  includeArchived: boolean;
}

export interface FilterControls extends Choices {
  categories: NamedCategory[];
  filter: ReceiptFilter;
  choose: (changes: Partial<Choices>) => void;
}

export function useReceiptFilter(): FilterControls {
  const [choices, setChoices] = useState<Choices>({
    typed: '',
    categoryId: null,
    archiveView: false,
    includeArchived: false,
  });
  const categories = useCategories();
  const text = useDebouncedSearch(choices.typed).trim();
  // The chosen category can be deleted in Settings, or on another device.
  const categoryId = categories.find(({ id }) => id === choices.categoryId)?.id ?? null;
  const shelf = choices.archiveView ? 'archived' : choices.includeArchived ? 'both' : 'active';

  return {
    ...choices,
    categoryId,
    categories,
    filter: { text, categoryId, shelf },
    choose: (changes) => setChoices((last) => ({ ...last, ...changes })),
  };
}
