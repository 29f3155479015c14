import { quantile } from '../statistics';
import { outlineOf } from './greyImage';
import type { Patch } from './greyImage';
import { fractionsOf, quarterTurnsFor, turned } from './placement';
import type { PlacedText, Point, Size } from './placement';

/** A line of text as it lies in the image; its angle is the direction of reading. */
export interface ReadLine extends Patch {
  text: string;
  confidence?: number;
}

/** Only a line this many times longer than high tells its direction. */
const LONG_LINE = 3.5;

const SAME_DIRECTION = 0.35;
const MAX_SLANT = 0.6;
const MAX_WITNESSES = 300;
/** How far a line's slope tells, in line heights. */
const REACH = { along: 14, across: 4 };
/** Keeps a few lines close together from bending the whole row. */
const STIFFNESS = 6;

export const isLong = ({ width, height }: Size): boolean => width > LONG_LINE * height;

const longestOf = (lines: readonly Patch[]): Patch[] =>
  [...lines].sort((a, b) => b.width - a.width).slice(0, MAX_WITNESSES);

export const medianOf = (values: readonly number[]): number => quantile(values, 0.5);

/** The direction that most lines share. With `period` π, opposite directions count as one. */
export function mainAngleOf(lines: readonly Patch[], period = 2 * Math.PI): number {
  const voters = lines.some(isLong) ? longestOf(lines.filter(isLong)) : longestOf(lines);
  let best = { angle: 0, votes: 0 };
  for (const { angle } of voters) {
    let [votes, sum] = [0, 0];
    for (const voter of voters) {
      const difference = voter.angle - angle - period * Math.round((voter.angle - angle) / period);
      const weight = Math.abs(difference) < SAME_DIRECTION ? Math.min(voter.width / voter.height, 12) : 0;
      votes += weight;
      sum += weight * difference;
    }
    if (votes > best.votes) best = { angle: angle + sum / votes, votes };
  }
  return best.angle;
}

/**
 * The slope of the rows at any point of a roughly upright page, from the long lines near it.
 * It varies over a page that is curled or seen at an angle.
 */
export function slopeFieldOf(lines: readonly Patch[]): (point: Point) => number {
  const long = longestOf(lines.filter((line) => isLong(line) && Math.cos(line.angle) > Math.cos(MAX_SLANT)));
  const lineHeight = medianOf(long.map(({ height }) => height));
  const witnesses = long.flatMap(({ centre, angle, width, height, bend = 0 }) =>
    [-width / 3, 0, width / 3].map((along) => ({
      x: centre.x + along * Math.cos(angle),
      y: centre.y + along * Math.sin(angle),
      slope: Math.tan(angle) + 2 * bend * along,
      weight: Math.min(width / height, 20) ** 2,
    })),
  );
  // A straight fit along the row carries a curl across the gap between a label and its amount.
  return ({ x, y }) => {
    let [total, sumX, sumSlope, sumXX, sumXSlope] = [0, 0, 0, 0, 0];
    for (const witness of witnesses) {
      const [dx, dy] = [(witness.x - x) / lineHeight, (witness.y - y) / lineHeight];
      const distance = 1 + (dx / REACH.along) ** 2 + (dy / REACH.across) ** 2;
      const weight = witness.weight / (distance * distance * distance);
      total += weight;
      sumX += weight * dx;
      sumSlope += weight * witness.slope;
      sumXX += weight * dx * dx;
      sumXSlope += weight * dx * witness.slope;
    }
    if (total === 0) return 0;
    const [meanX, meanSlope] = [sumX / total, sumSlope / total];
    const change = (sumXSlope / total - meanX * meanSlope) / (sumXX / total - meanX * meanX + STIFFNESS);
    return meanSlope - change * meanX;
  };
}

const STEPS_ALONG_ROW = 6;

/** Gives each line the frame that it would have on the flat, upright page, so that a row shares one height. */
export function flatten(lines: readonly ReadLine[], image: Size): PlacedText {
  const angle = mainAngleOf(lines);
  const upright = lines.map((line) => ({
    ...line,
    centre: turned(line.centre, -angle),
    angle: line.angle - angle,
  }));
  const slopeAt = slopeFieldOf(upright);
  const middle = medianOf(upright.map(({ centre }) => centre.x));
  const frames = upright.map(({ centre, width, height }) => {
    const step = (middle - centre.x) / STEPS_ALONG_ROW;
    let { y } = centre;
    for (let taken = 0.5; taken < STEPS_ALONG_ROW; taken++)
      y += step * slopeAt({ x: centre.x + taken * step, y });
    return { left: centre.x - width / 2, top: y - height / 2, width, height };
  });
  const left = Math.min(...frames.map((frame) => frame.left));
  const top = Math.min(...frames.map((frame) => frame.top));
  const blocks = lines.map((line, index) => {
    const frame = frames[index]!;
    return {
      text: line.text,
      confidence: line.confidence,
      frame: { ...frame, left: frame.left - left, top: frame.top - top },
      shown: fractionsOf(outlineOf(line), image),
    };
  });
  return { blocks: blocks.sort((a, b) => a.frame.top - b.frame.top), quarterTurns: quarterTurnsFor(angle) };
}
