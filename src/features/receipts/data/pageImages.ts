import { openTextFile } from '@/src/features/reading/data';
import { pdfPageImageUri } from '@/src/infrastructure/pdf/pdfDocuments';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { pagesOf, type ShownPage } from '../domain/pages';
import { photoThumbnailUri } from './photoThumbnail';

const MAX_THUMBNAIL_WIDTH = 400;

/** An image of the page. A PDF's page is drawn `width` pixels wide; a photo comes as it is, unless that is a thumbnail. */
export function pageImageUri(
  { kind, localPath, pageIndex }: Pick<ShownPage, 'kind' | 'localPath' | 'pageIndex'>,
  width: number,
): Promise<string> {
  if (kind === 'pdf') return pdfPageImageUri(localPath, pageIndex, width);
  return width <= MAX_THUMBNAIL_WIDTH ? photoThumbnailUri(localPath, width) : documentFiles.uriOf(localPath);
}

/** Either an image's address, or text that is never to be taken for markup. */
export type PageContent = { uri: string; text?: undefined } | { text: string; uri?: undefined };

/** What a page of any kind shows. A mail shows the pages of its attached invoice, and then its own text. */
export async function pageContentOf(
  page: Pick<ShownPage, 'kind' | 'localPath' | 'pageIndex'>,
  width: number,
): Promise<PageContent> {
  if (page.kind !== 'text') return { uri: await pageImageUri(page, width) };
  const { enclosed, text } = await openTextFile(page.localPath);
  const inner = pagesOf(enclosed.map((file) => ({ ...file, id: file.localPath })))[page.pageIndex];
  return inner ? pageContentOf(inner, width) : { text };
}
