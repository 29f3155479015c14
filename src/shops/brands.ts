import list from '@/generated/brands.json';

import { nameKey, nameWords } from './nameKey';

export interface Brand {
  /** As the chain spells it. */
  name: string;
  /** OpenStreetMap's word for the trade, such as "supermarket" or "fuel"; "web" where there are no branches. */
  kind: string;
  /** Lower-case ISO codes, with "gb" for the UK. Empty for a brand that trades across countries. */
  countries: string[];
}

interface BrandIndex {
  byKey: Map<string, string>;
  byDomain: Map<string, string>;
}

const LONGEST_NAME_IN_WORDS = 6;

let index: BrandIndex | undefined;

// scripts/generate/brands.mjs writes one string, which costs nothing at launch, with the keys worked out.
function brandIndex(): BrandIndex {
  if (index) return index;
  index = { byKey: new Map(), byDomain: new Map() };
  for (const row of list.rows.split('\n')) {
    const [keys = '', domains = '', brand = ''] = row.split('\t');
    if (keys) for (const key of keys.split(' ')) index.byKey.set(key, brand);
    if (domains) for (const domain of domains.split(' ')) index.byDomain.set(domain, brand);
  }
  return index;
}

function unpack(brand: string | undefined): Brand | undefined {
  if (brand === undefined) return undefined;
  const [name = '', kind = '', countries = ''] = brand.split('|');
  return { name, kind, countries: countries ? countries.split(' ') : [] };
}

export function brandWithKey(key: string): Brand | undefined {
  return unpack(brandIndex().byKey.get(key));
}

/** The key of every name and other spelling, for a search that forgives misread letters. */
export function brandKeys(): Iterable<string> {
  return brandIndex().byKey.keys();
}

/** How many runs of three letters in a word occur in no brand's name: a misread logo is full of them. */
export function countOddRuns(word: string): number {
  let odd = 0;
  for (let start = 0; start + 3 <= word.length; start++)
    odd += Number(!list.rows.includes(word.slice(start, start + 3)));
  return odd;
}

/** The brand that the whole text names. Many brands are also ordinary words: Netto, Total, Next. */
export function brandNamed(text: string): Brand | undefined {
  return brandWithKey(nameKey(text));
}

/** The longest brand name that the text begins with, and the `nameWords` that follow it. */
export function brandStarting(text: string): { brand: Brand; rest: string[] } | undefined {
  const words = nameWords(text);
  for (let count = Math.min(words.length, LONGEST_NAME_IN_WORDS); count > 0; count--) {
    const brand = brandWithKey(words.slice(0, count).join(''));
    if (brand) return { brand, rest: words.slice(count) };
  }
  return undefined;
}

/** The brand that owns a host name, such as "www.mediamarkt.de". Only its end counts. */
export function brandAtHost(host: string): Brand | undefined {
  const labels = host.toLowerCase().split('.');
  for (let start = Math.max(0, labels.length - 4); start < labels.length - 1; start++) {
    const brand = brandIndex().byDomain.get(labels.slice(start).join('.'));
    if (brand) return unpack(brand);
  }
  return undefined;
}
