import type { Term } from '../languages/Vocabulary';

/** What an amount is to the purchase. `item` also stands for whatever has no telling label. */
export type Role =
  | 'item'
  | Extract<
      Term,
      | 'grandTotal'
      | 'total'
      | 'balance'
      | 'gross'
      | 'amount'
      | 'subtotal'
      | 'net'
      | 'tax'
      | 'discount'
      | 'shipping'
      | 'fee'
      | 'tip'
      | 'rounding'
      | 'cash'
      | 'card'
      | 'paid'
      | 'change'
      | 'prepaid'
      | 'carryOver'
      | 'aside'
    >;

export const TOTALS: readonly Role[] = ['grandTotal', 'total', 'balance'];
export const PAYMENTS: readonly Role[] = ['cash', 'card', 'paid', 'prepaid'];
export const ADJUSTMENTS: readonly Role[] = ['tax', 'discount', 'shipping', 'fee', 'tip', 'rounding'];

const SUMS = new Set<Term>(['grandTotal', 'total', 'subtotal', 'balance', 'amount']);

/** Of several words in a label, the first in this list decides: "Total savings" is a discount. */
const PRECEDENCE: readonly Exclude<Role, 'item'>[] = [
  'aside',
  'carryOver',
  'change',
  'discount',
  'prepaid',
  'rounding',
  'tip',
  'shipping',
  'fee',
  'subtotal',
  'net',
  'gross',
  'tax',
  'cash',
  'card',
  'grandTotal',
  'balance',
  'paid',
  'total',
  'amount',
];

/** `words` are the meanings of a label's phrases, in the order in which they are printed. */
export function roleOf(words: readonly (readonly Term[])[]): Role {
  if (words.length === 0) return 'item';
  const sum = words.findIndex((terms) => terms.some((term) => SUMS.has(term)));
  const qualifier = words.findIndex((terms) => terms.includes('including') || terms.includes('excluding'));

  // "Total incl. VAT" and "Total before tax" are sums of their own; "incl. VAT" alone is the tax.
  if (sum >= 0 && qualifier > sum) {
    const role = roleOf(words.slice(0, qualifier));
    const isTaxIncluded = role === 'tax' && words[sum]!.includes('grandTotal');
    if (role !== 'amount' && !TOTALS.includes(role) && !isTaxIncluded) return role;
    return words[qualifier]!.includes('including') ? 'grandTotal' : 'subtotal';
  }
  const terms = new Set(words.flat());
  const role = PRECEDENCE.find((candidate) => terms.has(candidate)) ?? 'item';
  return role === 'gross' && sum >= 0 ? 'grandTotal' : role;
}
