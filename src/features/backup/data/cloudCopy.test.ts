import { randomBytes } from 'node:crypto';
import { cpSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AppState } from 'react-native';

import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { readLocalValue } from '@/src/infrastructure/database/localValues';
import { seedReceipt } from '@/test/support/seed';
import {
  allRecords,
  connectTo,
  editReceipt,
  pageTexts,
  pageWith,
  pickUp,
  receiptWithId,
  rootOf,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

import { keepCloudCopy } from './cloudCopy.android';
import { openBackup } from './openBackup';
import { sinkInto, sourceAt } from './phoneFiles';
import { writeCompactBackup } from './writeBackup';

const folderOf = (name) => join(rootOf(name), 'documents/cloud-copy');
const copyIs = (state) =>
  waitFor(async () => expect(await readDb((db) => readLocalValue(db, 'cloudCopy'))).toBe(state), {
    timeout: 20_000,
  });

async function leaveApp() {
  await copyIs('stale');
  AppState.addEventListener.mock.calls.at(-1)[1]('background');
  await copyIs('fresh');
}

test('a new Android phone gets the receipts from the cloud copy, and their files from sync', async () => {
  const server = serveFromMemory();
  await pickUp('lost');
  await connectTo(server);
  let stop = keepCloudCopy();
  const id = await seedReceipt({ pages: [await pageWith(randomBytes(500_000).toString('hex'))] });
  await syncOnce();
  await leaveApp();
  await editReceipt(id, { notes: 'after the first copy' });
  await leaveApp();
  stop();
  const [records, copies] = [await allRecords(), readdirSync(folderOf('lost'))];
  expect(copies.map((name) => statSync(join(folderOf('lost'), name)).size < 5_000)).toEqual([true]);

  await pickUp('new');
  cpSync(folderOf('lost'), folderOf('new'), { recursive: true });
  stop = keepCloudCopy();
  await copyIs('stale');
  stop();
  expect(await allRecords()).toEqual(records);
  expect(await pageTexts(id)).toEqual([null]);

  await connectTo(server);
  expect(await syncOnce()).toBe(0);
  expect((await pageTexts(id))[0]).toHaveLength(1_000_000);
  expect(await receiptWithId(id)).toMatchObject({ notes: 'after the first copy' });
});

test('a copy that would grow too large keeps every receipt, and the newest texts', async () => {
  await changeSettings({ unlocked: true });
  const ids = [];
  for (let count = 0; count < 250; count++) {
    const transcript = { text: randomBytes(500).toString('hex'), items: [], language: null };
    ids.push(await seedReceipt());
    await writeDb([], (db) => putTranscript(db, ids.at(-1), transcript));
  }
  const file = new File(Paths.cache, 'copy.zip');
  await writeCompactBackup(
    sinkInto(file, async () => {}),
    50_000,
  );

  const backup = await openBackup(sourceAt(file));
  const records = (
    await Promise.all(Array.from({ length: backup.parts }, (_, index) => backup.readPart(index)))
  ).flat();
  const idsOf = (wanted) => records.flatMap(({ kind, id }) => (kind === wanted ? id : [])).sort();
  expect(idsOf('receipt')).toEqual([...ids].sort());
  expect(idsOf('transcript')).toEqual(ids.slice(50).sort());
});
