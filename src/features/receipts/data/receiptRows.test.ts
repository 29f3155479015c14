import { sql } from 'drizzle-orm';

import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { itemNamed, seedMerchant, seedReceipt, seedTranscript } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { deleteReceipt, setArchived } from './receiptChanges';
import { listReceiptRows, listTextMatches } from './receiptRows';
import { indexNextChanges } from './search/searchIndex';

async function found(filter, stretch = { first: 0, count: 50 }) {
  const whole = { text: '', categoryId: null, shelf: 'active', ...filter };
  await indexNextChanges();
  const rows = await readDb(async (db) => [
    ...(await listReceiptRows(db, whole, stretch)),
    ...(await listTextMatches(db, whole, stretch)),
  ]);
  return rows.map(({ product, matchedLine }) => (matchedLine ? `${product}: ${matchedLine}` : product));
}

async function expectSearches(cases) {
  const results = [];
  for (const [text] of cases) results.push([text, await found({ text })]);
  expect(results).toEqual(cases);
}

test('names and amounts are found as people type them', async () => {
  const seed = async (shop, product, amount) =>
    seedReceipt({ merchantId: await seedMerchant(shop), product, amount });
  await seed('Amazon', 'Kettle WK-200', 4990);
  await seed('Darty', 'Lave-linge', 129900);
  await seed('Darty Nord', 'Micro-ondes 1000 W', 29900);
  await seed('Müller', 'iPhone 15', 99900);
  await seed('Sound Market', 'Handmixer RTX 4990', 1000);
  await seed('dm-drogerie markt', 'Shampoo', 195);
  await seed('H&M', 'Euro 2024 Trikot', 5000);
  await seed('Boettcher Shop', 'Toner', 700);

  await expectSearches([
    ['amazon 49,90 €', ['Kettle WK-200']],
    ['€ 49.90 amazon', ['Kettle WK-200']],
    ['49,90', ['Kettle WK-200']],
    ['darty 1 299,00', ['Lave-linge']],
    ['darty 1\u202f299,00\u00a0€', ['Lave-linge']],
    ['iphone 15 999,00', ['iPhone 15']],
    ['mueller', ['iPhone 15']],
    ['muller', ['iPhone 15']],
    ['böttcher', ['Toner']],
    ['shoe', []],
    ['iphone15', ['iPhone 15']],
    ['wk200', ['Kettle WK-200']],
    ['wk 200', ['Kettle WK-200']],
    ['dm', ['Shampoo']],
    ['undmar', []],
    ['mixer', ['Handmixer RTX 4990']],
    ['h&m 50 euro', ['Euro 2024 Trikot']],
    ['euro 2024', ['Euro 2024 Trikot']],
  ]);
});

test('merchant and product come first, then the other parts with the line that matched', async () => {
  await seedReceipt({ product: 'Dryer stand', purchaseDate: '2020-01-01' });
  const washer = await seedReceipt({
    merchantId: await seedMerchant('Elektro Nord'),
    product: 'Washer',
    orderNumber: '304-1000123',
    notes: 'First line\nThe box is in the cellar, on the top shelf behind the old paint tins',
  });
  await seedTranscript(washer, 'ELEKTRO NORD\nModell WM 814 weiß 49,90\fDryer T2 399,00\nSound Market', [
    itemNamed('Dryer T2', { serial: 'SN-77X19' }),
  ]);

  await expectSearches([
    ['dryer', ['Dryer stand', 'Washer: Dryer T2 · SN-77X19']],
    ['77x19', ['Washer: Dryer T2 · SN-77X19']],
    ['3041000123', ['Washer: 304-1000123']],
    ['WM814', ['Washer: Modell WM 814 weiß 49,90']],
    ['nord weiss', ['Washer: Modell WM 814 weiß 49,90']],
    ['paint', ['Washer: … behind the old paint tins']],
    ['wm814 cellar', ['Washer: … box is in the cellar, on the top shelf behind the old paint tins']],
    ['399,00', []],
    ['dm', []],
    ['wm814 stand', []],
  ]);
});

