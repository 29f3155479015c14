// One suite for the stand-in and the real server. `.ci/sync-backends` sets SYNC_BACKENDS to the variables of a
// PostgreSQL database and an S3 bucket, and the real server then runs as two instances on those.
import { randomBytes, randomUUID } from 'node:crypto';

import { BOUNDS, FORMAT } from '@/protocol/records';
import { MemorySyncServer } from '@/test/support/standIns/syncServer';

import { addAccount, issueCode, redeemCode } from './accounts';
import { readConfig } from './config';
import { openServerDb } from './database';
import { openMediaLibrary } from './media/library';
import { callerOf } from './testing/caller';
import { attachmentRecord, hashOf, receiptRecord } from './testing/samples';
import { startServer } from './testing/serverProcess';

const backends = process.env.SYNC_BACKENDS ? JSON.parse(process.env.SYNC_BACKENDS) : null;

let instances;
let db;

beforeAll(async () => {
  instances = await Promise.all(backends ? [startServer(backends), startServer(backends)] : [startServer()]);
  db = await openServerDb(readConfig(instances[0].variables));
});

afterAll(async () => {
  await db.destroy();
  await Promise.all(instances.map((instance) => instance.dispose()));
});

const real = {
  target: (index) => ({ baseURL: instances[index % instances.length].address }),
  async newToken() {
    const account = randomUUID();
    await addAccount(db, account);
    return redeemCode(db, await issueCode(db, account), 'Test phone');
  },
};

const memory = new MemorySyncServer();
const standIn = {
  target: () => ({ adapter: memory.adapter }),
  newToken: async () => memory.issueToken(memory.account(randomUUID())),
};

const recordsIn = (changes) => changes.map(({ record }) => record);

