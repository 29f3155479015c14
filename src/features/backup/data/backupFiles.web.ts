import { getDocumentAsync } from 'expo-document-picker';

import { downloadBlob } from '@/src/infrastructure/files/downloadBlob';

import { KEEP_FILE_MS, PICKED_TYPES, ZIP_TYPE, type ArchiveSink, type ArchiveSource } from './archiveIo';

async function workFolder(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle('backups', { create: true });
}

/** Removes the archives that were made before that time, and those that a reload cut short, which are empty. */
export async function removeWorkFiles(before: number): Promise<void> {
  const folder = await workFolder();
  for await (const entry of folder.values()) {
    const { size, lastModified } = await (entry as FileSystemFileHandle).getFile();
    if (size === 0 || lastModified <= before) await folder.removeEntry(entry.name);
  }
}

/** Written to the origin's own storage and downloaded from there, so it is never in memory. */
export async function createOutgoingArchive(name: string): Promise<ArchiveSink> {
  const folder = await workFolder();
  const handle = await folder.getFileHandle(String(Date.now()), { create: true });
  const stream = await handle.createWritable();
  const remove = (): Promise<void> => folder.removeEntry(handle.name).catch(() => undefined);
  return {
    write: (bytes) => stream.write(bytes),
    async finish() {
      await stream.close();
      const file = await handle.getFile();
      downloadBlob(file.slice(0, file.size, ZIP_TYPE), name);
      setTimeout(remove, KEEP_FILE_MS);
    },
    discard: () => stream.abort().then(remove, remove),
  };
}

/** Null if the user cancels. Otherwise the function that opens their file. */
export async function pickArchive(): Promise<(() => Promise<ArchiveSource>) | null> {
  const { assets } = await getDocumentAsync({ type: [...PICKED_TYPES, '.zip'], base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return async () => ({
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  });
}
