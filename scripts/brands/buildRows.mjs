// Turns OpenStreetMap's name-suggestion-index (BSD-3-Clause) into the rows that brands.ts reads.
import { readFileSync } from 'node:fs';

import { parse } from 'tldts';
import { tsImport } from 'tsx/esm/api';

import { WEB_SHOPS } from './webShops.mjs';

const { nameKey } = await tsImport('../../src/shops/nameKey.ts', import.meta.url);

const COUNTRIES = ['de', 'at', 'ch', 'fr', 'be', 'lu', 'gb', 'ie', 'us', 'ca', 'au', 'nz'];
const SAME_COUNTRY = { fx: 'fr', uk: 'gb', conus: 'us', aldi: 'de' };
// The world, Europe, western and northern Europe, North America and the EU.
const WIDE_REGIONS = new Set(['001', '150', '154', '155', '003', '021', 'eu']);
// Earlier trades win a name that several brands share.
const TRADES = [
  /^shop\/(supermarket|electronics|department_store|doityourself|chemist|furniture)$/,
  /^amenity\/(fuel|pharmacy)$/,
  /^shop\/(?!mall|outpost|bookmaker|lottery|money_lender|funeral_directors)/,
  /^amenity\/(fast_food|restaurant|cafe|ice_cream|pub|bar|cinema|car_rental|car_wash|post_office)$/,
  /^tourism\/(hotel|motel|hostel)$/,
];
const LATIN = /^[\u0020-\u024f’]+$/;
const HOME_PAGE = /^(\/[a-z]{2}([-_][a-z]{2})?){0,2}(\/(home|index)?(\.\w+)?)?$/i;
const PLAIN_SUBDOMAIN = /^(www\d?|shop|store|[a-z]{2}|www\.[a-z]{2})?$/;

const read = (file) => JSON.parse(readFileSync(`node_modules/name-suggestion-index/dist/${file}`, 'utf8'));

/** Our countries among an item's places; empty for a wide region, and null where it trades elsewhere. */
function countriesOf({ include = [] }) {
  const places = include.filter((place) => typeof place === 'string').map((place) => place.toLowerCase());
  if (places.some((place) => WIDE_REGIONS.has(place))) return [];
  const codes = places.map((place) => place.split(/[-.]/)[0]).map((code) => SAME_COUNTRY[code] ?? code);
  const ours = COUNTRIES.filter((country) => codes.includes(country));
  return ours.length > 0 ? ours : null;
}

/** Only a home page shows that the domain is the brand's own, and not its parent's or a social network's. */
function ownDomain(website) {
  if (!URL.canParse(website)) return [];
  const { hostname, pathname } = new URL(website);
  const { domain, subdomain } = parse(hostname, { allowPrivateDomains: true });
  return domain && HOME_PAGE.test(pathname) && PLAIN_SUBDOMAIN.test(subdomain) ? [domain] : [];
}

function* mappedBrands() {
  const { nsi } = read('json/nsi.min.json');
  const { wikidata } = read('wikidata/wikidata.min.json');
  for (const trade of TRADES) {
    for (const [path, { items }] of Object.entries(nsi)) {
      if (!path.startsWith('brands/') || !trade.test(path.slice('brands/'.length))) continue;
      for (const { tags, locationSet, matchNames = [] } of items) {
        const countries = countriesOf(locationSet);
        const name = tags.brand ?? tags.name;
        if (!countries || !name || !LATIN.test(name)) continue;
        const { label = name, officialWebsites = [] } = wikidata[tags['brand:wikidata']] ?? {};
        // Other spellings also list former owners and rivals, so only those that hold the name are kept.
        const spellings = [tags.name, tags.official_name, label, ...matchNames].filter(
          (other) => other && LATIN.test(other) && nameKey(other).includes(nameKey(name)),
        );
        const domains = officialWebsites.flatMap(ownDomain);
        yield { name, kind: path.split('/')[2], countries, spellings, domains, label };
      }
    }
  }
}

function joinNamesakes(entries) {
  const brands = new Map();
  for (const entry of entries) {
    const key = nameKey(entry.name);
    const first = brands.get(key);
    if (key.length < 2) continue;
    if (!first) {
      brands.set(key, { ...entry, key });
      continue;
    }
    const isWide = first.countries.length === 0 || entry.countries.length === 0;
    first.countries = isWide ? [] : [...new Set([...first.countries, ...entry.countries])];
    first.spellings.push(...entry.spellings);
    first.domains.push(...entry.domains);
  }
  return brands;
}

/** Of the brands that share a domain: the one that it spells, else the one it is listed for, else the shortest. */
function ownerOf(domain, claimants, brands) {
  const spelled = brands.get(nameKey(parse(domain, { allowPrivateDomains: true }).domainWithoutSuffix));
  const listedFor = claimants.filter((brand) => nameKey(brand.label) === brand.key);
  const [shortest] = (listedFor.length > 0 ? listedFor : claimants).sort(
    (a, b) => a.key.length - b.key.length,
  );
  return spelled ?? shortest;
}

export function buildRows() {
  const webShops = WEB_SHOPS.map(([name, domains]) => {
    return { name, kind: 'web', countries: [], spellings: [], domains: domains.split(' '), label: name };
  });
  const brands = joinNamesakes([...webShops, ...mappedBrands()]);

  const claims = new Map();
  for (const brand of brands.values()) {
    for (const domain of brand.domains) claims.set(domain, [...(claims.get(domain) ?? []), brand]);
    brand.domains = [];
  }
  for (const [domain, claimants] of claims) ownerOf(domain, claimants, brands).domains.push(domain);

  const taken = new Set(brands.keys());
  return [...brands.values()].map(({ key, spellings, domains, name, kind, countries }) => {
    const otherKeys = spellings.map(nameKey).filter((other) => !taken.has(other) && taken.add(other));
    const brand = [name.replaceAll('|', ' '), kind, countries.join(' ')].join('|');
    return [[key, ...otherKeys].join(' '), domains.join(' '), brand].join('\t');
  });
}
