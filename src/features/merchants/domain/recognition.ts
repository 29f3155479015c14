import { nameKey } from '@/src/shops/nameKey';
import type { SellerDetails } from '@/src/utils/receiptParts';

import { areRivals, chainOf, isCommonWording, shopKey } from '@/src/shops/chains';
import { clue, kindOf, phoneKey, siteOf, vatKey, withClues, type ClueKind } from './clues';
import { isIntermediary } from '@/src/shops/intermediaries';
import { firstContact, type KnownMerchant, type MerchantContact } from './merchant';
import { isMarketplace, type ShopSite } from '@/src/shops/shopSite';

/** What a receipt says about who sold it. */
export interface ShopEvidence {
  /** The name as the reader found it, before any correction. */
  printedName?: string | null;
  seller?: SellerDetails;
  /** The order link. */
  url?: string | null;
}

/** What marks a shop besides its name. Each outweighs a name, which is easily misread. */
const MARKS = ['vat', 'phone', 'domain'] as const;
const WEIGHTS = { vat: 10, phone: 8, domain: 8, printed: 7, name: 6 };

function sitesOf({ seller, url }: ShopEvidence): ShopSite[] {
  return [url, seller?.website, seller?.email].flatMap((address) => siteOf(address) ?? []);
}

const printedNameOf = ({ printedName, url }: ShopEvidence): string =>
  printedName || (siteOf(url)?.name ?? '');

const numberClues = ({ seller }: ShopEvidence): string[] => [
  ...clue('vat', vatKey(seller?.vatNumber)),
  ...clue('phone', phoneKey(seller?.phone)),
];

const holdsName = (name: string, part: string): boolean => nameKey(name).includes(shopKey(part));

/** Not a marketplace that the shop sells on, nor another chain. */
const isOwnSite = (site: ShopSite, name: string): boolean =>
  isMarketplace(site) ? holdsName(name, site.name) : !areRivals(site.name, name);

/** Every clue that could lead from this receipt to a saved merchant. */
export function cluesIn(evidence: ShopEvidence): string[] {
  const printed = printedNameOf(evidence);
  const key = shopKey(printed);
  const domains = sitesOf(evidence)
    .filter((site) => !printed || isOwnSite(site, printed))
    .flatMap(({ domain }) => [...clue('domain', domain), ...clue('site', domain)]);
  return [...new Set([...clue('name', key), ...clue('printed', key), ...numberClues(evidence), ...domains])];
}

/** A merchant's own website counts as one of its domains. */
const valuesOf = (clues: readonly string[], kind: ClueKind): string[] =>
  clues.map((one) => one.replace(/^site:/, 'domain:')).filter((one) => kindOf(one) === kind);

/** 1 where receipt and merchant share a clue of that kind, -1 where theirs differ, 0 where either has none. */
function agreement(found: readonly string[], merchant: KnownMerchant, kind: ClueKind): number {
  const [printed, known] = [valuesOf(found, kind), valuesOf(merchant.clues, kind)];
  if (printed.length === 0 || known.length === 0) return 0;
  return printed.some((one) => known.includes(one)) ? 1 : -1;
}

function scoreOf(found: readonly string[], merchant: KnownMerchant): number {
  const agrees = (kind: ClueKind): number => agreement(found, merchant, kind);
  const marks = MARKS.map((kind) => agrees(kind) * WEIGHTS[kind]);
  const inFavour = marks.reduce((sum, weight) => sum + Math.max(weight, 0), 0);
  // Branches of one shop differ in phone and company, so nothing counts against a name that fits.
  if (agrees('name') > 0) return inFavour + WEIGHTS.name;
  // A learned name alone, against another VAT number or domain, is a misreading that two shops share.
  const isSharedMisreading = inFavour === 0 && (agrees('vat') < 0 || agrees('domain') < 0);
  if (agrees('printed') > 0) return isSharedMisreading ? 0 : inFavour + WEIGHTS.printed;
  // One mark outweighs another name, but not another name and another mark: a group's shops share numbers.
  return marks.reduce((sum, weight) => sum + weight, agrees('name') * WEIGHTS.name);
}

