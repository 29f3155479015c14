import { palettes } from '@/src/infrastructure/theme/tokens';
import { Failure } from '@/src/utils/failure';

import type { DecodePhoto } from './DecodedPhoto';

// expo-image-manipulator's browser build encodes a full-size PNG at every step and turns transparency black.
export const decodePhoto: DecodePhoto = async (bytes, turnClockwise) => {
  const bitmap = await createImageBitmap(new Blob([bytes])).catch((cause: unknown) => {
    throw new Failure('unsupported', { cause });
  });
  const { width, height } = bitmap;
  return {
    async encode({ mimeType, quality }) {
      const canvas = turnClockwise ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d');
      if (!context) throw new Failure('unsupported');
      if (turnClockwise) context.setTransform(0, 1, -1, 0, height, 0);
      context.fillStyle = palettes.light.paper;
      context.fillRect(0, 0, width, height);
      context.drawImage(bitmap, 0, 0);
      const blob = await canvas.convertToBlob({ type: mimeType, quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
    release: () => bitmap.close(),
  };
};
