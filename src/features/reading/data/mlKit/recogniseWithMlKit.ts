import TextRecognition from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import { stopIfAborted } from '../../domain/imaging/fileText';
import type { PlacedText } from '../../domain/imaging/placement';
import { readInTiles } from '../../domain/imaging/tiledReading';
import type { Excerpt } from '../../domain/imaging/tiledReading';
import { linesOfResult } from './linesOfResult';

const THUMBNAIL = { width: 32, height: 32 };
const BASE_83 = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz#$%*+,-.:;=?@[]^_{|}~';

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** Lends a picture as a file. It has no orientation tag, which iOS would turn ML Kit's frames by. */
async function asFile<Result>(
  context: ImageManipulatorContext,
  format: SaveFormat,
  task: (uri: string) => Promise<Result>,
): Promise<Result> {
  const image = await render(context);
  const { uri } = await image.saveAsync({ format, compress: 0.95 }).finally(() => image.release());
  return task(uri).finally(() => new File(uri).delete());
}

function cutOut(image: ImageRef, { crop, size, quarterTurns }: Excerpt): ImageManipulatorContext {
  const context = ImageManipulator.manipulate(image)
    .crop({ originX: crop.left, originY: crop.top, width: crop.width, height: crop.height })
    .resize(size);
  return quarterTurns === 0 ? context : context.rotate(90 * quarterTurns);
}

/** JavaScript sees no pixels on a phone, but a blurhash holds the mean colour in its third to sixth digit. */
async function brightnessOf(uri: string): Promise<number> {
  // Given an address that fails to load, iOS would never answer.
  const image = await Image.loadAsync(uri);
  const hash = (await Image.generateBlurhashAsync(image, [1, 1]).finally(() => image.release())) ?? '';
  const colour = [...hash.slice(2, 6)].reduce((value, digit) => 83 * value + BASE_83.indexOf(digit), 0);
  return ((colour >> 16) + ((colour >> 8) & 255) + (colour & 255)) / (3 * 255);
}

export async function recogniseWithMlKit(uri: string, signal?: AbortSignal): Promise<PlacedText> {
  // A JPEG would blur a screenshot's letters, and blacken what is transparent.
  const format = uri.endsWith('.png') ? SaveFormat.PNG : SaveFormat.JPEG;
  const image = await render(ImageManipulator.manipulate(uri));
  try {
    const brightness = await asFile(
      ImageManipulator.manipulate(image).resize(THUMBNAIL),
      format,
      brightnessOf,
    );
    return await readInTiles({ width: image.width, height: image.height, brightness }, async (excerpt) => {
      stopIfAborted(signal);
      return asFile(cutOut(image, excerpt), format, async (file) =>
        linesOfResult(await TextRecognition.recognize(file, undefined, excerpt.isNegative)),
      );
    });
  } finally {
    image.release();
  }
}
