import { cpSync } from 'node:fs';
import { join } from 'node:path';

import { getTableColumns } from 'drizzle-orm';

import { recordSchema } from '@/protocol/records';
import { hashOf, receiptRecord } from '@/server/testing/samples';
import { startEditDraft } from '@/src/features/capture/data/draftBeginning';
import { listDrafts } from '@/src/features/capture/data/draftStore';
import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { listReminders } from '@/src/features/reminders/data/reminderStore';
import { readQuota } from '@/src/features/unlock/data/quotaStore';
import { readDb } from '@/src/infrastructure/database/database';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { today } from '@/src/utils/calendar';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';
import {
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

import { currentApi } from './connection';
import { countQueued } from './outbox';
import { TABLES } from './recordTables';

let server;
const storedFiles = () => documentFiles.list('attachments');
const requestsLike = (start) => server.requests.filter((request) => request.startsWith(start));

async function syncOn(name) {
  await pickUp(name);
  return syncOnce();
}

/** Runs `action` once, just before the server gets the first request that starts like this. */
function before(start, action) {
  const relay = server.relay;
  server.relay = async (request, deliver) => {
    if (!request.startsWith(start)) return deliver();
    server.relay = relay;
    return (await action()) ?? deliver();
  };
}

beforeEach(async () => {
  server = serveFromMemory();
  for (const name of ['tablet', 'phone']) {
    await pickUp(name);
    await connectTo(server);
  }
});

test('every column of a synced table travels in its record, or is known to stay on the device', () => {
  const LOCAL = ['queued', 'productKey', 'nameFolded'];
  for (const { shape } of recordSchema.options) {
    const sent = [...Object.keys(shape), ...Object.keys(shape.content.shape), ...LOCAL];
    expect(sent).toEqual(expect.arrayContaining(Object.keys(getTableColumns(TABLES[shape.kind.value]))));
  }
});

test('a receipt arrives with its merchant, pages and reminders, and nothing local leaves the device', async () => {
  const pages = [await pageWith('front'), await pageWith('back'), await pageWith('front')];
  const id = await seedReceipt({ merchantId: await seedMerchant('Müller'), purchaseDate: today(), pages });
  const { pages: _pages, queued: _queued, ...sent } = await receiptWithId(id);
  await syncOnce();
  expect(requestsLike('PUT')).toHaveLength(2);
  expect(server.requests.indexOf(requestsLike('PUT')[1])).toBeLessThan(
    server.requests.lastIndexOf('POST /sync/push'),
  );
  expect(JSON.stringify([...server.account().changes])).not.toMatch(/localPath|attachments\/|queued/);

  expect(await syncOn('tablet')).toBe(0);
  expect(await receiptWithId(id)).toMatchObject({ ...sent, merchantName: 'Müller' });
  expect(await pageTexts(id)).toEqual(['front', 'back', 'front']);
  expect(await storedFiles()).toHaveLength(3);
  const states = async () => (await readDb((db) => listReminders(db, id))).map(({ state }) => state);
  expect(await states()).toEqual(['scheduled', 'scheduled']);

  await pickUp('phone');
  await setArchived(id, true);
  await syncOnce();
  await syncOn('tablet');
  expect(await states()).toEqual(['cancelled', 'cancelled']);
});

test('an edit transfers only new files, a deletion removes them, and an idle sync is one request', async () => {
  const [first, second] = [await pageWith('first'), await pageWith('second')];
  const id = await seedReceipt({ pages: [first, second] });
  await syncOnce();
  await syncOn('tablet');

  await pickUp('phone');
  await editReceipt(id, { pages: [await pageWith('third'), first] });
  server.requests = [];
  await syncOnce();
  await syncOn('tablet');
  expect([...requestsLike('PUT'), ...requestsLike('GET /media')]).toHaveLength(2);
  expect(await pageTexts(id)).toEqual(['third', 'first']);
  expect(await storedFiles()).toHaveLength(2);

  await deleteReceipt(id);
  await syncOnce();
  await syncOn('phone');
  expect(await receiptWithId(id)).toBeNull();
  expect(await storedFiles()).toEqual([]);
  expect(JSON.stringify([...server.account().changes])).not.toContain('Toaster');

  server.requests = [];
  await syncOnce();
  expect(server.requests).toEqual(['GET /sync/pull']);
});

test('a pulled deletion takes an unfinished edit and its files along', async () => {
  const id = await seedReceipt({ pages: [await pageWith('scan')] });
  await syncOnce();
  await startEditDraft(id);
  await syncOn('tablet');
  await deleteReceipt(id);
  await syncOnce();

  await syncOn('phone');
  expect(await readDb(listDrafts)).toEqual([]);
  expect(await storedFiles()).toEqual([]);
});

test('pulled receipts are not refused by the quota, over several pages', async () => {
  for (let count = 0; count < 450; count++) server.store(receiptRecord());
  await syncOnce();
  expect(await readDb(readQuota)).toEqual({ used: 450, unlocked: false });
});

test('an edit made during a push stays queued, and one made during a download is kept', async () => {
  const id = await seedReceipt();
  before('POST', async () => void (await editReceipt(id, { notes: 'during the push' })));
  await syncOnce();
  await syncOn('tablet');
  expect(await receiptWithId(id)).toMatchObject({ notes: 'during the push' });

  await editReceipt(id, { pages: [await pageWith('scan')] });
  await syncOnce();
  await pickUp('phone');
  before('GET /media', async () => void (await editReceipt(id, { notes: 'during the download', pages: [] })));
  await syncOnce();
  expect(await receiptWithId(id)).toMatchObject({ notes: 'during the download', pages: [], queued: true });
  expect(await storedFiles()).toEqual([]);
});

test('an invalid record, a lost file and a refused file hold up nothing else', async () => {
  const oversized = await seedReceipt({ notes: 'n'.repeat(10_001) });
  const lostPage = await pageWith('lost');
  const lost = await seedReceipt({ pages: [lostPage, await pageWith('sound')] });
  await documentFiles.remove(lostPage.localPath);
  const refused = await seedReceipt({ pages: [await pageWith('refused')] });
  before(`PUT /media/${hashOf('refused')}`, () => [413]);
  expect(await syncOnce()).toBe(2);
  expect(await readDb(countQueued)).toBe(2);

  await editReceipt(oversized, { notes: 'n'.repeat(10_000) });
  await syncOnce();
  expect(await syncOn('tablet')).toBe(1);
  expect((await receiptWithId(oversized)).notes).toHaveLength(10_000);
  expect(await pageTexts(lost)).toEqual([null, 'sound']);
  expect(await pageTexts(refused)).toEqual(['refused']);
});

test('an invalid pulled record is skipped, and a damaged download is fetched again later', async () => {
  const id = await seedReceipt({ pages: [await pageWith('scan')] });
  server.store(receiptRecord({}, { currency: 'not one' }));
  await syncOnce();
  const { media } = server.account();
  const sound = media.get(hashOf('scan'));
  media.set(hashOf('scan'), new Uint8Array([1]));

  expect(await syncOn('tablet')).toBe(2);
  expect(await pageTexts(id)).toEqual([null]);
  expect((await readDb(readQuota)).used).toBe(1);

  media.set(hashOf('scan'), sound);
  expect(await syncOnce()).toBe(1);
  expect(await pageTexts(id)).toEqual(['scan']);
});

test('a pull that breaks off keeps what it has, leaves no stray file and goes on from there', async () => {
  const ids = [];
  for (const name of ['a', 'b']) {
    ids.push(await seedReceipt({ pages: [await pageWith(`${name}1`), await pageWith(`${name}2`)] }));
    await syncOnce();
  }
  await pickUp('tablet');
  device.beforeStatement = (sql) => {
    if (sql.includes('into "local_values"')) throw new Error('database or disk is full');
  };
  await expect(syncOnce()).rejects.toThrow();
  expect(await receiptWithId(ids[1])).toBeNull();

  device.beforeStatement = () => {};
  before(`GET /media/${hashOf('a2')}`, () => Promise.reject(new Error('Network Error')));
  await expect(syncOnce()).rejects.toMatchObject({ status: null });
  expect(await storedFiles()).toHaveLength(2);

  device.beforeStatement = (sql) => {
    if (sql.includes('update "attachments"')) throw new Error('database or disk is full');
  };
  await expect(syncOnce()).rejects.toThrow();
  expect(await storedFiles()).toHaveLength(2);

  device.beforeStatement = () => {};
  server.requests = [];
  await syncOnce();
  expect(requestsLike('GET /media')).toHaveLength(2);
  expect(await pageTexts(ids[0])).toEqual(['a1', 'a2']);
});

test('connecting to another account sends everything again and reads it from the start', async () => {
  const id = await seedReceipt({ pages: [await pageWith('scan')] });
  await syncOnce();
  const [office, theirs] = [server.account('office'), receiptRecord()];
  server.store(theirs, office);

  await connectTo(server, office);
  await syncOnce();
  expect([...office.changes.keys()]).toEqual([
    `receipt/${theirs.id}`,
    `attachment/${id}.${hashOf('scan')}.0`,
    `receipt/${id}`,
  ]);
  expect(office.media.has(hashOf('scan'))).toBe(true);
  expect(await receiptWithId(theirs.id)).not.toBeNull();
});

test('a phone restored from a backup is signed out, gets its files back and agrees with the old phone', async () => {
  const id = await seedReceipt({ pages: [await pageWith('scan')] });
  await syncOnce();
  await pickUp('restored');
  cpSync(join(rootOf('phone'), 'documents/SQLite'), join(device.root, 'documents/SQLite'), {
    recursive: true,
  });
  expect(await currentApi()).toBe('signed-out');
  await connectTo(server);

  // With a clock that is behind, both make the very same version.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
  for (const name of ['phone', 'restored']) {
    await pickUp(name);
    await editReceipt(id, { notes: name });
    await syncOnce();
  }
  clock.mockRestore();
  expect(await receiptWithId(id)).toMatchObject({ notes: 'phone' });
  expect(await pageTexts(id)).toEqual(['scan']);
});
