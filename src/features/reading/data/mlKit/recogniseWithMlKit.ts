import TextRecognition from '@react-native-ml-kit/text-recognition';
import type { TextLine } from '@react-native-ml-kit/text-recognition';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageManipulatorContext, ImageRef } from 'expo-image-manipulator';

import { stopIfAborted } from '../../domain/imaging/fileText';
import type { ReadLine } from '../../domain/imaging/flattening';
import { cornersOf } from '../../domain/imaging/placement';
import type { PlacedText, Point } from '../../domain/imaging/placement';
import { readInTiles } from '../../domain/imaging/tiledReading';
import type { Excerpt } from '../../domain/imaging/tiledReading';

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** Clockwise from the text's own top left. Android may leave out the corners, the frame or both. */
function cornersOfLine({ cornerPoints, frame }: TextLine): readonly (Point | undefined)[] {
  if (cornerPoints?.length === 4) return cornerPoints;
  const [topLeft, bottomLeft, topRight, bottomRight] = frame ? cornersOf(frame) : [];
  return [topLeft, topRight, bottomRight, bottomLeft];
}

function readLineOf(line: TextLine): ReadLine[] {
  const [a, b, c, d] = cornersOfLine(line);
  if (!a || !b || !c || !d || distance(a, b) === 0 || distance(a, d) === 0) return [];
  return [
    {
      text: line.text,
      centre: { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 },
      angle: Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x),
      width: (distance(a, b) + distance(d, c)) / 2,
      height: (distance(a, d) + distance(b, c)) / 2,
    },
  ];
}

function render(context: ImageManipulatorContext): Promise<ImageRef> {
  return context.renderAsync().finally(() => context.release());
}

/** ML Kit takes only files. One from the manipulator has no orientation tag, which iOS would turn the frames by. */
async function fileOf(image: ImageRef, { crop, size, quarterTurns }: Excerpt): Promise<File> {
  const context = ImageManipulator.manipulate(image)
    .crop({ originX: crop.left, originY: crop.top, width: crop.width, height: crop.height })
    .resize(size);
  const excerpt = await render(quarterTurns === 0 ? context : context.rotate(90 * quarterTurns));
  try {
    return new File((await excerpt.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 })).uri);
  } finally {
    excerpt.release();
  }
}

export async function recogniseWithMlKit(uri: string, signal?: AbortSignal): Promise<PlacedText> {
  const image = await render(ImageManipulator.manipulate(uri));
  try {
    return await readInTiles({ width: image.width, height: image.height }, async (excerpt) => {
      stopIfAborted(signal);
      const file = await fileOf(image, excerpt);
      const { blocks } = await TextRecognition.recognize(file.uri).finally(() => file.delete());
      return blocks.flatMap(({ lines }) => lines.flatMap(readLineOf));
    });
  } finally {
    image.release();
  }
}
