import { useEffect, useState } from 'react';

import { pageImageUri } from '../data/pageImages';
import type { ShownPage } from '../domain/pages';

// A few fixed widths, so that a drawn PDF page is reused from screen to screen.
const PDF_PIXELS = { thumbnail: 240, preview: 1100, full: 2200 } as const;

export type PageDetail = keyof typeof PDF_PIXELS;

type Outcome = { uri: string | null; failed: boolean };

/** The address of a page's image. `uri` is null while a PDF's page is drawn, and if the file is unusable. */
export function usePageUri({ kind, localPath, pageIndex }: ShownPage, detail: PageDetail): Outcome {
  const request = `${localPath} ${pageIndex} ${detail}`;
  const [answer, setAnswer] = useState<{ request: string; uri: string | null }>();

  useEffect(() => {
    let wanted = true;
    void pageImageUri({ kind, localPath, pageIndex }, PDF_PIXELS[detail])
      .catch(() => null)
      .then((uri) => wanted && setAnswer({ request, uri }));
    return () => {
      wanted = false;
    };
  }, [kind, localPath, pageIndex, detail, request]);

  return answer?.request === request
    ? { uri: answer.uri, failed: !answer.uri }
    : { uri: null, failed: false };
}
