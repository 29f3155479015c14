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

/** Unlock, which says that what leads to `next` was kept. */
export function keptHref(next: string): string {
  return `${unlockHref(next)}&kept=1`;
}

export const PILE_HREF = '/pile';

/** The pile in Review, from that draft on. */
export function queueHref(draftId?: string): string {
  return draftId ? `/queue?at=${draftId}` : '/queue';
}
