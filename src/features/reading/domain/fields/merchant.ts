import { distance } from 'fastest-levenshtein';

import { brandAtHost, brandWithKey } from '../brands/brands';
import { nameKey } from '../brands/nameKey';
import type { Country } from '../countries';
import { decide, weigh, type Candidate } from '../evidence';
import { says, type Line } from '../layout/lines';
import { sharesName, type Link } from '../parties/links';
import { findPrintedNames, type PrintedName } from '../parties/names';
import type { Parties } from '../parties/parties';
import { chainOfBranch, isNearly, nearBrand, tradesIn } from '../parties/recognition';
import type { Finding } from '../TextReader';
import { foldInPlace, squeeze } from '../tokens/letters';
import { isParticle, polish } from '../wording';

const NAME_WEIGHTS = {
  topOfPage: 3,
  largeType: 1.2,
  aboveSellersAddress: 1.8,
  introduced: 2.5,
  legalForm: 2.2,
  tradeWord: 1,
  inWebAddress: 3,
  repeated: 1.2,
  brand: 3.5,
  branchOfChain: 3,
  savedMerchant: 4,
  statedSeller: 8,
  sentence: -2.5,
  isWebAddress: -3,
  strayDigits: -2,
  fragment: -1.5,
  poorlyRead: -1.5,
  laterPage: -1,
};
const LINK_WEIGHTS = { printed: 1.6, ofBrand: 3.2, resemblesLogo: 2.5, savedMerchant: 3 };
const THRESHOLDS = { least: 1.5, sure: 2.8, lead: 0.6 };
/** Each row of names in the head of the page counts this much of the one above it. */
const FALL_PER_ROW = 0.6;
/** The shop is named at the start or the end of a long document. */
const LINES_SEARCHED = { first: 200, last: 50 };

interface Setting {
  lines: readonly Line[];
  parties: Parties;
  country?: Country;
  knownMerchants: readonly string[];
  /** The seller that embedded invoice data names. */
  statedSeller?: string;
}

interface Survey extends Setting {
  headRows: Line[];
  savedAs: (key: string) => string | undefined;
  /** How many lines other than `own` hold a squeezed name. */
  mentions: (key: string, own: Line) => number;
}

function weighName(
  name: PrintedName,
  { lines, parties, country, statedSeller, headRows, savedAs, mentions }: Survey,
): Candidate<string> {
  const { cell, hasLegalForm } = name;
  const text = polish(name.text);
  const [key, letters, words] = [nameKey(text), squeeze(text), foldInPlace(text).split(' ')];
  const repeats = mentions(letters, cell.line);
  const inWebAddress = parties.links.some((link) => sharesName(link, letters));

  // A spelling that the page confirms is no misread brand.
  const brand =
    brandWithKey(key) ?? (repeats > 0 || inWebAddress || hasLegalForm ? undefined : nearBrand(key, country));
  const mayBeOwnName = hasLegalForm || says(name, 'trade') || mentions(letters.slice(0, -1), cell.line) > 0;
  const chain =
    brand || says(name, 'firm') ? undefined : chainOfBranch(text, mayBeOwnName, parties.links, country);
  const known = (brand ?? chain)?.name;
  const saved = savedAs(key) ?? (known && savedAs(nameKey(known)));
  const rank = headRows.indexOf(cell.line);
  const seller = parties.sellers.findIndex(({ nameCell }) => nameCell === cell);

  const score = weigh(NAME_WEIGHTS, {
    topOfPage: rank < 0 ? 0 : FALL_PER_ROW ** rank,
    largeType: rank < 0 ? 0 : Math.min(Math.max(cell.size - 1.15, 0) * 2, 1),
    aboveSellersAddress: seller < 0 ? 0 : seller === 0 ? 1 : 0.5,
    introduced: name.source === 'introduced',
    legalForm: hasLegalForm,
    tradeWord: says(name, 'trade') && words.length > 1,
    inWebAddress,
    repeated: Math.sqrt(Math.min(known ? mentions(squeeze(known), cell.line) : repeats, 2)),
    brand: brand ? (tradesIn(brand, country) ? 1 : 0.5) : 0,
    branchOfChain: chain !== undefined,
    savedMerchant: Boolean(saved),
    statedSeller: statedSeller !== undefined && nameKey(statedSeller) === key,
    sentence:
      !brand &&
      (words.filter(isParticle).length > 1 || words.length > 6 || says(name, 'courtesy', 'service')),
    isWebAddress: !brand && parties.links.some(({ host }) => host === text.toLowerCase()),
    strayDigits: !known && letters.replace(/\D/g, '').length > letters.length / 3,
    fragment: !known && (letters.length < 4 || (words.length === 1 && says(name, 'trade'))),
    poorlyRead: !known && cell.confidence < 0.8,
    laterPage: cell.line.page > lines[0]!.page,
  });
  return { value: saved || (known ?? text), score, cell };
}

function weighLink({ host, label, key, cell }: Link, { headRows, savedAs }: Survey): Candidate<string> {
  const brand = brandAtHost(host);
  const saved = savedAs(key);
  const logo = squeeze(headRows[0]?.text ?? '');
  const score = weigh(LINK_WEIGHTS, {
    printed: true,
    ofBrand: brand !== undefined,
    resemblesLogo: distance(logo, key) <= key.length / 3,
    savedMerchant: saved !== undefined,
  });
  return { value: saved ?? brand?.name ?? polish(label.replace(/-/g, ' ').toUpperCase()), score, cell };
}

/** The shop: never the buyer, a slogan or the payment provider. */
export function findMerchant(setting: Setting): Finding<string> | undefined {
  const { lines, parties, country, knownMerchants } = setting;
  const searched = lines.filter(
    (_, index) => index < LINES_SEARCHED.first || index >= lines.length - LINES_SEARCHED.last,
  );
  const names = findPrintedNames(searched, parties, country);
  const texts = searched.map(({ folded }) => folded.replace(/[^a-z\d]/g, ''));
  const savedKeys = knownMerchants.map(nameKey);
  const survey: Survey = {
    ...setting,
    headRows: [...new Set(names.filter(({ source }) => source === 'head').map(({ cell }) => cell.line))],
    savedAs: (key) =>
      knownMerchants[
        savedKeys.includes(key)
          ? savedKeys.indexOf(key)
          : savedKeys.findIndex((saved) => isNearly(saved, key))
      ],
    mentions: (key, own) =>
      key.length < 4
        ? 0
        : texts.filter((text, index) => searched[index] !== own && text.includes(key)).length,
  };
  const candidates = [
    ...names.map((name) => weighName(name, survey)),
    ...parties.links.filter(({ key }) => key).map((link) => weighLink(link, survey)),
  ];
  const finding = decide(candidates, THRESHOLDS);
  if (!finding) return undefined;

  // A longer or shorter form of the same name is no reason for doubt.
  const key = squeeze(finding.value);
  const isOtherForm = (value: string): boolean =>
    value !== finding.value && (squeeze(value).includes(key) || key.includes(squeeze(value)));
  const { doubtful } = decide(
    candidates.filter(({ value }) => !isOtherForm(value)),
    THRESHOLDS,
  )!;
  return { ...finding, doubtful };
}
