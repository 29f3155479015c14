import type { Cents } from '@/src/utils/money';

import { plays, signed, type Entry } from './entries';
import { ADJUSTMENTS, PAYMENTS, TOTALS, type Role } from './roles';

/** Two sums, where some of the lines between them turn the first into the second. */
export interface Step {
  from: Entry;
  to: Entry;
}

interface Rules {
  startsAt: (entry: Entry, next?: Entry) => boolean;
  endsAfter?: (entry: Entry) => boolean;
  /** What a line may add to the sum. */
  changes: (entry: Entry, from: Entry) => Cents[];
}

const MOST_LINES = 8;
const SUMS: readonly Role[] = [...TOTALS, 'subtotal', 'net', 'amount'];

function stepsBy({ startsAt, endsAfter, changes }: Rules, entries: readonly Entry[]): Step[] {
  const column = entries.filter(({ endsLine, cents }) => endsLine && cents > 0);
  return column.flatMap((from, index) => {
    if (!startsAt(from, column[index + 1])) return [];
    const steps: Step[] = [];
    const reachable = new Set([from.cents]);
    for (const to of column.slice(index + 1, index + 1 + MOST_LINES)) {
      const mayBeResult =
        to.cents !== from.cents && (to.role === 'rounding' || !ADJUSTMENTS.includes(to.role));
      if (mayBeResult && reachable.has(to.cents)) {
        steps.push({ from, to });
      } else {
        const sums = changes(to, from).flatMap((change) => [...reachable].map((cents) => cents + change));
        sums.forEach((cents) => reachable.add(cents));
      }
      if (endsAfter?.(to)) break;
    }
    return steps;
  });
}

const ADJUSTING: Rules = {
  // A sum whose label is unknown still stands right above its tax.
  startsAt: ({ role }, next) => SUMS.includes(role) || (role === 'item' && next?.role === 'tax'),
  endsAfter: (entry) => plays(entry, 'cash', 'card'),
  changes: (entry, from) => {
    if (entry.role === 'tip' && from.role !== 'subtotal') return [];
    if (entry.role === 'rounding') return [entry.cents, -entry.cents];
    const isUnreadLabel = entry.role === 'item' && (from.role === 'subtotal' || entry.negative);
    return ADJUSTMENTS.includes(entry.role) || isUnreadLabel ? [signed(entry)] : [];
  },
};

const SETTLING: Rules = {
  startsAt: (entry) => plays(entry, ...TOTALS, 'amount'),
  changes: ({ role, cents }) => {
    if (PAYMENTS.includes(role)) return [-cents];
    return role === 'aside' || role === 'change' || role === 'tip' ? [cents] : [];
  },
};

/** Order pages print a total under each item. Those add up to a later sum, which is then the one to go by. */
function stepsFromItemTotals(entries: readonly Entry[]): Step[] {
  const parts: Entry[] = [];
  let running = 0;
  for (const entry of entries.filter(({ endsLine }) => endsLine)) {
    const isTotal = plays(entry, ...TOTALS);
    if (parts.length > 1 && entry.cents === running && (isTotal || entry.role === 'subtotal'))
      return parts.map((from) => ({ from, to: entry }));
    if (isTotal) parts.push(entry);
    if (isTotal || (parts.length > 1 && plays(entry, 'shipping', 'discount', 'fee')))
      running += signed(entry);
  }
  return [];
}

/** By way of tax, discounts, shipping and rounding: the later sum is nearer the total. */
export function adjustments(entries: readonly Entry[]): Step[] {
  return [...stepsFromItemTotals(entries), ...stepsBy(ADJUSTING, entries)];
}

/** By way of a down payment, a tip, an old debt or drawn cash: the earlier sum is the total. */
export function settlements(entries: readonly Entry[]): Step[] {
  return stepsBy(SETTLING, entries).filter(({ to }) => to.role !== 'change');
}
