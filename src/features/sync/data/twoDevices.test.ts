// What two devices do without knowing of each other. Whatever is done second is later.
import { hashOf } from '@/server/testing/samples';
import { addCategory, moveCategory, renameCategory } from '@/src/features/categories/data/categoryChanges';
import { listCategories } from '@/src/features/categories/data/categoryStore';
import { editMerchant, joinMerchants } from '@/src/features/merchants/data/merchantChanges';
import { findMerchant, listMerchantNames } from '@/src/features/merchants/data/merchantStore';
import { asShown } from '@/src/features/merchants/data/sellerRows';
import { deleteReceipt, setArchived } from '@/src/features/receipts/data/receiptChanges';
import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import {
  agreed,
  allRecords,
  attachPage,
  connectTo,
  editReceipt,
  pageTexts,
  pageWith,
  pickUp,
  receiptWithId,
  saveSlip,
  serveFromMemory,
  syncOnce,
} from '@/test/support/syncDevices';

import { dropCopy, keepCopy, listCopies } from './copies';

let server;

async function on(name, action) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await pickUp(name);
  return action();
}

beforeEach(async () => {
  server = serveFromMemory();
  for (const name of ['tablet', 'phone']) await on(name, () => connectTo(server));
});
afterEach(() => jest.restoreAllMocks());

describe('pages', () => {
  let id;
  beforeEach(async () => {
    id = await seedReceipt({ pages: [await pageWith('first'), await pageWith('second')] });
    await agreed();
  });
  const remove = (index) => async () =>
    editReceipt(id, { pages: (await receiptWithId(id)).pages.filter((_page, at) => at !== index) });

  test.each(['before', 'after'])(
    'a photo attached %s the other device archives holds, as does that',
    async (order) => {
      const steps = [
        () => on('phone', () => attachPage(id, 'photo')),
        () => on('tablet', () => setArchived(id, true)),
      ];
      for (const step of order === 'before' ? steps : steps.reverse()) await step();
      const read = async () => [(await receiptWithId(id)).archived, await pageTexts(id)];
      expect(await agreed(read)).toEqual([true, ['first', 'second', 'photo']]);
    },
  );

  test('pages added on both devices all stay, and the same file only once', async () => {
    for (const name of ['phone', 'tablet']) {
      await on(name, () => attachPage(id, name));
      await attachPage(id, 'same');
    }
    expect((await agreed(() => pageTexts(id))).sort()).toEqual([
      'first',
      'phone',
      'same',
      'second',
      'tablet',
    ]);
  });

  test('removing one page does not bring back another', async () => {
    await on('tablet', remove(1));
    await on('phone', remove(0));
    expect(await agreed(() => documentFiles.list('attachments'))).toEqual([]);
  });

  test.each([
    ['an edit', () => editReceipt(id, { notes: 'still needed' }), []],
    ['a new page', () => attachPage(id, 'photo'), ['photo']],
  ])(
    '%s after a deletion brings the receipt back with its pages, which the server had dropped',
    async (_name, action, added) => {
      await on('tablet', () => deleteReceipt(id));
      await syncOnce();
      server.account().media.clear();
      await on('phone', action);
      expect(await agreed(() => pageTexts(id))).toEqual(['first', 'second', ...added]);
    },
  );

  test('a deletion holds against the pages that it saw, even from a clock that is ahead', async () => {
    await on('phone', () => attachPage(id, 'photo'));
    await agreed();
    Date.now.mockReturnValue(1);
    await on('tablet', () => deleteReceipt(id));
    expect(await agreed(() => receiptWithId(id))).toBeNull();
  });

  test('reading a receipt undoes no edit, and its text goes with a deletion', async () => {
    const items = [{ name: 'Dryer', amount: 49900, serial: 'WM814', warrantyMonths: 60 }];
    const read = () =>
      writeDb(['receipts'], (db) => putTranscript(db, id, { text: 'Dryer', items, language: 'en' }));
    await on('tablet', () => editReceipt(id, { notes: 'edited' }));
    await on('phone', read);
    await agreed(allRecords);
    expect(await receiptWithId(id)).toMatchObject({ notes: 'edited', items, language: 'en' });

    await on('tablet', () => deleteReceipt(id));
    await on('phone', read);
    expect(JSON.stringify([await agreed(allRecords), [...server.account().changes]])).not.toContain('Dryer');
  });
});

