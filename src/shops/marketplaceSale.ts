import type { SellerEvidence } from '@/src/utils/receiptParts';

import { isCommonWording, shopKey } from './chains';
import { isIntermediary, MARKETPLACES } from './intermediaries';
import { nameKey } from './nameKey';
import { isMarketplace, shopSiteAt } from './shopSite';
import { parseWebAddress } from './webAddress';

export interface MarketplaceSale {
  marketplace: string;
  seller: string;
}

/** The name of the marketplace that an order link leads to. */
export function marketplaceAt(url: string | null): string | undefined {
  const host = url && parseWebAddress(url)?.host;
  const site = host ? shopSiteAt(host) : null;
  return site && isMarketplace(site) ? site.name : undefined;
}

/** Both parties of an order that a shop sold through a marketplace, whichever of them it is filed under. */
export function marketplaceSaleOf(receipt: {
  merchantName: string | null;
  seller: SellerEvidence | null;
  orderUrl: string | null;
}): MarketplaceSale | null {
  const { merchantName, seller: evidence, orderUrl } = receipt;
  if (!merchantName) return null;
  const key = shopKey(merchantName);
  const through = evidence?.marketplace ?? marketplaceAt(orderUrl);
  if (!MARKETPLACES.has(key) && key !== shopKey(through ?? '')) {
    return through && !nameKey(merchantName).includes(shopKey(through))
      ? { marketplace: through, seller: merchantName }
      : null;
  }
  const seller = evidence?.printedName ?? '';
  const isAnother =
    !isCommonWording(seller) && !isIntermediary(shopKey(seller)) && !nameKey(seller).includes(key);
  return isAnother ? { marketplace: merchantName, seller } : null;
}
