import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { proposeForName } from '@/src/features/merchants/data/merchantMatching';
import { findReceipt } from '@/src/features/receipts/data/receiptStore';
import { readDb } from '@/src/infrastructure/database/database';
import { today } from '@/src/utils/calendar';
import { launchApp, press } from '@/test/support/app';
import { capture, holdings, inReview, save, textIn, type } from '@/test/support/review';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { placeFile, willPickDocuments, willPickPhotos, willShoot } from '@/test/support/standIns/capture';

import { addFiles } from '../data/draftPages';
import { startLinkDraft } from '../data/draftBeginning';
import { findDraft } from '../data/draftStore';
import { found, invoice as invoiceOf, readingOf } from '../domain/testing/drafts';
import { pdf, photo, readerFinds, readerGives, SLIP } from '../testing/samples';

const TOOLS = '00000000-0000-4000-8000-000000000005';
const receiptOf = (id) => readDb((db) => findReceipt(db, id));
const toggle = async (name) => {
  const box = await screen.findByRole('checkbox', { name });
  await act(async () => fireEvent.press(box));
};

let first, second, invoice, read;
beforeAll(async () => {
  jest.useRealTimers();
  [first, second, invoice] = [await photo(1), await photo(2), pdf(2)];
});
beforeEach(() => {
  read = readerFinds();
});
afterEach(() => jest.restoreAllMocks());

/** Opens Review on a new draft of these files. */
async function review(...sources) {
  const id = randomUUID();
  await addFiles(
    { draftId: id },
    sources.map((source) => placeFile(source)),
  );
  return { id, app: await launchApp(`/review?draft=${id}`) };
}

describe('reading', () => {
  test('shows its progress, and cancelling keeps what was read', async () => {
    read.mockImplementationOnce((_pages, { onProgress, stop }) => {
      onProgress(2, 2);
      const partly = {
        ...readingOf(invoiceOf({ merchant: SLIP.merchant })),
        unread: [{ page: 1, cause: 'stopped' }],
      };
      return new Promise((resolve) => stop.addEventListener('abort', () => resolve(partly)));
    });
    await review(invoice);
    await screen.findByText('Reading page 2 of 2');
    await press('Cancel');
    await screen.findByText(/^Reading was cancelled. Page 2 was not read/);
    expect(textIn('Merchant')).toBe('Elektro Lindner');
    expect(textIn('Amount')).toBe('');

    await press('Read again');
    await screen.findByDisplayValue('49.90');
  });

  test.each([
    ['finds nothing', () => readerFinds({})],
    ['fails', () => read.mockRejectedValue(new Error('The engine is missing'))],
  ])('that %s opens the empty editor, where the date is one tap away', async (_outcome, prepare) => {
    prepare();
    const { id } = await review(first);
    await screen.findByText("Couldn't read this, please fill in");
    await press('Save');
    await screen.findByText('Enter a merchant or a product.');
    expect(screen.getByText('Choose the purchase date.')).toBeOnTheScreen();

    await type('Product', 'Toaster');
    await press('Today');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
    await save();
    expect(await receiptOf(id)).toMatchObject({
      purchaseDate: today(),
      amount: null,
      pages: [{ kind: 'image' }],
    });
  });

  test('again, after a page was added, leaves what the user typed', async () => {
    await review(first);
    await type('Amount', '45,00');
    readerFinds({ ...SLIP, product: found('Toaster T2') });
    willPickPhotos(second);
    await press('Add page');
    await press(/^Choose photo/);
    await screen.findByDisplayValue('Toaster T2');
    expect(textIn('Amount')).toBe('45,00');
  });
});

test('marks go once the user changes the field, and a runner-up is one tap away', async () => {
  const place = { page: 0, frame: { left: 0.5, top: 0.5, width: 0.2, height: 0.05 } };
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale: 1 });
  readerFinds({ ...SLIP, amount: found(4990, { doubtful: true, runnersUp: [4190], place }) });
  await review(first);
  await screen.findByText('check this');
  expect(screen.getAllByText('detected')).toHaveLength(2);

  fireEvent(screen.getByLabelText('Amount'), 'focus');
  await screen.findByRole('button', { name: 'Amount on the page. Enlarge' });
  await press('41.90');
  await type('Merchant', 'Lindner');
  expect(textIn('Amount')).toBe('41.90');
  expect(screen.queryByText('check this')).toBeNull();
  expect(screen.getAllByText('detected')).toHaveLength(1);
});

test('an invoice can be left out of the sum', async () => {
  readerGives(readingOf(...[1250, 3000, 500].map((amount) => invoiceOf({ ...SLIP, amount: found(amount) }))));
  const { id } = await review(invoice);
  await screen.findByText('3 invoices found, total summed');
  await toggle('Invoice 3, €5.00');
  await screen.findByText('3 invoices found, 2 in the total');
  await save();
  expect(await receiptOf(id)).toMatchObject({
    amount: 4250,
    subTotals: [
      { amount: 1250, leftOut: false },
      { amount: 3000, leftOut: false },
      { amount: 500, leftOut: true },
    ],
  });
});

