import { plusDays, today } from '@/src/utils/calendar';

import { itemFormSchema, receiptFormSchema } from './receiptForm';
import { desk } from './testing/desk';

const parse = (texts) =>
  receiptFormSchema.safeParse({
    ...desk().form.texts,
    merchant: 'Lindner',
    purchaseDate: '2024-03-10',
    ...texts,
  });

const problemsOf = (texts) =>
  Object.fromEntries((parse(texts).error?.issues ?? []).map(({ path, message }) => [path[0], message]));

test.each([
  ['amount', '49,90', 4990],
  ['amount', '49.90', 4990],
  ['amount', '1 234,50', 123450],
  ['amount', '1.234,50 €', 123450],
  ['amount', '0', 0],
  ['amount', '9,999,999.99', 999999999],
  ['amount', '  ', null],
  ['merchant', 'Lind\0ner\u200b', 'Lindner'],
  ['mfrWarrantyMonths', '', 0],
  ['mfrWarrantyMonths', '120', 120],
  ['returnDays', ' 365 ', 365],
  ['purchaseDate', plusDays(today(), 1), plusDays(today(), 1)],
  ['orderUrl', 'shop.example/order?id=1', 'https://shop.example/order?id=1'],
  ['orderUrl', 'Https://shop.example/A', 'https://shop.example/A'],
  ['orderUrl', '', null],
  ['notes', '<b>=1+1</b> 🧾'.repeat(500), '<b>=1+1</b> 🧾'.repeat(500)],
])('%s takes text number %#', (name, text, value) => {
  expect(parse({ [name]: text }).data?.[name]).toBe(value);
});

test.each([
  ['amount', '-1', 'amountRange'],
  ['amount', '10000000', 'amountRange'],
  ['amount', '1.234', 'amountAmbiguous'],
  ['amount', '=1+1', 'amountInvalid'],
  ['currency', '', 'currency'],
  ['currency', 'EUT', 'currency'],
  ['amount', '12abc', 'amountInvalid'],
  ['amount', '€12 USD', 'amountInvalid'],
  ['statutoryMonths', '121', 'count'],
  ['merchant', '\u200b\0', 'nameMissing'],
  ['purchaseDate', '', 'dateMissing'],
  ['purchaseDate', '2024-02-30', 'dateInvalid'],
  ['purchaseDate', '0202-03-10', 'dateInvalid'],
  ['purchaseDate', plusDays(today(), 3), 'dateFuture'],
  ['mfrWarrantyMonths', '121', 'count'],
  ['returnDays', '366', 'count'],
  ['returnDays', '1.5', 'count'],
  ['orderUrl', 'javascript:alert(1)', 'link'],
  ['orderUrl', 'ftp://shop.example', 'link'],
  ['orderUrl', 'https://shop.example/a b', 'link'],
  ['merchant', 'x'.repeat(201), 'tooLong'],
  ['merchant', '  ', 'nameMissing'],
])('%s refuses text number %#', (name, text, problem) => {
  expect(problemsOf({ [name]: text })).toEqual({ [name]: problem });
});

test('a product is enough without a merchant', () => {
  expect(problemsOf({ merchant: '', product: 'Toaster' })).toEqual({});
});

test('all problems are reported at once', () => {
  expect(problemsOf({ merchant: '', purchaseDate: '', amount: 'x' })).toEqual({
    merchant: 'nameMissing',
    purchaseDate: 'dateMissing',
    amount: 'amountInvalid',
  });
});

test('a currency without cents refuses them', () => {
  expect(problemsOf({ currency: 'JPY', amount: '500.50' })).toEqual({ amount: 'amountCents' });
  expect(problemsOf({ currency: 'JPY', amount: '500' })).toEqual({});
});

test('an item needs a name, and its empty fields are null', () => {
  const blank = { name: '', amount: '', serial: '', warrantyMonths: '' };
  expect(itemFormSchema('EUR').safeParse(blank).error.issues).toMatchObject([{ message: 'itemName' }]);
  expect(itemFormSchema('EUR').parse({ ...blank, name: 'Dryer' })).toEqual({
    name: 'Dryer',
    amount: null,
    serial: null,
    warrantyMonths: null,
  });
});
