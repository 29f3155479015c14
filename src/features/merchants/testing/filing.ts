import { randomUUID } from 'node:crypto';

import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { seedReceipt } from '@/test/support/seed';

import { proposeForName, proposeMerchant, resolveMerchant } from '../data/merchantMatching';
import { readNameOf, sellerEvidenceOf } from '../domain/evidence';

export const propose = (shop) => readDb((db) => proposeMerchant(db, shop));
export const proposedName = async (shop) => (await propose(shop))?.name ?? null;
export const pageOf = (name) => readDb((db) => proposeForName(db, name));

/** Saves a receipt as Review does: under the name that the user typed, or else the one that is proposed. */
export async function file(shop, { typed, id = randomUUID(), ...content } = {}) {
  await new Promise((resolve) => setTimeout(resolve, 2));
  const name = typed ?? (await proposedName(shop)) ?? readNameOf(shop);
  const merchantId = await writeDb(['merchants'], (db) =>
    resolveMerchant(db, { ...shop, name, isTyped: typed !== undefined, receiptId: id }),
  );
  const origins = { merchant: typed === undefined ? 'read' : 'typed', ...content.origins };
  await seedReceipt({ ...content, merchantId, seller: sellerEvidenceOf(shop), origins }, id);
  return { id, merchantId };
}