test("the seller's details fill the merchant's empty fields, except those left out", async () => {
  await seedMerchant('Elektro Lindner', { email: 'mine@lindner.example' });
  readerFinds(SLIP, {
    seller: { address: 'Ringstr. 4', phone: '0341 123456', email: 'info@lindner.example' },
  });
  await review(first);
  await toggle('Phone, 0341 123456');
  await save();
  expect(await readDb((db) => proposeForName(db, 'Elektro Lindner'))).toMatchObject({
    address: 'Ringstr. 4',
    phone: null,
    email: 'mine@lindner.example',
  });
});

test('a saved merchant is suggested, and brings its category and return window', async () => {
  await seedReceipt({
    merchantId: await seedMerchant('Bauhof Krause'),
    categoryId: TOOLS,
    returnDays: 30,
    origins: { categoryId: 'typed', returnDays: 'typed' },
  });
  await launchApp();
  await capture('Enter by hand');
  await type('Merchant', 'kra');
  await press('Bauhof Krause');
  await screen.findByRole('button', { name: 'Category, DIY & garden' });
  expect([textIn('Merchant'), textIn('Return window in days')]).toEqual(['Bauhof Krause', '30']);
});

test("a link's order number is offered, and its invoice later fills the empty fields", async () => {
  const id = await startLinkDraft({
    url: 'https://shop.example/o/A-1001',
    merchant: 'Shop',
    orderNumber: 'A-1001',
  });
  await launchApp(`/review?draft=${id}`);
  await inReview();
  expect(textIn('Order number')).toBe('');
  await press('A-1001');
  await save();

  willPickDocuments(invoice);
  await press(/^Attach invoice/);
  await press(/^Import PDF/);
  await screen.findByDisplayValue('49.90');
  await save();
  expect(await receiptOf(id)).toMatchObject({
    purchaseDate: '2024-03-12',
    orderNumber: 'A-1001',
    amount: 4990,
    pages: [{ kind: 'pdf' }],
  });
});

test('a double tap on Save saves once', async () => {
  await review(first);
  const button = await screen.findByRole('button', { name: 'Save' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(button)));
  await screen.findByRole('heading', { name: 'Receipt' });
  expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
});

test('a save beyond the free limit keeps the draft and offers Unlock', async () => {
  for (let count = 0; count < 20; count++) await seedReceipt();
  const { app } = await review(first);
  await press('Save');
  await press('Unlock');
  expect(app.getPathname()).toBe('/unlock');
  expect(await holdings()).toEqual({ receipts: 20, drafts: 1, files: 1 });
});

test('the draft is offered after a restart, with what was typed', async () => {
  const { app } = await review(first);
  await type('Notes', 'Gift for Mia');
  app.unmount();

  await launchApp();
  await press('Continue Elektro Lindner');
  await screen.findByDisplayValue('Gift for Mia');
  expect(read).toHaveBeenCalledTimes(1);
});

test('Back and Cancel ask, then discard the draft and its files', async () => {
  const { app } = await review(first);
  await press('Back');
  await press('Keep');
  expect(await holdings()).toEqual({ receipts: 0, drafts: 1, files: 1 });

  await press('Cancel');
  await press('Discard');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(await holdings()).toEqual({ receipts: 0, drafts: 0, files: 0 });
});

describe("a saved receipt's pages", () => {
  async function saveAndEdit() {
    const { id } = await review(first, second);
    await save();
    await press('Edit');
    await press('Edit pages');
    return { id, before: (await receiptOf(id)).pages };
  }

  test('can be reordered and retaken', async () => {
    const { id, before } = await saveAndEdit();
    await press('Move down: Page 1');
    await waitFor(async () => expect((await readDb((db) => findDraft(db, id))).pages[1]).toEqual(before[0]));
    willShoot(second);
    await press('Retake: Page 2');
    await press('Take photo');
    await screen.findByRole('heading', { name: 'Edit receipt' });
    await save();

    const { pages } = await receiptOf(id);
    expect(pages[0]).toEqual(before[1]);
    expect(pages[1].id).not.toBe(before[0].id);
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 2 });
  });

  test('stay when an edit that removed one is discarded', async () => {
    const { id, before } = await saveAndEdit();
    await press('Remove: Page 2');
    await press('Remove');
    await waitFor(() => expect(screen.queryByText('Page 2')).toBeNull());
    await press('Done');
    await press('Cancel');
    await press('Discard');
    await screen.findByRole('heading', { name: 'Receipt' });

    expect((await receiptOf(id)).pages).toEqual(before);
    expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 2 });
  });
});
