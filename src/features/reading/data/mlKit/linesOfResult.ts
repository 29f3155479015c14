import type { TextLine, TextRecognitionResult } from '@react-native-ml-kit/text-recognition';

import type { ReadLine } from '../../domain/imaging/flattening';
import { cornersOf } from '../../domain/imaging/placement';
import type { Point } from '../../domain/imaging/placement';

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
      // iOS reports none, and Android reports 0 where it has none.
      confidence: line.confidence || undefined,
      centre: { x: (a.x + b.x + c.x + d.x) / 4, y: (a.y + b.y + c.y + d.y) / 4 },
      angle: Math.atan2(b.y - a.y + c.y - d.y, b.x - a.x + c.x - d.x),
      width: (distance(a, b) + distance(d, c)) / 2,
      height: (distance(a, d) + distance(b, c)) / 2,
    },
  ];
}

export function linesOfResult({ blocks }: TextRecognitionResult): ReadLine[] {
  return blocks.flatMap(({ lines }) => lines.flatMap(readLineOf));
}
