import { existsSync } from 'node:fs';

import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { launchApp, press } from '@/test/support/app';
import { fixtureBytes } from '@/test/support/fixtures';
import { itemNamed, seedMerchant, seedPage, seedReceipt } from '@/test/support/seed';
import { unreleased } from '@/test/support/standIns/imageManipulator';
import { sharedFiles } from '@/test/support/standIns/sharing';

async function openDetail(content) {
  const id = await seedReceipt(content);
  const app = await launchApp();
  await press(/, 10 Mar 2024/);
  await screen.findByText('Purchase date');
  return { id, app };
}

async function share(button) {
  const before = sharedFiles.length;
  await press(button);
  await waitFor(() => expect(sharedFiles).toHaveLength(before + 1));
  return { ...sharedFiles[before], content: String(sharedFiles[before].content) };
}

test('Detail shows every field, and its merchant opens the merchant page', async () => {
  const merchantId = await seedMerchant('Muster GmbH');
  const { app } = await openDetail({
    merchantId,
    amount: 4250,
    subTotals: [
      { amount: 1250, leftOut: false },
      { amount: 3000, leftOut: false },
    ],
    orderNumber: 'A-1',
    notes: 'A gift',
  });
  for (const text of ['Toaster', '€42.50', '€12.50', '€30.00', 'A-1', 'A gift', '10 Mar 2026']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await act(async () => fireEvent.press(screen.getByRole('link', { name: /^Muster GmbH/ })));
  expect(app.getPathnameWithParams()).toBe(`/merchant?id=${merchantId}`);
});

test('a receipt from a link opens its order and takes its invoice later', async () => {
  const orderUrl = 'https://shop.example/orders/1?token=a';
  const { id, app } = await openDetail({ orderUrl, amount: null, source: 'link' });
  expect(screen.getByText('No amount yet')).toBeOnTheScreen();
  expect(screen.queryByText('Share original')).toBeNull();

  await press('Open order link, shop.example');
  expect(Linking.openURL).toHaveBeenLastCalledWith(orderUrl);
  await press(/^Attach invoice/);
  expect(app.getPathname()).toBe('/review');
  expect(app.getSearchParams()).toMatchObject({ receipt: id });
});

test('Edit changes the receipt on Detail and in the list', async () => {
  await openDetail({});
  await press('Edit');
  fireEvent.changeText(await screen.findByDisplayValue('Toaster'), 'Kettle');
  await press('Save');
  expect(await screen.findByText('Kettle')).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: /^Kettle, €49.90/ })).toBeOnTheScreen();
});

test('Archive takes the receipt out of the list, and Unarchive brings it back', async () => {
  await openDetail({});
  await press('Archive');
  await screen.findByRole('button', { name: 'Unarchive' });
  await press('Back');
  await press('Show the archive');
  await press(/^Toaster/);
  await press('Unarchive');
  await press('Back');
  expect(await screen.findByText('Nothing archived')).toBeOnTheScreen();
});

test('Delete asks first, frees the slot and removes the files with their shared copies', async () => {
  await openDetail({ pages: [await seedPage()] });
  const copy = await share('Share original');
  await press('Delete');
  await press('Cancel');
  expect(await documentFiles.list('attachments')).toHaveLength(1);

  await press('Delete');
  await screen.findByText('Delete this receipt?');
  await act(async () => void fireEvent.press(screen.getAllByRole('button', { name: 'Delete' }).at(-1)));
  await screen.findByText('No receipts yet');
  expect(await screen.findByText('0 of 20 used')).toBeOnTheScreen();
  expect(await documentFiles.list('attachments')).toEqual([]);
  expect(existsSync(copy.path)).toBe(false);
});

test('a receipt that does not exist says so', async () => {
  await launchApp('/receipt?id=unknown');
  expect(await screen.findByText('This entry no longer exists.')).toBeOnTheScreen();
});

test('each original can be shared unchanged, under a readable name', async () => {
  const pages = [await seedPage('front'), await seedPage('invoice', 'application/pdf', 2)];
  await openDetail({ merchantId: await seedMerchant('A/B Müller'), pages });
  await press('Share original');

  expect(await share('Page 1')).toMatchObject({
    name: '2024-03-10 A B Müller Toaster - Page 1.jpg',
    mimeType: 'image/jpeg',
    content: 'front',
  });
  expect(await share('Pages 2 to 3')).toMatchObject({
    name: '2024-03-10 A B Müller Toaster - Pages 2 to 3.pdf',
    mimeType: 'application/pdf',
    content: 'invoice',
  });
});

