import { openDatabaseAsync } from 'expo-sqlite';

import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { DATABASE_NAME, readDb } from '@/src/infrastructure/database/database';
import { FORMAT_1 } from '@/src/infrastructure/database/migrations/format1';

import { file } from '../domain/testing/drafts';
import { findDraft } from './draftStore';
import { openDraft } from './openDraft';
import { saveDraft } from './saveDraft';

const BLANK = {
  merchant: '',
  purchaseDate: '',
  amount: '',
  currency: 'EUR',
  product: '',
  returnDays: '14',
  mfrWarrantyMonths: '',
  categoryId: '',
  orderNumber: '',
  orderUrl: '',
  notes: '',
};
const SAVED = { ...BLANK, purchaseDate: '2024-03-10', product: 'Toaster', amount: '49.90' };
const TOOLS = '00000000-0000-4000-8000-000000000005';

/** Stores a draft as format 1 did, beside a receipt of the same id if `receipt` is given, and opens it. */
async function upgraded(parts, receipt?: 'live' | 'deleted') {
  const draft = {
    id: 'id',
    savedHashes: null,
    source: 'pdf',
    hasContent: true,
    pages: [file('a')],
    reading: 'settled',
    initialTexts: BLANK,
    decided: [],
    evidence: {},
    invoices: [],
    seller: {},
    sellerLeftOut: [],
    ...parts,
  };
  const connection = await openDatabaseAsync(DATABASE_NAME);
  await connection.execAsync(`${FORMAT_1}; PRAGMA user_version = 1`);
  await connection.runAsync('INSERT INTO drafts VALUES (?, ?, 1)', ['id', JSON.stringify(draft)]);
  if (receipt) {
    await connection.runAsync(
      `INSERT INTO receipts (id, product, product_folded, amount, currency, purchase_date, mfr_warranty_months,
         return_days, statutory_months, notes, archived, sub_totals, source, created_at, updated_at, updated_by, deleted, queued)
       VALUES ('id', 'Toaster', 'toaster', 3990, 'EUR', '2024-03-10', 0, 14, 24, '', 0, '[]', 'manual', 1, 1, 'phone', ?, 0)`,
      [Number(receipt === 'deleted')],
    );
  }
  await connection.closeAsync();
  return readDb(async (db) => {
    const stored = await findDraft(db, 'id');
    return stored && openDraft(db, stored);
  });
}

test('a new one keeps its texts, marks, offers, ticks and what was typed', async () => {
  const texts = {
    ...SAVED,
    merchant: 'Lindner',
    amount: '30,00',
    product: '',
    categoryId: TOOLS,
    notes: 'Gift',
  };
  const { form } = await upgraded({
    texts,
    decided: ['product', 'notes'],
    evidence: {
      merchant: { detected: 'Lindner', offers: [] },
      purchaseDate: { detected: '2024-03-10', doubtful: true, offers: ['2024-03-10', '2024-10-03'] },
      amount: { offers: [] },
      product: { offers: ['Toaster'] },
    },
    invoices: [
      { amount: 1250, number: 'A', leftOut: true },
      { amount: 3000, number: 'B', leftOut: false },
    ],
    printedName: 'Lindner',
    seller: { address: 'Ringstr. 4', phone: '0341 123456' },
    sellerLeftOut: ['phone'],
  });
  expect(form.texts).toEqual({ ...texts, amount: '30.00', statutoryMonths: '24' });
  expect(form.toCheck).toEqual(['purchaseDate']);
  expect(form.fields.purchaseDate.offers).toEqual(['2024-10-03']);

  await saveDraft('id');
  const saved = await readDb((db) => findReceipt(db, 'id'));
  expect(saved.seller.details).toEqual({ address: 'Ringstr. 4' });
  expect(saved.subTotals).toMatchObject([
    { amount: 1250, number: 'A', leftOut: true },
    { amount: 3000, number: 'B', leftOut: false },
  ]);
});

test("a link's keeps its link, its placeholders and the guessed order number", async () => {
  const texts = {
    ...BLANK,
    merchant: 'Shop',
    purchaseDate: '2024-03-10',
    orderUrl: 'https://shop.example/o/1',
  };
  const evidence = { orderNumber: { offers: ['A-1'] } };
  const { form } = await upgraded({
    source: 'link',
    pages: [],
    texts,
    initialTexts: texts,
    decided: ['merchant'],
    evidence,
  });
  expect(form.texts).toMatchObject(texts);
  expect(form.fields).toMatchObject({
    purchaseDate: { origin: 'default' },
    orderNumber: { offers: ['A-1'] },
  });
});

const EDIT = {
  savedHashes: [],
  pages: [],
  initialTexts: SAVED,
  texts: { ...SAVED, notes: 'Gift' },
  decided: Object.keys(SAVED),
};

test('an edit holds only what was changed', async () => {
  expect((await upgraded(EDIT, 'live')).form.texts).toMatchObject({ notes: 'Gift', amount: '39.90' });
});

test('the edit of a deleted receipt is gone', async () => {
  expect(await upgraded(EDIT, 'deleted')).toBeNull();
});

test('unless it holds a page that exists nowhere else', async () => {
  const { draft, form } = await upgraded(
    { ...EDIT, savedHashes: ['a'], pages: [file('a'), file('b')] },
    'deleted',
  );
  expect(draft).toMatchObject({ savedHashes: null, pages: [{ id: 'b' }] });
  expect(form.texts).toMatchObject(EDIT.texts);
});
