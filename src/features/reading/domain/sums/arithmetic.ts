import type { Cents } from '@/src/utils/money';

import { grouped, sum } from '../statistics';
import { plays, signed, type Entry } from './entries';
import { ADJUSTMENTS, PAYMENTS, TOTALS } from './roles';

// Each function returns the totals that one kind of sum on the page would give.

/** In percent: those of the countries that the reader knows, past ones included. */
const TAX_RATES = [
  2.1, 2.5, 2.6, 3.7, 3.8, 5, 5.5, 6, 7, 7.7, 8, 8.1, 9, 10, 12, 13, 13.5, 16, 19, 19.6, 20, 21, 23,
];
const MOST_COMPARED = 12;
const CHAIN_LENGTH = 8;

const isTaxOn = (net: Cents, tax: Cents): boolean =>
  tax > 0 && TAX_RATES.some((rate) => Math.abs((net * rate) / 100 - tax) < 1.2);

function centsOf(entries: readonly Entry[], holds: (entry: Entry) => boolean): Cents[] {
  const values = entries.filter((entry) => entry.cents > 0 && holds(entry)).map(({ cents }) => cents);
  return [...new Set(values)].slice(-MOST_COMPARED);
}

/** What was handed over, less the change. */
export function totalsFromChange(entries: readonly Entry[]): Set<Cents> {
  return new Set(
    entries.flatMap((change, index) => {
      if (change.role !== 'change' || change.cents === 0) return [];
      const before = entries.slice(Math.max(index - 3, 0), index);
      const payments = before.filter(({ role }) => PAYMENTS.includes(role)).map(({ cents }) => cents);
      const handed =
        payments.length > 0 ? [...payments, sum(payments)] : before.slice(-1).map(({ cents }) => cents);
      return handed.map((cents) => cents - change.cents).filter((cents) => cents > 0);
    }),
  );
}

/** Payments in a row, such as a voucher and a card. */
export function totalsFromSplitPayment(entries: readonly Entry[]): Set<Cents> {
  const totals = new Set<Cents>();
  let run: Cents[] = [];
  for (const { role, cents } of entries) {
    if (!PAYMENTS.includes(role)) run = [];
    else if (cents > 0 && !run.includes(cents) && run.push(cents) > 1) totals.add(sum(run));
    if (run.length > CHAIN_LENGTH) run = [];
  }
  return totals;
}

/** The gross amount of a row of a tax table, which prints any two of net, tax and gross. */
function grossOfRow(row: readonly Entry[]): Cents | undefined {
  if (row.length < 2 || row.length > 5) return undefined;
  const values = row.map(({ cents }) => cents).sort((a, b) => b - a);
  const pairs = values.flatMap((larger, index) =>
    values.slice(index + 1).map((tax) => [larger, tax] as const),
  );
  const whole = pairs.find(([net, tax]) => values.includes(net + tax) && isTaxOn(net, tax));
  if (whole) return whole[0] + whole[1];

  const printedRate = Number(/(\d\d?(?:[.,]\d+)?) ?%/.exec(row[0]!.line.text)?.[1]?.replace(',', '.'));
  const fits = (net: Cents, tax: Cents): boolean =>
    tax > 0 && Math.abs((net * printedRate) / 100 - tax) < 1.2;
  const onNet = pairs.find(([net, tax]) => fits(net, tax));
  return onNet ? onNet[0] + onNet[1] : pairs.find(([gross, tax]) => fits(gross - tax, tax))?.[0];
}

/** Net plus tax, from a table with a row for each rate or from labelled lines. */
export function totalsFromTax(entries: readonly Entry[]): Set<Cents> {
  const totals = new Set<Cents>();
  let table: Cents[] = [];
  for (const row of [...grouped(entries, ({ line }) => line).values(), []]) {
    const gross = grossOfRow(row);
    const isSumRow = table.length > 0 && gross === sum(table);
    if (gross !== undefined && !isSumRow) table.push(row.some(({ negative }) => negative) ? -gross : gross);
    else if (table.length > 0) {
      totals.add(sum(table));
      table = [];
    }
  }
  const nets = centsOf(entries, ({ role, endsLine }) => role === 'net' && endsLine);
  const taxes = centsOf(entries, ({ role, endsLine }) => role === 'tax' && endsLine);
  const printed = new Set(entries.map(({ cents }) => cents));
  for (const net of nets.length > 1 ? [sum(nets), ...nets] : nets) {
    const gross = [sum(taxes), ...taxes].find((tax) => tax > 0 && tax < net / 3 && printed.has(net + tax));
    if (gross !== undefined) totals.add(net + gross);
    if (gross !== undefined && net === sum(nets)) break;
  }
  return totals;
}

