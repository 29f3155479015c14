import type { FailureCode } from '@/src/utils/failure';

import type { PageScale, TextLayer } from './PdfFile';

/** What the app can ask of pdf.js in the web view. Only JSON crosses, so bytes go as base64. */
export interface PdfCommands {
  /** Closes the open file and makes room for the next. */
  begin(size: number): Promise<void>;
  append(base64: string): Promise<void>;
  /** Resolves with the page count. */
  open(): Promise<number>;
  textLayer(page: number): Promise<TextLayer>;
  hasArtwork(page: number): Promise<boolean>;
  embeddedXml(): Promise<string[]>;
  /** Resolves with a JPEG. */
  draw(page: number, scale: PageScale): Promise<string>;
}

export interface PdfRequest {
  command: keyof PdfCommands;
  values: unknown[];
}

export type PdfReply = { result?: unknown } | { failure: FailureCode };

/** The web view hands in its last reply, or null as it starts, and waits for the next request. */
export type PdfExchange = (reply: PdfReply | null) => Promise<PdfRequest>;
