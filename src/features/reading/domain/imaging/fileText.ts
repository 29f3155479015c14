import type { PdfFile } from '@/src/infrastructure/pdf/PdfFile';

import type { PageSource } from '../TextReader';
import type { Engines } from './Engines';
import { qualityOf } from './layerQuality';
import { NO_TEXT } from './placement';
import type { PlacedText } from './placement';
import { placeTextLayer } from './textLayer';

export interface PageText {
  placed: PlacedText;
  /** `layer` means that OCR has not seen the page. One that is `failed` or `due` is read at the next call. */
  state: 'layer' | 'seen' | 'failed' | 'due';
  fault?: unknown;
}

export interface FileText {
  pages: PageText[];
  embeddedXml?: string[];
  /** What `firstPageAsSeen` gave, once it has been asked. */
  asSeen?: PlacedText | null;
}

interface Watch {
  /** Called as a page of the file starts, counted from 0. */
  onPage: (page: number) => void;
  signal?: AbortSignal;
}

/** About 200 dpi on A4, and more than that on a slip. */
const OCR_SCALE = { pixels: 4_000_000 };

const DUE: PageText = { placed: NO_TEXT, state: 'due' };

export const isRead = ({ state }: PageText): boolean => state === 'layer' || state === 'seen';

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

/** An engine that is cancelled throws, which is no fault of the page. */
function unfinished(fault: unknown, signal?: AbortSignal, placed = NO_TEXT): PageText {
  return signal?.aborted ? DUE : { placed, state: 'failed', fault };
}

function lengthOf({ blocks }: PlacedText): number {
  return blocks.reduce((length, { text }) => length + text.length, 0);
}

async function pdfPageText<Picture>(
  engines: Engines<Picture>,
  pdf: PdfFile<Picture>,
  page: number,
  signal?: AbortSignal,
): Promise<PageText> {
  let placed = NO_TEXT;
  try {
    const layer = await pdf.textLayer(page);
    const quality = qualityOf(layer);
    placed = placeTextLayer(layer);
    if (quality === 'good' || (quality === 'thin' && !(await pdf.hasArtwork(page)))) {
      return { placed, state: 'layer' };
    }
    const recognised = await engines.recognisePicture(await pdf.draw(page, OCR_SCALE), signal);
    const isBetter = quality === 'unusable' || lengthOf(recognised) > 1.2 * lengthOf(placed);
    return { placed: isBetter ? recognised : placed, state: 'seen' };
  } catch (fault) {
    return unfinished(fault, signal, placed);
  }
}

async function pdfText<Picture>(
  engines: Engines<Picture>,
  pdf: PdfFile<Picture>,
  known: FileText,
  { onPage, signal }: Watch,
): Promise<FileText> {
  const pages: PageText[] = [];
  for (let page = 0; page < pdf.pageCount; page++) {
    const before = known.pages[page] ?? DUE;
    const isWanted = !isRead(before) && !signal?.aborted;
    if (isWanted) onPage(page);
    pages.push(isWanted ? await pdfPageText(engines, pdf, page, signal) : before);
  }
  // The page alone is enough to go on.
  return { pages, embeddedXml: known.embeddedXml ?? (await pdf.embeddedXml().catch(() => [])) };
}

/**
 * The positioned text of each page of a PDF or image that is not `known` yet. A page that fails stays empty, so
 * that the others still count. Once the signal is aborted, the rest stay due.
 */
export async function fileTextOf<Picture>(
  engines: Engines<Picture>,
  { kind, localPath, pageCount }: PageSource,
  watch: Watch,
  known: FileText = { pages: Array<PageText>(pageCount).fill(DUE) },
): Promise<FileText> {
  if (known.pages.every(isRead) || watch.signal?.aborted) return known;
  try {
    if (kind === 'pdf')
      return await withPdf(engines, localPath, (pdf) => pdfText(engines, pdf, known, watch));
    watch.onPage(0);
    return { pages: [{ placed: await engines.recogniseFile(localPath, watch.signal), state: 'seen' }] };
  } catch (fault) {
    return {
      ...known,
      pages: known.pages.map((page) => (isRead(page) ? page : unfinished(fault, watch.signal))),
    };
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
