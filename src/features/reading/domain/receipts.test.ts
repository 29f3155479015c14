import { ENGLISH } from './testing/english';
import { FRENCH } from './testing/french';
import { GERMAN } from './testing/german';
import { readText } from './testing/read';

describe.each([
  ['German', GERMAN],
  ['French', FRENCH],
  ['English', ENGLISH],
])('%s receipts', (_, samples) => {
  it.each(samples)('reads %s', (_name, text, expected) => {
    const read = readText(text);
    expect(Object.fromEntries(Object.keys(expected).map((field) => [field, read[field]]))).toEqual(expected);
  });
});
