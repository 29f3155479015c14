import { router } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAction, type Action } from '@/components/useAction';
import { textReader } from '@/src/features/reading/data';

import { pickPdfs } from '../data/documentPicker';
import { scanPages } from '../data/documentScanner';
import type { PageTarget } from '../data/draftPages';
import { pickPhotos } from '../data/photoPicker';
import { cameraHref, reviewHref } from './captureLinks';
import { beginWithFiles, importFiles } from './importFiles';
import { useOpenInPlace } from './stackNavigation';

export type CaptureRoute = 'camera' | 'scan' | 'photo' | 'pdf';

const PICKERS = { camera: async () => null, scan: scanPages, photo: pickPhotos, pdf: pickPdfs };

export interface CaptureRoutes extends Action {
  start: (route: CaptureRoute) => void;
  /** True from the picker's answer until the files are stored. */
  importing: boolean;
}

/** The four ways to a page. With `backToReview` they add to the draft that is open; without, they open Review, or the pile. */
export function useCaptureRoutes(
  target: Omit<PageTarget, 'source'>,
  backToReview?: (then?: () => void) => void,
): CaptureRoutes {
  const action = useAction();
  const openInPlace = useOpenInPlace();
  const [importing, setImporting] = useState(false);

  useEffect(() => textReader.warmUp(), []);

  function leaveFor(href: string): void {
    if (!backToReview) return openInPlace(href);
    backToReview(() => router.push(href));
  }

  async function follow(route: CaptureRoute): Promise<void> {
    const source = route === 'camera' || route === 'scan' ? route : undefined;
    const files = await PICKERS[route]();
    if (!files) return leaveFor(cameraHref({ ...target, source }));

    setImporting(true);
    const taking =
      source || backToReview
        ? importFiles({ ...target, source }, files)
        : beginWithFiles(files, target.draftId);
    const outcome = await taking.finally(() => setImporting(false));
    if (!outcome || outcome === 'dropped') return;
    if (outcome !== 'added') leaveFor(outcome.href);
    else if (backToReview) backToReview();
    else openInPlace(reviewHref(target.draftId));
  }

  return { ...action, importing, start: (route) => void action.run(() => follow(route)) };
}
