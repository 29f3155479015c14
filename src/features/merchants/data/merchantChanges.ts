import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';

import { shopKey } from '@/src/shops/chains';
import { withClues } from '../domain/clues';
import type { KnownMerchant, Merchant, MerchantContact } from '../domain/merchant';
import type { MerchantEdit } from '../domain/merchantForm';
import { formerNameClue } from '../domain/merging';
import { deleteMerchant, findMerchant, mergeMerchants, merchantsNamed, putMerchant } from './merchantStore';

// What the user does to a merchant, each as one transaction. Reminders name the merchant, so they listen too.

export async function requireMerchant(db: Db, id: string): Promise<KnownMerchant> {
  const merchant = await findMerchant(db, id);
  if (!merchant) throw new Failure('not-found');
  return merchant;
}

export const haveSameName = (one: { name: string }, other: { name: string }): boolean =>
  fold(one.name) === fold(other.name);

/** The other merchant that a new name is, or is another spelling of. */
export async function findNamesake(merchant: Merchant, name: string): Promise<Merchant | null> {
  const others = (await readDb((db) => merchantsNamed(db, name))).filter(({ id }) => id !== merchant.id);
  const isNewShop = shopKey(name) !== shopKey(merchant.name);
  return others.find((other) => isNewShop || haveSameName(other, { name })) ?? null;
}

/** Only the given fields change, so one that sync filled meanwhile stays. */
export function editMerchant(id: string, changes: Partial<MerchantEdit>): Promise<void> {
  return writeDb(['merchants', 'receipts', 'reminders'], async (db) => {
    const before = await requireMerchant(db, id);
    const after = { ...before, ...changes };
    const [holder] = await merchantsNamed(db, after.name);
    if (holder && holder.id !== id && haveSameName(holder, after)) throw new Failure('name-taken');
    await putMerchant(db, withClues(after, [...before.clues, ...formerNameClue(before.name, after.name)]));
  });
}

/** `contact` is what the user settled on for the merged merchant. */
export function joinMerchants(keptId: string, absorbedId: string, contact: MerchantContact): Promise<void> {
  return writeDb(['merchants', 'receipts', 'reminders'], async (db) => {
    const kept = { ...(await requireMerchant(db, keptId)), ...contact };
    await mergeMerchants(db, kept, await requireMerchant(db, absorbedId));
  });
}

export function removeMerchant(id: string): Promise<void> {
  return writeDb(['merchants'], (db) => deleteMerchant(db, id));
}
