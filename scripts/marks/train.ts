// Trains weights.bin, the layer that finds accents, ß, €, £ and spaces, on lines that it draws itself:
//   npx tsx scripts/marks/train.ts FONT_FOLDER WORD_LIST...
// The present layer saw 32 free fonts (fixed-width, pixel, sans and serif) and Debian's word lists
// wngerman, wfrench and wbritish.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { GlobalFonts } from '@napi-rs/canvas';
import { InferenceSession, Tensor } from 'onnxruntime-web';

import { glyphsOf } from '@/src/features/reading/data/paddle/lineDecoding';
import type { Glyph } from '@/src/features/reading/data/paddle/lineDecoding';
import { MARKS } from '@/src/features/reading/data/paddle/marks';

import { drawLine } from './drawLine';
import type { DrawnLine } from './drawLine';
import { fit } from './fit';
import type { Example } from './fit';
import { between, chance, oneOf } from './random';

const LINES = 9000;
const ROUNDS = 8;
const STEP_WIDTH = 8;

const [fontFolder = '', ...wordLists] = process.argv.slice(2);
const fonts = readdirSync(fontFolder).map((file, index) => {
  GlobalFonts.registerFromPath(join(fontFolder, file), `font${index}`);
  return `font${index}`;
});
const words = wordLists.flatMap((path) => readFileSync(path, 'utf8').match(/^[a-zà-ÿß]{2,10}$/gim) ?? []);
const wordsByLetter = [...'äöüößßééèàâêîôûçë'].map((letter) => words.filter((word) => word.includes(letter)));

function madeUpWord(): string {
  const digits = (most: number): string => String(Math.floor(10 ** between(0, most)));
  const amount = `${digits(3)}${oneOf([',', ',', '.'])}${Math.floor(between(100, 200)).toString().slice(1)}`;
  if (chance(0.15))
    return oneOf([`${amount}€`, `${amount} €`, `${amount} €`, `€${amount}`, `£${amount}`, `£${amount}`]);
  if (chance(0.1)) return amount + oneOf(['', '', ' E', ' C', ' B', ' A', '%', '6', ' EUR']);
  if (chance(0.12))
    return (
      oneOf(['', '$', '#', 'E', 'F', 'B']) + digits(6) + oneOf(['', '.', '/', ':', '-', '.0']) + digits(2)
    );
  if (chance(0.06))
    return oneOf(['à', 'a', '&', '*', 'x', '-', ':', 'de', 'Tel.', 'Nr.', '(€)', 'EUR', 'N°']);
  const word = oneOf(chance(0.45) ? oneOf(wordsByLetter) : words);
  // Tills often print without accents, and the layer must not guess them from the word.
  return chance(0.25) ? word.normalize('NFD').replace(/[\u0300-\u036f]/g, '') : word;
}

function madeUpLine(): string {
  const parts = Array.from({ length: Math.floor(between(1, 4.5)) }, madeUpWord);
  if (chance(0.3)) return parts.join(' ').replace(/[^ß]+/g, (run) => run.toUpperCase());
  return parts
    .map((part) => (chance(0.4) && part[0] !== 'ß' ? part[0]!.toUpperCase() + part.slice(1) : part))
    .join(' ');
}

/** The mark wanted at each step. Steps within a marked character, other than its own, teach nothing. */
function labelsOf({ characters, image }: DrawnLine, glyphs: Glyph[]): (number | null)[] {
  const labels = Array<number | null>(image.width / STEP_WIDTH).fill(0);
  for (const { character, from, to } of characters) {
    const [letter = '', accent] = character.normalize('NFD');
    const mark = (MARKS as readonly string[]).indexOf(accent ?? letter);
    if (mark < 0) continue;
    const middle = (from + to) / 2 / STEP_WIDTH - 0.5;
    const reach = (to - from) / 2 / STEP_WIDTH;
    const isOwn = (glyph: Glyph): boolean =>
      accent ? glyph.character.normalize('NFD')[0]?.toLowerCase() === letter.toLowerCase() : false;
    const [own] = glyphs
      .filter((glyph) => Math.abs(glyph.step - middle) <= reach + 1 && isOwn(glyph))
      .sort((a, b) => Math.abs(a.step - middle) - Math.abs(b.step - middle));
    labels.fill(null, Math.ceil(middle - reach), Math.floor(middle + reach) + 1);
    labels[own?.step ?? Math.round(middle)] = mark;
  }
  return labels;
}

async function main(): Promise<void> {
  const { MARKS_FILE, MARKS_HIDDEN, recogniserWithShapes } = await import('../lib/paddleModels.mjs');
  const { model, alphabet } = recogniserWithShapes();
  const network = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const examples: Example[] = [];
  for (let count = 0; count < LINES; count++) {
    const line = drawLine([madeUpLine(), madeUpLine(), madeUpLine()], fonts);
    const { pixels, width, height } = line.image;
    const x = new Tensor(
      Float32Array.from(pixels, (grey) => grey / 127.5 - 1),
      [1, 1, height, width],
    );
    const { scores, shapes } = await network.run({ x });
    const glyphs = glyphsOf(scores!.data as Float32Array, alphabet);
    const [values, steps] = [shapes!.data as Float32Array, width / STEP_WIDTH];
    labelsOf(line, glyphs).forEach((label, step) => {
      if (label === null || (label === 0 && chance(glyphs.some((glyph) => glyph.step === step) ? 0.2 : 0.5)))
        return;
      // Each shape at the step before, at this one and at the next, as a convolution reads them.
      const input = new Float32Array((3 * values.length) / steps).map((_, at) => {
        const seen = step + (at % 3) - 1;
        return seen < 0 || seen >= steps ? 0 : values[Math.floor(at / 3) * steps + seen]!;
      });
      examples.push({ input, label });
    });
  }
  writeFileSync(MARKS_FILE, fit(examples, MARKS_HIDDEN, MARKS.length, ROUNDS));
}

void main();
