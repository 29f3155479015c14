import { Failure, failureCodeOf } from '@/src/utils/failure';

import type { PdfFile } from './PdfFile';
import { bytesFromBase64, pageRuntime } from './pageRuntime';
import { openPdfFile } from './openPdfFile';
import type { PdfCommands, PdfExchange, PdfReply } from './pdfMessages';
import { PAGE_JPEG_QUALITY } from './PdfPlatform';

function createCommands(): PdfCommands {
  let bytes = new Uint8Array();
  let received = 0;
  let file: PdfFile<HTMLCanvasElement> | undefined;
  const opened = (): PdfFile<HTMLCanvasElement> => {
    if (!file) throw new Failure('pdf-cannot-open');
    return file;
  };
  return {
    async begin(size) {
      await file?.close();
      [file, bytes, received] = [undefined, new Uint8Array(size), 0];
    },
    async append(base64) {
      const chunk = bytesFromBase64(base64);
      bytes.set(chunk, received);
      received += chunk.length;
    },
    async open() {
      file = await openPdfFile(bytes, pageRuntime);
      return file.pageCount;
    },
    textLayer: (page) => opened().textLayer(page),
    hasArtwork: (page) => opened().hasArtwork(page),
    embeddedXml: () => opened().embeddedXml(),
    async draw(page, scale) {
      const canvas = await opened().draw(page, scale);
      const address = canvas.toDataURL('image/jpeg', PAGE_JPEG_QUALITY);
      // Safari keeps a canvas's memory until it is shrunk.
      canvas.width = 0;
      return address.slice(address.indexOf(',') + 1);
    },
  };
}

/** The web view's side: answers one request after another for as long as it lives. */
export async function servePdfRequests(exchange: PdfExchange): Promise<never> {
  const commands = createCommands();
  for (let reply: PdfReply | null = null; ;) {
    const { command, values } = await exchange(reply);
    try {
      reply = { result: await (commands[command] as (...given: unknown[]) => Promise<unknown>)(...values) };
    } catch (error) {
      reply = { failure: failureCodeOf(error) };
    }
  }
}
