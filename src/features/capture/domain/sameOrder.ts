import { shopKey } from '@/src/shops/chains';

import type { Draft } from './draft';
import type { FormState } from './form/FormState';

export interface SavedOrder {
  id: string;
  orderNumber: string | null;
  orderUrl: string | null;
  shop: string | null;
}

const SHORTEST_NUMBER = 4;
/** Such a number tells by itself, as it must where a marketplace's seller writes the invoice. */
const LONG_NUMBER = 8;

/** Those that the draft shows, that its invoices print and that its link holds. */
export function orderNumbersOf({ found, orderNumberGuess }: Draft, { texts }: FormState): string[] {
  const printed = found?.invoices.map(({ fields }) => fields.orderNumber?.value) ?? [];
  const numbers = [texts.orderNumber, ...printed, orderNumberGuess].map((number = '') =>
    number.trim().replace(/^#/, ''),
  );
  return [...new Set(numbers)].filter((number) => number.length >= SHORTEST_NUMBER);
}

/** Whether the order of that number, from that shop, is the saved one. A link holds its number even if nobody took it. */
export function isOrderOf(
  { orderNumber, orderUrl, shop }: SavedOrder,
  number: string,
  from: string,
): boolean {
  const words = (text: string): string =>
    ` ${text
      .toLowerCase()
      .replace(/[^a-z\d-]+/g, ' ')
      .trim()} `;
  const isNamed = words(orderNumber ?? '') === words(number) || words(orderUrl ?? '').includes(words(number));
  const [saved, own] = [shopKey(shop ?? ''), shopKey(from)];
  const isSameShop = saved !== '' && own !== '' && (saved.includes(own) || own.includes(saved));
  return isNamed && (isSameShop || number.length >= LONG_NUMBER);
}
