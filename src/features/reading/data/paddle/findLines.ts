import { isLong, mainAngleOf, medianOf } from '../../domain/imaging/flattening';
import { cutOut, outlineOf, pointOf, stretchContrast } from '../../domain/imaging/greyImage';
import type { GreyImage, Patch } from '../../domain/imaging/greyImage';
import { frameAround, sharedArea, turned } from '../../domain/imaging/placement';
import type { Frame } from '../../domain/TextReader';
import { linesAtAnyAngle, uprightLines } from './lineShapes';
import type { Networks } from './networks';

const GRID = 32;
const PIXELS_PER_BAND = 120_000;
const MAX_BANDS_OF_ONE_PAGE = 4;
const MAX_BAND_PIXELS = 600_000;

/** A glance at this many pixels finds the text; a second, closer one where the first saw little. */
const GLANCES = [250_000, 1_000_000];
const ENOUGH_LINES = 6;

/** The line height, in the detector's pixels, at which it parts lines and words best. */
const BEST_LINE_HEIGHT = 28;
const MAX_CLOSE_LOOKS = 3;
const MIN_PIXELS = 250_000;
const MAX_PIXELS = 3_000_000;
const MAX_ENLARGEMENT = 3;

interface Look {
  shapesOf: (map: GreyImage, pixelWidth: number) => Patch[];
  /** Above 1 the view is squeezed sideways, which saves time and keeps tight lines apart just as well. */
  pixelWidth: number;
}

const GLANCE: Look = { shapesOf: linesAtAnyAngle, pixelWidth: 1 };
const CLOSE_LOOK: Look = { shapesOf: uprightLines, pixelWidth: 1.3 };

const isAligned = (a: Patch, b: Patch): boolean => Math.abs(Math.sin(a.angle - b.angle)) < 0.3;

const onGrid = (length: number): number => Math.max(1, Math.ceil(length / GRID)) * GRID;

/** Runs the detector on overlapping bands, which threads can share and which bound its memory. */
async function mapOf(view: GreyImage, networks: Networks): Promise<GreyImage> {
  const { width, height } = view;
  const count = Math.max(
    Math.min(MAX_BANDS_OF_ONE_PAGE, Math.round((width * height) / PIXELS_PER_BAND), height / (6 * GRID)) | 0,
    Math.ceil((width * height) / MAX_BAND_PIXELS),
  );
  const bandHeight = onGrid(height / count);
  const pixels = new Uint8Array(width * height);
  const bands = Array.from({ length: Math.ceil(height / bandHeight) }, async (_, index) => {
    const [from, to] = [index * bandHeight, Math.min(height, (index + 1) * bandHeight)];
    const [top, bottom] = [Math.max(0, from - GRID), Math.min(height, to + GRID)];
    const band = { width, height: bottom - top, pixels: view.pixels.slice(top * width, bottom * width) };
    const map = await networks.detect(band);
    pixels.set(map.pixels.subarray((from - top) * width, (to - top) * width), from * width);
  });
  await Promise.all(bands);
  return { width, height, pixels };
}

/** The lines in a region, seen at `scale` and returned in the image's own coordinates. */
async function linesIn(
  pyramid: readonly GreyImage[],
  region: Patch,
  scale: number,
  { shapesOf, pixelWidth }: Look,
  networks: Networks,
): Promise<Patch[]> {
  const size = { width: onGrid((region.width * scale) / pixelWidth), height: onGrid(region.height * scale) };
  const view = cutOut(
    pyramid,
    { ...region, width: (size.width * pixelWidth) / scale, height: size.height / scale },
    size,
  );
  stretchContrast(view, 0.003);
  return shapesOf(await mapOf(view, networks), pixelWidth).map(
    ({ centre, angle, width, height, bend = 0 }) => ({
      centre: pointOf(region, {
        x: (centre.x - (size.width * pixelWidth) / 2) / scale,
        y: (centre.y - size.height / 2) / scale,
      }),
      angle: angle + region.angle,
      width: width / scale,
      height: height / scale,
      bend: bend * scale,
    }),
  );
}

function uprightFrameOf(patches: readonly Patch[], angle: number): Frame {
  return frameAround(patches.flatMap(outlineOf).map((point) => turned(point, -angle)));
}

