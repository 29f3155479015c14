import { eq } from 'drizzle-orm';

import { swapFile } from '@/src/features/receipts/data';
import { HttpError } from '@/src/infrastructure/api/httpCaller';
import { readDb, writeDb } from '@/src/infrastructure/database/database';
import { attachments } from '@/src/infrastructure/database/schema';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { inspectFile, type HashedFile } from '@/src/infrastructure/files/checkedFiles';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { sha256Of } from '@/src/infrastructure/files/sha256';

import { listAwaitedPages, type PageRow } from './pageRows';
import { problemOf, type SyncApi } from './syncApi';

/** After so many, the server is taken to be down for files, and the rest wait for the retry. */
const MOST_SETBACKS = 5;

const pagesWithHash = (sha256: string): Promise<PageRow[]> =>
  readDb((db) => db.select().from(attachments).where(eq(attachments.sha256, sha256)));

async function storeFile(page: PageRow, bytes: Bytes): Promise<void> {
  let unused = await writeAttachmentFile(bytes, page.mimeType);
  try {
    unused = await writeDb(['receipts', 'sync'], (db) => swapFile(db, page, unused));
  } finally {
    await removeAttachmentFiles([unused]);
  }
}

async function soundDownload(api: SyncApi, sha256: string): Promise<Bytes | null> {
  const bytes = await api.download(sha256);
  return (await sha256Of(bytes)) === sha256 ? bytes : null;
}

/** Replaces a lost or damaged file by the server's. Null if that has no sound copy. */
export async function fetchAgain(api: SyncApi, { localPath, sha256 }: HashedFile): Promise<Bytes | null> {
  const bytes = await soundDownload(api, sha256);
  const page = (await pagesWithHash(sha256)).find((row) => row.localPath === localPath);
  if (bytes && page) await storeFile(page, bytes);
  return bytes;
}

/** The file transfers of one sync. One that fails holds up no other, and no record but its own. */
export class PageTransfers {
  /** Failures that may pass, such as a 502. The sync is then tried again. */
  readonly setbacks: HttpError[] = [];
  private readonly offered = new Map<string, boolean>();

  constructor(private readonly api: SyncApi) {}

  private async attempt(transfer: () => Promise<boolean>): Promise<boolean> {
    if (this.setbacks.length >= MOST_SETBACKS) return false;
    try {
      return await transfer();
    } catch (error) {
      if (!(error instanceof HttpError) || problemOf(error) !== 'server-error') throw error;
      if (error.mayPass) this.setbacks.push(error);
      return false;
    }
  }

  /** False if it has to be tried again. A file that is lost or damaged here cannot be, and is passed over. */
  async upload(sha256: string): Promise<boolean> {
    const done =
      this.offered.get(sha256) ??
      (await this.attempt(async () => {
        const pages = await pagesWithHash(sha256);
        if (pages.length === 0 || (await this.api.holds(sha256))) return true;
        for (const page of pages) {
          const found = await inspectFile(page);
          if (typeof found === 'string') continue;
          await this.api.upload(sha256, found);
          break;
        }
        return true;
      }));
    this.offered.set(sha256, done);
    return done;
  }

  /** Returns how many files are still missing. */
  async downloadAwaited(): Promise<number> {
    let missing = 0;
    for (const page of (await readDb(listAwaitedPages)).reverse()) {
      const arrived = await this.attempt(async () => {
        const bytes = await soundDownload(this.api, page.sha256);
        if (bytes) await storeFile(page, bytes);
        return bytes !== null;
      });
      if (!arrived) missing++;
    }
    return missing;
  }
}
