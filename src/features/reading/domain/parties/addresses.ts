import { fold } from '@/src/utils/folding';

import { POSTCODES } from '../countries';
import { listOf, VOCABULARIES } from '../languages';
import type { Term } from '../languages/Vocabulary';
import { says, saysIn, stacked, within, type Cell, type Line } from '../layout/lines';
import { countLetters } from '../tokens/letters';
import { polish } from '../wording';

export interface Address {
  text: string;
  /** The cells from the street to the postcode. */
  cells: Cell[];
  /** The cells above it, nearest first, where the name and a caption stand. */
  above: Cell[];
  below: Cell[];
  /** What stands before the street on the same line. */
  lead: string;
}

const STREET_ENDING = new RegExp(
  `[a-z](?:${VOCABULARIES.flatMap(({ streetEndings }) => listOf(streetEndings).map(fold)).join('|')})(?:\\.|\\b|(?=\\d))`,
);
const CONTINENTAL = /(?<![\d.:/#]|\d[ -])(?:\b(?:d|de|a|at|ch|f|b|l)[- ])?(\d[\do]{3,4}) ?[a-z][a-z.' -]{2}/g;
const SEPARATOR = /\s[-–|/I]\s|\s?[,·•|]\s?/g;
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

export function looksLikeStreet(text: string, cell: Cell): boolean {
  const start = cell.start + cell.text.indexOf(text);
  const folded = cell.line.folded.slice(start, start + text.length);
  const named = says({ phrases: within(cell.phrases, start, start + text.length) }, 'street');
  return STREET_ENDING.test(folded)
    ? /\d|str/.test(folded)
    : named && (/\d/.test(folded) || cell.phrases[0]?.start === start);
}

const hasHouseNumber = (text: string): boolean =>
  /^\d{1,5}[a-z]?,? ?[A-Za-zÀ-ÿ]{2}|[a-zA-Zß.] ?\d{1,4} ?[a-z]?(?: ?[-/] ?\d{1,4})?$/.test(text) &&
  countLetters(text) > 3;

/** Where the postcode stands in a cell, and whether its shape alone proves it one. */
function postcodeIn(cell: Cell): { start: number; end: number; certain: boolean } | undefined {
  const folded = cell.line.folded.slice(cell.start, cell.end);
  if (!/\d/.test(folded)) return undefined;
  for (const pattern of Object.values(POSTCODES)) {
    const match = pattern.exec(folded);
    const isCapitals = match && /[A-Z]/.test(cell.text.slice(match.index + 1, match.index + match[0].length));
    if (isCapitals)
      return {
        start: match.index,
        end: match.index + match[0].length,
        certain: pattern === POSTCODES.american || /[ ,]/.test(folded),
      };
  }
  for (const match of [...folded.matchAll(CONTINENTAL)].reverse()) {
    const town = cell.text.slice(match.index + match[0].length - 3);
    const isLabelled = saysIn(
      cell.line,
      Math.max(match.index - 9, 0) + cell.start,
      cell.start + match.index,
      ...LABELS,
    );
    if (
      !/^[A-ZÀ-Þ]/.test(town) ||
      isLabelled ||
      within(cell.line.dates, cell.start + match.index - 14, cell.start + match.index + 1).length > 0
    )
      continue;
    const name =
      /^[A-Za-zÀ-ÿ\d.' ()/-]+?(?=\s[-–|/I]\s|\s?[,·•|]|\s\d{3}|\.?$)/.exec(town)?.[0] ?? town.split(' ')[0]!;
    return {
      start: match.index,
      end: match.index + match[0].length - 3 + name.length,
      certain: match[1]!.length === 5 && !/\d/.test(name) && (match.index === 0 || cell.line.row < HEAD_ROWS),
    };
  }
  const trailing = /(?:^|[a-z],? )\d{5}$/.exec(folded);
  return trailing && !says(cell, ...LABELS)
    ? { start: trailing.index, end: folded.length, certain: false }
    : undefined;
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

const tidy = (parts: readonly string[]): string =>
  parts
    .map((part) => part.replace(/^[^A-Za-zÀ-ÿ\d]+|^[A-Za-z]+\W*:\s*|[\s*,.]+$/g, ''))
    .map((part) =>
      polish(part.replace(/([a-z]\.?)(\d+)$/, '$1 $2').replace(/^(\d[\doO]{3,4}?\d?)(?=[A-Z][a-z])/, '$1 ')),
    )
    .filter(Boolean)
    .join(', ');

function addressEndingIn(cell: Cell): Address | undefined {
  const postcode =
    within(cell.line.amounts, cell.start, cell.end).length > 0 && cell.text.length < 50
      ? undefined
      : postcodeIn(cell);
  if (!postcode) return undefined;
  const isStreet = (text: string, where: Cell): boolean =>
    looksLikeStreet(text, where) || hasHouseNumber(text);
  const below = column(cell, 'next');
  const above = column(cell, 'previous');

  const parts = cell.text
    .slice(0, postcode.end)
    .split(SEPARATOR)
    .map((part) => part.trim());
  const last = parts.at(-1)!;
  const beforePostcode = last.slice(0, Math.max(last.length - (postcode.end - postcode.start), 0)).trim();
  const leading = [...parts.slice(0, -1), beforePostcode];
  const street = leading.findLastIndex((part) => isStreet(part, cell));
  if (street >= 0) {
    const first = /^\d{1,4}$/.test(parts[street - 1] ?? '') ? street - 1 : street;
    return {
      text: tidy(parts.slice(first)),
      cells: [cell],
      above,
      below,
      lead: parts.slice(0, first).join(', '),
    };
  }
  if (postcode.start > 30) return undefined;

  const near = above
    .slice(0, 3)
    .filter((other) => !says(other, 'phone', 'fax', 'register') && other.line.amounts.length === 0);
  const streetCell =
    near.find((other) => looksLikeStreet(other.text, other)) ??
    near.slice(0, 1).find((other) => hasHouseNumber(other.text));
  if (!streetCell && (!postcode.certain || cell.line.amounts.length > 0)) return undefined;
  const count = streetCell ? above.indexOf(streetCell) + 1 : 0;
  const cells = [...above.slice(0, count).reverse(), cell];
  const text = tidy([...cells.slice(0, -1).map((part) => part.text), ...parts]);
  return { text, cells, above: streetCell ? column(streetCell, 'previous') : above, below, lead: '' };
}

/** Every postal address that has a postcode. */
export function findAddresses(lines: readonly Line[]): Address[] {
  const addresses = lines.flatMap(({ cells }) => cells.flatMap((cell) => addressEndingIn(cell) ?? []));
  // "4557 De Silva St" is the street of the address under it, not a postcode and a town.
  const streets = new Set(addresses.flatMap(({ cells }) => cells.slice(0, 1).filter(() => cells.length > 1)));
  return addresses.filter(({ cells }) => !streets.has(cells.at(-1)!));
}
