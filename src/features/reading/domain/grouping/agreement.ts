import { distance } from 'fastest-levenshtein';

import { countRepeatedRows } from '../layout/overlap';
import { foldInPlace } from '../tokens/letters';
import type { FileTraits } from './traits';

/** Each is true or false where both sides say something about it, and undefined otherwise. */
export type Agreement = Record<
  'invoice' | 'order' | 'ticket' | 'amount' | 'total' | 'shop' | 'day' | 'minute' | 'time',
  boolean | undefined
>;

/** A card terminal's clock and the till's. */
const CLOCKS_APART_MINUTES = 5;
const LETTERS_PER_MISREADING = 5;

const isSameShop = (a: string, b: string): boolean =>
  a.includes(b) || b.includes(a) || distance(a, b) <= Math.min(a.length, b.length) / LETTERS_PER_MISREADING;

/** How a file compares with the files of a purchase. */
export function agreementOf(files: readonly FileTraits[], file: FileTraits): Agreement {
  function on<Value>(
    valuesOf: (traits: FileTraits) => Value | Value[] | undefined,
    isSame: (a: Value, b: Value) => boolean = Object.is,
  ): boolean | undefined {
    const among = (some: readonly FileTraits[]): Value[] => some.flatMap((one) => valuesOf(one) ?? []);
    const [known, own] = [among(files), among([file])];
    if (known.length === 0 || own.length === 0) return undefined;
    return known.some((a) => own.some((b) => isSame(a, b)));
  }
  return {
    invoice: on(({ invoice }) => invoice),
    order: on(({ order }) => order),
    ticket: on(({ ticket }) => ticket),
    amount: on(({ amount }) => amount),
    total: on(({ isClosed, amount }) => (isClosed ? amount : undefined)),
    shop: on(({ shop }) => shop, isSameShop),
    day: on(({ days }) => days),
    minute: on(({ times }) => times),
    time: on<number>(
      ({ times }) => times,
      (a, b) => Math.abs(a - b) <= CLOCKS_APART_MINUTES,
    ),
  };
}

/** Whether `below` starts with the rows that `above` ends with. */
export function overlaps(above: FileTraits, below: FileTraits): boolean {
  const rowsOf = ({ rows }: FileTraits): { text: string; folded: string }[] =>
    (rows?.split('\n') ?? []).map((text) => ({ text, folded: foldInPlace(text) }));
  return countRepeatedRows(rowsOf(above), rowsOf(below)) > 0;
}
