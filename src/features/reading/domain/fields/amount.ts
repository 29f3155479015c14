import { distance } from 'fastest-levenshtein';

import type { Cents } from '@/src/utils/money';

import { decide, weigh } from '../evidence';
import { says } from '../layout/lines';
import { highest } from '../statistics';
import { expectedTotal } from '../sums/arithmetic';
import { plays, type Entry } from '../sums/entries';
import { claimsOf, PROOF, type Claim } from '../sums/proofs';
import { PAYMENTS, TOTALS, type Role } from '../sums/roles';
import { adjustments, settlements, type Step } from '../sums/steps';
import type { Finding } from '../TextReader';

// An amount's score is that of its best label, plus its proofs, plus these circumstances.

const LABEL: Partial<Record<Role, number>> = {
  grandTotal: 5,
  total: 4.5,
  balance: 4,
  gross: 2,
  amount: 2,
  subtotal: 1,
};

const CIRCUMSTANCE = {
  repeated: 0.4,
  largeType: 0.6,
  largestTotal: 1,
  firstTotal: 0.6,
  largestOnPage: 0.5,
  onlyAmount: 2,
  endOfTheSums: 3,
  provenTwinOfTotal: 2.5,
  twinOfProvenAmount: -2.5,
  adjustedFurther: -5,
  leftAfterPayment: -5,
  handedOver: -2,
  blurred: -1.5,
  negative: -1.5,
};

const THRESHOLDS = { least: 0.3, sure: 4, lead: 2 };
const MOST_REPEATS = 3;
const LARGE_TYPE = 1.3;
/** Below this confidence of the engine, an amount that nothing confirms is doubtful. */
const CLEARLY_READ = 0.9;

export interface Total extends Finding<Cents> {
  entry?: Entry;
}

const labelWeight = ({ role, clarity }: Entry): number => (LABEL[role] ?? 0) * clarity;
const isPartOfPurchase = ({ role }: Entry): boolean => role === 'item' || role === 'card' || role in LABEL;
/** One misread, lost or added digit apart. */
const areTwins = (a: Cents, b: Cents | undefined): boolean => distance(String(a), String(b)) === 1;

/** The sums that tax, a discount or rounding turns into another sum that is to be paid. */
function supersededSums(entries: readonly Entry[], steps: readonly Step[], lastSum?: Entry): Set<Cents> {
  const payable = new Set(
    entries.filter((entry) => plays(entry, ...TOTALS, ...PAYMENTS)).map(({ cents }) => cents),
  );
  const isRounded = ({ role, line: { previous } }: Entry): boolean =>
    role === 'item' && previous !== undefined && says(previous, 'rounding');
  const final = steps.filter(
    ({ from, to }) =>
      to === lastSum ||
      (plays(from, 'subtotal') && !payable.has(from.cents)) ||
      isRounded(to) ||
      (payable.has(to.cents) && !plays(to, 'net', 'subtotal')),
  );
  return new Set(final.map(({ from }) => from.cents));
}

function isShaky({ cents, printed, proof }: Claim, bestProof: number, entries: readonly Entry[]): boolean {
  if (proof > 0 || printed.length > 1) return false;
  return (
    bestProof > 0 ||
    (printed[0]!.cell.confidence ?? 1) < CLEARLY_READ ||
    areTwins(cents, expectedTotal(entries))
  );
}

/** The purchase's gross total. */
export function findTotal(entries: readonly Entry[]): Total | undefined {
  const steps = adjustments(entries);
  const claims = claimsOf(entries, steps);
  const bestProven = highest(claims, ({ proof }) => proof);
  if (!bestProven) return undefined;

  const totals = entries.filter((entry) => entry.cents > 0 && plays(entry, ...TOTALS));
  // Where no line is called the total, the last result of the sums is it, even if it is called "net".
  const lastSum = totals.length === 0 ? steps.at(-1)?.to : undefined;
  const superseded = supersededSums(entries, steps, lastSum);
  const remainders = new Set(settlements(entries).map(({ to }) => to.cents));
  const largestTotal = highest(totals, ({ cents }) => cents)?.cents;
  const largestOnPage = highest(entries.filter(isPartOfPurchase), ({ cents }) => cents)?.cents;
  const hasChange = entries.some(({ role, cents }) => role === 'change' && cents > 0);
  const unprovenTotal = claims.find(
    ({ proof, printed }) => proof === 0 && printed.includes(totals[0]!),
  )?.cents;

  const candidates = claims.map(({ cents, printed, proof }) => {
    const entry = highest(printed, labelWeight);
    const ofPurchase = printed.filter(isPartOfPurchase);
    const circumstances = weigh(CIRCUMSTANCE, {
      repeated: Math.min(Math.max(ofPurchase.length - 1, 0), MOST_REPEATS),
      largeType: ofPurchase.some(({ cell }) => cell.size > LARGE_TYPE),
      largestTotal: cents === largestTotal,
      firstTotal: cents === totals[0]?.cents,
      largestOnPage: cents === largestOnPage,
      onlyAmount: claims.length === 1,
      endOfTheSums: cents === lastSum?.cents,
      provenTwinOfTotal: proof > PROOF.paidInFull && areTwins(cents, unprovenTotal),
      twinOfProvenAmount: proof === 0 && bestProven.proof > 0 && areTwins(cents, bestProven.cents),
      adjustedFurther: superseded.has(cents),
      leftAfterPayment: remainders.has(cents) && cents !== totals[0]?.cents,
      handedOver: hasChange && printed.some(({ role }) => role === 'cash'),
      blurred: entry !== undefined && printed.every(({ blurred }) => blurred),
      negative: entry?.negative ?? false,
    });
    return {
      value: cents,
      score: (entry ? labelWeight(entry) : 0) + proof + circumstances,
      cell: entry?.cell,
    };
  });

  const finding = decide(candidates, THRESHOLDS);
  if (!finding) return undefined;
  const winner = claims.find(({ cents }) => cents === finding.value)!;
  const doubtful =
    finding.doubtful || winner.printed.length === 0 || isShaky(winner, bestProven.proof, entries);
  return { ...finding, doubtful, entry: highest(winner.printed, labelWeight) };
}
