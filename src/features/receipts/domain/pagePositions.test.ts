import fc from 'fast-check';

import { placePages } from './pagePositions';

const byPlace = (one, other) => one.position - other.position || (one.id < other.id ? -1 : 1);

test('the positions give the new order, whatever the former ones were', () => {
  const former = fc.dictionary(fc.constantFrom(...'abcdef'), fc.nat(3));
  fc.assert(
    fc.property(fc.shuffledSubarray([...'abcdef']), former, (ids, positions) => {
      const placed = placePages(ids, new Map(Object.entries(positions)));
      expect(placed.sort(byPlace).map(({ id }) => id)).toEqual(ids);
    }),
  );
});

test('adding and removing pages moves no other, even two that share a position', () => {
  const former = new Map(Object.entries({ a: 0, b: 1, c: 2, d: 2 }));
  expect(placePages([...'xbycdz'], former).map(({ position }) => position)).toEqual([0, 1, 1.5, 2, 2, 3]);
});
