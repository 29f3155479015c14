import { parseTypedAmount, toDecimalString } from './money';

test.each([
  ['49,90', 4990],
  ['49.90', 4990],
  ['49,9', 4990],
  ['49', 4900],
  [',5', 50],
  ['49,-', 4900],
  ['49€90', 4990],
  ['1 234,50', 123450],
  ['1\u202f234,50\u00a0€', 123450],
  ['1.234,50 €', 123450],
  ['$1,234.50', 123450],
  ['CHF 1’299.00', 129900],
  ['12 Euro', 1200],
  ['1.234.567', 123456700],
  ['1 234', 123400],
  ['-5,00', -500],
])('%s is %i cents', (text, cents) => {
  expect(parseTypedAmount(text)).toEqual({ cents });
});

test.each(['', 'abc', '€', ',', '12,34,56', '1.234.56', '1,2345', '0,125', '1e3', '12 34'])(
  '"%s" is no amount',
  (text) => {
    expect(parseTypedAmount(text)).toEqual({ problem: 'invalid' });
  },
);

test.each(['1.234', '12,500 €'])('"%s" is ambiguous', (text) => {
  expect(parseTypedAmount(text)).toEqual({ problem: 'ambiguous' });
});

test('cents are written with a decimal point', () => {
  expect([0, 5, 4990, 999_999_999].map(toDecimalString)).toEqual(['0.00', '0.05', '49.90', '9999999.99']);
});
