import { z } from 'zod';

import { MAX_BATCH_RECORDS } from '@/protocol/calls';
import { recordSchema, type SyncRecord } from '@/protocol/records';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { Failure } from '@/src/utils/failure';

import { byBackupPath, contentsOf, MANIFEST_PATH, partPath, type Contents } from '../domain/archiveLayout';
import type { ArchiveSource } from './archiveIo';
import { listZipEntries, type ZipEntry } from './zipArchive';

const partSchema = z.array(recordSchema).max(MAX_BATCH_RECORDS);

export interface OpenBackup extends Contents {
  readPart(index: number): Promise<SyncRecord[]>;
  /** Null if the backup's copy is gone or does not match. */
  readFile(sha256: string): Promise<Bytes | null>;
}

/** Undefined for what is no JSON. */
async function readJson(entry: ZipEntry | undefined): Promise<unknown> {
  const bytes = await entry?.read({ checkCrc32: true });
  if (!bytes) throw new Failure('backup-damaged');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

/** Fails with the reason if this is no whole backup that the app can read. No entry's name becomes a path. */
export async function openBackup(source: ArchiveSource): Promise<OpenBackup> {
  const entries = byBackupPath(await listZipEntries(source));
  const contents = contentsOf(await readJson(entries.get(MANIFEST_PATH)));
  return {
    ...contents,
    async readPart(index) {
      const { data } = partSchema.safeParse(await readJson(entries.get(partPath(index))));
      if (!data) throw new Failure('backup-damaged');
      return data;
    },
    async readFile(sha256) {
      const bytes = await entries.get(contents.files[sha256] ?? '')?.read();
      return bytes && (await sha256Of(bytes)) === sha256 ? bytes : null;
    },
  };
}
