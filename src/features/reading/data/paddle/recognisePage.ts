import { flatten } from '../../domain/imaging/flattening';
import { cutOut, pyramidOf, stretchContrast } from '../../domain/imaging/greyImage';
import type { GreyImage, Patch } from '../../domain/imaging/greyImage';
import { NO_TEXT } from '../../domain/imaging/placement';
import type { PlacedText } from '../../domain/imaging/placement';
import { findLines, upsideDown } from './findLines';
import type { LineReading, Networks } from './networks';

const LINE_HEIGHT = 48;
/** Time grows with a line's width, and the network reads squeezed print as well. */
const SQUEEZE = 0.8;

const MIN_CONFIDENCE = 0.55;
const MAX_LINE_WIDTH = 2400;
const MAX_LINES = 1500;
const MIN_IMAGE_SIDE = 8;
const LINES_TO_TELL_UP = 4;

/** A found line has paper above and below its letters; this share of it is the letters. */
const INK_HEIGHT = 0.8;

type LineReader = (line: Patch) => Promise<LineReading>;

function lineReaderFor(pyramid: readonly GreyImage[], networks: Networks): LineReader {
  return (line) => {
    const patch = { ...line, width: line.width + 0.2 * line.height };
    const steps = Math.round((LINE_HEIGHT * SQUEEZE * patch.width) / patch.height / 8);
    const image = cutOut(pyramid, patch, {
      width: Math.min(MAX_LINE_WIDTH, 8 * Math.max(2, steps)),
      height: LINE_HEIGHT,
    });
    stretchContrast(image, 0.01);
    return networks.recognise(image);
  };
}

/** Reads the middle of a few lines both ways up, and sees which way makes more sense. */
async function isUpsideDown(lines: readonly Patch[], read: LineReader): Promise<boolean> {
  const long = lines.filter(({ width, height }) => width > 5 * height);
  const pool = long.length >= LINES_TO_TELL_UP ? long : lines;
  let lead = 0;
  for (let round = 0; round < 3 && Math.abs(lead) < 0.6; round++) {
    const every = Math.ceil(pool.length / LINES_TO_TELL_UP);
    const samples = pool.filter((_, index) => index % every === round);
    const leads = samples.map(async (line) => {
      const middle = { ...line, width: Math.min(line.width, 6 * line.height) };
      const [asIs, turned] = await Promise.all([read(middle), read(upsideDown(middle))]);
      return turned.confidence - asIs.confidence;
    });
    for (const value of await Promise.all(leads)) lead += value;
  }
  return lead > 0;
}

/** Reads a photo, scan or screenshot that lies at any angle. */
export async function recognisePage(image: GreyImage, networks: Networks): Promise<PlacedText> {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) return NO_TEXT;
  const pyramid = pyramidOf(image);
  const read = lineReaderFor(pyramid, networks);
  const found = await findLines(pyramid, networks);
  const lines = ((await isUpsideDown(found, read)) ? found.map(upsideDown) : found)
    // The longest go first, so that the threads finish together.
    .sort((a, b) => b.width / b.height - a.width / a.height)
    .slice(0, MAX_LINES);
  const readings = await Promise.all(
    lines.map(async (line) => ({ ...line, ...(await read(line)), height: INK_HEIGHT * line.height })),
  );
  return flatten(
    readings.filter(({ text, confidence }) => text !== '' && confidence >= MIN_CONFIDENCE),
    image,
  );
}
