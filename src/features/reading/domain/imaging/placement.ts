import type { Frame, TextBlock } from '../TextReader';

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A block in upright coordinates, together with where it lies on the page as shown, in fractions. */
export interface PlacedBlock extends TextBlock {
  shown: Frame;
}

/** What an engine makes of one page. */
export interface PlacedText {
  blocks: PlacedBlock[];
  /** Clockwise quarter turns that make the shown page's text upright. */
  quarterTurns: number;
  /** It comes from a text layer, where no letter is misread. */
  isExact?: boolean;
}

export const NO_TEXT: PlacedText = { blocks: [], quarterTurns: 0 };

export const rightOf = (frame: Frame): number => frame.left + frame.width;
export const bottomOf = (frame: Frame): number => frame.top + frame.height;

export function frameAround(points: readonly Point[]): Frame {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { left, top, width: right - left, height: bottom - top };
}

export function cornersOf(frame: Frame): Point[] {
  return [frame.left, rightOf(frame)].flatMap((x) => [frame.top, bottomOf(frame)].map((y) => ({ x, y })));
}

export function sharedArea(a: Frame, b: Frame): number {
  const width = Math.min(rightOf(a), rightOf(b)) - Math.max(a.left, b.left);
  const height = Math.min(bottomOf(a), bottomOf(b)) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

/** The frame around `points` in fractions of `page`, cut to its edges. */
export function fractionsOf(points: readonly Point[], page: Size): Frame {
  const within = (value: number): number => Math.min(1, Math.max(0, value));
  return frameAround(points.map(({ x, y }) => ({ x: within(x / page.width), y: within(y / page.height) })));
}

/** Turns a point about the origin; with y growing downwards, a positive angle is clockwise. */
export function turned({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The quarter turns that set upright a text which runs at `angle`. */
export function quarterTurnsFor(angle: number): number {
  return ((Math.round(-angle / (Math.PI / 2)) % 4) + 4) % 4;
}

/** Where a frame in upright coordinates lies on the shown page: the parts of the blocks that it covers. */
export function shownFrameOf(frame: Frame, { blocks, quarterTurns }: PlacedText): Frame | null {
  const points = blocks.flatMap(({ frame: own, shown }) => {
    const from = Math.max(0, (frame.left - own.left) / own.width);
    const to = Math.min(1, (rightOf(frame) - own.left) / own.width);
    const middle = own.top + own.height / 2;
    if (!(from < to) || middle < frame.top || middle > bottomOf(frame)) return [];
    const start = quarterTurns === 1 || quarterTurns === 2 ? 1 - to : from;
    return cornersOf(
      quarterTurns % 2 === 0
        ? { ...shown, left: shown.left + start * shown.width, width: (to - from) * shown.width }
        : { ...shown, top: shown.top + start * shown.height, height: (to - from) * shown.height },
    );
  });
  return points.length > 0 ? frameAround(points) : null;
}
