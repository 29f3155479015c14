import type { PageTarget } from '../data/draftPages';

export type CameraParams = { draft?: string; source?: string; replacing?: string };

export function reviewHref(draftId: string): string {
  return `/review?draft=${draftId}`;
}

export function receiptHref(receiptId: string): string {
  return `/receipt?id=${receiptId}`;
}

export function cameraHref({ draftId, source, replacing }: PageTarget): string {
  return `/camera?draft=${draftId}&source=${source}${replacing ? `&replacing=${replacing}` : ''}`;
}

export function unlockHref(next: string): string {
  return `/unlock?next=${encodeURIComponent(next)}`;
}
