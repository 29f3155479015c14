import { pdfPageImageUri } from '@/src/infrastructure/pdf/pdfDocuments';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import type { ShownPage } from '../domain/pages';

/** An image of the page. A PDF's page is drawn `width` pixels wide; a photo comes as it is. */
export function pageImageUri(
  { kind, localPath, pageIndex }: Pick<ShownPage, 'kind' | 'localPath' | 'pageIndex'>,
  width: number,
): Promise<string> {
  return kind === 'pdf' ? pdfPageImageUri(localPath, pageIndex, width) : documentFiles.uriOf(localPath);
}
