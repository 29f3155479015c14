import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Db } from '@/src/infrastructure/database/database';
import { merchantClues, merchants, receipts } from '@/src/infrastructure/database/schema';
import { insertStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import { shopKey } from '@/src/shops/chains';
import { clue } from '../domain/clues';
import { firstContact, tidyName, type KnownMerchant } from '../domain/merchant';
import { combineMerchants } from '../domain/merging';

const { id, name, address, phone, email, website, clues } = merchants;

export const isLiveMerchant = eq(merchants.deleted, false);

/** The most recently changed first. */
function selectMerchants(db: Db, condition: SQL): Promise<KnownMerchant[]> {
  return db
    .select({ id, name, address, phone, email, website, clues })
    .from(merchants)
    .where(and(isLiveMerchant, condition))
    .orderBy(desc(merchants.updatedAt), id);
}

/** Null for a merchant that is unknown or deleted. */
export async function findMerchant(db: Db, merchantId: string): Promise<KnownMerchant | null> {
  const [merchant] = await selectMerchants(db, eq(id, merchantId));
  return merchant ?? null;
}

/** The merchant, or the one that it was merged into. */
export async function followMerchant(db: Db, merchantId: string): Promise<KnownMerchant | null> {
  // UNION stops at a circle, which two devices can make by merging in opposite directions.
  const line = sql`(WITH RECURSIVE line(id) AS (
    SELECT ${merchantId} UNION SELECT merged_into FROM merchants JOIN line USING (id) WHERE deleted
  ) SELECT id FROM line)`;
  const [merchant] = await selectMerchants(db, inArray(id, line));
  return merchant ?? null;
}

export async function merchantsWithClues(db: Db, wanted: string[]): Promise<KnownMerchant[]> {
  if (wanted.length === 0) return [];
  const holders = db
    .select({ id: merchantClues.merchantId })
    .from(merchantClues)
    .where(inArray(merchantClues.clue, wanted));
  return selectMerchants(db, inArray(id, holders));
}

/** The merchant of that very name, then those with another spelling of it. */
export async function merchantsNamed(db: Db, wanted: string): Promise<KnownMerchant[]> {
  const exact = await selectMerchants(db, eq(merchants.nameFolded, fold(wanted)));
  const alike = await merchantsWithClues(db, clue('name', shopKey(wanted)));
  return [...exact, ...alike.filter((other) => other.id !== exact[0]?.id)];
}

export async function listMerchantNames(db: Db): Promise<string[]> {
  const rows = await db.select({ name }).from(merchants).where(isLiveMerchant);
  return rows.map((row) => row.name);
}

/** Not stored until it is given to `putMerchant`. */
export function blankMerchant(typedName: string): KnownMerchant {
  return { id: randomUUID(), name: tidyName(typedName), ...firstContact(), clues: [] };
}

export async function putMerchant(db: Db, merchant: KnownMerchant): Promise<void> {
  const values = { ...merchant, nameFolded: fold(merchant.name) };
  await db
    .insert(merchants)
    .values({ ...values, ...(await insertStamp(db)) })
    .onConflictDoUpdate({ target: id, set: { ...values, ...(await updateStamp(db)) } });
}

export const receiptsOf = (merchantId: string): SQL | undefined =>
  and(eq(receipts.merchantId, merchantId), eq(receipts.deleted, false));

async function bury(db: Db, merchantId: string, mergedInto: string | null): Promise<void> {
  await db
    .update(merchants)
    .set({ deleted: true, mergedInto, ...(await updateStamp(db)) })
    .where(eq(id, merchantId));
}

/** Moves all receipts of `absorbed` to `kept`, which also gets its clues and the contact fields that it lacks. */
export async function mergeMerchants(db: Db, kept: KnownMerchant, absorbed: KnownMerchant): Promise<void> {
  await bury(db, absorbed.id, kept.id);
  await putMerchant(db, combineMerchants(kept, absorbed));
  await db
    .update(receipts)
    .set({ merchantId: kept.id, ...(await updateStamp(db)) })
    .where(receiptsOf(absorbed.id));
}

export async function deleteMerchant(db: Db, merchantId: string): Promise<void> {
  if ((await db.$count(receipts, receiptsOf(merchantId))) > 0) throw new Failure('merchant-in-use');
  await bury(db, merchantId, null);
}
