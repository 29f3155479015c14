import { means, overlapOf, says, type Cell, type Line } from '../layout/lines';
import { highest } from '../statistics';

/** The heads of an item table. */
export interface Columns {
  heads: Cell[];
  /** The head of the names. */
  description?: Cell;
  /** The last head, if it speaks of tax alone. */
  taxRate?: Cell;
}

const LONGEST_SINGLE_HEAD = 40;

export function columnsOn(line: Line): Columns | undefined {
  const { amounts, cells, text, phrases } = line;
  if (phrases.length < 2 || amounts.length > 0 || /\d\s*$|: ?\d/.test(text)) return undefined;
  if (cells.length === 1 && text.length > LONGEST_SINGLE_HEAD) return undefined;
  const kinds = (['description', 'quantity', 'price'] as const).filter((term) => says(line, term)).length;
  const hasSums = cells.length > 1 && says(line, 'total', 'subtotal', 'amount', 'gross', 'net');
  if (kinds + Number(hasSums) < 2) return undefined;
  const descriptions = cells.filter((cell) => says(cell, 'description'));
  const description =
    descriptions.findLast((cell) => !says(cell, 'number', 'itemDetail', 'price', 'total', 'quantity')) ??
    descriptions.at(-1);
  const last = cells.at(-1)!;
  const isTax = last.phrases.length > 0 && last.phrases.every((phrase) => means(phrase, 'tax'));
  return { heads: cells, description, taxRate: isTax ? last : undefined };
}

/** Undefined where the table names no column for its descriptions. */
export function isUnderDescription(cell: Cell, { heads, description }: Columns): boolean | undefined {
  if (!description) return undefined;
  return overlapOf(cell, description) > 0 || highest(heads, (head) => overlapOf(cell, head)) === description;
}
