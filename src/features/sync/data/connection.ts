import { eq } from 'drizzle-orm';

import { STATUS_SERVER_WENT_BACK, type Account } from '@/protocol/calls';
import { readSettings } from '@/src/features/settings/data';
import { HttpError } from '@/src/infrastructure/api/httpCaller';
import { tokenVault } from '@/src/infrastructure/api/tokenVault';
import { readDb, writeDb, type Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';

import { countQueued, queueEverything } from './outbox';
import { awaitMissingFiles } from './pageRows';
import { PageTransfers } from './pageTransfer';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { syncApiAt, type SyncApi } from './syncApi';
import { changeSyncState, readSyncState } from './syncState';

/** The way to the user's server, or why there is none. */
export async function currentApi(signal?: AbortSignal): Promise<SyncApi | 'off' | 'signed-out'> {
  if (!(await readDb(readSettings)).syncEnabled) return 'off';
  const { address } = await readDb(readSyncState);
  const token = address && (await tokenVault.read());
  return token ? syncApiAt({ address, token, signal }) : 'signed-out';
}

/** How many receipts would be copied among another account's. 0 for a return, or for a first, empty account. */
export async function receiptsAtStake(db: Db, account: Account): Promise<number> {
  const { address, accountId } = await readSyncState(db);
  if (account.id === accountId || (address === null && account.receipts === 0)) return 0;
  return db.$count(receipts, eq(receipts.deleted, false));
}

/** For when nothing says what the server has: all goes up, and all comes down. */
async function startAfresh(db: Db): Promise<void> {
  await queueEverything(db);
  await awaitMissingFiles(db);
  await changeSyncState(db, { lastSyncAt: 0, pushedAt: 0, skipped: 0 });
}

export async function adoptConnection(address: string, token: string, accountId: string): Promise<void> {
  // In this order, a crash in between never pairs a token with another server's address or stamp.
  await tokenVault.clear();
  await writeDb(['sync', 'receipts'], async (db) => {
    await startAfresh(db);
    await changeSyncState(db, { address, accountId, failingSince: null });
  });
  await tokenVault.write(token);
}

async function exchange(api: SyncApi): Promise<number> {
  const transfers = new PageTransfers(api);
  let heldBack: number;
  let accountId: string;
  // A pull can queue repairs, and the user can edit meanwhile.
  do {
    heldBack = await pushChanges(api, transfers);
    accountId = await pullChanges(api);
  } while ((await readDb(countQueued)) > heldBack);
  const missing = await transfers.downloadAwaited();

  const [setback] = transfers.setbacks;
  if (setback) throw setback;
  await writeDb(['sync'], (db) =>
    changeSyncState(db, { accountId, lastGoodAt: Date.now(), failingSince: null }),
  );
  return heldBack + missing + (await readDb(readSyncState)).skipped;
}

/** One whole sync. Returns how many records and files could not be exchanged. */
export async function exchangeChanges(api: SyncApi): Promise<number> {
  try {
    return await exchange(api);
  } catch (error) {
    if (!(error instanceof HttpError && error.status === STATUS_SERVER_WENT_BACK)) throw error;
    await writeDb(['sync', 'receipts'], startAfresh);
    return exchange(api);
  }
}
