import { distance } from 'fastest-levenshtein';

import { brandAtHost, brandKeys, brandStarting, brandWithKey, type Brand } from '@/src/shops/brands';
import { chainOf } from '@/src/shops/chains';
import { nameKey } from '@/src/shops/nameKey';
import type { Country } from '../countrySigns';
import { says } from '../layout/lines';
import { grouped } from '../statistics';
import type { Link } from './links';
import type { PrintedName } from './names';

const SHORTEST_FORGIVEN = 7;
/** A brand's name of this length is seldom the first word of some other shop's. */
const DISTINCTIVE = 7;
const SHORTEST_BRANCH = 5;
/** From this length a name that is one letter off a brand is no coincidence, however often it is printed. */
const UNMISTAKABLE = 10;
/** Chains of these kinds print their name before the branch's. */
const CHAINS =
  /supermarket|fuel|doityourself|electronics|chemist|department|fast_food|cafe|sports|furniture|variety|convenience|pharmacy|wholesale|bakery|web/;

/** Whether two keys differ by no more than OCR would make them. */
export function isNearly(a: string, b: string): boolean {
  const allowed = Math.min(Math.floor(Math.max(a.length, b.length) / SHORTEST_FORGIVEN), 2);
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

export function tradesIn({ countries }: Brand, country?: Country): boolean {
  return !country || countries.length === 0 || countries.includes(country.code.toLowerCase());
}

export function isChain(brand: Brand | undefined, country?: Country): boolean {
  return brand !== undefined && CHAINS.test(brand.kind) && tradesIn(brand, country);
}

let byStart: Map<string, string[]> | undefined;
let byEnd: Map<string, string[]> | undefined;

/** One slip leaves either the start or the end of a name intact. */
function nearBrand(key: string, country?: Country): Brand | undefined {
  if (key.length < SHORTEST_FORGIVEN - 1) return undefined;
  byStart ??= grouped(brandKeys(), (known) => known.slice(0, 3));
  byEnd ??= grouped(brandKeys(), (known) => known.slice(-3));
  return [...(byStart.get(key.slice(0, 3)) ?? []), ...(byEnd.get(key.slice(-3)) ?? [])]
    .filter((known) => isNearly(known, key))
    .flatMap((known) => brandWithKey(known) ?? [])
    .find((brand) => tradesIn(brand, country));
}

/** What the rest of the page says about a name's spelling. */
export interface Confirmation {
  isRepeated: boolean;
  inWebAddress: boolean;
}

/** The brand that the whole name is, exactly or misread. */
export function brandOf(
  key: string,
  name: PrintedName,
  page: Confirmation,
  country?: Country,
): Brand | undefined {
  const exact = brandWithKey(key);
  // A few letters spell some brand by chance.
  if (exact) return key.length > 3 || tradesIn(exact, country) ? exact : undefined;
  const isOwnSpelling =
    name.hasLegalForm || page.inWebAddress || (page.isRepeated && key.length < UNMISTAKABLE);
  return isOwnSpelling ? undefined : nearBrand(key, country);
}

/** The brand at the start of words that OCR has run together. */
function gluedBrand(text: string): Brand | undefined {
  const key = nameKey(text.split(' ')[0]!);
  for (let length = key.length - SHORTEST_BRANCH; length >= DISTINCTIVE; length--) {
    const brand = brandWithKey(key.slice(0, length));
    if (brand) return brand;
  }
  return undefined;
}

/** The chain whose branch a name is, as in "Lidl Filiale Nord". */
export function chainOfBranch(
  name: PrintedName,
  page: Confirmation,
  links: readonly Link[],
  country?: Country,
): Brand | undefined {
  const brand = says(name, 'firm') ? undefined : (brandStarting(name.text)?.brand ?? gluedBrand(name.text));
  if (!brand) return undefined;
  const [key, wholeKey] = [nameKey(brand.name), nameKey(name.text)];
  if (links.some((link) => link.key === wholeKey)) return undefined;
  // "Amazon Web Services, Inc." is a firm of its own, and "Amazon EU S.à r.l." is not.
  if (name.hasLegalForm && !chainOf(name.text)) return undefined;
  if (links.some((link) => link.key === key || brandAtHost(link.host)?.name === brand.name)) return brand;

  const mayBeOwnName = page.isRepeated || says(name, 'trade') || name.text.includes(' & ');
  return isChain(brand, country) && (!mayBeOwnName || key.length >= DISTINCTIVE) ? brand : undefined;
}
