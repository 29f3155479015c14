import { eq } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { writeDb } from '@/src/infrastructure/database/database';
import { categories } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { translatorFor } from '@/src/infrastructure/localization/texts';
import { cleanText } from '@/src/utils/cleanText';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';
import { LANGUAGES } from '@/src/utils/language';

import { sortAfterMove, type Category } from '../domain/category';
import { categoryName, listCategories } from './categoryStore';

const shownName = (category: Category): string => categoryName(category, currentLocale().t);

/** A default category holds its name in every language, or a change of language would show that name twice. */
function refuseTakenName(others: Category[], name: string): void {
  const taken = others.flatMap((other) =>
    LANGUAGES.map((language) => categoryName(other, translatorFor(language))),
  );
  if (taken.map(fold).includes(fold(name))) throw new Failure('name-taken');
}

export function addCategory(typed: string): Promise<void> {
  const name = cleanText(typed);
  return writeDb(['categories'], async (db) => {
    const all = await listCategories(db);
    refuseTakenName(all, name);
    const sort = (all.at(-1)?.sort ?? -1) + 1;
    await db.insert(categories).values({ id: randomUUID(), name, sort, ...(await insertStamp(db)) });
  });
}

export function renameCategory(id: string, typed: string): Promise<void> {
  const name = cleanText(typed);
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

/** Only the moved one is written, so that the move cannot undo another device's change to its neighbour. */
export function moveCategory(id: string, step: -1 | 1): Promise<void> {
  return writeDb(['categories'], async (db) => {
    const sort = sortAfterMove(await listCategories(db), id, step);
    if (sort === null) return;
    await db
      .update(categories)
      .set({ sort, ...(await updateStamp(db)) })
      .where(eq(categories.id, id));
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
