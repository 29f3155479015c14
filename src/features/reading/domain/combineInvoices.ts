import { shopKey } from '@/src/shops/chains';
import { withoutGaps } from '@/src/utils/withoutGaps';

import { highest, sum } from './statistics';
import type { Finding, FoundFields, Purchase } from './TextReader';

const NOTHING: Purchase = { fields: {}, seller: {}, doubtfulDetails: [], items: [], consumable: false };

const dearestPrice = ({ items, fields }: Purchase): number =>
  Math.max(0, ...items.map(({ amount }) => amount ?? 0)) || (fields.amount?.value ?? 0);

function sumOf(summed: readonly Purchase[], isSafe: boolean): Finding<number> | undefined {
  const totals = summed.flatMap(({ fields }) => fields.amount ?? []);
  const [first] = totals;
  return (
    first && {
      ...first,
      value: sum(totals.map(({ value }) => value)),
      doubtful: !isSafe || totals.some(({ doubtful }) => doubtful),
      runnersUp: totals.length > 1 ? [] : first.runnersUp,
    }
  );
}

/** Whether the invoices are from more than one seller or day, and so may be several purchases. */
export function areMixed(invoices: readonly Purchase[]): boolean {
  const differ = (keys: (string | undefined)[]): boolean => new Set(keys.filter(Boolean)).size > 1;
  return (
    differ(invoices.map(({ fields }) => fields.date?.value)) ||
    differ(invoices.map(({ fields }) => fields.merchant && shopKey(fields.merchant.value))) ||
    differ(invoices.map(({ soldBy }) => soldBy && shopKey(soldBy)))
  );
}

/**
 * Invoices as one receipt: the first one's seller and day, and the product and terms of the one with the dearest
 * item. Those in another currency than the first are left out.
 */
export function combineInvoices(invoices: readonly Purchase[]): Purchase {
  const [first] = invoices;
  if (!first) return NOTHING;
  const currency = invoices.find(({ fields }) => fields.currency)?.fields.currency;
  const summed = invoices.filter(({ fields }) => (fields.currency ?? currency)?.value === currency?.value);
  const main = highest(summed, dearestPrice)!;
  const fields: FoundFields = withoutGaps({
    ...first.fields,
    currency,
    amount: sumOf(summed, summed.length === invoices.length && !areMixed(summed)),
    product: main.fields.product,
    warrantyMonths: main.fields.warrantyMonths,
    returnDays: main.fields.returnDays ?? first.fields.returnDays,
  });
  const { seller, doubtfulDetails, marketplace, soldBy, deliveryDate, language, looksLike } = first;
  return {
    fields,
    seller,
    doubtfulDetails,
    marketplace,
    soldBy,
    deliveryDate,
    language,
    looksLike,
    goods: main.goods,
    items: summed.flatMap(({ items }) => items),
    consumable: summed.every(({ consumable }) => consumable),
  };
}
