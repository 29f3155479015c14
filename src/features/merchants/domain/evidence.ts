import { areRivals, chainOf, isCommonWording, shopKey } from '@/src/shops/chains';
import { isIntermediary } from '@/src/shops/intermediaries';
import { nameKey } from '@/src/shops/nameKey';
import { isMarketplace, type ShopSite } from '@/src/shops/shopSite';
import type { SellerDetails, SellerEvidence } from '@/src/utils/receiptParts';
import { withoutGaps } from '@/src/utils/withoutGaps';

import { addressClues, clue, kindOf, phoneKey, siteOf, valuesOf, vatKey } from './clues';
import { firstContact, type MerchantContact } from './merchant';

/** What a capture or a link says about who sold it. */
export interface ShopEvidence {
  /** The name as the reader found it, before any correction. */
  printedName?: string | null;
  seller?: SellerDetails;
  marketplace?: string | null;
  /** The order link. */
  url?: string | null;
}

const sitesAt = (...addresses: (string | null | undefined)[]): ShopSite[] =>
  addresses.flatMap((address) => siteOf(address) ?? []);

export const holdsName = (name: string, part: string): boolean => nameKey(name).includes(shopKey(part));

/** Not a marketplace that the shop sells on, nor another chain. */
const isOwnSite = (site: ShopSite, name: string): boolean =>
  isMarketplace(site) ? holdsName(name, site.name) : !areRivals(site.name, name);

/** A link stands in for a receipt that prints no name. */
export const readNameOf = ({ printedName, url }: ShopEvidence): string =>
  printedName || (siteOf(url)?.name ?? '');

export function detailClues(details: Partial<MerchantContact> & { vatNumber?: string }): string[] {
  return [
    ...clue('vat', vatKey(details.vatNumber)),
    ...clue('phone', phoneKey(details.phone)),
    ...addressClues(details.address),
  ];
}

/** Every clue that could lead from this receipt to another of its shop. */
export function cluesIn(shop: ShopEvidence): string[] {
  const { seller = {}, url } = shop;
  const name = readNameOf(shop);
  const domains = sitesAt(url, seller.website, seller.email)
    .filter((site) => !name || isOwnSite(site, name))
    .flatMap(({ domain }) => clue('domain', domain));
  return [...new Set([...clue('printed', shopKey(name)), ...detailClues(seller), ...domains])];
}

/** What a receipt keeps of `shop`. Null where it says nothing. */
export function sellerEvidenceOf(shop: ShopEvidence): SellerEvidence | null {
  const names = withoutGaps({
    printedName: shop.printedName || undefined,
    marketplace: shop.marketplace || undefined,
  });
  const details = withoutGaps(shop.seller ?? {});
  const clues = cluesIn(shop);
  const isEmpty = clues.length === 0 && Object.keys({ ...names, ...details }).length === 0;
  return isEmpty ? null : { ...names, details, clues };
}

export function shopEvidenceOf(seller: SellerEvidence | null, url: string | null = null): ShopEvidence {
  return { printedName: seller?.printedName, seller: seller?.details, marketplace: seller?.marketplace, url };
}

/** Whether a receipt that prints `printed` is from the shop `name` every time, and not just this once. */
export function canStandFor(printed: string, name: string): boolean {
  if (areRivals(printed, name)) return false;
  const isWellKnown = isIntermediary(shopKey(printed)) || chainOf(printed) !== undefined;
  if (isWellKnown && holdsName(name, printed)) return true;
  return !isCommonWording(printed) && !isIntermediary(shopKey(printed));
}

/** The page describes someone other than the merchant `name`: one of them is a go-between, or they are rivals. */
export function describesAnother(shop: ShopEvidence, name: string): boolean {
  const printed = readNameOf(shop);
  const key = shopKey(name);
  const sites = sitesAt(shop.seller?.website, shop.seller?.email);
  if (isIntermediary(key) || (shop.marketplace && shopKey(shop.marketplace) === key)) {
    const isItsOwn = (site: ShopSite): boolean => holdsName(site.name, name);
    // An order link names the marketplace whoever sold, so only the page can say whose the details are.
    const hasDetails = Object.keys(shop.seller ?? {}).length > 0;
    const isNamed = shop.printedName ? holdsName(printed, name) : !hasDetails || sites.length > 0;
    return !isNamed || !sites.every(isItsOwn);
  }
  if (isIntermediary(shopKey(printed))) return !holdsName(name, printed);
  const isPrintedChains = (site: ShopSite): boolean =>
    chainOf(site.name) !== undefined && !areRivals(site.name, printed);
  return areRivals(printed, name) && [...sites, ...sitesAt(shop.url)].some(isPrintedChains);
}

/** The seller's details that may go on the page of the merchant `name`. */
export function contactFor(shop: ShopEvidence, name: string): MerchantContact {
  if (describesAnother(shop, name)) return firstContact();
  const contact = firstContact(shop.seller ?? {});
  const ownOnly = (address: string | null): string | null =>
    sitesAt(address).every((site) => isOwnSite(site, name)) ? address : null;
  return { ...contact, email: ownOnly(contact.email), website: ownOnly(contact.website) };
}

/** What a receipt teaches about the merchant `name` that it is filed under. */
export function lessonsOf(seller: SellerEvidence, name: string): string[] {
  const shop = shopEvidenceOf(seller);
  if (describesAnother(shop, name)) return [];
  const clues = seller.clues ?? cluesIn(shop);
  const printedName = seller.printedName ?? valuesOf(clues, 'printed')[0];
  return clues.filter((one) => {
    if (kindOf(one) === 'printed') return canStandFor(printedName ?? '', name);
    if (kindOf(one) === 'domain')
      return sitesAt(...valuesOf([one], 'domain')).every((site) => isOwnSite(site, name));
    return true;
  });
}
