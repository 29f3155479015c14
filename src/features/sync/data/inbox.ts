// How records from elsewhere join this device's. Sync and Restore both go through here.
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { keyOf, type RecordKind, type SyncRecord } from '@/protocol/records';
import { isLater } from '@/protocol/versions';
import { replanReminders } from '@/src/features/reminders/data';
import type { Db, Topic } from '@/src/infrastructure/database/database';
import { attachmentRecords, receipts } from '@/src/infrastructure/database/schema';
import { deviceId } from '@/src/infrastructure/database/stamps';
import { fold } from '@/src/utils/folding';

import { followPageRecords } from './pageRows';
import { readVersions, RECORD_KINDS, TABLES, type StoredVersion } from './recordTables';

export const MERGE_TOPICS: readonly Topic[] = ['receipts', 'merchants', 'categories', 'reminders'];

/** What comes from a backup is queued for the server. */
export type RecordSource = 'server' | 'backup';

function rowOf(record: SyncRecord): object {
  const row = {
    ...record.content,
    ...record,
    ...('kind' in record.content && { kind: record.content.kind }),
  };
  if (record.kind === 'merchant') return { ...row, nameFolded: fold(record.content.name) };
  return row;
}

async function upsert(db: Db, kind: RecordKind, records: SyncRecord[], queued: boolean): Promise<void> {
  if (records.length === 0) return;
  const table: SQLiteTable = TABLES[kind];
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key !== 'id');
  const set = Object.fromEntries(columns.map(([key, { name }]) => [key, sql.raw(`excluded.${name}`)]));
  // The same version stays queued: a page may still have its file to send.
  set.queued = sql`iif((updated_at, updated_by) = (excluded.updated_at, excluded.updated_by), queued, excluded.queued)`;
  await db
    .insert(table)
    .values(records.map((record) => ({ ...rowOf(record), queued })))
    .onConflictDoUpdate({ target: TABLES[kind].id, set });
}

/**
 * On an exact tie the server's copy wins, since a phone that was set up from another shares its id. A
 * transcript is no edit, and the server's may be cut short.
 */
function wins(record: SyncRecord, local: StoredVersion | undefined, source: RecordSource): boolean {
  if (!local || isLater(record, local)) return true;
  return source === 'server' && record.kind !== 'transcript' && !isLater(local, record);
}

/** A receipt that got a page after its deletion elsewhere stays, in a version that beats just that deletion. */
async function outlivesDeletion(db: Db, { id, updatedAt, updatedBy }: SyncRecord): Promise<boolean> {
  const { receiptId, deleted, updatedAt: attachedAt } = attachmentRecords;
  const later = and(eq(receiptId, id), eq(deleted, false), gt(attachedAt, updatedAt));
  if ((await db.$count(attachmentRecords, later)) === 0) return false;
  await db
    .update(receipts)
    .set({ updatedAt, updatedBy: `${updatedBy}+${await deviceId(db)}`, queued: true })
    .where(eq(receipts.id, id));
  return true;
}

function receiptIdOf(record: SyncRecord): string[] {
  if (record.kind === 'attachment') return [record.content.receiptId];
  return record.kind === 'receipt' || record.kind === 'transcript' ? [record.id] : [];
}

export interface Merged {
  stored: SyncRecord[];
  /** Files to remove once the transaction has committed. */
  unusedFiles: string[];
}

/** Stores the records that are later than this device's. New pages await their files. End with `repairRecords`. */
export async function mergeRecords(
  db: Db,
  records: readonly SyncRecord[],
  source: RecordSource,
): Promise<Merged> {
  const versions = await readVersions(db, records);
  const stored: SyncRecord[] = [];
  for (const record of records) {
    const local = versions.get(keyOf(record));
    if (!wins(record, local, source)) continue;
    const deletesReceipt = record.kind === 'receipt' && record.deleted && local?.deleted === false;
    if (deletesReceipt && (await outlivesDeletion(db, record))) continue;
    stored.push(record);
    versions.set(keyOf(record), record);
  }
  for (const kind of RECORD_KINDS) {
    const ofKind = stored.filter((record) => record.kind === kind);
    await upsert(db, kind, ofKind, source === 'backup');
  }

  const receiptIds = [...new Set(stored.flatMap(receiptIdOf))];
  await replanReminders(db, receiptIds);
  return { stored, unusedFiles: await followPageRecords(db, receiptIds) };
}
