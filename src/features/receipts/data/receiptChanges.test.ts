import { listReminders } from '@/src/features/reminders/data/reminderStore';
import { readDb } from '@/src/infrastructure/database/database';
import { attachments, receipts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { today } from '@/src/utils/calendar';
import { seedPage, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { deleteReceipt, setArchived } from './receiptChanges';
import { findReceipt } from './receiptStore';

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
