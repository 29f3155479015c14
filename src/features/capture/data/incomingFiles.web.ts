import type { Bytes } from '@/src/infrastructure/files/FileStorage';

// In a browser, every incoming file is an object URL.
const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function sizeAt(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

export async function bytesAt(uri: string): Promise<Bytes> {
  return new Uint8Array(await (await blobAt(uri)).arrayBuffer());
}

export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
