import { and, eq, gt, inArray } from 'drizzle-orm';

import { keyOf, type SyncRecord } from '@/protocol/records';
import { isLater } from '@/protocol/versions';
import type { Db } from '@/src/infrastructure/database/database';
import { attachmentRecords, receipts } from '@/src/infrastructure/database/schema';

import { idsByKind, readVersions, RECORD_KINDS, TABLES, type RecordName } from './recordTables';

/** `all` leaves out the default categories that nobody has touched, which are the same everywhere. */
export async function listRecordNames(db: Db, which: 'queued' | 'all'): Promise<RecordName[]> {
  const lists: RecordName[][] = [];
  for (const kind of RECORD_KINDS) {
    const table = TABLES[kind];
    const condition = which === 'queued' ? eq(table.queued, true) : gt(table.updatedAt, 0);
    const rows = await db.select({ id: table.id }).from(table).where(condition);
    lists.push(rows.map(({ id }) => ({ kind, id })));
  }
  return lists.flat();
}

export async function countQueued(db: Db): Promise<number> {
  let count = 0;
  for (const table of Object.values(TABLES)) count += await db.$count(table, eq(table.queued, true));
  return count;
}

export async function queueEverything(db: Db): Promise<void> {
  for (const table of Object.values(TABLES)) {
    await db.update(table).set({ queued: true }).where(gt(table.updatedAt, 0));
  }
}

/** An edit may be undoing a deletion, after which the server has dropped the files. So they are offered again. */
export async function queuePagesOfEdits(db: Db): Promise<void> {
  const edited = db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(eq(receipts.queued, true), eq(receipts.deleted, false)));
  await db
    .update(attachmentRecords)
    .set({ queued: true })
    .where(inArray(attachmentRecords.receiptId, edited));
}

/** A record that was edited while it was on its way stays queued. */
export async function acknowledge(db: Db, sent: readonly SyncRecord[]): Promise<void> {
  const versions = await readVersions(db, sent);
  const unchanged = sent.filter((record) => !isLater(versions.get(keyOf(record)) ?? record, record));
  for (const [kind, ids] of idsByKind(unchanged)) {
    await db.update(TABLES[kind]).set({ queued: false }).where(inArray(TABLES[kind].id, ids));
  }
}
