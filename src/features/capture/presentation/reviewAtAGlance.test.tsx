import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { launchApp, press } from '@/test/support/app';
import { holdings, save, textIn, type } from '@/test/support/review';
import { seedMerchant, seedPage, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { putDraft } from '../data/draftStore';
import { newDraft, withPages } from '../domain/draft';
import { found, invoice, item, readingOf } from '../domain/testing/drafts';
import { readerGives, SLIP } from '../testing/samples';

const receiptOf = (id) => readDb((db) => findReceipt(db, id));
const slip = (fields = {}, rest = {}) => readingOf(invoice({ ...SLIP, ...fields }, rest));
const tap = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
};
const sheetIsGone = () => waitFor(() => expect(screen.queryByRole('button', { name: 'Close' })).toBeNull());

afterEach(() => jest.restoreAllMocks());

/** Opens Review on a file for which the reader gives `result`. */
async function review(result) {
  const read = readerGives(result);
  const draft = withPages(newDraft(randomUUID(), 'photo'), [await seedPage('slip', 'application/pdf', 2)]);
  await writeDb(['drafts'], (db) => putDraft(db, draft));
  const app = await launchApp(`/review?draft=${draft.id}`);
  await screen.findByLabelText('Amount');
  return { id: draft.id, app, read };
}

test('it leads with what to check, and shows the sentence that a period was read from', async () => {
  const sentence = 'Returns within 30 days, sale goods within 14.';
  await review(slip({ returnDays: found(14, { doubtful: true, runnersUp: [30], sentence }) }));
  await press('1 thing to check: Return window in days');
  expect(screen.getByText(sentence)).toBeOnTheScreen();
  await press('Looks right');
  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
});

test.each([
  ['refund', /looks like a refund slip/],
  ['gift', /looks like a gift receipt/],
])('a %s slip says what it looks like', async (looksLike, text) => {
  await review(slip({ amount: undefined }, { looksLike }));
  expect(screen.getByText(text)).toBeOnTheScreen();
  await press('Looks right');
  expect(screen.getByText('Nothing to check')).toBeOnTheScreen();
});

test('an unread page is named and marks the amount, until it is read again', async () => {
  const { read } = await review({ ...slip(), unread: [{ page: 1, cause: 'page' }] });
  expect(screen.getByText(/^Page 2 was not read/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 thing to check: Amount' })).toBeOnTheScreen();
  read.mockResolvedValue(slip());
  await press('Read again');
  await screen.findByText('Nothing to check');
});

test('an engine that did not start is not blamed on the receipt', async () => {
  await review({ ...readingOf(), unread: [0, 1].map((page) => ({ page, cause: 'engine' })) });
  expect(screen.queryByText("Couldn't read this, please fill in")).toBeNull();
  expect(screen.getByRole('button', { name: 'Read again' })).toBeOnTheScreen();
});

test('one tap saves different purchases separately', async () => {
  const other = invoice({ ...SLIP, merchant: found('Papeterie Sommer') });
  const { app } = await review(readingOf(invoice(SLIP), other));
  await press('Save as 2 receipts');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(await holdings()).toEqual({ receipts: 2, drafts: 0, files: 2 });
});

test("the currency picker puts the receipt's and the recent ones first, and is searched", async () => {
  await seedReceipt({ currency: 'SEK' });
  await review(slip({ currency: found('CHF') }));
  await press('Currency, CHF');
  const listed = () =>
    screen.queryAllByRole('radio').map(({ props }) => props.accessibilityLabel.slice(0, 3));
  await waitFor(() => expect(listed().slice(0, 2)).toEqual(['CHF', 'SEK']));
  await type('Search currencies', 'EUT');
  expect(screen.getByText('No currency has this name or code.')).toBeOnTheScreen();
  await type('Search currencies', 'yen');
  await tap('radio', /^JPY/);
  await sheetIsGone();
  await press('Save');
  await screen.findByText('This currency has no cents. Enter a whole amount.');
});

test('an item becomes the product with one tap, and is edited in the folded table', async () => {
  const items = [item('Washer', 3000), item('Dryer', 1990, { warrantyMonths: 60 })];
  const { id } = await review(slip({ product: found('Washer') }, { items }));
  await press('Dryer');
  expect([textIn('Product'), textIn('Manufacturer warranty in months')]).toEqual(['Dryer', '60']);

  expect(screen.queryByRole('button', { name: /^Edit: / })).toBeNull();
  await press('Items, 2');
  await press(/^Edit: Washer/);
  await type('Price', '12abc');
  await press('Done');
  await screen.findByText('Enter an amount such as 49.90.');
  await type('Price', '29,99');
  await type('Serial number or IMEI', 'WM814');
  await press('Done');
  await sheetIsGone();
  await save();
  expect((await receiptOf(id)).items).toEqual([
    item('Washer', 2999, { serial: 'WM814', warrantyMonths: 0 }),
    items[1],
  ]);
});

test('a meal is offered no deadlines', async () => {
  const { id } = await review(slip({}, { consumable: true }));
  await press('No deadlines');
  await save();
  expect(await receiptOf(id)).toMatchObject({ returnDays: 0, statutoryMonths: 0, consumable: true });
});

test('the return window can count from the delivery, and the statutory months can be corrected', async () => {
  const { id } = await review(slip({}, { deliveryDate: '2024-03-15' }));
  await tap('checkbox', /^Count from delivery on .*, \+3 days$/);
  await press('Change 24 months');
  await type('Statutory warranty in months', '12');
  await save();
  expect(await receiptOf(id)).toMatchObject({ returnDays: 17, statutoryMonths: 12 });
});

test('a near name is suggested, and the typed one is kept', async () => {
  await seedReceipt({ merchantId: await seedMerchant('Müller GmbH') });
  const { id } = await review(slip());
  await type('Merchant', 'Mueller AG');
  await screen.findByRole('button', { name: 'Müller GmbH' });
  await save();
  expect((await receiptOf(id)).merchantName).toBe('Mueller AG');
});

test("a marketplace's order shows both parties", async () => {
  await review(slip({}, { marketplace: 'eBay' }));
  expect(screen.getByText('eBay, sold by Elektro Lindner')).toBeOnTheScreen();
});

test('a file that was saved meanwhile is asked about at Save', async () => {
  await review(slip());
  await act(async () => void (await seedReceipt({ pages: [await seedPage('slip')] })));
  await press('Save');
  await press('Save anyway');
  await screen.findByRole('heading', { name: 'Receipt' });
  expect(await holdings()).toMatchObject({ receipts: 2, drafts: 0 });
});

test('on a full disk nothing that was typed is lost, and Save works once there is room', async () => {
  const { id } = await review(slip());
  device.beforeStatement = (sql) => {
    if (/^(insert|update)/i.test(sql)) throw new Error('database or disk is full');
  };
  await type('Notes', 'Gift for Mia');
  await press('Save');
  await screen.findByText(/out of storage/);
  device.beforeStatement = () => {};
  await save();
  expect((await receiptOf(id)).notes).toBe('Gift for Mia');
});
