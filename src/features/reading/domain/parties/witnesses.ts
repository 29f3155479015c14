import { distance } from 'fastest-levenshtein';

import { brandNamed, type Brand } from '@/src/shops/brands';
import { MARKETPLACES } from '@/src/shops/intermediaries';
import { nameKey } from '@/src/shops/nameKey';

import type { Line } from '../layout/lines';
import type { Sheet } from '../Sheet';
import { squeeze } from '../tokens/letters';
import { polish } from '../wording';
import { sharesName, type Link } from './links';
import type { PrintedName, Source } from './names';
import { brandOf, chainOfBranch } from './recognition';

/** A name where it stands, with all that the rest of the page says about it. */
export interface Testimony {
  name: PrintedName;
  /** Every reason why the same text in the same cell was picked up. */
  sources: Set<Source>;
  /** As it would be saved. */
  value: string;
  /** The value, squeezed. */
  letters: string;
  brand?: Brand;
  inWebAddress: boolean;
  spellsDomain: boolean;
  /** How many other lines print it. */
  mentions: number;
}

const SHORTEST_TELLING = 4;
const TYPED_LIKE_A_HOST = /^[\w.-]+\.[a-z]{2,}$/i;

/** Whether two squeezed names differ by no more than a misread letter in four. */
export function areAlike(one: string, other: string): boolean {
  const allowed = Math.floor(Math.max(one.length, other.length) / 4);
  return one === other || (Math.abs(one.length - other.length) <= allowed && distance(one, other) <= allowed);
}

export const isPartOf = (part: string, whole: string): boolean =>
  part !== whole && (part.length >= SHORTEST_TELLING ? whole.includes(part) : whole.startsWith(part));

export const nameOneShop = (one: string, other: string): boolean =>
  areAlike(one, other) || isPartOf(one, other) || isPartOf(other, one);

export const isMarketplace = ({ brand }: Testimony): boolean =>
  brand !== undefined && MARKETPLACES.has(nameKey(brand.name));

export function hearNames(
  names: readonly PrintedName[],
  lines: readonly Line[],
  links: readonly Link[],
  { language, country }: Sheet,
): Testimony[] {
  const linked = new Set(links.map(({ cell }) => cell.line));
  const squeezed = lines
    .filter((line) => !linked.has(line))
    .map((line) => ({ line, text: line.folded.replace(/[^a-z\d]/g, '') }));
  const mentionsOf = (letters: string, own: Line): number =>
    letters.length < SHORTEST_TELLING
      ? 0
      : squeezed.filter(({ line, text }) => line !== own && text.includes(letters)).length;

  function hear(name: PrintedName): Testimony[] {
    const isGiven = name.source === 'domain' || name.source === 'hallmark';
    // The domain itself is on the ballot already, under its shop's name.
    if (
      TYPED_LIKE_A_HOST.test(name.text) &&
      !isGiven &&
      !brandNamed(name.text) &&
      links.some(({ cell }) => cell === name.cell)
    )
      return [];
    const text = isGiven ? name.text : polish(name.text, language, name.cell.line.source);
    const [key, printed] = [nameKey(text), squeeze(text)];
    const others = name.source === 'domain' ? [] : links;
    const page = {
      inWebAddress: others.some((link) => sharesName(link, printed)),
      isRepeated: mentionsOf(printed, name.cell.line) > 0,
    };
    const brand =
      brandOf(key, name, page, country) ?? (isGiven ? undefined : chainOfBranch(name, page, links, country));
    // The receipt's own capitals and spaces beat the list's, unless it prints capitals only.
    const isSpelledOut =
      /^[A-Z][a-z]{2}|^[a-z]+ /.test(name.text) &&
      /^[\w &']+$/.test(brand?.name ?? '') &&
      nameKey(brand!.name) === key &&
      !TYPED_LIKE_A_HOST.test(name.text);
    const value = brand && !isSpelledOut ? brand.name : text;
    const letters = squeeze(value);
    const spellsDomain = others.some(
      (link) =>
        link.key === letters || link.key === key || (link.shop === brand?.name && brand !== undefined),
    );
    return [
      {
        name,
        sources: new Set([name.source]),
        value,
        letters,
        brand,
        inWebAddress: page.inWebAddress || spellsDomain,
        spellsDomain,
        mentions: mentionsOf(letters, name.cell.line),
      },
    ];
  }

  const heard: Testimony[] = [];
  for (const name of names) {
    const same = heard.find((other) => other.name.cell === name.cell && other.name.text === name.text);
    if (same && name.source !== 'domain') same.sources.add(name.source);
    else heard.push(...hear(name));
  }
  // The page's own words spell a name better than its domain does.
  const isSpelled = ({ letters }: Testimony): boolean =>
    heard.some((other) => other.letters === letters && other.name.source !== 'domain');
  return heard.filter((one) => one.name.source !== 'domain' || !isSpelled(one));
}

/** How many other kinds of place have the name too: the logo, the legal line, the sender, a thanks line. */
export function countAgreeingPlaces({ name, letters }: Testimony, all: readonly Testimony[]): number {
  const agreeing = all.filter(
    (other) =>
      other.name.cell.line !== name.cell.line &&
      other.name.source !== 'domain' &&
      !other.name.isJoined &&
      (areAlike(other.letters, letters) || isPartOf(letters, other.letters)),
  );
  return new Set(agreeing.map((other) => other.name.source)).size;
}