/** "2 x 0,79" and "1,99 €/kg" explain the price of an item and are none themselves. */
export function isUnitPrice({ line, start, end }: Entry): boolean {
  return (
    /^\W*\d+(?:[.,]\d+)?\s?[a-z.]{0,6}\s?[x×*@à]\s?\W?$/.test(line.folded.slice(0, start)) ||
    /^\s?(?:€|e|eur|euro)? ?(?:\/ ?[a-z1]|[x×] ?\d+\s*$|each|ea\b)/.test(line.folded.slice(end))
  );
}

/** The entries that equal the sum of the lines above them, with or without the first few. */
export function sumsOfItems(entries: readonly Entry[]): Entry[] {
  const sums: Entry[] = [];
  const starts = [0];
  let running = 0;
  let count = 0;
  for (const entry of entries) {
    if (!entry.endsLine || isUnitPrice(entry)) continue;
    const isSummary = plays(entry, ...TOTALS, ...PAYMENTS, 'subtotal', 'net', 'gross', 'amount', 'carryOver');
    const least = isSummary ? 1 : 3;
    if (
      entry.cents > 0 &&
      starts.some(
        (start, skipped) => running - start === entry.cents && count - skipped >= least + Math.sign(skipped),
      )
    ) {
      sums.push(entry);
    } else if (!isSummary && !plays(entry, 'aside', 'tax', 'change')) {
      running += signed(entry);
      if (++count < 3) starts.push(running);
    }
  }
  return sums;
}

/** What the lines since the last subtotal, or else all lines, add up to where the first total stands. */
export function expectedTotal(entries: readonly Entry[]): Cents | undefined {
  const column = entries.filter((entry) => entry.endsLine && !isUnitPrice(entry));
  const above = column.slice(
    0,
    Math.max(
      column.findIndex((entry) => plays(entry, ...TOTALS)),
      0,
    ),
  );
  const start = above.findLastIndex((entry) => plays(entry, 'subtotal', 'net'));
  return above.length > 0 ? sum(above.slice(Math.max(start, 0)).map(signed)) : undefined;
}

export interface Step {
  from: Entry;
  to: Entry;
}

function steps(
  entries: readonly Entry[],
  isStart: (entry: Entry) => boolean,
  changes: (entry: Entry, from: Entry) => Cents[],
): Step[] {
  const column = entries.filter(({ endsLine }) => endsLine);
  return column.flatMap((from, index) => {
    if (from.cents === 0 || !isStart(from)) return [];
    const found: Step[] = [];
    let reachable = [from.cents];
    for (const to of column.slice(index + 1, index + 1 + CHAIN_LENGTH)) {
      const isResult = !ADJUSTMENTS.includes(to.role) || to.role === 'rounding';
      if (isResult && to.cents > 0 && to.cents !== from.cents && reachable.includes(to.cents))
        found.push({ from, to });
      else if (to.cents > 0)
        reachable = [
          ...new Set([
            ...reachable,
            ...changes(to, from).flatMap((change) => reachable.map((cents) => cents + change)),
          ]),
        ];
    }
    return found;
  });
}

/** From a sum to a later one by way of tax, discounts, shipping and rounding: the later one is nearer the total. */
export function adjustments(entries: readonly Entry[]): Step[] {
  return steps(
    entries,
    ({ role }) => TOTALS.includes(role) || role === 'subtotal' || role === 'net' || role === 'amount',
    (entry, from) => {
      if (entry.role === 'tip' && from.role !== 'subtotal') return [];
      if (entry.role === 'rounding') return [entry.cents, -entry.cents];
      const isUnreadLabel = entry.role === 'item' && (from.role === 'subtotal' || entry.negative);
      return ADJUSTMENTS.includes(entry.role) || isUnreadLabel ? [signed(entry)] : [];
    },
  );
}

/** From the total to what is left after a down payment, or paid with a tip, an old debt or drawn cash on top. */
export function settlements(entries: readonly Entry[]): Step[] {
  return steps(
    entries,
    (entry) => plays(entry, ...TOTALS, 'amount'),
    ({ role, cents }) =>
      PAYMENTS.includes(role)
        ? [-cents]
        : role === 'aside' || role === 'change' || role === 'tip'
          ? [cents]
          : [],
  ).filter(({ to }) => to.role !== 'change');
}
