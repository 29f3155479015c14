import { createObservable } from '@/src/utils/observable';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { arrivalAt } from '../domain/share';
import { holdShare, takeHeldShares } from './heldShares';
import { addToInbox } from './inbox';
import { takeSystemShare } from './systemShares';

/** Counts the times that the system has opened the app with a share. */
export const arrivals = createObservable(0);

const enqueue = createSerialQueue();

/** The last arrival's way to the disk. `collectArrivals` reports it if that failed. */
let holding: Promise<void> | undefined;

/** Takes shares out of the router's hands, so that the screen on show, and its draft, stay as they are. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const arrival = arrivalAt(path);
  if (!arrival) return path;
  holding = enqueue(() => (arrival === 'share-sheet' ? takeSystemShare(holdShare) : holdShare(arrival)));
  holding.catch(() => undefined);
  arrivals.set(arrivals.get() + 1);
  return initial ? '/' : null;
}

/** Moves whatever has arrived into the inbox. */
export function collectArrivals(): Promise<void> {
  const last = holding;
  holding = undefined;
  return enqueue(async () => {
    await takeSystemShare(holdShare);
    await takeHeldShares(addToInbox);
    await last;
  });
}
