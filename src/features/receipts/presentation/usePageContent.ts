import { useEffect, useState } from 'react';

import { pageContentOf, type PageContent } from '../data/pageImages';
import type { ShownPage } from '../domain/pages';

// A few fixed widths, so that a drawn PDF page is reused from screen to screen.
const PDF_PIXELS = { thumbnail: 240, preview: 1100, full: 2200 } as const;

export type PageDetail = keyof typeof PDF_PIXELS;

type Outcome = { uri?: string; text?: string; failed: boolean };

/** A page's image or text. It has neither while it is being drawn, and if the file is unusable. */
export function usePageContent(page: ShownPage | undefined, detail: PageDetail): Outcome {
  const { kind, localPath = '', pageIndex = 0 } = page ?? {};
  const request = `${localPath} ${pageIndex} ${detail}`;
  const [answer, setAnswer] = useState<{ request: string; content: PageContent | null }>();

  useEffect(() => {
    if (!kind) return;
    let wanted = true;
    void pageContentOf({ kind, localPath, pageIndex }, PDF_PIXELS[detail])
      .catch(() => null)
      .then((content) => wanted && setAnswer({ request, content }));
    return () => {
      wanted = false;
    };
  }, [kind, localPath, pageIndex, detail, request]);

  return answer?.request === request ? { ...answer.content, failed: !answer.content } : { failed: false };
}
