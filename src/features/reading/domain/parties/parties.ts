import type { Country } from '../countries';
import { weigh } from '../evidence';
import type { Term, Vocabulary } from '../languages/Vocabulary';
import { says, stacked, within, type Cell, type Line } from '../layout/lines';
import { quantile } from '../statistics';
import { countLetters, squeeze } from '../tokens/letters';
import { findAddresses, type Address } from './addresses';
import { findLinks, sharesName, type Link } from './links';

/** An address with the name and contact lines around it. */
export interface Party {
  address: Address;
  /** Squeezed. */
  name: string;
  nameCell?: Cell;
  cells: Cell[];
  /** Above 0, more like the seller than the buyer. */
  score: number;
}

export interface Parties {
  /** Those that may be the seller, the likeliest first. */
  sellers: Party[];
  buyerCells: ReadonlySet<Cell>;
  /** Squeezed. */
  buyerNames: string[];
  /** Without the buyer's own. */
  links: Link[];
}

/** What the fields about the seller are read from. */
export interface Setting {
  lines: readonly Line[];
  parties: Parties;
  language?: Vocabulary;
  country?: Country;
}

const WEIGHTS = {
  sellerCaption: 5,
  nameInWebAddress: 3,
  nameInMailAddress: 2.5,
  registerDetails: 2,
  website: 1.5,
  phone: 0.7,
  legalForm: 1,
  senderLine: 1.5,
  first: 1.2,
  headsSlip: 2.5,
  buyerCaption: -9,
  salutation: -3.5,
};
/** In characters. Till slips and phone screens are narrower. */
const LETTER_WIDTH = 62;
const CAPTION_LENGTH = 32;
const NAME_ROWS = 3;
const MOST_ADDRESSES = 12;
const MOST_LINKS = 60;
const CONTACT = /@|www|^\W*(?:[A-Z]:)?[\d\s()+./-]{8,}$/;

function isLetter(lines: readonly Line[]): boolean {
  const cells = lines.filter(({ page }) => page === lines[0]!.page).flatMap((line) => line.cells);
  const characterWidth = quantile(
    cells.map(({ left, right, text }) => (right - left) / text.length),
    0.5,
  );
  const width =
    quantile(
      cells.map(({ right }) => right),
      1,
    ) -
    quantile(
      cells.map(({ left }) => left),
      0,
    );
  return (
    width / characterWidth > LETTER_WIDTH &&
    !lines.some((line) => says(line, 'change') && line.amounts.length > 0)
  );
}

function opensWith(cell: Cell, term: Term): boolean {
  const [first] = cell.phrases;
  return first !== undefined && first.terms.includes(term) && first.start - cell.start < 14;
}

function captionOf(cell: Cell): 'buyer' | 'seller' | undefined {
  const isOneWord = /^[^\s:]{1,4} ?(?::|$)/.test(cell.text);
  if (isOneWord && opensWith(cell, 'addressee')) return 'buyer';
  if (isOneWord && opensWith(cell, 'sender')) return 'seller';
  const isShaped = cell.text.includes(':') || (cell.text.length < CAPTION_LENGTH && !/\d/.test(cell.text));
  return isShaped && !says(cell, 'number')
    ? (['buyer', 'seller'] as const).find((term) => opensWith(cell, term))
    : undefined;
}

const greets = (cell: Cell): boolean => opensWith(cell, 'salutation') && /[,!]$/.test(cell.text);

function upTo(cells: readonly Cell[], isEnd: (cell: Cell) => boolean): Cell[] {
  const end = cells.findIndex(isEnd);
  return cells.slice(0, end < 0 ? undefined : end);
}

