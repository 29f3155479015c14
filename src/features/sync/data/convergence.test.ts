import * as Crypto from 'expo-crypto';
import fc from 'fast-check';

import { keyOf } from '@/protocol/records';
import { isLater } from '@/protocol/versions';
import { hashOf } from '@/server/testing/samples';
import { HttpError } from '@/src/infrastructure/api/httpCaller';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import * as devices from '@/test/support/syncDevices';

import { act, ACTIONS } from '../testing/userActions';

// Ids decide ties and merges, so they too must follow from the seed.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('@/test/support/standIns/crypto'),
  randomUUID: jest.fn(),
}));

const SYNCS = ['sync', 'sync', 'sync', 'sync', 'lose a reply', 'delay a push', 'fail the files'];
const SERVER_EVENTS = ['back up the server', 'restore the server'];

const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    action: fc.constantFrom(...ACTIONS, ...SYNCS, ...SYNCS, ...SYNCS, ...SERVER_EVENTS),
    one: fc.nat(20),
    other: fc.nat(20),
    pause: fc.constantFrom(0, 1, 60_000),
  }),
  { minLength: 40, maxLength: 90, size: 'max' },
);
const skews = fc.array(fc.constantFrom(-86_400_000, -60_000, 0, 0, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

async function syncBadly(server, { action, one }, delayed) {
  const { relay } = server;
  let requestsLeft = one % 4;
  server.relay = async (request, deliver) => {
    if (action === 'fail the files' && request.includes('/media/')) return [502];
    if (action === 'delay a push' && request === 'POST /sync/push') delayed.push(deliver);
    else if (action === 'lose a reply' && requestsLeft-- === 0) deliver();
    else return deliver();
    throw new Error('Network Error');
  };
  await devices.syncOnce().catch((error) => expect(error).toBeInstanceOf(HttpError));
  server.relay = relay;
}

const recordsByKey = async () =>
  new Map((await devices.allRecords()).map((record) => [keyOf(record), record]));
const liveOf = (records, wanted) =>
  [...records.values()].filter(({ kind, deleted }) => kind === wanted && !deleted);

/** Each record is its latest edit, but for what sync may repair. */
function expectNothingLost(records, latestEdits) {
  for (const [key, edit] of latestEdits) {
    const record = records.get(key);
    expect(record.updatedAt).toBe(edit.updatedAt);
    const { merchantId: _merchant, categoryId: _category, ...content } = edit.content;
    const isRepaired = record.updatedBy !== edit.updatedBy;
    if (!isRepaired) expect(record).toEqual(edit);
    else if (edit.kind === 'receipt' && !edit.deleted)
      expect(record).toMatchObject({ deleted: false, content });
    else if (edit.kind === 'receipt') expect(record.deleted).toBe(false);
    else if (edit.kind === 'transcript') expect(record.deleted).toBe(true);
    else {
      // A merchant or a category that was joined with its twin, or brought back for a receipt.
      expect(record.content.name).toBe(content.name);
      if (record.deleted && !edit.deleted) expect(record.content.mergedInto).not.toBeNull();
    }
  }
  for (const page of liveOf(records, 'attachment')) {
    const receipt = records.get(`receipt/${page.content.receiptId}`);
    if (receipt.deleted) expect(receipt.updatedAt).toBeGreaterThanOrEqual(page.updatedAt);
  }
}

/** Receipts have their merchant and files. A file can be gone only where a deletion was undone. */
async function expectWhole(records, everDeleted) {
  let files = 0;
  for (const { id, content } of liveOf(records, 'receipt')) {
    expect(records.get(`merchant/${content.merchantId}`).deleted).toBe(false);
    const wanted = liveOf(records, 'attachment').filter((page) => page.content.receiptId === id);
    const { pages } = await devices.receiptWithId(id);
    expect(pages.map(({ sha256 }) => sha256).sort()).toEqual(
      wanted.map((page) => page.content.sha256).sort(),
    );
    for (const [index, text] of (await devices.pageTexts(id)).entries()) {
      if (text !== null || !everDeleted.has(id)) expect(hashOf(text)).toBe(pages[index].sha256);
      if (text !== null) files++;
    }
  }
  expect(await documentFiles.list('attachments')).toHaveLength(files);
  for (const kind of ['merchant', 'category']) {
    const names = liveOf(records, kind).flatMap(({ content }) => content.name?.toUpperCase() ?? []);
    expect(names).toEqual([...new Set(names)]);
  }
}

let scenario = 0;

async function play(plan, clockSkews) {
  const server = devices.serveFromMemory();
  const names = clockSkews.map((_skew, index) => `${++scenario}-${index}`);
  let [time, idCount] = [1_750_000_000_000, 0];
  Crypto.randomUUID.mockImplementation(() =>
    hashOf(`${plan.length} ${idCount++}`).replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5'),
  );
  for (const name of names) {
    await devices.pickUp(name);
    await devices.connectTo(server);
  }

  const [latestEdits, everDeleted, delayed] = [new Map(), new Set(), []];
  let restoreServer = server.backUp();
  for (const [index, step] of plan.entries()) {
    await devices.pickUp(names[step.device]);
    Date.now.mockReturnValue((time += step.pause) + clockSkews[step.device]);
    if (step.action === 'back up the server') restoreServer = server.backUp();
    else if (step.action === 'restore the server') {
      delayed.length = 0;
      restoreServer();
    } else if (SYNCS.includes(step.action)) {
      if (step.other % 3 === 0) delayed.shift()?.();
      await syncBadly(server, step, delayed);
    } else {
      const before = await recordsByKey();
      const mayStamp = await act(step, `step ${index}`);
      for (const [key, record] of await recordsByKey()) {
        if (before.get(key)?.updatedAt === record.updatedAt) continue;
        if (before.has(key)) expect(mayStamp).toContain(key);
        if (record.deleted) everDeleted.add(record.id);
        if (!latestEdits.has(key) || isLater(record, latestEdits.get(key))) latestEdits.set(key, record);
      }
    }
  }

  // Repairs that went back and forth for ever would otherwise hang the test.
  server.requests = [];
  server.relay = async (_request, deliver) => (server.requests.length < 1000 ? deliver() : [500]);
  for (const name of [...names, ...names, ...names]) {
    await devices.pickUp(name);
    await devices.syncOnce();
    for (const deliver of delayed.splice(0)) deliver();
  }

  const states = [];
  server.requests = [];
  for (const name of names) {
    await devices.pickUp(name);
    await devices.syncOnce();
    const records = await recordsByKey();
    expectNothingLost(records, latestEdits);
    await expectWhole(records, everDeleted);
    states.push(records);
  }
  const onServer = new Map([...server.account().changes].map(([key, { record }]) => [key, record]));
  expect(states).toEqual([onServer, onServer, onServer]);
  expect(server.requests).not.toContain('POST /sync/push');
}

afterEach(() => jest.restoreAllMocks());

test('three devices lose nothing but to a later edit of the same record, whatever clocks, network and server do', async () => {
  jest.spyOn(Date, 'now');
  await fc.assert(fc.asyncProperty(steps, skews, play), {
    seed: Number(process.env.SYNC_SEED ?? 1),
    numRuns: Number(process.env.SYNC_RUNS ?? 15),
    endOnFailure: true,
  });
}, 1_800_000);
