// `server-1` is the folder of a format 1 server after the phone in `1` has synced with it. It is never changed.
import { cpSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import axios from 'axios';
import Database from 'better-sqlite3';

import { keyOf, withAttachmentIds } from '@/protocol/records';
import { callerOf } from '@/server/testing/caller';
import { hashOf } from '@/server/testing/samples';
import { startServer } from '@/server/testing/serverProcess';
import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { adoptConnection } from '@/src/features/sync/data/connection';
import { closeDb } from '@/src/infrastructure/database/database';
import { loopbackAdapter } from '@/test/support/loopbackAdapter';
import { device } from '@/test/support/standIns/device';
import { allRecords, pageTexts, pickUp, receiptWithId, syncOnce } from '@/test/support/syncDevices';

const PHOTO = '5146d2d0-8b52-4bd9-ad17-0891d85aa56f';
const TOKEN = 'the-phones-token';

function inDatabase(path, work) {
  const db = new Database(join(device.firstRoot, path));
  try {
    return work(db);
  } finally {
    db.close();
  }
}

const dump = (db) => {
  const schema = db.prepare('SELECT type, name, sql FROM sqlite_master').all();
  const tables = schema.filter(({ type }) => type === 'table');
  return JSON.stringify([schema, tables.map(({ name }) => db.prepare(`SELECT * FROM ${name}`).all())]);
};

beforeEach(() => {
  cpSync(join(__dirname, '1'), join(device.root, 'documents'), { recursive: true });
  cpSync(join(__dirname, 'server-1'), join(device.root, 'server'), { recursive: true });
});

test('a phone’s migration that is interrupted at any statement leaves format 1 whole', async () => {
  const path = 'documents/SQLite/receipts.db';
  const before = readFileSync(join(device.root, path));
  let interruptions = 0;
  for (let isMigrated = false; !isMigrated; interruptions++) {
    let statementsLeft = interruptions;
    device.beforeStatement = (sql) => {
      if (statementsLeft-- <= 0 && !isMigrated) throw new Error('The battery is empty');
      isMigrated ||= sql.includes('user_version = 2');
    };
    await receiptWithId(PHOTO).catch(closeDb);
    expect(readFileSync(join(device.root, path)).equals(before)).toBe(!isMigrated);
  }
  expect(interruptions).toBeGreaterThan(5);
  expect(await receiptWithId(PHOTO)).toMatchObject({ amount: 4990, pages: [{ bytes: 67852 }] });
});

test('a file that a receipt holds twice becomes two records, with the ids that the server gives', async () => {
  inDatabase('documents/SQLite/receipts.db', (db) =>
    db.exec(`INSERT INTO attachments SELECT 'again', receipt_id, 1, kind, mime_type, 'attachments/again', page_count,
      bytes, sha256, source_sha256 FROM attachments WHERE receipt_id = '${PHOTO}'`),
  );
  const expected = withAttachmentIds(PHOTO, (await receiptWithId(PHOTO)).pages).map(
    ({ recordId }) => recordId,
  );
  const pages = (await allRecords()).filter(({ content }) => content.receiptId === PHOTO);
  expect(pages.map(({ id, content }) => [id, content.position])).toEqual([
    [expected[0], 0],
    [expected[1], 1],
  ]);
});

test('a server’s migration that fails halfway leaves format 1 whole', async () => {
  const before = inDatabase('server/sync.db', (db) => {
    db.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON records BEGIN SELECT raise(ABORT, 'The disk is full'); END",
    );
    return dump(db);
  });
  await expect(startServer({ DATA_DIR: join(device.root, 'server') })).rejects.toThrow('The disk is full');
  expect(inDatabase('server/sync.db', dump)).toBe(before);
});

test('a server refuses the data of a newer one', async () => {
  await (await startServer({ DATA_DIR: join(device.root, 'server') })).kill();
  inDatabase('server/sync.db', (db) => db.exec("INSERT INTO kysely_migration VALUES ('999', '9999')"));
  await expect(startServer({ DATA_DIR: join(device.root, 'server') })).rejects.toThrow('Update the server');
});

test('a phone and its server migrate to the very same records, and a new device gets them with their files', async () => {
  const lastStamp = inDatabase('server/sync.db', (db) => {
    db.prepare('UPDATE devices SET token_hash = ?').run(hashOf(TOKEN));
    return db.prepare('SELECT last_stamp FROM accounts').pluck().get();
  });
  const server = await startServer({ DATA_DIR: join(device.root, 'server') });
  try {
    axios.defaults.adapter = loopbackAdapter;
    const phone = callerOf({ baseURL: server.address }, TOKEN);
    const records = await allRecords();
    const onServer = (await phone.pullAll()).map(({ record }) => record);
    expect(onServer.sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1))).toEqual(records);
    expect(records.filter(({ kind }) => kind === 'attachment')).toHaveLength(2);
    expect((await phone.http.get('/sync/pull', { params: { seen: lastStamp } })).status).toBe(200);

    const photo = await pageTexts(PHOTO);
    await pickUp('tablet');
    await changeSettings({ syncEnabled: true });
    await adoptConnection(server.address, TOKEN, 'any');
    expect(await syncOnce()).toBe(0);
    expect(await allRecords()).toEqual(records);
    expect(await pageTexts(PHOTO)).toEqual(photo);
  } finally {
    await server.kill();
  }
});
