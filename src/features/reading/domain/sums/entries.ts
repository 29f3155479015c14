import {
  cellAt,
  extentOf,
  means,
  overlapOf,
  says,
  saysIn,
  within,
  type Cell,
  type Line,
} from '../layout/lines';
import { highest, sum } from '../statistics';
import type { PrintedAmount } from '../tokens/amounts';
import { countLetters, type Span } from '../tokens/letters';
import { lettersIn, termsOfMisreadLabel, type Phrase } from '../tokens/phrases';
import { withoutParticles } from '../wording';
import { roleOf, TOTALS, type Role } from './roles';

interface Label {
  role: Role;
  /** From 0 to 1. A label is clear if it says nothing else: "Colgate Total" is hardly a total. */
  clarity: number;
}

/** An amount with what its label makes of it. */
export interface Entry extends PrintedAmount, Label {
  line: Line;
  cell: Cell;
  endsLine: boolean;
}

const UNLABELLED: Label = { role: 'item', clarity: 0 };
const CLARITY = { misread: 0.6, onOtherLine: 0.85, besideOtherAmounts: 0.55, least: 0.4 };
/** Stray letters that do not cloud a label, such as a misread currency sign. */
const STRAY_LETTERS = 2;
const SHORTEST_ITEM = 6;
const LONGEST_MISREAD = 28;