/** The candidate that `found` speaks for most. The earlier one wins a tie. */
export function bestMatch(found: string[], candidates: readonly KnownMerchant[]): KnownMerchant | null {
  let best: { merchant: KnownMerchant | null; score: number } = { merchant: null, score: 0 };
  for (const merchant of candidates) {
    const score = scoreOf(found, merchant);
    if (score > best.score) best = { merchant, score };
  }
  return best.merchant;
}

/** Whether a receipt that prints `printed` is from the shop `name` every time, and not just this once. */
export function canStandFor(printed: string, name: string): boolean {
  if (areRivals(printed, name)) return false;
  const isWellKnown = isIntermediary(shopKey(printed)) || chainOf(printed) !== undefined;
  if (isWellKnown && holdsName(name, printed)) return true;
  return !isCommonWording(printed) && !isIntermediary(shopKey(printed));
}

/** The details on the page are those of a marketplace, a payment provider or a chain other than `name`. */
function describesAnother(evidence: ShopEvidence, name: string): boolean {
  const printed = printedNameOf(evidence);
  if (isIntermediary(shopKey(printed))) return !holdsName(name, printed);
  return (
    areRivals(printed, name) &&
    sitesOf(evidence).some((site) => !areRivals(site.name, printed) && chainOf(site.name))
  );
}

/** The seller's details that may go on the page of the merchant `name`. */
export function contactFor(evidence: ShopEvidence, name: string): MerchantContact {
  if (describesAnother(evidence, name)) return firstContact();
  const contact = firstContact(evidence.seller ?? {});
  const isForeign = (address: string | null): boolean => {
    const site = siteOf(address);
    return site !== null && !isOwnSite(site, name);
  };
  return {
    ...contact,
    email: isForeign(contact.email) ? null : contact.email,
    website: isForeign(contact.website) ? null : contact.website,
  };
}

function lessonsOf(evidence: ShopEvidence, name: string): string[] {
  if (describesAnother(evidence, name)) return [];
  const printed = printedNameOf(evidence);
  const key = shopKey(printed);
  const sites = sitesOf(evidence).filter((site) => isOwnSite(site, name));
  const marks = [...numberClues(evidence), ...sites.flatMap((site) => clue('domain', site.domain))];
  // A brand's name is also printed as a product's maker, so surer marks of the shop are learned in its place.
  const mayBeMaker =
    chainOf(printed) && !holdsName(name, printed) && !sites.some((site) => shopKey(site.name) === key);
  const isAlias = key !== shopKey(name) && canStandFor(printed, name) && !(mayBeMaker && marks.length > 0);
  return [...(isAlias ? clue('printed', key) : []), ...marks];
}

/**
 * The merchants as they are after a receipt was saved under `chosen`: first that one, filled in and taught,
 * then each of `others` without the clues that wrongly led to it.
 */
export function learn(
  evidence: ShopEvidence,
  chosen: KnownMerchant,
  others: readonly KnownMerchant[],
): KnownMerchant[] {
  const lessons = lessonsOf(evidence, chosen.name);
  const key = shopKey(printedNameOf(evidence));
  const alias = clue('printed', key);
  const isNamedRight = key === shopKey(chosen.name);
  const corrected = others.map((other) => {
    // Sister shops share a VAT number or a hotline. Where the printed name tells them apart, both keep it.
    const isSister = isNamedRight && !alias.some((one) => other.clues.includes(one));
    const wrong = isSister ? [] : [...lessons, ...alias];
    return { ...other, clues: other.clues.filter((one) => !wrong.includes(one)) };
  });
  const filled = { ...chosen, ...firstContact(chosen, contactFor(evidence, chosen.name)) };
  return [withClues(filled, [...chosen.clues, ...lessons]), ...corrected];
}
