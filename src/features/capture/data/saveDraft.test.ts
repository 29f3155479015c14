import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { deleteReceipt } from '@/src/features/receipts/data/receiptChanges';
import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { receipts, transcripts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { holdings } from '@/test/support/review';
import { seedPage, seedReceipt } from '@/test/support/seed';

import { newDraft, withInput, withPages, withReading } from '../domain/draft';
import { correctingOthers, droppingDeadlines, entering, keepingDeadlines } from '../domain/form/choices';
import { found, invoice, item, readingOf } from '../domain/testing/drafts';
import { SLIP } from '../testing/samples';
import { startEditDraft } from './draftBeginning';
import { changeDraft, findDraft, putDraft } from './draftStore';
import { isReady, openDraft } from './openDraft';
import { saveDraft, saveSeparately } from './saveDraft';

const TOOLS = '00000000-0000-4000-8000-000000000005';
const LINDNER = invoice(SLIP);
const SOMMER = invoice({
  merchant: found('Papeterie Sommer'),
  amount: found(1250),
  date: found('2024-03-04'),
});

const open = (id) => readDb(async (db) => openDraft(db, await findDraft(db, id)));
const receiptOf = (id) => readDb((db) => findReceipt(db, id));
const allReceipts = async () =>
  Promise.all(
    (await readDb((db) => db.select().from(receipts).orderBy(receipts.amount))).map(({ id }) =>
      receiptOf(id),
    ),
  );

/** A draft of one file that was read as these invoices. */
async function drafted(invoices, content = randomUUID()) {
  const page = await seedPage(content, 'application/pdf', invoices.length);
  const draft = withReading(withPages(newDraft(randomUUID(), 'pdf'), [page]), readingOf(...invoices));
  await writeDb(['drafts'], (db) => putDraft(db, draft));
  return draft.id;
}

async function choose(id, ...choices) {
  for (const choice of choices) {
    const { form } = await open(id);
    await changeDraft(id, (draft) => withInput(draft, choice(draft.input, form)));
  }
}

async function saved(invoices, ...choices) {
  const id = await drafted(invoices);
  await choose(id, ...choices);
  expect(await saveDraft(id)).toEqual({ outcome: 'saved' });
  return id;
}

const nextField = async (name, one = LINDNER) => (await open(await drafted([one]))).form.fields[name];

describe("a merchant's habits", () => {
  test('a typed return window is carried over and marked so', async () => {
    await saved([LINDNER], entering('returnDays', '0'));
    expect(await nextField('returnDays')).toMatchObject({ text: '0', origin: 'habit' });
  });

  test('a default that was merely accepted follows the settings', async () => {
    await saved([LINDNER]);
    await changeSettings({ defaultReturnDays: 30 });
    expect(await nextField('returnDays')).toMatchObject({ text: '30', origin: 'default' });
  });

  test('come with a name that is typed in full', async () => {
    await saved([LINDNER], entering('categoryId', TOOLS), entering('returnDays', '28'));
    const id = await drafted([SOMMER]);
    await choose(id, entering('merchant', 'elektro lindner '));
    expect((await open(id)).form.texts).toMatchObject({ categoryId: TOOLS, returnDays: '28' });
  });

  test('"No deadlines" holds for its meals only, until it is taken back', async () => {
    const meal = { ...LINDNER, consumable: true };
    await saved([meal], droppingDeadlines);
    expect(await nextField('statutoryMonths', meal)).toMatchObject({ text: '0', origin: 'habit' });
    expect([(await nextField('statutoryMonths')).text, (await nextField('returnDays')).text]).toEqual([
      '24',
      '14',
    ]);

    await saved([meal], keepingDeadlines({ returnDays: 14, statutoryMonths: 24 }));
    expect(await nextField('statutoryMonths', meal)).toMatchObject({ text: '24', origin: 'habit' });
  });
});

test('the items, the seller and the text are saved', async () => {
  const items = [item('Washer', 4000, { serial: 'WM814' })];
  const id = await saved([{ ...LINDNER, items, seller: { address: 'Ringstr. 4' }, language: 'de' }]);
  expect(await receiptOf(id)).toMatchObject({
    items,
    language: 'de',
    seller: { details: { address: 'Ringstr. 4' } },
  });
  expect(await readDb((db) => db.select().from(transcripts))).toMatchObject([
    { id, text: 'Elektro Lindner' },
  ]);
});

test("a corrected name reaches the shop's other receipts only when asked", async () => {
  const misread = invoice({ ...SLIP, merchant: found('Wohnwe1t Kranz') });
  const other = await saved([misread]);
  await saved([misread], entering('merchant', 'Wohnwelt Kranz'));
  expect((await receiptOf(other)).merchantName).toBe('Wohnwe1t Kranz');
  await saved([misread], entering('merchant', 'Wohnwelt Kranz'), correctingOthers(true));
  expect((await receiptOf(other)).merchantName).toBe('Wohnwelt Kranz');
});

test("a marketplace's order page is filed under it, also where its seller is known", async () => {
  const seller = { address: 'Ringstr. 4, 04109 Leipzig', phone: '0341 123456' };
  await saved([{ ...LINDNER, seller }]);
  const id = await saved([
    invoice({ ...SLIP, merchant: found('Amazon') }, { seller, soldBy: 'Elektro Lindner' }),
  ]);
  expect(await receiptOf(id)).toMatchObject({
    merchantName: 'Amazon',
    seller: { printedName: 'Elektro Lindner', marketplace: 'Amazon' },
  });
});

test('an edit goes with its receipt', async () => {
  const id = await saved([LINDNER]);
  await startEditDraft(id);
  await choose(id, entering('notes', 'Gift'));
  await deleteReceipt(id);
  await expect(saveDraft(id)).rejects.toThrow('not-found');
  expect(await holdings()).toMatchObject({ drafts: 0, files: 0 });
});

test('an edit leaves what changed meanwhile', async () => {
  const id = await saved([LINDNER]);
  await startEditDraft(id);
  await choose(id, entering('notes', 'Gift'));
  await writeDb(['receipts'], (db) => db.update(receipts).set({ amount: 100 }).where(eq(receipts.id, id)));
  await saveDraft(id);
  expect(await receiptOf(id)).toMatchObject({ amount: 100, notes: 'Gift' });
});

test('the second of two drafts of one file is saved only when allowed', async () => {
  const [first, second] = [await drafted([LINDNER], 'same'), await drafted([LINDNER], 'same')];
  await saveDraft(first);
  expect(await saveDraft(second)).toEqual({ outcome: 'copy', savedId: first });
  expect(await saveDraft(second, { allowCopy: true })).toEqual({ outcome: 'saved' });
});

test('one that is not valid is not ready, and stays a draft', async () => {
  const id = await drafted([invoice({ merchant: SLIP.merchant })]);
  expect(isReady(await open(id))).toBe(false);
  expect((await saveDraft(id)).outcome).toBe('incomplete');
  expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 1 });
});

