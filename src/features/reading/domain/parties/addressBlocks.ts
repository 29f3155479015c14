import type { Candidate } from '../judging/ballot';
import { says, within, type Cell, type Line } from '../layout/lines';
import { countLetters, squeeze } from '../tokens/letters';
import { findAddresses, type Address } from './addresses';
import { captionOf, opensWith } from './captions';
import { sharesName, type Link } from './links';

/** An address with the name and contact lines around it. Its signs tell whether it is the seller's. */
export interface Party extends Candidate<string> {
  address: Address;
  /** Squeezed. */
  name: string;
  nameCell?: Cell;
  cells: Cell[];
  caption?: 'buyer' | 'seller';
}

interface Page {
  addresses: Address[];
  links: readonly Link[];
  inLetter: boolean;
  /** Squeezed. */
  topLine: string;
}

const NAME_ROWS = 3;
const HEAD_ROWS = 9;
const MOST_ADDRESSES = 12;
const CONTACT = /@|www|^\W*(?:[A-Z]:)?[\d\s()+./-]{8,}$/;

function upTo(cells: readonly Cell[], isEnd: (cell: Cell) => boolean): Cell[] {
  const end = cells.findIndex(isEnd);
  return cells.slice(0, end < 0 ? undefined : end);
}

function toParty(address: Address, { addresses: all, links, inLetter, topLine }: Page): Party {
  const isForeign = (cell: Cell): boolean =>
    all.some((other) => other !== address && other.cells.includes(cell));
  const isOtherText = (cell: Cell): boolean =>
    isForeign(cell) ||
    (!captionOf(cell) &&
      (says(cell, 'invoice', 'title') ||
        (says(cell, 'date') && /[\d:]|^\S+$/.test(cell.text)) ||
        within(cell.line.amounts, cell.start, cell.end).length > 0));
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

  const names = heading.filter(({ text }) => countLetters(text) > 1 && !text.includes('@'));
  const nameCell = address.lead
    ? address.cells[0]
    : (names.find((cell) => says(cell, 'legalForm', 'firm')) ?? names[0]);
  const keys = [address.lead, ...names.map(({ text }) => text)].map(squeeze);
  const isNamedIn = (kind: Link['kind']): boolean =>
    links.some((link) => link.kind === kind && keys.some((key) => sharesName(link, key)));
  const name = squeeze(address.lead || (nameCell?.text ?? ''));
  const isAddressed =
    below.some((cell) => captionOf(cell) === 'buyer') ||
    (inLetter && heading.some((cell) => opensWith(cell, 'salutation') || cell.text.startsWith('M. ')));
  const { line } = address.cells[0]!;
  const pro = {
    sellerCaption: caption === 'seller',
    nameInWebAddress: isNamedIn('web'),
    nameInMailAddress: isNamedIn('mail'),
    namedAtTheTop: name.length > 3 && topLine.includes(name.slice(0, 8)),
    registerDetails: cells.some((cell) => says(cell.line, 'register')),
    website: links.some((link) => link.kind === 'web' && cells.some((cell) => cell.line === link.cell.line)),
    phone: cells.some((cell) => says(cell.line, 'phone')),
    legalForm: nameCell !== undefined && says(nameCell, 'legalForm'),
    senderLine: inLetter && address.lead !== '',
    first: address === all[0],
    headsSlip: !inLetter && line.row < HEAD_ROWS && line.page === all[0]!.cells[0]!.line.page,
    hasStreet: address.parts.length > 1,
  };
  const contra = {
    bareBlockInLetter: inLetter && below.length === 0 && address.lead === '',
    laterPage: line.page > all[0]!.cells[0]!.line.page,
  };
  const value = address.parts.join(', ');
  return {
    value,
    cell: address.cells.at(-1),
    pro,
    contra,
    address,
    name,
    nameCell,
    cells,
    caption: caption ?? (isAddressed ? 'buyer' : undefined),
  };
}

export function findAddressBlocks(
  lines: readonly Line[],
  links: readonly Link[],
  inLetter: boolean,
): Party[] {
  const addresses = findAddresses(lines).slice(0, MOST_ADDRESSES);
  const page = { addresses, links, inLetter, topLine: squeeze(lines[0]!.text) };
  return addresses.map((address) => toParty(address, page));
}
