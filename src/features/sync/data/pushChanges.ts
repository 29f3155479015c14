import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { chunksOf } from '@/src/utils/chunks';

import { inBatches, MAX_BATCH_RECORDS } from '../domain/protocol';
import type { SyncRecord } from '../domain/records';
import { acknowledge, queuedIds, readOutgoing, RECORD_KINDS } from './outbox';
import { uploadPages } from './pageTransfer';
import type { SyncApi } from './syncApi';

/** Sends what is queued. Returns how many records could not go; they stay queued and hold up no other. */
export async function pushChanges(api: SyncApi): Promise<number> {
  let heldBack = 0;
  for (const kind of RECORD_KINDS) {
    for (const ids of chunksOf(await readDb((db) => queuedIds(db, kind)), MAX_BATCH_RECORDS)) {
      const ready: SyncRecord[] = [];
      for (const { record, files } of await readDb((db) => readOutgoing(db, kind, ids))) {
        if (await uploadPages(api, files)) ready.push(record);
      }

      heldBack += ids.length;
      for (const batch of inBatches(ready, (record) => JSON.stringify(record).length)) {
        const { refused } = await api.push(batch);
        const accepted = batch.filter((_record, position) => !refused.includes(position));
        await writeDb(['sync'], (db) => acknowledge(db, kind, accepted));
        heldBack -= accepted.length;
      }
    }
  }
  return heldBack;
}
