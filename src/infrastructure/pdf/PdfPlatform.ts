import type { PdfFile } from './PdfFile';

export const PAGE_JPEG_QUALITY = 0.9;

export interface PageImageFile {
  uri: string;
  bytes: number;
  discard(): void;
}

/** The part of PDF handling that differs between phone and browser. */
export interface PdfPlatform<Picture> {
  open(localPath: string): Promise<PdfFile<Picture>>;
  /** Turns a drawn page into an image that views can show, and uses the picture up. */
  keep(picture: Picture): Promise<PageImageFile>;
}
