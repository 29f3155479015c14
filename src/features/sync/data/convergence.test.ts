import { eq } from 'drizzle-orm';
import * as Crypto from 'expo-crypto';
import fc from 'fast-check';

import { hashOf } from '@/server/testing/samples';
import * as merchantStore from '@/src/features/merchants/data/merchantStore';
import { deleteReceipt } from '@/src/features/receipts/data/receiptChanges';
import { HttpError } from '@/src/infrastructure/api/httpCaller';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { attachments, categories, merchants, receipts } from '@/src/infrastructure/database/schema';
import { updateStamp } from '@/src/infrastructure/database/stamps';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { fold } from '@/src/utils/folding';
import { seedReceipt } from '@/test/support/seed';
import * as devices from '@/test/support/syncDevices';

import { isLater } from '@/protocol/versions';

// Ids decide ties and merges, so they too must follow from the seed.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('@/test/support/standIns/crypto'),
  randomUUID: jest.fn(),
}));

const NAMES = ['Lidl', 'LIDL', 'Müller', 'muller', 'Ikea'];
const ACTIONS = ['add', 'add', 'edit', 'edit', 'edit', 'delete', 'merge', 'rename', 'drop', 'category'];
const SYNCS = ['sync', 'sync', 'sync', 'sync', 'lose a reply', 'delay a push'];

const steps = fc.array(
  fc.record({
    device: fc.nat(2),
    action: fc.constantFrom(...ACTIONS, ...SYNCS, ...SYNCS),
    one: fc.nat(20),
    other: fc.nat(20),
    pause: fc.constantFrom(0, 1, 60_000),
  }),
  { minLength: 25, maxLength: 70, size: 'max' },
);
const skews = fc.array(fc.constantFrom(-86_400_000, -60_000, 0, 0, 3_600_000), {
  minLength: 3,
  maxLength: 3,
});

const rowsOf = (table) => readDb((db) => db.select().from(table).orderBy(table.id));
const liveRows = async (table) => (await rowsOf(table)).filter((row) => !row.deleted);
const nth = (items, index) => items[index % items.length];
const change = (work) => writeDb(['merchants'], work);

/** Does what a user might, where this device has something to do it to. */
async function act({ action, one, other }, label) {
  const receipt = nth(await liveRows(receipts), one);
  const shops = await liveRows(merchants);
  const [shop, otherShop] = [nth(shops, one), nth(shops, other)];
  const name = nth(NAMES, other);
  const namesake = shops.find(({ nameFolded }) => nameFolded === fold(name));
  const known = ({ id }) => readDb((db) => merchantStore.findMerchant(db, id));

  if (action === 'add' && (await liveRows(receipts)).length < 20) {
    const merchant = namesake ?? merchantStore.blankMerchant(name);
    if (!namesake) await change((db) => merchantStore.putMerchant(db, merchant));
    const pages = [await devices.pageWith(label)];
    await seedReceipt({ merchantId: merchant.id, notes: label, pages }, Crypto.randomUUID());
  } else if (action === 'edit' && receipt) {
    await devices.editReceipt(receipt.id, { notes: label, pages: [await devices.pageWith(label)] });
  } else if (action === 'delete' && receipt) {
    await deleteReceipt(receipt.id);
  } else if (action === 'merge' && shop !== otherShop) {
    const pair = [await known(shop), await known(otherShop)];
    await change((db) => merchantStore.mergeMerchants(db, ...pair));
  } else if (action === 'rename' && shop && !namesake) {
    const renamed = { ...(await known(shop)), name, phone: label };
    await change((db) => merchantStore.putMerchant(db, renamed));
  } else if (action === 'drop' && shop) {
    for (const { id, merchantId } of await liveRows(receipts))
      if (merchantId === shop.id) await deleteReceipt(id);
    await change((db) => merchantStore.deleteMerchant(db, shop.id));
  } else if (action === 'category') {
    const { id } = nth(await rowsOf(categories), one % 2);
    const values = { name: label, deleted: other % 3 === 0 };
    await change(async (db) =>
      db
        .update(categories)
        .set({ ...values, ...(await updateStamp(db)) })
        .where(eq(categories.id, id)),
    );
  }
}

async function syncBadly(server, { action, one }, delayed) {
  const { relay } = server;
  let requestsLeft = one % 4;
  server.relay = async (request, deliver) => {
    if (action === 'delay a push' && request === 'POST /sync/push') delayed.push(deliver);
    else if (action === 'lose a reply' && requestsLeft-- === 0) deliver();
    else return deliver();
    throw new Error('Network Error');
  };
  await devices.syncOnce().catch((error) => expect(error).toBeInstanceOf(HttpError));
  server.relay = relay;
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

  const latestEdits = new Map();
  const delayed = [];
  const editable = async () => [...(await rowsOf(receipts)), ...(await rowsOf(categories))];
  for (const [index, step] of plan.entries()) {
    await devices.pickUp(names[step.device]);
    Date.now.mockReturnValue((time += step.pause) + clockSkews[step.device]);
    if (SYNCS.includes(step.action)) {
      if (step.other % 3 === 0) delayed.shift()?.();
      await syncBadly(server, step, delayed);
      continue;
    }
    const before = new Map((await editable()).map((row) => [row.id, row.updatedAt]));
    await act(step, `step ${index}`);
    for (const row of (await editable()).filter(({ id, updatedAt }) => before.get(id) !== updatedAt)) {
      if (!latestEdits.has(row.id) || isLater(row, latestEdits.get(row.id))) latestEdits.set(row.id, row);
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
    expect(await devices.syncOnce()).toBe(0);
    const rows = new Map((await editable()).map((row) => [row.id, row]));
    for (const [id, { notes, name: label, deleted, updatedAt }] of latestEdits) {
      const row = rows.get(id);
      expect([row.notes, row.name, row.deleted, row.updatedAt]).toEqual([notes, label, deleted, updatedAt]);
    }

    const [shops, live] = [await liveRows(merchants), await liveRows(receipts)];
    expect(shops.map((shop) => shop.nameFolded)).toEqual(shops.map((shop) => fold(shop.name)));
    for (const { id, merchantId, notes } of live) {
      expect(shops.map((shop) => shop.id)).toContain(merchantId);
      expect(await devices.pageTexts(id)).toContain(notes);
    }
    expect(await documentFiles.list('attachments')).toHaveLength((await rowsOf(attachments)).length);
    states.push([rows, await rowsOf(merchants)]);
  }
  expect(states).toEqual([states[0], states[0], states[0]]);
  expect(server.requests).toEqual(Array(3).fill('GET /sync/pull'));
}

afterEach(() => jest.restoreAllMocks());

test('three devices always settle on the latest edit, with skewed clocks, lost replies and late pushes', async () => {
  jest.spyOn(Date, 'now');
  await fc.assert(fc.asyncProperty(steps, skews, play), {
    seed: Number(process.env.SYNC_SEED ?? 1),
    numRuns: Number(process.env.SYNC_RUNS ?? 25),
    endOnFailure: true,
  });
}, 1_800_000);
