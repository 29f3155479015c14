import { weigh } from '../evidence';
import { says, stacked, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';
import { countLetters, squeeze } from '../tokens/letters';
import { findAddresses, type Address } from './addresses';
import { findLinks, sharesName, type Link } from './links';

/** An address with the name and contact lines around it. */
export interface Party {
  address: Address;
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

const WEIGHTS = {
  sellerCaption: 5,
  nameInWebAddress: 3,
  nameInMailAddress: 1.5,
  registerDetails: 2,
  website: 1.5,
  phone: 0.7,
  legalForm: 1,
  onOneLine: 1.5,
  first: 1.2,
  buyerCaption: -8,
  salutation: -3.5,
};
/** In line heights. A till slip is narrower. */
const LETTER_WIDTH = 38;
const CAPTION_LENGTH = 32;
const MOST_ADDRESSES = 12;

const startsWith = (cell: Cell, term: 'buyer' | 'seller' | 'salutation'): boolean => {
  const [first] = cell.phrases;
  return first !== undefined && first.terms.includes(term) && first.start - cell.start < 14;
};

const isCaption = (cell: Cell, term: 'buyer' | 'seller'): boolean =>
  startsWith(cell, term) &&
  (cell.text.includes(':') || (cell.text.length < CAPTION_LENGTH && !/\d/.test(cell.text))) &&
  !says(cell, 'number');

/** The part of a column up to where another block begins. */
function until(cells: readonly Cell[], isEnd: (cell: Cell) => boolean): Cell[] {
  const end = cells.findIndex(isEnd);
  return cells.slice(0, end < 0 ? undefined : end);
}

function toParty(
  address: Address,
  index: number,
  all: readonly Address[],
  links: readonly Link[],
  isLetter: boolean,
): Party {
  const isForeign = (cell: Cell): boolean =>
    all.some((other) => other !== address && other.cells.includes(cell));
  const above = until(address.above, isForeign);
  const caption = [...address.cells, ...above].find(
    (cell) => isCaption(cell, 'buyer') || isCaption(cell, 'seller'),
  );
  const heading = address.lead
    ? []
    : until(
        above,
        (cell) => cell === caption || says(cell, 'invoice', 'title') || cell.line.dates.length > 0,
      ).slice(0, 3);
  const isContact = (cell: Cell): boolean =>
    says(cell, 'phone', 'fax', 'register', 'country', 'buyer') ||
    /@|www|^\W*(?:[A-Z]:)?[\d\s()+./-]{8,}$/.test(cell.text) ||
    links.some((link) => link.cell === cell);
  const below = until(
    address.below,
    (cell) => !isContact(cell) || (isCaption(cell, 'buyer') && !/\d/.test(cell.text)) || isForeign(cell),
  );
  const cells = [...heading, ...address.cells, ...below];

  const names = heading.filter((cell) => countLetters(cell.text) > 1);
  const nameCell = address.lead
    ? address.cells[0]
    : (names.find((cell) => says(cell, 'legalForm', 'firm')) ?? names[0]);
  const name = address.lead || (nameCell?.text ?? '');
  const isNamedIn = (kind: Link['kind']): boolean =>
    links.some(
      (link) =>
        link.kind === kind &&
        [address.lead, ...names.map(({ text }) => text)].some((text) => sharesName(link, squeeze(text))),
    );
  const score = weigh(WEIGHTS, {
    sellerCaption: caption !== undefined && isCaption(caption, 'seller'),
    nameInWebAddress: isNamedIn('web'),
    nameInMailAddress: isNamedIn('mail'),
    registerDetails: cells.some(({ line }) => says(line, 'register')),
    website: links.some((link) => link.kind === 'web' && cells.some(({ line }) => line === link.cell.line)),
    phone: cells.some(({ line }) => says(line, 'phone')),
    legalForm: nameCell !== undefined && says(nameCell, 'legalForm'),
    onOneLine: isLetter && address.cells.length === 1 && address.lead !== '',
    first: index === 0,
    buyerCaption:
      (caption !== undefined && isCaption(caption, 'buyer')) ||
      below.some((cell) => isCaption(cell, 'buyer')),
    salutation: isLetter && heading.some((cell) => startsWith(cell, 'salutation') || /^M\. /.test(cell.text)),
  });
  return { address, name, nameCell, cells, score };
}

function underBuyerCaptions(lines: readonly Line[]): Cell[] {
  return lines.flatMap(({ cells }) =>
    cells.flatMap((cell) => {
      if (startsWith(cell, 'salutation') && cell.text.endsWith(',')) return [cell];
      if (!isCaption(cell, 'buyer')) return [];
      const isBare = cell.end - cell.phrases[0]!.end < 3;
      return [cell, (isBare && stacked(cell, 'next')) || cell];
    }),
  );
}

/** Tells the seller's blocks from the buyer's. */
export function findParties(lines: readonly Line[]): Parties {
  const allLinks = findLinks(lines);
  const addresses = findAddresses(lines).slice(0, MOST_ADDRESSES);
  const left = -(
    highest(
      lines.map(({ cells }) => -cells[0]!.left),
      (value) => value,
    ) ?? 0
  );
  const isLetter =
    lines.some(({ cells }) => cells.at(-1)!.right - left > LETTER_WIDTH) &&
    !lines.some((line) => says(line, 'change', 'cardSlip') && line.amounts.length > 0);
  const parties = addresses
    .map((address, index) => toParty(address, index, addresses, allLinks, isLetter))
    .sort((a, b) => b.score - a.score);

  // A letter is addressed to someone, so its least seller-like block is the buyer's, with or without a caption.
  const [best] = parties;
  const isAddressedLetter =
    isLetter &&
    lines.some((line) =>
      line.cells.some((cell) => startsWith(cell, 'salutation') && cell.text.endsWith(',')),
    );
  const isBuyer = (party: Party): boolean => {
    if (party.score < 0) return true;
    if (party === best)
      return parties.length === 1 && isAddressedLetter && party.score <= WEIGHTS.first + WEIGHTS.legalForm;
    return (
      isLetter &&
      party.score < WEIGHTS.sellerCaption &&
      party.address.lead === '' &&
      squeeze(party.name).slice(0, 6) !== squeeze(best!.name).slice(0, 6) &&
      party.address.text !== best!.address.text
    );
  };
  const buyers = parties.filter(isBuyer);
  const captioned = underBuyerCaptions(lines);
  const buyerCells = new Set([...buyers.flatMap(({ cells }) => cells), ...captioned]);
  const buyerNames = buyers.map(({ name }) => squeeze(name)).filter((name) => name.length > 4);
  const isBuyers = (link: Link): boolean =>
    buyerCells.has(link.cell) ||
    /^(?:to|an|a) ?:/.test(link.cell.line.folded) ||
    buyerNames.some((name) => squeeze(link.text).includes(name) || sharesName(link, name));
  return {
    sellers: parties.filter((party) => !isBuyer(party)),
    buyerCells,
    buyerNames,
    links: allLinks.filter((link) => !isBuyers(link)),
  };
}
