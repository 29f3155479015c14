import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { testBilling } from '@/src/features/unlock/data/testBilling';
import { launchApp, press } from '@/test/support/app';
import { seedReceipt } from '@/test/support/seed';
import { sharedFiles } from '@/test/support/standIns/sharing';

const seedTwenty = () => Promise.all(Array.from({ length: 20 }, () => seedReceipt()));

afterEach(() => jest.restoreAllMocks());

test('acceptance check 2: at 20 receipts + opens Unlock, and they still open and export', async () => {
  await setArchived((await seedTwenty())[0], true);
  await launchApp();
  await screen.findByText('20 of 20 used');
  await press('Add receipt');
  expect(await screen.findByRole('heading', { name: 'Unlock' })).toBeOnTheScreen();

  await press('Back');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Toaster/ }))[0]);
  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();

  await press('Back');
  fireEvent.press(screen.getByRole('tab', { name: 'Export' }));
  await screen.findByText('20 receipts');
  await press('Create CSV');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(String(sharedFiles[0].content).trim().split('\r\n')).toHaveLength(21);
});

test('deleting a receipt frees a slot', async () => {
  await deleteReceipt((await seedTwenty())[0]);
  await launchApp();
  await screen.findByText('19 of 20 used');
  await press('Add receipt');
  expect(await screen.findByText('Camera photo')).toBeOnTheScreen();
});

test('Buy leads on to the capture that was asked for', async () => {
  await seedTwenty();
  await launchApp();
  await press('Add receipt');
  await press('Buy for €9.99');
  expect(await screen.findByText('Camera photo')).toBeOnTheScreen();
});

async function pressOnceReady(name) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

test('problems show inline, and Restore brings back an earlier purchase', async () => {
  await launchApp('/unlock');
  await press('Restore purchase');
  expect(await screen.findByText('No earlier purchase was found.')).toBeOnTheScreen();

  jest.spyOn(testBilling, 'buy').mockResolvedValueOnce('store-unavailable');
  await press(/^Buy/);
  expect(await screen.findByText(/The store can’t be reached/)).toBeOnTheScreen();

  await press(/^Buy/);
  await pressOnceReady('Switch the test purchase off');
  await pressOnceReady('Restore purchase');
  // The second half of a double tap lands on what has taken its place.
  await press('Switch the test purchase off');
  await screen.findByRole('button', { name: 'Switch the test purchase off', disabled: false });
  expect(screen.getByText(/The app is unlocked/)).toBeOnTheScreen();
});
