import { eq } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { categories } from '@/src/infrastructure/database/schema';
import type { Translate } from '@/src/infrastructure/localization/texts';
import { fold } from '@/src/utils/folding';

import { defaultCategoryOf, type Category, type NamedCategory } from '../domain/category';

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

/** With a number behind a name that another category has too, as can happen through sync or an earlier release. */
export function nameCategories(all: readonly Category[], t: Translate): NamedCategory[] {
  const taken = new Set<string>();
  const names = new Map<string, string>();
  // By id, so that moving one does not swap their names.
  for (const category of [...all].sort((one, other) => (one.id < other.id ? -1 : 1))) {
    const plain = categoryName(category, t);
    let name = plain;
    for (let number = 2; taken.has(fold(name)); number++) name = `${plain} (${number})`;
    taken.add(fold(name));
    names.set(category.id, name);
  }
  return all.map(({ id }) => ({ id, name: names.get(id) ?? '' }));
}
