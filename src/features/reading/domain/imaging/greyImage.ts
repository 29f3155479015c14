import { turned } from './placement';
import type { Point, Size } from './placement';

export interface GreyImage extends Size {
  /** One byte a pixel, row by row. */
  pixels: Uint8Array;
}

/** From RGBA pixels; what is transparent counts as white paper. */
export function toGrey(rgba: Uint8Array | Uint8ClampedArray, { width, height }: Size): GreyImage {
  const pixels = new Uint8Array(width * height);
  for (let to = 0, from = 0; to < pixels.length; to++, from += 4) {
    const grey = (77 * rgba[from]! + 150 * rgba[from + 1]! + 29 * rgba[from + 2]!) >> 8;
    const alpha = rgba[from + 3]!;
    pixels[to] = alpha === 255 ? grey : 255 - ((255 - grey) * alpha) / 255;
  }
  return { pixels, width, height };
}

function halved({ pixels, width, height }: GreyImage): GreyImage {
  const half = { width: width >> 1, height: height >> 1 };
  const result = new Uint8Array(half.width * half.height);
  for (let y = 0, to = 0; y < half.height; y++) {
    for (let x = 0, from = 2 * y * width; x < half.width; x++, from += 2) {
      result[to++] =
        (pixels[from]! + pixels[from + 1]! + pixels[from + width]! + pixels[from + width + 1]!) >> 2;
    }
  }
  return { ...half, pixels: result };
}

/** The image at full size and then halved again and again, so that it can be shrunk without aliasing. */
export function pyramidOf(image: GreyImage): GreyImage[] {
  return Math.min(image.width, image.height) < 32 ? [image] : [image, ...pyramidOf(halved(image))];
}

/** A tilted rectangle of an image, possibly bent like text on a curled slip. */
export interface Patch extends Size {
  centre: Point;
  angle: number;
  /** The middle line lies `bend · along²` below a straight one. */
  bend?: number;
}

/** The image's point that lies `x` along and `y` below the patch's centre. */
export function pointOf({ centre, angle, bend = 0 }: Patch, { x, y }: Point): Point {
  const offset = turned({ x, y: y + bend * x * x }, angle);
  return { x: centre.x + offset.x, y: centre.y + offset.y };
}

export function outlineOf(patch: Patch): Point[] {
  return [-0.5, 0, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => pointOf(patch, { x: along * patch.width, y: across * patch.height })),
  );
}

/** Cuts a patch out, straight and at the given size. Beyond the image its edge repeats. */
export function cutOut(pyramid: readonly GreyImage[], patch: Patch, size: Size): GreyImage {
  const [stepAlong, stepDown] = [patch.width / size.width, patch.height / size.height];
  const level = Math.min(pyramid.length - 1, Math.max(0, Math.floor(Math.log2(stepDown * 1.3))));
  const { pixels, width, height } = pyramid[level]!;
  const shrink = 2 ** -level;
  const down = turned({ x: 0, y: stepDown * shrink }, patch.angle);
  const [tops, lefts] = [new Float32Array(size.width), new Float32Array(size.width)];
  for (let column = 0; column < size.width; column++) {
    const x = (column + 0.5) * stepAlong - patch.width / 2;
    const start = pointOf(patch, { x, y: (stepDown - patch.height) / 2 });
    lefts[column] = start.x * shrink - 0.5;
    tops[column] = start.y * shrink - 0.5;
  }
  const result = new Uint8Array(size.width * size.height);
  for (let row = 0, to = 0; row < size.height; row++) {
    for (let column = 0; column < size.width; column++) {
      const x = Math.max(0, Math.min(width - 1.001, lefts[column]! + row * down.x));
      const y = Math.max(0, Math.min(height - 1.001, tops[column]! + row * down.y));
      const at = (y | 0) * width + (x | 0);
      const across = x - (x | 0);
      const upper = pixels[at]! + (pixels[at + 1]! - pixels[at]!) * across;
      const lower = pixels[at + width]! + (pixels[at + width + 1]! - pixels[at + width]!) * across;
      result[to++] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return { ...size, pixels: result };
}

const MIN_CONTRAST = 48;

/**
 * Spreads the greys from black to white, for faded print and shadows. A share of `spared` pixels at each end
 * may clip. Returns the contrast that there was, from 0 to 1.
 */
export function stretchContrast({ pixels }: GreyImage, spared: number): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) counts[pixels[at]!]!++;
  let [dark, light] = [0, 255];
  for (let seen = counts[0]!; seen < spared * pixels.length;) seen += counts[++dark]!;
  for (let seen = counts[255]!; seen < spared * pixels.length;) seen += counts[--light]!;
  const range = Math.max(MIN_CONTRAST, light - dark);
  const black = Math.max(0, light - range);
  const stretched = Uint8ClampedArray.from(counts, (_, grey) => ((grey - black) * 255) / range);
  for (let at = 0; at < pixels.length; at++) pixels[at] = stretched[pixels[at]!]!;
  return 1 - dark / Math.max(1, light);
}

// Safari's canvases end at 16.7 megapixels, and no print needs more.
const MAX_WORKING_PIXELS = 16_000_000;
const MAX_WORKING_SIDE = 16_000;

/** The size at which an image is held in memory for reading. */
export function workingSizeOf({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    Math.sqrt(MAX_WORKING_PIXELS / (width * height)),
    MAX_WORKING_SIDE / Math.max(width, height),
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
