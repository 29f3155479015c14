import type { PullReply } from '@/protocol/calls';
import { recordSchema } from '@/protocol/records';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';

import { mergeRecords, MERGE_TOPICS } from './inbox';
import { repairRecords } from './repairs';
import type { SyncApi } from './syncApi';
import { changeSyncState, highestStamp, readSyncState } from './syncState';

/** A page and its stamp are one transaction. */
async function storePage({ changes, more }: PullReply, lastSyncAt: number): Promise<void> {
  const valid = changes.flatMap(({ record }) => recordSchema.safeParse(record).data ?? []);
  const unused = await writeDb([...MERGE_TOPICS, 'sync'], async (db) => {
    const { unusedFiles } = await mergeRecords(db, valid, 'server');
    if (!more) await repairRecords(db);
    const { skipped } = await readSyncState(db);
    await changeSyncState(db, { lastSyncAt, skipped: skipped + changes.length - valid.length });
    return unusedFiles;
  });
  await removeAttachmentFiles(unused);
}

/** Returns the id of the account. */
export async function pullChanges(api: SyncApi): Promise<string> {
  let page: PullReply;
  do {
    const state = await readDb(readSyncState);
    page = await api.pull(state.lastSyncAt, highestStamp(state));
    const last = page.changes.at(-1);
    if (!last) break;
    await storePage(page, last.stamp);
  } while (page.more);
  return page.accountId;
}
