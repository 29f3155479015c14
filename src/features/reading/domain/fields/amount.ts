import { distance } from 'fastest-levenshtein';

import type { Cents } from '@/src/utils/money';

import type { Candidate } from '../judging/ballot';
import type { Judge } from '../judging/judge';
import { legibilityOf } from '../judging/legibility';
import type { Signs } from '../judging/model';
import { says } from '../layout/lines';
import { highest } from '../statistics';
import { expectedTotal } from '../sums/arithmetic';
import { plays, type Entry } from '../sums/entries';
import { claimsOf, type Claim } from '../sums/proofs';
import { PAYMENTS, TOTALS, type Role } from '../sums/roles';
import { adjustments, settlements, type Step } from '../sums/steps';
import type { Finding } from '../TextReader';
import { currenciesNamedOn } from '../tokens/currencies';

/** The labels that a total can have, the most telling first. */
const LABELS: readonly Role[] = ['grandTotal', 'total', 'balance', 'gross', 'amount', 'subtotal'];
const MOST_REPEATS = 3;
const LARGE_TYPE = 1.3;
const PROSE_LENGTH = 60;
const ROUND_CASH = 500;

export interface Total extends Finding<Cents> {
  entry?: Entry;
}

interface Choice extends Candidate<Cents> {
  claim: Claim;
  entry?: Entry;
}

/** What the page as a whole shows, against which each claim is seen. */
interface Sums {
  totals: Entry[];
  lastSum?: Entry;
  superseded: ReadonlySet<Cents>;
  remainders: ReadonlySet<Cents>;
  largestTotal?: Cents;
  /** The first total, if a payment follows it before another does. Later ones are a card slip's or a tax table's. */
  closingTotal?: Cents;
  largestOnPage?: Cents;
  bestProven: Claim;
  /** The first total, if no sum bears it out. */
  unprovenTotal?: Cents;
  hasChange: boolean;
  hasTwoCurrencies: boolean;
}

const labelRank = ({ role, clarity }: Entry): number =>
  LABELS.includes(role) ? (LABELS.length - LABELS.indexOf(role)) * clarity : 0;
const isPartOfPurchase = ({ role }: Entry): boolean =>
  role === 'item' || role === 'card' || LABELS.includes(role);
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

function closingTotalOf(entries: readonly Entry[], [first]: readonly Entry[]): Cents | undefined {
  const later = first ? entries.slice(entries.indexOf(first) + 1) : [];
  const next = later.find(
    (entry) =>
      plays(entry, ...TOTALS, ...PAYMENTS, 'tip', 'aside') &&
      (entry.cents !== first!.cents || !TOTALS.includes(entry.role)),
  );
  return next && !TOTALS.includes(next.role) ? first!.cents : undefined;
}

function sumsOf(
  entries: readonly Entry[],
  steps: readonly Step[],
  settling: readonly Step[],
  claims: readonly Claim[],
): Sums {
  const totals = entries.filter((entry) => entry.cents > 0 && plays(entry, ...TOTALS));
  // Where no line is called the total, the last result of the sums is it, even if it is called "net".
  const lastSum = totals.length === 0 ? steps.at(-1)?.to : undefined;
  const closing = entries.filter((entry) => plays(entry, ...TOTALS, ...PAYMENTS, 'amount'));
  return {
    totals,
    lastSum,
    superseded: supersededSums(entries, steps, lastSum),
    remainders: new Set(settling.map(({ to }) => to.cents).filter((cents) => cents !== totals[0]?.cents)),
    largestTotal: highest(totals, ({ cents }) => cents)?.cents,
    closingTotal: closingTotalOf(entries, totals),
    largestOnPage: highest(entries.filter(isPartOfPurchase), ({ cents }) => cents)?.cents,
    bestProven: highest(claims, ({ proofCount }) => proofCount)!,
    unprovenTotal: claims.find(({ proofCount, printed }) => proofCount === 0 && printed.includes(totals[0]!))
      ?.cents,
    hasChange: entries.some(({ role, cents }) => role === 'change' && cents > 0),
    hasTwoCurrencies: new Set(closing.flatMap(({ line }) => currenciesNamedOn(line))).size > 1,
  };
}