test.each(['Share original', 'Share summary PDF'])('"%s" names a page that is not here', async (button) => {
  await openDetail({ pages: [{ ...(await seedPage()), localPath: 'attachments/elsewhere.jpg' }] });
  await press(button);
  expect(await screen.findByText(/^This page isn't on this device/)).toBeOnTheScreen();
  expect(sharedFiles).toEqual([]);
});

test('the summary holds the facts as text, and not the order link or the notes', async () => {
  await openDetail({
    merchantId: await seedMerchant('<b>Shop</b>', { address: 'Ring 1 & 2', phone: '030 1234' }),
    product: '<i>TV</i>',
    orderNumber: '"A-1"',
    orderUrl: 'https://shop.example/?token=private',
    notes: 'private',
  });
  const { name, mimeType, content } = await share('Share summary PDF');

  expect(name).toMatch(/^2024-03-10 .* - Summary\.pdf$/);
  expect(mimeType).toBe('application/pdf');
  for (const text of [
    '&lt;b&gt;Shop',
    'Ring 1 &amp; 2',
    '030 1234',
    '&lt;i&gt;TV',
    '&quot;A-1',
    '€49.90',
    '10 Mar 2024',
    '10 Mar 2026',
  ]) {
    expect(content).toContain(text);
  }
  expect(content).not.toMatch(/<b>|<i>|private/);
});

test.each([
  ['slip.jpg', 'image/jpeg', 1],
  ['two-invoices.pdf', 'application/pdf', 2],
])('the summary of %s has its first page inlined', async (fixture, mimeType, pageCount) => {
  await openDetail({ pages: [await seedPage(fixtureBytes(fixture), mimeType, pageCount)] });
  const { content } = await share('Share summary PDF');
  expect(content).toContain(`Page 1 of ${pageCount}`);
  expect(content).toMatch(/<img alt="" src="data:image\/jpeg;base64,[\w+/]{20}/);
  expect(unreleased.size).toBe(0);
});

test('the viewer opens at the chosen page, and follows buttons and swipes', async () => {
  await openDetail({ pages: [await seedPage('one'), await seedPage('two'), await seedPage('three')] });
  fireEvent.press(screen.getByRole('radio', { name: 'Page 2' }));
  await press('Enlarge page 2');
  const layout = { width: 400, height: 800 };
  await act(async () => fireEvent(screen.getByTestId('viewer-stage'), 'layout', { nativeEvent: { layout } }));
  expect(screen.getByText('Page 2 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Page 2' })).toBeOnTheScreen();

  await press('Next page');
  expect(screen.getByText('Page 3 of 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();

  await act(async () => screen.UNSAFE_getByType(Gallery).props.onIndexChange(0));
  expect(screen.getByText('Page 1 of 3')).toBeOnTheScreen();
  await press('Close');
  expect(screen.queryByText('Page 1 of 3')).toBeNull();
});

test('Detail lists the items, and one with its own warranty has its own end', async () => {
  const groceries = Array.from({ length: 58 }, (_, index) => itemNamed(`Food ${index}`, { amount: 100 }));
  await openDetail({
    items: [itemNamed('Dryer', { amount: 39900, serial: 'SN-77', warrantyMonths: 120 }), ...groceries],
  });
  for (const text of ['Dryer', '€399.00', 'SN-77', '120 months', 'Warranty on Dryer']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getAllByText('10 Mar 2034')).toHaveLength(2);
  expect(screen.queryByText('Food 57')).toBeNull();
  await press('Show all 59');
  expect(screen.getByText('Food 57')).toBeOnTheScreen();
});

test('Detail lists only the invoices that count, opens at their first page and names both sellers', async () => {
  await openDetail({
    merchantId: await seedMerchant('Lampen Muster'),
    seller: { marketplace: 'eBay', details: {} },
    pages: [await seedPage('%PDF', 'application/pdf', 3)],
    subTotals: [
      { amount: 1250, number: 'R-1', firstPage: 0, lastPage: 0, leftOut: true },
      { amount: 3000, number: 'R-2', firstPage: 1, lastPage: 2, leftOut: false },
    ],
  });
  for (const text of ['Invoice R-2', 'Pages 2 to 3', 'eBay, sold by Lampen Muster']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText('Invoice R-1')).toBeNull();
  expect(screen.getByRole('button', { name: 'Enlarge page 2' })).toBeOnTheScreen();
});
