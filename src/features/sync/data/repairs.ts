// Settles what devices did without knowing of each other. Every choice goes to the lowest id, so that all
// devices make the same one, and every change takes the repair stamp, so that none undoes an edit.
import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { findTwins } from '@/src/features/merchants/data';
import { combineMerchants, firstContact } from '@/src/features/merchants/domain';
import type { Db } from '@/src/infrastructure/database/database';
import { categories, merchants, receipts, transcripts } from '@/src/infrastructure/database/schema';
import { repairStamp } from '@/src/infrastructure/database/stamps';
import { fold } from '@/src/utils/folding';

import { followMerges, type Mergeable } from '../domain/mergeLines';
import { noteCopies } from './copies';

const OWNERS = { merchantId: merchants, categoryId: categories };
type Link = keyof typeof OWNERS;

const isLive = eq(receipts.deleted, false);

async function readTombstones(db: Db, link: Link): Promise<{ all: Map<string, Mergeable>; gone: string[] }> {
  const { id, deleted, mergedInto } = OWNERS[link];
  const rows = await db.select({ id, deleted, mergedInto }).from(OWNERS[link]);
  return {
    all: new Map(rows.map((row) => [row.id, row])),
    gone: rows.flatMap((row) => (row.deleted ? row.id : [])),
  };
}

/** Deleted here while a receipt was added there, or two merchants merged into each other. */
async function reviveMerchants(db: Db): Promise<void> {
  const { all, gone } = await readTombstones(db, 'merchantId');
  for (const id of gone) {
    const { end, circle } = followMerges(all, id);
    if (!end?.deleted) continue;
    if (!circle && (await db.$count(receipts, and(eq(receipts.merchantId, id), isLive))) === 0) continue;
    const revived = { id: end.id, deleted: false, mergedInto: null };
    all.set(end.id, revived);
    await db
      .update(merchants)
      .set({ ...revived, ...repairStamp })
      .where(eq(merchants.id, end.id));
  }
}

async function moveReceipts(db: Db, link: Link): Promise<void> {
  const { all, gone } = await readTombstones(db, link);
  if (gone.length === 0) return;
  for (const { id } of await db.selectDistinct({ id: receipts[link] }).from(receipts).where(isLive)) {
    const end = id && followMerges(all, id).end;
    if (!end || end.id === id) continue;
    await db
      .update(receipts)
      .set({ [link]: end.id, ...repairStamp })
      .where(and(eq(receipts[link], id), isLive));
  }
}

async function bury(db: Db, link: Link, id: string, mergedInto: string): Promise<void> {
  const table = OWNERS[link];
  await db
    .update(table)
    .set({ deleted: true, mergedInto, ...repairStamp })
    .where(eq(table.id, id));
}

/** Returns whether there were any. */
async function joinTwinMerchants(db: Db): Promise<boolean> {
  const twins = await findTwins(db);
  for (const pair of twins) {
    const [kept, absorbed] = await db
      .select()
      .from(merchants)
      .where(inArray(merchants.id, pair))
      .orderBy(merchants.id);
    if (!kept || !absorbed) continue;
    // Where both have a detail, the one that was changed later gives it.
    const later = absorbed.updatedAt > kept.updatedAt ? absorbed : kept;
    const combined = combineMerchants(kept, absorbed);
    await db
      .update(merchants)
      .set({ ...combined, ...firstContact(later, combined), ...repairStamp })
      .where(eq(merchants.id, kept.id));
    await bury(db, 'merchantId', absorbed.id, kept.id);
  }
  return twins.length > 0;
}

async function joinTwinCategories(db: Db): Promise<void> {
  const named = and(eq(categories.deleted, false), isNotNull(categories.name));
  const ownerOfName = new Map<string, string>();
  for (const { id, name } of await db.select().from(categories).where(named).orderBy(categories.id)) {
    const key = fold(name ?? '');
    const owner = ownerOfName.get(key);
    if (owner) await bury(db, 'categoryId', id, owner);
    else ownerOfName.set(key, id);
  }
}

/** One device read the receipt while another deleted it. */
async function blankOrphanedTranscripts(db: Db): Promise<void> {
  const gone = db.select({ id: receipts.id }).from(receipts).where(eq(receipts.deleted, true));
  await db
    .update(transcripts)
    .set({ deleted: true, text: '', items: [], language: null, ...repairStamp })
    .where(and(inArray(transcripts.id, gone), eq(transcripts.deleted, false)));
}

/** Call it after a whole pull or restore: half of one can show a clash that the rest resolves. */
export async function repairRecords(db: Db): Promise<void> {
  await reviveMerchants(db);
  await moveReceipts(db, 'merchantId');
  if (await joinTwinMerchants(db)) await moveReceipts(db, 'merchantId');
  await joinTwinCategories(db);
  await moveReceipts(db, 'categoryId');
  await blankOrphanedTranscripts(db);
  await noteCopies(db);
}
