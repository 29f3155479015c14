import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { Failure } from '@/src/utils/failure';

import type { DecodePhoto } from './DecodedPhoto';
import { bytesAt, removeTemporaryFile } from './incomingFiles';

/** Both platforms apply the file's orientation as they load it. */
async function render(uri: string, turnClockwise: boolean): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    return await (turnClockwise ? context.rotate(90) : context).renderAsync();
  } catch (cause) {
    throw new Failure('unsupported', { cause });
  } finally {
    context.release();
  }
}

export const decodePhoto: DecodePhoto = async (bytes, turnClockwise) => {
  const source = new File(Paths.cache, randomUUID());
  try {
    source.create();
    source.write(bytes);
    const image = await render(source.uri, turnClockwise);
    return {
      async encode({ mimeType, quality }) {
        const format = mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
        const { uri } = await image.saveAsync({ format, compress: quality });
        return bytesAt(uri).finally(() => removeTemporaryFile(uri));
      },
      release: () => image.release(),
    };
  } finally {
    removeTemporaryFile(source.uri);
  }
};
