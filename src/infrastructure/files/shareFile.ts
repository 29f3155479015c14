import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Bytes } from './FileStorage';

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: Bytes | string;
}

// iOS never settles a share that is cancelled inside the chosen app. A refusal comes well within this time.
const REFUSAL_WAIT_MS = 1000;

const outbox = (): Directory => new Directory(Paths.cache, 'outgoing');

let holdsEarlierCopies = true;

/** Removes the copies made for sharing. The receiving app reads them late, so they outlast their share. */
export function clearSharedFiles(): void {
  if (outbox().exists) outbox().delete();
  holdsEarlierCopies = false;
}

/** The address of a copy that another app may read. */
export function outgoingCopyOf({ name, content }: OutgoingFile): string {
  if (holdsEarlierCopies) clearSharedFiles();
  const file = new File(outbox(), randomUUID(), name);
  file.create({ intermediates: true });
  file.write(content);
  return file.uri;
}

export async function openShareSheet(uri: string, name: string, mimeType: string): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    shareAsync(uri, { mimeType, dialogTitle: name }),
    new Promise((resolve) => (timer = setTimeout(resolve, REFUSAL_WAIT_MS))),
  ]).finally(() => clearTimeout(timer));
}

/** Hands a copy of the file to the system's share sheet. */
export async function shareFile(file: OutgoingFile): Promise<void> {
  await openShareSheet(outgoingCopyOf(file), file.name, file.mimeType);
}
