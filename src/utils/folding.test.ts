import { fold } from './folding';

test.each([
  ['  MÜLLER   Straße ', 'muller strasse'],
  ['CŒUR de l’Été', "coeur de l'ete"],
  ['Cafe\u0301', 'cafe'],
  ['GROẞ', 'gross'],
])('%s folds to %s', (text, expected) => {
  expect(fold(text)).toBe(expected);
});
