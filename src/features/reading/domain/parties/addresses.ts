import { fold } from '@/src/utils/folding';

import { POSTCODES } from '../countrySigns';
import { listOf, VOCABULARIES } from '../languages';
import type { Term } from '../languages/Vocabulary';
import { says, saysIn, stacked, within, type Cell, type Line } from '../layout/lines';
import { countLetters, matchesIn, type Span } from '../tokens/letters';

export interface Address {
  /** From the street to the town. */
  parts: string[];
  cells: Cell[];
  /** The cells above it, nearest first, where the name and a caption stand. */
  above: Cell[];
  below: Cell[];
  /** What stands before the street on the same line. */
  lead: string;
}

/** A postcode with its town, as a span of the cell's text. */
interface Locality extends Span {
  /** Its shape alone proves it one, with no street beside it. */
  certain: boolean;
}

const STREET_ENDINGS = VOCABULARIES.flatMap(({ streetEndings }) => listOf(streetEndings).map(fold));
const STREET_ENDING = new RegExp(String.raw`[a-z](?:${STREET_ENDINGS.join('|')})(?:\.|\b|(?=\d))`);
const NUMBER_FIRST = /^\d{1,5}[a-z]?,? ?[A-Za-zÀ-ÿ]{2}/;
const NUMBER_LAST = /[A-Za-zß.] ?\d{1,4} ?[a-z]?(?: ?[-/] ?\d{1,4})?$/;
const POSTCODE_FIRST =
  /(?<![\d.:/#]|\d[ -])(?:\b(?:d|de|a|at|ch|f|b|l)[- ])?(\d[\do]{3,4}) ?(?=[a-z][a-z.' -]{2})/g;
const POSTCODE_LAST = /(?<=^|[a-z],? )\d{5}$/;
const TOWN =
  /^[A-ZÀ-Þ](?![A-Z][a-z])[A-Za-zÀ-ÿ\d.' ()/-]+?(?=\s[-–|/I]\s|\s?[,·•|*]|\s\d{3}|\s[^ -ÿ]|\sTel|\.?$)/;
const SEPARATOR = /\s[-–|/I]\s|\s?[,·•|]\s?/;
const LABELS: Term[] = [
  'phone',
  'fax',
  'register',
  'number',
  'otherNumber',
  'service',
  'ticket',
  'invoice',
  'order',
];
const BLOCK_ROWS = 5;
const HEAD_ROWS = 7;

/** `text` is the cell's, or a part of it. */
export function looksLikeStreet(text: string, cell: Cell): boolean {
  const start = cell.start + cell.text.indexOf(text);
  const folded = cell.line.folded.slice(start, start + text.length);
  if (STREET_ENDING.test(folded)) return /\d|str/.test(folded);
  return (
    saysIn(cell.line, start, start + text.length, 'street') &&
    (/\d/.test(folded) || saysIn(cell.line, start, start + 1, 'street'))
  );
}

const hasHouseNumber = (text: string): boolean =>
  (NUMBER_FIRST.test(text) || NUMBER_LAST.test(text)) && countLetters(text) > 3;

function localityIn(cell: Cell): Locality | undefined {
  const { line, text, start, end } = cell;
  const folded = line.folded.slice(start, end);
  for (const pattern of Object.values(POSTCODES)) {
    const match = pattern.exec(folded);
    const span = match && { start: match.index, end: match.index + match[0].length };
    if (span && /[A-Z]/.test(text.slice(span.start + 1, span.end)))
      return { ...span, certain: /[ ,]/.test(folded) && !saysIn(line, start, start + span.start, ...LABELS) };
  }
  for (const { 0: code, 1: digits, index } of matchesIn(folded, POSTCODE_FIRST).reverse()) {
    const town = TOWN.exec(text.slice(index + code.length))?.[0];
    const isLabelled = saysIn(line, start + Math.max(index - 9, 0), start + index, ...LABELS);
    if (!town || isLabelled || within(line.dates, start + index - 14, start + index + 1).length > 0) continue;
    const inHead = line.row < HEAD_ROWS;
    // Four digits before a word may be a year or a house number, unless the two are all that a head's line holds.
    const isWholeLine = inHead && index === 0 && !/^(?:19|20)/.test(digits!) && !/ .* /.test(text);
    const certain =
      !/\d/.test(town) &&
      !looksLikeStreet(text, cell) &&
      (digits!.length === 5 ? index === 0 || inHead : isWholeLine);
    return { start: index, end: index + code.length + town.length, certain };
  }
  const last = saysIn(line, start, end, ...LABELS) ? null : POSTCODE_LAST.exec(folded);
  return last ? { start: 0, end: text.length, certain: false } : undefined;
}

function column(from: Cell, direction: 'previous' | 'next'): Cell[] {
  const cells: Cell[] = [];
  for (
    let cell = stacked(from, direction);
    cell && cells.length < BLOCK_ROWS;
    cell = stacked(cell, direction)
  ) {
    cells.push(cell);
  }
  return cells;
}

/** Drops labels and ornaments, and puts back the spaces that OCR loses around numbers. */
function tidy(parts: readonly string[]): string[] {
  return parts
    .map((part) =>
      part
        .replace(/^[^A-Za-zÀ-ÿ\d]+|^[A-Za-z]+\W*:\s*|[\s*,.]+$/g, '')
        .replace(/([a-z]{2}\.?)(\d+)$/, '$1 $2')
        .replace(/^(\d[\doO]{3}\d?|\d{1,3})(?=[A-Z][a-z]|[a-z]{3})/, '$1 '),
    )
    .filter(Boolean);
}

/** "Im Weidenbruch   136, 51061 Köln": a wide gap can part a street from its number. */
function streetLeftOf(cell: Cell): Cell | undefined {
  const left = cell.line.cells[cell.line.cells.indexOf(cell) - 1];
  const isStreet = left && /^\d{1,4} ?[a-z]?,\s?\d{4}/.test(cell.text) && /^\D+$/.test(left.text);
  return isStreet ? left : undefined;
}

function onOneLine(cell: Cell, locality: Locality): Address | undefined {
  const printed = cell.text.slice(0, locality.end);
  const startsWithCode = /^\d/.test(printed.slice(locality.start));
  const parts = (
    startsWithCode
      ? `${printed
          .slice(0, locality.start)
          .replace(/[\sI]+$/, ' ')
          .replace(/(\w) $/, '$1,')}${printed.slice(locality.start)}`
      : printed
  ).split(SEPARATOR);
  const leading = cell.text
    .slice(0, locality.start)
    .split(SEPARATOR)
    .map((part) => part.trim());
  const street = leading.findLastIndex((part) => looksLikeStreet(part, cell) || hasHouseNumber(part));
  const apart = streetLeftOf(cell);
  if (street < 0 && !apart) return undefined;
  // "18, rue des Carmes"
  const first = /^\d{1,4}$/.test(parts[street - 1] ?? '') ? street - 1 : street;
  const [above, below] = [column(cell, 'previous'), column(cell, 'next')];
  return {
    parts: tidy(apart ? [`${apart.text} ${parts[0]}`, ...parts.slice(1)] : parts.slice(first)),
    cells: apart ? [apart, cell] : [cell],
    above,
    below,
    lead: parts.slice(0, Math.max(first, 0)).join(', '),
  };
}

function asBlock(cell: Cell, locality: Locality): Address | undefined {
  const [above, below] = [column(cell, 'previous'), column(cell, 'next')];
  const near = above
    .slice(0, 3)
    .filter(
      (other) =>
        !says(other, 'phone', 'fax', 'register') &&
        within(other.line.amounts, other.start, other.end).length === 0,
    );
  const street =
    near.findLast((other) => looksLikeStreet(other.text, other) && /\d/.test(other.text)) ??
    near.find((other) => looksLikeStreet(other.text, other)) ??
    near.slice(0, 1).find(({ text }) => hasHouseNumber(text)) ??
    below
      .slice(0, locality.start === 0 && cell.line.row < HEAD_ROWS ? 1 : 0)
      .find((other) => looksLikeStreet(other.text, other));
  const isPriced = ({ line }: Cell): boolean => line.amounts.length > 0;
  if (!street && (!locality.certain || isPriced(cell))) return undefined;
  // Article numbers look like postcodes, but a street has no price beside it.
  if (street && isPriced(cell) && isPriced(street) && !looksLikeStreet(street.text, street)) return undefined;

  const isTownFirst = street !== undefined && street === below[0];
  const upper = isTownFirst ? [street] : above.slice(0, above.indexOf(street!) + 1).reverse();
  const parts = tidy([
    ...upper.map(({ text }) => text),
    ...cell.text.slice(0, locality.end).split(SEPARATOR),
  ]);
  const top = isTownFirst ? cell : (street ?? cell);
  return {
    parts,
    cells: [...upper, cell],
    above: column(top, 'previous'),
    below: below.slice(isTownFirst ? 1 : 0),
    lead: '',
  };
}

function addressEndingIn(cell: Cell): Address | undefined {
  const isPrice = cell.text.length < 50 && within(cell.line.amounts, cell.start, cell.end).length > 0;
  const locality = /\d/.test(cell.text) && !isPrice ? localityIn(cell) : undefined;
  return (
    locality && (onOneLine(cell, locality) ?? (locality.start < 30 ? asBlock(cell, locality) : undefined))
  );
}

/** Every postal address that has a postcode. */
export function findAddresses(lines: readonly Line[]): Address[] {
  const addresses = lines.flatMap(({ cells }) => cells.flatMap((cell) => addressEndingIn(cell) ?? []));
  // "4557 De Silva St" is the street of the address under it, not a postcode and a town.
  const streets = new Set(addresses.flatMap(({ cells }) => (cells.length > 1 ? [cells[0]] : [])));
  return addresses.filter(({ cells }) => !streets.has(cells.at(-1)));
}
