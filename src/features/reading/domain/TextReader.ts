import type { CalendarDate } from '@/src/utils/calendar';
import type { Cents } from '@/src/utils/money';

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
  /** How far the baseline drops per unit to the right, where the engine knows. The frame bounds the tilted text. */
  slope?: number;
}

/** Positioned text, where every text source joins. Frames are upright, with y growing downwards. */
export interface TextPage {
  text: string;
  blocks: TextBlock[];
}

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

/** The seller's details, never the buyer's. */
export interface SellerDetails {
  address?: string;
  phone?: string;
  email?: string;
  website?: string;
  vatNumber?: string;
}

export interface InvoiceTotal {
  amount: Cents;
  currency?: string;
  number?: string;
  firstPage: number;
}

export interface OCRResult {
  pages: TextPage[];
  /** `amount` is the sum of the invoices in `currency`; those in another currency are listed, never added. */
  fields: FoundFields;
  seller: SellerDetails;
  invoices: InvoiceTotal[];
  invoiceCount: number;
}

/** A stored file to read; `localPath` is a path of `documentFiles`. */
export interface PageSource {
  kind: 'image' | 'pdf';
  localPath: string;
  pageCount: number;
}

export interface ReadOptions {
  /** Names of saved merchants, which are recognised more readily. */
  knownMerchants?: readonly string[];
  /** Called as each page starts; `page` counts from 1. */
  onProgress?: (page: number, pageCount: number) => void;
  signal?: AbortSignal;
}

export interface TextReader {
  /** Resolves with no fields where nothing could be read. Rejects once `signal` is aborted. */
  read(pages: readonly PageSource[], options?: ReadOptions): Promise<OCRResult>;
  /** Starts loading the engine, for while the user is still picking. */
  warmUp(): void;
}
