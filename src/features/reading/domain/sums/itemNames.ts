import { means, says, within, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';
import { countLetters } from '../tokens/letters';
import { lettersIn } from '../tokens/phrases';
import { isParticle, withoutParticles } from '../wording';

export interface ItemName {
  text: string;
  cell: Cell;
}

const anyOf = (...patterns: RegExp[]): string => `(?:${patterns.map(({ source }) => source).join('|')})`;

const BEFORE_NAME = new RegExp(
  `^${anyOf(
    /[^A-Za-zÀ-ÿ\d[]/, // bullets and stars
    /\[[\w-]+\]|\d{5,}(?![\d-])|(?=\w*\d{4})[\dA-Z]{9,} /, // article numbers
    /\d{1,3} ?(?:[xX×*]|of:|[Ss]t[kc]?\.?|pcs?)(?: |(?=[A-Z][A-Za-z]{2}))/, // 2 x
    /\d{1,4} (?![a-z]{1,2} |%)|\d[.,]\d{3} (?=[A-Z][A-Za-z]{2})|\d(?=[A-Z][A-Za-z]{3})/, // a bare quantity or position
    /[A-CxX] (?=\w{3})|Name\W+/, // a tax code, a label
  )}+`,
);
const AFTER_NAME = new RegExp(
  `${anyOf(
    /[\s*#€£$:,=(-]/,
    /\s(?:\d{6,}|\(\d+\))/, // article numbers
    /\s(?:[x×] ?\d{1,2}|\d{1,2} ?[x×]|[aà@])/, // quantities
    /\s(?:\d+[.,]\d+ ?%|EUR|CHF|<\w>)/, // tax rates and codes
  )}+$`,
);
/** "0,792 kg" or "26.06 litre Pump 2". */
const MEASURE = /^[\d.,]+ ?[a-z]{1,6}\b(?:.{0,4}$| ?[x×@*])/i;
const LONGEST_NAME = 120;
const NAME_REACH = 3;
/** A line of a till slip that is this long may have been wrapped. */
const WRAPPED_LENGTH = 34;
/** Counts as this many letters when the cells of a row compete. */
const UNDER_DESCRIPTION = 12;

export function isTableHead(line: Line): boolean {
  if (
    line.amounts.length > 0 ||
    /\d\s*$/.test(line.text) ||
    (line.cells.length === 1 && line.text.length > 40)
  )
    return false;
  const heads = (['description', 'quantity', 'price'] as const).filter((term) => says(line, term)).length;
  return heads > 1 || (heads === 1 && line.cells.length > 1 && says(line, 'total', 'amount', 'gross', 'net'));
}

function nameIn(cell: Cell, end: number): ItemName | undefined {
  const printed = cell.line.text.slice(cell.start, Math.min(end, cell.start + LONGEST_NAME));
  if (!/[A-Za-zÀ-ÿ]{2}/.test(printed)) return undefined;
  const text = printed.replace(BEFORE_NAME, '').replace(AFTER_NAME, '');
  const phrases = within(cell.phrases, cell.start, end);
  const [first] = phrases;
  const isDetail =
    first?.start === cell.start &&
    means(first, 'itemDetail', 'quantity', 'warranty') &&
    /[\d:]/.test(printed);
  const isFormula =
    says({ phrases }, 'description', 'quantity', 'currency', 'itemDetail', 'price', 'tax', 'number') &&
    countLetters(withoutParticles(text)) - lettersIn(phrases) < 3;
  const isWord = /[A-Za-zÀ-ÿ]{3}/.test(text) || (/^[A-Z]{2}$/.test(text) && cell.start === 0);
  return isWord && !isDetail && !isFormula && !MEASURE.test(text) ? { text, cell } : undefined;
}

/** The wordiest cell before the line's prices, or the one under the table's description. */
export function nameOn({ amounts, cells }: Line, description?: Cell): ItemName | undefined {
  const names = cells.flatMap((cell) => {
    if (cell.start >= (amounts.at(-1)?.start ?? Infinity)) return [];
    // A number in the middle of a name is a size, not a price.
    const price = within(amounts, cell.start + 3, cell.end).find(
      ({ end }) => countLetters(cell.line.text.slice(end, cell.end)) < 5,
    );
    return nameIn(cell, price?.start ?? cell.end) ?? [];
  });
  const isUnderHead = ({ cell }: ItemName): boolean =>
    description !== undefined && cell.left < description.right && description.left < cell.right;
  return highest(names, (name) => countLetters(name.text) + (isUnderHead(name) ? UNDER_DESCRIPTION : 0));
}

export function isFreeText(line: Line | undefined): line is Line {
  if (!line || line.amounts.length > 0 || line.dates.length > 0 || isTableHead(line)) return false;
  return !says(
    line,
    'warranty',
    'phone',
    'fax',
    'register',
    'service',
    'courtesy',
    'invoice',
    'ticket',
    'order',
    'title',
    'grandTotal',
    'seller',
    'returns',
    'otherDate',
  );
}

export function nameNear(
  line: Line,
  direction: 'previous' | 'next',
  description?: Cell,
): ItemName | undefined {
  let other = line[direction];
  for (let step = 0; other && step < NAME_REACH && !isTableHead(other); step++, other = other[direction]) {
    const name = isFreeText(other) ? nameOn(other, description) : undefined;
    if (name && name.text.length > 3 && !(direction === 'previous' && continuesLineAbove(name))) return name;
    if (other.amounts.length > 0 && nameOn(other) && !says(other, 'aside', 'discount')) break;
  }
  return undefined;
}

const startsWithQuantity = ({ text }: Line): boolean => /^\d{1,2}(?: ?[x×])?\s[A-Za-z]/.test(text);

/** Whether the text beside a price only ends or qualifies the name on the line above. */
export function continuesLineAbove({ text, cell: { line, start } }: ItemName): boolean {
  if (!isFreeText(line.previous)) return false;
  const isCode = text.length < 4 && line.cells.length > 2 && (start > 0 || line.amounts.length > 1);
  const isRunOn =
    /^[a-z]/.test(line.text) &&
    /^[A-Z]/.test(line.previous.text) &&
    line.previous.text.length > WRAPPED_LENGTH;
  return isCode || isRunOn || (startsWithQuantity(line.previous) && !/^\d/.test(line.text));
}

/** Adds the rest of a name that runs on in the next line. A maker's name on a line of its own always does. */
export function withRunOn({ text, cell }: ItemName, mayBeMaker: boolean): string {
  const below = cell.line.next;
  const rest = isFreeText(below) ? below.cells.find(({ left }) => Math.abs(left - cell.left) < 1) : undefined;
  if (!rest || says(rest, 'itemDetail', 'quantity', 'fee', 'including')) return text;
  const isCutOff = /[,&-]$/.test(cell.text) || isParticle(text.slice(text.lastIndexOf(' ') + 1));
  const separator = cell.text.endsWith(',') ? ', ' : ' ';
  return isCutOff || (mayBeMaker && !text.includes(' ')) ? text + separator + rest.text : text;
}
