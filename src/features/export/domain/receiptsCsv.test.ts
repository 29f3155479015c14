import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { receiptsCsv } from './receiptsCsv';

const receipt = {
  id: 'a',
  purchaseDate: '2024-01-31',
  merchant: 'Müller, Meier & Co.',
  product: 'TV 55"\r\nblack',
  amount: 123450,
  currency: 'EUR',
  category: null,
  orderNumber: '007',
  returnDays: 0,
  statutoryMonths: 1,
  mfrWarrantyMonths: 0,
  archived: true,
};

const readBack = (changes) =>
  parse(receiptsCsv([{ ...receipt, ...changes }]), { bom: true, columns: true })[0];

test('the file has a byte order mark, the header, CRLF and quotes', () => {
  expect(receiptsCsv([receipt])).toBe(
    '\ufeffid,date,merchant,product,amount,currency,category,orderNumber,returnEnd,warrantyEnd,archived\r\n' +
      '"a","2024-01-31","Müller, Meier & Co.","TV 55""\r\nblack","1234.50","EUR",,"007",,"2024-02-29","true"\r\n',
  );
});

test('an unknown amount is empty, and nought is not', () => {
  expect(readBack({ amount: null }).amount).toBe('');
  expect(readBack({ amount: 0 }).amount).toBe('0.00');
});

test.each(['=1+1', '+1', '-1', '@A1', '\t1', ' =1', '=1\n+1'])('%j stays text in a spreadsheet', (text) => {
  const row = readBack({ merchant: text, product: text, category: text, orderNumber: text });
  expect([row.merchant, row.product, row.category, row.orderNumber]).toEqual(Array(4).fill(`'${text}`));
});

test('another CSV reader gets any text back', () => {
  const characters = fc.constantFrom('"', ',', ';', '\r', '\n', ' ', "'", '\\', 'é', '🧾', 'a');
  fc.assert(
    fc.property(fc.string({ unit: characters }), (text) => {
      expect(readBack({ product: `x${text}` }).product).toBe(`x${text}`);
    }),
  );
});
