import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import * as zip from '@zip.js/zip.js/index-native.cjs';

import { hashOf } from '@/server/testing/samples';
import { addCategory } from '@/src/features/categories/data/categoryChanges';
import { deleteReceipt } from '@/src/features/receipts/data/receiptChanges';
import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { listReminders } from '@/src/features/reminders/data/reminderStore';
import { changeSettings, readSettings } from '@/src/features/settings/data/settingsStore';
import { readQuota } from '@/src/features/unlock/data/quotaStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { translatorFor } from '@/src/infrastructure/localization/texts';
import { today } from '@/src/utils/calendar';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { documentPicker } from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';
import { sharedFiles } from '@/test/support/standIns/sharing';
import {
  allRecords,
  allRows,
  connectTo,
  editReceipt,
  pageTexts,
  pageWith,
  pickUp,
  receiptWithId,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

import { backUpEverything, jobState, restoreFromFile } from './backupJobs';

const storedFiles = () => documentFiles.list('attachments');
const cachedFiles = () =>
  readdirSync(join(device.root, 'cache'), { recursive: true }).filter((name) => name.endsWith('.zip'));
const everything = async () => [await allRows(), await storedFiles()];

async function backUp() {
  await backUpEverything(translatorFor('en'));
  return sharedFiles.at(-1).content;
}

async function restore(bytes) {
  const path = join(device.root, 'chosen');
  writeFileSync(path, bytes);
  const uri = pathToFileURL(path).href.replace('file://', 'content://documents');
  documentPicker.getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });
  await restoreFromFile();
  return jobState.get();
}

async function unzip(bytes) {
  const files = {};
  for (const entry of await new zip.ZipReader(new zip.Uint8ArrayReader(new Uint8Array(bytes))).getEntries()) {
    files[entry.filename] = Buffer.from(await entry.getData(new zip.Uint8ArrayWriter()));
  }
  return files;
}

async function zipUp(files) {
  const writer = new zip.ZipWriter(new zip.Uint8ArrayWriter());
  for (const [name, content] of Object.entries(files)) {
    await writer.add(name, new zip.Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return Buffer.from(await writer.close());
}

let id;
beforeEach(async () => {
  await pickUp('old');
  const pages = [await pageWith('front'), await pageWith('back'), await pageWith('front')];
  const items = [{ name: 'Kettle', amount: 4990, serial: 'WK-1', warrantyMonths: null }];
  id = await seedReceipt({
    merchantId: await seedMerchant('Müller'),
    product: 'Tee/Kessel',
    purchaseDate: today(),
    pages,
  });
  await writeDb(['receipts'], (db) =>
    putTranscript(db, id, { text: 'Summe 49,90 €', items, language: 'de' }),
  );
  await addCategory('Baby');
});

test('a backup holds the CSV and the originals under readable names', async () => {
  await seedReceipt({ product: '../..', pages: [await pageWith('other')] });
  const files = await unzip(await backUp());
  const name = `originals/${today().slice(0, 4)}/${today()} Müller Tee Kessel`;
  expect(sharedFiles).toMatchObject([
    { name: `Receipts backup ${today()}.zip`, mimeType: 'application/zip' },
  ]);
  expect(Object.keys(files)).toEqual([
    'receipts.csv',
    'data/records-00001.json',
    'originals/2024/2024-03-10.jpg',
    `${name}.jpg`,
    `${name} (2).jpg`,
    `${name} (3).jpg`,
    'data/backup.json',
  ]);
  expect(String(files[`${name} (2).jpg`])).toBe('back');
  expect(String(files['receipts.csv'])).toContain('"Müller","Tee/Kessel","49.90"');
  expect(jobState.get()).toEqual({ phase: 'backed-up', receipts: 2, leftOut: 0 });
});

test('a new phone gets everything, past the free limit, and a second restore changes nothing', async () => {
  await changeSettings({ unlocked: true, statutoryMonths: 36, returnLeadDays: 5 });
  for (let count = 0; count < 220; count++) await seedReceipt();
  const [bytes, records] = [await backUp(), await allRecords()];

  await pickUp('new');
  await changeSettings({ returnLeadDays: 1 });
  expect(await restore(bytes)).toMatchObject({ phase: 'restored', receipts: 221, files: 3, damaged: 0 });
  expect(await allRecords()).toEqual(records);
  expect(await pageTexts(id)).toEqual(['front', 'back', 'front']);
  expect(await readDb((db) => listReminders(db, id))).toHaveLength(2);
  expect(await readDb(readQuota)).toEqual({ used: 221, unlocked: false });
  expect(await readDb(readSettings)).toMatchObject({ statutoryMonths: 36, returnLeadDays: 1 });

  const before = await everything();
  expect(await restore(bytes)).toMatchObject({ phase: 'restored', receipts: 0, files: 0 });
  expect(await everything()).toEqual(before);
  expect(cachedFiles()).toEqual([]);
});

test('nothing newer is replaced, and what was deleted since comes back only on request', async () => {
  const edited = await seedReceipt({ pages: [await pageWith('removed later')] });
  const bytes = await backUp();
  await editReceipt(edited, { notes: 'newer', pages: [] });
  const added = await seedReceipt({ pages: [await pageWith('added')] });
  await deleteReceipt(id);

  const before = await everything();
  const outcome = await restore(bytes);
  expect(outcome).toMatchObject({ receipts: 0, files: 0, deletedSince: 1 });
  expect(await everything()).toEqual(before);

  await outcome.undelete();
  expect(await receiptWithId(id)).toMatchObject({ merchantName: 'Müller', items: [{ serial: 'WK-1' }] });
  expect(await pageTexts(id)).toEqual(['front', 'back', 'front']);
  expect(await receiptWithId(edited)).toMatchObject({ notes: 'newer', pages: [] });
  expect(await pageTexts(added)).toEqual(['added']);
});

test('lost and damaged files are left out of a backup, put back by an earlier one, and then synced', async () => {
  const bytes = await backUp();
  const { pages } = await receiptWithId(id);
  await documentFiles.remove(pages[0].localPath);
  await documentFiles.write(pages[1].localPath, new Uint8Array([1]));
  await backUp();
  expect(jobState.get()).toMatchObject({ leftOut: 2 });
  const server = serveFromMemory();
  await connectTo(server);
  await documentFiles.remove(pages[2].localPath);
  await syncOnce();

  expect(await restore(bytes)).toMatchObject({ receipts: 0, files: 3 });
  expect(await pageTexts(id)).toEqual(['front', 'back', 'front']);
  expect(await storedFiles()).toHaveLength(3);
  await syncOnce();
  expect([...server.account().media.keys()].sort()).toEqual([hashOf('front'), hashOf('back')].sort());
});

test('the copy that iOS makes of a picked backup is not left behind', async () => {
  const inbox = join(device.root, 'tmp/app-Inbox');
  mkdirSync(inbox, { recursive: true });
  writeFileSync(join(inbox, 'a.zip'), await backUp());
  documentPicker.getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: pathToFileURL(join(inbox, 'a.zip')).href }],
  });
  await restoreFromFile();
  expect([jobState.get().phase, existsSync(join(inbox, 'a.zip'))]).toEqual(['restored', false]);
});

