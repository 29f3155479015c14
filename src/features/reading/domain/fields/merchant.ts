import { distance } from 'fastest-levenshtein';

import { brandAtHost, brandWithKey } from '../brands/brands';
import { nameKey } from '../brands/nameKey';
import { decide, weigh, type Candidate } from '../evidence';
import type { Term } from '../languages/Vocabulary';
import { says, type Cell, type Line } from '../layout/lines';
import { sharesName, type Link } from '../parties/links';
import { findPrintedNames, type PrintedName } from '../parties/names';
import type { Setting } from '../parties/parties';
import { chainOfBranch, isNearly, nearBrand, tradesIn } from '../parties/recognition';
import type { Finding } from '../TextReader';
import { foldInPlace, squeeze } from '../tokens/letters';
import { lettersIn } from '../tokens/phrases';
import { isParticle, polish } from '../wording';

const NAME_WEIGHTS = {
  topOfPage: 3,
  largeType: 1.2,
  inSellersBlock: 1,
  namesSellersBlock: 0.8,
  introduced: 2.5,
  legalForm: 2.2,
  tradeWord: 1,
  inWebAddress: 3,
  repeated: 1.2,
  brand: 3.5,
  branchOfChain: 3.5,
  savedMerchant: 4,
  statedSeller: 8,
  onlyMentioned: -1.7,
  isTown: -3,
  paperwork: -2,
  sentence: -2.5,
  isWebAddress: -1.5,
  strayDigits: -2,
  fragment: -1.5,
  poorlyRead: -1.5,
  laterPage: -1,
};
const LINK_WEIGHTS = { printed: 1.6, ofBrand: 3.2, resemblesLogo: 2.5, savedMerchant: 3 };
const THRESHOLDS = { least: 1.5, sure: 2.8, lead: 0.6 };
/** Each row of names in the head of the page counts this much of the one above it. */
const FALL_PER_ROW = 0.6;
/** From this length a name that is one letter off a brand is no coincidence. */
const LONG_NAME = 10;
/** A logo is often read in pieces: "express" of "U express". */
const PIECE_OF_KNOWN_NAME = -4;
/** The shop is named at the start or the end of a long document. */
const LINES_SEARCHED = { first: 200, last: 50 };

const PAPERWORK: Term[] = [
  'invoice',
  'ticket',
  'order',
  'title',
  'issueDate',
  'orderDate',
  'grandTotal',
  'number',
  'tax',
];

interface Clues extends Setting {
  knownMerchants: readonly string[];
  itemCells: readonly Cell[];
  /** The seller that embedded invoice data names. */
  statedSeller?: string;
}

interface Survey extends Clues {
  headRows: Line[];
  savedAs: (key: string) => string | undefined;
  /** How many lines other than `own` hold a squeezed name. */
  mentions: (key: string, own: Line) => number;
}

