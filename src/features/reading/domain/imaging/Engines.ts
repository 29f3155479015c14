import type { PlacedText } from './placement';
import type { TextLayer } from './textLayer';

/** How large to draw a page: to a width, or at about so many pixels in all. */
export type PageScale = { width: number } | { pixels: number };

/** An open PDF. Pages count from 0. */
export interface PdfFile<Picture> {
  pageCount: number;
  textLayer(page: number): Promise<TextLayer>;
  /** Whether the page has images or drawings that could hold text. */
  hasArtwork(page: number): Promise<boolean>;
  embeddedXml(): Promise<string[]>;
  draw(page: number, scale: PageScale): Promise<Picture>;
  close(): Promise<void>;
}

/** What a platform brings to reading. `Picture` is whatever its PDF renderer draws and its OCR takes. */
export interface Engines<Picture> {
  /** Rejects with the failure `pdf-cannot-open` or `too-many-pages`. */
  openPdf(path: string): Promise<PdfFile<Picture>>;
  recogniseFile(path: string, signal?: AbortSignal): Promise<PlacedText>;
  /** Uses the picture up. */
  recognisePicture(picture: Picture, signal?: AbortSignal): Promise<PlacedText>;
}
