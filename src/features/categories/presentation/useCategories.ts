import { useMemo } from 'react';

import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';

import { categoryName, listCategories } from '../data/categoryStore';
import type { Category } from '../domain/category';

export const { useCategoryListQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    categoryList: build.query<Category[], void>({
      query: () => () => readDb(listCategories),
      providesTags: ['categories'],
    }),
  }),
});

export type NamedCategory = { id: string; name: string };

/** The categories in the user's order, named in the user's language. */
export function useCategories(): NamedCategory[] {
  const { t } = useLocale();
  const { data } = useCategoryListQuery();
  return useMemo(
    () => (data ?? []).map((category) => ({ id: category.id, name: categoryName(category, t) })),
    [data, t],
  );
}
