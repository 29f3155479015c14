import { NOT_PARKED, takeParkedShares } from '@/src/infrastructure/webApp/parkedShares';

import { shareOf, type Share } from '../domain/share';

// Read at once, as the router rewrites the address.
let refusal = new URLSearchParams(location.search).get(NOT_PARKED);

/** Gives `keep` what the installed app's service worker has received. Other shares arrive at `/share?text=`. */
export async function takeSystemShare(keep: (share: Share) => Promise<void>): Promise<void> {
  await takeParkedShares(({ text, uris }) =>
    keep(uris.length > 0 ? { uris } : shareOf([{ value: text, shareType: 'text' }])),
  );
  if (refusal === null) return;
  const error = new Error(refusal);
  refusal = null;
  throw error;
}
