import { Failure } from '@/src/utils/failure';

import { documentFiles } from './documentFiles';
import type { Bytes } from './FileStorage';
import { sha256Of } from './sha256';

export interface HashedFile {
  localPath: string;
  sha256: string;
}

/** Gets a sound copy from elsewhere and stores it in the place of the lost one. Null if there is none. */
export type FileRescue = (file: HashedFile) => Promise<Bytes | null>;

let rescue: FileRescue | null = null;

/** Sync sets this while it runs. */
export function setFileRescue(next: FileRescue | null): void {
  rescue = next;
}

/** The file as this device has it, or what is wrong with it. */
export async function inspectFile(file: HashedFile): Promise<Bytes | 'page-missing' | 'page-damaged'> {
  if (!(await documentFiles.exists(file.localPath))) return 'page-missing';
  const bytes = await documentFiles.read(file.localPath);
  return (await sha256Of(bytes)) === file.sha256 ? bytes : 'page-damaged';
}

export async function hasSoundFile(file: HashedFile): Promise<boolean> {
  return typeof (await inspectFile(file)) !== 'string';
}

/** Bytes that match the hash, fetched again if need be. Fails with `page-missing` or `page-damaged`. */
export async function readCheckedFile(file: HashedFile): Promise<Bytes> {
  const found = await inspectFile(file);
  if (typeof found !== 'string') return found;
  const fetched = await rescue?.(file);
  if (!fetched) throw new Failure(found);
  return fetched;
}
