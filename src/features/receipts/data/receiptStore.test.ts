import { changeSettings } from '@/src/features/settings/data/settingsStore';
import { readDb } from '@/src/infrastructure/database/database';
import { seedMerchant, seedReceipt } from '@/test/support/seed';

import { findReceipt } from './receiptStore';

test('a receipt comes back as it was saved, with its merchant’s name', async () => {
  const id = await seedReceipt({
    merchantId: await seedMerchant('Müller'),
    subTotals: [
      { amount: 1250, leftOut: false },
      { amount: 3740, leftOut: false },
    ],
  });
  expect(await readDb((db) => findReceipt(db, id))).toMatchObject({
    merchantName: 'Müller',
    amount: 4990,
    subTotals: [
      { amount: 1250, leftOut: false },
      { amount: 3740, leftOut: false },
    ],
    archived: false,
  });
});

test('of saves made at once, only 20 pass until the app is unlocked, and edits stay open', async () => {
  const saves = await Promise.allSettled(Array.from({ length: 22 }, () => seedReceipt()));
  expect(saves.filter((save) => save.reason?.code === 'quota-reached')).toHaveLength(2);

  const id = await seedReceipt({ product: 'Kettle' }, saves[0].value);
  expect(await readDb((db) => findReceipt(db, id))).toMatchObject({ product: 'Kettle' });

  await changeSettings({ unlocked: true });
  await expect(seedReceipt()).resolves.toEqual(expect.any(String));
});
