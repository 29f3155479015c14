import { and, eq } from 'drizzle-orm';

import { replanReminders } from '@/src/features/reminders/data';
import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { updateStamp } from '@/src/infrastructure/database/stamps';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { inspectFile } from '@/src/infrastructure/files/checkedFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { clearSharedFiles } from '@/src/infrastructure/files/shareFile';
import { failureCodeOf } from '@/src/utils/failure';

import { dropPages, listPages } from './attachmentStore';
import { keepReserve, releaseReserve } from './storageReserve';
import { blankTranscript } from './transcriptStore';

type Columns = typeof receipts.$inferSelect;
type Content = Omit<Columns, 'id' | 'updatedAt' | 'updatedBy' | 'queued'>;

/** A deleted receipt's row is kept for sync. The type makes sure that it blanks every column. */
const TOMBSTONE: Content = {
  deleted: true,
  merchantId: null,
  product: '',
  productKey: '',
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

function writeTombstones(id: string): Promise<string[]> {
  return writeDb(['receipts', 'reminders'], async (db) => {
    await change(db, id, TOMBSTONE);
    await blankTranscript(db, id);
    return dropPages(db, id);
  });
}

/** Takes the room of the receipt's largest file, and puts the file back if even that is not enough. */
async function writeTombstonesOverFile(id: string): Promise<string[]> {
  const [file] = (await readDb((db) => listPages(db, id))).sort((one, other) => other.bytes - one.bytes);
  const held = file && (await inspectFile(file));
  if (file) await documentFiles.remove(file.localPath);
  try {
    return await writeTombstones(id);
  } catch (error) {
    if (file && typeof held === 'object') await documentFiles.write(file.localPath, held);
    throw error;
  }
}

/** Works with storage full too, which is when people delete. */
export async function deleteReceipt(id: string): Promise<void> {
  clearSharedFiles();
  const files = await writeTombstones(id)
    // Whatever the error says: SQLite can report a full disk as any failure to write.
    .catch(() => releaseReserve().then(() => writeTombstones(id)))
    .catch((error: unknown) =>
      failureCodeOf(error) === 'storage-full' ? writeTombstonesOverFile(id) : Promise.reject(error),
    );
  await removeAttachmentFiles(files);
  await keepReserve().catch(console.warn);
}
