import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { FORMAT } from '@/protocol/records';
import { hashOf, receiptRecord } from '@/server/testing/samples';
import { syncNow } from '@/src/features/sync/data/syncRunner';
import { readCheckedFile } from '@/src/infrastructure/files/checkedFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { launchApp, press } from '@/test/support/app';
import { seedReceipt } from '@/test/support/seed';
import {
  agreed,
  connectTo,
  pageTexts,
  pageWith,
  pickUp,
  receiptWithId,
  SERVER_ADDRESS,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

const HOUR = 3_600_000;
const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

let server;
beforeEach(async () => {
  server = serveFromMemory();
  await pickUp('phone');
  await connectTo(server);
  await syncOnce();
});

test('the list says at once that the device was locked out, when it last synced, and what to do', async () => {
  server.revokeAll();
  await launchApp();
  expect(await screen.findByText(/no longer connected.*Last successful sync: /s)).toBeOnTheScreen();
  await press('Enter a code');
  expect(await screen.findByText(/npm run server -- code/)).toBeOnTheScreen();
  expect(screen.getByText('Sign in to your cloud account in system settings')).toBeOnTheScreen();
  expect(screen.getByText(/^This address is not encrypted/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Server address'), 'sync.example.org');
  expect(screen.queryByText(/^This address is not encrypted/)).toBeNull();
});

test('the list says so once sync has failed for a day, until it works again', async () => {
  const NOTICE = /failing for more than a day.*Last successful sync: /s;
  const syncAfter = async (hours) => {
    jest.setSystemTime(Date.now() + hours * HOUR);
    await act(syncNow);
    await wait(100);
  };
  await launchApp();
  server.mode = 'offline';
  for (const hours of [48, 23]) await syncAfter(hours);
  expect(screen.queryByText(NOTICE)).toBeNull();
  await syncAfter(1);
  expect(await screen.findByText(NOTICE)).toBeOnTheScreen();

  server.mode = 'up';
  await syncAfter(0);
  await waitFor(() => expect(screen.queryByText(NOTICE)).toBeNull());
});

test.each([
  [FORMAT - 1, /Update the server/],
  [FORMAT + 1, /Update the app/],
])('a server of format %d gets nothing, and the list says which to update', async (format, advice) => {
  server.format = format;
  await launchApp();
  expect(await screen.findByText(advice)).toBeOnTheScreen();
  await act(() => seedReceipt());
  await act(syncNow);
  expect(server.requests).not.toContain('POST /sync/push');

  server.format = FORMAT;
  await act(syncNow);
  expect(server.account().changes.size).toBe(1);
});

test('a file that gets a 502 is tried again after longer and longer pauses, and holds up no receipt', async () => {
  const id = await seedReceipt({ pages: [await pageWith('scan')] });
  let failures = 0;
  server.relay = async (request, deliver) =>
    request.startsWith('PUT') && ++failures <= 2 ? [502] : deliver();
  await launchApp('/sync');
  await screen.findByText(/^The server has a problem/);
  expect([...server.account().changes.keys()]).toContain(`receipt/${id}`);

  await wait(2000);
  expect(failures).toBe(2);
  await wait(2000);
  expect(failures).toBe(2);
  await wait(2000);
  expect(await screen.findByText(/^Last synced/)).toBeOnTheScreen();
  expect(server.account().media.has(hashOf('scan'))).toBe(true);
});

test('a code of another account asks first, and stays unused after a no', async () => {
  for (const product of ['Kettle', 'Toaster']) await seedReceipt({ product });
  const office = server.account('office');
  server.store(receiptRecord(), office);
  await launchApp('/sync');
  await screen.findByText(/^Last synced/);
  await press('Connect with a new code');
  fireEvent.changeText(screen.getByLabelText('Server address'), SERVER_ADDRESS);
  fireEvent.changeText(screen.getByLabelText('Code'), server.issueCode(office));

  await press('Connect');
  expect(await screen.findByText('Copy 2 receipts to the account “office”?')).toBeOnTheScreen();
  expect(screen.getByText(/which holds 1 receipt\./)).toBeOnTheScreen();
  await press('Cancel');
  await wait(5000);
  expect(office.changes.size).toBe(1);

  await press('Connect');
  await press('Copy and connect');
  await waitFor(() => expect(office.changes.size).toBe(3));
});

test('a damaged file is fetched again where the server has it', async () => {
  const page = await pageWith('scan');
  const id = await seedReceipt({ pages: [page] });
  await launchApp('/sync');
  await screen.findByText(/^Last synced/);
  await documentFiles.write(page.localPath, new Uint8Array([1]));

  server.mode = 'offline';
  await expect(readCheckedFile(page)).rejects.toMatchObject({ code: 'page-damaged' });
  server.mode = 'up';
  await act(async () => expect(String(Buffer.from(await readCheckedFile(page)))).toBe('scan'));
  expect(await pageTexts(id)).toEqual(['scan']);
  expect(await documentFiles.list('attachments')).toHaveLength(1);
});

test('the list offers to drop a receipt that both devices saved', async () => {
  await seedReceipt({ product: 'Kettle', pages: [await pageWith('invoice')] });
  await pickUp('tablet');
  await connectTo(server);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  const copy = await seedReceipt({ product: 'Wasserkocher', pages: [await pageWith('invoice')] });
  clock.mockRestore();
  await agreed();

  await launchApp();
  await press('Compare');
  expect(await screen.findByText(/^Stays: Kettle.*Copy: Wasserkocher/s)).toBeOnTheScreen();
  await press('Drop the copy');
  await waitFor(() => expect(screen.queryByText(/is here twice/)).toBeNull());
  expect(await receiptWithId(copy)).toBeNull();
});
