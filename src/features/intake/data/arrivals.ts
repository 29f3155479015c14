import { createObservable } from '@/src/utils/observable';
import { createSerialQueue } from '@/src/utils/serialQueue';

import { arrivalAt, type Share } from '../domain/share';
import { addToInbox } from './inbox';
import { takeSystemShare } from './systemShares';

/** Shares that came as an address, which can be before the database is open. It is set on every arrival. */
export const arrivals = createObservable<readonly Share[]>([]);

const enqueue = createSerialQueue();

/** Takes shares out of the router's hands, so that the screen on show, and its draft, stay as they are. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  const arrival = arrivalAt(path);
  if (!arrival) return path;
  arrivals.set([...arrivals.get(), ...(arrival === 'share-sheet' ? [] : [arrival])]);
  return initial ? '/' : null;
}

/** Moves whatever has arrived into the inbox. */
export function collectArrivals(): Promise<void> {
  return enqueue(async () => {
    await takeSystemShare(addToInbox);
    const shares = arrivals.get();
    for (const share of shares) await addToInbox(share);
    if (shares.length > 0) arrivals.set(arrivals.get().slice(shares.length));
  });
}
