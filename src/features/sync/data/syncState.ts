import { z } from 'zod';

import type { Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';

const stateSchema = z.object({
  address: z.string().nullable().default(null),
  /** The server's stamp of the last change that was pulled. */
  lastSyncAt: z.int().default(0),
  /** How many pulled records were invalid. */
  skipped: z.int().default(0),
});

type SyncState = z.infer<typeof stateSchema>;

export async function readSyncState(db: Db): Promise<SyncState> {
  return stateSchema.parse((await readLocalValue(db, 'sync')) ?? {});
}

export function writeSyncState(db: Db, state: SyncState): Promise<void> {
  return writeLocalValue(db, 'sync', state);
}
