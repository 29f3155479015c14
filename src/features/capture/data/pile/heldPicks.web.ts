import { MAX_FILE_BYTES } from '@/src/utils/limits';

import type { IncomingFile } from '../../domain/fileKind';

// A picked file's address ends with the page. Storing a pile takes long, so its files are first copied as they are.

const CACHE = 'held-picks';

const keyOf = ({ uri }: IncomingFile): string => `/held/${encodeURIComponent(uri)}`;

export async function holdPicks(files: readonly IncomingFile[]): Promise<void> {
  const cache = await caches.open(CACHE);
  for (const file of files) {
    if (!file.uri.startsWith('blob:') || (file.size ?? 0) > MAX_FILE_BYTES) continue;
    await cache.put(keyOf(file), await fetch(file.uri));
  }
}

/** A file that was picked before a reload, at an address that works now. */
export async function recallPick(file: IncomingFile): Promise<IncomingFile> {
  const held = await caches.match(keyOf(file), { cacheName: CACHE });
  return held ? { ...file, uri: URL.createObjectURL(await held.blob()), temporary: true } : file;
}

export async function releasePicks(): Promise<void> {
  await caches.delete(CACHE);
}