test('merging two merchants undoes neither an edit nor a deletion of their receipts', async () => {
  const [kept, absorbed] = [await seedMerchant('Saturn'), await seedMerchant('Saturn Mitte')];
  const ids = [await seedReceipt({ merchantId: absorbed }), await seedReceipt({ merchantId: absorbed })];
  await agreed();
  await on('tablet', () => editReceipt(ids[0], { notes: 'edited' }));
  await deleteReceipt(ids[1]);
  await on('phone', () => joinMerchants(kept, absorbed, {}));
  expect(await agreed(() => Promise.all(ids.map(receiptWithId)))).toMatchObject([
    { notes: 'edited', merchantName: 'Saturn' },
    null,
  ]);
});

test('a typed phone number outranks that of a slip saved later', async () => {
  const { merchantId } = await receiptWithId(await saveSlip('Elektro Lindner'));
  await agreed();
  await on('tablet', () => editMerchant(merchantId, { phone: '030 111111' }));
  await on('phone', () =>
    saveSlip('Elektro Lindner', { phone: '030 222222', email: 'info@lindner.example' }),
  );
  const shown = () => readDb(async (db) => asShown(db, await findMerchant(db, merchantId)));
  expect(await agreed(shown)).toMatchObject({ phone: '030 111111', email: 'info@lindner.example' });
});

test('moving a category does not undo the renaming of its neighbour', async () => {
  const [first, second] = await readDb(listCategories);
  await on('tablet', () => renameCategory(first.id, 'Gadgets'));
  await on('phone', () => moveCategory(second.id, -1));
  expect((await agreed(() => readDb(listCategories))).slice(0, 2)).toMatchObject([
    { id: second.id },
    { id: first.id, name: 'Gadgets' },
  ]);
});

describe('two devices that were filled before they connected', () => {
  const fill = (merchant, notes) => async () => {
    await addCategory('Baby');
    const categoryId = (await readDb(listCategories)).at(-1).id;
    return saveSlip(merchant, {}, { categoryId, notes, pages: [await pageWith('the same PDF')] });
  };
  let keptId, copyId;
  beforeEach(async () => {
    keptId = await on('phone', fill('Media Markt', 'Gift'));
    copyId = await on('tablet', fill('MediaMarkt', 'Box in the cellar'));
  });

  test('end with one shop, one category and an offer to drop the copy', async () => {
    expect(await agreed(() => readDb(listMerchantNames))).toHaveLength(1);
    const added = (await agreed(() => readDb(listCategories))).filter(({ name }) => name);
    expect(added).toMatchObject([{ name: 'Baby' }]);
    for (const id of [keptId, copyId])
      expect(await agreed(async () => (await receiptWithId(id)).categoryId)).toBe(added[0].id);
    expect(await agreed(() => readDb(listCopies))).toEqual([{ keptId, copyId }]);

    for (const name of ['phone', 'tablet']) await on(name, () => dropCopy({ keptId, copyId }));
    const left = async () => [
      (await receiptWithId(keptId)).notes,
      await pageTexts(keptId),
      await receiptWithId(copyId),
    ];
    expect(await agreed(left)).toEqual(['Gift\nBox in the cellar', ['the same PDF'], null]);
    expect(await readDb(listCopies)).toEqual([]);
  });

  test('are not asked about a copy that is wanted, or that one device made knowingly', async () => {
    await on('phone', async () => seedReceipt({ pages: [await pageWith('the same PDF')] }));
    await agreed();
    await keepCopy({ keptId, copyId });
    await seedReceipt();
    await syncOnce();
    expect(await readDb(listCopies)).toEqual([]);
  });
});

test('after the server is restored from an older backup, each device notices and sends what it lacks', async () => {
  const early = await seedReceipt();
  await agreed();
  const restore = server.backUp();
  await on('phone', () => editReceipt(early, { notes: 'after the backup' }));
  await agreed();
  const late = await on('tablet', async () => seedReceipt({ pages: [await pageWith('late')] }));
  await syncOnce();
  restore();

  // The phone's new stamps are higher than any that the tablet knows.
  await on('phone', () => seedReceipt());
  await syncOnce();
  await on('tablet', syncOnce);
  expect(server.account().media.has(hashOf('late'))).toBe(true);
  await on('third', () => connectTo(server));
  await syncOnce();
  expect([(await receiptWithId(early)).notes, await pageTexts(late)]).toEqual(['after the backup', ['late']]);
});
