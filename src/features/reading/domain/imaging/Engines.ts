import type { PdfFile } from '@/src/infrastructure/pdf/PdfFile';

import type { PlacedText } from './placement';

/** What a platform brings to reading. `Picture` is whatever its PDF renderer draws and its OCR takes. */
export interface Engines<Picture> {
  /** Rejects with the failure `pdf-cannot-open` or `too-many-pages`. */
  openPdf(path: string): Promise<PdfFile<Picture>>;
  recogniseFile(path: string, signal?: AbortSignal): Promise<PlacedText>;
  /** Uses the picture up. */
  recognisePicture(picture: Picture, signal?: AbortSignal): Promise<PlacedText>;
}
