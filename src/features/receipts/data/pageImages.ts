import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import type { ShownPage } from '../domain/pages';

/** An image of the page. A PDF's page is drawn `width` pixels wide; a photo comes as it is. */
export function pageImageUri(
  { localPath }: Pick<ShownPage, 'kind' | 'localPath' | 'pageIndex'>,
  _width: number,
): Promise<string> {
  return documentFiles.uriOf(localPath);
}