test('a file that does not match its hash is counted and left out, in a backup that was zipped again', async () => {
  const files = Object.entries(await unzip(await backUp())).map(([name, content]) => [
    `My backup/${name.normalize('NFD')}`,
    String(content) === 'back' ? 'hack' : content,
  ]);
  await pickUp('new');
  expect(await restore(await zipUp(Object.fromEntries(files)))).toMatchObject({
    receipts: 1,
    files: 2,
    damaged: 1,
  });
  expect(await pageTexts(id)).toEqual(['front', null, 'front']);
});

describe('is refused with its reason, and leaves the data as it was:', () => {
  const PART = 'data/records-00001.json';
  const changing = (change) => async (bytes) => {
    const files = await unzip(bytes);
    return zipUp({ ...files, ...change(files) });
  };
  const inManifest = (values) =>
    changing((files) => ({
      'data/backup.json': JSON.stringify({ ...JSON.parse(files['data/backup.json']), ...values }),
    }));
  const renamed = (name) => async (bytes) =>
    Buffer.from(bytes.toString('latin1').replaceAll('receipts.csv', name), 'latin1');

  test.each([
    ['one cut in half', 'backup-damaged', (bytes) => bytes.subarray(0, bytes.length / 2)],
    ['one without its last byte', 'backup-damaged', (bytes) => bytes.subarray(0, -1)],
    ['one that lacks a part', 'backup-damaged', inManifest({ parts: 2 })],
    [
      'an invalid record',
      'backup-damaged',
      changing((files) => ({ [PART]: String(files[PART]).replace('"EUR"', '"€"') })),
    ],
    ['an empty file', 'backup-foreign', () => ''],
    ['a PDF', 'backup-foreign', () => readFileSync('test/fixtures/invoice.pdf')],
    ['another ZIP file', 'backup-foreign', () => zipUp({ 'holiday.jpg': 'photo' })],
    ['another app’s backup', 'backup-foreign', inManifest({ app: 'other' })],
    ['a newer one', 'backup-newer', inManifest({ format: 99, parts: 'changed' })],
    ['a path that leads up', 'backup-unsafe', renamed('../notes.csv')],
    ['a path from the root', 'backup-unsafe', renamed('/a/notes.csv')],
    [
      'an entry over 30 MB',
      'backup-too-large',
      changing(() => ({ 'big.jpg': Buffer.alloc(30 * 1024 * 1024 + 1) })),
    ],
  ])('%s', async (_name, failure, spoil) => {
    const bytes = await spoil(await backUp());
    await pickUp('new');
    await seedReceipt({ pages: [await pageWith('own')] });
    const before = await everything();
    expect(await restore(bytes)).toEqual({ phase: 'failed', failure });
    expect(await everything()).toEqual(before);
    expect(cachedFiles()).toEqual([]);
  });
});

describe.each([
  ['Cancel', { phase: 'cancelled' }, () => jobState.get().cancel()],
  [
    'a full disk',
    { phase: 'failed', failure: 'storage-full' },
    () => {
      throw new Error('ENOSPC');
    },
  ],
])('%s', (_name, outcome, interrupt) => {
  const atWrite = (count) => (device.beforeFileWrite = () => --count === 0 && interrupt());

  test('during a backup shares nothing and leaves no file', async () => {
    atWrite(5);
    await backUpEverything(translatorFor('en'));
    expect(jobState.get()).toEqual(outcome);
    expect([sharedFiles, cachedFiles()]).toEqual([[], []]);
  });

  test.each(['unpacking', 'storing'])('while a restore is %s changes nothing', async (moment) => {
    const bytes = await backUp();
    await pickUp('new');
    const before = await everything();
    if (moment === 'unpacking') atWrite(2);
    else device.beforeStatement = (sql) => sql.includes('into "local_values"') && interrupt();
    expect(await restore(bytes)).toEqual(outcome);
    device.beforeStatement = () => {};
    expect(await everything()).toEqual(before);
  });
});
