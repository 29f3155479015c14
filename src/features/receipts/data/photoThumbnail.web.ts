import { LRUCache } from 'lru-cache';

import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import { MAX_PAGES } from '@/src/utils/limits';
import { createSerialQueue } from '@/src/utils/serialQueue';

const thumbnails = new LRUCache<string, string>({
  max: 2 * MAX_PAGES,
  dispose: (url) => URL.revokeObjectURL(url),
});

/** One at a time, so that one photo's pixels are all that is in memory. */
const inTurn = createSerialQueue();

async function shrink(localPath: string, width: number): Promise<string> {
  const photo = new Blob([await documentFiles.read(localPath)]);
  const small = await createImageBitmap(photo, { resizeWidth: width, resizeQuality: 'medium' });
  const canvas = new OffscreenCanvas(small.width, small.height);
  canvas.getContext('2d')?.drawImage(small, 0, 0);
  small.close();
  return URL.createObjectURL(await canvas.convertToBlob());
}

/** A browser keeps a photo at its full size however small it is shown, so it gets a small copy. */
export async function photoThumbnailUri(localPath: string, width: number): Promise<string> {
  const key = `${localPath} ${width}`;
  return (
    thumbnails.get(key) ??
    inTurn(async () => {
      const url = thumbnails.get(key) ?? (await shrink(localPath, width));
      thumbnails.set(key, url);
      return url;
    })
  );
}