describe.each([
  ['the stand-in', standIn],
  [backends ? 'two instances on PostgreSQL and S3' : 'the server on SQLite', real],
])('%s', (_name, server) => {
  // One account through two instances, another account, and nobody.
  let phone, tablet, neighbour, stranger;

  beforeEach(async () => {
    const token = await server.newToken();
    phone = callerOf(server.target(0), token);
    tablet = callerOf(server.target(1), token);
    neighbour = callerOf(server.target(0), await server.newToken());
    stranger = callerOf(server.target(1));
  });

  test('reports its health to anyone', async () => {
    expect(await stranger.http.get('/health')).toMatchObject({ status: 200, data: { status: 'ok' } });
  });

  test.each([undefined, 'made-up'])('answers 401 to the token %s', async (token) => {
    const caller = callerOf(server.target(0), token);
    const bytes = randomBytes(10);
    const replies = await Promise.all([
      caller.push(receiptRecord()),
      caller.http.get('/sync/pull'),
      caller.http.post('/codes', {}),
      caller.http.head(`/media/${hashOf(bytes)}`),
      caller.upload(bytes),
      caller.download(hashOf(bytes)),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401, 401]);
  });

  test('a code lets exactly one device into the account', async () => {
    const record = receiptRecord();
    await phone.push(record);
    const { code } = (await phone.http.post('/codes', {})).data;
    expect((await stranger.join('AAAAA-AAAAA')).status).toBe(401);

    const replies = await Promise.all([0, 1, 2].map((index) => callerOf(server.target(index)).join(code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
    const { token } = replies.find(({ status }) => status === 200).data;
    expect(recordsIn(await callerOf(server.target(0), token).pullAll())).toEqual([record]);
  });

  test('names the account of a code and counts its receipts, without using the code up', async () => {
    await phone.push(receiptRecord(), receiptRecord(), receiptRecord({ deleted: true }));
    const { code } = (await phone.http.post('/codes', {})).data;
    const { accountId } = (await phone.http.get('/sync/pull')).data;
    for (let times = 0; times < 2; times++) {
      const { data } = await stranger.http.post('/codes/account', { code });
      expect(data).toEqual({ id: accountId, name: expect.any(String), receipts: 2 });
    }
  });

  test.each([FORMAT - 1, FORMAT + 1])('exchanges nothing with an app of format %d', async (format) => {
    const params = { format };
    const replies = await Promise.all([
      phone.http.post('/sync/push', { records: [receiptRecord()] }, { params }),
      phone.http.get('/sync/pull', { params }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([426, 426]);
    expect(await phone.pullAll()).toEqual([]);
  });

  test('tells a device that knows a stamp which it was not given that the server has gone back', async () => {
    const { stamp } = (await phone.push(receiptRecord())).data;
    const statusWith = async (seen) => (await tablet.http.get('/sync/pull', { params: { seen } })).status;
    expect([await statusWith(stamp), await statusWith(stamp + 1)]).toEqual([200, 409]);
  });

  test('hands back records of each kind as they were pushed, whatever their text', async () => {
    const head = { updatedAt: 5, updatedBy: 'phone', deleted: false };
    const contact = { address: 'Rue 1\nParis', phone: null, email: null, website: null };
    const items = [{ name: 'Dryer', amount: 49900, serial: 'SN 1', warrantyMonths: 60 }];
    const records = [
      { ...head, kind: 'category', id: randomUUID(), content: { name: null, sort: 2.5, mergedInto: null } },
      {
        ...head,
        kind: 'merchant',
        id: randomUUID(),
        content: { name: 'L’Œuf & "Söhne"', origin: 'read', ...contact, clues: ['a'], mergedInto: null },
      },
      receiptRecord({}, { amount: null, product: "'; -- \0 🧾 \ud800", notes: '€'.repeat(10_000) }),
      receiptRecord(
        {},
        {
          subTotals: [
            { amount: 1250, currency: 'CHF', number: 'A-1', firstPage: 0, lastPage: 1, leftOut: true },
          ],
          items,
          seller: {
            printedName: 'Shop',
            marketplace: 'eBay',
            details: { vatNumber: 'DE1' },
            clues: ['vat:DE1'],
          },
          origins: { amount: 'typed' },
          consumable: true,
        },
      ),
      attachmentRecord(receiptRecord(), randomBytes(9)),
      { ...head, kind: 'transcript', id: randomUUID(), content: { text: 'a\nb\fc', items, language: 'fr' } },
    ];
    expect((await phone.push(...records)).data).toMatchObject({ refused: [] });
    expect(recordsIn(await tablet.pullAll())).toEqual(records);
  });

  test('the later write wins in any order, the device id breaks a tie, and a repeat changes nothing', async () => {
    const id = randomUUID();
    const version = (updatedAt, updatedBy, deleted = false) =>
      receiptRecord({ id, updatedAt, updatedBy, deleted });
    await phone.push(version(20, 'b'), version(10, 'z'));
    await tablet.push(version(20, 'a'));
    const [first] = await phone.pullAll();
    expect(first.record).toEqual(version(20, 'b'));

    await tablet.push(version(20, 'b'));
    expect(await phone.pullAll(first.stamp)).toEqual([]);

    await tablet.push(version(20, 'c'), version(21, 'a', true), version(21, 'a', true));
    expect(recordsIn(await phone.pullAll(first.stamp))).toEqual([version(21, 'a', true)]);
  });

  test('an old edit that is pushed late still reaches a device that has pulled since', async () => {
    await phone.push(receiptRecord({ updatedAt: 2_000_000_000_000 }));
    const [{ stamp }] = await phone.pullAll();
    const late = receiptRecord({ updatedAt: 1 });
    await tablet.push(late);
    expect(recordsIn(await phone.pullAll(stamp))).toEqual([late]);
  });

  test('pages a pull by count and by size', async () => {
    await phone.push(...Array.from({ length: 200 }, () => receiptRecord()));
    for (let count = 0; count < 3; count++) {
      await phone.push(...Array.from({ length: 40 }, () => receiptRecord({}, { notes: 'n'.repeat(10_000) })));
    }
    const { changes, more } = (await tablet.http.get('/sync/pull')).data;
    expect([changes.length, more]).toEqual([200, true]);
    const second = (await tablet.http.get('/sync/pull', { params: { since: changes.at(-1).stamp } })).data;
    expect([second.changes.length, second.more]).toEqual([47, true]);
    expect(await tablet.pullAll()).toHaveLength(320);
  });

  test('a device that pulls during many pushes misses none of them', async () => {
    const batches = Array.from({ length: 40 }, (_, index) =>
      Array.from({ length: index % 2 ? 1 : 60 }, () => receiptRecord()),
    );
    let pushing = true;
    const pushes = Promise.all(batches.map((batch, index) => (index % 3 ? phone : tablet).push(...batch)));
    void pushes.finally(() => (pushing = false));
    const seen = [];
    for (let last = false; !last;) {
      last = !pushing;
      seen.push(...(await tablet.pullAll(seen.at(-1)?.stamp)));
    }
    expect(seen.map(({ record }) => record.id).sort()).toEqual(
      batches
        .flat()
        .map(({ id }) => id)
        .sort(),
    );
    expect(seen.every(({ stamp }, index) => index === 0 || stamp > seen[index - 1].stamp)).toBe(true);
  });

  test('refuses each invalid record and keeps the others', async () => {
    const good = receiptRecord();
    const { data } = await phone.push(
      receiptRecord({}, { amount: -1 }),
      good,
      receiptRecord({}, { purchaseDate: '2024-02-30' }),
      receiptRecord({}, { orderUrl: 'file:///receipt' }),
      receiptRecord({}, { notes: 'n'.repeat(10_001) }),
      receiptRecord({ id: 'not a uuid' }),
      null,
    );
    expect(data.refused).toEqual([0, 2, 3, 4, 5, 6]);
    expect(recordsIn(await tablet.pullAll())).toEqual([good]);
  });

  test('answers 400 to a malformed request', async () => {
    const replies = await Promise.all([
      phone.http.post('/sync/push', { records: 'all' }),
      phone.push(...Array.from({ length: 201 }, () => receiptRecord())),
      phone.http.get('/sync/pull', { params: { since: 'yesterday' } }),
      phone.download('not-a-hash'),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([400, 400, 400, 400]);
    expect(await phone.pullAll()).toEqual([]);
  });

  test.each([1, 200_000, BOUNDS.fileBytes])('stores a file of %d bytes under its hash', async (size) => {
    const bytes = randomBytes(size);
    expect((await tablet.http.head(`/media/${hashOf(bytes)}`)).status).toBe(404);
    expect((await phone.upload(bytes)).status).toBe(204);
    expect((await tablet.http.head(`/media/${hashOf(bytes)}`)).status).toBe(204);
    expect(hashOf(Buffer.from((await tablet.download(hashOf(bytes))).data))).toBe(hashOf(bytes));
  });

  test('keeps no file that is too large or does not match its hash', async () => {
    const large = Buffer.alloc(BOUNDS.fileBytes + 1);
    const claimed = hashOf('something else');
    expect((await phone.upload(large)).status).toBe(413);
    expect((await phone.upload(randomBytes(100), claimed)).status).toBe(400);
    expect((await phone.download(hashOf(large))).status).toBe(404);
    expect((await phone.download(claimed)).status).toBe(404);
  });

  test('one account never sees or changes the records and files of another', async () => {
    const [record, bytes] = [receiptRecord(), randomBytes(100)];
    await phone.upload(bytes);
    await phone.push(record);
    expect(await neighbour.pullAll()).toEqual([]);
    expect((await neighbour.download(hashOf(bytes))).status).toBe(404);
    expect((await neighbour.http.head(`/media/${hashOf(bytes)}`)).status).toBe(404);

    await neighbour.push({ ...record, updatedAt: record.updatedAt + 1, deleted: true });
    expect(recordsIn(await phone.pullAll())).toEqual([record]);
  });
});

describe('the real server', () => {
  test('loses nothing that it acknowledged when it is killed mid-push, and stores no half of a push', async () => {
    const token = await real.newToken();
    const doomed = await startServer(instances[0].variables);
    const caller = callerOf({ baseURL: doomed.address }, token);
    const bytes = randomBytes(100_000);
    await caller.upload(bytes);

    const acknowledged = [];
    const pushUntilDead = async () => {
      for (;;) {
        const batch = Array.from({ length: 50 }, () => receiptRecord());
        if ((await caller.push(...batch).catch(() => null))?.status !== 200) return;
        if (acknowledged.push(...batch.map(({ id }) => id)) >= 1000) void doomed.kill();
      }
    };
    await Promise.all(Array.from({ length: 6 }, pushUntilDead));
    await doomed.kill();

    const restarted = await startServer(doomed.variables);
    try {
      const reader = callerOf({ baseURL: restarted.address }, token);
      const stored = new Set((await reader.pullAll()).map(({ record }) => record.id));
      expect(acknowledged.length).toBeGreaterThanOrEqual(1000);
      expect(acknowledged.filter((id) => !stored.has(id))).toEqual([]);
      expect(stored.size % 50).toBe(0);
      expect((await reader.download(hashOf(bytes))).status).toBe(200);
    } finally {
      await restarted.kill();
    }
  });

  test('removes a file once no receipt has it, unless it was offered within a day', async () => {
    const caller = callerOf(real.target(0), await real.newToken());
    const files = Array.from({ length: 4 }, () => randomBytes(9));
    const [kept, dropped, offered, removed] = files;
    for (const bytes of files) await caller.upload(bytes);
    const [doomed, staying] = [receiptRecord(), receiptRecord()];
    await caller.push(doomed, attachmentRecord(doomed, kept), attachmentRecord(doomed, dropped));
    await caller.push(
      staying,
      attachmentRecord(staying, kept),
      attachmentRecord(staying, removed, { deleted: true }),
    );
    await caller.push(receiptRecord({ id: doomed.id, updatedAt: doomed.updatedAt + 1, deleted: true }));
    await db.updateTable('media').set({ offered_at: 0 }).where('sha256', 'in', files.map(hashOf)).execute();
    await caller.http.head(`/media/${hashOf(offered)}`);

    await (await openMediaLibrary(db, readConfig(instances[0].variables))).sweep();
    const replies = await Promise.all(files.map((bytes) => caller.download(hashOf(bytes))));
    expect(replies.map(({ status }) => status)).toEqual([200, 404, 200, 404]);
  });
});
