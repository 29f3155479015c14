import { distance } from 'fastest-levenshtein';

import type { Cents } from '@/src/utils/money';

import { decide, weigh, type Candidate } from '../evidence';
import { says } from '../layout/lines';
import { grouped, highest } from '../statistics';
import {
  adjustments,
  settlements,
  sumsOfItems,
  totalsFromChange,
  totalsFromSplitPayment,
  totalsFromTax,
} from '../sums/arithmetic';
import { plays, type Entry } from '../sums/entries';
import { PAYMENTS, TOTALS, type Role } from '../sums/roles';
import type { Finding } from '../TextReader';

const LABEL: Partial<Record<Role, number>> = {
  grandTotal: 5,
  total: 4.5,
  balance: 4,
  gross: 2,
  amount: 2,
  subtotal: 1,
};

/** Each of these arrives at the amount without its label. */
const PROOF = {
  paidInFull: 2,
  paidInParts: 1.5,
  handedLessChange: 3,
  netPlusTax: 2.5,
  sumOfItems: 2.5,
  adjustedSubtotal: 2.5,
};

const CIRCUMSTANCE = {
  repeated: 0.4,
  largeType: 0.6,
  largestTotal: 1,
  firstTotal: 0.6,
  largestOnPage: 0.5,
  endOfTheSums: 3,
  blurred: -1.5,
  adjustedFurther: -5,
  leftAfterPayment: -5,
  handedOver: -2,
  negative: -1.5,
  misreadOfProvenAmount: -2.5,
};

const THRESHOLDS = { least: 0.3, sure: 4.4, lead: 2 };
const MOST_REPEATS = 3;
const LARGE_TYPE = 1.3;
/** Below this confidence of the engine, an amount that nothing confirms is doubtful. */
const CLEARLY_READ = 0.9;

export interface Total extends Finding<Cents> {
  entry?: Entry;
}

const labelWeight = ({ role, clarity }: Entry): number => (LABEL[role] ?? 0) * clarity;
const isPartOfPurchase = ({ role }: Entry): boolean => role === 'item' || role in LABEL || role === 'card';

function prover(entries: readonly Entry[]): {
  implied: Cents[];
  proofOf: (cents: Cents, printed: Entry[]) => number;
} {
  const afterChange = totalsFromChange(entries);
  const inParts = totalsFromSplitPayment(entries);
  const withTax = totalsFromTax(entries);
  const ofItems = new Set(sumsOfItems(entries).map(({ cents }) => cents));
  const adjusted = new Set(adjustments(entries).map(({ to }) => to.cents));
  return {
    implied: [...afterChange, ...withTax],
    proofOf: (cents, printed) =>
      weigh(PROOF, {
        paidInFull: printed.some(
          ({ role, clarity }) =>
            clarity > 0.5 &&
            (role === 'card' || (PAYMENTS.includes(role) && role !== 'prepaid' && afterChange.size === 0)),
        ),
        paidInParts: inParts.has(cents),
        handedLessChange: afterChange.has(cents),
        netPlusTax: withTax.has(cents),
        sumOfItems: ofItems.has(cents),
        adjustedSubtotal: adjusted.has(cents),
      }),
  };
}

/** The purchase's gross total. */
export function findTotal(entries: readonly Entry[]): Total | undefined {
  const { implied, proofOf } = prover(entries);
  const byValue = grouped(
    entries.filter(({ cents }) => cents > 0),
    ({ cents }) => cents,
  );
  for (const cents of implied) if (cents > 0 && !byValue.has(cents)) byValue.set(cents, []);
  const proofs = new Map([...byValue].map(([cents, printed]) => [cents, proofOf(cents, printed)]));
  const [bestProven = 0, bestProof = 0] = highest(proofs, ([, proof]) => proof) ?? [];

  const totals = entries.filter((entry) => entry.cents > 0 && plays(entry, ...TOTALS));
  const steps = adjustments(entries);
  // Where no line is called the total, the last result of the sums is it, even if it is called "net".
  const lastSum = totals.length === 0 ? steps.at(-1)?.to : undefined;
  const isPayable = (entry: Entry): boolean =>
    entry === lastSum ||
    (entry.role === 'item' &&
      entry.line.previous?.amounts.length === 1 &&
      says(entry.line.previous, 'rounding')) ||
    (!plays(entry, 'net', 'subtotal') &&
      byValue.get(entry.cents)!.some((same) => plays(same, ...TOTALS, ...PAYMENTS)));
  const superseded = new Set(steps.filter(({ to }) => isPayable(to)).map(({ from }) => from.cents));
  const remainders = new Set(settlements(entries).map(({ to }) => to.cents));
  const largestTotal = highest(totals, ({ cents }) => cents)?.cents;
  const largestOnPage = highest(entries.filter(isPartOfPurchase), ({ cents }) => cents)?.cents;
  const hasChange = entries.some(({ role, cents }) => role === 'change' && cents > 0);

  const candidates = [...byValue].map(([cents, printed]): Candidate<Cents> => {
    const entry = highest(printed, labelWeight);
    const proof = proofs.get(cents)!;
    const circumstances = weigh(CIRCUMSTANCE, {
      repeated: Math.min(Math.max(printed.filter(isPartOfPurchase).length - 1, 0), MOST_REPEATS),
      largeType: printed.some((one) => isPartOfPurchase(one) && one.cell.size > LARGE_TYPE),
      largestTotal: cents === largestTotal,
      firstTotal: cents === totals[0]?.cents,
      largestOnPage: cents === largestOnPage,
      endOfTheSums: lastSum?.cents === cents,
      blurred: printed.length > 0 && printed.every(({ blurred }) => blurred),
      adjustedFurther: superseded.has(cents),
      leftAfterPayment: remainders.has(cents) && cents !== totals[0]?.cents,
      handedOver: hasChange && printed.some(({ role }) => role === 'cash'),
      negative: entry?.negative ?? false,
      misreadOfProvenAmount:
        proof === 0 && bestProof > 0 && distance(String(cents), String(bestProven)) === 1,
    });
    return {
      value: cents,
      score: (entry ? labelWeight(entry) : 0) + proof + circumstances,
      cell: entry?.cell,
    };
  });

  const finding = decide(candidates, THRESHOLDS);
  if (!finding) return undefined;
  const entry = highest(byValue.get(finding.value)!, labelWeight);
  const isUnconfirmed = proofs.get(finding.value) === 0 && byValue.get(finding.value)!.length < 2;
  const isShaky = isUnconfirmed && (bestProof > 0 || (entry?.cell.confidence ?? 0) < CLEARLY_READ);
  return { ...finding, doubtful: finding.doubtful || isShaky, entry };
}
