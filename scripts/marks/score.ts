// Prints how many drawn lines are read exactly, with the marks layer and without, in fonts that it never saw.
import { InferenceSession } from 'onnxruntime-web';

import { glyphsOf, readingOf } from '@/src/features/reading/data/paddle/lineDecoding';
import { withMarks } from '@/src/features/reading/data/paddle/marks';

import { drawLine, tensorOf } from './drawLine';
import { loadFonts, madeUpLine } from './material';
import { startFrom } from './random';

const LINES = 800;

async function main(): Promise<void> {
  const { recogniser } = await import('../lib/paddleModels.mjs');
  const { model, alphabet } = recogniser();
  const network = await InferenceSession.create(model, { intraOpNumThreads: 1 });
  const fonts = loadFonts('scoring');
  startFrom(2);
  const trials = [];
  for (let count = 0; count < LINES; count++) {
    const text = madeUpLine();
    const line = drawLine([madeUpLine(), text, madeUpLine()], fonts);
    const { scores, marks } = await network.run({ x: tensorOf(line) });
    const glyphs = glyphsOf(scores!.data as Float32Array, alphabet);
    trials.push({
      kind: /[^ -~]/.test(text) ? 'with an accent or sign' : 'plain',
      without: readingOf(glyphs).text === text,
      with: readingOf(withMarks(glyphs, marks!.data as Float32Array)).text === text,
    });
  }
  for (const kind of ['with an accent or sign', 'plain']) {
    const some = trials.filter((trial) => trial.kind === kind);
    const share = (way: 'with' | 'without'): string =>
      `${((100 * some.filter((trial) => trial[way]).length) / some.length).toFixed(1)}% ${way} the layer`;
    console.log(`${some.length} lines ${kind}: ${share('without')}, ${share('with')}`);
  }
}

void main();
