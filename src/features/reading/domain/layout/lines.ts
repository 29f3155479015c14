import type { Term } from '../languages/Vocabulary';
import { highest } from '../statistics';
import type { PagePlace, TextPage, TextSource } from '../TextReader';
import { findAmounts, type PrintedAmount } from '../tokens/amounts';
import { findDates, type PrintedDate } from '../tokens/dates';
import { repairDigits } from '../tokens/digits';
import { foldInPlace, type Span } from '../tokens/letters';
import { findPhrases, type Phrase } from '../tokens/phrases';
import { rebuildRows, type Box } from './rows';

export interface Cell extends Box, Span {
  line: Line;
  phrases: Phrase[];
}

/** A row of the page with all that was recognised in it. Spans index `text` and `folded` alike. */
export interface Line {
  page: number;
  /** Counts from 0 on each page. */
  row: number;
  y: number;
  source: TextSource;
  /** The cells, with a tab between them. */
  text: string;
  folded: string;
  cells: Cell[];
  phrases: Phrase[];
  amounts: PrintedAmount[];
  dates: PrintedDate[];
  previous?: Line;
  next?: Line;
}

const MOST_CELLS = 40;
const LABELS_OF_NUMBERS: Term[] = [
  'phone',
  'fax',
  'register',
  'number',
  'otherNumber',
  'service',
  'street',
  'date',
  'itemDetail',
  'quantity',
  'price',
  'ticket',
];
/** A head or a wrapped line stands at most this far from its value, in line heights. */
const STACK_REACH = 3.2;

export function within<Token extends Span>(tokens: readonly Token[], start: number, end: number): Token[] {
  return tokens.filter((token) => token.start >= start && token.start < end);
}

export function means(phrase: Phrase, ...terms: Term[]): boolean {
  return phrase.terms.some((term) => terms.includes(term));
}

export function says({ phrases }: { phrases: readonly Phrase[] }, ...terms: Term[]): boolean {
  for (const phrase of phrases) {
    for (const term of phrase.terms) if (terms.includes(term)) return true;
  }
  return false;
}

export function saysIn(line: Line, start: number, end: number, ...terms: Term[]): boolean {
  return says({ phrases: within(line.phrases, start, end) }, ...terms);
}

export function termsOf(phrases: readonly Phrase[]): Set<Term> {
  return new Set(phrases.flatMap(({ terms }) => terms));
}

function amountsOn(figures: string, phrases: Phrase[]): PrintedAmount[] {
  const isSum = says({ phrases }, 'grandTotal', 'balance');
  return findAmounts(figures, isSum).filter(
    ({ blurred }) => !blurred || !says({ phrases }, ...LABELS_OF_NUMBERS),
  );
}

function toLine(row: readonly Box[], page: number, index: number, source: TextSource): Line {
  const boxes = row.slice(0, MOST_CELLS);
  const text = boxes.map((box) => box.text).join('\t');
  const folded = foldInPlace(text);
  const figures = /\d/.test(folded) ? repairDigits(folded) : '';
  const dates = findDates(figures);
  const undated = dates.reduce(
    (rest, { start, end }) => rest.slice(0, start) + '_'.repeat(end - start) + rest.slice(end),
    figures,
  );
  const phrases = findPhrases(text, folded);
  const line: Line = {
    page,
    row: index,
    source,
    y: boxes[0]!.y,
    text,
    folded,
    cells: [],
    phrases,
    amounts: amountsOn(undated, phrases),
    dates,
  };
  let start = 0;
  for (const box of boxes) {
    const end = start + box.text.length;
    line.cells.push(Object.assign(box, { start, end, line, phrases: within(phrases, start, end) }));
    start = end + 1;
  }
  return line;
}

export function linesOf({ blocks, source = 'ocr' }: TextPage, page: number): Line[] {
  const lines = rebuildRows(blocks, source).map((row, index) => toLine(row, page, index, source));
  lines.forEach((line, index) => Object.assign(line, { previous: lines[index - 1], next: lines[index + 1] }));
  return lines;
}

export function cellAt(line: Line, position: number): Cell {
  return line.cells.find((cell) => position <= cell.end) ?? line.cells.at(-1)!;
}

export function placeOf({ line, frame }: Cell): PagePlace {
  return { page: line.page, frame };
}

/** Where a span stands across the page, taking its cell's characters to be equally wide. */
export function extentOf(line: Line, { start, end }: Span): Pick<Box, 'left' | 'right'> {
  const cell = cellAt(line, start);
  const at = (position: number): number =>
    cell.left + ((cell.right - cell.left) * (position - cell.start)) / cell.text.length;
  return { left: at(start), right: at(Math.min(end, cell.end)) };
}

export function overlapOf(a: Pick<Box, 'left' | 'right'>, b: Pick<Box, 'left' | 'right'>): number {
  return Math.min(a.right, b.right) - Math.max(a.left, b.left);
}

/** The cell right above or below this one in its column. */
export function stacked(cell: Cell, direction: 'previous' | 'next'): Cell | undefined {
  const reach = STACK_REACH * Math.max(cell.size, 1);
  for (let line = cell.line[direction]; line && Math.abs(line.y - cell.y) < reach; line = line[direction]) {
    const nearest = highest(line.cells, (other) => overlapOf(cell, other));
    if (nearest && overlapOf(cell, nearest) > 0) return nearest;
  }
  return undefined;
}
