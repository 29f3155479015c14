import type { CalendarDate } from '@/src/utils/calendar';
import type { Language } from '@/src/utils/language';
import type { Cents } from '@/src/utils/money';
import type { ReceiptItem, SellerDetails } from '@/src/utils/receiptParts';

export interface Frame {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A run of text: a word, a line or several lines, as the engine happened to group it. */
export interface TextBlock {
  text: string;
  frame: Frame;
  /** From 0 to 1, where the engine reports one. */
  confidence?: number;
}

/** Positioned text, where every text source joins. Rows are level, with y growing downwards. */
export interface TextPage {
  text: string;
  blocks: TextBlock[];
  /** `exact` is a text layer or typed text. Where it is left out, OCR is assumed. */
  source?: TextSource;
}

export type TextSource = 'exact' | 'ocr';

/** Where a value was read. `page` counts from 0 over all files; the frame is in fractions of the page as shown. */
export interface PagePlace {
  page: number;
  frame: Frame;
  /** Clockwise quarter turns that make the shown page's text upright. */
  quarterTurns?: number;
}

export interface Finding<Value> {
  value: Value;
  /** Review marks it "check this". */
  doubtful: boolean;
  runnersUp: Value[];
  place?: PagePlace;
  /** The printed sentence that states a period. */
  sentence?: string;
}

export interface FoundFields {
  merchant?: Finding<string>;
  product?: Finding<string>;
  amount?: Finding<Cents>;
  currency?: Finding<string>;
  date?: Finding<CalendarDate>;
  orderNumber?: Finding<string>;
  warrantyMonths?: Finding<number>;
  returnDays?: Finding<number>;
}

/** The kind of goods, by the names of the default categories. */
export type GoodsKind = 'electronics' | 'household' | 'furniture' | 'clothing' | 'tools' | 'leisure';

/** All that one invoice says, or several taken together. */
export interface Purchase {
  fields: FoundFields;
  seller: SellerDetails;
  /** Review marks these, and they start unticked. */
  doubtfulDetails: (keyof SellerDetails)[];
  /** Where the merchant sold through a marketplace, its name. */
  marketplace?: string;
  /** On a marketplace's own order page, where the merchant is the marketplace: its one seller. */
  soldBy?: string;
  /** In the order of the page. */
  items: ReceiptItem[];
  /** It reads as a meal or fuel. */
  consumable: boolean;
  goods?: GoodsKind;
  /** Only one that is later than the purchase. */
  deliveryDate?: CalendarDate;
  language?: Language;
  /** A slip that is no purchase, and so has no amount. */
  looksLike?: 'refund' | 'gift';
}

export interface FoundInvoice extends Purchase {
  number?: string;
  firstPage: number;
  lastPage: number;
}

/** Its own values are `combineInvoices(invoices)`. */
export interface OCRResult extends Purchase {
  pages: TextPage[];
  /** A line for each printed row, and a form feed between pages. */
  text: string;
  /** Where there are several, each has an amount. */
  invoices: FoundInvoice[];
  invoiceCount: number;
  /** The pages that could not be read, from 0. `engine` is no fault of the page. */
  unread: { page: number; cause: 'page' | 'engine' | 'stopped' }[];
  /** For each page, the part of it that bears print. */
  printed: (PagePlace | null)[];
}

/** A stored file to read; `localPath` is a path of `documentFiles`. */
export interface PageSource {
  kind: 'image' | 'pdf' | 'text';
  localPath: string;
  pageCount: number;
}

export interface ReadOptions {
  /** Names of saved merchants, which are recognised more readily. */
  knownMerchants?: readonly string[];
  /** Called as each page starts; `page` counts from 1. */
  onProgress?: (page: number, pageCount: number) => void;
  signal?: AbortSignal;
  /** Ends the reading early, with the result of the pages read so far. */
  stop?: AbortSignal;
}

export interface TextReader {
  /** Resolves with no fields where nothing could be read. Rejects once `signal` is aborted. */
  read(pages: readonly PageSource[], options?: ReadOptions): Promise<OCRResult>;
  /** Starts loading the engine, for while the user is still picking. */
  warmUp(): void;
}
