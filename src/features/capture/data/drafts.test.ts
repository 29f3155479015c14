import { eq } from 'drizzle-orm';
import { File } from 'expo-file-system';

import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { attachments, merchants, receipts, reminders } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { today } from '@/src/utils/calendar';
import { failureCodeOf } from '@/src/utils/failure';
import { MAX_FILE_BYTES } from '@/src/utils/limits';
import { holdings } from '@/test/support/review';
import { placeFile } from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';
import { savedImages, unreleased } from '@/test/support/standIns/imageManipulator';

import { pdf, photo, picture } from '../testing/samples';
import { addFiles, findHolder, turnPage } from './draftPages';
import { startEditDraft } from './draftBeginning';
import { findDraft } from './draftStore';
import { tidyStorage } from './storageTidying';
import { saveDraft } from './saveDraft';

const ID = 'draft';
const draft = () => readDb((db) => findDraft(db, ID));
const storedPage = async () => Buffer.from(await documentFiles.read((await draft()).pages[0].localPath));

async function refusalsOf(...files) {
  return (await addFiles({ draftId: ID }, files)).map(({ error }) => failureCodeOf(error));
}

async function saveAs(merchant) {
  const { input } = await draft();
  await saveDraft(ID, { input: { ...input, typed: { merchant, purchaseDate: today() } } });
}

beforeEach(() => savedImages.clear());
afterEach(() => jest.restoreAllMocks());

describe('adding files', () => {
  test('a photo with metadata is drawn again at full size, and a bare one is kept as it is', async () => {
    const bytes = await picture().withMetadata({ orientation: 6 }).jpeg().toBuffer();
    await refusalsOf(placeFile({ name: 'a.jpg', bytes }), placeFile(await photo(1)));
    expect([...savedImages.values()]).toMatchObject([{ width: 30, height: 20, steps: [] }]);
    expect((await draft()).pages).toHaveLength(2);
    expect(unreleased.size).toBe(0);
  });

  test.each([
    ['png', 'image/png'],
    ['gif', 'image/png'],
    ['webp', 'image/jpeg'],
  ])('a %s named .pdf is stored as %s', async (format, mimeType) => {
    await refusalsOf(placeFile({ name: 'a.pdf', bytes: await picture().toFormat(format).toBuffer() }));
    expect(await draft()).toMatchObject({ source: 'photo', pages: [{ mimeType }] });
  });

  test('a PDF from a content URI is stored byte for byte, and once if it comes twice', async () => {
    const invoice = pdf(2);
    const file = { uri: placeFile(invoice).uri.replace('file://', 'content://mail') };
    expect(await refusalsOf(file, file)).toEqual(['already-added']);
    expect((await storedPage()).equals(invoice.bytes)).toBe(true);
    expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 1 });
  });

  test('a file over the limit is refused before it is read, also where its size is not stated', async () => {
    const reads = jest.spyOn(File.prototype, 'bytes');
    const file = placeFile({ name: 'big.pdf', bytes: new Uint8Array(MAX_FILE_BYTES + 1) });
    expect(await refusalsOf(file, { uri: file.uri })).toEqual(['too-large', 'too-large']);
    expect(reads).not.toHaveBeenCalled();
  });

  test('the page after the 200th is refused, and its file goes', async () => {
    expect(await refusalsOf(placeFile(pdf(200)), placeFile(await photo()))).toEqual(['too-many-pages']);
    expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 1 });
  });

  test('a turned page replaces its file, and is still known as the file that was picked', async () => {
    const file = placeFile(await photo());
    await refusalsOf(file);
    await turnPage(ID, (await draft()).pages[0]);
    expect([...savedImages.values()]).toMatchObject([{ steps: [{ rotate: 90 }] }]);
    await saveAs('Lindner');
    expect(await findHolder([file], 'other')).toEqual({ savedId: ID });
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
  });
});

test('a copy counts in an archived receipt, and not in a deleted one', async () => {
  const file = placeFile(await photo());
  await refusalsOf(file);
  await saveAs('Lindner');
  const mark = (flags) => writeDb([], (db) => db.update(receipts).set(flags).where(eq(receipts.id, ID)));

  await mark({ archived: true });
  expect(await findHolder([file], 'other')).toEqual({ savedId: ID });
  await mark({ deleted: true });
  expect(await findHolder([file], 'other')).toBeNull();
});

describe('a disk that fills up', () => {
  const everything = async () => ({
    rows: await readDb((db) =>
      Promise.all([receipts, merchants, attachments, reminders].map((table) => db.select().from(table))),
    ),
    draft: await draft(),
    files: await documentFiles.list('attachments'),
  });

  /** Fails `work` at its first write, then at its second, and so on until it succeeds. Returns how many there are. */
  async function failAtEachWrite(work) {
    const before = await everything();
    for (let failing = 1; ; failing++) {
      let writes = 0;
      device.beforeFileWrite = () => {
        if (++writes === failing) throw new Error('database or disk is full');
      };
      device.beforeStatement = (sql) =>
        /^(begin|insert|update|delete|commit)/i.test(sql) && device.beforeFileWrite();
      const code = await work().catch(failureCodeOf);
      device.beforeFileWrite = () => {};
      if (writes < failing) return writes;
      expect(code).toBe('storage-full');
      expect(await everything()).toEqual(before);
    }
  }

  test('at any write of an import leaves nothing behind', async () => {
    const file = placeFile({ name: 'a.webp', bytes: await picture().webp().toBuffer() });
    expect(await failAtEachWrite(async () => (await refusalsOf(file))[0])).toBeGreaterThanOrEqual(5);
  });

  test('at any write of a save leaves the draft whole and no part of a receipt', async () => {
    await refusalsOf(placeFile(await photo(1)), placeFile(await photo(2)));
    expect(await failAtEachWrite(() => saveAs('Lindner'))).toBeGreaterThanOrEqual(7);
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 2 });
  });

  test("at any write of an edit's save leaves the receipt and its files as they were", async () => {
    await refusalsOf(placeFile(await photo()));
    await saveAs('Lindner');
    await startEditDraft(ID);
    await turnPage(ID, (await draft()).pages[0]);
    await failAtEachWrite(() => saveAs('Krause'));
    expect(await readDb((db) => findReceipt(db, ID))).toMatchObject({ merchantName: 'Krause' });
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
  });
});

test('tidying removes a stray file, and keeps those of receipts and drafts', async () => {
  await refusalsOf(placeFile(await photo(1)));
  await saveAs('Lindner');
  await addFiles({ draftId: 'other' }, [placeFile(await photo(2))]);
  placeFile(await photo(3), 'documents/attachments/stray.jpg');
  await tidyStorage();
  expect(await holdings()).toEqual({ receipts: 1, drafts: 1, files: 2 });
});
