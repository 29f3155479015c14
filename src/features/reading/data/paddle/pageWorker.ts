// The browser's worker that holds a page's pixels and shares its work out to the networks' workers.
import { expose, wrap } from 'comlink';

import { flatten } from '../../domain/imaging/flattening';
import { toGrey, workingSizeOf } from '../../domain/imaging/greyImage';
import type { GreyImage } from '../../domain/imaging/greyImage';
import type { PlacedText } from '../../domain/imaging/placement';
import { download, downloadScript } from '@/src/infrastructure/files/workerScripts';
import { MAX_THREADS, poolOf } from './networks';
import type { Networks, NetworkThread } from './networks';
import { recogniseLines } from './recogniseLines';

export interface PageWorker {
  load(addresses: Record<'script' | 'runtime' | 'detector' | 'recogniser', string>): Promise<void>;
  recognise(bitmap: ImageBitmap): Promise<PlacedText>;
}

function greyOf(bitmap: ImageBitmap): GreyImage {
  const size = workingSizeOf(bitmap);
  const context = new OffscreenCanvas(size.width, size.height).getContext('2d', {
    willReadFrequently: true,
  })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, size.width, size.height);
  bitmap.close();
  return toGrey(context.getImageData(0, 0, size.width, size.height).data, size);
}

let networks: Networks;

expose({
  async load(addresses) {
    const [script, runtime, detector, recogniser] = await Promise.all([
      downloadScript(addresses.script),
      download(addresses.runtime),
      download(addresses.detector),
      download(addresses.recogniser),
    ]);
    const threads = Array.from({ length: Math.min(MAX_THREADS, navigator.hardwareConcurrency) }, async () => {
      const thread = wrap<NetworkThread>(new Worker(script));
      await thread.load({ runtime, detector, recogniser });
      return thread;
    });
    networks = poolOf(await Promise.all(threads));
  },
  async recognise(bitmap) {
    const image = greyOf(bitmap);
    return flatten(await recogniseLines(image, networks), image);
  },
} satisfies PageWorker);
