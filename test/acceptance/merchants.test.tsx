import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';

import { proposeMerchant } from '@/src/features/merchants/data/merchantMatching';
import { findMerchant, listMerchantNames } from '@/src/features/merchants/data/merchantStore';
import { setArchived } from '@/src/features/receipts/data/receiptChanges';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { writeLocalValue } from '@/src/infrastructure/database/localValues';
import { localeFor } from '@/src/infrastructure/localization/locale';
import { plusDays, today } from '@/src/utils/calendar';
import { launchApp, press } from '@/test/support/app';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

const button = (name) => screen.queryByRole('button', { name });
const stored = (id) => readDb((db) => findMerchant(db, id));
const type = async (label, text) => {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
};

async function openPage(name) {
  const app = await launchApp('/merchants');
  await press(new RegExp(`^${name},`));
  await screen.findByText('Contact');
  return app;
}

async function expectOpened(url) {
  await waitFor(() => expect(Linking.openURL).toHaveBeenLastCalledWith(url));
}

test('acceptance check 7: a merchant with a phone but no email can be called and not written to', async () => {
  await seedMerchant('Elektro Muster', { phone: '+49 (0)341 / 55 66-77' });
  await openPage('Elektro Muster');
  await press('Call');
  await expectOpened('tel:+49341556677');
  for (const action of ['Write', 'Open map', 'Website']) expect(button(action)).toBeNull();
});

test("the map is the platform's own, and a website needs no scheme", async () => {
  await seedMerchant('Café', { address: "12 rue de l'Été\nParis (3e) & Co", website: 'www.café.example.fr' });
  await openPage('Café');
  await press('Open map');
  const query = '12%20rue%20de%20l%27%C3%89t%C3%A9%2C%20Paris%20%283e%29%20%26%20Co';
  await expectOpened(Platform.select({ ios: `maps://?q=${query}`, android: `geo:0,0?q=${query}` }));
  await press('Website');
  await expectOpened('https://www.xn--caf-dma.example.fr');
});

test('a mail can start from a receipt', async () => {
  const merchantId = await seedMerchant('Muster', { email: 'info+shop@example.com' });
  await seedReceipt({ merchantId, product: 'Salz & Pfeffer 100%', orderNumber: 'A#1' });
  await openPage('Muster');
  await press('Write');
  await press('Blank email');
  await expectOpened('mailto:info%2Bshop@example.com');

  await press('Write');
  await press('Salz & Pfeffer 100%, 10 Mar 2024 · €49.90');
  await expectOpened(expect.stringContaining('?subject='));
  const mail = new URLSearchParams(Linking.openURL.mock.lastCall[0].split('?')[1]);
  expect(mail.get('subject')).toBe('Order A#1 of 10 Mar 2024');
  expect(mail.get('body')).toContain(
    'Product: Salz & Pfeffer 100%\r\nPurchase date: 10 Mar 2024\r\nOrder number: A#1',
  );
});

test('without an app for a link, the value can be copied', async () => {
  await seedMerchant('Muster', { phone: '0341 556677' });
  await openPage('Muster');
  Linking.openURL.mockRejectedValueOnce(new Error('No activity'));
  await press('Call');
  await screen.findByText('No app on this device can open this');
  await press('Copy');
  expect(setStringAsync).toHaveBeenLastCalledWith('0341 556677');
});

test('the page sums each currency, marks archived receipts and ignores their deadlines', async () => {
  const merchantId = await seedMerchant('Muster');
  await seedReceipt({ merchantId, amount: 1000, purchaseDate: today(), returnDays: 30 });
  await seedReceipt({ merchantId, amount: 700, currency: 'GBP', purchaseDate: '2020-01-01' });
  await setArchived(
    await seedReceipt({ merchantId, amount: 250, purchaseDate: today(), returnDays: 2 }),
    true,
  );
  await openPage('Muster');
  expect(screen.getByText('€12.50')).toBeOnTheScreen();
  expect(screen.getAllByText('£7.00')).toHaveLength(2);
  expect(screen.getByText('Archived')).toBeOnTheScreen();
  const end = localeFor('en').formatDate(plusDays(today(), 30));
  expect(button(`Next deadline, ${end}, Return ends, Toaster`)).toBeOnTheScreen();
  expect(button('Delete merchant')).toBeNull();
});

test('the page sums all receipts, also those past the first that it shows', async () => {
  const merchantId = await seedMerchant('Muster');
  await writeDb([], (db) => writeLocalValue(db, 'settings', { unlocked: true }));
  for (let count = 0; count < 60; count++) await seedReceipt({ merchantId, amount: 100 });
  await openPage('Muster');
  expect(await screen.findByText('€60.00')).toBeOnTheScreen();
});

