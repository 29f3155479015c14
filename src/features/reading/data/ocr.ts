import type { File } from 'expo-file-system';

import { documentFiles } from '@/src/infrastructure/files/documentFiles';

import { recogniseWithMlKit } from './mlKit/recogniseWithMlKit';
import type { OcrPlatform } from './OcrPlatform';

export const ocr: OcrPlatform<File> = {
  recogniseFile: async (localPath, signal) =>
    recogniseWithMlKit(await documentFiles.uriOf(localPath), signal),
  recognisePicture: (file, signal) => recogniseWithMlKit(file.uri, signal).finally(() => file.delete()),
  // ML Kit's model is linked into the app, so there is nothing to fetch.
  warmUp: () => undefined,
};