function weighName(
  name: PrintedName,
  { lines, parties, language, country, statedSeller, headRows, savedAs, mentions }: Survey,
): Candidate<string> & { isKnown: boolean } {
  const { cell, hasLegalForm } = name;
  const text = polish(name.text, language);
  const [key, letters, words] = [nameKey(text), squeeze(text), foldInPlace(text).split(' ')];
  const repeats = mentions(letters, cell.line);
  const isWebAddress = parties.links.some(({ host }) => host === text.toLowerCase());
  const inWebAddress = !isWebAddress && parties.links.some((link) => sharesName(link, letters));

  // A spelling that the page confirms is no misread brand.
  const exact = brandWithKey(key);
  const brand =
    (key.length > 3 || (exact && tradesIn(exact, country)) ? exact : undefined) ??
    ((repeats > 0 && key.length < LONG_NAME) || inWebAddress || hasLegalForm
      ? undefined
      : nearBrand(key, country));
  const mayBeOwnName =
    (hasLegalForm && !says(name, 'country')) ||
    text.includes(' & ') ||
    says(name, 'trade') ||
    mentions(letters.slice(0, -1), cell.line) > 0;
  const chain =
    brand || says(name, 'firm') ? undefined : chainOfBranch(text, mayBeOwnName, parties.links, country);
  const known = (brand ?? chain)?.name;
  const saved = savedAs(key) ?? (known && savedAs(nameKey(known)));
  const isOnlyTrade = says(name, 'trade') && letters.length - lettersIn(name.phrases) < 2;
  const rank = name.source === 'mention' ? -1 : headRows.indexOf(cell.line);

  const score = weigh(NAME_WEIGHTS, {
    topOfPage: rank < 0 ? 0 : FALL_PER_ROW ** rank,
    largeType: rank < 0 ? 0 : Math.min(Math.max(cell.size - 1.15, 0) * 2, 1),
    inSellersBlock: name.source !== 'mention' && parties.sellers.some(({ cells }) => cells.includes(cell)),
    namesSellersBlock: name.source !== 'mention' && parties.sellers[0]?.nameCell === cell,
    introduced: name.source === 'introduced',
    legalForm: hasLegalForm,
    tradeWord: says(name, 'trade') && !isOnlyTrade,
    inWebAddress,
    repeated: Math.sqrt(Math.min(known ? mentions(squeeze(known), cell.line) : repeats, 2)),
    brand: brand ? (tradesIn(brand, country) ? 1 : 0.5) : 0,
    branchOfChain: chain !== undefined,
    savedMerchant: Boolean(saved),
    statedSeller: statedSeller !== undefined && nameKey(statedSeller) === key,
    sentence:
      !brand &&
      (words.filter(isParticle).length > 1 ||
        words.length > 6 ||
        says(name, 'courtesy', 'service', 'provider', 'bank', 'weekday')),
    onlyMentioned: name.source === 'mention',
    isTown:
      !brand &&
      parties.sellers.some(({ address }) =>
        address.parts.slice(1).some((part) => squeeze(part).replace(/^\d+/, '') === letters),
      ),
    paperwork: !known && !hasLegalForm && says(name, ...PAPERWORK),
    isWebAddress,
    strayDigits: !known && letters.replace(/\D/g, '').length > letters.length / 3,
    fragment: !known && (letters.length < 4 || isOnlyTrade),
    poorlyRead: !known && cell.confidence < 0.8,
    laterPage: cell.line.page > lines[0]!.page,
  });
  const spelling =
    known?.toLowerCase() === name.text.toLowerCase() && /^[A-Z][a-z]/.test(name.text) ? text : known;
  return {
    value: saved || (spelling ?? text),
    score,
    cell,
    isKnown: known !== undefined || parties.links.some((link) => link.key === letters),
  };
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
export function findMerchant(clues: Clues): Finding<string> | undefined {
  const { lines, parties, country, knownMerchants, itemCells } = clues;
  const searched = lines.filter(
    (_, index) => index < LINES_SEARCHED.first || index >= lines.length - LINES_SEARCHED.last,
  );
  const names = findPrintedNames(searched, parties, country).filter(
    ({ cell, hasLegalForm }) => hasLegalForm || cell.line.row < 2 || !itemCells.includes(cell),
  );
  const texts = searched.map(({ folded }) => folded.replace(/[^a-z\d]/g, ''));
  const savedKeys = knownMerchants.map(nameKey);
  const survey: Survey = {
    ...clues,
    headRows: [
      ...new Set(
        names
          .filter(
            ({ source, text }) =>
              source === 'head' && (text.length > 2 || brandWithKey(nameKey(text))?.name === text),
          )
          .map(({ cell }) => cell.line),
      ),
    ],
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
  const weighed = names.map((name) => weighName(name, survey));
  const wholes = weighed
    .filter(({ isKnown, score }) => isKnown && score > THRESHOLDS.sure)
    .map(({ value }) => squeeze(value));
  const isPiece = (piece: string): boolean =>
    wholes.some((whole) => whole !== piece && whole.includes(piece));
  const candidates = [
    ...weighed.map((one) =>
      isPiece(squeeze(one.value)) ? { ...one, score: one.score + PIECE_OF_KNOWN_NAME } : one,
    ),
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
