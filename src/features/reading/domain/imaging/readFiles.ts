import { failureCodeOf } from '@/src/utils/failure';

import { combineInvoices } from '../combineInvoices';
import type { ExtractionContext } from '../extractReceipt';
import type { TextFile } from '../mail/textFile';
import { placeText } from '../mail/textSheet';
import type { FoundInvoice, OCRResult, PageSource, ReadOptions } from '../TextReader';
import type { Engines } from './Engines';
import { fileTextOf, firstPageAsSeen, isRead, stopIfAborted } from './fileText';
import type { FileText, PageText } from './fileText';
import { NO_TEXT } from './placement';
import { printedPartOf, textPageOf, understand, withGapsFilled, type Understood } from './understand';

export interface ReadContext extends ReadOptions, Pick<ExtractionContext, 'today' | 'judge'> {
  /** The text of files read before, by path. Pages that are missing from it are read and added. */
  memory?: { get(path: string): FileText | undefined; set(path: string, text: FileText): unknown };
  /** Needed for sources of kind `text`. */
  openText?: (path: string) => Promise<TextFile>;
}

export interface Reading {
  result: OCRResult;
  faults: unknown[];
}

/** A PDF, an image or a text, which may be one of several within a mail. */
interface Part extends FileText {
  localPath: string;
  firstPage: number;
}

function eitherOf(...signals: (AbortSignal | undefined)[]): AbortSignal {
  const either = new AbortController();
  for (const signal of signals) {
    if (signal?.aborted) either.abort();
    signal?.addEventListener('abort', () => either.abort());
  }
  return either.signal;
}

/** The parts of each source. A mail's text comes last. */
async function partsOf<Picture>(
  engines: Engines<Picture>,
  sources: readonly PageSource[],
  { memory, onProgress, openText }: ReadContext,
  signal: AbortSignal,
): Promise<Part[][]> {
  const pageCount = sources.reduce((count, source) => count + source.pageCount, 0);
  let firstPage = 0;
  const onPage = (page: number): void => onProgress?.(firstPage + page + 1, pageCount);

  function partOf(localPath: string, text: FileText): Part {
    const part = { ...text, localPath, firstPage };
    firstPage += text.pages.length;
    return part;
  }

  async function read(source: PageSource): Promise<Part[]> {
    const { kind, localPath } = source;
    if (kind !== 'text') {
      const text = await fileTextOf(engines, source, { onPage, signal }, memory?.get(localPath));
      memory?.set(localPath, text);
      return [partOf(localPath, text)];
    }
    try {
      const { enclosed, text } = await openText!(localPath);
      const parts: Part[] = [];
      for (const file of enclosed) parts.push(...(await read(file)));
      return [...parts, partOf(localPath, { pages: [{ placed: placeText(text), state: 'seen' }] })];
    } catch (fault) {
      const failed: PageText = { placed: NO_TEXT, state: 'failed', fault };
      return [partOf(localPath, { pages: Array<PageText>(source.pageCount).fill(failed) })];
    }
  }

  const parts: Part[][] = [];
  for (const source of sources) parts.push(await read(source));
  return parts;
}

/** Pages keep their numbers, since those of other parts are left blank. */
function understandParts(parts: readonly Part[], context: ReadContext): Understood {
  const placed = parts.flatMap(({ pages, firstPage }) =>
    pages.map((page, at) => ({ ...page, at: firstPage + at })),
  );
  const pages = Array.from({ length: (placed.at(-1)?.at ?? -1) + 1 }, () => NO_TEXT);
  for (const page of placed) pages[page.at] = page.placed;
  const { today, knownMerchants, judge } = context;
  const embeddedXml = parts.flatMap((part) => part.embeddedXml ?? []);
  return understand(pages, { today, knownMerchants, judge, embeddedXml });
}

interface Choice {
  counted: Part[];
  /** The text of a mail whose attached invoice counts in its place. */
  cover?: Understood;
}

