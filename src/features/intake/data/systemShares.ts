import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

import { shareOf, type Share } from '../domain/share';

/**
 * Gives `keep` what the share sheet has left for the app, and then has the system forget it.
 * expo-sharing's other ways to read a share send a request to the shared link.
 */
export async function takeSystemShare(keep: (share: Share) => Promise<void>): Promise<void> {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return;
  await keep(shareOf(payloads));
  const values = (list: typeof payloads): string => list.map(({ value }) => value).join('\n');
  // The system holds one share, and a newer one may have taken this one's place meanwhile.
  if (values(getSharedPayloads()) === values(payloads)) clearSharedPayloads();
}
