import { eq } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { shopKey } from '@/src/shops/chains';
import { areNearKeys } from '@/src/shops/nearNames';

import { kindOf, withClues } from '../domain/clues';
import { cluesIn, readNameOf, type ShopEvidence } from '../domain/evidence';
import { isSameName, type KnownMerchant, type Merchant } from '../domain/merchant';
import { combineMerchants } from '../domain/merging';
import { recognise, type Candidate, type Recognition } from '../domain/recognition';
import { habitsOf, type MerchantHabits } from './merchantHabits';
import {
  blankMerchant,
  countFewReceipts,
  findMerchant,
  merchantNamed,
  merchantsNear,
  merchantsWithClues,
  merchantsWithIds,
  putMerchant,
} from './merchantStore';
import { asShown, profileOf, sightingsOf } from './sellerRows';

/** A saved merchant as its page shows it. `doubtful` where little but a near name speaks for it. */
export interface MerchantProposal extends Merchant, MerchantHabits {
  doubtful: boolean;
}

async function proposalOf(db: Db, { merchant, doubtful }: Recognition<Merchant>): Promise<MerchantProposal> {
  return { ...(await asShown(db, merchant)), ...(await habitsOf(db, merchant.id)), doubtful };
}

async function candidatesFor(db: Db, shop: ShopEvidence): Promise<Candidate[]> {
  const clues = cluesIn(shop).filter((one) => kindOf(one) !== 'postcode');
  const sightings = await sightingsOf(db, clues);
  const found = [
    ...(await merchantsNear(db, readNameOf(shop))),
    ...(await merchantsWithClues(db, [...clues, ...clues.map((one) => one.replace(/^domain:/, 'site:'))])),
    ...(await merchantsWithIds(
      db,
      sightings.map(({ merchantId }) => merchantId),
    )),
  ];
  const candidates: Candidate[] = [];
  for (const merchant of new Map(found.map((one) => [one.id, one])).values()) {
    const own = sightings.filter(({ merchantId }) => merchantId === merchant.id);
    const { sellers } = await profileOf(db, merchant);
    candidates.push({
      ...merchant,
      sellers: [...own.map(({ seller }) => seller), ...sellers],
      correctedAt: Math.max(0, ...own.map(({ correctedAt }) => correctedAt)),
    });
  }
  return candidates;
}

/** The saved merchant that a receipt or link is from, going by the receipts that are filed under each. */
export async function proposeMerchant(db: Db, shop: ShopEvidence): Promise<MerchantProposal | null> {
  const match = recognise(shop, await candidatesFor(db, shop));
  return match && proposalOf(db, match);
}

/** The saved merchant that a typed name will be saved under. */
export async function proposeForName(db: Db, name: string): Promise<MerchantProposal | null> {
  const merchant = await merchantNamed(db, name);
  return merchant && proposalOf(db, { merchant, doubtful: false });
}

/** The merchant whose only receipt is being saved under another spelling of its name. */
async function respelledMerchant(db: Db, receiptId: string, name: string): Promise<KnownMerchant | null> {
  const [saved] = await db
    .select({ id: receipts.merchantId })
    .from(receipts)
    .where(eq(receipts.id, receiptId));
  const former = saved?.id ? await findMerchant(db, saved.id) : null;
  if (!former || !areNearKeys(shopKey(former.name), shopKey(name))) return null;
  return (await countFewReceipts(db, former.id)) === 1 ? former : null;
}

export interface MerchantChoice extends ShopEvidence {
  /** What the merchant field holds. It must not be blank. */
  name: string;
  /** A typed name is kept as it is. */
  isTyped?: boolean;
  /** The receipt being saved. */
  receiptId?: string;
}

/** Finds or creates the merchant, and changes none that exists. Call it before the receipt is put. */
export async function resolveMerchant(
  db: Db,
  { name, isTyped = false, receiptId, ...shop }: MerchantChoice,
): Promise<string> {
  const namesake = await merchantNamed(db, name);
  if (namesake) return namesake.id;

  // Its shop may have been saved since the receipt was read.
  const isAsRead = !isTyped && isSameName(name, readNameOf(shop));
  const match = isAsRead ? recognise(shop, await candidatesFor(db, shop)) : null;
  if (match && !match.doubtful) return match.merchant.id;

  const merchant = withClues({ ...blankMerchant(name), origin: isAsRead ? 'read' : 'typed' } as const, []);
  const former = receiptId ? await respelledMerchant(db, receiptId, name) : null;
  await putMerchant(db, former ? combineMerchants(merchant, former) : merchant);
  return merchant.id;
}