/** An attached invoice and the mail around it tell of one purchase, so only one of them counts. */
function choose(parts: Part[], context: ReadContext): Choice {
  if (parts.length === 1) return { counted: parts };
  const [enclosed, body] = [parts.slice(0, -1), parts.slice(-1)];
  const cover = understandParts(body, context);
  const hasOwnAmount = cover.invoices.some(({ fields }) => fields.amount);
  const isInvoice = ({ fields: { amount }, number }: FoundInvoice): boolean =>
    amount !== undefined && (!amount.doubtful || number !== undefined || !hasOwnAmount);
  const invoices = enclosed.filter((part) => understandParts([part], context).invoices.some(isInvoice));
  return invoices.length > 0 ? { counted: invoices, cover } : { counted: body };
}

const holds = ({ firstPage, pages }: Part, page: number): boolean =>
  page >= firstPage && page < firstPage + pages.length;

function withCovers({ invoices, texts }: Understood, choices: readonly Choice[]): Understood {
  const coverOf = (page: number): Understood | undefined =>
    choices.find(({ counted }) => counted.some((part) => holds(part, page)))?.cover;
  const allTexts = [...texts];
  for (const { cover } of choices) if (cover) allTexts[cover.texts.length - 1] = cover.texts.at(-1)!;
  return {
    invoices: invoices.map((invoice) => withGapsFilled(invoice, coverOf(invoice.firstPage)?.invoices[0])),
    texts: allTexts,
  };
}

/** Where a text layer leaves a main field open, OCR gets a look at the first page. */
async function understandFully<Picture>(
  engines: Engines<Picture>,
  parts: readonly Part[],
  context: ReadContext,
  signal: AbortSignal,
): Promise<Understood> {
  const understood = understandParts(parts, context);
  const [first, ...rest] = parts;
  const [invoice, ...others] = understood.invoices;
  const { merchant, date, amount } = invoice?.fields ?? {};
  if ((merchant && date && amount) || first?.pages[0]?.state !== 'layer') return understood;

  let seen = first.asSeen;
  if (seen === undefined && !signal.aborted) {
    seen = await firstPageAsSeen(engines, first.localPath, signal).catch(() => undefined);
    context.memory?.set(first.localPath, { ...first, asSeen: seen });
  }
  if (!seen) return understood;
  const pages: PageText[] = [{ placed: seen, state: 'seen' }, ...first.pages.slice(1)];
  const second = understandParts([{ ...first, pages }, ...rest], context);
  if (!invoice) return second;
  return {
    invoices: [withGapsFilled(invoice, second.invoices[0]), ...others],
    texts: amount ? understood.texts : second.texts,
  };
}

function causeOf({ state, fault }: PageText): OCRResult['unread'][number]['cause'] {
  if (state === 'due') return 'stopped';
  return failureCodeOf(fault) === 'reader-unavailable' ? 'engine' : 'page';
}

function withDoubtfulAmount(invoice: FoundInvoice): FoundInvoice {
  const { amount } = invoice.fields;
  return amount
    ? { ...invoice, fields: { ...invoice.fields, amount: { ...amount, doubtful: true } } }
    : invoice;
}

/** The one way from stored files to fields, on a phone, in a browser and on the command line. */
export async function readFiles<Picture>(
  engines: Engines<Picture>,
  sources: readonly PageSource[],
  context: ReadContext,
): Promise<Reading> {
  const ending = eitherOf(context.signal, context.stop);
  const parts = await partsOf(engines, sources, context, ending);
  stopIfAborted(context.signal);
  const choices = parts.map((own) => choose(own, context));
  const counted = choices.flatMap((choice) => choice.counted);
  const understood = withCovers(await understandFully(engines, counted, context, ending), choices);
  stopIfAborted(context.signal);

  const pages = parts.flat().flatMap((part) => part.pages);
  const unread = pages.flatMap((text, page) => (isRead(text) ? [] : { page, cause: causeOf(text) }));
  // The page that is missing may hold the real total, or another invoice.
  const invoices = unread.length > 0 ? understood.invoices.map(withDoubtfulAmount) : understood.invoices;
  return {
    result: {
      ...combineInvoices(invoices),
      pages: pages.map(({ placed }) => textPageOf(placed)),
      printed: pages.map(({ placed }, page) => printedPartOf(placed, page)),
      text: pages.map((_, page) => understood.texts[page] ?? '').join('\f'),
      invoices,
      invoiceCount: invoices.filter(({ fields }) => fields.amount).length,
      unread,
    },
    faults: pages.flatMap(({ state, fault }) => (state === 'failed' ? [fault] : [])),
  };
}
