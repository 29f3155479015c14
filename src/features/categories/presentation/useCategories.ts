import { useMemo } from 'react';

import { readDb } from '@/src/infrastructure/database/database';
import { useLocale } from '@/src/infrastructure/localization/locale';
import { queries } from '@/src/infrastructure/state/queries';

import { listCategories, nameCategories } from '../data/categoryStore';
import type { Category, NamedCategory } from '../domain/category';

export const { useCategoryListQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    categoryList: build.query<Category[], void>({
      query: () => () => readDb(listCategories),
      providesTags: ['categories'],
    }),
  }),
});

/** The categories in the user's order, named in the user's language. */
export function useCategories(): NamedCategory[] {
  const { t } = useLocale();
  const { data } = useCategoryListQuery();
  return useMemo(() => nameCategories(data ?? [], t), [data, t]);
}
