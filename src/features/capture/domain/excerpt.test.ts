import { fitInto, layOutExcerpt } from './excerpt';

const box = { width: 360, height: 76 };
const image = { width: 2000, height: 3000 };

test.each([0, 1, 2, 3])(
  'a place in any corner lies whole in the strip after %i quarter turns',
  (quarterTurns) => {
    const size = quarterTurns % 2 ? { width: 0.015, height: 0.13 } : { width: 0.2, height: 0.01 };
    for (const [left, top] of [
      [0, 0],
      [0.79, 0],
      [0, 0.79],
      [0.79, 0.79],
    ]) {
      const { highlight } = layOutExcerpt(
        { page: 0, frame: { left, top, ...size }, quarterTurns },
        image,
        box,
      );
      expect(Math.min(highlight.left, highlight.top)).toBeGreaterThan(-0.01);
      expect(highlight.left + highlight.width).toBeLessThan(box.width + 0.01);
      expect(highlight.top + highlight.height).toBeLessThan(box.height + 0.01);
      expect(highlight.height).toBeGreaterThan(12);
    }
  },
);

test('a place on a fitted page is moved by the margin beside the page', () => {
  const spot = { left: 0.5, top: 0.5, width: 0.25, height: 0.1 };
  expect(fitInto(spot, image, { width: 400, height: 300 })).toEqual({
    left: 200,
    top: 150,
    width: 50,
    height: 30,
  });
});
