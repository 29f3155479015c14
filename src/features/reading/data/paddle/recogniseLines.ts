import { mainAngleOf, medianOf } from '../../domain/imaging/flattening';
import type { ReadLine } from '../../domain/imaging/flattening';
import { cutOut, pyramidOf, stretchContrast } from '../../domain/imaging/greyImage';
import type { GreyImage, Patch } from '../../domain/imaging/greyImage';
import { quarterTurnsFor } from '../../domain/imaging/placement';
import { findLines, upsideDown } from './findLines';
import type { LineReading, Networks } from './networks';

const LINE_HEIGHT = 48;
/** Time grows with a line's width, and the network reads squeezed print as well. */
const SQUEEZE = 0.8;

// A character's width as the network sees it, in pixels.
const CRAMPED_WIDTH = 14;
const STRETCHED_WIDTH = 34;
/** A short line is cheap to read twice, and is mostly an amount. */
const SHORT_LENGTH = 12;
/** A longer line is prose or a signature, and not worth a second reading. */
const MAX_FIELD_LENGTH = 44;

const AMOUNT_OR_DATE = /\d ?[.,/-] ?\d/;
const WORD = /[a-z]{4}/i;
const BEYOND_DOUBT = 0.97;
const SURE = 0.92;
const DOUBTFUL = 0.6;
const MIN_CONFIDENCE = 0.55;
const MAX_LINE_WIDTH = 2400;
const MAX_LINES = 1500;
const MIN_IMAGE_SIDE = 8;
const LINES_TO_TELL_UP = 4;

/** A found line has paper above and below its letters; this share of it is the letters. */
const INK_HEIGHT = 0.8;

type SeenLine = LineReading & { contrast: number };
type LineReader = (line: Patch, widening?: number) => Promise<SeenLine>;

function lineReaderFor(pyramid: readonly GreyImage[], networks: Networks): LineReader {
  return async (line, widening = 1) => {
    const patch = { ...line, width: line.width + 0.2 * line.height };
    const steps = Math.round((LINE_HEIGHT * SQUEEZE * widening * patch.width) / patch.height / 8);
    const image = cutOut(pyramid, patch, {
      width: Math.min(MAX_LINE_WIDTH, 8 * Math.max(2, steps)),
      height: LINE_HEIGHT,
    });
    const contrast = stretchContrast(image, 0.01);
    return { ...(await networks.recognise(image)), contrast };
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

/** Narrow print loses characters when it is squeezed. An amount or date that may have is read again. */
async function readWithCare(line: Patch, read: LineReader): Promise<SeenLine> {
  const first = await read(line);
  const { length } = first.text;
  const characterWidth = (LINE_HEIGHT * SQUEEZE * line.width) / line.height / length;
  const isUnsafe =
    (length <= SHORT_LENGTH && first.weakest < BEYOND_DOUBT) ||
    characterWidth < CRAMPED_WIDTH ||
    characterWidth > STRETCHED_WIDTH ||
    first.weakest < DOUBTFUL;
  if (!isUnsafe || length > MAX_FIELD_LENGTH || !AMOUNT_OR_DATE.test(first.text)) return first;
  const second = await read(line, characterWidth > STRETCHED_WIDTH ? 0.6 : 1.35);
  const worthOf = ({ text, confidence }: LineReading): number =>
    confidence + 0.02 * text.replaceAll(' ', '').length;
  return worthOf(second) >= worthOf(first) ? second : first;
}

/** Print on the back of a slip shows through faintly, and reads as nonsense since it is mirrored. */
function legible<Line extends SeenLine>(lines: readonly Line[]): Line[] {
  const inkContrast = medianOf(
    lines.filter(({ confidence }) => confidence >= SURE).map(({ contrast }) => contrast),
  );
  return lines.filter(
    ({ confidence, contrast }) => confidence >= (contrast < 0.4 * inkContrast ? SURE : MIN_CONFIDENCE),
  );
}

/** Print that is upside down gives few words, and those with doubt. */
function makesSense(lines: readonly SeenLine[]): boolean {
  const worded = lines.filter(({ text }) => WORD.test(text));
  return worded.length >= LINES_TO_TELL_UP && medianOf(worded.map(({ confidence }) => confidence)) >= SURE;
}

async function readAll(lines: readonly Patch[], read: LineReader): Promise<(SeenLine & Patch)[]> {
  // The longest go first, so that the threads finish together.
  const sorted = [...lines].sort((a, b) => b.width / b.height - a.width / a.height).slice(0, MAX_LINES);
  const readings = sorted.map(async (line) => ({
    ...line,
    ...(await readWithCare(line, read)),
    height: INK_HEIGHT * line.height,
  }));
  return Promise.all(readings);
}

/** Reads a photo, scan or screenshot that lies at any angle. */
export async function recogniseLines(image: GreyImage, networks: Networks): Promise<ReadLine[]> {
  if (Math.min(image.width, image.height) < MIN_IMAGE_SIDE) return [];
  const pyramid = pyramidOf(image);
  const read = lineReaderFor(pyramid, networks);
  const found = await findLines(pyramid, networks);
  // Level print is nearly always the right way up, so it is read at once. Sideways, the odds are even.
  const asFound = quarterTurnsFor(mainAngleOf(found)) === 0 ? await readAll(found, read) : undefined;
  if (asFound && makesSense(asFound)) return legible(asFound);
  if (await isUpsideDown(found, read)) return legible(await readAll(found.map(upsideDown), read));
  return legible(asFound ?? (await readAll(found, read)));
}
