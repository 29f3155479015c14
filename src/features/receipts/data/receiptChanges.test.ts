import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { File } from 'expo-file-system';

import { listReminders } from '@/src/features/reminders/data/reminderStore';
import { readDb } from '@/src/infrastructure/database/database';
import { attachments, receipts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { pdfPageImageUri } from '@/src/infrastructure/pdf/pdfDocuments';
import { today } from '@/src/utils/calendar';
import { seedPage, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';
import { pdfShowing } from '@/test/support/standIns/reading';

import { deleteReceipt, setArchived } from './receiptChanges';
import { findReceipt } from './receiptStore';
import { keepReserve } from './storageReserve';

const storedRow = async () => (await readDb((db) => db.select().from(receipts)))[0];
const reminderStates = async (id) => (await readDb((db) => listReminders(db, id))).map(({ state }) => state);

test('archiving cancels the reminders, unarchiving brings them back, and each is a newer version', async () => {
  const id = await seedReceipt({ purchaseDate: today() });
  const saved = await storedRow();

  await setArchived(id, true);
  const archived = await storedRow();
  expect(archived.updatedAt).toBeGreaterThan(saved.updatedAt);
  expect(await reminderStates(id)).toEqual(['cancelled', 'cancelled']);

  await setArchived(id, false);
  expect((await storedRow()).updatedAt).toBeGreaterThan(archived.updatedAt);
  expect(await reminderStates(id)).toEqual(['scheduled', 'scheduled']);
});

test('a deleted receipt leaves a tombstone without its content, files or reminders', async () => {
  const texts = {
    product: 'secret',
    notes: 'secret',
    orderNumber: 'secret',
    orderUrl: 'https://secret.example',
  };
  const id = await seedReceipt({
    ...texts,
    merchantId: 'secret',
    purchaseDate: today(),
    pages: [await seedPage()],
  });
  await deleteReceipt(id);

  const tombstone = await storedRow();
  expect(tombstone).toMatchObject({ id, deleted: true, queued: true, amount: null });
  expect(JSON.stringify(tombstone)).not.toMatch(new RegExp(`secret|${today()}`));
  expect(await readDb((db) => db.$count(attachments))).toBe(0);
  expect(await documentFiles.list('attachments')).toEqual([]);
  expect(await reminderStates(id)).not.toContain('scheduled');

  await setArchived(id, true);
  expect(await storedRow()).toEqual(tombstone);
});

test('a deletion that fails keeps the receipt and its files', async () => {
  const page = await seedPage();
  const id = await seedReceipt({ pages: [page] });
  device.beforeStatement = (statement) => {
    if (statement === 'COMMIT') throw new Error('disk is full');
  };

  await expect(deleteReceipt(id)).rejects.toThrow('disk is full');
  expect(await readDb((db) => findReceipt(db, id))).toMatchObject({ product: 'Toaster', pages: [page] });
  expect(await documentFiles.exists(page.localPath)).toBe(true);
});

test.each([
  ['the reserve', 'reserve'],
  ['its own file, where the reserve is not enough', 'attachments'],
])('with storage full, deleting takes the room of %s', async (_what, folder) => {
  const id = await seedReceipt({ pages: [await seedPage()] });
  await keepReserve();
  device.beforeStatement = (statement) => {
    if (statement === 'COMMIT' && readdirSync(join(device.root, 'documents', folder)).length > 0)
      throw new Error('database or disk is full');
  };

  await deleteReceipt(id);
  expect(await storedRow()).toMatchObject({ deleted: true });
  expect(await documentFiles.list('reserve')).toHaveLength(1);
});

test('the page images of a deleted PDF leave the cache', async () => {
  const page = await seedPage(pdfShowing('Invoice'), 'application/pdf');
  const id = await seedReceipt({ pages: [page] });
  const image = new File(await pdfPageImageUri(page.localPath, 0, 240));
  expect(image.exists).toBe(true);
  await deleteReceipt(id);
  expect(image.exists).toBe(false);
});

test('attaching a page is no edit of the receipt', async () => {
  const id = await seedReceipt();
  const saved = await storedRow();
  await seedReceipt({ pages: [await seedPage()] }, id);
  expect(await storedRow()).toEqual(saved);
});
