import type { Attachment } from '@/src/features/receipts/domain/receipt';
import { readDb, writeDb, type Topic } from '@/src/infrastructure/database/database';
import { removeAttachmentFiles } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import type { PullReply } from '../domain/protocol';
import { pagesIn, recordSchema, type SyncRecord } from '../domain/records';
import { downloadsAmong, storePulled, type ReadyFile } from './inbox';
import { repairMerchants } from './merchantRepair';
import { attachmentsOf, notSuperseded } from './outbox';
import { downloadPage } from './pageTransfer';
import type { SyncApi } from './syncApi';
import { readSyncState, writeSyncState } from './syncState';

const TOPICS: readonly Topic[] = ['receipts', 'merchants', 'categories', 'reminders', 'sync'];

/** A stretch of pulled changes that is stored in one transaction, with the stamp of its last. */
interface Stretch {
  filesOf: Map<SyncRecord, ReadyFile[]>;
  invalid: number;
}

async function gatherFiles(api: SyncApi, record: SyncRecord, current: Attachment[]): Promise<ReadyFile[]> {
  const unclaimed = [...current];
  const files: ReadyFile[] = [];
  try {
    for (const page of pagesIn(record)) {
      const index = unclaimed.findIndex(({ sha256 }) => sha256 === page.sha256);
      const [same] = index < 0 ? [] : unclaimed.splice(index, 1);
      if (same && (await documentFiles.exists(same.localPath))) {
        files.push({ localPath: same.localPath, downloaded: false });
      } else {
        const localPath = await downloadPage(api, page);
        files.push(localPath === null ? null : { localPath, downloaded: true });
      }
    }
    return files;
  } catch (error) {
    await removeAttachmentFiles(downloadsAmong(files));
    throw error;
  }
}

async function commit({ filesOf, invalid }: Stretch, stamp: number, endsPull: boolean): Promise<void> {
  let unused = downloadsAmong([...filesOf.values()].flat());
  try {
    unused = await writeDb(TOPICS, async (db) => {
      const paths = await storePulled(db, filesOf);
      if (endsPull) await repairMerchants(db);
      const state = await readSyncState(db);
      await writeSyncState(db, { ...state, lastSyncAt: stamp, skipped: state.skipped + invalid });
      return paths;
    });
  } finally {
    await removeAttachmentFiles(unused);
  }
}

async function storePage(api: SyncApi, { changes, more }: PullReply): Promise<void> {
  const checked = changes.map(({ stamp, record }) => ({
    stamp,
    record: recordSchema.safeParse(record).data,
  }));
  const valid = checked.flatMap(({ record }) => record ?? []);
  const ids = valid.map(({ id }) => id);
  const wanted = new Set(await readDb((db) => notSuperseded(db, valid)));
  const currentPages = await readDb((db) => attachmentsOf(db, ids));

  let stretch: Stretch = { filesOf: new Map(), invalid: 0 };
  for (const [index, { stamp, record }] of checked.entries()) {
    let files: ReadyFile[] = [];
    if (!record) stretch.invalid++;
    else if (wanted.has(record)) {
      files = await gatherFiles(api, record, currentPages.get(record.id) ?? []);
      stretch.filesOf.set(record, files);
    }

    // Storing after each download means that a broken connection costs one receipt's files, not a page's.
    const endsPage = index === checked.length - 1;
    if (endsPage || downloadsAmong(files).length > 0) {
      await commit(stretch, stamp, endsPage && !more);
      stretch = { filesOf: new Map(), invalid: 0 };
    }
  }
}

export async function pullChanges(api: SyncApi): Promise<void> {
  let page: PullReply;
  do {
    page = await api.pull((await readDb(readSyncState)).lastSyncAt);
    if (page.changes.length === 0) return;
    await storePage(api, page);
  } while (page.more);
}
