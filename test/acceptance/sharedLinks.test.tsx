import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { cleanupAsync } from '@testing-library/react-native/pure';
import { getStringAsync } from 'expo-clipboard';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';
import { listDrafts } from '@/src/features/capture/data/draftStore';
import { openDraft } from '@/src/features/capture/data/openDraft';
import { addToInbox, beginNextShare } from '@/src/features/intake/data/inbox';
import { readDb } from '@/src/infrastructure/database/database';
import { attachments, receipts } from '@/src/infrastructure/database/schema';
import { today } from '@/src/utils/calendar';
import { launchApp, press } from '@/test/support/app';
import { fixturePath } from '@/test/support/fixtures';
import { capture, holdings, inReview, save, textIn, type } from '@/test/support/review';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { placeFile, willPickDocuments } from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';
import { pdfShowing } from '@/test/support/standIns/reading';
import { incoming } from '@/test/support/standIns/sharing';

const SHARE_SHEET = 'receiptkeeper://expo-sharing';
const ORDER = 'https://www.lampen-muster.de/bestellungen/88120?key=a%26b';
const link = (value = ORDER) => ({ value, shareType: 'url', mimeType: 'text/html' });

/** The system opens the running app with an address. The router must be left where it is. */
const openWith = (path) => act(async () => expect(redirectSystemPath({ path, initial: false })).toBeNull());

/** The test router keeps only an address's path, so the redirect that comes first on a phone is made here. */
const launchWith = (path) => launchApp(redirectSystemPath({ path, initial: true }));

function share(...payloads) {
  incoming.payloads = payloads;
  return openWith(SHARE_SHEET);
}

async function restart() {
  await cleanupAsync();
  return launchApp();
}

const draftTexts = () =>
  readDb(async (db) =>
    Promise.all((await listDrafts(db)).map(async ({ draft }) => (await openDraft(db, draft)).form.texts)),
  );

test('acceptance check 9: a shared order link opens Review with the link and today’s date', async () => {
  incoming.payloads = [link()];
  await launchWith(SHARE_SHEET);
  await inReview();
  expect(textIn('Order link')).toBe(ORDER);
  expect(textIn('Merchant')).toBe('Lampen Muster');
  for (const label of ['Product', 'Amount', 'Order number']) expect(textIn(label)).toBe('');
  expect(await draftTexts()).toMatchObject([{ purchaseDate: today() }]);
  expect(incoming.payloads).toEqual([]);

  await press('88120');
  expect(textIn('Order number')).toBe('88120');
  await save();
  expect(await holdings()).toMatchObject({ receipts: 1, drafts: 0 });
});

test('a share opens over another draft, once, and prefers the saved merchant with that website', async () => {
  await seedMerchant('Lichthaus am Markt', { website: 'lampen-muster.de' });
  await launchApp();
  await capture('Enter by hand');
  await type('Product', 'Half typed');
  await share({ value: 'Meine Bestellung', shareType: 'text' }, link());
  await openWith(SHARE_SHEET);
  await screen.findByDisplayValue('Lichthaus am Markt');
  await share(link());
  await waitFor(() => expect(incoming.payloads).toEqual([]));

  await save();
  await press('Back');
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
  expect(await holdings()).toMatchObject({ receipts: 1, drafts: 1 });
});

test('at the free limit a share waits through Unlock', async () => {
  for (let count = 0; count < 20; count++) await seedReceipt();
  await launchApp();
  await share(link());
  await press(/^Buy/);
  await inReview();
  expect(textIn('Order link')).toBe(ORDER);
  await save();
  expect(await holdings()).toMatchObject({ receipts: 21, drafts: 0 });
});

test('a saved link gets "Already saved", whatever its tracking, and the question outlasts a kill', async () => {
  const id = await seedReceipt({ orderUrl: ORDER });
  await launchApp();
  await share(link(`${ORDER}&utm_source=mail`));
  await screen.findByText('Already saved');
  const app = await restart();
  await press('Open');
  await waitFor(() => expect(app.getPathnameWithParams()).toBe(`/receipt?id=${id}`));

  await share(link());
  await press('Save anyway');
  await inReview();
  expect(await holdings()).toMatchObject({ drafts: 1 });
});

test('a share that was stored but not yet cleared when the app ended is handled once', async () => {
  await addToInbox({ text: 'tel:123' });
  incoming.payloads = [link('tel:123')];
  await launchApp();
  await screen.findByText(/^Only web links can be saved/);
  await press('OK');
  expect(screen.queryByText('Nothing was added')).toBeNull();
  expect(await beginNextShare()).toBeNull();
});

test('a share that cannot be stored stays with the system until it can', async () => {
  await launchApp();
  device.beforeStatement = (sql) => {
    if (sql.includes('into "local_values"')) throw new Error('database or disk is full');
  };
  await share(link());
  await screen.findByText(/out of storage/);
  await press('OK');
  device.beforeStatement = () => {};
  await openWith(SHARE_SHEET);
  await inReview();
  expect(textIn('Order link')).toBe(ORDER);
});

test('a share that has brought the app down three times is given up', async () => {
  await addToInbox({ text: ORDER });
  for (let attempt = 0; attempt < 3; attempt++) await beginNextShare();
  await launchApp();
  await screen.findByText('Nothing was added');
  expect(await holdings()).toMatchObject({ drafts: 0 });
});

