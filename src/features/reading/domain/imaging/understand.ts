import { extractReceipt, type ExtractionContext } from '../extractReceipt';
import type { Finding, FoundFields, FoundInvoice, PagePlace, TextPage } from '../TextReader';
import { cornersOf, frameAround, shownFrameOf } from './placement';
import type { PlacedText } from './placement';

export interface Understood {
  invoices: FoundInvoice[];
  /** The printed rows of each page. */
  texts: string[];
}

export function textPageOf({ blocks, isExact }: PlacedText): TextPage {
  return {
    source: isExact ? 'exact' : 'ocr',
    text: blocks.map(({ text }) => text).join('\n'),
    blocks: blocks.map(({ shown: _shown, ...block }) => block),
  };
}

/** The part of the shown page that bears print. */
export function printedPartOf({ blocks, quarterTurns }: PlacedText, page: number): PagePlace | null {
  if (blocks.length === 0) return null;
  return { page, frame: frameAround(blocks.flatMap(({ shown }) => cornersOf(shown))), quarterTurns };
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

/** The invoices on these pages, with places on the pages as shown. */
export function understand(placed: readonly PlacedText[], context: ExtractionContext): Understood {
  const { invoices, text } = extractReceipt(placed.map(textPageOf), context);
  const shown = (fields: FoundFields): FoundFields =>
    Object.fromEntries(Object.entries(fields).map(([name, finding]) => [name, onShownPage(finding, placed)]));
  return {
    invoices: invoices.map((invoice) => ({ ...invoice, fields: shown(invoice.fields) })),
    texts: text.split('\f'),
  };
}

/** Takes from a second account of the same purchase whatever the first leaves open. */
export function withGapsFilled(invoice: FoundInvoice, other: FoundInvoice | undefined): FoundInvoice {
  if (!other) return invoice;
  const { amount, ...others } = other.fields;
  const lacksAmount = !invoice.fields.amount && !invoice.looksLike && amount;
  const takenDetails = other.doubtfulDetails.filter((detail) => !invoice.seller[detail]);
  return {
    ...(lacksAmount ? other : invoice),
    fields: { ...(lacksAmount ? other.fields : others), ...invoice.fields },
    seller: { ...other.seller, ...invoice.seller },
    doubtfulDetails: [...invoice.doubtfulDetails, ...takenDetails],
    deliveryDate: invoice.deliveryDate ?? other.deliveryDate,
  };
}
