import { brandAtHost, type Brand } from '../brands/brands';
import { nameKey } from '../brands/nameKey';
import type { Country } from '../countries';
import { decide, weigh, type Candidate } from '../evidence';
import type { Term } from '../languages/Vocabulary';
import { says, within, type Line } from '../layout/lines';
import { looksLikeStreet } from '../parties/addresses';
import { sharesName } from '../parties/links';
import { findPrintedNames, type PrintedName } from '../parties/names';
import type { Parties } from '../parties/parties';
import { isNearly, matchBrand } from '../parties/recognition';
import { sum } from '../statistics';
import type { Finding } from '../TextReader';
import { countLetters, foldInPlace, squeeze } from '../tokens/letters';
import { isParticle, polish } from '../wording';

const WEIGHTS = {
  topOfPage: 3,
  largeType: 1.2,
  aboveSellersAddress: 1.8,
  introduced: 2.5,
  legalForm: 2.2,
  tradeWord: 1,
  inWebAddress: 3,
  repeated: 1.2,
  brand: 3.5,
  startsWithBrand: 2.5,
  savedMerchant: 4,
  statedSeller: 8,
  sentence: -2.5,
  strayDigits: -2,
  fragment: -1.5,
  poorlyRead: -1.5,
  laterPage: -1,
};
const WEB_ADDRESS = { ofBrand: 5, ofUnknownShop: 1.6 };
const THRESHOLDS = { least: 1.5, sure: 2.8, lead: 0.6 };
/** Each name in the head of the page counts this much of the one above it. */
const FALL_PER_RANK = 0.6;
const MOST_NAMES = 30;
const LINES_SEARCHED = 250;

const NEVER_IN_A_NAME: Term[] = [
  'phone',
  'fax',
  'register',
  'provider',
  'cardSlip',
  'weekday',
  'buyer',
  'welcome',
  'seller',
  'creditNote',
];
const NAME_WORDS: Term[] = ['trade', 'firm', 'legalForm'];
/** Chains of these kinds print their name before the branch's. */
const CHAINS =
  /supermarket|fuel|doityourself|electronics|chemist|department_store|fast_food|convenience|sports|furniture|variety_store/;

interface Setting {
  lines: readonly Line[];
  parties: Parties;
  country?: Country;
  knownMerchants: readonly string[];
  /** The seller that embedded invoice data names. */
  statedSeller?: string;
}

function couldBeName(
  { text, cell, phrases, hasLegalForm, source }: PrintedName,
  { buyerCells, buyerNames, sellers }: Parties,
): boolean {
  const key = squeeze(text);
  if (buyerCells.has(cell) || buyerNames.some((name) => name.startsWith(key) && key.length > 4)) return false;
  if (says({ phrases }, ...NEVER_IN_A_NAME) || /@|www|http|\d:\d\d|:\s*\S/i.test(text)) return false;
  if (says({ phrases }, 'bank') && source !== 'head') return false;
  if (hasLegalForm)
    return (
      phrases.length === 0 ||
      countLetters(text) > sum(phrases.map(({ start, end }) => end - start)) ||
      !says({ phrases }, 'firm', 'country')
    );
  const isAddress =
    sellers.some(({ address }) => address.cells.includes(cell) && !address.lead) ||
    looksLikeStreet(text, cell);
  const formulaic = sum(
    phrases
      .filter((phrase) => !says({ phrases: [phrase] }, ...NAME_WORDS))
      .map(({ start, end }) => end - start),
  );
  const isFormula =
    formulaic > 0.6 * countLetters(text) &&
    !(
      matchBrand(text)?.fit === 'exact' &&
      cell.line.row < 2 &&
      !says({ phrases }, 'ticket', 'invoice', 'title')
    );
  return !isAddress && !isFormula && within(cell.line.dates, cell.start, cell.end).length === 0;
}

function tradesIn({ countries }: Brand, country?: Country): boolean {
  return !country || countries.length === 0 || countries.includes(country.code.toLowerCase());
}

