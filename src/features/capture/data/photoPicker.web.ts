import type { IncomingFile } from '../domain/fileKind';
import { pickDocuments } from './documentPicker';

// expo-image-picker's browser build goes by the extension, and loads an image before its size is checked.
export function pickPhotos(): Promise<IncomingFile[]> {
  return pickDocuments(['image/*']);
}

export async function strandedPhotos(): Promise<IncomingFile[]> {
  return [];
}
