import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { writeDb } from '@/src/infrastructure/database/database';
import { launchApp, press } from '@/test/support/app';
import { seedMerchant, seedPage, seedReceipt } from '@/test/support/seed';
import { sharedFiles } from '@/test/support/standIns/sharing';

jest.mock('@/components/useToday', () => ({ useToday: () => '2024-03-15' }));

const item = (name, values = {}) => ({ name, amount: null, serial: null, warrantyMonths: null, ...values });
const ITEMS = [
  item('Kabel', { amount: 990 }),
  item('Kamera %{date}', { amount: 40000, serial: 'SN-77', warrantyMonths: 60 }),
];

async function openDetail(content, language = null) {
  const id = await seedReceipt(content);
  await writeDb([], (db) => putTranscript(db, id, { text: '', items: [], language }));
  await launchApp(`/receipt?id=${id}`);
}

async function choose(name) {
  const option = await screen.findByRole('radio', { name });
  await act(async () => void fireEvent.press(option));
}

async function composed(button = 'Open in mail app') {
  composeAsync.mockClear();
  await press(button);
  await waitFor(() => expect(composeAsync).toHaveBeenCalled());
  return composeAsync.mock.lastCall[0];
}

async function summary() {
  await press('Share summary PDF');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  return String(sharedFiles[0].content);
}

test("a claim is drafted in the receipt's language, to the seller, with the originals attached", async () => {
  await openDetail(
    {
      merchantId: await seedMerchant('Foto Linse'),
      seller: { printedName: 'Foto Linse', details: { email: 'post@foto-linse.de' } },
      product: 'Kamera %{date}',
      items: ITEMS,
      orderNumber: 'A-1',
      orderUrl: 'https://foto-linse.de/?token=private',
      notes: 'private',
      pages: [await seedPage('one'), await seedPage('two')],
    },
    'de',
  );
  await press('Make a claim');
  await choose('Warranty, Until 10 Mar 2029');
  const { recipients, subject, body, attachments } = await composed();

  expect(recipients).toEqual(['post@foto-linse.de']);
  expect(subject).toBe('Reklamation: Kamera %{date} – Bestellung A-1 vom 10. März 2024');
  expect(body).toContain(
    [
      'Produkt: Kamera %{date}',
      'Seriennummer: SN-77',
      'Betrag: 400,00\u00a0€',
      'Kaufdatum: 10. März 2024',
      'Bestellnummer: A-1',
      'Herstellergarantie bis: 10. März 2029',
      'Gesetzliche Gewährleistung bis: 10. März 2026',
    ].join('\n'),
  );
  expect(body).not.toMatch(/private|Kabel|Rückgabe/);
  const paths = attachments.map((uri) => fileURLToPath(uri));
  expect(paths.map((path) => readFileSync(path, 'utf8'))).toEqual(['one', 'two']);
  expect(basename(paths[1])).toMatch(/^2024-03-10 Foto Linse .* - Seite 2\.jpg$/);
});

test('a return comes first while it runs, and can be for the whole purchase', async () => {
  await openDetail({ product: 'Kabel', items: ITEMS, amount: 40990 });
  await press('Make a claim');
  await screen.findByText(/^No email address is known/);
  expect((await composed()).body).toContain('Product: Kabel\nAmount: €9.90');

  await press('Item, Kabel');
  await choose('The whole purchase');
  await screen.findByRole('button', { name: 'Item, The whole purchase' });
  const { recipients, subject, body } = await composed();
  expect([recipients, subject]).toEqual([[], 'Return – My purchase of 10 Mar 2024']);
  expect(body).toMatch(/Kabel\n.*Kamera.*\n.*SN-77\nAmount: €409.90\n.*\nReturn period until: 24 Mar 2024\n/);
  expect(body).not.toContain('attached');
});

test('a deadline that has passed is shown, and left out of the mail', async () => {
  await openDetail({ purchaseDate: '2020-01-01' });
  await press('Make a claim');
  expect(await screen.findByRole('radio', { name: 'Warranty, Ended on 1 Jan 2022' })).toBeChecked();
  expect((await composed()).body).not.toMatch(/until|2022/);
});

test("a receipt's only item brings its serial number and its own warranty", async () => {
  await openDetail({ product: 'My camera', items: [ITEMS[1]] });
  await press('Make a claim');
  await choose('Warranty, Until 10 Mar 2029');
  expect((await composed()).body).toContain('Product: My camera\nSerial number: SN-77');
});

test("a marketplace order's claim and summary name the seller, with the seller's details", async () => {
  await openDetail({
    merchantId: await seedMerchant('eBay', { email: 'help@ebay.de', phone: '030 5550100' }),
    seller: { printedName: 'Foto Linse', details: { email: 'post@foto-linse.de' } },
  });
  const html = await summary();
  expect(html).toMatch(/eBay, sold by Foto Linse.*\n.*post@foto-linse\.de/);
  expect(html).not.toMatch(/help@|5550100/);

  await press('Make a claim');
  expect(await composed()).toMatchObject({
    recipients: ['post@foto-linse.de'],
    body: expect.stringContaining('Ordered through: eBay'),
  });
});

test('without a mail account, the claim goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  isAvailableAsync.mockResolvedValueOnce(false);
  await openDetail({ pages: [await seedPage('one')] });
  await press('Make a claim');
  await press('Open in mail app');
  await screen.findByText(/^No mail account is set up/);
  const [{ message, url }] = share.mock.lastCall;
  expect(message).toContain('Product: Toaster');
  expect(readFileSync(fileURLToPath(url), 'utf8')).toBe('one');
});

test('a damaged original is named, and the claim can go without it', async () => {
  await openDetail({ pages: [{ ...(await seedPage('one')), sha256: '0'.repeat(64) }] });
  await press('Make a claim');
  await press('Open in mail app');
  const { attachments, body } = await composed('Continue without the original');
  expect(attachments).toEqual([]);
  expect(body).not.toContain('attached');
});

test("the summary lists the invoices that count, the serial number and no other branch's address", async () => {
  const merchantId = await seedMerchant('Lidl');
  const details = { address: 'Anger 18, 07545 Gera', website: 'www.lidl.de' };
  await seedReceipt({ merchantId, seller: { printedName: 'Lidl', details } });
  await openDetail({
    merchantId,
    items: ITEMS,
    amount: 4250,
    subTotals: [
      { amount: 1250, number: 'R-1', leftOut: false },
      { amount: 777, leftOut: true },
      { amount: 3000, leftOut: false },
    ],
  });
  const html = await summary();
  expect(html).toMatch(/Invoice R-1.*€12.50.*\n.*Invoice 3.*€30.00.*\n.*€42.50/);
  expect(html).toContain('Kamera %{date}: SN-77');
  expect(html).toContain('www.lidl.de');
  expect(html).not.toMatch(/7\.77|Gera/);
});

test("the summary shows a shared text as text, without its links' tokens", async () => {
  const text = 'Thanks <b>Ann</b>\nhttps://shop.example/order?token=private';
  await openDetail({ pages: [{ ...(await seedPage(text, 'text/plain')), kind: 'text' }] });
  expect(await summary()).toContain('Thanks &lt;b&gt;Ann&lt;/b&gt;\nhttps://shop.example</p>');
});
