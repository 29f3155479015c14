import { env, InferenceSession, Tensor } from 'onnxruntime-web';

import alphabet from '@/generated/reading/alphabet.json';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { GreyImage } from '../../domain/imaging/greyImage';
import { glyphsOf, readingOf } from './lineDecoding';
import { withMarks } from './marks';
import type { NetworkThread } from './networks';

const inTurn = createSerialQueue();
let detector: InferenceSession;
let recogniser: InferenceSession;

function run(
  network: InferenceSession,
  { pixels, width, height }: GreyImage,
): Promise<InferenceSession.ReturnType> {
  const input = new Float32Array(pixels.length);
  for (let at = 0; at < input.length; at++) input[at] = pixels[at]! / 127.5 - 1;
  return inTurn(() => network.run({ x: new Tensor('float32', input, [1, 1, height, width]) }));
}

/** The networks on ONNX Runtime, as one worker of the browser or of Node runs them. */
export const networkThread: NetworkThread = {
  async load(files) {
    env.wasm.numThreads = 1;
    env.wasm.wasmBinary = files.runtime;
    const options = { logSeverityLevel: 3 } as const;
    detector = await InferenceSession.create(files.detector, options);
    recogniser = await InferenceSession.create(files.recogniser, options);
  },
  async detect(image) {
    const map = (await run(detector, image)).map!.data as Float32Array;
    const pixels = new Uint8Array(map.length);
    for (let at = 0; at < map.length; at++) pixels[at] = map[at]! * 255;
    return { ...image, pixels };
  },
  async recognise(line) {
    const { scores, marks } = await run(recogniser, line);
    const glyphs = glyphsOf(scores!.data as Float32Array, alphabet);
    return readingOf(withMarks(glyphs, marks!.data as Float32Array));
  },
};
