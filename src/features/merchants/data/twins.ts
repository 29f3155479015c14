import type { Db } from '@/src/infrastructure/database/database';

import type { KnownMerchant, MerchantProfile } from '../domain/merchant';
import { joinKey, wouldHaveJoined } from '../domain/merging';
import { listMerchants } from './merchantStore';
import { profileOf } from './sellerRows';

/**
 * The merchants that one device would have joined, as pairs of the one that stays and its twin. It goes by synced
 * data alone and keeps the lowest id, so all devices find the same pairs.
 */
export async function findTwins(db: Db): Promise<[keptId: string, twinId: string][]> {
  const groups = new Map<string, KnownMerchant[]>();
  for (const merchant of (await listMerchants(db)).sort((one, other) => (one.id < other.id ? -1 : 1))) {
    const key = joinKey(merchant);
    groups.set(key, [...(groups.get(key) ?? []), merchant]);
  }

  const pairs: [string, string][] = [];
  for (const group of [...groups.values()].filter(({ length }) => length > 1)) {
    const staying: MerchantProfile[] = [];
    for (const merchant of group) {
      const profile = await profileOf(db, merchant);
      const kept = staying.find((other) => wouldHaveJoined(other, profile));
      if (kept) pairs.push([kept.id, profile.id]);
      else staying.push(profile);
    }
  }
  return pairs;
}
