import { Camera } from 'expo-camera';
import { Paths } from 'expo-file-system';
import DocumentScanner from 'react-native-document-scanner-plugin';

import { failureCodeOf } from '@/src/utils/failure';
import { MAX_PAGES } from '@/src/utils/limits';

import type { IncomingFile } from '../domain/fileKind';

// How the scanner names the pages that it leaves in Documents on iOS: page number, then time.
const SCAN_NAME = /^DOCUMENT_SCAN_(\d+)_/;

const asPage = (uri: string): IncomingFile => ({ uri, temporary: true });

/** Empty if the user cancels. Null where the system's scanner cannot run, and the app's camera takes over. */
export async function scanPages(): Promise<IncomingFile[] | null> {
  if (!(await Camera.requestCameraPermissionsAsync()).granted) return null;
  try {
    const { scannedImages = [] } = await DocumentScanner.scanDocument({
      croppedImageQuality: 92,
      maxNumDocuments: MAX_PAGES,
    });
    return scannedImages.map(asPage);
  } catch (error) {
    if (failureCodeOf(error) === 'storage-full') throw error;
    return null;
  }
}

/** The pages of a scan that the app never got to store, in order. */
export function strandedScans(): IncomingFile[] {
  const pageNumber = (name: string): number => Number(SCAN_NAME.exec(name)?.[1]);
  return Paths.document
    .list()
    .filter(({ name }) => SCAN_NAME.test(name))
    .sort((first, second) => pageNumber(first.name) - pageNumber(second.name))
    .map(({ uri }) => asPage(uri));
}
