import { decide, weigh } from '../evidence';
import type { Line } from '../layout/lines';
import type { Finding } from '../TextReader';
import type { Period } from './periods';

const WEIGHTS = { closeness: 2, underTheProduct: 2, length: 0.5 };
const THRESHOLDS = { least: 0.3, sure: 1, lead: 1 };
const LONGEST_MONTHS = 120;
const ROWS_OF_AN_ITEM = 3;

/** The maker's or seller's warranty in months. A notice of the statutory one is none. */
export function findWarranty(periods: readonly Period[], productLine?: Line): Finding<number> | undefined {
  const candidates = periods
    .filter(({ topic, months }) => topic === 'warranty' && months > 0)
    .map(({ months, closeness, cell }) => {
      const rowsBelow = cell.line.page === productLine?.page ? cell.line.row - productLine.row : -1;
      const value = Math.min(months, LONGEST_MONTHS);
      const signs = {
        closeness,
        underTheProduct: rowsBelow >= 0 && rowsBelow <= ROWS_OF_AN_ITEM,
        length: value / LONGEST_MONTHS,
      };
      return { value, score: weigh(WEIGHTS, signs), cell };
    });
  return decide(candidates, THRESHOLDS);
}
