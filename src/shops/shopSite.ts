import { toUnicode } from 'punycode/punycode.js';
import { parse } from 'tldts';

import { brandAtHost, brandNamed, type Brand } from './brands';
import { nameKey } from './nameKey';

import { chainOf } from './chains';
import { MARKETPLACES, PAYMENT_PROVIDERS, SERVICE_DOMAINS, SERVICES, SHOP_HOSTS } from './intermediaries';

export interface ShopSite {
  /** The part of the host that the shop owns. */
  domain: string;
  /** The shop's name as far as the domain tells it, or empty. */
  name: string;
}

// Search and internet providers also sell, but from a subdomain.
const SELLING_SUBDOMAIN = /^(?:www\.)?(?:store|shop|boutique)$/;
const USUAL_ENDING = /(?:^|\.)(?:[a-z]{2}|com|net|org|info|biz|shop|store)$/;
const LATIN_LABEL = /^[a-z\d_\u00df-\u024f-]+$/;
const MADE_UP_LABEL =
  /^(?:www|shop|store|checkout|track|tracking)$|\d[a-z]+\d|\d{4}|^(?=.*\d)[a-z\d]{6}-[a-z\d]{2}$/;

function readableLabel(label: string): string | null {
  try {
    const decoded = toUnicode(label);
    // Letters of another script can pass for a well-known name.
    return LATIN_LABEL.test(decoded) ? decoded : null;
  } catch {
    return null;
  }
}

function titleOf(label: string): string {
  const words = label.split(/[-_]+/).filter(Boolean);
  const capitalised = (word: string): string =>
    /^[b-df-hj-np-tv-xz]{2,4}$/.test(word)
      ? word.toUpperCase()
      : word.charAt(0).toUpperCase() + word.slice(1);
  return words.map(capitalised).join(' ');
}

/** Anyone can register "amazon-eu" or "amazon.top": only a brand's bare name gets `nameOfBrand`. */
function nameFromLabel(label: string, nameOfBrand: (brand: Brand) => string): string {
  const readable = readableLabel(label);
  if (!readable) return '';
  const title = titleOf(readable);
  const brand = brandNamed(title);
  if (brand) return nameOfBrand(brand);
  return chainOf(title) ? '' : title;
}

function hostedSite(label: string, platform: string): ShopSite | null {
  if (!label || (!label.startsWith('xn--') && MADE_UP_LABEL.test(label))) return null;
  const name = nameFromLabel(label, (brand) => (brand.kind === 'web' ? '' : brand.name));
  return { domain: `${label}.${platform}`, name };
}

/** A host of mail, search, a social network, a carrier or the like. */
export function isServiceHost(host: string): boolean {
  const { domain, domainWithoutSuffix: label, subdomain, publicSuffix } = parse(host);
  const isService =
    SERVICES.has(label ?? '') || SERVICE_DOMAINS.has(domain ?? '') || /^goog(le)?$/.test(publicSuffix ?? '');
  return isService && !SELLING_SUBDOMAIN.test(subdomain ?? '');
}

/** The shop behind a host name. Null where the host belongs to a service that many shops use. */
export function shopSiteAt(host: string): ShopSite | null {
  const { domain, domainWithoutSuffix: label, subdomain } = parse(host);
  if (!domain || !label) return null;
  if (SHOP_HOSTS.has(domain)) return hostedSite(subdomain?.split('.').pop() ?? '', domain);
  if (PAYMENT_PROVIDERS.has(label) || isServiceHost(host)) return null;

  const tenant = parse(host, { allowPrivateDomains: true });
  if (tenant.isPrivate) return hostedSite(tenant.domainWithoutSuffix ?? '', tenant.publicSuffix ?? '');

  // Some countries' "com" is in use without being on the public suffix list, as in amazon.com.be.
  const owner = (/^com\...$/.test(domain) && subdomain?.split('.').pop()) || label;
  const owned = owner === label ? domain : `${owner}.${domain}`;
  const guess = nameFromLabel(owner, (brand) => (USUAL_ENDING.test(owned) ? brand.name : owned));
  return { domain: owned, name: brandAtHost(host)?.name ?? guess };
}

export function isMarketplace(site: ShopSite): boolean {
  return MARKETPLACES.has(nameKey(site.name));
}
