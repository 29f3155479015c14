import { shopKey } from '@/src/shops/chains';
import { isMarketplace, shopSiteAt, type ShopSite } from '@/src/shops/shopSite';
import { parseWebAddress } from '@/src/shops/webAddress';

import type { Merchant } from './merchant';

/**
 * A clue is `kind:value`. `name` and `site` mirror a merchant's own name and website, and `printed` is a name
 * under which it was read. `place` is a postcode with a house number.
 */
export type ClueKind = 'name' | 'site' | 'printed' | 'vat' | 'phone' | 'domain' | 'place' | 'postcode';

const KEPT_OF_A_KIND = 12;
const LONGEST_CLUE = 120;
// Enough to be unique, and the same with and without a country's prefix.
const PHONE_DIGITS = 8;

export const kindOf = (clue: string): ClueKind => clue.slice(0, clue.indexOf(':')) as ClueKind;
export const valuesOf = (clues: readonly string[], kind: ClueKind): string[] =>
  clues.filter((one) => kindOf(one) === kind).map((one) => one.slice(kind.length + 1));
const isLearned = (clue: string): boolean => !['name', 'site'].includes(kindOf(clue));

/** No clue where there is no value. */
export function clue(kind: ClueKind, value: string | null | undefined): string[] {
  return value ? [`${kind}:${value}`.slice(0, LONGEST_CLUE)] : [];
}

export function phoneKey(phone: string | null | undefined): string | undefined {
  const digits = phone?.replace(/\D/g, '') ?? '';
  return digits.length >= PHONE_DIGITS ? digits.slice(-PHONE_DIGITS) : undefined;
}

export function vatKey(vatNumber: string | undefined): string | undefined {
  const key = vatNumber?.toUpperCase().replace(/[^A-Z\d]/g, '') ?? '';
  return key.length >= 8 ? key : undefined;
}

// The last one, as a house number of four digits comes before it. The second form is British.
const POSTCODE = /\b(?:\d{4,5}|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2})\b/g;

export function addressClues(address: string | null | undefined): string[] {
  const text = address?.toUpperCase() ?? '';
  const postcode = text.match(POSTCODE)?.pop();
  if (!postcode) return [];
  const houseNumber = /\d+/.exec(text.slice(0, text.lastIndexOf(postcode)))?.[0];
  const key = postcode.replace(' ', '');
  return [...clue('postcode', key), ...clue('place', houseNumber && `${key}/${houseNumber}`)];
}

/** The shop behind a link, a website or a mail address. */
export function siteOf(address: string | null | undefined): ShopSite | null {
  const host = address && parseWebAddress(address.replace(/^[^\s/@:]+@/, ''))?.host;
  return host ? shopSiteAt(host) : null;
}

/** A seller's page on a marketplace does not make the marketplace's domain theirs. */
function ownDomain(website: string | null): string | undefined {
  const site = siteOf(website);
  const isHomePage = website !== null && /^\/?$/.test(parseWebAddress(website)?.rest ?? '');
  return site && (isHomePage || !isMarketplace(site)) ? site.domain : undefined;
}

/** The merchant with the clues of its present name and website, and the newest of each kind of `learned`. */
export function withClues<Shop extends Merchant>(
  merchant: Shop,
  learned: readonly string[],
): Shop & { clues: string[] } {
  const counts = new Map<ClueKind, number>();
  const isRecent = (one: string): boolean => {
    const count = (counts.get(kindOf(one)) ?? 0) + 1;
    counts.set(kindOf(one), count);
    return count <= KEPT_OF_A_KIND;
  };
  const kept = [...new Set(learned)].filter(isLearned).reverse().filter(isRecent).reverse();
  const own = [...clue('name', shopKey(merchant.name)), ...clue('site', ownDomain(merchant.website))];
  return { ...merchant, clues: [...own, ...kept] };
}
