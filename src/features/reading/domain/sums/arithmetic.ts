import type { Cents } from '@/src/utils/money';

import { grouped, sum } from '../statistics';
import { plays, signed, type Entry } from './entries';
import { PAYMENTS, TOTALS } from './roles';

// Each function returns the totals that one kind of sum on the page would give.

/** In percent: those of the countries that the reader knows, past ones included. */
const TAX_RATES = [
  2.1, 2.5, 2.6, 3.7, 3.8, 5, 5.5, 6, 7, 7.7, 8, 8.1, 9, 10, 12, 13, 13.5, 16, 19, 19.6, 20, 21, 23,
];
const MOST_COMPARED = 12;
/** Figures in the head of a slip, such as opening hours, that may be mistaken for its first prices. */
const STRAY_FIGURES = 2;
/** In cents: tills round each line's tax. */
const ROUNDING = 1.2;

const isTaxAt = (rate: number, net: Cents, tax: Cents): boolean =>
  tax > 0 && Math.abs((net * rate) / 100 - tax) < ROUNDING;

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
  const run = new Set<Cents>();
  for (const { role, cents } of entries) {
    if (!PAYMENTS.includes(role) || run.size > MOST_COMPARED) run.clear();
    else if (cents > 0) run.add(cents);
    if (run.size > 1) totals.add(sum([...run]));
  }
  return totals;
}

/** The gross amount of a row of a tax table, which prints any two of net, tax and gross. */
function grossOfRow(row: readonly Entry[]): Cents | undefined {
  if (row.length < 2 || row.length > 6) return undefined;
  const values = row.map(({ cents }) => cents).sort((a, b) => b - a);
  const pairs = values.flatMap((larger, index) =>
    values.slice(index + 1).map((tax) => [larger, tax] as const),
  );
  const whole = pairs.find(
    ([net, tax]) => values.includes(net + tax) && TAX_RATES.some((rate) => isTaxAt(rate, net, tax)),
  );
  if (whole) return whole[0] + whole[1];

  const printedRate = Number(/(\d\d?(?:[.,]\d+)?) ?%/.exec(row[0]!.line.text)?.[1]?.replace(',', '.'));
  const onNet = pairs.find(([net, tax]) => isTaxAt(printedRate, net, tax));
  return onNet ? sum(onNet) : pairs.find(([gross, tax]) => isTaxAt(printedRate, gross - tax, tax))?.[0];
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
    const tax = [sum(taxes), ...taxes].find(
      (cents) => cents > 0 && cents < net / 3 && printed.has(net + cents),
    );
    if (tax === undefined) continue;
    totals.add(net + tax);
    // Where all the rates add up, the gross of a single one is no total.
    if (net === sum(nets)) break;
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

const priceColumn = (entries: readonly Entry[]): Entry[] =>
  entries.filter((entry) => entry.endsLine && entry.cents > 0 && !isUnitPrice(entry));

/** The entries that equal the sum of the lines above them. */
export function sumsOfItems(entries: readonly Entry[]): Entry[] {
  const sums: Entry[] = [];
  /** The sum after each line so far. */
  const running = [0];
  for (const entry of priceColumn(entries)) {
    const isSummary = plays(entry, ...TOTALS, ...PAYMENTS, 'subtotal', 'net', 'gross', 'amount', 'carryOver');
    // An item may equal the one or two before it by chance.
    const fewestLines = isSummary ? 1 : 3;
    const addsUp = (start: Cents, skipped: number): boolean =>
      running.at(-1)! - start === entry.cents &&
      running.length - 1 - skipped >= fewestLines + Math.sign(skipped);
    if (running.slice(0, 1 + STRAY_FIGURES).some(addsUp)) sums.push(entry);
    else if (!isSummary && !plays(entry, 'aside', 'tax', 'change'))
      running.push(running.at(-1)! + signed(entry));
  }
  return sums;
}

/** What the lines since the last subtotal, or else all lines, add up to where the first total stands. */
export function expectedTotal(entries: readonly Entry[]): Cents | undefined {
  const column = priceColumn(entries);
  const end = column.findIndex((entry) => plays(entry, ...TOTALS));
  const start = column.findLastIndex((entry, index) => index < end && plays(entry, 'subtotal', 'net'));
  return end > 0 ? sum(column.slice(Math.max(start, 0), end).map(signed)) : undefined;
}
