import { randomUUID } from 'node:crypto';

import { putReceipt } from '@/src/features/receipts/data/receiptStore';
import { writeDb } from '@/src/infrastructure/database/database';
import { merchants } from '@/src/infrastructure/database/schema';
import { insertStamp } from '@/src/infrastructure/database/stamps';
import { fold } from '@/src/utils/folding';

export async function seedMerchant(name, contact = {}) {
  const id = randomUUID();
  await writeDb(['merchants'], async (db) =>
    db.insert(merchants).values({ id, name, nameFolded: fold(name), ...contact, ...(await insertStamp(db)) }),
  );
  return id;
}

export async function seedReceipt(content = {}, id = randomUUID()) {
  await writeDb(['receipts', 'reminders'], (db) =>
    putReceipt(db, id, {
      merchantId: null,
      product: 'Toaster',
      amount: 4990,
      currency: 'EUR',
      purchaseDate: '2024-03-10',
      orderNumber: null,
      orderUrl: null,
      categoryId: null,
      mfrWarrantyMonths: 0,
      returnDays: 14,
      statutoryMonths: 24,
      notes: '',
      subTotals: [],
      source: 'manual',
      pages: [],
      ...content,
    }),
  );
  return id;
}
