import type { PdfFile } from '@/src/infrastructure/pdf/PdfFile';

import type { PageSource } from '../TextReader';
import type { Engines } from './Engines';
import { qualityOf } from './layerQuality';
import { NO_TEXT } from './placement';
import type { PlacedText } from './placement';
import { placeTextLayer } from './textLayer';

export interface FileText {
  pages: PlacedText[];
  embeddedXml: string[];
  /** The first page was taken from a text layer, and OCR has not seen it. */
  startsWithLayer: boolean;
  /** What went wrong on the pages that stayed empty for a fault. */
  faults: unknown[];
}

interface Watch {
  onPage: () => void;
  signal?: AbortSignal;
}

/** About 200 dpi on A4, and more than that on a slip. */
const OCR_SCALE = { pixels: 4_000_000 };

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function stopIfAborted(signal?: AbortSignal): void {
  if (signal?.aborted) throw Object.assign(new Error('Reading was cancelled'), { name: 'AbortError' });
}

async function withPdf<Picture, Result>(
  engines: Engines<Picture>,
  path: string,
  task: (pdf: PdfFile<Picture>) => Promise<Result>,
): Promise<Result> {
  const pdf = await engines.openPdf(path);
  try {
    return await task(pdf);
  } finally {
    await pdf.close();
  }
}

function pdfText<Picture>(
  engines: Engines<Picture>,
  path: string,
  { onPage, signal }: Watch,
): Promise<FileText> {
  return withPdf(engines, path, async (pdf) => {
    const text: FileText = { pages: [], embeddedXml: [], startsWithLayer: false, faults: [] };
    for (let page = 0; page < pdf.pageCount; page++) {
      stopIfAborted(signal);
      onPage();
      let placed = NO_TEXT;
      try {
        const layer = await pdf.textLayer(page);
        const quality = qualityOf(layer);
        placed = placeTextLayer(layer);
        if (quality === 'unusable' || (quality === 'thin' && (await pdf.hasArtwork(page)))) {
          const recognised = await engines.recognisePicture(await pdf.draw(page, OCR_SCALE), signal);
          if (quality === 'unusable' || lengthOf(recognised) > 1.2 * lengthOf(placed)) placed = recognised;
        } else if (page === 0) text.startsWithLayer = true;
      } catch (fault) {
        text.faults.push(fault);
      }
      text.pages.push(placed);
    }
    // The page alone is enough to go on.
    text.embeddedXml = await pdf.embeddedXml().catch(() => []);
    return text;
  });
}

function lengthOf({ blocks }: PlacedText): number {
  return blocks.reduce((length, { text }) => length + text.length, 0);
}

/** The positioned text of each page. A page that fails stays empty, so that the others still count. */
export async function fileTextOf<Picture>(
  engines: Engines<Picture>,
  { kind, localPath, pageCount }: PageSource,
  watch: Watch,
): Promise<FileText> {
  const nothing = { embeddedXml: [], startsWithLayer: false, faults: [] };
  try {
    if (kind === 'pdf') return await pdfText(engines, localPath, watch);
    watch.onPage();
    return { ...nothing, pages: [await engines.recogniseFile(localPath, watch.signal)] };
  } catch (fault) {
    return { ...nothing, pages: Array<PlacedText>(pageCount).fill(NO_TEXT), faults: [fault] };
  }
}

/** A PDF's first page by OCR, if it has artwork: a letterhead, or a pasted slip, is in no text layer. */
export function firstPageAsSeen<Picture>(
  engines: Engines<Picture>,
  path: string,
  signal?: AbortSignal,
): Promise<PlacedText | null> {
  return withPdf(engines, path, async (pdf) =>
    (await pdf.hasArtwork(0)) ? engines.recognisePicture(await pdf.draw(0, OCR_SCALE), signal) : null,
  );
}
