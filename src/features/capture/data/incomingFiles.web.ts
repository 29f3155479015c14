import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { dropParkedFile, parkedFile } from '@/src/infrastructure/webApp/parkedShares';

// In a browser, an incoming file is an object URL, or one that the service worker has parked.
const isParked = (uri: string): boolean => uri.startsWith('http');
const blobAt = async (uri: string): Promise<Blob> =>
  isParked(uri) ? parkedFile(uri) : (await fetch(uri)).blob();

export async function sizeAt(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function bytesAt(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export function removeTemporaryFile(uri: string): void {
  if (isParked(uri)) dropParkedFile(uri).catch(console.warn);
  else URL.revokeObjectURL(uri);
}
