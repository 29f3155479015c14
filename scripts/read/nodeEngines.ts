import 'core-js/actual/array-buffer/transfer-to-fixed-length';
import 'core-js/actual/promise/with-resolvers';

import { readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname, join } from 'node:path';
import { Worker } from 'node:worker_threads';

import { createCanvas } from '@napi-rs/canvas';
import type { Canvas } from '@napi-rs/canvas';
import { wrap } from 'comlink';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import sharp from 'sharp';

import { MAX_THREADS, poolOf } from '@/src/features/reading/data/paddle/networks';
import type { Networks, NetworkThread } from '@/src/features/reading/data/paddle/networks';
import { recogniseLines } from '@/src/features/reading/data/paddle/recogniseLines';
import { openPdfFile } from '@/src/infrastructure/pdf/openPdfFile';
import type { PdfRuntime } from '@/src/infrastructure/pdf/openPdfFile';
import type { Engines } from '@/src/features/reading/domain/imaging/Engines';
import { flatten } from '@/src/features/reading/domain/imaging/flattening';
import type { ReadLine } from '@/src/features/reading/domain/imaging/flattening';
import { toGrey, workingSizeOf } from '@/src/features/reading/domain/imaging/greyImage';
import type { GreyImage } from '@/src/features/reading/domain/imaging/greyImage';
import type { PlacedText } from '@/src/features/reading/domain/imaging/placement';
import { Failure } from '@/src/utils/failure';

const MODELS = join(__dirname, '../../generated/reading');
const PDFJS = dirname(require.resolve('pdfjs-dist/package.json'));

const workers: Worker[] = [];
let networks: Promise<Networks> | undefined;

async function startNetworks(): Promise<Networks> {
  const bytesOf = async (name: string): Promise<ArrayBuffer> =>
    new Uint8Array(await readFile(join(MODELS, name))).buffer;
  const files = {
    runtime: await bytesOf('runtime.wasm'),
    detector: await bytesOf('detector.onnx'),
    recogniser: await bytesOf('recogniser.onnx'),
  };
  // Node 20 does not pass a TypeScript loader on to a worker.
  const entry = [require.resolve('tsx/cjs'), join(__dirname, 'networksThread.ts')]
    .map((path) => `require(${JSON.stringify(path)});`)
    .join('');
  const threads = Array.from({ length: Math.min(MAX_THREADS, availableParallelism()) }, async () => {
    const worker = new Worker(entry, { eval: true, execArgv: [] });
    workers.push(worker);
    const thread = wrap<NetworkThread>(nodeEndpoint(worker));
    await thread.load(files);
    return thread;
  });
  return poolOf(await Promise.all(threads));
}

/** Ends the OCR threads, which would keep the process alive. */
export async function stopEngines(): Promise<void> {
  await networks;
  networks = undefined;
  await Promise.all(workers.splice(0).map((worker) => worker.terminate()));
}

function refuse(cause: unknown): never {
  throw new Failure('unsupported', { cause });
}

async function decode(path: string): Promise<GreyImage> {
  // A browser, too, shows what there is of a file that was cut short.
  const image = sharp(path, { autoOrient: true, failOn: 'none' });
  const size = workingSizeOf((await image.metadata().catch(refuse)).autoOrient);
  const rgba = await image
    .resize({ ...size, fit: 'fill' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer()
    .catch(refuse);
  return toGrey(rgba, size);
}

export async function linesOn(image: GreyImage): Promise<ReadLine[]> {
  return recogniseLines(image, await (networks ??= startNetworks()));
}

export async function pdfRuntime(): Promise<PdfRuntime<Canvas>> {
  return {
    library: await import('pdfjs-dist/legacy/build/pdf.mjs'),
    options: { wasmUrl: `${PDFJS}/wasm/`, standardFontDataUrl: `${PDFJS}/standard_fonts/` },
    createCanvas: ({ width, height }) => createCanvas(width, height),
  };
}

export function enginesWith(recognise: (image: GreyImage) => Promise<PlacedText>): Engines<Canvas> {
  return {
    openPdf: async (path) => openPdfFile(new Uint8Array(await readFile(path)), await pdfRuntime()),
    recogniseFile: async (path) => recognise(await decode(path)),
    recognisePicture: (canvas) => recognise(toGrey(canvas.data(), canvas)),
  };
}

/** The browser's engines under Node, for files anywhere on this computer. */
export const nodeEngines = enginesWith(async (image) => flatten(await linesOn(image), image));