test('a PDF opened from mail is read, and only the system’s own copy is removed', async () => {
  fs.mkdirSync(join(device.root, 'cache/Documents/Inbox'), { recursive: true });
  const copy = placeFile(fixturePath('two-invoices.pdf'), 'cache/Documents/Inbox/Rechnung März.pdf');
  await launchWith(copy.uri);
  await screen.findByDisplayValue('42.50');
  expect(fs.existsSync(fileURLToPath(copy.uri))).toBe(false);
  await save();

  const original = placeFile(fixturePath('two-invoices.pdf'));
  await share(link('Subject'), { value: original.uri, shareType: 'file' });
  await screen.findByText('Already saved');
  await press('Open');
  expect(fs.existsSync(fileURLToPath(original.uri))).toBe(true);
});

test('a shared file that does not open is refused as a picked one is', async () => {
  await launchApp();
  await openWith(placeFile(fixturePath('locked.pdf')).uri);
  await screen.findByText("This PDF can't be opened");
  expect(await holdings()).toEqual({ receipts: 0, drafts: 0, files: 0 });
});

test('"Paste a link" explains a text without a link, and takes one from the clipboard', async () => {
  await launchApp();
  await capture('Paste a link');
  await type('Link or text of the order', 'Rechnung.pdf');
  await press('Continue');
  expect(screen.getByText(/^There is no web link/)).toBeOnTheScreen();

  getStringAsync.mockResolvedValueOnce(`Danke! ${ORDER}`);
  await press('Paste');
  expect(screen.getByText('Lampen Muster')).toBeOnTheScreen();
  await press('Continue');
  await inReview();
  expect(textIn('Order link')).toBe(ORDER);
});

test('the app’s own share address keeps the escapes of a link', async () => {
  await launchWith(`receiptkeeper://share?text=${encodeURIComponent(ORDER)}`);
  await inReview();
  expect(textIn('Order link')).toBe(ORDER);
});

const CONFIRMATION = [
  'Lampen Muster GmbH',
  'Vielen Dank für Ihre Bestellung',
  'Bestellnummer 88120',
  'Bestelldatum 14.03.2025',
  'Stehlampe Luna  89,90 €',
  'Versand  4,90 €',
  'Gesamtbetrag  94,80 €',
].join('\n');
const text = (value) => ({ value, shareType: 'text' });

test('a shared text is read like a page, kept as the original, and known when it comes again', async () => {
  await launchApp();
  await share(text(CONFIRMATION));
  await screen.findByDisplayValue('94.80');
  expect(['Merchant', 'Product', 'Order number'].map(textIn)).toEqual([
    'Lampen Muster',
    'Stehlampe Luna',
    '88120',
  ]);
  await save();
  expect(await readDb((db) => db.select().from(receipts))).toMatchObject([{ purchaseDate: '2025-03-14' }]);
  const [{ localPath }] = await readDb((db) => db.select().from(attachments));
  expect(fs.readFileSync(join(device.root, 'documents', localPath), 'utf8')).toBe(CONFIRMATION);

  for (const again of [text(CONFIRMATION), link('https://lampen-muster.de/konto?order_id=88120')]) {
    await share(again);
    await screen.findByText('Already saved');
    await press('Cancel');
  }
  expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
});

test('a product’s title fills the product, and its make does not replace the link’s shop', async () => {
  await launchApp();
  await share(text('Sony Kopfhörer XM5 | Lampen Muster'), link('https://www.lampen-muster.de/p/17'));
  await inReview();
  expect(['Merchant', 'Product'].map(textIn)).toEqual(['Lampen Muster', 'Sony Kopfhörer XM5']);
  expect(await holdings()).toMatchObject({ files: 1 });
});

test('an invoice with the order number of a saved link offers to attach itself there', async () => {
  await launchApp();
  await share(link());
  await inReview();
  await save();
  await press('Back');

  willPickDocuments({ name: 'invoice.pdf', bytes: pdfShowing(CONFIRMATION) });
  await capture('Import PDF');
  await press('Attach it there');
  await screen.findByDisplayValue(ORDER);
  await screen.findByDisplayValue('94.80');
  await save();
  expect(await readDb((db) => db.select().from(receipts))).toMatchObject([
    { orderUrl: ORDER, amount: 9480, purchaseDate: '2025-03-14' },
  ]);
  expect(await holdings()).toEqual({ receipts: 1, drafts: 0, files: 1 });
});

test('at the free limit a link is listed at once', async () => {
  for (let count = 0; count < 20; count++) await seedReceipt();
  await launchApp();
  await share(link());
  await screen.findByRole('button', { name: /^Buy/ });
  await press('Back');
  await press('Continue Lampen Muster');
  await screen.findByDisplayValue(ORDER);
});

test('several shared files become a pile, and the system’s copies go once they are stored', async () => {
  fs.mkdirSync(join(device.root, 'cache/Documents/Inbox'), { recursive: true });
  const copies = ['invoice.pdf', 'slip.jpg'].map((name) =>
    placeFile(fixturePath(name), `cache/Documents/Inbox/${name}`),
  );
  await launchApp();
  await share(...copies.map(({ uri }) => ({ value: uri, shareType: 'file' })));
  await screen.findByRole('heading', { name: '2 new receipts' }, { timeout: 20_000 });
  expect(copies.filter(({ uri }) => fs.existsSync(fileURLToPath(uri)))).toEqual([]);
});
