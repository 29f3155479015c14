// Trains weights.bin, the layer that finds accents, ß, €, £ and spaces, on lines that it draws itself:
//   npx tsx scripts/marks/train.ts && npx tsx scripts/marks/score.ts
// material.ts names the fonts and words that it needs.
import { writeFileSync } from 'node:fs';

import { InferenceSession } from 'onnxruntime-web';

import { glyphsOf } from '@/src/features/reading/data/paddle/lineDecoding';
import type { Glyph } from '@/src/features/reading/data/paddle/lineDecoding';
import { MARKS } from '@/src/features/reading/data/paddle/marks';

import { drawLine, tensorOf } from './drawLine';
import type { DrawnLine } from './drawLine';
import { fit } from './fit';
import type { Example } from './fit';
import { loadFonts, madeUpLine } from './material';
import { chance } from './random';

const LINES = 9000;
const ROUNDS = 8;
const STEP_WIDTH = 8;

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
  const fonts = loadFonts('training');
  const examples: Example[] = [];
  for (let count = 0; count < LINES; count++) {
    const line = drawLine([madeUpLine(), madeUpLine(), madeUpLine()], fonts);
    const { scores, shapes } = await network.run({ x: tensorOf(line) });
    const glyphs = glyphsOf(scores!.data as Float32Array, alphabet);
    const [values, steps] = [shapes!.data as Float32Array, line.image.width / STEP_WIDTH];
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