function choiceOf(claim: Claim, sums: Sums): Choice {
  const { cents, printed, proofs, proofCount } = claim;
  const { totals, bestProven } = sums;
  const entry = highest(printed, labelRank);
  const ofPurchase = printed.filter(isPartOfPurchase);
  const labelled = (...roles: readonly Role[]): number =>
    entry && roles.includes(entry.role) ? entry.clarity : 0;
  return {
    value: cents,
    cell: entry?.cell,
    claim,
    entry,
    pro: {
      calledTotal: labelled(...TOTALS),
      calledGrandTotal: labelled('grandTotal'),
      calledAmount: labelled('amount', 'gross'),
      subtotalWithoutTotal: totals.length === 0 ? labelled('subtotal') : 0,
      ...proofs,
      proven: proofCount > 0,
      repeated: Math.min(Math.max(ofPurchase.length - 1, 0), MOST_REPEATS),
      largeType: ofPurchase.some(({ cell }) => cell.size > LARGE_TYPE),
      largestTotal: cents === sums.largestTotal && sums.closingTotal === undefined,
      closesTheSale: cents === sums.closingTotal,
      largestOnPage: cents === sums.largestOnPage,
      endOfTheSums: cents === sums.lastSum?.cents,
      provenTwinOfTotal: proofCount > Number(proofs.paidInFull) && areTwins(cents, sums.unprovenTotal),
    },
    contra: {
      twinOfProvenAmount: proofCount === 0 && bestProven.proofCount > 0 && areTwins(cents, bestProven.cents),
      adjustedFurther: sums.superseded.has(cents),
      leftAfterPayment: sums.remainders.has(cents),
      handedOver:
        (sums.hasChange || (cents > (sums.largestTotal ?? cents) && cents % ROUND_CASH === 0)) &&
        printed.some(({ role }) => role === 'cash'),
      subtotalBesideTotal:
        totals.length > 0 || (bestProven.cents > cents && bestProven.proofCount > 1)
          ? labelled('subtotal')
          : 0,
      carriedOver: printed.some(({ role }) => role === 'carryOver') && cents < (sums.largestTotal ?? 0),
      inProse: (entry?.cell.text.length ?? 0) > PROSE_LENGTH,
      converted: sums.hasTwoCurrencies && !proofs.sumOfItems && !proofs.netPlusTax,
      oneOfARow: (entry?.line.amounts.length ?? 0) > 2 && proofCount === 0,
      noPartOfPurchase: printed.length > 0 && ofPurchase.length === 0,
      unprinted: printed.length === 0,
      blurred: entry !== undefined && printed.every(({ blurred }) => blurred),
      negative: entry?.negative ?? false,
    },
  };
}

function trustIn(
  { claim, entry }: Choice,
  { bestProven, remainders }: Sums,
  entries: readonly Entry[],
): Signs {
  const { cents, printed, proofCount } = claim;
  const isAlone = proofCount === 0 && printed.length === 1;
  return {
    pro: {
      calledTotal: entry !== undefined && plays(entry, ...TOTALS),
      proofs: Math.min(proofCount, 2),
      printedAgain: printed.length > 1,
    },
    contra: {
      ...(isAlone && legibilityOf(entry?.cell)),
      unprinted: printed.length === 0,
      blurred: printed.every(({ blurred }) => blurred),
      leftAfterPayment: remainders.has(cents),
      rivalIsProven: isAlone && bestProven.proofCount > 0,
      itemsMissItByADigit: isAlone && areTwins(cents, expectedTotal(entries)),
    },
  };
}

/** The purchase's gross total. */
export function findTotal(entries: readonly Entry[], judge: Judge): Total | undefined {
  const [steps, settling] = [adjustments(entries), settlements(entries)];
  const claims = claimsOf(entries, steps, settling);
  if (claims.length === 0) return undefined;
  const sums = sumsOf(entries, steps, settling, claims);
  const verdict = judge('amount', {
    candidates: claims.map((claim) => choiceOf(claim, sums)),
    trustIn: (winner) => trustIn(winner, sums, entries),
  });
  return verdict && { ...verdict.finding, entry: verdict.winner.entry };
}
