import { distance } from 'fastest-levenshtein';

import { brandAtHost, brandNamed } from '@/src/shops/brands';
import { nameKey } from '@/src/shops/nameKey';
import { decide, weigh, type Candidate } from '../evidence';
import { says, type Cell, type Line } from '../layout/lines';
import { sharesName, type Link } from '../parties/links';
import type { PrintedName } from '../parties/names';
import { findPrintedNames } from '../parties/nameSearch';
import type { Setting } from '../parties/parties';
import { brandOf, chainOf, savedMerchants, tradesIn } from '../parties/recognition';
import type { Finding } from '../TextReader';
import { foldInPlace, squeeze } from '../tokens/letters';
import { lettersIn } from '../tokens/phrases';
import { isParticle, polish } from '../wording';

/** Where and how the name is printed. */
const PLACE = {
  topOfPage: 3,
  largeType: 1.2,
  inSellersBlock: 1,
  namesSellersBlock: 0.8,
  introduced: 2.5,
  legalForm: 2.2,
  laterPage: -1,
};
/** What else on the page, or known beforehand, bears the name out. */
const SUPPORT = {
  inWebAddress: 3,
  repeated: 1.2,
  brand: 3.5,
  foreignBrand: -1.8,
  savedMerchant: 4,
  statedSeller: 8,
  tradeWord: 1,
};
/** Whether a name that nobody knows reads like one. */
const WORDING = {
  town: -3,
  sentence: -2.5,
  paperwork: -2,
  strayDigits: -2,
  fragment: -1.5,
  webAddress: -1.5,
  poorlyRead: -1.5,
};
const LINK = { printed: 1.6, ofBrand: 3.2, resemblesLogo: 2.5, savedMerchant: 3 };
const ONLY_MENTIONED = -1.7;
/** A logo is often read in pieces: "express" of "U express". */
const PIECE_OF_KNOWN_NAME = -4;
/** Each row of names in the head of the page counts this much of the one above it. */
const FALL_PER_ROW = 0.6;
const THRESHOLDS = { least: 1.5, sure: 2.8, lead: 0.6 };
/** The shop is named at the start or the end of a long document. */
const LINES_SEARCHED = { first: 200, last: 50 };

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

interface Name extends Candidate<string> {
  isKnown: boolean;
}

const isOnlyTrade = (name: PrintedName): boolean =>
  says(name, 'trade') && squeeze(name.text).length - lettersIn(name.phrases) < 2;

function weighPlace(
  { cell, source, hasLegalForm }: PrintedName,
  { lines, parties, headRows }: Survey,
): number {
  if (source === 'mention') return ONLY_MENTIONED;
  const rank = headRows.indexOf(cell.line);
  return weigh(PLACE, {
    topOfPage: rank < 0 ? 0 : FALL_PER_ROW ** rank,
    largeType: rank < 0 ? 0 : Math.min(Math.max(cell.size - 1.15, 0) * 2, 1),
    inSellersBlock: parties.sellers.some(({ cells }) => cells.includes(cell)),
    namesSellersBlock: parties.sellers[0]?.nameCell === cell,
    introduced: source === 'introduced',
    legalForm: hasLegalForm,
    laterPage: cell.line.page > lines[0]!.page,
  });
}

function weighWording(name: PrintedName, isWebAddress: boolean, { parties }: Survey): number {
  const letters = squeeze(name.text);
  const words = foldInPlace(name.text).split(' ');
  const towns = parties.sellers.flatMap(({ address }) => address.parts.slice(1));
  const isChatty = says(name, 'courtesy', 'service', 'provider', 'bank', 'weekday');
  return weigh(WORDING, {
    town: towns.some((town) => squeeze(town).replace(/^\d+/, '') === letters),
    sentence: isChatty || words.filter(isParticle).length > 1 || words.length > 6,
    paperwork:
      !name.hasLegalForm && says(name, 'invoice', 'ticket', 'order', 'title', 'issueDate', 'number', 'tax'),
    strayDigits: letters.replace(/\D/g, '').length > letters.length / 3 || /^\d+-/.test(name.text),
    fragment: letters.length < 4 || isOnlyTrade(name),
    webAddress: isWebAddress,
    poorlyRead: (name.cell.confidence ?? 1) < 0.8,
  });
}

