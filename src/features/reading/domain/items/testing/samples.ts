import { highest } from '../../statistics';
import type { Sample } from '../../testing/read';
import { ENGLISH_PAGES } from './englishPages';
import { FRENCH_PAGES } from './frenchPages';
import { generatedOrders } from './generatedOrders';
import { GERMAN_PAGES } from './germanPages';
import { MORE_SHOPS } from './moreShops';
import { TABLES } from './tables';
import { TILL_SLIPS } from './tillSlips';

export const ITEM_SAMPLES = [
  ...ENGLISH_PAGES,
  ...GERMAN_PAGES,
  ...FRENCH_PAGES,
  ...TABLES,
  ...MORE_SHOPS,
  ...TILL_SLIPS,
];

/** The same receipts, labelled with their dearest item. */
export const PRODUCT_SAMPLES = ITEM_SAMPLES.map(([name, text, items]): Sample => {
  const [product] = highest(
    items.map((item) => item.split(' = ')),
    ([, price = 0]) => Number(price),
  )!;
  return [name, text, { product }];
});

const GENERATED = 150;

/** What the product's model learns from besides real receipts, of which few are order pages. */
export const trainingSamples = (): Sample[] => [...PRODUCT_SAMPLES, ...generatedOrders(GENERATED)];
