// A receipt that two devices each saved from the same file. The user decides; nothing is dropped unasked.
import { and, count, eq, gt, inArray } from 'drizzle-orm';
import { z } from 'zod';

import { deleteReceipt, findReceipt } from '@/src/features/receipts/data';
import type { Receipt } from '@/src/features/receipts/domain';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import { attachmentRecords, attachments, receipts } from '@/src/infrastructure/database/schema';
import { updateStamp } from '@/src/infrastructure/database/stamps';

import { pairCopies, type CopyPair } from '../domain/copies';

const storedSchema = z.object({
  pairs: z.array(z.object({ keptId: z.string(), copyId: z.string() })).default([]),
  /** The copies that the user wants to keep. */
  wanted: z.array(z.string()).default([]),
});

const readStored = async (db: Db): Promise<z.infer<typeof storedSchema>> =>
  storedSchema.parse((await readLocalValue(db, 'copies')) ?? {});

/** Looks once after each merge, so that the list has nothing to search. */
export async function noteCopies(db: Db): Promise<void> {
  const repeated = db
    .select({ hash: attachments.sourceSha256 })
    .from(attachments)
    .groupBy(attachments.sourceSha256)
    .having(gt(count(), 1));
  const holders = db
    .select({ id: attachments.receiptId })
    .from(attachments)
    .where(inArray(attachments.sourceSha256, repeated));
  const files = await db
    .select({
      receiptId: receipts.id,
      subTotals: receipts.subTotals,
      hash: attachmentRecords.sourceSha256,
      addedBy: attachmentRecords.updatedBy,
    })
    .from(receipts)
    .innerJoin(attachmentRecords, eq(attachmentRecords.receiptId, receipts.id))
    .where(and(inArray(receipts.id, holders), eq(attachmentRecords.deleted, false)))
    .orderBy(receipts.createdAt, receipts.id, attachmentRecords.sourceSha256);
  await writeLocalValue(db, 'copies', { ...(await readStored(db)), pairs: pairCopies(files) });
}

export async function listCopies(db: Db): Promise<CopyPair[]> {
  const { pairs, wanted } = await readStored(db);
  if (pairs.length === 0) return [];
  const ids = pairs.flatMap(({ keptId, copyId }) => [keptId, copyId]);
  const rows = await db
    .select({ id: receipts.id })
    .from(receipts)
    .where(and(inArray(receipts.id, ids), eq(receipts.deleted, false)));
  const live = new Set(rows.map(({ id }) => id));
  return pairs.filter(
    ({ keptId, copyId }) => live.has(keptId) && live.has(copyId) && !wanted.includes(copyId),
  );
}

export function keepCopy({ copyId }: CopyPair): Promise<void> {
  return writeDb(['sync'], async (db) => {
    const stored = await readStored(db);
    await writeLocalValue(db, 'copies', { ...stored, wanted: [...stored.wanted, copyId] });
  });
}

/** Null where one of the two is gone. */
export async function readPair(
  db: Db,
  { keptId, copyId }: CopyPair,
): Promise<{ kept: Receipt; copy: Receipt } | null> {
  const [kept, copy] = [await findReceipt(db, keptId), await findReceipt(db, copyId)];
  return kept && copy && { kept, copy };
}

/** The copy's notes go to the receipt that stays. */
export async function dropCopy(pair: CopyPair): Promise<void> {
  const found = await writeDb(['receipts'], async (db) => {
    const both = await readPair(db, pair);
    if (both && !both.kept.notes.includes(both.copy.notes)) {
      const notes = `${both.kept.notes}\n${both.copy.notes}`.trim();
      await db
        .update(receipts)
        .set({ notes, ...(await updateStamp(db)) })
        .where(eq(receipts.id, pair.keptId));
    }
    return both;
  });
  if (found) await deleteReceipt(pair.copyId);
}
