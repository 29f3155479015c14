import { layOutCrop, layOutExcerpt } from './excerpt';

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

test.each([0, 1, 2, 3])('the print fills a cropped page after %i quarter turns', (quarterTurns) => {
  const frame = { left: 0.3, top: 0.35, width: 0.3, height: 0.2 };
  const { paper, locate } = layOutCrop({ frame, quarterTurns }, image, { width: 330, height: 240 });
  expect(paper.width).toBeCloseTo(330);
  expect(Object.values(locate(frame)).map(Math.round)).toEqual([15, 15, 300, 300]);
});

test('a long slip stays wide enough to read', () => {
  expect(layOutCrop(null, { width: 500, height: 4000 }, { width: 330, height: 240 }).paper).toEqual({
    width: 300,
    height: 2400,
  });
});
