import fc from 'fast-check';

import { bitsOf, gramsOf } from './grams';
import { keyOfSpellings, patternsOf, spellingsOf, wordsOf } from './keys';

const text = fc.string({ unit: fc.constantFrom(...'abeuüÖß019 -.éяЖ牛𠮷'), maxLength: 24 });

test('the grams never rule out a text that matches, and the start of a line always matches', () => {
  fc.assert(
    fc.property(text, fc.nat(24), fc.nat(8), (line, from, length) => {
      const words = wordsOf([...line].slice(from, from + length).join(''));
      if (words.length === 0) return;
      const spellings = spellingsOf(line);
      const matches = new RegExp(patternsOf(words).join('|'), 'u').test(keyOfSpellings(spellings));
      const grams = gramsOf(spellings);
      if (from === 0) expect(matches).toBe(true);
      if (matches)
        expect(bitsOf(words).filter(({ place, mask }) => !(grams.charCodeAt(place) & mask))).toEqual([]);
    }),
    { numRuns: 3000 },
  );
});
