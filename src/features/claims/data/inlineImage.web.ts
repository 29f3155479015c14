import type { InlineOptions } from './inlineImage';

/** In a browser the image manipulator encodes each step at full size and never frees it. A canvas does neither. */
export async function inlineImage(
  uri: string,
  { format, quality, maxPixels }: InlineOptions,
): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const scale = Math.min(1, Math.sqrt(maxPixels / (image.width * image.height)));

  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const surface = canvas.getContext('2d') as CanvasRenderingContext2D;
  surface.imageSmoothingQuality = 'high';
  surface.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL(`image/${format}`, quality);
}
