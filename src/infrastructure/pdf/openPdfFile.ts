import type * as PdfJs from 'pdfjs-dist';
import type { DocumentInitParameters, TextContent } from 'pdfjs-dist/types/src/display/api';

import { Failure } from '@/src/utils/failure';
import { MAX_FILE_BYTES, MAX_PAGES, MAX_PIXELS } from '@/src/utils/limits';
import { createSerialQueue } from '@/src/utils/serialQueue';

import type { PageScale, PdfFile, TextLayer, TextRun } from './PdfFile';
import { drawUnprinted, typedValuesOf } from './typedValues';

type Library = Pick<typeof PdfJs, 'getDocument' | 'OPS' | 'PDFWorker' | 'Util'>;

/** How a platform provides pdf.js. It is passed in, since each loads it in its own way. */
export interface PdfRuntime<Canvas> {
  library: Library;
  options: DocumentInitParameters;
  createCanvas(size: { width: number; height: number }): Canvas;
}

// Safari draws nothing on a canvas of more than 16.7 megapixels.
const MAX_CANVAS_PIXELS = 12_000_000;
const MAX_CANVAS_SIDE = 16_000;
const MAX_XML_BYTES = 2_000_000;
const MAX_EMBEDDED_FILES = 50;
/** Text that was turned into outlines takes at least this many paths; a table takes fewer. */
const PATHS_OF_LETTERING = 100;

/** pdf.js fetches a scan's decoder through any open document, and waits for ever if that one closes meanwhile. */
const inDrawingTurn = createSerialQueue();
const destroy = (task: PdfJs.PDFDocumentLoadingTask): Promise<void> => inDrawingTurn(() => task.destroy());

async function textLayerOf(page: PdfJs.PDFPageProxy, { Util }: Library): Promise<TextLayer> {
  const { width, height, transform } = page.getViewport({ scale: 1 });
  const runs: TextRun[] = [];
  // `getTextContent` iterates over the stream in a way that Safari lacks.
  const reader = (page.streamTextContent() as ReadableStream<TextContent>).getReader();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    for (const item of chunk.value.items) {
      if (!('str' in item) || item.str.trim() === '') continue;
      const [a = 0, b = 0, c = 0, d = 0, x = 0, y = 0] = Util.transform(
        transform,
        item.transform,
      ) as number[];
      const [fontSize, fontWidth] = [Math.hypot(c, d), Math.hypot(a, b)];
      const length = item.width * page.userUnit;
      if (fontSize > 0)
        runs.push({ text: item.str, x, y, angle: Math.atan2(b, a), length, fontSize, fontWidth });
    }
  }
  return { width, height, runs: runs.concat(await typedValuesOf(page)) };
}

async function hasArtwork(page: PdfJs.PDFPageProxy, { OPS }: Library): Promise<boolean> {
  const { fnArray } = await page.getOperatorList();
  const images: number[] = [OPS.paintImageXObject, OPS.paintInlineImageXObject, OPS.paintImageMaskXObject];
  return (
    fnArray.some((operator) => images.includes(operator)) ||
    fnArray.filter((operator) => operator === OPS.constructPath).length >= PATHS_OF_LETTERING
  );
}

async function draw<Canvas>(
  page: PdfJs.PDFPageProxy,
  wanted: PageScale,
  runtime: PdfRuntime<Canvas>,
): Promise<Canvas> {
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = Math.min(
    'width' in wanted ? wanted.width / width : Math.sqrt(wanted.pixels / (width * height)),
    Math.sqrt(MAX_CANVAS_PIXELS / (width * height)),
    MAX_CANVAS_SIDE / Math.max(width, height),
  );
  const canvas = runtime.createCanvas({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  });
  const viewport = page.getViewport({ scale });
  // Drawing for print does not wait for animation frames, which a hidden view never gets.
  await page.render({ canvas: canvas as HTMLCanvasElement, viewport, intent: 'print' }).promise;
  drawUnprinted(await typedValuesOf(page), canvas as HTMLCanvasElement, scale);
  return canvas;
}

async function embeddedFilesOf(
  document: PdfJs.PDFDocumentProxy,
  name: RegExp,
  maxBytes: number,
): Promise<Uint8Array[]> {
  const named = [...((await document.getAttachments()) ?? [])].filter(([, { filename }]) =>
    name.test(filename),
  );
  const files: Uint8Array[] = [];
  for (const [id] of named.slice(0, MAX_EMBEDDED_FILES)) {
    const content = await document.getAttachmentContent(id);
    if (content && content.length <= maxBytes) files.push(content);
  }
  return files;
}

async function openDocument<Canvas>(
  data: Uint8Array,
  { library, options }: PdfRuntime<Canvas>,
): Promise<PdfJs.PDFDocumentProxy> {
  const task = library.getDocument({ ...options, data, verbosity: 0, maxImageSize: MAX_PIXELS });
  return task.promise.catch(async (cause: unknown) => {
    await destroy(task);
    throw new Failure('pdf-cannot-open', { cause });
  });
}

/** The PDFs inside a portfolio, whose own page only asks for another viewer. */
async function portfolioOf<Canvas>(
  cover: PdfJs.PDFDocumentProxy,
  runtime: PdfRuntime<Canvas>,
): Promise<PdfJs.PDFDocumentProxy[]> {
  const { info } = await cover.getMetadata();
  if (!(info as { IsCollectionPresent?: boolean }).IsCollectionPresent) return [];
  const files = await embeddedFilesOf(cover, /\.pdf$/i, MAX_FILE_BYTES);
  const opened = await Promise.allSettled(files.map((file) => openDocument(file, runtime)));
  return opened.flatMap((one) => (one.status === 'fulfilled' ? one.value : []));
}

/** Takes the bytes over: they cannot be used afterwards. A portfolio's pages are those of the PDFs in it. */
export async function openPdfFile<Canvas>(
  data: Uint8Array,
  runtime: PdfRuntime<Canvas>,
): Promise<PdfFile<Canvas>> {
  const { library } = runtime;
  const outer = await openDocument(data, runtime);
  // A damaged list of embedded files leaves the cover to show.
  const inner = await portfolioOf(outer, runtime).catch(() => []);
  const shown = inner.length > 0 ? inner : [outer];
  const pageCount = shown.reduce((count, { numPages }) => count + numPages, 0);

  async function close(): Promise<void> {
    await Promise.all([outer, ...inner].map(({ loadingTask }) => destroy(loadingTask)));
  }
  if (pageCount === 0 || pageCount > MAX_PAGES) {
    await close();
    throw new Failure(pageCount === 0 ? 'pdf-cannot-open' : 'too-many-pages');
  }

  const pages = shown.flatMap((document) =>
    Array.from({ length: document.numPages }, (_, at) => () => document.getPage(at + 1)),
  );
  async function onPage<Result>(
    index: number,
    job: (page: PdfJs.PDFPageProxy) => Promise<Result>,
  ): Promise<Result> {
    const page = await pages[index]!();
    // Lets go of the page's decoded images.
    return job(page).finally(() => page.cleanup());
  }

  return {
    pageCount,
    textLayer: (index) => onPage(index, (page) => textLayerOf(page, library)),
    hasArtwork: (index) => onPage(index, (page) => hasArtwork(page, library)),
    draw: (index, scale) => inDrawingTurn(() => onPage(index, (page) => draw(page, scale, runtime))),
    async embeddedXml() {
      const files = await Promise.all(
        [outer, ...inner].map((one) => embeddedFilesOf(one, /\.xml$/i, MAX_XML_BYTES)),
      );
      return files.flat().map((file) => new TextDecoder().decode(file));
    },
    close,
  };
}
