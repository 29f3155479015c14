import { transfer, wrap } from 'comlink';
import type { Remote } from 'comlink';

import detector from '@/generated/reading/detector.onnx';
import networksScript from '@/generated/reading/networks.worker';
import pageScript from '@/generated/reading/page.worker';
import recogniser from '@/generated/reading/recogniser.onnx';
import runtime from '@/generated/reading/runtime.wasm';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { stopIfAborted } from '../domain/imaging/fileText';
import type { PlacedText } from '../domain/imaging/placement';
import { assetAddress } from '@/src/infrastructure/files/assetAddress';
import type { OcrPlatform } from './OcrPlatform';
import { Failure } from '@/src/utils/failure';
import { createOnDemand } from '@/src/utils/onDemand';
import type { PageWorker } from './paddle/pageWorker';
import { downloadScript } from '@/src/infrastructure/files/workerScripts';

const IDLE_MS = 120_000;

interface Session {
  ready: Promise<Remote<PageWorker>>;
  /** Rejects once the worker has been stopped or has crashed, since it will not answer then. */
  ended: Promise<never>;
  stop(): void;
}

function startSession(): Session {
  let stop = (): void => undefined;
  const ended = new Promise<never>(
    (_, reject) => (stop = () => reject(new Error('The OCR worker has stopped'))),
  );
  const ready = downloadScript(assetAddress(pageScript)).then(async (script) => {
    const worker = new Worker(script);
    worker.onerror = stop;
    ended.catch(() => {
      worker.terminate();
      URL.revokeObjectURL(script);
    });
    const page = wrap<PageWorker>(worker);
    await page.load({
      script: assetAddress(networksScript),
      runtime: assetAddress(runtime),
      detector: assetAddress(detector),
      recogniser: assetAddress(recogniser),
    });
    return page;
  });
  return { ready, ended, stop };
}

const session = createOnDemand(startSession, ({ stop }) => stop(), IDLE_MS);

function unavailable(cause: unknown): never {
  throw new Failure('reader-unavailable', { cause });
}

/** Cancelling ends the workers at once. After that, or after a fault, the next page gets fresh ones. */
function withWorker<Result>(
  task: (page: Remote<PageWorker>) => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result> {
  return session.use(async ({ ready, ended, stop }) => {
    signal?.addEventListener('abort', stop);
    try {
      return await Promise.race([ready.then(task, unavailable), ended]);
    } catch (error) {
      session.release();
      throw error;
    } finally {
      signal?.removeEventListener('abort', stop);
    }
  });
}

async function recognise(source: ImageBitmapSource, signal?: AbortSignal): Promise<PlacedText> {
  const bitmap = await createImageBitmap(source);
  stopIfAborted(signal);
  return withWorker((page) => page.recognise(transfer(bitmap, [bitmap])), signal);
}

export const ocr: OcrPlatform<HTMLCanvasElement> = {
  recogniseFile: async (localPath, signal) =>
    recognise(new Blob([await documentFiles.read(localPath)]), signal),
  recognisePicture: (canvas, signal) => recognise(canvas, signal).finally(() => (canvas.width = 0)),
  // Reading tries again, and reports what fails.
  warmUp: () => void withWorker(async () => undefined).catch(() => undefined),
};
