import { readingsOf } from './query';

test.each([
  ['49,90', 4990],
  ['49.90', 4990],
  ['49,9', 4990],
  ['€49.90', 4990],
  ['49,90 EUR', 4990],
  ['1 234,50 €', 123450],
  ['1.234,50', 123450],
  ['1.234', 123400],
  ['50', 5000],
  ['CHF 50', 5000],
  ['50,- €', 5000],
  ['RTX 4090', null],
  ['toaster', null],
  ['', null],
])('the query "%s" stands for the amount %s', (query, amount) => {
  const [terms = []] = readingsOf(query);
  expect(terms.length === 1 ? terms[0].amount : null).toBe(amount);
});
