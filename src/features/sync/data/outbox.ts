import { eq, gt, inArray } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { attachments, categories, merchants, receipts } from '@/src/infrastructure/database/schema';

import { keyOf, recordSchema, type RecordKind, type SyncRecord } from '../domain/records';
import { isLater, type Version } from '../domain/versions';

const TABLES = { category: categories, merchant: merchants, receipt: receipts };

/** What receipts point to comes first. */
export const RECORD_KINDS: readonly RecordKind[] = ['category', 'merchant', 'receipt'];

type AttachmentRow = typeof attachments.$inferSelect;

export async function queuedIds(db: Db, kind: RecordKind): Promise<string[]> {
  const table = TABLES[kind];
  const rows = await db.select({ id: table.id }).from(table).where(eq(table.queued, true));
  return rows.map((row) => row.id);
}

export async function countQueued(db: Db): Promise<number> {
  let count = 0;
  for (const table of Object.values(TABLES)) count += await db.$count(table, eq(table.queued, true));
  return count;
}

/** Default categories that nobody has touched are the same everywhere, and stay out. */
export async function queueEverything(db: Db): Promise<void> {
  for (const table of Object.values(TABLES)) {
    await db.update(table).set({ queued: true }).where(gt(table.updatedAt, 0));
  }
}

/** The pages of these receipts in their order, by receipt id. */
export async function attachmentsOf(db: Db, ids: string[]): Promise<Map<string, AttachmentRow[]>> {
  const pages = new Map(ids.map((id): [string, AttachmentRow[]] => [id, []]));
  const rows = await db
    .select()
    .from(attachments)
    .where(inArray(attachments.receiptId, ids))
    .orderBy(attachments.receiptId, attachments.position);
  for (const row of rows) pages.get(row.receiptId)?.push(row);
  return pages;
}

type Outgoing = { record: SyncRecord; files: AttachmentRow[] };

/** The rows as records. One that the protocol would refuse is left out, and so stays queued. */
export async function readOutgoing(db: Db, kind: RecordKind, ids: string[]): Promise<Outgoing[]> {
  const table = TABLES[kind];
  const pages = await attachmentsOf(db, ids);
  return (await db.select().from(table).where(inArray(table.id, ids))).flatMap((row) => {
    const files = pages.get(row.id) ?? [];
    // Parsing drops what stays on the device, such as `localPath`.
    const { data: record } = recordSchema.safeParse({ ...row, kind, content: { ...row, pages: files } });
    return record ? { record, files } : [];
  });
}

/** Leaves out the records of which this device has a later version. */
export async function notSuperseded(db: Db, records: readonly SyncRecord[]): Promise<SyncRecord[]> {
  const versions = new Map<string, Version>();
  for (const kind of new Set(records.map((record) => record.kind))) {
    const ids = records.filter((record) => record.kind === kind).map((record) => record.id);
    const { id, updatedAt, updatedBy } = TABLES[kind];
    const rows = await db.select({ id, updatedAt, updatedBy }).from(TABLES[kind]).where(inArray(id, ids));
    for (const row of rows) versions.set(keyOf({ kind, id: row.id }), row);
  }
  return records.filter((record) => {
    const local = versions.get(keyOf(record));
    return !local || !isLater(local, record);
  });
}

/** A record that was edited while it was on its way stays queued. */
export async function acknowledge(db: Db, kind: RecordKind, sent: readonly SyncRecord[]): Promise<void> {
  const table = TABLES[kind];
  const ids = (await notSuperseded(db, sent)).map((record) => record.id);
  await db.update(table).set({ queued: false }).where(inArray(table.id, ids));
}
