import { and, eq } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data/reminderStore';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { updateStamp } from '@/src/infrastructure/database/stamps';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { clearSharedFiles } from '@/src/infrastructure/files/shareFile';

import { dropPages } from './attachmentStore';

type Columns = typeof receipts.$inferSelect;
type Content = Omit<Columns, 'id' | 'updatedAt' | 'updatedBy' | 'queued'>;

/** A deleted receipt's row is kept for sync. The type makes sure that it blanks every column. */
const TOMBSTONE: Content = {
  deleted: true,
  merchantId: null,
  product: '',
  productFolded: '',
  amount: null,
  currency: 'XXX',
  purchaseDate: '1970-01-01',
  orderNumber: null,
  orderUrl: null,
  categoryId: null,
  mfrWarrantyMonths: 0,
  returnDays: 0,
  statutoryMonths: 0,
  notes: '',
  archived: false,
  subTotals: [],
  items: null,
  seller: null,
  origins: {},
  consumable: false,
  source: 'manual',
  createdAt: 0,
};

async function change(db: Db, id: string, values: Partial<Content>): Promise<void> {
  await db
    .update(receipts)
    .set({ ...values, ...(await updateStamp(db)) })
    .where(and(eq(receipts.id, id), eq(receipts.deleted, false)));
  await replanReminders(db, [id]);
}

export function setArchived(id: string, archived: boolean): Promise<void> {
  return writeDb(['receipts', 'reminders'], (db) => change(db, id, { archived }));
}

export async function deleteReceipt(id: string): Promise<void> {
  const files = await writeDb(['receipts', 'reminders'], async (db) => {
    await change(db, id, TOMBSTONE);
    return dropPages(db, id);
  });
  await removeAttachmentFiles(files);
  clearSharedFiles();
}
