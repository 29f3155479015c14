import { and, eq, inArray, ne, sql } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';
import { updateStamp } from '@/src/infrastructure/database/stamps';
import { chainOf } from '@/src/shops/chains';
import { chunksOf } from '@/src/utils/chunks';

import { canStandFor, cluesIn, describesAnother, shopEvidenceOf } from '../domain/evidence';
import { isSameName } from '../domain/merchant';
import { isSamePlace } from '../domain/recognition';
import type { MerchantChoice } from './merchantMatching';
import { merchantNamed, receiptsOf } from './merchantStore';

export interface Misnamed {
  /** What they are filed under. */
  name: string;
  receiptIds: string[];
}

/** The other receipts of this shop that still bear the name which the user has corrected to `name`. */
export async function listMisnamed(
  db: Db,
  { name, receiptId = '', ...shop }: MerchantChoice,
): Promise<Misnamed | null> {
  const printed = shop.printedName;
  if (!printed || !name.trim() || isSameName(printed, name) || describesAnother(shop, name)) return null;
  const former = await merchantNamed(db, printed);
  if (!former) return null;
  const rows = await db
    .select({ id: receipts.id, seller: receipts.seller })
    .from(receipts)
    .where(
      and(
        receiptsOf(former.id),
        ne(receipts.id, receiptId),
        sql`json_extract(origins, '$.merchant') IS NOT 'typed'`,
      ),
    );
  const found = cluesIn(shop);
  const isNameEnough = canStandFor(printed, name) && !chainOf(printed);
  const receiptIds = rows
    .filter(
      ({ seller }) => isSamePlace(found, seller?.clues ?? cluesIn(shopEvidenceOf(seller))) ?? isNameEnough,
    )
    .map(({ id }) => id);
  return receiptIds.length > 0 ? { name: former.name, receiptIds } : null;
}

/** Files the receipts under the merchant. It is the user's own edit of each, so each is stamped. */
export async function correctMisnamed(
  db: Db,
  receiptIds: readonly string[],
  merchantId: string,
): Promise<void> {
  const origins = sql`json_set(origins, '$.merchant', 'typed')`;
  for (const ids of chunksOf(receiptIds, 500)) {
    await db
      .update(receipts)
      .set({ merchantId, origins, ...(await updateStamp(db)) })
      .where(and(inArray(receipts.id, ids), eq(receipts.deleted, false)));
  }
}
