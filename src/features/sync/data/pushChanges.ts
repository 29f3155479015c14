import { inBatches, MAX_BATCH_RECORDS } from '@/protocol/calls';
import type { SyncRecord } from '@/protocol/records';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { chunksOf } from '@/src/utils/chunks';

import { acknowledge, countQueued, listRecordNames, queuePagesOfEdits } from './outbox';
import type { PageTransfers } from './pageTransfer';
import { readRecords } from './recordTables';
import type { SyncApi } from './syncApi';
import { changeSyncState, highestStamp, readSyncState } from './syncState';

/** Sends what is queued. Returns how many records could not go; they stay queued and hold up no other. */
export async function pushChanges(api: SyncApi, transfers: PageTransfers): Promise<number> {
  if ((await readDb(countQueued)) === 0) return 0;
  // A server of format 1 would acknowledge records and drop what it does not know of them.
  await api.checkFormat();
  const queued = await writeDb([], async (db) => {
    await queuePagesOfEdits(db);
    return listRecordNames(db, 'queued');
  });

  let heldBack = queued.length;
  for (const names of chunksOf(queued, MAX_BATCH_RECORDS)) {
    const ready: SyncRecord[] = [];
    for (const record of await readDb((db) => readRecords(db, names))) {
      const hasFile = record.kind === 'attachment' && !record.deleted;
      if (!hasFile || (await transfers.upload(record.content.sha256))) ready.push(record);
    }

    for (const batch of inBatches(ready, (record) => JSON.stringify(record).length)) {
      const seen = highestStamp(await readDb(readSyncState));
      const { refused, stamp } = await api.push(batch, seen);
      const accepted = batch.filter((_record, position) => !refused.includes(position));
      await writeDb(['sync'], async (db) => {
        await acknowledge(db, accepted);
        await changeSyncState(db, { pushedAt: Math.max(seen, stamp) });
      });
      heldBack -= accepted.length;
    }
  }
  return heldBack;
}
