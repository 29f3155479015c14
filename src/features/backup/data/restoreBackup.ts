// A restore is rehearsed, which checks every record and shows the files that it needs. Those are unpacked, and
// then one transaction does it all. Until that commits, the files belong to nothing, and a launch sweeps them.
import { eq, sql } from 'drizzle-orm';

import { keyOf, type SyncRecord } from '@/protocol/records';
import { offerPagesAgain, swapFile } from '@/src/features/receipts/data';
import { readSettings } from '@/src/features/settings/data';
import { DEFAULT_SETTINGS } from '@/src/features/settings/domain';
import {
  listAwaitedPages,
  MERGE_TOPICS,
  mergeRecords,
  readVersions,
  repairRecords,
  type PageRow,
} from '@/src/features/sync/data';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { writeLocalValue } from '@/src/infrastructure/database/localValues';
import { attachments, receipts } from '@/src/infrastructure/database/schema';
import { insertStamp } from '@/src/infrastructure/database/stamps';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { hasSoundFile } from '@/src/infrastructure/files/checkedFiles';

import type { Report, RestoreSummary } from '../domain/job';
import type { OpenBackup } from './openBackup';

export interface RestoreOptions {
  report: Report;
  /** Brings back the receipts that were deleted after the backup, as a new edit of each. */
  undelete?: boolean;
}

/** Those of the backup's receipts and their texts that are deleted here, with the time of the deletion. */
async function deletedHere(db: Db, records: SyncRecord[]): Promise<Map<SyncRecord, number>> {
  const live = records.filter(
    ({ kind, deleted }) => !deleted && (kind === 'receipt' || kind === 'transcript'),
  );
  const versions = await readVersions(db, live);
  return new Map(
    live.flatMap((record): [SyncRecord, number][] => {
      const local = versions.get(keyOf(record));
      return local?.deleted && local.updatedAt >= record.updatedAt ? [[record, local.updatedAt]] : [];
    }),
  );
}

const countReceipts = (records: Iterable<SyncRecord>): number =>
  [...records].filter(({ kind, deleted }) => kind === 'receipt' && !deleted).length;

type Merge = Pick<RestoreSummary, 'receipts' | 'deletedSince'> & { unusedFiles: string[] };

async function mergeParts(db: Db, backup: OpenBackup, { report, undelete }: RestoreOptions): Promise<Merge> {
  const merge: Merge = { receipts: 0, deletedSince: 0, unusedFiles: [] };
  for (let index = 0; index < backup.parts; index++) {
    report(0, 0);
    const records = await backup.readPart(index);
    const deleted = await deletedHere(db, records);
    if (!undelete) merge.deletedSince += countReceipts(deleted.keys());
    for (const [record, deletedAt] of undelete ? deleted : []) {
      const { updatedAt, updatedBy } = await insertStamp(db);
      Object.assign(record, { updatedAt: Math.max(updatedAt, deletedAt + 1), updatedBy });
    }
    const { stored, unusedFiles } = await mergeRecords(db, records, 'backup');
    merge.receipts += countReceipts(stored);
    merge.unusedFiles.push(...unusedFiles);
  }
  return merge;
}

/** The pages that there would be. */
function rehearse(backup: OpenBackup, options: RestoreOptions): Promise<PageRow[]> {
  return writeDb([], async (db) => {
    await db.run(sql`SAVEPOINT rehearsal`);
    await mergeParts(db, backup, options);
    const pages = await db.select().from(attachments);
    await db.run(sql`ROLLBACK TO rehearsal`);
    return pages;
  });
}

/** New files by hash, one for each page that lacks its own. */
type Unpacked = { paths: Map<string, string[]>; lacking: PageRow[]; damaged: number };

async function unpackFiles(
  backup: OpenBackup,
  pages: PageRow[],
  into: Unpacked,
  report: Report,
): Promise<void> {
  const offered = pages.filter(({ sha256 }) => sha256 in backup.files);
  for (const [index, page] of offered.entries()) {
    report(index, offered.length);
    if (await hasSoundFile(page)) continue;
    const bytes = await backup.readFile(page.sha256);
    if (!bytes) {
      into.damaged++;
      continue;
    }
    const path = await writeAttachmentFile(bytes, page.mimeType);
    into.paths.set(page.sha256, [...(into.paths.get(page.sha256) ?? []), path]);
    into.lacking.push(page);
  }
}

/** Returns how many pages got a file, and the files that are unused after that. */
async function placeFiles(
  db: Db,
  { paths, lacking }: Unpacked,
): Promise<{ files: number; unused: string[] }> {
  const lackingPaths = new Set(
    [...lacking, ...(await listAwaitedPages(db))].map(({ localPath }) => localPath),
  );
  const left = new Map([...paths].map(([sha256, copies]) => [sha256, [...copies]]));
  const replaced: string[] = [];
  for (const page of await db.select().from(attachments)) {
    const path = lackingPaths.has(page.localPath) && left.get(page.sha256)?.pop();
    if (!path) continue;
    replaced.push(await swapFile(db, page, path));
    await offerPagesAgain(db, page.receiptId);
  }
  return { files: replaced.length, unused: [...replaced, ...[...left.values()].flat()] };
}

/** A device without receipts takes the backup's settings, where its own are still the defaults. */
async function adoptPreferences(db: Db, { preferences }: OpenBackup): Promise<void> {
  if ((await db.$count(receipts, eq(receipts.deleted, false))) > 0) return;
  const own = await readSettings(db);
  const chosen = Object.entries(own).filter(
    ([key, value]) => DEFAULT_SETTINGS[key as keyof typeof own] !== value,
  );
  await writeLocalValue(db, 'settings', { ...own, ...preferences, ...Object.fromEntries(chosen) });
}

/** Merges by the rules of sync. If it fails or is cancelled, nothing has changed. */
export async function restoreBackup(backup: OpenBackup, options: RestoreOptions): Promise<RestoreSummary> {
  const unpacked: Unpacked = { paths: new Map(), lacking: [], damaged: 0 };
  try {
    await unpackFiles(backup, await rehearse(backup, options), unpacked, options.report);
    const { unusedFiles, unused, ...summary } = await writeDb([...MERGE_TOPICS, 'settings'], async (db) => {
      await adoptPreferences(db, backup);
      const merge = await mergeParts(db, backup, options);
      await repairRecords(db);
      return { ...merge, ...(await placeFiles(db, unpacked)) };
    });
    unpacked.paths.clear();
    await removeAttachmentFiles([...unusedFiles, ...unused]);
    return { ...summary, damaged: unpacked.damaged };
  } finally {
    await removeAttachmentFiles([...unpacked.paths.values()].flat());
  }
}
