import { and, desc, eq, ne, sql } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { categories, merchants, receipts } from '@/src/infrastructure/database/schema';

import type { KnownMerchant, Merchant } from '../domain/merchant';
import { clashingFields, formerNameClue } from '../domain/merging';
import { bestMatch, cluesIn, learn, type ShopEvidence } from '../domain/recognition';
import {
  blankMerchant,
  findMerchant,
  mergeMerchants,
  merchantsNamed,
  merchantsWithClues,
  putMerchant,
  receiptsOf,
} from './merchantStore';

/** A saved merchant, with the category and return window of the receipt last saved for it. */
export interface MerchantProposal extends Merchant {
  categoryId: string | null;
  returnDays: number | null;
}

async function proposalOf(db: Db, { clues: _clues, ...merchant }: KnownMerchant): Promise<MerchantProposal> {
  const [last] = await db
    .select({ categoryId: categories.id, returnDays: receipts.returnDays })
    .from(receipts)
    .leftJoin(categories, and(eq(categories.id, receipts.categoryId), eq(categories.deleted, false)))
    .where(receiptsOf(merchant.id))
    .orderBy(desc(receipts.createdAt), desc(sql`${receipts}.rowid`))
    .limit(1);
  return { ...merchant, categoryId: last?.categoryId ?? null, returnDays: last?.returnDays ?? null };
}

/** The saved merchant that a receipt or link is from, with all that corrections have taught. */
export async function proposeMerchant(db: Db, evidence: ShopEvidence): Promise<MerchantProposal | null> {
  const found = cluesIn(evidence);
  const named = evidence.printedName ? await merchantsNamed(db, evidence.printedName) : [];
  const merchant = bestMatch(found, [...named, ...(await merchantsWithClues(db, found))]) ?? named[0];
  return merchant ? proposalOf(db, merchant) : null;
}

/** The saved merchant that a typed name will be saved under. */
export async function proposeForName(db: Db, name: string): Promise<MerchantProposal | null> {
  const [merchant] = await merchantsNamed(db, name);
  return merchant ? proposalOf(db, merchant) : null;
}

// A merchant is written in the same transaction as its first receipt, just before it.
const SAME_SAVE_MS = 5000;

/** The merchant that reading this receipt made and nothing has touched since, if its name was only misread. */
async function misnamedMerchant(
  db: Db,
  receiptId: string,
  chosen: KnownMerchant,
): Promise<KnownMerchant | null> {
  const [made] = await db
    .select({ id: merchants.id })
    .from(receipts)
    .innerJoin(merchants, eq(merchants.id, receipts.merchantId))
    .where(
      and(
        eq(receipts.id, receiptId),
        ne(receipts.source, 'manual'),
        ne(merchants.id, chosen.id),
        sql`${receipts.createdAt} - ${merchants.updatedAt} BETWEEN 0 AND ${SAME_SAVE_MS}`,
      ),
    );
  const former = made && (await findMerchant(db, made.id));
  if (!former || formerNameClue(former.name, chosen.name).length === 0) return null;
  const firstTwo = await db.select({ id: receipts.id }).from(receipts).where(receiptsOf(former.id)).limit(2);
  return firstTwo.length === 1 ? former : null;
}

interface MerchantChoice extends ShopEvidence {
  /** What the merchant field holds. It must not be blank. */
  name: string;
  /** The receipt being saved. If it was saved before under another merchant, that is a correction too. */
  receiptId?: string;
}

/** Finds or creates the merchant, fills its empty contact fields and learns. Call it before the receipt is put. */
export async function resolveMerchant(
  db: Db,
  { name, receiptId, ...evidence }: MerchantChoice,
): Promise<string> {
  const [chosen = blankMerchant(name)] = await merchantsNamed(db, name);
  const others = (await merchantsWithClues(db, cluesIn(evidence))).filter((other) => other.id !== chosen.id);
  const before = [chosen, ...others];
  const isNew = !(await findMerchant(db, chosen.id));
  for (const [index, merchant] of learn(evidence, chosen, others).entries()) {
    const hasChanged = JSON.stringify(merchant) !== JSON.stringify(before[index]);
    if (hasChanged || (isNew && index === 0)) await putMerchant(db, merchant);
  }

  const former = receiptId ? await misnamedMerchant(db, receiptId, chosen) : null;
  const kept = former && (await findMerchant(db, chosen.id));
  if (kept && clashingFields(kept, former).length === 0) await mergeMerchants(db, kept, former);
  return chosen.id;
}
