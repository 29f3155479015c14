import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { receipts, transcripts } from '@/src/infrastructure/database/schema';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { launchApp, press } from '@/test/support/app';
import { fixturePath, fixtureBytes } from '@/test/support/fixtures';
import { seedPage, seedReceipt } from '@/test/support/seed';
import { willPickDocuments } from '@/test/support/standIns/capture';

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const seedInvoice = async () => {
  const page = await seedPage(fixtureBytes('invoice.pdf'), 'application/pdf');
  return { page, id: await seedReceipt({ pages: [page] }) };
};

test.each([
  ['is not on this device', (path) => documentFiles.remove(path)],
  ['is damaged', (path) => documentFiles.write(path, new Uint8Array(3))],
])('Detail says that a file %s, and takes the same file again', async (words, spoil) => {
  const { id, page } = await seedInvoice();
  await spoil(page.localPath);
  await launchApp(`/receipt?id=${id}`);
  await screen.findByText(new RegExp(words));

  willPickDocuments(fixturePath('two-invoices.pdf'));
  await press('Attach it again');
  await screen.findByText('This is a different file');
  await press('Cancel');

  willPickDocuments(fixturePath('invoice.pdf'));
  await press('Attach it again');
  await waitFor(async () => expect(await documentFiles.list('attachments')).not.toContain(page.localPath));
  await wait(500);
  expect(screen.queryByText(new RegExp(words))).toBeNull();
  expect(await documentFiles.list('attachments')).toHaveLength(1);
});

test('a lost file leads to Restore', async () => {
  const { id, page } = await seedInvoice();
  await documentFiles.remove(page.localPath);
  const app = await launchApp(`/receipt?id=${id}`);
  await press('Restore a backup');
  expect(app.getPathname()).toBe('/export');
});

test('a screen that cannot be drawn says so and leads back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await seedReceipt({ subTotals: [0, 1].map(() => ({ amount: 1, currency: '?', leftOut: false })) });
  const app = await launchApp();
  await press(/^Toaster/);
  await screen.findByText('This screen could not be shown');
  await press('Go to receipts');
  expect(await screen.findByRole('button', { name: /^Toaster/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
  console.error.mockRestore();
});

test('a double tap on Archive archives, and Undo takes it back', async () => {
  await launchApp(`/receipt?id=${await seedReceipt()}`);
  await press('Archive');
  await press('Unarchive');
  await wait(1000);
  expect(screen.getByText('Receipt archived')).toBeOnTheScreen();

  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Archive' })).toBeOnTheScreen();
  expect(screen.queryByText('Receipt archived')).toBeNull();
});

test('saved receipts are read in the background, but not during a capture', async () => {
  await seedInvoice();
  const read = () => readDb((db) => db.$count(transcripts));
  await launchApp('/capture');
  await wait(60_000);
  expect(await read()).toBe(0);

  await press('Close');
  await screen.findByRole('searchbox');
  await wait(3000);
  await writeDb(['drafts'], (db) => db.$count(receipts));
  await wait(10_000);
  expect(await read()).toBe(0);

  await wait(25_000);
  await waitFor(async () => expect(await read()).toBe(1));
  fireEvent.changeText(screen.getByRole('searchbox'), 'ha77120');
  expect(await screen.findByRole('button', { name: /^Toaster.*Order number: HA-77120/ })).toBeOnTheScreen();
});

test('a launch is no capture, so a short visit reads saved receipts too', async () => {
  await seedInvoice();
  await launchApp('/');
  await screen.findByRole('searchbox');
  await wait(3000);
  await wait(3000);
  await waitFor(async () => expect(await readDb((db) => db.$count(transcripts))).toBe(1), {
    timeout: 10_000,
  });
});
