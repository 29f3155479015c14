import type { Receipt } from '@/src/features/receipts/domain';
import type { Db } from '@/src/infrastructure/database/database';
import { chainOf } from '@/src/shops/chains';
import { marketplaceSaleOf } from '@/src/shops/marketplaceSale';

import { contactFor, shopEvidenceOf } from '../domain/evidence';
import { CONTACT_FIELDS, firstContact, type MerchantContact } from '../domain/merchant';
import type { ReadDetails } from '../domain/pageDetails';
import { findMerchant, merchantNamed } from './merchantStore';
import { findReadDetails } from './sellerRows';

export interface SellerContact extends MerchantContact {
  name: string | null;
}

/** Whom a receipt's claim goes to: what was typed for the seller, else what this receipt says, else its others. */
export async function sellerContactOf(db: Db, receipt: Receipt): Promise<SellerContact> {
  const name = marketplaceSaleOf(receipt)?.seller ?? receipt.merchantName;
  const own = contactFor(shopEvidenceOf(receipt.seller), name ?? '');
  const merchant =
    name === receipt.merchantName
      ? await findMerchant(db, receipt.merchantId ?? '')
      : await merchantNamed(db, name ?? '');
  if (!merchant) return { name, ...own };

  const read = await findReadDetails(db, merchant);
  // A chain's other receipts may be from another branch.
  const others: ReadDetails = chainOf(merchant.name) ? { email: read.email, website: read.website } : read;
  const contact = firstContact();
  for (const field of CONTACT_FIELDS) {
    contact[field] = (merchant[field] ?? own[field] ?? others[field]?.value) || null;
  }
  return { name, ...contact };
}