/** The upright region around the lines, with room for those that the glance missed. */
function regionAround(lines: readonly Patch[], whole: Patch, angle: number, lineHeight: number): Patch {
  const [text, image] = [uprightFrameOf(lines, angle), uprightFrameOf([whole], angle)];
  const [beside, above] = [
    Math.max(4 * lineHeight, 0.15 * text.width),
    Math.max(5 * lineHeight, 0.1 * text.height),
  ];
  const left = Math.max(image.left, text.left - beside);
  const top = Math.max(image.top, text.top - above);
  const width = Math.min(image.left + image.width, text.left + text.width + beside) - left;
  const height = Math.min(image.top + image.height, text.top + text.height + above) - top;
  return { centre: turned({ x: left + width / 2, y: top + height / 2 }, angle), angle, width, height };
}

/** Where to look closely, and at what scale, going by the direction and height of `lines`. */
function planFor(
  lines: readonly Patch[],
  seen: readonly Patch[],
  whole: Patch,
): { region: Patch; scale: number } {
  const long = lines.filter(isLong);
  const angle = mainAngleOf(long, Math.PI);
  const rows = long.length > 0 ? long.filter((line) => isAligned(line, { ...whole, angle })) : lines;
  const lineHeight = medianOf(rows.map(({ height }) => height));
  const region = regionAround(seen, whole, angle, lineHeight);
  const scaleFor = (pixels: number): number => Math.sqrt(pixels / (region.width * region.height));
  const wanted = Math.max(scaleFor(MIN_PIXELS), BEST_LINE_HEIGHT / lineHeight);
  return { region, scale: Math.min(MAX_ENLARGEMENT, scaleFor(MAX_PIXELS), wanted) };
}

/** Large lettering, such as a logo, can fall apart or vanish at the scale that suits the rest. */
function largeLinesMissed(glanced: readonly Patch[], found: readonly Patch[], { angle }: Patch): Patch[] {
  const lineHeight = medianOf(found.map(({ height }) => height));
  const frames = found.map((line) => uprightFrameOf([line], angle));
  return glanced.filter((line) => {
    if (line.height < 1.8 * lineHeight) return false;
    const frame = uprightFrameOf([line], angle);
    return (
      frames.reduce((area, other) => area + sharedArea(frame, other), 0) < 0.25 * frame.width * frame.height
    );
  });
}

/** Finds the text lines of an image. They may still be upside down, all alike. */
export async function findLines(pyramid: readonly GreyImage[], networks: Networks): Promise<Patch[]> {
  const { width, height } = pyramid[0]!;
  const whole = { centre: { x: width / 2, y: height / 2 }, angle: 0, width, height };
  let glanced: Patch[] = [];
  for (const pixels of GLANCES) {
    const scale = Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (width * height)));
    glanced = await linesIn(pyramid, whole, scale, GLANCE, networks);
    if (glanced.filter(isLong).length >= ENOUGH_LINES) break;
  }
  if (glanced.length === 0) return [];

  // Print that was sideways, too small or too faint for one look misleads it, and the next look knows better.
  let plan = planFor(glanced, glanced, whole);
  let found = await linesIn(pyramid, plan.region, plan.scale, CLOSE_LOOK, networks);
  for (let look = 1; look < MAX_CLOSE_LOOKS && found.some(isLong); look++) {
    const next = planFor(found, [...glanced, ...found], whole);
    const ranOffTheRegion = next.region.height > 1.07 * plan.region.height;
    if (isAligned(next.region, plan.region) && next.scale < 1.35 * plan.scale && !ranOffTheRegion) break;
    plan = next;
    found = await linesIn(pyramid, plan.region, plan.scale, CLOSE_LOOK, networks);
  }

  const { region } = plan;
  const large = largeLinesMissed(glanced, found, region).filter((line) => isAligned(line, region));
  return [...found, ...large].map((line) =>
    Math.cos(line.angle - region.angle) > 0 ? line : upsideDown(line),
  );
}

export function upsideDown(line: Patch): Patch {
  return { ...line, angle: line.angle + Math.PI, bend: -(line.bend ?? 0) };
}
