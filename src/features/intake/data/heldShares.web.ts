import type { Share } from '../domain/share';
import { addToInbox } from './inbox';

// A browser's shares stay in the address, or where the service worker parked them, until the database is open.

export function holdShare(share: Share): Promise<void> {
  return addToInbox(share);
}

export async function takeHeldShares(_keep: (share: Share) => Promise<void>): Promise<void> {}
