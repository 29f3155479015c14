import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Directory, File, Paths } from 'expo-file-system';

import { fixtureBytes } from '@/test/support/fixtures';
import { savedImages, unreleased } from '@/test/support/standIns/imageManipulator';

import { turned } from '../../domain/imaging/placement';
import { recogniseWithMlKit } from './recogniseWithMlKit';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

// The blurhashes of plain white and of #121212.
const [LIGHT, DARK] = ['00TSUA', '0025[U'];
let mockBlurhash = LIGHT;
jest.mock('expo-image', () => ({
  Image: { loadAsync: async () => ({ release() {} }), generateBlurhashAsync: async () => mockBlurhash },
}));

/** A file that is a PNG of this size as far as its header goes. */
function imageFile({ width, height }) {
  const bytes = fixtureBytes('screenshot.png');
  new DataView(bytes.buffer).setUint32(16, width);
  new DataView(bytes.buffer).setUint32(20, height);
  const file = new File(Paths.document, 'photo.png');
  file.write(bytes);
  return file.uri;
}

/** Rows of a label and an amount, around the image's centre and turned by `angle`. */
function slipIn(image, { rows, lineHeight, angle = 0 }) {
  const line = (text, row, left, length) => ({
    text,
    corners: [
      [0, 0],
      [length, 0],
      [length, 1],
      [0, 1],
    ].map(([along, down]) => {
      const { x, y } = turned(
        { x: (left + along) * lineHeight, y: (1.5 * (row - rows / 2) + down) * lineHeight },
        angle,
      );
      return { x: x + image.width / 2, y: y + image.height / 2 };
    }),
  });
  return Array.from({ length: rows }, (_, row) => [
    line(`Artikel ${row}`, row, -10, 8),
    line(`${row},99`, row, 7, 3),
  ]).flat();
}

function follow(start, { size, steps }) {
  let [point, { width, height }] = [start, size];
  for (const { crop, resize, rotate } of steps) {
    if (crop) [point, { width, height }] = [{ x: point.x - crop.originX, y: point.y - crop.originY }, crop];
    if (resize) {
      point = { x: (point.x * resize.width) / width, y: (point.y * resize.height) / height };
      ({ width, height } = resize);
    }
    for (let degrees = 0; degrees < (rotate ?? 0); degrees += 90) {
      [point, width, height] = [{ x: height - point.y, y: point.x }, height, width];
    }
  }
  return point;
}

/** Answers in the shape of the native modules: each line in a block of its own, and only what is large enough. */
function show(size, lines, { onlyUpright = false, onlyNegative = false, shape = (line) => line } = {}) {
  TextRecognition.recognize.mockImplementation(async (uri, _script, negative) => {
    if (onlyNegative && !negative) return { text: '', blocks: [] };
    expect(new File(uri).exists).toBe(true);
    const { width, height, steps } = savedImages.get(uri);
    const blocks = lines.flatMap(({ text, corners }) => {
      const points = corners.map((corner) => follow(corner, { size, steps }));
      const [a, b, c, d] = points;
      const isWhole = points.every(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height);
      const letterHeight = Math.hypot(d.x - a.x, d.y - a.y);
      if (letterHeight < 8 || (onlyUpright && b.x - a.x < Math.abs(b.y - a.y))) return [];
      if (!points.some(({ x, y }) => x >= 0 && y >= 0 && x <= width && y <= height)) return [];
      const line = {
        text: isWhole && letterHeight >= 16 ? text : text.replace(/\d/g, '?'),
        frame: { left: a.x, top: a.y, width: c.x - a.x, height: c.y - a.y },
        cornerPoints: points.map(({ x, y }) => ({ x: Math.round(x), y: Math.round(y) })),
        elements: [],
        recognizedLanguages: [],
      };
      return [{ text, lines: [shape(line)], recognizedLanguages: [] }];
    });
    return { text: '', blocks: blocks.reverse() };
  });
  return imageFile(size);
}

function expectRows({ blocks }, rows) {
  expect(blocks).toHaveLength(2 * rows);
  const frameOf = (text) => blocks.find((block) => block.text === text).frame;
  for (let row = 0; row < rows; row++) {
    const [label, amount] = [frameOf(`Artikel ${row}`), frameOf(`${row},99`)];
    expect(Math.abs(label.top - amount.top)).toBeLessThan(label.height / 3);
    expect(amount.left).toBeGreaterThan(label.left);
    if (row > 0) expect(label.top).toBeGreaterThan(frameOf(`Artikel ${row - 1}`).top);
  }
}

