import { readDb } from '@/src/infrastructure/database/database';
import { receipts, transcripts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { Failure } from '@/src/utils/failure';
import { seedPage, seedReceipt, seedTranscript } from '@/test/support/seed';
import { engine, printOn } from '@/test/support/standIns/reading';

import { createLateReader } from './lateReading';
import { deleteReceipt } from './receiptChanges';

const SLIP = 'Elektro Nord\n10.03.2024\nWaschmaschine WM814   499,00\nSumme EUR   499,00';
const photo = (text = SLIP) => printOn(new Uint8Array(Buffer.from(text)), text);
const seedUnread = async () => seedReceipt({ pages: [await seedPage(photo())] });
const launch = (signal = new AbortController().signal) => createLateReader()(signal);
const rowsOf = (table) => readDb((db) => db.select().from(table));

let pagesRead;
function whileReading(act = () => {}) {
  pagesRead = 0;
  engine.beforePage = async () => {
    pagesRead++;
    await act();
  };
}

test('a saved receipt gets its text and items once, and is not changed', async () => {
  await seedUnread();
  await seedReceipt({ product: 'A link without pages' });
  await seedTranscript(await seedUnread(), 'read before');
  const before = await rowsOf(receipts);
  whileReading();
  await launch();
  await launch();

  expect(pagesRead).toBe(1);
  expect(await rowsOf(receipts)).toEqual(before);
  expect((await rowsOf(transcripts))[1]).toMatchObject({
    text: expect.stringContaining('WM814'),
    items: [{ name: 'Waschmaschine WM814', amount: 49900 }],
  });
});

test('a page that cannot be read is tried once a launch, and five times in all', async () => {
  await seedUnread();
  whileReading(() => Promise.reject(new Error('broken')));
  const readDue = createLateReader();
  for (let round = 0; round < 3; round++) await readDue(new AbortController().signal);
  expect(pagesRead).toBe(1);
  for (let round = 0; round < 8; round++) await launch();
  expect(pagesRead).toBe(5);
});

test('without the engine, the other receipts are left for the next launch', async () => {
  await seedUnread();
  await seedUnread();
  whileReading(() => Promise.reject(new Failure('reader-unavailable')));
  await launch();
  expect(pagesRead).toBe(1);
});

test('giving way and waiting for a file cost no attempt', async () => {
  const page = await seedPage(photo());
  await seedReceipt({ pages: [page] });
  await documentFiles.remove(page.localPath);
  whileReading();
  await launch();
  expect(pagesRead).toBe(0);

  await documentFiles.write(page.localPath, photo());
  for (let round = 0; round < 6; round++) {
    const stop = new AbortController();
    whileReading(() => stop.abort());
    await launch(stop.signal);
    if (round === 0) expect(await rowsOf(transcripts)).toEqual([]);
  }
  await launch();
  expect(await rowsOf(transcripts)).toHaveLength(1);
});

test('a receipt that is deleted meanwhile gets no text', async () => {
  const id = await seedUnread();
  whileReading(() => deleteReceipt(id));
  await launch();
  expect(await rowsOf(transcripts)).toEqual([]);
});
