import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

import { File } from 'expo-file-system';

import { placeFile } from '@/test/support/standIns/capture';
import { device } from '@/test/support/standIns/device';
import { incoming } from '@/test/support/standIns/sharing';

import { isOwnCopy } from '../domain/share';
import { collectArrivals, redirectSystemPath } from './arrivals';
import { takeHeldShares } from './heldShares';
import { beginNextShare } from './inbox';

const offered = (bytes: string) => {
  const { uri } = placeFile({ name: 'Rechnung.pdf', bytes });
  return { uri: uri.replace('file://', 'content://mail'), withdraw: () => fs.rmSync(fileURLToPath(uri)) };
};

test('files that Android lends are on disk before the database is open, and outlast the loan', async () => {
  const [opened, shared] = [offered('opened'), offered('shared')];
  redirectSystemPath({ path: opened.uri, initial: true });
  incoming.payloads = [{ value: shared.uri, shareType: 'file' }];
  redirectSystemPath({ path: 'receiptkeeper://expo-sharing', initial: false });
  while (incoming.payloads.length > 0) await new Promise(setImmediate);
  opened.withdraw();
  shared.withdraw();

  const uris = [];
  await takeHeldShares(async (share) => void uris.push(...share.uris));
  expect(await Promise.all(uris.map((uri) => new File(uri).text()))).toEqual(['opened', 'shared']);
  expect(uris.every(isOwnCopy)).toBe(true);
  await collectArrivals();
  expect(await beginNextShare()).toBeNull();
});

test('a file that cannot be read goes on as it is, for the import to refuse', async () => {
  const { uri, withdraw } = offered('gone');
  withdraw();
  redirectSystemPath({ path: uri, initial: true });
  await collectArrivals();
  expect((await beginNextShare()).share).toEqual({ uris: [uri] });
});

test('a share that finds no room is reported', async () => {
  device.beforeFileWrite = () => {
    throw new Error('No space left on device');
  };
  redirectSystemPath({ path: offered('large').uri, initial: true });
  await expect(collectArrivals()).rejects.toThrow('No space');
});
