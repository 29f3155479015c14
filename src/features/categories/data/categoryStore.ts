import { eq } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { categories } from '@/src/infrastructure/database/schema';
import type { Translate } from '@/src/infrastructure/localization/texts';

import { defaultCategoryOf, type Category } from '../domain/category';

export function listCategories(db: Db): Promise<Category[]> {
  return db
    .select({ id: categories.id, name: categories.name, sort: categories.sort })
    .from(categories)
    .where(eq(categories.deleted, false))
    .orderBy(categories.sort, categories.id);
}

export function categoryName({ id, name }: Category, t: Translate): string {
  return name ?? t(`categories.defaults.${defaultCategoryOf(id) ?? 'other'}`);
}