/** "Total 20% supplies" sums up one tax rate. In "Total incl. 20% VAT" the rate belongs to the tax. */
function isForOneRate(line: Line, phrases: readonly Phrase[]): boolean {
  const word = phrases.find((phrase) => means(phrase, 'total', 'grandTotal', 'amount'));
  return word !== undefined && /^[ :(@]*(?:[a-d] )?\d\d?(?:[.,]\d+)? ?%/.test(line.folded.slice(word.end));
}

function labelIn(line: Line, { start, end }: Span): Label {
  const text = line.text.slice(start, end);
  // A misread € and the amount's first digit may spell "CB".
  const phrases = within(line.phrases, start, end).filter(
    (phrase) => phrase.end <= end || phrase.end - phrase.start > 2,
  );
  const role = roleOf(phrases.map(({ terms }) => terms));
  if (role === 'item') {
    if (text.length > LONGEST_MISREAD || !/[a-z]{3}/i.test(text)) return UNLABELLED;
    const terms = termsOfMisreadLabel(text.replace(/[^A-Za-zÀ-ÿ\d]+$/, ''));
    const misread = terms.length > 0 ? roleOf([terms]) : 'item';
    return misread === 'item' ? UNLABELLED : { role: misread, clarity: CLARITY.misread };
  }
  if (TOTALS.includes(role) && isForOneRate(line, phrases)) return { role: 'subtotal', clarity: 1 };
  const known = sum(phrases.map((phrase) => countLetters(line.text.slice(phrase.start, phrase.end))));
  const share = (known + STRAY_LETTERS) / Math.max(countLetters(withoutParticles(text)), 1);
  return { role, clarity: Math.min(Math.max(share, CLARITY.least), 1) };
}

/** The nearest telling cell decides, since other columns may hold unrelated text. */
function labelBefore(line: Line, { start, end }: Span): Label {
  const cells = line.cells.filter((cell) => cell.end > start && cell.start < end).reverse();
  for (const [index, cell] of cells.entries()) {
    const span = { start: Math.max(cell.start, start), end: Math.min(cell.end, end) };
    const label = labelIn(line, span);
    if (label.role === 'item') continue;
    // A label may itself be spread over two cells: "TOTAL   TVA".
    const wider = labelIn(line, {
      start: Math.max(cells[index + 1]?.start ?? span.start, start),
      end: span.end,
    });
    return wider.clarity === 1 ? wider : label;
  }
  return UNLABELLED;
}

function hasWords(line: Line, { start, end }: Span): boolean {
  const marks = within(line.phrases, start, end).filter(({ terms }) => terms.includes('currency'));
  return countLetters(line.text.slice(start, end)) - lettersIn(marks) > STRAY_LETTERS;
}

const weakened = ({ role, clarity }: Label, factor: number): Label => ({ role, clarity: clarity * factor });

function columnHead(line: Line, amount: PrintedAmount): Label {
  const heads = line.previous?.amounts.length ? line.previous.previous : line.previous;
  if (!heads || heads.amounts.length > 0 || says(heads, 'description', 'quantity', 'price'))
    return UNLABELLED;
  const extent = extentOf(line, amount);
  const head = highest(heads.cells, (cell) => overlapOf(cell, extent));
  const isOnlyRow = heads === line.previous && !line.next?.amounts[1];
  if (!head || overlapOf(head, extent) < 0) return UNLABELLED;
  const label = labelIn(heads, head);
  return TOTALS.includes(label.role) && !isOnlyRow ? UNLABELLED : weakened(label, CLARITY.onOtherLine);
}

/** A row of sums under a row of heads ends with the total, however the cells between were cut. */
function lastHead({ previous, amounts }: Line, amount: PrintedAmount): Label {
  const head = previous?.phrases.findLast((phrase) => !means(phrase, 'currency'));
  if (!head || !means(head, 'grandTotal') || says(previous!, 'description', 'quantity', 'price'))
    return UNLABELLED;
  const closesBoth =
    amounts.length > 2 &&
    amount === amounts.at(-1) &&
    !previous?.amounts.some(({ start }) => start > head.start);
  return closesBoth ? { role: 'grandTotal', clarity: CLARITY.onOtherLine } : UNLABELLED;
}

/** For an amount on a line of its own, whose label has slipped up or down. */
function neighbouringLabel(line: Line): Label {
  for (const other of [line.previous, line.next]) {
    if (!other || other.amounts.length > 0 || says(other, 'description', 'quantity', 'price')) continue;
    const label = labelBefore(other, { start: 0, end: other.text.length });
    const isClose = other === line.previous || other.y - line.y < line.cells[0]!.size;
    if (label.clarity > CLARITY.misread && isClose) return weakened(label, CLARITY.onOtherLine);
  }
  return UNLABELLED;
}

/** The amounts of a row share its label. Of "Total  8,40  1,60  10,00" only the largest can be the total. */
function sharedLabel(label: Label, line: Line, { cents }: PrintedAmount): Label {
  const isPart = TOTALS.includes(label.role) && line.amounts.some((other) => other.cents > cents);
  return weakened(isPart ? { ...label, role: 'subtotal' } : label, CLARITY.besideOtherAmounts);
}

/** `lead` is the label before the line's first amount. */
function labelOf(line: Line, amount: PrintedAmount, index: number, lead: Label): Label {
  const { amounts, cells, text } = line;
  const before = { start: amounts[index - 1]?.end ?? 0, end: amount.start };
  const after = { start: amount.end, end: amounts[index + 1]?.start ?? text.length };
  const isItemRow =
    index > 0 && lead.clarity < 1 && countLetters(text.slice(0, amounts[0]!.start)) > SHORTEST_ITEM;

  // "CB" and "HT" are labels, short as they are.
  if (hasWords(line, before) || saysIn(line, before.start, before.end, 'card', 'net')) {
    const label = index === 0 ? lead : labelBefore(line, before);
    if (isItemRow && label.role === 'tax') return UNLABELLED;
    return index + 1 < amounts.length && !hasWords(line, after) ? sharedLabel(label, line, amount) : label;
  }
  const isOnlyAmount = amounts.length === 1;
  if (isOnlyAmount && hasWords(line, after))
    return weakened(labelIn(line, after), CLARITY.besideOtherAmounts);

  const head = isItemRow || (isOnlyAmount && cells.length === 1) ? UNLABELLED : columnHead(line, amount);
  const closing = isItemRow ? UNLABELLED : lastHead(line, amount);
  if (closing !== UNLABELLED) return closing;
  if (head.role !== 'item') return head;
  return isOnlyAmount ? neighbouringLabel(line) : sharedLabel(lead, line, amount);
}

/** Every amount on the lines, in reading order. */
export function entriesOf(lines: readonly Line[]): Entry[] {
  const printedAlone = new Set(lines.flatMap(({ amounts }) => amounts.map(({ cents }) => cents)));
  return lines.flatMap((line) => {
    const lead = labelBefore(line, { start: 0, end: line.amounts[0]?.start ?? 0 });
    return line.amounts.map((amount, index) => {
      const { start, end, negative, blurred, withoutQuantity } = amount;
      const { role, clarity } = labelOf(line, amount, index, lead);
      const cents = withoutQuantity && printedAlone.has(withoutQuantity) ? withoutQuantity : amount.cents;
      const endsLine = index === line.amounts.length - 1;
      return {
        start,
        end,
        cents,
        negative,
        blurred,
        role,
        clarity,
        line,
        cell: cellAt(line, start),
        endsLine,
      };
    });
  });
}

export function signed({ cents, negative, role }: Entry): number {
  return negative || role === 'discount' ? -cents : cents;
}

/** Whether the label leaves little doubt that the amount has one of the roles. */
export function plays(entry: Entry, ...roles: readonly Role[]): boolean {
  return entry.clarity > CLARITY.misread && roles.includes(entry.role);
}
