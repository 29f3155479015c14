import { screen } from 'expo-router/testing-library';

import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { readDb } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { launchApp, press } from '@/test/support/app';
import { fixturePath } from '@/test/support/fixtures';
import { capture, inReview, save, textIn, type } from '@/test/support/review';
import { willPickDocuments, willPickPhotos } from '@/test/support/standIns/capture';
import { pickMoment } from '@/test/support/systemPicker';

test('acceptance check 1: a fresh install saves a first receipt from a photo', async () => {
  await launchApp();
  willPickPhotos(fixturePath('slip.jpg'));
  await capture('Choose photo');
  await inReview();
  expect([textIn('Merchant'), textIn('Amount')]).toEqual(['Elektro Grünwald', '49.90']);
  await type('Amount', '45,50');
  await save();
  await press('Back');

  await screen.findByText('1 of 20 used');
  expect(await screen.findAllByRole('button', { name: /^Elektro Grünwald.*€45\.50/ })).toHaveLength(1);
});

test('acceptance check 3: two invoices in one PDF are summed', async () => {
  await launchApp();
  willPickDocuments(fixturePath('two-invoices.pdf'));
  await capture('Import PDF');
  await screen.findByText('2 invoices found, total summed');
  expect(textIn('Amount')).toBe('42.50');
  expect(screen.getByText('€12.50')).toBeOnTheScreen();
  expect(screen.getByText('€30.00')).toBeOnTheScreen();
});

test.each([
  ['4: without a manufacturer warranty, the statutory one sets the end', '0', '10 Mar 2026'],
  ['5: a longer manufacturer warranty sets the end', '36', '10 Mar 2027'],
])('acceptance check %s', async (_check, months, end) => {
  await changeSettings({ statutoryMonths: 24 });
  await launchApp();
  await capture('Enter by hand');
  await type('Product', 'Toaster');
  await press(/^Purchase date/);
  await pickMoment(new Date(2024, 2, 10, 12));
  await type('Manufacturer warranty in months', months);
  expect(await screen.findByText('10 Mar 2026')).toBeOnTheScreen();
  await save();

  expect(await screen.findByText(end)).toBeOnTheScreen();
});

test('acceptance check 11: in French, a receipt of "12 mars 2024" is read and shown as French', async () => {
  await changeSettings({ language: 'fr' });
  await launchApp();
  willPickPhotos(fixturePath('screenshot.png'));
  await press('Ajouter un reçu');
  await press(/^Choisir une photo/);
  await screen.findByRole('button', { name: 'Date d’achat, 12 mars 2024' });
  await press('Enregistrer');

  await screen.findByText('1 234,50 €');
  expect(await readDb((db) => db.select().from(receipts))).toMatchObject([{ purchaseDate: '2024-03-12' }]);
});
