import { and, desc, eq, inArray, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Db } from '@/src/infrastructure/database/database';
import { merchantClues, merchants, receipts } from '@/src/infrastructure/database/schema';
import { insertStamp, repairStamp, updateStamp } from '@/src/infrastructure/database/stamps';
import { shopKey } from '@/src/shops/chains';
import { areNearKeys, slipsAllowedIn } from '@/src/shops/nearNames';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import { firstContact, isSameName, tidyName, type KnownMerchant } from '../domain/merchant';
import { combineMerchants } from '../domain/merging';

const { id, name, origin, address, phone, email, website, clues } = merchants;

const isLiveMerchant = eq(merchants.deleted, false);

/** A merchant that only a receipt made goes with its last receipt. It is hidden, as deleting would stamp it. */
export const isShownMerchant = sql`${isLiveMerchant} AND (${origin} = 'edited' OR EXISTS (
  SELECT 1 FROM receipts AS own WHERE own.merchant_id = merchants.id AND own.deleted = 0))`;

/** The most recently changed first. */
function selectMerchants(db: Db, condition: SQL): Promise<KnownMerchant[]> {
  return db
    .select({ id, name, origin, address, phone, email, website, clues })
    .from(merchants)
    .where(and(isLiveMerchant, condition))
    .orderBy(desc(merchants.updatedAt), id);
}

export function listMerchants(db: Db): Promise<KnownMerchant[]> {
  return selectMerchants(db, isLiveMerchant);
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

/** Without the hidden ones. */
export async function merchantsWithIds(db: Db, ids: readonly string[]): Promise<KnownMerchant[]> {
  if (ids.length === 0) return [];
  return selectMerchants(db, sql`${inArray(id, [...new Set(ids)])} AND ${isShownMerchant}`);
}

/** The merchant of that name but for case, also if it is hidden. */
export async function merchantNamed(db: Db, wanted: string): Promise<KnownMerchant | null> {
  const alike = await selectMerchants(db, eq(merchants.nameFolded, fold(tidyName(wanted))));
  return alike.find((merchant) => isSameName(merchant.name, wanted)) ?? null;
}

/** The merchants whose name is another spelling of `wanted`, or differs from it by a slip. */
export async function merchantsNear(db: Db, wanted: string): Promise<KnownMerchant[]> {
  const key = shopKey(wanted);
  const savedKey = sql<string>`substr(${merchantClues.clue}, length('name:') + 1)`;
  const named = await db
    .select({ id: merchantClues.merchantId, key: savedKey })
    .from(merchantClues)
    .where(
      sql`${merchantClues.clue} GLOB 'name:*' AND abs(length(${savedKey}) - ${key.length}) <= ${slipsAllowedIn(key)}`,
    );
  const ids = named.filter((other) => areNearKeys(key, other.key)).map((other) => other.id);
  return merchantsWithIds(db, ids);
}

export async function listMerchantNames(db: Db): Promise<string[]> {
  const rows = await db.select({ name }).from(merchants).where(isShownMerchant);
  return rows.map((row) => row.name);
}

/** Not stored until it is given to `putMerchant`. */
export function blankMerchant(typedName: string): KnownMerchant {
  return { id: randomUUID(), name: tidyName(typedName), origin: 'edited', ...firstContact(), clues: [] };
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

/** Stops counting at two. */
export async function countFewReceipts(db: Db, merchantId: string): Promise<number> {
  const found = await db
    .select({ id: receipts.merchantId })
    .from(receipts)
    .where(receiptsOf(merchantId))
    .limit(2);
  return found.length;
}

async function bury(db: Db, merchantId: string, mergedInto: string | null): Promise<void> {
  await db
    .update(merchants)
    .set({ deleted: true, mergedInto, ...(await updateStamp(db)) })
    .where(eq(id, merchantId));
}

/** `kept` gets the typed details that it lacks. The receipts follow, which is no edit of theirs. */
export async function mergeMerchants(db: Db, kept: KnownMerchant, absorbed: KnownMerchant): Promise<void> {
  await bury(db, absorbed.id, kept.id);
  await putMerchant(db, combineMerchants(kept, absorbed));
  await db
    .update(receipts)
    .set({ merchantId: kept.id, ...repairStamp })
    .where(receiptsOf(absorbed.id));
}

export async function deleteMerchant(db: Db, merchantId: string): Promise<void> {
  if ((await countFewReceipts(db, merchantId)) > 0) throw new Failure('merchant-in-use');
  await bury(db, merchantId, null);
}
