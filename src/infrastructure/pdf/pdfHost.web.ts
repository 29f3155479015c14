import workerScript from '@/generated/reading/pdf.worker';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { assetAddress } from '@/src/infrastructure/files/assetAddress';
import { downloadScript } from '@/src/infrastructure/files/workerScripts';
import { Failure } from '@/src/utils/failure';

import { openPdfFile } from './openPdfFile';
import type { PdfRuntime } from './openPdfFile';
import { PAGE_JPEG_QUALITY } from './PdfPlatform';
import type { PdfPlatform } from './PdfPlatform';

let loading: Promise<PdfRuntime<HTMLCanvasElement>> | undefined;

/** pdf.js is a bundle of its own, which is fetched for the first PDF. */
async function loadRuntime(): Promise<PdfRuntime<HTMLCanvasElement>> {
  try {
    const [{ pageRuntime }, script] = await Promise.all([
      import('./pageRuntime'),
      downloadScript(assetAddress(workerScript)),
    ]);
    const worker = pageRuntime.library.PDFWorker.create({ port: new Worker(script), verbosity: 0 });
    return { ...pageRuntime, options: { ...pageRuntime.options, worker } };
  } catch (cause) {
    loading = undefined;
    throw new Failure('reader-unavailable', { cause });
  }
}

export const pdfHost: PdfPlatform<HTMLCanvasElement> = {
  async open(localPath) {
    return openPdfFile(...(await Promise.all([documentFiles.read(localPath), (loading ??= loadRuntime())])));
  },
  async keep(canvas) {
    const blob = await new Promise<Blob | null>((resolve) =>
      canvas.toBlob(resolve, 'image/jpeg', PAGE_JPEG_QUALITY),
    );
    // Safari keeps a canvas's memory until it is shrunk.
    canvas.width = 0;
    if (!blob) throw new Error('The page could not be encoded');
    const uri = URL.createObjectURL(blob);
    return { uri, bytes: blob.size, discard: () => URL.revokeObjectURL(uri) };
  },
};
