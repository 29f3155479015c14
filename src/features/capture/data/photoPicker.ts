import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { IncomingFile } from '../domain/fileKind';

function filesOf(assets: ImagePickerAsset[] | null): IncomingFile[] {
  // The picker's copies in the cache still hold the photos' location.
  return (assets ?? []).map(({ uri, fileName, fileSize }) => ({
    uri,
    name: fileName,
    size: fileSize,
    temporary: true,
  }));
}

/** Empty if the user cancels. The system's picker needs no permission. */
export async function pickPhotos(): Promise<IncomingFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    // The system's own limit. Android throws on a number above it, which is usually 100.
    selectionLimit: 0,
    // The original bytes, so that the same photo has the same hash the next time.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return filesOf(assets);
}

/** The photos that were picked while Android had closed the app behind the picker. */
export async function strandedPhotos(): Promise<IncomingFile[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? filesOf(result.assets) : [];
}
