import { areRivals, chainOf, isCommonWording, shopKey } from '@/src/shops/chains';
import { nameKey } from '@/src/shops/nameKey';
import { areNearKeys } from '@/src/shops/nearNames';

import { valuesOf, type ClueKind } from './clues';
import { cluesIn, detailClues, holdsName, lessonsOf, readNameOf, type ShopEvidence } from './evidence';
import { isSameName, type MerchantProfile } from './merchant';

export interface Candidate extends MerchantProfile {
  /** When the user last typed this merchant on a receipt like the one in question, or 0. */
  correctedAt: number;
}

export interface Recognition<Shop> {
  merchant: Shop;
  /** Review marks it "check this". */
  doubtful: boolean;
}

/** 1 where two shops share a mark, -1 where theirs differ, 0 where either has none. */
type Agreement = Record<'vat' | 'domain' | 'phone' | 'address', number>;

/** All that a merchant is known by: its own record, and the receipts that are filed under it. */
export function knownCluesOf(merchant: MerchantProfile): string[] {
  return [
    ...merchant.clues.map((one) => one.replace(/^site:/, 'domain:')),
    ...detailClues(merchant),
    ...merchant.sellers.flatMap((seller) => lessonsOf(seller, merchant.name)),
  ];
}

function agreementOf(found: readonly string[], known: readonly string[]): Agreement {
  const on = (kind: ClueKind): number => {
    const [ours, theirs] = [valuesOf(found, kind), valuesOf(known, kind)];
    if (ours.length === 0 || theirs.length === 0) return 0;
    return ours.some((value) => theirs.includes(value)) ? 1 : -1;
  };
  // Many shops share a postcode, so it can only speak against one.
  const address = on('place') || Math.min(on('postcode'), 0);
  return { vat: on('vat'), domain: on('domain'), phone: on('phone'), address };
}

function tally(agreement: Agreement): { agreeing: number; differing: number } {
  const marks = Object.values(agreement);
  return {
    agreeing: marks.filter((mark) => mark > 0).length,
    differing: marks.filter((mark) => mark < 0).length,
  };
}

/** Whether two shops of one name are one: nothing differs, or something else proves it. */
export function couldBeOneShop(one: readonly string[], other: readonly string[]): boolean {
  const { agreeing, differing } = tally(agreementOf(one, other));
  return differing === 0 || agreeing > 0;
}

/** Whether two receipts are from one counter. Undefined where their marks do not tell. */
export function isSamePlace(one: readonly string[], other: readonly string[]): boolean | undefined {
  const marks = agreementOf(one, other);
  const place = marks.address || marks.phone;
  if (place !== 0) return place > 0;
  return tally(marks).differing > 0 ? false : undefined;
}

/** `rank` is 2 where a mark says that it is this very shop, 1 where its name fits, and 0 for a guess. */
type Verdict = { rank: 0 | 1 | 2; doubtful: boolean } | null;

const PROVEN: Verdict = { rank: 2, doubtful: false };
const FITTING: Verdict = { rank: 1, doubtful: false };
const GUESSED: Verdict = { rank: 0, doubtful: true };

/** Branches share their VAT number and domain, and often a hotline, so only the place tells them apart. */
function judgeBranch(name: string, merchant: MerchantProfile, known: string[], marks: Agreement): Verdict {
  const place = marks.address || marks.phone;
  if (place !== 0) return place > 0 ? PROVEN : null;
  if (tally(marks).differing > 0) return null;
  if (holdsName(merchant.name, name)) return { rank: 0, doubtful: false };
  // A brand's name is also printed as a product's maker.
  return known.every((one) => /^(name|printed):/.test(one)) || tally(marks).agreeing > 0 ? GUESSED : null;
}

function judge(shop: ShopEvidence, merchant: MerchantProfile, known: string[], marks: Agreement): Verdict {
  const name = readNameOf(shop);
  const key = shopKey(name);
  const { agreeing, differing } = tally(marks);
  const isChain = chainOf(name) !== undefined;
  const hasName = key !== '' && shopKey(merchant.name) === key;
  const hasAlias = valuesOf(known, 'printed').includes(key);

  const addsToName = nameKey(merchant.name) !== key && (isChain || holdsName(merchant.name, name));
  const isNamedApart = addsToName && !(hasName && merchant.origin === 'read');
  if ((hasName || hasAlias) && isNamedApart && !isSameName(name, merchant.name)) {
    return judgeBranch(name, merchant, known, marks);
  }
  if (hasName && isChain) return (marks.address || marks.phone) > 0 ? PROVEN : FITTING;
  if (hasName || hasAlias) {
    if (agreeing === 0) return differing === 0 ? FITTING : null;
    return hasName || agreeing >= differing ? PROVEN : null;
  }

  if (areRivals(name, merchant.name)) return null;
  if (!isChain && areNearKeys(key, shopKey(merchant.name))) {
    if (agreeing > differing) return PROVEN;
    return differing === 0 ? GUESSED : null;
  }
  // Under another name, only a mark can speak for it. Shops in one building share an address.
  if (Math.max(marks.vat, marks.domain, marks.phone) < 1 || agreeing <= differing) return null;
  const printsOtherName = Boolean(shop.printedName) && !isCommonWording(name);
  return printsOtherName && (agreeing < 2 || differing > 0) ? GUESSED : PROVEN;
}

/** The saved merchant that a receipt is from. Among those that fit equally, the latest correction wins. */
export function recognise<Shop extends Candidate>(
  shop: ShopEvidence,
  candidates: readonly Shop[],
): Recognition<Shop> | null {
  const found = cluesIn(shop);
  const name = readNameOf(shop);
  const judged = candidates.flatMap((merchant) => {
    const known = knownCluesOf(merchant);
    const marks = agreementOf(found, known);
    // Two merchants cannot bear one name, so saving under it joins them whatever differs.
    const isNamesake = isSameName(name, merchant.name);
    const verdict = judge(shop, merchant, known, marks) ?? (isNamesake ? GUESSED : null);
    return verdict ? { ...verdict, ...tally(marks), merchant, isNamesake } : [];
  });
  const [best] = judged.sort(
    (one, other) =>
      other.rank - one.rank ||
      one.differing - other.differing ||
      other.merchant.correctedAt - one.merchant.correctedAt ||
      other.agreeing - one.agreeing ||
      Number(other.isNamesake) - Number(one.isNamesake),
  );
  return best ? { merchant: best.merchant, doubtful: best.doubtful } : null;
}