test('the index follows an edit, a new name and a deletion, and keeps nothing of a deleted receipt', async () => {
  const merchantId = await seedMerchant('Old name');
  const id = await seedReceipt({ merchantId, notes: 'attic' });
  await seedTranscript(id, 'secret line');
  await expectSearches([['attic', ['Toaster: attic']]]);

  await seedReceipt({ merchantId, product: 'Grill', notes: 'garage' }, id);
  await writeDb([], (db) => db.run(sql`UPDATE merchants SET name = 'New shop'`));
  await expectSearches([
    ['attic', []],
    ['toaster', []],
    ['old', []],
    ['new grill garage', ['Grill: garage']],
  ]);

  // As sync does, which writes every column of a row.
  await writeDb([], (db) => db.run(sql`UPDATE receipts SET product_key = ''`));
  await expectSearches([['grill', ['Grill']]]);

  await deleteReceipt(id);
  const left = sql`SELECT key FROM search_texts UNION SELECT grams FROM search_grams
    UNION SELECT text FROM transcripts UNION SELECT product_key FROM receipts`;
  expect(await readDb((db) => db.values(left))).toEqual([['']]);
});

test('a search ignores case, accents and word order, and takes signs as text', async () => {
  await seedReceipt({ merchantId: await seedMerchant('Media Märkt'), product: 'Cafetière', amount: 100 });
  await seedReceipt({ merchantId: await seedMerchant("L'Œuf"), product: '100% wool', amount: 4990 });
  await seedReceipt({ product: 'Größe_L 55" TV', amount: 14990 });

  for (const [text, products] of [
    ['CAFETIERE', ['Cafetière']],
    ['markt', ['Cafetière']],
    ['mediamarkt', ['Cafetière']],
    ['  cafe   MEDIA ', ['Cafetière']],
    ['l’oeuf', ['100% wool']],
    ['grösse', ['Größe_L 55" TV']],
    ['%', ['100% wool']],
    ['_', ['Größe_L 55" TV']],
    ['"', ['Größe_L 55" TV']],
    ["'", ['100% wool']],
    ['49,90', ['100% wool']],
    ['49.90 €', ['100% wool']],
    ['wool 49,90', ['100% wool']],
    ['media 49,90', []],
    ['9,90', []],
    ['\\', []],
    [Array.from({ length: 3000 }, (_, index) => `word${index}`).join(' '), []],
  ]) {
    expect([text, await found({ text })]).toEqual([text, products]);
  }
});

test('rows come newest purchase first, from the chosen shelf and category, and never deleted', async () => {
  await seedReceipt({ product: 'old', purchaseDate: '2023-12-31', categoryId: 'tools' });
  await seedReceipt({ product: 'new', purchaseDate: '2024-02-01' });
  await setArchived(
    await seedReceipt({ product: 'settled', purchaseDate: '2024-01-01', categoryId: 'tools' }),
    true,
  );
  await deleteReceipt(await seedReceipt({ product: 'gone' }));

  expect(await found({})).toEqual(['new', 'old']);
  expect(await found({ shelf: 'archived' })).toEqual(['settled']);
  expect(await found({ shelf: 'both' })).toEqual(['new', 'settled', 'old']);
  expect(await found({ shelf: 'both', categoryId: 'tools' })).toEqual(['settled', 'old']);
  expect(await found({ shelf: 'both' }, { first: 1, count: 1 })).toEqual(['settled']);
});

test.each([
  { shelf: 'active' },
  { shelf: 'archived', categoryId: 'tools' },
  { shelf: 'both', text: 'media 49,90' },
])('the list for %j is read in order from its index, without sorting', async (filter) => {
  let statement = '';
  device.beforeStatement = (text) => (statement = text);
  await readDb((db) =>
    listReceiptRows(db, { text: '', categoryId: null, ...filter }, { first: 0, count: 50 }),
  );

  const explain = sql.raw(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', '1')}`);
  const plan = String(await readDb((db) => db.values(explain)));
  expect(plan).toContain('receipts_by_date');
  expect(plan).not.toContain('TEMP B-TREE');
});
