import type { Attachment } from './receipt';

type PagedFile = Pick<Attachment, 'id' | 'kind' | 'localPath' | 'pageCount'>;

/** One page to show: an image, or a page of a PDF. */
export interface ShownPage {
  key: string;
  attachmentId: string;
  kind: Attachment['kind'];
  localPath: string;
  /** Within its file, from 0. */
  pageIndex: number;
}

/** The pages of all files in one list, in the order that the reader counts them. */
export function pagesOf(attachments: readonly PagedFile[]): ShownPage[] {
  return attachments.flatMap(({ id, kind, localPath, pageCount }) =>
    Array.from({ length: pageCount }, (_, pageIndex) => ({
      key: `${localPath}#${pageIndex}`,
      attachmentId: id,
      kind,
      localPath,
      pageIndex,
    })),
  );
}
