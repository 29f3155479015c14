import { decide, weigh } from '../evidence';
import type { Finding } from '../TextReader';
import type { Period } from './periods';

const WEIGHTS = { closeness: 2, fromDate: -0.3 };
const THRESHOLDS = { least: 0.3, sure: 0.5, lead: 0.8 };
const LONGEST_DAYS = 365;

/** The period for returns that the receipt prints, in days. */
export function findReturnDays(periods: readonly Period[]): Finding<number> | undefined {
  const candidates = periods
    .filter(({ topic, days }) => topic === 'returns' && days > 0 && days <= LONGEST_DAYS)
    .map(({ days, closeness, fromDate, cell }) => ({
      value: days,
      score: weigh(WEIGHTS, { closeness, fromDate }),
      cell,
    }));
  return decide(candidates, THRESHOLDS);
}
