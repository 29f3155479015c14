import { documentFiles } from '@/src/infrastructure/files/documentFiles';

/** On a phone, expo-image decodes a photo no larger than its view. */
export function photoThumbnailUri(localPath: string, _width: number): Promise<string> {
  return documentFiles.uriOf(localPath);
}
