import { LRUCache } from 'lru-cache';

import { removedFiles } from '@/src/infrastructure/files/attachmentFiles';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { pdfHost } from './pdfHost';
import type { PageImageFile } from './PdfPlatform';

const MAX_CACHED_BYTES = 48 * 1024 * 1024;

const pageImages = new LRUCache<string, PageImageFile>({
  maxSize: MAX_CACHED_BYTES,
  sizeCalculation: ({ bytes }) => Math.max(1, bytes),
  dispose: (image) => image.discard(),
});

/** Pages are drawn one at a time, so that one page's pixels are all that is in memory. */
const inTurn = createSerialQueue();
let pagesWaiting = 0;
let held: { localPath: string; pdf: Awaited<ReturnType<typeof pdfHost.open>> } | undefined;

// In turn, so that a page that is still being drawn goes too.
removedFiles.subscribe(() => {
  const gone = new Set(removedFiles.get());
  void inTurn(async () => {
    for (const key of [...pageImages.keys()])
      if (gone.has(key.slice(0, key.indexOf(' ')))) pageImages.delete(key);
  }).catch(console.warn);
});

/** Rejects with the failure `pdf-cannot-open` or `too-many-pages`. */
export async function countPdfPages(localPath: string): Promise<number> {
  const pdf = await pdfHost.open(localPath);
  await pdf.close();
  return pdf.pageCount;
}

async function closeHeld(): Promise<void> {
  const pdf = held?.pdf;
  held = undefined;
  await pdf?.close();
}

/** A file stays open for as long as more pages are waiting. */
async function drawPage(localPath: string, pageIndex: number, width: number): Promise<PageImageFile> {
  if (held?.localPath !== localPath) await closeHeld();
  held ??= { localPath, pdf: await pdfHost.open(localPath) };
  return pdfHost.keep(await held.pdf.draw(pageIndex, { width }));
}

/** The address of an image of one page, `width` pixels wide. */
export async function pdfPageImageUri(localPath: string, pageIndex: number, width: number): Promise<string> {
  const key = `${localPath} ${pageIndex} ${width}`;
  const cached = pageImages.get(key);
  if (cached) return cached.uri;
  pagesWaiting++;
  return inTurn(async () => {
    try {
      const image = pageImages.get(key) ?? (await drawPage(localPath, pageIndex, width));
      pageImages.set(key, image);
      return image.uri;
    } finally {
      if (--pagesWaiting === 0) await closeHeld();
    }
  });
}
