import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { OWN_COPY } from '@/src/features/capture/data';
import { openShareSheet } from '@/src/infrastructure/files/shareFile';

import { PICKED_TYPES, ZIP_TYPE, type ArchiveSink, type ArchiveSource } from './archiveIo';
import { sinkInto, sourceAt } from './phoneFiles';

const workFolder = (): Directory => new Directory(Paths.cache, 'backups');

/** Removes the archives that were made or picked before that time. Each lies in a folder named by its own. */
export async function removeWorkFiles(before: number): Promise<void> {
  if (!workFolder().exists) return;
  for (const entry of workFolder().list()) if (Number(entry.name) <= before) entry.delete();
}

/** A file that ends in the system's share sheet. */
export async function createOutgoingArchive(name: string): Promise<ArchiveSink> {
  const file = new File(workFolder(), String(Date.now()), name);
  return sinkInto(file, () => openShareSheet(file.uri, name, ZIP_TYPE));
}

/** Null if the user cancels. Otherwise the function that opens their file, which can take a while. */
export async function pickArchive(): Promise<(() => Promise<ArchiveSource>) | null> {
  // The picker's own copying would hold up Android's main thread.
  const { assets } = await getDocumentAsync({ type: PICKED_TYPES, copyToCacheDirectory: false });
  const [picked] = assets ?? [];
  if (!picked) return null;
  return async () => {
    // Only a file of the app's own can be read out of order. Under the name 0, the next tidying takes it.
    const folder = new Directory(workFolder(), '0');
    folder.create({ intermediates: true, idempotent: true });
    const copy = new File(folder, 'picked.zip');
    if (copy.exists) copy.delete();
    if (OWN_COPY.test(picked.uri)) new File(picked.uri).move(copy);
    else await copyAsync({ from: picked.uri, to: copy.uri });
    return sourceAt(copy);
  };
}