test('the list counts receipts and is searched without case and accents', async () => {
  await seedMerchant('Beispiel');
  const merchantId = await seedMerchant('Café Müller');
  await seedReceipt({ merchantId });
  await seedReceipt({ merchantId, purchaseDate: '2024-05-01' });
  await launchApp('/merchants');
  await type('Search merchants', 'MULLER cafe');
  expect(button('Café Müller, 2 receipts, last on 1 May 2024')).toBeOnTheScreen();
  expect(button(/^Beispiel/)).toBeNull();
  await type('Search merchants', '%');
  expect(screen.getByText('No merchant matches')).toBeOnTheScreen();
});

test('the editor refuses bad values, keeps the form through a failed save, and learns a new name', async () => {
  const id = await seedMerchant('EM Handels GmbH');
  await openPage('EM Handels GmbH');
  await press('Edit');
  await type('Name', ' \u200b\0');
  await type('Email', 'info@muster');
  await press('Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter one email address/)).toBeOnTheScreen();

  await type('Name', 'Elektro Muster');
  await type('Email', ' info@exam\0ple.com\u200b ');
  device.beforeStatement = (sql) => {
    if (sql.startsWith('insert into "merchants"')) throw new Error('database or disk is full');
  };
  await press('Save');
  await screen.findByText(/out of storage/);
  device.beforeStatement = () => {};
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Write' })).toBeOnTheScreen();
  expect(await readDb((db) => proposeMerchant(db, { printedName: 'EM HANDELS GMBH' }))).toMatchObject({
    id,
    name: 'Elektro Muster',
    email: 'info@example.com',
  });
});

test('a read detail leads to its receipt, can be cleared, and can be taken back', async () => {
  const id = await seedMerchant('Muster');
  await seedReceipt({ merchantId: id, seller: { details: { phone: '0341 556677' } } });
  const app = await openPage('Muster');
  fireEvent.press(screen.getByRole('link', { name: 'Phone, From the receipt of 10 Mar 2024' }));
  await waitFor(() => expect(app.getPathname()).toBe('/receipt'));
  await press('Back');

  await press('Edit');
  await type('Phone', '');
  await press('Save');
  await screen.findByText('Add contact details');
  await press('Edit');
  await press('Use the receipt’s: 0341 556677');
  await press('Save');
  await screen.findByRole('button', { name: 'Call' });
  expect((await stored(id)).phone).toBeNull();
});

test('leaving the editor asks before typed text is lost', async () => {
  const id = await seedMerchant('Muster');
  await openPage('Muster');
  await press('Edit');
  await type('Phone', '0341 556677');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('0341 556677')).toBeOnTheScreen();
  await press('Back');
  await press('Discard');
  await screen.findByText('Contact');
  expect((await stored(id)).phone).toBeNull();
});

test('renaming onto an existing name merges receipts and contact details', async () => {
  const kept = await seedMerchant('Café Muster', { phone: '0341 111111', website: 'example.com' });
  const absorbed = await seedMerchant('Kaffeehaus', {
    phone: '0341 222222',
    website: 'https://www.example.com/',
    address: 'Ring 4',
  });
  await seedReceipt({ merchantId: kept });
  await seedReceipt({ merchantId: absorbed });
  await openPage('Kaffeehaus');
  await press('Edit');
  await type('Name', 'CAFÉ MUSTER');
  await type('Email', 'info@example.com');
  await press('Save');
  await screen.findByText('“Café Muster” already exists');
  expect(button('Keep both')).toBeNull();
  await press('Merge');
  await press('0341 222222');

  expect(await screen.findByText('2 receipts')).toBeOnTheScreen();
  expect(await readDb(listMerchantNames)).toEqual(['Café Muster']);
  expect(await stored(kept)).toMatchObject({
    phone: '0341 222222',
    address: 'Ring 4',
    email: 'info@example.com',
    website: 'example.com',
  });
  expect(await readDb((db) => proposeMerchant(db, { printedName: 'Kaffeehaus' }))).toMatchObject({
    id: kept,
  });
});

test('a merchant can be merged into one chosen from the list', async () => {
  await seedReceipt({ merchantId: await seedMerchant('Alt') });
  await seedMerchant('Neu', { phone: '0341 111111' });
  await openPage('Alt');
  await press('Edit');
  await press('Merge into another merchant');
  await press('Neu, 0 receipts');
  await press('Merge');
  expect(await screen.findByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(button(/^Toaster,/)).toBeOnTheScreen();
});

test('a merchant without receipts can be deleted', async () => {
  await seedMerchant('Muster');
  await openPage('Muster');
  await press('Delete merchant');
  await press('Delete');
  expect(await screen.findByText('No merchants yet')).toBeOnTheScreen();
});