function weighName(
  name: PrintedName,
  rank: number,
  texts: ReadonlyMap<Line, string>,
  { lines, parties, country, knownMerchants, statedSeller }: Setting,
): Candidate<string> {
  const { cell, phrases } = name;
  const text = polish(name.text);
  const key = squeeze(text);
  const words = foldInPlace(text).split(' ');
  const mentions = (wanted: string): number =>
    wanted.length < 4
      ? 0
      : [...texts].filter(([line, other]) => line !== cell.line && other.includes(wanted)).length;

  const found = matchBrand(text);
  const brandKey = squeeze(found?.brand.name ?? '');
  const isConfirmed =
    found !== undefined &&
    (parties.links.some(
      (link) => link.key === brandKey || brandAtHost(link.host)?.name === found.brand.name,
    ) ||
      mentions(brandKey) > mentions(key));
  const isChain =
    found !== undefined &&
    tradesIn(found.brand, country) &&
    CHAINS.test(found.brand.kind) &&
    !name.hasLegalForm &&
    !says({ phrases }, 'trade');
  const isBrand =
    found?.fit === 'exact' ||
    (found?.fit === 'near' && tradesIn(found.brand, country) && mentions(key) === 0);
  const startsWithBrand = found?.fit === 'start' && (isConfirmed || isChain) && !says({ phrases }, 'firm');
  const brand = isBrand || startsWithBrand ? found?.brand : undefined;
  const ownKey = nameKey(text);
  const saved = knownMerchants.find(
    (known) => isNearly(nameKey(known), ownKey) || (brand && nameKey(known) === nameKey(brand.name)),
  );

  const seller = parties.sellers.findIndex(({ nameCell }) => nameCell === cell);
  const score = weigh(WEIGHTS, {
    topOfPage: rank < 0 ? 0 : FALL_PER_RANK ** rank,
    largeType: rank < 0 ? 0 : Math.min(Math.max(cell.size - 1.15, 0) * 2, 1),
    aboveSellersAddress: seller < 0 ? 0 : seller === 0 ? 1 : 0.5,
    introduced: name.source === 'introduced',
    legalForm: name.hasLegalForm,
    tradeWord: says({ phrases }, 'trade') && words.length > 1,
    inWebAddress: parties.links.some((link) => sharesName(link, key)),
    repeated: Math.min(mentions(brand ? brandKey : key), 2) ** 0.5,
    brand: isBrand && found ? (tradesIn(found.brand, country) ? 1 : 0.5) : 0,
    startsWithBrand,
    savedMerchant: saved !== undefined,
    statedSeller: statedSeller !== undefined && nameKey(statedSeller) === ownKey,
    sentence:
      !isBrand &&
      (words.filter(isParticle).length > 1 || words.length > 6 || says({ phrases }, 'courtesy', 'service')),
    strayDigits: !brand && key.replace(/\D/g, '').length > key.length / 3,
    fragment: !brand && (key.length < 4 || (words.length === 1 && says({ phrases }, 'trade'))),
    poorlyRead: !brand && cell.confidence < 0.8,
    laterPage: cell.line.page > lines[0]!.page,
  });
  return { value: saved ?? brand?.name ?? text, score, cell };
}

/** The shop: never the buyer, a slogan or the payment provider. */
export function findMerchant(setting: Setting): Finding<string> | undefined {
  const { parties } = setting;
  const lines =
    setting.lines.length > LINES_SEARCHED
      ? [...setting.lines.slice(0, LINES_SEARCHED - 50), ...setting.lines.slice(-50)]
      : setting.lines;
  const texts = new Map(lines.map((line) => [line, line.folded.replace(/[^a-z\d]/g, '')]));
  const names = findPrintedNames(lines, parties.sellers)
    .filter((name) => couldBeName(name, parties))
    .slice(0, MOST_NAMES);
  const head = names.filter(({ source }) => source === 'head');

  const printed = names.map((name) =>
    weighName(
      name,
      head.findIndex(({ cell }) => cell === name.cell),
      texts,
      setting,
    ),
  );
  const fromLinks = parties.links.flatMap(({ host, label, key, cell }) => {
    const brand = brandAtHost(host);
    const value = brand?.name ?? polish(label.replace(/-/g, ' ').toUpperCase());
    return key ? [{ value, score: brand ? WEB_ADDRESS.ofBrand : WEB_ADDRESS.ofUnknownShop, cell }] : [];
  });

  const finding = decide([...printed, ...fromLinks], THRESHOLDS);
  if (!finding) return undefined;
  // A longer or shorter form of the same name is no reason for doubt.
  const key = squeeze(finding.value);
  const rivals = [...printed, ...fromLinks].filter(
    ({ value }) => value === finding.value || !(squeeze(value).includes(key) || key.includes(squeeze(value))),
  );
  return { ...finding, doubtful: decide(rivals, THRESHOLDS)!.doubtful };
}
