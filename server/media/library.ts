import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { BOUNDS } from '../../protocol/records';
import { listAccounts } from '../accounts';
import type { Config } from '../config';
import type { ServerDb } from '../tables';
import { changesSince } from '../records';
import { Refusal } from '../refusal';
import { bucketStore } from './bucketStore';
import { folderStore } from './folderStore';
import type { MediaStore, StoredFile } from './MediaStore';

/** A file goes up before its record, so one that no record names is left alone for this long. */
const GRACE_MS = 24 * 60 * 60_000;

export interface MediaLibrary {
  receive(account: string, sha256: string, body: Readable): Promise<void>;
  /** A yes spares the device the upload, so it also restarts the file's grace period. */
  holds(account: string, sha256: string): Promise<boolean>;
  open(account: string, sha256: string): Promise<StoredFile | null>;
  /** Removes the files that no receipt has any more, and uploads that a crash left behind. */
  sweep(): Promise<void>;
}

async function writeChecked(body: Readable, sha256: string, path: string): Promise<void> {
  const hash = createHash('sha256');
  async function* checked(): AsyncGenerator<Buffer> {
    let bytes = 0;
    // Destroying the request would close the socket before the refusal is sent.
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      bytes += chunk.length;
      if (bytes > BOUNDS.fileBytes) throw new Refusal(413, 'A file can have 30 MB at most.');
      hash.update(chunk);
      yield chunk;
    }
  }
  await pipeline(checked, createWriteStream(path, { flush: true }));
  if (hash.digest('hex') !== sha256) throw new Refusal(400, 'The file does not match its hash.');
}

/** A deleted receipt's attachments keep their records, but not their files. */
async function hashesInUse(db: ServerDb, account: string): Promise<Set<string>> {
  const live = new Map<string, { receiptId: string; sha256: string }>();
  const deletedReceipts = new Set<string>();
  for (let since = 0, more = true; more;) {
    const page = await changesSince(db, account, since);
    for (const { stamp, record } of page.changes) {
      if (record.kind === 'attachment' && !record.deleted) live.set(record.id, record.content);
      if (record.kind === 'receipt') deletedReceipts[record.deleted ? 'add' : 'delete'](record.id);
      since = stamp;
    }
    more = page.more;
  }
  const pages = [...live.values()].filter(({ receiptId }) => !deletedReceipts.has(receiptId));
  return new Set(pages.map(({ sha256 }) => sha256));
}

async function sweepAccount(db: ServerDb, store: MediaStore, account: string, before: number): Promise<void> {
  const inUse = await hashesInUse(db, account);
  const files = await db.selectFrom('media').select('sha256').where('account', '=', account).execute();
  for (const { sha256 } of files.filter((file) => !inUse.has(file.sha256))) {
    // The row stays locked until the file is gone, so no device is told yes in between.
    await db.transaction().execute(async (transaction) => {
      const { numDeletedRows } = await transaction
        .deleteFrom('media')
        .where((row) => row.and({ account, sha256 }))
        .where('offered_at', '<', before)
        .executeTakeFirstOrThrow();
      if (numDeletedRows > 0) await store.remove(`${account}/${sha256}`);
    });
  }
}

export async function openMediaLibrary(db: ServerDb, { bucket, DATA_DIR }: Config): Promise<MediaLibrary> {
  const store = bucket ? bucketStore(bucket) : folderStore(join(DATA_DIR, 'media'));
  const uploads = join(DATA_DIR, 'uploads');
  await mkdir(uploads, { recursive: true, mode: 0o700 });

  const noteOffer = (account: string, sha256: string): Promise<unknown> =>
    db
      .insertInto('media')
      .values({ account, sha256, offered_at: Date.now() })
      .onConflict((conflict) =>
        conflict.columns(['account', 'sha256']).doUpdateSet({ offered_at: Date.now() }),
      )
      .execute();

  return {
    async receive(account, sha256, body) {
      const path = join(uploads, randomUUID());
      try {
        await writeChecked(body, sha256, path);
        await noteOffer(account, sha256);
        await store.put(`${account}/${sha256}`, path);
      } finally {
        await rm(path, { force: true });
      }
    },
    async holds(account, sha256) {
      await noteOffer(account, sha256);
      return store.has(`${account}/${sha256}`);
    },
    open: (account, sha256) => store.open(`${account}/${sha256}`),
    async sweep() {
      const before = Date.now() - GRACE_MS;
      for (const account of await listAccounts(db)) await sweepAccount(db, store, account, before);
      for (const name of await readdir(uploads)) {
        const path = join(uploads, name);
        const upload = await stat(path).catch(() => null);
        if (upload && upload.mtimeMs < before) await rm(path, { force: true });
      }
    },
  };
}
