import type { Frame } from '../TextReader';
import { flatten, isLong, mainAngleOf, medianOf } from './flattening';
import type { ReadLine } from './flattening';
import { outlineOf } from './greyImage';
import { bottomOf, frameAround, quarterTurnsFor, rightOf, sharedArea, turned } from './placement';
import type { PlacedText, Size } from './placement';

interface View {
  /** Clockwise. */
  quarterTurns: number;
  /** Light and dark are exchanged. */
  isNegative: boolean;
}

/** A part of an image as an engine is shown it: cut out, resized to `size`, then turned. */
export interface Excerpt extends View {
  crop: Frame;
  size: Size;
}

export interface WholeImage extends Size {
  /** The mean, from 0 for black to 1 for white. */
  brightness: number;
}

/** Reads an excerpt, and answers in its pixels. */
type ExcerptReader = (excerpt: Excerpt) => Promise<ReadLine[]>;

// ML Kit wants letters of 16 to 24 pixels, and shrinks a large image itself.
const MAX_SIDE = 2048;
const MIN_LINE_HEIGHT = 22;
const GOOD_LINE_HEIGHT = 32;
const MAX_ENLARGEMENT = 3;
/** An overview of a long slip is tiled as well, before it gets narrower than this. */
const MIN_OVERVIEW_WIDTH = 700;
const TILE_OVERLAP = 240;
const ENOUGH_LETTERS = 40;
/** Below this it may be a screenshot in dark mode, or as well a slip on a dark table. */
const DARK = 0.35;

const WORD = /[a-zà-ÿ]{3,}|\d+[.,]\d\d/gi;

/** How much of what was read looks like words and amounts. */
const worthOf = (lines: readonly ReadLine[]): number =>
  lines.reduce((sum, { text }) => sum + (text.match(WORD)?.join('').length ?? 0), 0);

/** Overlapping tiles down the length of the text, so that no line is cut across. */
function excerptsOf(region: Frame, scale: number, view: View, isTall: boolean): Excerpt[] {
  const length = isTall ? region.height : region.width;
  const overlap = TILE_OVERLAP / scale;
  const count = Math.max(1, Math.ceil((length - overlap) / (MAX_SIDE / scale - overlap) - 1e-6));
  const step = (length - overlap) / count;
  return Array.from({ length: count }, (_, index) => {
    const from = Math.floor(index * step);
    const extent = Math.min(length, Math.ceil((index + 1) * step + overlap)) - from;
    const crop = isTall
      ? { ...region, top: region.top + from, height: extent }
      : { ...region, left: region.left + from, width: extent };
    const size = { width: Math.ceil(crop.width * scale), height: Math.ceil(crop.height * scale) };
    return { crop, size, ...view };
  });
}

function inImage(line: ReadLine, { crop, size, quarterTurns }: Excerpt): ReadLine {
  const seen = quarterTurns % 2 === 0 ? size : { width: size.height, height: size.width };
  const angle = (-quarterTurns * Math.PI) / 2;
  const offset = turned({ x: line.centre.x - seen.width / 2, y: line.centre.y - seen.height / 2 }, angle);
  const shrink = crop.width / size.width;
  return {
    ...line,
    centre: {
      x: crop.left + crop.width * (0.5 + offset.x / size.width),
      y: crop.top + crop.height * (0.5 + offset.y / size.height),
    },
    angle: line.angle + angle,
    width: line.width * shrink,
    height: line.height * shrink,
  };
}

/** Of a line that two tiles saw, keeps the one that lay further from its tile's edge. */
async function readTiles(
  excerpts: readonly Excerpt[],
  read: ExcerptReader,
  isTall: boolean,
): Promise<ReadLine[]> {
  let kept: { line: ReadLine; frame: Frame; clearance: number }[] = [];
  for (const excerpt of excerpts) {
    const { crop } = excerpt;
    const fresh = (await read(excerpt)).map((seen) => {
      const line = inImage(seen, excerpt);
      const frame = frameAround(outlineOf(line));
      const clearance = isTall
        ? Math.min(frame.top - crop.top, bottomOf(crop) - bottomOf(frame))
        : Math.min(frame.left - crop.left, rightOf(crop) - rightOf(frame));
      return { line, frame, clearance };
    });
    const isSame = (a: Frame, b: Frame): boolean =>
      sharedArea(a, b) > 0.6 * Math.min(a.width * a.height, b.width * b.height);
    const added = fresh.filter(
      (a) => !kept.some((b) => isSame(a.frame, b.frame) && b.clearance >= a.clearance),
    );
    kept = [...kept.filter((a) => !added.some((b) => isSame(a.frame, b.frame))), ...added];
  }
  return kept.map(({ line }) => line);
}

function regionAround(lines: readonly ReadLine[], image: Size, lineHeight: number): Frame {
  const text = frameAround(lines.flatMap(outlineOf));
  const margin = (extent: number): number => Math.max(5 * lineHeight, 0.15 * extent);
  const left = Math.floor(Math.max(0, text.left - margin(text.width)));
  const top = Math.floor(Math.max(0, text.top - margin(text.height)));
  const right = Math.ceil(Math.min(image.width, rightOf(text) + margin(text.width)));
  const bottom = Math.ceil(Math.min(image.height, bottomOf(text) + margin(text.height)));
  return { left, top, width: right - left, height: bottom - top };
}

/**
 * Reads an image through an engine that takes whole pictures. An overview finds the text and its direction.
 * Where that is sideways or small, a second look sees it upright, enlarged and in tiles. A dark image is also
 * tried as its negative, which is dark print on light.
 */
export async function readInTiles(image: WholeImage, read: ExcerptReader): Promise<PlacedText> {
  const [short, long] = [Math.min(image.width, image.height), Math.max(image.width, image.height)];
  const whole = { left: 0, top: 0, width: image.width, height: image.height };
  const scale = Math.min(MAX_ENLARGEMENT, Math.max(Math.min(1, MAX_SIDE / long), MIN_OVERVIEW_WIDTH / short));
  const isTall = image.height >= image.width;

  let lines: ReadLine[] = [];
  let seen: View = { quarterTurns: 0, isNegative: false };
  for (const quarterTurns of [0, 1, 3, 2]) {
    for (const isNegative of image.brightness < DARK ? [false, true] : [false]) {
      const view = { quarterTurns, isNegative };
      const found = await readTiles(excerptsOf(whole, scale, view, isTall), read, isTall);
      if (worthOf(found) > worthOf(lines)) [lines, seen] = [found, view];
    }
    if (worthOf(lines) >= ENOUGH_LETTERS) break;
  }
  if (lines.length === 0) return flatten([], image);

  const turns = quarterTurnsFor(mainAngleOf(lines));
  const lineHeight = medianOf(
    (lines.some(isLong) ? lines.filter(isLong) : lines).map(({ height }) => height),
  );
  const region = regionAround(lines, image, lineHeight);
  const isUpright = turns % 2 === 0;
  const closer = Math.min(
    MAX_ENLARGEMENT,
    GOOD_LINE_HEIGHT / lineHeight,
    (1.5 * MAX_SIDE) / (isUpright ? region.width : region.height),
  );
  if (turns !== seen.quarterTurns || (lineHeight * scale < MIN_LINE_HEIGHT && closer > 1.2 * scale)) {
    const view = { ...seen, quarterTurns: turns };
    const again = await readTiles(excerptsOf(region, closer, view, isUpright), read, isUpright);
    if (worthOf(again) >= 0.9 * worthOf(lines)) lines = again;
  }
  return flatten(lines, image);
}
