import { distance } from 'fastest-levenshtein';

import { brandAtHost, brandKeys, brandStarting, brandWithKey, type Brand } from '../brands/brands';
import { nameKey } from '../brands/nameKey';
import type { Country } from '../countries';
import { grouped } from '../statistics';
import type { Link } from './links';

const SHORTEST_FORGIVEN = 7;
/** A brand name of this length is seldom the first word of some other shop's name. */
const DISTINCTIVE = 7;
/** Chains of these kinds print their name before the branch's. */
const CHAINS =
  /supermarket|fuel|doityourself|electronics|chemist|department_store|fast_food|cafe|sports|furniture|variety/;

/** Whether two keys differ by no more than OCR would make them. */
export function isNearly(a: string, b: string): boolean {
  const length = Math.max(a.length, b.length);
  const allowed = length < SHORTEST_FORGIVEN ? 0 : length < 2 * SHORTEST_FORGIVEN ? 1 : 2;
  return a === b || (Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed);
}

export function tradesIn({ countries }: Brand, country?: Country): boolean {
  return !country || countries.length === 0 || countries.includes(country.code.toLowerCase());
}

let byStart: Map<string, string[]> | undefined;
let byEnd: Map<string, string[]> | undefined;

/** One slip leaves either the start or the end of a name intact. */
export function nearBrand(key: string, country?: Country): Brand | undefined {
  if (key.length < SHORTEST_FORGIVEN - 1) return undefined;
  byStart ??= grouped(brandKeys(), (known) => known.slice(0, 3));
  byEnd ??= grouped(brandKeys(), (known) => known.slice(-3));
  return [...(byStart.get(key.slice(0, 3)) ?? []), ...(byEnd.get(key.slice(-3)) ?? [])]
    .filter((known) => isNearly(known, key))
    .flatMap((known) => brandWithKey(known) ?? [])
    .find((brand) => tradesIn(brand, country));
}

export const isChain = (brand: Brand | undefined, country?: Country): boolean =>
  brand !== undefined && CHAINS.test(brand.kind) && tradesIn(brand, country);

/** The chain whose branch a name is, as in "Lidl Filiale Nord". `mayBeOwnName` asks for better proof. */
export function chainOfBranch(
  name: string,
  mayBeOwnName: boolean,
  links: readonly Link[],
  country?: Country,
): Brand | undefined {
  const brand = brandStarting(name)?.brand;
  if (!brand) return undefined;
  const key = nameKey(brand.name);
  if (
    links.some(
      (link) =>
        link.key === key || (brandAtHost(link.host)?.name === brand.name && link.key !== nameKey(name)),
    )
  )
    return brand;
  return isChain(brand, country) && (!mayBeOwnName || key.length >= DISTINCTIVE) ? brand : undefined;
}
