import { z } from 'zod';

import type { Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';

const stateSchema = z.object({
  address: z.string().nullable().default(null),
  accountId: z.string().nullable().default(null),
  /** The server's stamps of the last change that was pulled, and of the last push. */
  lastSyncAt: z.int().default(0),
  pushedAt: z.int().default(0),
  /** How many pulled records were invalid. */
  skipped: z.int().default(0),
  /** By this device's clock: the last sync that ended well, and the first that has failed since. */
  lastGoodAt: z.int().nullable().default(null),
  failingSince: z.int().nullable().default(null),
});

export type SyncState = z.infer<typeof stateSchema>;

export async function readSyncState(db: Db): Promise<SyncState> {
  return stateSchema.parse((await readLocalValue(db, 'sync')) ?? {});
}

export async function changeSyncState(db: Db, changes: Partial<SyncState>): Promise<void> {
  await writeLocalValue(db, 'sync', { ...(await readSyncState(db)), ...changes });
}

/** Sent with each call, so that the server can tell that it has been restored from an older backup. */
export function highestStamp({ lastSyncAt, pushedAt }: SyncState): number {
  return Math.max(lastSyncAt, pushedAt);
}
