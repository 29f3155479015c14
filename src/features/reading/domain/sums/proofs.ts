import type { Cents } from '@/src/utils/money';

import { grouped } from '../statistics';
import { sumsOfItems, totalsFromChange, totalsFromSplitPayment, totalsFromTax } from './arithmetic';
import type { Entry } from './entries';
import type { Step } from './steps';

/** Each of these arrives at an amount without its label. */
type Proof =
  | 'paidInFull'
  | 'paidInParts'
  | 'handedLessChange'
  | 'netPlusTax'
  | 'sumOfItems'
  | 'adjustedSubtotal'
  | 'settled';

/** An amount that could be the total. One that only follows from the sums is printed nowhere. */
export interface Claim {
  cents: Cents;
  printed: Entry[];
  proofs: Record<Proof, boolean>;
  proofCount: number;
}

export function claimsOf(
  entries: readonly Entry[],
  adjustments: readonly Step[],
  settlements: readonly Step[],
): Claim[] {
  const afterChange = totalsFromChange(entries);
  const inParts = totalsFromSplitPayment(entries);
  const withTax = totalsFromTax(entries);
  const ofItems = new Set(sumsOfItems(entries).map(({ cents }) => cents));
  const adjusted = new Set(adjustments.map(({ to }) => to.cents));
  const settled = new Set(settlements.map(({ from }) => from.cents));
  const paysExactly = ({ role, clarity }: Entry): boolean =>
    clarity > 0.5 && (role === 'card' || ((role === 'cash' || role === 'paid') && afterChange.size === 0));

  const printedAs = grouped(entries, ({ cents }) => cents);
  const values = new Set([...printedAs.keys(), ...afterChange, ...withTax]);
  return [...values]
    .filter((cents) => cents > 0)
    .map((cents) => {
      const printed = printedAs.get(cents) ?? [];
      const proofs = {
        paidInFull: printed.some(paysExactly),
        paidInParts: inParts.has(cents),
        handedLessChange: afterChange.has(cents),
        netPlusTax: withTax.has(cents),
        sumOfItems: ofItems.has(cents),
        adjustedSubtotal: adjusted.has(cents),
        settled: settled.has(cents),
      };
      return { cents, printed, proofs, proofCount: Object.values(proofs).filter(Boolean).length };
    });
}
