import { readSettings } from '@/src/features/settings/data/settingsStore';
import { tokenVault } from '@/src/infrastructure/api/tokenVault';
import { readDb, writeDb } from '@/src/infrastructure/database/database';

import { countQueued, queueEverything } from './outbox';
import { downloadAwaitedPages } from './pageTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { syncApiAt, type SyncApi } from './syncApi';
import { readSyncState, writeSyncState } from './syncState';

/** The way to the user's server, or why there is none. */
export async function currentApi(signal?: AbortSignal): Promise<SyncApi | 'off' | 'signed-out'> {
  if (!(await readDb(readSettings)).syncEnabled) return 'off';
  const { address } = await readDb(readSyncState);
  const token = address && (await tokenVault.read());
  return token ? syncApiAt({ address, token, signal }) : 'signed-out';
}

/** Starts afresh, since nothing says what this server or account has: all goes up, and all comes down. */
export async function adoptConnection(address: string, token: string): Promise<void> {
  // In this order, a crash in between never pairs a token with another server's address or stamp.
  await tokenVault.clear();
  await writeDb(['sync'], async (db) => {
    await queueEverything(db);
    await writeSyncState(db, { address, lastSyncAt: 0, skipped: 0 });
  });
  await tokenVault.write(token);
}

/** One whole sync. Returns how many records and files could not be exchanged. */
export async function exchangeChanges(api: SyncApi): Promise<number> {
  let heldBack: number;
  // A pull can queue repairs, and the user can edit meanwhile.
  do {
    heldBack = await pushChanges(api);
    await pullChanges(api);
  } while ((await readDb(countQueued)) > heldBack);
  return heldBack + (await downloadAwaitedPages(api)) + (await readDb(readSyncState)).skipped;
}
