import { randomUUID } from 'expo-crypto';

import { createObservable } from '@/src/utils/observable';

import { documentFiles } from './documentFiles';
import type { Bytes } from './FileStorage';

export const ATTACHMENT_FOLDER = 'attachments';

const EXTENSIONS: Record<string, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'message/rfc822': 'eml',
  'text/plain': 'txt',
};

// A file is written before the row that names it; the sweep must not take it in between.
const writtenSinceLaunch = new Set<string>();

export function extensionOf(mimeType: string): string {
  return EXTENSIONS[mimeType] ?? 'bin';
}

/** Stores a page of a draft or receipt under a new name, and returns its `localPath`. */
export async function writeAttachmentFile(bytes: Bytes, mimeType: string): Promise<string> {
  const path = `${ATTACHMENT_FOLDER}/${randomUUID()}.${extensionOf(mimeType)}`;
  writtenSinceLaunch.add(path);
  try {
    await documentFiles.write(path, bytes);
  } catch (error) {
    await removeAttachmentFiles([path]);
    throw error;
  }
  return path;
}

/** The files that were removed last, for caches of what was drawn from them. */
export const removedFiles = createObservable<readonly string[]>([]);

/** Call it after the rows are gone. A file that will not go now is left to the next launch's sweep. */
export async function removeAttachmentFiles(paths: readonly string[]): Promise<void> {
  await Promise.allSettled(paths.map((path) => documentFiles.remove(path)));
  removedFiles.set(paths);
}

/** Removes what an earlier run wrote but never got to name in a row. */
export async function sweepAttachmentFiles(pathsInUse: ReadonlySet<string>): Promise<void> {
  const paths = await documentFiles.list(ATTACHMENT_FOLDER);
  await removeAttachmentFiles(paths.filter((path) => !pathsInUse.has(path) && !writtenSinceLaunch.has(path)));
}
