import { generatedTotals } from './testing/generatedTotals';
import { readText } from './testing/read';
import { SAMPLES } from './testing/samples';

it.each(SAMPLES)('reads %s', (_, text, expected) => {
  const read = readText(text);
  expect(Object.fromEntries(Object.keys(expected).map((field) => [field, read[field]]))).toEqual(expected);
});

it('is right about the amount, or marks it, on 99 in 100 generated receipts that no model was fitted to', () => {
  const misleading = generatedTotals(1000, 200).filter(([, text, { amount }]) => {
    const read = readText(text);
    return read.amount !== amount && !read.doubtful.includes('amount');
  });
  expect(misleading.length).toBeLessThanOrEqual(2);
});
