// The phones' own overview, tiling and joining, with the browser's OCR in the place of ML Kit.
import type { CornerPoints, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';
import sharp from 'sharp';
import type { Sharp } from 'sharp';

import { linesOfResult } from '@/src/features/reading/data/mlKit/linesOfResult';
import type { ReadLine } from '@/src/features/reading/domain/imaging/flattening';
import { pointOf } from '@/src/features/reading/domain/imaging/greyImage';
import type { GreyImage } from '@/src/features/reading/domain/imaging/greyImage';
import type { Point } from '@/src/features/reading/domain/imaging/placement';
import { readInTiles } from '@/src/features/reading/domain/imaging/tiledReading';
import type { Excerpt } from '@/src/features/reading/domain/imaging/tiledReading';

import { enginesWith, linesOn } from './nodeEngines';

const opened = ({ pixels, width, height }: GreyImage): Sharp =>
  sharp(pixels, { raw: { width, height, channels: 1 } });

async function pixelsOf(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** What expo-image-manipulator does, down to the JPEG that ML Kit is handed. */
async function cutOut(
  image: GreyImage,
  { crop, size, quarterTurns, isNegative }: Excerpt,
): Promise<GreyImage> {
  const resized = await pixelsOf(
    opened(image)
      .extract(crop)
      .resize({ ...size, fit: 'fill', kernel: 'linear' }),
  );
  const jpeg = await opened(resized)
    .rotate(90 * quarterTurns)
    .jpeg({ quality: 95 })
    .toBuffer();
  return pixelsOf(sharp(jpeg).negate(isNegative));
}

function cornersOf(line: ReadLine): CornerPoints {
  const corner = (along: number, down: number): Point => {
    const { x, y } = pointOf(line, { x: (along * line.width) / 2, y: (down * line.height) / 2 });
    return { x: Math.round(x), y: Math.round(y) };
  };
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

/** As ML Kit answers on iOS: straight lines in whole pixels, with no confidence. */
function asMlKit(lines: readonly ReadLine[]): TextRecognitionResult {
  const blocks = lines.map((line) => {
    const common = { text: line.text, cornerPoints: cornersOf(line), recognizedLanguages: [] };
    return { ...common, lines: [{ ...common, elements: [] }] };
  });
  return { text: lines.map(({ text }) => text).join('\n'), blocks };
}

export const phoneEngines = enginesWith((image) => {
  const brightness = image.pixels.reduce((sum, grey) => sum + grey, 0) / image.pixels.length / 255;
  return readInTiles({ ...image, brightness }, async (excerpt) =>
    linesOfResult(asMlKit(await linesOn(await cutOut(image, excerpt)))),
  );
});
