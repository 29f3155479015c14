import axios from 'axios';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { attachmentRecord, hashOf, receiptRecord } from '@/server/testing/samples';
import { launchApp, press } from '@/test/support/app';
import { seedReceipt } from '@/test/support/seed';
import {
  connectTo,
  editReceipt,
  pickUp,
  receiptWithId,
  SERVER_ADDRESS,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

const SYNCED = /^Last synced/;
const UNREACHABLE = /^The server can't be reached/;
const SIGNED_OUT = 'Sign in to your cloud account in system settings';

let server;
beforeEach(() => {
  server = serveFromMemory();
});

const wait = (milliseconds) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function flipSwitch() {
  const control = await screen.findByRole('switch', { name: 'Private cloud sync' });
  await act(async () => fireEvent.press(control));
}

async function submit(address, code) {
  fireEvent.changeText(await screen.findByLabelText('Server address'), address);
  fireEvent.changeText(screen.getByLabelText('Code'), code);
  await press('Connect');
}

async function launchOn(name, url = '/sync') {
  await screen.unmountAsync();
  await pickUp(name);
  await launchApp(url);
}

test('acceptance check 12: of two offline edits, the later wins on both devices', async () => {
  await pickUp('phone');
  const id = await seedReceipt();
  await launchApp('/settings');
  await flipSwitch();
  await submit(SERVER_ADDRESS, server.issueCode());
  await screen.findByText(SYNCED);
  await press('Show a code for another device');
  const code = (await screen.findByText(/^\w{5}-\w{5}$/)).props.children;

  await launchOn('tablet', '/settings');
  await flipSwitch();
  await submit(SERVER_ADDRESS, code);
  await screen.findByText(SYNCED);

  server.mode = 'offline';
  for (const [name, product] of [
    ['phone', 'Earlier edit'],
    ['tablet', 'Later edit'],
  ]) {
    await launchOn(name);
    jest.setSystemTime((await receiptWithId(id)).updatedAt + (name === 'phone' ? 60_000 : 120_000));
    await act(() => editReceipt(id, { product }));
    expect(await screen.findByText(UNREACHABLE)).toBeOnTheScreen();
  }

  // The earlier edit reaches the server last.
  server.mode = 'up';
  for (const name of ['tablet', 'phone', 'tablet']) {
    await launchOn(name);
    await screen.findByText(SYNCED);
    await launchOn(name, '/');
    expect(await screen.findByText('Later edit')).toBeOnTheScreen();
  }
});

test('sync is off at first, and while it is off the app makes no request', async () => {
  await launchApp('/sync');
  expect(await screen.findByRole('switch')).not.toBeChecked();
  await act(() => seedReceipt());
  await flipSwitch();
  expect(await screen.findByText(SIGNED_OUT)).toBeOnTheScreen();
  await wait(600_000);
  expect(server.requests).toEqual([]);

  await submit(SERVER_ADDRESS, server.issueCode());
  await screen.findByText(SYNCED);
  server.mode = 'time-out';
  await press('Sync now');
  await flipSwitch();
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
  server.requests = [];
  await act(() => seedReceipt());
  await wait(600_000);
  expect(server.requests).toEqual([]);
});

test('it syncs after a change and on coming back to the app', async () => {
  await connectTo(server);
  await launchApp();
  await act(() => seedReceipt());
  await wait(1000);
  expect(server.account().changes.size).toBe(1);

  server.store(receiptRecord({}, { product: 'From the tablet' }));
  await act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener('active');
  });
  expect(await screen.findByText('From the tablet')).toBeOnTheScreen();
});

test('a silent server is given up on after 20 s, and tried again after longer and longer pauses', async () => {
  await connectTo(server);
  await launchApp('/sync');
  await screen.findByText(SYNCED);
  server.mode = 'time-out';
  server.requests = [];
  await press('Sync now');
  await wait(19_900);
  expect(screen.getByText('Syncing…')).toBeOnTheScreen();
  await wait(100);
  expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();

  server.mode = 'offline';
  for (const [tries, pause] of [2000, 4000, 8000].entries()) {
    await wait(pause - 1);
    expect(server.requests).toHaveLength(tries + 1);
    await wait(1);
    expect(server.requests).toHaveLength(tries + 2);
  }
  server.mode = 'up';
  await wait(16_000);
  expect(screen.getByText(SYNCED)).toBeOnTheScreen();
});

test('a transfer may take longer than 20 s while it makes progress', async () => {
  const receipt = receiptRecord();
  for (const record of [receipt, attachmentRecord(receipt, Buffer.from('scan'))]) server.store(record);
  server.account().media.set(hashOf('scan'), new Uint8Array(Buffer.from('scan')));
  axios.defaults.adapter = async (config) => {
    for (let count = 0; config.onDownloadProgress && count < 4; count++) {
      await new Promise((resolve) => setTimeout(resolve, 15_000));
      config.onDownloadProgress({});
    }
    return server.adapter(config);
  };
  await connectTo(server);
  await launchApp('/sync');
  await wait(61_000);
  expect(screen.getByText(SYNCED)).toBeOnTheScreen();
});

test.each([401, 403])(
  'after a %d the app says to sign in, keeps its changes and can connect again',
  async (status) => {
    await connectTo(server);
    await syncOnce();
    await seedReceipt();
    const { relay } = server;
    if (status === 401) server.mode = 'unauthorized';
    else server.relay = async () => [status];
    await launchApp('/sync');
    expect(await screen.findByText(SIGNED_OUT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(SERVER_ADDRESS);

    Object.assign(server, { mode: 'up', relay });
    await submit(SERVER_ADDRESS, server.issueCode());
    await screen.findByText(SYNCED);
    expect(server.account().changes.size).toBe(1);
  },
);

test('the form says what is wrong with the address or the code, and keeps what was typed', async () => {
  await launchApp('/sync');
  await flipSwitch();
  await submit('my server', ' ');
  expect(screen.getByText(/^Enter an address/)).toBeOnTheScreen();
  expect(screen.getByText('Enter the code.')).toBeOnTheScreen();
  expect(server.requests).toEqual([]);

  for (const [reply, message] of [
    [async () => [401], /wrong, used or expired/],
    [async () => [429], /^Too many tries/],
    [async () => [200, '<html>'], /not as a working sync server/],
    [() => Promise.reject(new Error('Network Error')), /^Nothing answers/],
  ]) {
    server.relay = (request, deliver) => (request === 'GET /health' ? deliver() : reply());
    await submit(SERVER_ADDRESS, 'AAAAA-AAAAA');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AAAAA-AAAAA');
});
