// Each numbered folder is a phone's document directory as a release wrote it. They are never changed:
// every later migration must open them whole. `backup-2.zip` is the backup of `2`, and must restore for good.
import { cpSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { File } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';

import { openBackup } from '@/src/features/backup/data/openBackup';
import { sourceAt } from '@/src/features/backup/data/phoneFiles';
import { restoreBackup } from '@/src/features/backup/data/restoreBackup';
import { listDrafts } from '@/src/features/capture/data/draftStore';
import { openDraft } from '@/src/features/capture/data/openDraft';
import { tidyStorage } from '@/src/features/capture/data/storageTidying';
import { listCategories } from '@/src/features/categories/data/categoryStore';
import { merchantsWithClues } from '@/src/features/merchants/data/merchantStore';
import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { listReminders } from '@/src/features/reminders/data/reminderStore';
import { readSettings } from '@/src/features/settings/data/settingsStore';
import { readDb } from '@/src/infrastructure/database/database';
import { MIGRATIONS } from '@/src/infrastructure/database/migrations';
import { receipts, transcripts } from '@/src/infrastructure/database/schema';
import { hasSoundFile } from '@/src/infrastructure/files/checkedFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { launchApp } from '@/test/support/app';
import { device } from '@/test/support/standIns/device';
import { allRecords, pickUp } from '@/test/support/syncDevices';

test('every format has a sample', () => {
  expect(readdirSync(__dirname).filter((name) => /^\d+$/.test(name))).toHaveLength(MIGRATIONS.length);
});

describe('format 1', () => {
  const PHOTO = '5146d2d0-8b52-4bd9-ad17-0891d85aa56f';
  const PDF = 'f3b59764-471e-4250-8d11-d518d47614d0';
  const LINK = 'e061af54-cac9-4d5c-8888-3f5a56ea51a6';
  const DELETED = '7181e475-2469-4b56-b4a9-def4e4a7c0c3';
  const receipt = (id) => readDb((db) => findReceipt(db, id));

  beforeEach(() => cpSync(join(__dirname, '1'), join(device.root, 'documents'), { recursive: true }));

  test('the receipts open whole', async () => {
    expect(await receipt(PHOTO)).toMatchObject({
      merchantName: 'Elektro Grünwald',
      product: 'Wasserkocher Köln WK-200',
      amount: 4990,
      currency: 'EUR',
      purchaseDate: '2024-03-10',
      orderNumber: '48213',
      mfrWarrantyMonths: 120,
      returnDays: 14,
      statutoryMonths: 24,
      notes: 'Gift, “as new” 🎁',
      source: 'photo',
      archived: false,
      pages: [{ kind: 'image', bytes: 67852 }],
    });
    expect(await receipt(PDF)).toMatchObject({
      amount: 4250,
      subTotals: [
        { amount: 1250, leftOut: false },
        { amount: 3000, leftOut: false },
      ],
      pages: [{ kind: 'pdf', pageCount: 2 }],
    });
    expect(await receipt(LINK)).toMatchObject({
      amount: null,
      orderUrl: 'https://shop.example/orders/17',
      categoryId: '00000000-0000-4000-8000-000000000002',
      archived: true,
    });
    expect(await receipt(DELETED)).toBeNull();
  });

  test('the files of receipts and of the draft survive the tidying at launch', async () => {
    await tidyStorage();
    const [{ draft }] = await readDb(listDrafts);
    expect((await readDb((db) => openDraft(db, draft))).form.texts).toMatchObject({
      merchant: 'Harbour Audio',
      amount: '138.00',
      notes: 'Not saved yet',
    });

    const pages = [await receipt(PHOTO), await receipt(PDF), draft].flatMap((owner) => owner.pages);
    expect(pages).toHaveLength(3);
    for (const page of pages)
      expect(await sha256Of(await documentFiles.read(page.localPath))).toBe(page.sha256);
  });

  test('merchants, categories, reminders and settings open whole', async () => {
    expect(await readDb((db) => merchantsWithClues(db, ['phone:15550123']))).toMatchObject([
      { name: 'Elektro Grünwald', address: 'Lindenstraße 12, 04109 Leipzig', phone: '0341 5550123' },
    ]);
    expect((await readDb(listCategories)).map(({ name }) => name)).toEqual([
      null,
      'Kitchen',
      null,
      null,
      null,
      null,
      'Toys',
    ]);
    expect(await readDb((db) => listReminders(db, PHOTO))).toMatchObject([
      { kind: 'warranty', deadline: '2034-03-10', state: 'scheduled' },
    ]);
    expect(await readDb(readSettings)).toMatchObject({
      language: 'fr',
      defaultReturnDays: 30,
      reminderTime: '18:30',
      unlocked: true,
    });
  });

  test('the app starts on it', async () => {
    await launchApp();
    expect(await screen.findByText('Papeterie Sommer', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

describe('format 2', () => {
  async function savedReceipts() {
    const rows = await readDb((db) => db.select().from(receipts).orderBy(receipts.amount));
    return Promise.all(rows.map(({ id }) => readDb((db) => findReceipt(db, id))));
  }

  beforeEach(() => cpSync(join(__dirname, '2'), join(device.root, 'documents'), { recursive: true }));

  test('the receipts open whole, with their items, sellers and texts', async () => {
    const [deleted, pdf, photo, mail] = await savedReceipts();
    expect(deleted).toBeNull();
    expect(pdf).toMatchObject({
      amount: 4250,
      archived: true,
      subTotals: [
        { amount: 1250, firstPage: 0, leftOut: false },
        { amount: 3000, firstPage: 1, leftOut: false },
      ],
      pages: [{ kind: 'pdf', pageCount: 2 }],
    });
    expect(photo).toMatchObject({
      merchantName: 'Elektro Grünwald',
      amount: 4990,
      notes: 'Gift, “as new” 🎁',
      origins: { amount: 'read', notes: 'typed' },
      seller: { details: { phone: '0341 5550123' } },
      items: [{ name: 'Wasserkocher', amount: 4990, serial: 'WK-0042', warrantyMonths: 120 }],
      language: 'de',
    });
    expect(await readDb((db) => listReminders(db, photo.id))).toMatchObject([
      { deadline: '2034-03-10', itemMonths: 120 },
    ]);
    expect(mail).toMatchObject({
      amount: 8990,
      items: [{ name: 'Travel speaker TS-9' }],
      pages: [{ kind: 'text', mimeType: 'message/rfc822' }],
    });
    const texts = await readDb((db) => db.select().from(transcripts));
    expect(texts.find(({ id }) => id === photo.id).text).toContain('Lindenstraße 12');
  });

  test('the draft opens, and all files survive the tidying at launch', async () => {
    await tidyStorage();
    const [{ draft }] = await readDb(listDrafts);
    expect((await readDb((db) => openDraft(db, draft))).form.texts).toMatchObject({
      merchant: 'Harbour Audio',
      amount: '138.00',
      notes: 'Not saved yet',
    });
    const pages = [...(await savedReceipts()), draft].flatMap((owner) => owner?.pages ?? []);
    expect(await Promise.all(pages.map(hasSoundFile))).toEqual([true, true, true, true]);
  });

  test('its backup restores to the same records', async () => {
    const records = await allRecords();
    const path = join(device.root, 'backup.zip');
    cpSync(join(__dirname, 'backup-2.zip'), path);
    await pickUp('new');
    const backup = await openBackup(sourceAt(new File(pathToFileURL(path).href)));
    expect(await restoreBackup(backup, { report() {} })).toMatchObject({ receipts: 3, files: 3, damaged: 0 });
    expect(await allRecords()).toEqual(records);
  });

  test('the app starts on it', async () => {
    await launchApp();
    expect(await screen.findByText('Elektro Grünwald', { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
