import type { Term } from '../languages/Vocabulary';
import { says, stacked, type Cell } from '../layout/lines';

const CAPTION_LENGTH = 32;

export function opensWith(cell: Cell, term: Term): boolean {
  const [first] = cell.phrases;
  return first !== undefined && first.terms.includes(term) && first.start - cell.start < 14;
}

export function captionOf(cell: Cell): 'buyer' | 'seller' | undefined {
  const isOneWord = /^[^\s:]{1,4} ?(?::|$)/.test(cell.text);
  if (isOneWord && opensWith(cell, 'addressee')) return 'buyer';
  if (isOneWord && opensWith(cell, 'sender')) return 'seller';
  const isShaped = cell.text.includes(':') || (cell.text.length < CAPTION_LENGTH && !/\d/.test(cell.text));
  return isShaped && !says(cell, 'number')
    ? (['buyer', 'seller'] as const).find((term) => opensWith(cell, term))
    : undefined;
}

export const greets = (cell: Cell): boolean => opensWith(cell, 'salutation') && /[,!]$/.test(cell.text);

/** The buyer's captions and greetings, and the two cells under or beside a caption that stands alone. */
export function captionedAsBuyer(cell: Cell): Cell[] {
  if (greets(cell)) return [cell];
  if (captionOf(cell) !== 'buyer') return [];
  const isAlone = cell.end - cell.phrases[0]!.end < 3;
  const beside = cell.text.endsWith(':') ? cell.line.cells[cell.line.cells.indexOf(cell) + 1] : undefined;
  const name = isAlone ? (stacked(cell, 'next') ?? beside) : undefined;
  const firm = name && stacked(name, 'next');
  return [cell, ...(name ? [name] : []), ...(firm && says(firm, 'legalForm') ? [firm] : [])];
}
