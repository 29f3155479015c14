import { quantile } from '../statistics';
import { says, type Line } from './lines';

/** A till prints an item a line, while letters and screens wrap names and set them above their details. */
export type Medium = 'letter' | 'screen' | 'slip';

/** In characters. Till slips and phone screens are narrower. */
const LETTER_WIDTH = 62;

function widthOf(lines: readonly Line[]): number {
  const cells = lines.filter(({ page }) => page === lines[0]!.page).flatMap((line) => line.cells);
  const widths = cells.map(({ left, right, text }) => (right - left) / text.length);
  const [lefts, rights] = [cells.map(({ left }) => left), cells.map(({ right }) => right)];
  return (quantile(rights, 1) - quantile(lefts, 0)) / quantile(widths, 0.5);
}

export function mediumOf(lines: readonly Line[]): Medium {
  if (lines.some((line) => says(line, 'change') && line.amounts.length > 0)) return 'slip';
  if (widthOf(lines) > LETTER_WIDTH) return 'letter';
  const hasTill = lines.some((line) => says(line, 'cash', 'service') || /\d[:h][0-5]\d/.test(line.folded));
  return hasTill && !lines.some((line) => says(line, 'shipping', 'button', 'mailbox')) ? 'slip' : 'screen';
}
