// Shares wait on disk from the moment they arrive, which can be long before the database is open.
import { Directory, File, Paths } from 'expo-file-system';

import { copyIncoming, isContentUri, sizeAt } from '@/src/features/capture/data';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { MAX_FILE_BYTES } from '@/src/utils/limits';

import type { Share } from '../domain/share';

let held = 0;

const notesFolder = (): Directory => new Directory(Paths.document, 'arrivals');

/** Android's leave to read another app's file ends with this run. A copy's name is the same for the same address. */
async function lasting(uri: string): Promise<string> {
  if (!isContentUri(uri) || (await sizeAt(uri)) > MAX_FILE_BYTES) return uri;
  const name = await sha256Of(new TextEncoder().encode(uri));
  const folder = new Directory(Paths.cache, 'shared-Inbox');
  folder.create({ idempotent: true });
  const copy = new File(folder, name);
  await copyIncoming(uri, copy);
  return copy.uri;
}

export async function holdShare(share: Share): Promise<void> {
  const note = new File(notesFolder(), `${Date.now()}-${String(++held).padStart(6, '0')}.json`);
  note.create({ intermediates: true });
  note.write(JSON.stringify(share));
  if (!('uris' in share)) return;
  const uris: string[] = [];
  // A file that cannot be copied is left to the import, which tells the user why.
  for (const uri of share.uris) uris.push(await lasting(uri).catch(() => uri));
  note.write(JSON.stringify({ ...share, uris }));
}

/** Gives `keep` each held share in the order of arrival, and then forgets it. */
export async function takeHeldShares(keep: (share: Share) => Promise<void>): Promise<void> {
  const folder = notesFolder();
  if (!folder.exists) return;
  const notes = folder.list().filter((entry) => entry instanceof File);
  for (const note of notes.sort((a, b) => (a.name < b.name ? -1 : 1))) {
    // A note is empty if the app ended just as it was made.
    const text = await note.text();
    if (text) await keep(JSON.parse(text) as Share);
    note.delete();
  }
  folder.delete();
}