describe('saving invoices separately', () => {
  test('gives each its own copy of the file, with the others left out', async () => {
    await saveSeparately(await drafted([LINDNER, SOMMER], 'both'));
    const [sommer, lindner] = await allReceipts();
    expect(sommer).toMatchObject({
      merchantName: 'Papeterie Sommer',
      purchaseDate: '2024-03-04',
      subTotals: [{ leftOut: true }, { leftOut: false, firstPage: 1 }],
    });
    expect(lindner).toMatchObject({ amount: 4990, subTotals: [{ leftOut: false }, { leftOut: true }] });

    await deleteReceipt(lindner.id);
    expect(Buffer.from(await documentFiles.read(sommer.pages[0].localPath)).toString()).toBe('both');
  });

  test('works for a receipt that was saved as one', async () => {
    const id = await saved([LINDNER, SOMMER]);
    await startEditDraft(id);
    await changeDraft(id, (draft) => withReading(draft, readingOf(LINDNER, SOMMER)));
    await saveSeparately(id);
    expect(await allReceipts()).toMatchObject([{ amount: 1250 }, { id, amount: 4990 }]);
    expect(await holdings()).toEqual({ receipts: 2, drafts: 0, files: 2 });
  });

  test('leaves one without a date as a draft', async () => {
    const undated = invoice({ ...SOMMER.fields, date: undefined });
    const { drafts } = await saveSeparately(await drafted([LINDNER, undated]));
    expect((await open(drafts[0].id)).form).toMatchObject({
      texts: { amount: '12.50' },
      toCheck: ['purchaseDate'],
    });
    expect(await holdings()).toEqual({ receipts: 1, drafts: 1, files: 2 });
  });

  test('beyond the free limit saves none, and leaves the draft whole', async () => {
    for (let count = 0; count < 19; count++) await seedReceipt();
    const id = await drafted([LINDNER, SOMMER]);
    await expect(saveSeparately(id)).rejects.toThrow('quota-reached');
    expect((await open(id)).form.separable).toBe(2);
    expect(await holdings()).toEqual({ receipts: 19, drafts: 1, files: 1 });
  });
});