const PHOTO = { width: 3024, height: 4032 };

beforeEach(() => {
  TextRecognition.recognize.mockReset();
  mockBlurhash = LIGHT;
});

/** Every reading, whatever its end, leaves no file and no native image behind. */
const recognise = (uri, signal?) =>
  recogniseWithMlKit(uri, signal).finally(() => {
    expect(unreleased.size).toBe(0);
    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

test('reads a good photo in one pass and levels its rows', async () => {
  const uri = show(PHOTO, slipIn(PHOTO, { rows: 20, lineHeight: 70, angle: 0.2 }));
  expectRows(await recognise(uri), 20);
  expect(TextRecognition.recognize).toHaveBeenCalledTimes(1);
});

describe.each([false, true])('an engine that reads only upright text: %s', (onlyUpright) => {
  test.each([1, 2, 3])('sets a photo upright that needs %i quarter turns', async (turns) => {
    const lines = slipIn(PHOTO, { rows: 12, lineHeight: 70, angle: (-turns * Math.PI) / 2 });
    const placed = await recognise(show(PHOTO, lines, { onlyUpright }));
    expectRows(placed, 12);
    expect(placed.quarterTurns).toBe(turns);
    const { shown } = placed.blocks.find(({ text }) => text === lines[0].text);
    expect(shown.left).toBeCloseTo(Math.min(...lines[0].corners.map(({ x }) => x)) / PHOTO.width, 2);
    expect(shown.top).toBeCloseTo(Math.min(...lines[0].corners.map(({ y }) => y)) / PHOTO.height, 2);
  });
});

test.each([
  ['a long slip in tiles, each line once', { width: 900, height: 12_000 }, 200, 36],
  ['a slip that is small in the photo', PHOTO, 30, 22],
  ['a small image', { width: 240, height: 400 }, 20, 10],
])('reads %s', async (_, size, rows, lineHeight) => {
  expectRows(await recognise(show(size, slipIn(size, { rows, lineHeight }))), rows);
  for (const [uri] of TextRecognition.recognize.mock.calls)
    expect(savedImages.get(uri).height).toBeLessThan(2060);
});

test('takes the frame where Android gives no corners, and drops a line that has neither', async () => {
  const lines = slipIn(PHOTO, { rows: 10, lineHeight: 70 });
  const shape = ({ cornerPoints, frame, ...line }) => (line.text === 'stray' ? line : { ...line, frame });
  expectRows(await recognise(show(PHOTO, [...lines, { ...lines[0], text: 'stray' }], { shape })), 10);
});

test.each([true, false])('reads a dark image, whose print is light: %s', async (onlyNegative) => {
  mockBlurhash = DARK;
  const lines = slipIn(PHOTO, { rows: 10, lineHeight: 70 });
  expectRows(await recognise(show(PHOTO, lines, { onlyNegative })), 10);
  expect(TextRecognition.recognize.mock.calls.map(([, , negative]) => negative)).toEqual([false, true]);
});

test.each([
  [0.71, 0.71],
  [0, undefined],
  [undefined, undefined],
])('takes a reported confidence of %s as %s', async (reported, confidence) => {
  const shape = (line) => ({ ...line, confidence: reported });
  const { blocks } = await recognise(show(PHOTO, slipIn(PHOTO, { rows: 30, lineHeight: 22 }), { shape }));
  expect(new Set(blocks.map((block) => block.confidence))).toEqual(new Set([confidence]));
});

test('finds nothing on a blank page', async () => {
  expect((await recognise(show(PHOTO, []))).blocks).toEqual([]);
});

test('cleans up when ML Kit fails or reading is cancelled', async () => {
  const uri = imageFile(PHOTO);
  TextRecognition.recognize.mockRejectedValueOnce(new Error('Text recognition failed'));
  await expect(recognise(uri)).rejects.toThrow('Text recognition failed');

  const controller = new AbortController();
  TextRecognition.recognize.mockImplementation(async () => (controller.abort(), { text: '', blocks: [] }));
  await expect(recognise(uri, controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
  expect(TextRecognition.recognize).toHaveBeenCalledTimes(2);
});
