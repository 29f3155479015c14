import { toDecimalString } from '@/src/utils/money';

import { extractReceipt } from '../extractReceipt';
import { pagesFromPlainText } from '../plainText';
import { TODAY } from '../testing/read';
import { generatedOrders } from './testing/generatedOrders';
import { ITEM_SAMPLES, PRODUCT_SAMPLES } from './testing/samples';

const read = (text: string) => extractReceipt(pagesFromPlainText(text), { today: TODAY });

it.each(ITEM_SAMPLES)('lists the items of %s', (_, text, expected) => {
  const items = read(text).items.map(({ name, amount }) =>
    amount === null ? name : `${name} = ${toDecimalString(amount)}`,
  );
  expect(items).toEqual(expected);
});

it.each(PRODUCT_SAMPLES)('takes the dearest item of %s for the product', (_, text, { product }) => {
  expect(read(text).fields.product?.value).toBe(product);
});

describe('a serial number', () => {
  const serialsUnder = (detail: string) =>
    read(`Phone Nuvo 8      399.00\n${detail}\nLeather Case       19.00\nTotal             418.00`).items.map(
      ({ serial }) => serial,
    );

  it.each([
    ['S/N: C02XK1ZZJG5H', 'C02XK1ZZJG5H'],
    ['Serial No.: (F4GX20-771)', 'F4GX20-771'],
    ['IMEI 1: 35 693803 564380 9', '35 693803 564380 9'],
    ['Serien-Nr. 4107 8823 0019 · Garantie 24 Monate', '4107 8823 0019'],
    ['Seriennummer(n):\nNV8-004471', 'NV8-004471'],
    ['N° de série : FG340-7719054', 'FG340-7719054'],
  ])('in %j belongs to the item above it', (detail, serial) => {
    expect(serialsUnder(detail)).toEqual([serial, null]);
  });

  it.each(['TSE-Seriennummer: 9D46B70A7706', 'Serial number not recorded', 'Snack 123456'])(
    'is not in %j',
    (detail) => {
      expect(serialsUnder(detail)).toEqual([null, null]);
    },
  );

  it('is no part of the name beside it', () => {
    const [item] = read('Router RX-40 S/N RX4-220918      89.00\nTotal      89.00').items;
    expect(item).toMatchObject({ name: 'Router RX-40', serial: 'RX4-220918' });
  });
});

it('reads the product of nine in ten generated orders that it was not fitted to', () => {
  const orders = generatedOrders(100, 1000);
  const right = orders.filter(([, text, { product }]) =>
    read(text).fields.product?.value.startsWith(String(product).slice(0, 15)),
  );
  expect(right.length).toBeGreaterThanOrEqual(90);
});

it('lists every line of a long slip', () => {
  const lines = Array.from({ length: 60 }, (_, index) => `Teesorte Nummer ${index}      ${index + 1},10`);
  const { items, fields } = read([...lines, 'Summe      1836,00'].join('\n'));
  expect(items).toHaveLength(60);
  expect(fields.product).toMatchObject({ value: 'Teesorte Nummer 59', doubtful: false });
});
