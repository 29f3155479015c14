import { isLong, slopeFieldOf } from '../../domain/imaging/flattening';
import type { GreyImage, Patch } from '../../domain/imaging/greyImage';
import { pointOf } from '../../domain/imaging/greyImage';
import type { Point } from '../../domain/imaging/placement';

// On the detector's scale from 0 to 255.
const PART_OF_LINE = 64;
const MIN_MEAN_CERTAINTY = 110;
const MIN_AREA = 12;

/** The detector marks only a line's core; this grows it back to the line. */
const GROWTH = 1.6;
const BENDABLE = 7;

interface Spot {
  xs: number[];
  ys: number[];
  area: number;
  centre: Point;
}

function spotsIn({ pixels, width }: GreyImage, pixelWidth: number): Spot[] {
  const left = pixels.slice();
  const spots: Spot[] = [];
  for (let start = 0; start < left.length; start++) {
    if (left[start]! < PART_OF_LINE) continue;
    const [xs, ys, queue]: [number[], number[], number[]] = [[], [], []];
    const visit = (at: number): void => {
      if (!(left[at]! >= PART_OF_LINE)) return;
      left[at] = 0;
      queue.push(at);
    };
    let [certainty, sumX, sumY] = [0, 0, 0];
    visit(start);
    for (const at of queue) {
      const x = at % width;
      const y = (at - x) / width;
      xs.push((x + 0.5) * pixelWidth);
      ys.push(y + 0.5);
      sumX += (x + 0.5) * pixelWidth;
      sumY += y + 0.5;
      certainty += pixels[at]!;
      if (x > 0) visit(at - 1);
      if (x < width - 1) visit(at + 1);
      visit(at - width);
      visit(at + width);
    }
    if (xs.length >= MIN_AREA && certainty / xs.length >= MIN_MEAN_CERTAINTY) {
      spots.push({
        xs,
        ys,
        area: xs.length * pixelWidth,
        centre: { x: sumX / xs.length, y: sumY / xs.length },
      });
    }
  }
  return spots;
}

function axisOf({ xs, ys, centre }: Spot): number {
  let [spread, skew] = [0, 0];
  xs.forEach((x, index) => {
    const [dx, dy] = [x - centre.x, ys[index]! - centre.y];
    spread += dx * dx - dy * dy;
    skew += 2 * dx * dy;
  });
  return Math.atan2(skew, spread) / 2;
}

const least = (values: number[]): number => values.reduce((a, b) => Math.min(a, b));
const most = (values: number[]): number => values.reduce((a, b) => Math.max(a, b));
const mean = (values: number[]): number => values.reduce((a, b) => a + b) / values.length;

/** The line that runs through a spot at `angle`, following its curve where it is long enough to show one. */
function lineThrough({ xs, ys, area, centre }: Spot, angle: number): Patch {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = xs.map((x, index) => (x - centre.x) * cos + (ys[index]! - centre.y) * sin);
  const across = xs.map((x, index) => (ys[index]! - centre.y) * cos - (x - centre.x) * sin);
  const length = most(along) - least(along) + 1;
  const middle = (most(along) + least(along)) / 2;
  const squares = along.map((x) => (x - middle) ** 2);
  const meanSquare = mean(squares);
  const bend =
    length ** 2 > BENDABLE * 2 * area
      ? mean(squares.map((square, index) => (square - meanSquare) * across[index]!)) /
        mean(squares.map((square) => (square - meanSquare) ** 2))
      : 0;
  const offsets = across.map((y, index) => y - bend * squares[index]!);
  const thickness = Math.min(most(offsets) - least(offsets) + 1, (1.2 * area) / length);
  const margin = (GROWTH * length * thickness) / (length + thickness);
  const size = { width: length + margin, height: thickness + margin };
  return {
    ...size,
    angle,
    bend,
    centre: pointOf({ ...size, centre, angle }, { x: middle, y: mean(offsets) }),
  };
}

/** The lines on the detector's map, each along its own axis. */
export function linesAtAnyAngle(map: GreyImage, pixelWidth: number): Patch[] {
  return spotsIn(map, pixelWidth).map((spot) => lineThrough(spot, axisOf(spot)));
}

/** The lines of a roughly upright page. A short one, whose own axis says little, runs as its neighbours do. */
export function uprightLines(map: GreyImage, pixelWidth: number): Patch[] {
  const spots = spotsIn(map, pixelWidth);
  const lines = spots.map((spot) => lineThrough(spot, axisOf(spot)));
  const slopeAt = slopeFieldOf(lines);
  return lines.map((line, index) =>
    isLong(line) ? line : lineThrough(spots[index]!, Math.atan(slopeAt(line.centre))),
  );
}
