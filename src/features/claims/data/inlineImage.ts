import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

export type InlineOptions = { format: 'jpeg' | 'png'; quality: number; maxPixels: number };

/** The image as a `data:` address, which is the only kind that iOS prints. */
export async function inlineImage(
  uri: string,
  { format, quality, maxPixels }: InlineOptions,
): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const whole = await context.renderAsync();
  const scale = Math.min(1, Math.sqrt(maxPixels / (whole.width * whole.height)));
  const fitted = await context.resize({ width: Math.ceil(whole.width * scale) }).renderAsync();
  try {
    const saved = await fitted.saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: quality,
    });
    const file = new File(saved.uri);
    const base64 = await file.base64();
    file.delete();
    return `data:image/${format};base64,${base64}`;
  } finally {
    for (const held of [whole, fitted, context]) held.release();
  }
}
