import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { copyAsync, getInfoAsync } from 'expo-file-system/legacy';

import type { Bytes } from '@/src/infrastructure/files/FileStorage';

// `File` opens only the content URIs of Android's document picker, and not those that mail apps share.
export const isContentUri = (uri: string): boolean => uri.startsWith('content:');

export async function sizeAt(uri: string): Promise<number> {
  if (!isContentUri(uri)) return new File(uri).size;
  const info = await getInfoAsync(uri);
  return info.exists ? info.size : 0;
}

export function copyIncoming(contentUri: string, target: File): Promise<void> {
  return copyAsync({ from: contentUri, to: target.uri });
}

export async function bytesAt(uri: string): Promise<Bytes> {
  if (!isContentUri(uri)) return new File(uri).bytes();
  const copy = new File(Paths.cache, randomUUID());
  try {
    await copyIncoming(uri, copy);
    return await copy.bytes();
  } finally {
    removeTemporaryFile(copy.uri);
  }
}

export function removeTemporaryFile(uri: string): void {
  try {
    new File(uri).delete();
  } catch {
    // It is gone already, or the system will clear it with the cache.
  }
}
