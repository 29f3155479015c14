import { readText } from './testing/read';
import { SAMPLES } from './testing/samples';

it.each(SAMPLES)('reads %s', (_, text, expected) => {
  const read = readText(text);
  expect(Object.fromEntries(Object.keys(expected).map((field) => [field, read[field]]))).toEqual(expected);
});
