import { distance } from 'fastest-levenshtein';

import type { Line } from './lines';

type Row = Pick<Line, 'text' | 'folded'>;

/** The first rows of a shot may be cut through. */
const RAGGED_ROWS = 3;
const LEAST_SHARED_ROWS = 2;
const SHARE_ALIKE = 0.75;
const LONGEST_OVERLAP = 80;

const lettersOf = ({ folded }: Row): string => folded.replace(/[^a-z]/g, '');
const digitsOf = ({ folded }: Row): string => folded.replace(/\D/g, '');

function isSameRow(a: Row, b: Row | undefined): boolean {
  if (!b || Math.abs(a.text.length - b.text.length) > 6 || digitsOf(a) !== digitsOf(b)) return false;
  return distance(lettersOf(a), lettersOf(b)) <= lettersOf(a).length / 5;
}

/** How many rows at the top of a page repeat the end of the one before, as shots of one long slip do. */
export function countRepeatedRows(previous: readonly Row[], page: readonly Row[]): number {
  for (
    let from = Math.max(previous.length - LONGEST_OVERLAP, 1);
    from <= previous.length - LEAST_SHARED_ROWS;
    from++
  ) {
    const skipped = page.slice(0, RAGGED_ROWS).findIndex((line) => isSameRow(line, previous[from]));
    // Two receipts of one shop start alike; the next shot starts further down.
    if (skipped < 0 || from <= skipped) continue;
    const tail = previous.slice(from);
    const alike = tail.map((line, index) => isSameRow(line, page[skipped + index]));
    const count = alike.filter(Boolean).length;
    if (count >= LEAST_SHARED_ROWS && count >= SHARE_ALIKE * (tail.length - 1))
      return skipped + alike.lastIndexOf(true) + 1;
  }
  return 0;
}
