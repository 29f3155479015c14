import type { Cents } from '@/src/utils/money';

import { says, type Cell, type Line } from '../layout/lines';
import { highest, sum } from '../statistics';
import { countLetters } from '../tokens/letters';
import { isParticle } from '../wording';
import { isUnitPrice, sumsOfItems } from './arithmetic';
import { plays, type Entry } from './entries';
import { ADJUSTMENTS, PAYMENTS, TOTALS } from './roles';

export interface Item {
  name: string;
  cents: Cents;
  cell: Cell;
}

interface Name {
  text: string;
  cell: Cell;
}

const NAME_REACH = 3;
/** Before a name: bullets, positions, quantities and article numbers. */
const LEAD =
  /^(?:[^A-Za-zÀ-ÿ\d[]+|\[[\w-]+\]|\d{1,3} ?(?:[x×*]|of:|stk\.?|st\.?|pcs?)(?: |(?=[A-Z]))|\d{1,3} (?![a-z]{1,2} )|\d{5,}\*? ?|\d(?=[A-Z][A-Za-z]{3})|name\W+)+/i;
/** After it: article numbers, quantities, tax rates and codes, currency signs. */
const TAIL =
  /(?:\s+(?:\d{6,}|\(\d+\)|[x×] ?\d{1,2}|\d{1,2} ?[x×]|\d+[.,]\d+ ?%|EUR|CHF|[aà@])|[\s*#€£$:,=-])+$/;

export function isTableHead(line: Line): boolean {
  const heads = (['description', 'quantity', 'price', 'total', 'amount'] as const).filter((term) =>
    says(line, term),
  );
  return (
    line.amounts.length === 0 &&
    heads.length > 1 &&
    (line.cells.length > 1 || line.text.length < 40) &&
    says(line, 'description', 'quantity', 'price')
  );
}

function nameIn(cell: Cell, end = cell.end): Name | undefined {
  const text = cell.line.text.slice(cell.start, end).slice(0, 160).replace(LEAD, '').replace(TAIL, '');
  const phrases = cell.phrases.filter(({ start }) => start < end);
  const isFormula = says({ phrases }, 'quantity', 'currency', 'itemDetail', 'price', 'tax', 'number');
  const unknown =
    countLetters(text) - (isFormula ? sum(phrases.map((phrase) => phrase.end - phrase.start)) : 0);
  const isDetail =
    phrases[0]?.start === cell.start &&
    says({ phrases: phrases.slice(0, 1) }, 'itemDetail', 'quantity', 'warranty');
  const isName = /[A-Za-zÀ-ÿ]{3}/.test(text) ? unknown > 2 : /^[A-Z]{2}$/.test(text) && cell.start === 0;
  return isName &&
    !isDetail &&
    !/^[\d.,]+ ?[a-z]{1,6}\b.{0,8}$/i.test(text.replace(/^\d+[.,]\d+ ?\w\w? \w{3}.*/, 'x'))
    ? { text, cell }
    : undefined;
}

/** The wordiest cell before the line's first price, or the one under the table's description. */
function nameOn(line: Line, column?: Cell): Name | undefined {
  const { amounts, cells } = line;
  const names = cells.flatMap((cell) => {
    const price = amounts.find(
      ({ start, end }) =>
        start > cell.start + 2 && start < cell.end && (end > cell.end - 6 || amounts.length > 1),
    );
    const isAfterPrices = amounts.length > 0 && cell.start >= amounts.at(-1)!.start;
    return (isAfterPrices ? undefined : nameIn(cell, price?.start)) ?? [];
  });
  const inColumn = ({ cell }: Name): boolean =>
    column !== undefined && cell.left < column.right && column.left < cell.right;
  return highest(names, (name) => countLetters(name.text) + (inColumn(name) ? 12 : 0));
}

function isFreeText(line: Line | undefined): line is Line {
  if (!line || line.amounts.length > 0 || line.dates.length > 0 || isTableHead(line)) return false;
  return !says(
    line,
    'warranty',
    'phone',
    'fax',
    'register',
    'service',
    'invoice',
    'ticket',
    'order',
    'title',
    'total',
    'grandTotal',
  );
}

function nearbyName(line: Line, direction: 'previous' | 'next', column?: Cell): Name | undefined {
  let other = line[direction];
  for (let step = 0; other && step < NAME_REACH; step++, other = other[direction]) {
    const name = isFreeText(other) ? nameOn(other, column) : undefined;
    if (name) return name;
    if (other.amounts.length > 0 || isTableHead(other)) break;
  }
  return undefined;
}

/** Adds the rest of a name that runs on in the next line. */
function withRunOn({ text, cell }: Name, isMakerAlone: boolean): string {
  const below = cell.line.next;
  const rest = isFreeText(below) ? below.cells.find(({ left }) => Math.abs(left - cell.left) < 1) : undefined;
  if (!rest || says(rest, 'itemDetail', 'quantity', 'fee', 'including')) return text;
  const isCutOff = /[,&-]$/.test(cell.text) || isParticle(text.slice(text.lastIndexOf(' ') + 1));
  return isCutOff || isMakerAlone ? `${text}${cell.text.endsWith(',') ? ',' : ''} ${rest.text}` : text;
}

/** The priced lines between the head of the table and the sums under it. */
function pricedLines(entries: readonly Entry[], head?: Line): Entry[] {
  const sums = new Set(sumsOfItems(entries));
  const priced: Entry[] = [];
  let isClosed = false;
  for (const entry of entries) {
    const { line } = entry;
    if (!entry.endsLine || (head && line.page === head.page && line.row < head.row)) continue;
    if (line.page !== priced.at(-1)?.line.page && head && line.page === head.page) isClosed = false;
    if (plays(entry, ...TOTALS, 'gross') || sums.has(entry) || plays(entry, 'cash', 'card', 'change')) {
      const isSection = entry.role === 'subtotal' || entry.role === 'carryOver';
      isClosed ||= priced.length > 0 && !isSection;
      continue;
    }
    const isNoGoods =
      plays(entry, ...ADJUSTMENTS, ...PAYMENTS, 'subtotal', 'net', 'amount', 'carryOver') ||
      ['aside', 'discount', 'shipping'].includes(entry.role);
    if (!isClosed && !isNoGoods && !entry.negative && entry.cents > 0 && !isUnitPrice(entry))
      priced.push(entry);
  }
  return priced;
}

/** What was bought, in the order of the page. */
export function findItems(lines: readonly Line[], entries: readonly Entry[]): Item[] {
  const lastPrice = entries.findLast(({ role }) => role === 'item')?.line;
  const head = lines.slice(0, lines.indexOf(lastPrice!) + 1).find((line) => isTableHead(line));
  const column = head?.cells.findLast((cell) => says(cell, 'description'));
  const priced = pricedLines(entries, head);
  const [first, last] = [priced[0]?.line, priced.at(-1)?.line];
  if (!first || !last) return [];

  // Where names have lines of their own, they stand under their prices if the list ends with one and does not start with one.
  const startsWithName =
    isFreeText(first.previous) &&
    nameOn(first.previous) !== undefined &&
    !/\d{4}/.test(first.previous.text.replace(LEAD, ''));
  const direction = !startsWithName && nearbyName(last, 'next') ? 'next' : 'previous';

  return priced.flatMap(({ line, cents }) => {
    const own = nameOn(line, column);
    const name = own ?? nearbyName(line, direction, column);
    if (!name) return [];
    const isMakerAlone = !own && direction === 'next' && !name.text.includes(' ');
    return [{ name: withRunOn(name, isMakerAlone), cents, cell: name.cell }];
  });
}
