import { receiptRecord } from '@/server/testing/samples';
import {
  deleteMerchant,
  findMerchant,
  listMerchantNames,
  merchantsNear,
  mergeMerchants,
  putMerchant,
} from '@/src/features/merchants/data/merchantStore';
import { withClues } from '@/src/features/merchants/domain/clues';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import {
  agreed,
  connectTo,
  editReceipt,
  pickUp,
  receiptWithId,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

let server;

const change = (work) => writeDb(['merchants'], work);
const merge = (kept, absorbed) =>
  change(async (db) => mergeMerchants(db, await findMerchant(db, kept), await findMerchant(db, absorbed)));
const revise = (id, changes, learned = []) =>
  change(async (db) => putMerchant(db, withClues({ ...(await findMerchant(db, id)), ...changes }, learned)));
const rename = (id, name) => revise(id, { name });

beforeEach(async () => {
  server = serveFromMemory();
  for (const name of ['tablet', 'phone']) {
    await pickUp(name);
    await connectTo(server);
  }
});

test('same-named merchants from two devices become one, with all receipts, contact fields and clues', async () => {
  const first = await seedMerchant('Müller', { phone: '030 1' });
  await revise(first, {}, ['vat:DE1']);
  const ids = [await seedReceipt({ merchantId: first })];
  await pickUp('tablet');
  const second = await seedMerchant('MÜLLER', { email: 'a@example.org' });
  await revise(second, {}, ['vat:DE2']);
  ids.push(await seedReceipt({ merchantId: second }));

  const [kept] = [first, second].sort();
  expect(await agreed(() => readDb((db) => merchantsNear(db, 'muller')))).toMatchObject([
    {
      id: kept,
      phone: '030 1',
      email: 'a@example.org',
      clues: expect.arrayContaining(['vat:DE1', 'vat:DE2']),
    },
  ]);
  for (const id of ids) expect(await agreed(async () => (await receiptWithId(id)).merchantId)).toBe(kept);
});

test('moving a receipt to the surviving merchant does not undo an edit that arrives late', async () => {
  const [kept, absorbed] = [await seedMerchant('Saturn'), await seedMerchant('Saturn Mitte')];
  await agreed();
  await merge(kept, absorbed);
  await pickUp('tablet');
  const id = await seedReceipt({ merchantId: absorbed });
  await syncOnce();
  await editReceipt(id, { notes: 'written offline' });

  expect(await agreed(() => receiptWithId(id))).toMatchObject({ merchantId: kept, notes: 'written offline' });
});

test('a deleted merchant comes back for a receipt that another device added', async () => {
  const [needed, unneeded] = [await seedMerchant('Obi'), await seedMerchant('Bauhaus')];
  await agreed();
  for (const id of [needed, unneeded]) await change((db) => deleteMerchant(db, id));
  await pickUp('tablet');
  await seedReceipt({ merchantId: needed });

  expect(await agreed(() => readDb(listMerchantNames))).toEqual(['Obi']);
});

test('two merchants merged into each other on two devices leave one', async () => {
  const [one, other] = [await seedMerchant('Fnac'), await seedMerchant('Darty')];
  const id = await seedReceipt({ merchantId: one });
  await agreed();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 1000);
  await merge(one, other);
  await pickUp('tablet');
  await merge(other, one);
  clock.mockRestore();

  const names = await agreed(() => readDb(listMerchantNames));
  expect(names).toEqual([(await receiptWithId(id)).merchantName]);
});

test('a name that passes from one merchant to another merges nothing, even across pages', async () => {
  const [one, other] = [await seedMerchant('Real'), await seedMerchant('Kaufland')];
  await agreed();
  await rename(other, 'Globus');
  await rename(one, 'Kaufland');
  await syncOnce();
  for (let count = 0; count < 200; count++) server.store(receiptRecord());
  await rename(other, 'Globus Süd');
  await syncOnce();

  await pickUp('tablet');
  await syncOnce();
  expect(await readDb((db) => merchantsNear(db, 'kaufland'))).toMatchObject([{ id: one }]);
  expect((await readDb(listMerchantNames)).sort()).toEqual(['Globus Süd', 'Kaufland']);
});