function weighName(name: PrintedName, survey: Survey): Name {
  const { parties, language, country, statedSeller, savedAs, mentions } = survey;
  const { links } = parties;
  const isWebAddress = links.some(({ host }) => host === name.text.toLowerCase());
  const text = isWebAddress ? name.text.toLowerCase() : polish(name.text, language);
  const [key, letters] = [nameKey(text), squeeze(text)];
  const inWebAddress = !isWebAddress && links.some((link) => sharesName(link, letters));
  const page = { inWebAddress, isRepeated: mentions(letters, name.cell.line) > 0 };
  const brand = brandOf(key, name, page, country) ?? chainOf(name, page, links, country);
  const saved = savedAs(key) ?? (brand && savedAs(nameKey(brand.name)));

  const support = weigh(SUPPORT, {
    inWebAddress,
    repeated: Math.sqrt(Math.min(mentions(brand ? squeeze(brand.name) : letters, name.cell.line), 2)),
    brand: brand !== undefined,
    foreignBrand: brand !== undefined && !tradesIn(brand, country),
    savedMerchant: saved !== undefined,
    statedSeller: statedSeller !== undefined && nameKey(statedSeller) === key,
    tradeWord: says(name, 'trade') && !isOnlyTrade(name),
  });
  const wording = (brand ?? saved) ? 0 : weighWording(name, isWebAddress, survey);
  // The receipt's own capitals and spaces beat the list's, unless it prints capitals only.
  const isSpelledOut =
    /^[A-Z][a-z]{2}|^[a-z]+ /.test(name.text) &&
    /^[\w &']+$/.test(brand?.name ?? '') &&
    nameKey(brand!.name) === key &&
    !isWebAddress;
  return {
    value: saved ?? (brand && !isSpelledOut ? brand.name : text),
    score: weighPlace(name, survey) + support + wording,
    cell: name.cell,
    isKnown: brand !== undefined || (!isWebAddress && links.some((link) => link.key === letters)),
  };
}

function weighLink({ host, label, key, cell }: Link, { headRows, savedAs }: Survey): Candidate<string> {
  const brand = brandAtHost(host);
  const saved = savedAs(key);
  const score = weigh(LINK, {
    printed: true,
    ofBrand: brand !== undefined,
    resemblesLogo: distance(squeeze(headRows[0]?.text ?? ''), key) <= key.length / 3,
    savedMerchant: saved !== undefined,
  });
  return { value: saved ?? brand?.name ?? polish(label.replace(/-/g, ' ').toUpperCase()), score, cell };
}

function surveyOf(clues: Clues, lines: readonly Line[], names: readonly PrintedName[]): Survey {
  const squeezed = lines.map((line) => ({ line, text: line.folded.replace(/[^a-z\d]/g, '') }));
  // Specks above the logo are read as a letter or two.
  const inHead = names.filter(
    ({ source, text }) => source === 'head' && (text.length > 2 || brandNamed(text)?.name === text),
  );
  return {
    ...clues,
    headRows: [...new Set(inHead.map(({ cell }) => cell.line))],
    savedAs: savedMerchants(clues.knownMerchants),
    mentions: (key, own) =>
      squeezed.filter(({ line, text }) => key.length > 3 && line !== own && text.includes(key)).length,
  };
}

function withPiecesDemoted(names: readonly Name[]): Name[] {
  const wholes = names
    .filter(({ isKnown, score }) => isKnown && score > THRESHOLDS.sure)
    .map(({ value }) => squeeze(value));
  return names.map((name) => {
    const piece = squeeze(name.value);
    const isPiece = wholes.some((whole) => whole !== piece && whole.includes(piece));
    return isPiece ? { ...name, score: name.score + PIECE_OF_KNOWN_NAME } : name;
  });
}

/** The shop: never the buyer, a slogan or the payment provider. */
export function findMerchant(clues: Clues): Finding<string> | undefined {
  const { parties, country, itemCells } = clues;
  const { first, last } = LINES_SEARCHED;
  const lines = clues.lines.filter((_, index, all) => index < first || index >= all.length - last);
  const isItem = ({ cell, hasLegalForm }: PrintedName): boolean =>
    !hasLegalForm && cell.line.row > 1 && itemCells.includes(cell);
  const names = findPrintedNames(lines, parties, country).filter((name) => !isItem(name));
  const survey = surveyOf(clues, lines, names);
  const candidates = [
    ...withPiecesDemoted(names.map((name) => weighName(name, survey))),
    ...parties.links.filter(({ key }) => key).map((link) => weighLink(link, survey)),
  ];
  const finding = decide(candidates, THRESHOLDS);
  if (!finding) return undefined;

  // A longer or shorter form of the same name is no reason for doubt.
  const key = squeeze(finding.value);
  const rivals = candidates.filter(
    ({ value }) => value === finding.value || !(squeeze(value).includes(key) || key.includes(squeeze(value))),
  );
  return { ...finding, doubtful: decide(rivals, THRESHOLDS)!.doubtful };
}
