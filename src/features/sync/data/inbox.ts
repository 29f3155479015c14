import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { randomUUID } from 'expo-crypto';

import { draftFilePaths } from '@/src/features/capture/data/draftStore';
import { replacePages } from '@/src/features/receipts/data/attachmentStore';
import type { Attachment } from '@/src/features/receipts/domain/receipt';
import { replanReminders } from '@/src/features/reminders/data/reminderStore';
import type { Db } from '@/src/infrastructure/database/database';
import { categories, merchants, receipts } from '@/src/infrastructure/database/schema';
import { fold } from '@/src/utils/folding';

import { pagesIn, type SyncedPage, type SyncRecord } from '../domain/records';
import { parkedName, releaseParkedNames } from './merchantRepair';
import { attachmentsOf, notSuperseded } from './outbox';
import { awaitedPath } from './pageTransfer';

/** The file for a pulled page: just downloaded, that of a page which the receipt has, or none. */
export type ReadyFile = { localPath: string; downloaded: boolean } | null;

export function downloadsAmong(files: readonly ReadyFile[]): string[] {
  return files.flatMap((file) => (file?.downloaded ? file.localPath : []));
}

async function upsert<Table extends typeof categories | typeof merchants | typeof receipts>(
  db: Db,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table as SQLiteTable));
  const set = Object.fromEntries(columns.map(([key, { name }]) => [key, sql.raw(`excluded.${name}`)]));
  await db
    .insert(table as SQLiteTable)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set });
}

async function storeRows(db: Db, records: readonly SyncRecord[]): Promise<void> {
  const categoryRows: (typeof categories.$inferInsert)[] = [];
  const merchantRows: (typeof merchants.$inferInsert)[] = [];
  const receiptRows: (typeof receipts.$inferInsert)[] = [];
  for (const record of records) {
    const head = { ...record, queued: false };
    if (record.kind === 'category') {
      categoryRows.push({ ...head, ...record.content });
    } else if (record.kind === 'merchant') {
      const row = { ...head, ...record.content };
      merchantRows.push({ ...row, nameFolded: parkedName(row) });
    } else {
      receiptRows.push({ ...head, ...record.content, productFolded: fold(record.content.product) });
    }
  }
  await upsert(db, categories, categoryRows);
  await upsert(db, merchants, merchantRows);
  await upsert(db, receipts, receiptRows);
  const merchantIds = merchantRows.map((row) => row.id);
  if (merchantIds.length > 0) await releaseParkedNames(db, inArray(merchants.id, merchantIds));
}

function toAttachment(page: SyncedPage, file: ReadyFile | undefined, current: Attachment[]): Attachment {
  if (file?.downloaded) return { ...page, id: randomUUID(), localPath: file.localPath };
  // The user may have removed that page, and its file with it, while the others were downloading.
  const kept = current.find(({ localPath }) => localPath === file?.localPath);
  return { ...page, id: kept?.id ?? randomUUID(), localPath: kept?.localPath ?? awaitedPath() };
}

/**
 * Stores the records that are not older than this device's. On an exact tie the server's copy wins, since
 * a phone restored from a backup shares its id with the old one. Returns the files that nothing uses now.
 */
export async function storePulled(db: Db, filesOf: ReadonlyMap<SyncRecord, ReadyFile[]>): Promise<string[]> {
  const records = await notSuperseded(db, [...filesOf.keys()]);
  await storeRows(db, records);

  const receiptIds = records.filter(({ kind }) => kind === 'receipt').map(({ id }) => id);
  await replanReminders(db, receiptIds);

  const pagesBefore = await attachmentsOf(db, receiptIds);
  const unused: string[] = [];
  for (const [record, files] of filesOf) {
    const current = record.kind === 'receipt' && pagesBefore.get(record.id);
    if (!current) {
      unused.push(...downloadsAmong(files));
    } else if (current.length + files.length > 0) {
      const pages = pagesIn(record).map((page, index) => toAttachment(page, files[index], current));
      unused.push(...(await replacePages(db, record.id, pages)));
    }
  }
  // An open edit shares its files with the receipt, and removes them itself when it ends.
  const inDrafts = new Set(unused.length > 0 ? await draftFilePaths(db) : []);
  return unused.filter((path) => !inDrafts.has(path));
}
