import { bundledFiles, library } from '@/generated/reading/pdfjs';

import type { PdfRuntime } from './openPdfFile';

export function bytesFromBase64(text: string): Uint8Array<ArrayBuffer> {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

/** Hands pdf.js its fonts and image decoders from the bundle, so that it requests nothing. */
class BinaryDataFactory {
  async fetch({ filename }: { filename: string }): Promise<Uint8Array> {
    const file = bundledFiles[filename];
    if (!file) throw new Error(`${filename} is not bundled`);
    return bytesFromBase64(file);
  }
}

/** pdf.js in a web page: the browser's tab, or the phone's hidden web view. */
export const pageRuntime: PdfRuntime<HTMLCanvasElement> = {
  library,
  options: { BinaryDataFactory, useWorkerFetch: false },
  createCanvas: (size) => Object.assign(document.createElement('canvas'), size),
};
