import type * as PdfJs from 'pdfjs-dist';
import type { DocumentInitParameters, TextContent } from 'pdfjs-dist/types/src/display/api';

import { Failure } from '@/src/utils/failure';
import { MAX_PAGES, MAX_PIXELS } from '@/src/utils/limits';

import type { PageScale, PdfFile, TextLayer, TextRun } from './PdfFile';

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
/** Text that was turned into outlines takes at least this many paths; a table takes fewer. */
const PATHS_OF_LETTERING = 100;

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
  return { width, height, runs };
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
  return canvas;
}

async function embeddedXmlOf(document: PdfJs.PDFDocumentProxy): Promise<string[]> {
  const texts: string[] = [];
  for (const [id, { filename }] of (await document.getAttachments()) ?? []) {
    const content = /\.xml$/i.test(filename) ? await document.getAttachmentContent(id) : null;
    if (content && content.length <= MAX_XML_BYTES) texts.push(new TextDecoder().decode(content));
  }
  return texts;
}

/** Takes the bytes over: they cannot be used afterwards. */
export async function openPdfFile<Canvas>(
  data: Uint8Array,
  runtime: PdfRuntime<Canvas>,
): Promise<PdfFile<Canvas>> {
  const { library, options } = runtime;
  const task = library.getDocument({ ...options, data, verbosity: 0, maxImageSize: MAX_PIXELS });
  const document = await task.promise.catch(async (cause: unknown) => {
    await task.destroy();
    throw new Failure('pdf-cannot-open', { cause });
  });
  if (document.numPages === 0 || document.numPages > MAX_PAGES) {
    await task.destroy();
    throw new Failure(document.numPages === 0 ? 'pdf-cannot-open' : 'too-many-pages');
  }

  async function onPage<Result>(
    index: number,
    job: (page: PdfJs.PDFPageProxy) => Promise<Result>,
  ): Promise<Result> {
    const page = await document.getPage(index + 1);
    // Lets go of the page's decoded images.
    return job(page).finally(() => page.cleanup());
  }

  return {
    pageCount: document.numPages,
    textLayer: (index) => onPage(index, (page) => textLayerOf(page, library)),
    hasArtwork: (index) => onPage(index, (page) => hasArtwork(page, library)),
    draw: (index, scale) => onPage(index, (page) => draw(page, scale, runtime)),
    embeddedXml: () => embeddedXmlOf(document),
    close: () => task.destroy(),
  };
}