function toParty(
  address: Address,
  all: readonly Address[],
  links: readonly Link[],
  inLetter: boolean,
): Party {
  const isForeign = (cell: Cell): boolean =>
    all.some((other) => other !== address && other.cells.includes(cell));
  const isOtherText = (cell: Cell): boolean =>
    isForeign(cell) ||
    (!captionOf(cell) &&
      (says(cell, 'invoice', 'title', 'date') || within(cell.line.amounts, cell.start, cell.end).length > 0));
  const above = upTo(address.above, isOtherText).slice(0, address.lead ? 1 : undefined);
  const caption = [...address.cells, ...above].map(captionOf).find(Boolean);
  const heading = address.lead
    ? []
    : upTo(above, (cell) => captionOf(cell) !== undefined).slice(0, NAME_ROWS);
  const isContact = (cell: Cell): boolean =>
    says(cell, 'phone', 'fax', 'register', 'country') ||
    CONTACT.test(cell.text) ||
    (captionOf(cell) === 'buyer' && /\d/.test(cell.text)) ||
    links.some((link) => link.cell === cell);
  const below = upTo(address.below, (cell) => !isContact(cell) || isForeign(cell));
  const cells = [...heading, ...address.cells, ...below];

  const names = heading.filter(({ text }) => countLetters(text) > 1);
  const nameCell = address.lead
    ? address.cells[0]
    : (names.find((cell) => says(cell, 'legalForm', 'firm')) ?? names[0]);
  const keys = [address.lead, ...names.map(({ text }) => text)].map(squeeze);
  const isNamedIn = (kind: Link['kind']): boolean =>
    links.some((link) => link.kind === kind && keys.some((key) => sharesName(link, key)));
  const score = weigh(WEIGHTS, {
    sellerCaption: caption === 'seller',
    nameInWebAddress: isNamedIn('web'),
    nameInMailAddress: isNamedIn('mail'),
    registerDetails: cells.some(({ line }) => says(line, 'register')),
    website: links.some((link) => link.kind === 'web' && cells.some(({ line }) => line === link.cell.line)),
    phone: cells.some(({ line }) => says(line, 'phone')),
    legalForm: nameCell !== undefined && says(nameCell, 'legalForm'),
    senderLine: inLetter && address.lead !== '',
    first: address === all[0],
    headsSlip: address === all[0] && !inLetter,
    buyerCaption: caption === 'buyer' || below.some((cell) => captionOf(cell) === 'buyer'),
    salutation:
      inLetter && heading.some((cell) => opensWith(cell, 'salutation') || cell.text.startsWith('M. ')),
  });
  return { address, name: squeeze(address.lead || (nameCell?.text ?? '')), nameCell, cells, score };
}

/** The buyer's captions and greetings, and the two cells under a caption that stands alone. */
function captionedAsBuyer(cell: Cell): Cell[] {
  if (greets(cell)) return [cell];
  if (captionOf(cell) !== 'buyer') return [];
  const name = cell.end - cell.phrases[0]!.end < 3 ? stacked(cell, 'next') : undefined;
  const firm = name && stacked(name, 'next');
  return [cell, ...(name ? [name] : []), ...(firm && says(firm, 'legalForm') ? [firm] : [])];
}

/** Tells the seller's blocks from the buyer's. */
export function findParties(lines: readonly Line[]): Parties {
  const cells = lines.flatMap((line) => line.cells);
  const inLetter = isLetter(lines);
  const links = findLinks(lines).slice(0, MOST_LINKS);
  const addresses = findAddresses(lines).slice(0, MOST_ADDRESSES);
  const parties = addresses
    .map((address) => toParty(address, addresses, links, inLetter))
    .sort((a, b) => b.score - a.score);
  const captioned = cells.flatMap(captionedAsBuyer);
  const captionedNames = captioned.map(({ text }) => squeeze(text));

  const isBuyer = (party: Party): boolean => {
    const best = parties[0]!;
    if (party.score < 0 || (party.score < WEIGHTS.sellerCaption && captionedNames.includes(party.name)))
      return true;
    if (!inLetter) return false;
    // A letter is addressed to someone, so a bare block is the buyer's even without a caption.
    if (party === best)
      return parties.length === 1 && cells.some(greets) && party.score <= WEIGHTS.first + WEIGHTS.legalForm;
    const isSameFirm =
      party.name.slice(0, 6) === best.name.slice(0, 6) || party.address.parts[0] === best.address.parts[0];
    return party.score < WEIGHTS.sellerCaption && party.address.lead === '' && !isSameFirm;
  };
  const buyers = parties.filter(isBuyer);
  const buyerCells = new Set([...buyers.flatMap((party) => party.cells), ...captioned]);
  const buyerNames = buyers.map(({ name }) => name).filter((name) => name.length > 4);
  const isBuyers = (link: Link): boolean =>
    buyerCells.has(link.cell) ||
    (captionOf(link.cell.line.cells[0]!) === 'buyer' && link.cell.line.cells.length === 2) ||
    (link.kind === 'mail' &&
      buyerNames.some((name) => squeeze(link.text).includes(name) || sharesName(link, name)));
  return {
    sellers: parties.filter((party) => !isBuyer(party)),
    buyerCells,
    buyerNames,
    links: links.filter((link) => !isBuyers(link)),
  };
}
