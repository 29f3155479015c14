import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { shopKey } from '@/src/shops/chains';
import { Failure } from '@/src/utils/failure';

import { withClues } from '../domain/clues';
import { isSameName, type KnownMerchant, type Merchant, type MerchantContact } from '../domain/merchant';
import type { MerchantEdit } from '../domain/merchantForm';
import { formerNameClue } from '../domain/merging';
import {
  countFewReceipts,
  deleteMerchant,
  findMerchant,
  mergeMerchants,
  merchantNamed,
  merchantsNear,
  putMerchant,
} from './merchantStore';

// What the user does to a merchant, each as one transaction. Reminders name the merchant, so they listen too.

export async function requireMerchant(db: Db, id: string): Promise<KnownMerchant> {
  const merchant = await findMerchant(db, id);
  if (!merchant) throw new Failure('not-found');
  return merchant;
}

const isHidden = async (db: Db, merchant: KnownMerchant): Promise<boolean> =>
  merchant.origin !== 'edited' && (await countFewReceipts(db, merchant.id)) === 0;

/** The other merchant that a new name is, or is another spelling of. */
export function findNamesake(merchant: Merchant, name: string): Promise<Merchant | null> {
  return readDb(async (db) => {
    const holder = await merchantNamed(db, name);
    if (holder && holder.id !== merchant.id && !(await isHidden(db, holder))) return holder;
    const key = shopKey(name);
    if (key === shopKey(merchant.name)) return null;
    return (await merchantsNear(db, name)).find((other) => shopKey(other.name) === key) ?? null;
  });
}

/** Only the given fields change, so one that sync filled meanwhile stays. */
export function editMerchant(id: string, changes: Partial<MerchantEdit>): Promise<void> {
  return writeDb(['merchants', 'receipts', 'reminders'], async (db) => {
    const before = await requireMerchant(db, id);
    const after = { ...before, ...changes, origin: 'edited' } as const;
    const edited = withClues(after, [...before.clues, ...formerNameClue(before.name, after.name)]);
    const holder = isSameName(before.name, after.name) ? null : await merchantNamed(db, after.name);
    if (!holder) return putMerchant(db, edited);
    if (!(await isHidden(db, holder))) throw new Failure('name-taken');
    return mergeMerchants(db, edited, holder);
  });
}

/** `contact` is what the user settled on for the merged merchant. */
export function joinMerchants(keptId: string, absorbedId: string, contact: MerchantContact): Promise<void> {
  return writeDb(['merchants', 'receipts', 'reminders'], async (db) => {
    const kept = { ...(await requireMerchant(db, keptId)), ...contact, origin: 'edited' } as const;
    await mergeMerchants(db, kept, { ...(await requireMerchant(db, absorbedId)), ...contact });
  });
}

export function removeMerchant(id: string): Promise<void> {
  return writeDb(['merchants'], (db) => deleteMerchant(db, id));
}
