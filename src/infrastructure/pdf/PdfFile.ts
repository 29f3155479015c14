// Types alone, so that pure code may import this file.

/** A piece of a PDF's text layer. It starts on its baseline at `x, y` of the page as shown. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  angle: number;
  length: number;
  fontSize: number;
  fontWidth: number;
}

export interface TextLayer {
  width: number;
  height: number;
  runs: TextRun[];
}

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
