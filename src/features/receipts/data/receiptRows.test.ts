import { sql } from 'drizzle-orm';

import { readDb } from '@/src/infrastructure/database/database';
import { seedMerchant, seedReceipt } from '@/test/support/seed';
import { device } from '@/test/support/standIns/device';

import { deleteReceipt, setArchived } from './receiptChanges';
import { listReceiptRows } from './receiptRows';

async function found(filter, stretch = { first: 0, count: 50 }) {
  const rows = await readDb((db) =>
    listReceiptRows(db, { text: '', categoryId: null, shelf: 'active', ...filter }, stretch),
  );
  return rows.map((row) => row.product);
}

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
  await found(filter);

  const explain = sql.raw(`EXPLAIN QUERY PLAN ${statement.replaceAll('?', '1')}`);
  const plan = String(await readDb((db) => db.values(explain)));
  expect(plan).toContain('receipts_by_date');
  expect(plan).not.toContain('TEMP B-TREE');
});
