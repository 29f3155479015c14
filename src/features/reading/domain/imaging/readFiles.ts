import { extractReceipt, type ExtractionContext } from '../extractReceipt';
import type { Finding, FoundFields, OCRResult, PageSource, ReadOptions, TextPage } from '../TextReader';
import type { Engines } from './Engines';
import { fileTextOf, firstPageAsSeen, stopIfAborted } from './fileText';
import type { FileText } from './fileText';
import { shownFrameOf } from './placement';
import type { PlacedText } from './placement';

export interface ReadContext extends ReadOptions, Pick<ExtractionContext, 'today' | 'judge'> {
  /** The text of files read before, by path. It is filled as files are read without a fault. */
  memory?: { get(path: string): FileText | undefined; set(path: string, text: FileText): unknown };
}

export interface Reading {
  result: OCRResult;
  faults: unknown[];
}

function onShownPage(
  { place, ...finding }: Finding<unknown>,
  pages: readonly PlacedText[],
): Finding<unknown> {
  const page = place && pages[place.page];
  const frame = page && shownFrameOf(place.frame, page);
  return frame
    ? { ...finding, place: { page: place.page, frame, quarterTurns: page.quarterTurns } }
    : finding;
}

function understand(placed: readonly PlacedText[], embeddedXml: string[], context: ReadContext): OCRResult {
  const pages = placed.map(({ blocks, isExact }): TextPage => ({
    source: isExact ? 'exact' : 'ocr',
    text: blocks.map(({ text }) => text).join('\n'),
    blocks: blocks.map(({ text, frame, confidence }) => ({ text, frame, confidence, slope: 0 })),
  }));
  const { today, knownMerchants, judge } = context;
  const found = extractReceipt(pages, { today, knownMerchants, judge, embeddedXml });
  const shown = (fields: FoundFields): FoundFields =>
    Object.fromEntries(Object.entries(fields).map(([name, finding]) => [name, onShownPage(finding, placed)]));
  const invoices = found.invoices.map((invoice) => ({ ...invoice, fields: shown(invoice.fields) }));
  return { ...found, pages, invoices, fields: shown(found.fields), unread: [] };
}

/** The one way from stored files to fields, on a phone, in a browser and on the command line. */
export async function readFiles<Picture>(
  engines: Engines<Picture>,
  sources: readonly PageSource[],
  context: ReadContext,
): Promise<Reading> {
  const { signal, memory, onProgress } = context;
  const pageCount = sources.reduce((count, source) => count + source.pageCount, 0);
  const texts: FileText[] = [];
  let pagesBefore = 0;
  for (const source of sources) {
    let page = pagesBefore;
    const onPage = (): void => onProgress?.(++page, pageCount);
    stopIfAborted(signal);
    const text = memory?.get(source.localPath) ?? (await fileTextOf(engines, source, { onPage, signal }));
    if (text.faults.length === 0) memory?.set(source.localPath, text);
    texts.push(text);
    pagesBefore += source.pageCount;
  }
  stopIfAborted(signal);

  const pages = texts.flatMap((text) => text.pages);
  const embeddedXml = texts.flatMap((text) => text.embeddedXml);
  const faults = texts.flatMap((text) => text.faults);
  const result = understand(pages, embeddedXml, context);
  const { merchant, date, amount } = result.fields;
  if ((merchant && date && amount) || !texts[0]?.startsWithLayer) return { result, faults };

  const seen = await firstPageAsSeen(engines, sources[0]!.localPath, signal).catch(() => null);
  stopIfAborted(signal);
  if (!seen) return { result, faults };
  const second = understand([seen, ...pages.slice(1)], embeddedXml, context);
  const fields = { ...second.fields, ...result.fields };
  return {
    result: { ...(amount ? result : second), fields, seller: { ...second.seller, ...result.seller } },
    faults,
  };
}
