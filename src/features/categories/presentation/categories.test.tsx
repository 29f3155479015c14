import { eq } from 'drizzle-orm';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { readDb } from '@/src/infrastructure/database/database';
import { categories } from '@/src/infrastructure/database/schema';
import { localeFor } from '@/src/infrastructure/localization/locale';
import { launchApp, press } from '@/test/support/app';
import { seedReceipt } from '@/test/support/seed';

import { addCategory, moveCategory, renameCategory } from '../data/categoryChanges';
import { categoryName, listCategories, nameCategories } from '../data/categoryStore';
import { DEFAULT_CATEGORIES } from '../domain/category';

const [electronics, household] = Object.keys(DEFAULT_CATEGORIES);
const shownNames = () =>
  screen
    .getAllByRole('button', { name: /^Rename/ })
    .map((button) => button.props.accessibilityLabel.slice(7));

test('a category is added under a free name and moved', async () => {
  await launchApp('/categories');
  await press('Add category');
  fireEvent.changeText(screen.getByLabelText('Name'), ' FÜRNITURE ');
  await press('Save');
  expect(await screen.findByText('This name is already in use.')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Name'), 'Toys');
  await press('Save');
  await press('Move Toys up');
  await waitFor(() => expect(shownNames().slice(-2)).toEqual(['Toys', 'Other']));
});

test('deleting a category keeps its receipts', async () => {
  const id = await seedReceipt({ categoryId: electronics });
  await launchApp('/categories');
  await press('Delete Electronics');
  await press('Delete');
  await waitFor(() => expect(shownNames()[0]).toBe('Household'));
  expect(await readDb((db) => findReceipt(db, id))).toMatchObject({ product: 'Toaster' });
});

test('a default category is translated until it gets another name', async () => {
  await renameCategory(electronics, 'Electronics');
  await renameCategory(household, 'Kitchen');
  const names = (await readDb(listCategories)).map((category) => categoryName(category, localeFor('de').t));
  expect(names.slice(0, 2)).toEqual(['Elektronik', 'Kitchen']);
});

test('a move writes only the moved category', async () => {
  await moveCategory(electronics, 1);
  await moveCategory(electronics, 1);
  expect((await readDb(listCategories)).findIndex(({ id }) => id === electronics)).toBe(2);
  const queued = await readDb((db) => db.select().from(categories).where(eq(categories.queued, true)));
  expect(queued.map(({ id }) => id)).toEqual([electronics]);
});

test('no change of language gives two categories one name', async () => {
  await expect(addCategory('möbel\u200b')).rejects.toMatchObject({ code: 'name-taken' });
  const fromEarlier = [
    { id: 'own', name: 'Haushalt', sort: 0 },
    { id: household, name: null, sort: 1 },
  ];
  expect(nameCategories(fromEarlier, localeFor('de').t).map(({ name }) => name)).toEqual([
    'Haushalt (2)',
    'Haushalt',
  ]);
});
