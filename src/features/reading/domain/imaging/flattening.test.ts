import fc from 'fast-check';

import { flatten } from './flattening';
import { shownFrameOf, turned } from './placement';

const IMAGE = { width: 3000, height: 3000 };
const LINE_HEIGHT = 24;

/** A slip of 30 rows as a camera sees it: curled, at an angle and turned. */
function photographed({ angle, perspective, curl }) {
  const seen = (x, y) => {
    const depth = 1 + (perspective * x) / 300;
    const point = turned({ x: x / depth, y: (y + curl * (x / 300) ** 2) / depth }, angle);
    return { x: point.x + 1500, y: point.y + 1500 };
  };
  const line = (text, left, right, y) => {
    const [start, end] = [seen(left, y), seen(right, y)];
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    return {
      text,
      centre: seen((left + right) / 2, y),
      angle: Math.atan2(dy, dx),
      width: Math.hypot(dx, dy),
      height: LINE_HEIGHT,
      // The detector measures this on lines that are long enough to show it.
      bend: right - left > 7 * LINE_HEIGHT ? curl / 300 ** 2 : 0,
    };
  };
  return Array.from({ length: 30 }, (_, row) => [
    line(`label ${row}`, -300, 60 * (row % 4) - 120, 36 * (row - 15)),
    line(`amount ${row}`, 170, 300, 36 * (row - 15)),
  ]).flat();
}

test('a label and its amount share a row, however the slip was photographed', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const views = fc.record({ angle: within(Math.PI), perspective: within(0.06), curl: within(25) });
  const rowsHold = fc.property(views, (view) => {
    const { blocks } = flatten(photographed(view), IMAGE);
    const frameOf = (text) => blocks.find((block) => block.text === text).frame;
    for (let row = 0; row < 30; row++) {
      expect(Math.abs(frameOf(`label ${row}`).top - frameOf(`amount ${row}`).top)).toBeLessThan(
        LINE_HEIGHT / 2,
      );
    }
    expect(frameOf('label 0').top).toBeLessThan(frameOf('label 29').top);
  });
  fc.assert(rowsHold, { seed: 1, numRuns: 40 });
});

test.each([0, 1, 2, 3])('a part of a line is found again on a page that needs %i turns', (turns) => {
  const angle = (-turns * Math.PI) / 2;
  const placed = flatten(
    [{ text: 'Total 9,99', centre: { x: 1500, y: 1500 }, angle, width: 600, height: 30 }],
    IMAGE,
  );
  const shown = shownFrameOf({ left: 300, top: 0, width: 300, height: 30 }, placed);
  const middle = turned({ x: 0.05, y: 0 }, angle);
  expect(placed.quarterTurns).toBe(turns);
  expect(shown.left + shown.width / 2).toBeCloseTo(0.5 + middle.x);
  expect(shown.top + shown.height / 2).toBeCloseTo(0.5 + middle.y);
});
