import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { writeDb } from '@/src/infrastructure/database/database';
import { categories } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import type { Category } from '../domain/category';
import { categoryName, listCategories } from './categoryStore';

const shownName = (category: Category): string => categoryName(category, currentLocale().t);

function refuseTakenName(others: Category[], name: string): void {
  if (others.some((other) => fold(shownName(other)) === fold(name))) throw new Failure('name-taken');
}

export function addCategory(name: string): Promise<void> {
  return writeDb(['categories'], async (db) => {
    const all = await listCategories(db);
    refuseTakenName(all, name);
    const sort = (all.at(-1)?.sort ?? -1) + 1;
    await db.insert(categories).values({ id: randomUUID(), name, sort, ...(await insertStamp(db)) });
  });
}

export function renameCategory(id: string, name: string): Promise<void> {
  return writeDb(['categories'], async (db) => {
    const all = await listCategories(db);
    // Saving a default's name as it stands must not stop it from being translated.
    if (all.some((category) => category.id === id && shownName(category) === name)) return;
    refuseTakenName(
      all.filter((category) => category.id !== id),
      name,
    );
    await db
      .update(categories)
      .set({ name, ...(await updateStamp(db)) })
      .where(eq(categories.id, id));
  });
}

export function moveCategory(id: string, step: -1 | 1): Promise<void> {
  return writeDb(['categories'], async (db) => {
    const order = await listCategories(db);
    const from = order.findIndex((category) => category.id === id);
    if (from < 0 || !order[from + step]) return;
    order.splice(from + step, 0, ...order.splice(from, 1));

    // Numbered afresh, since two devices can have given two categories the same place.
    for (const [sort, category] of order.entries()) {
      if (category.sort === sort) continue;
      await db
        .update(categories)
        .set({ sort, ...(await updateStamp(db)) })
        .where(eq(categories.id, category.id));
    }
  });
}

/**
 * Its receipts stay and count as uncategorised. They are not rewritten: that would overrule
 * edits to them that another device has not synced yet.
 */
export function deleteCategory(id: string): Promise<void> {
  return writeDb(['categories'], async (db) => {
    await db
      .update(categories)
      .set({ deleted: true, ...(await updateStamp(db)) })
      .where(eq(categories.id, id));
  });
}
