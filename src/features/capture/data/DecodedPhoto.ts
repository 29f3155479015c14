import type { Bytes } from '@/src/infrastructure/files/FileStorage';

export type PhotoEncoding = { mimeType: 'image/jpeg' | 'image/png'; quality: number };

/** A photo's pixels, upright and with none of its file's metadata. */
export interface DecodedPhoto {
  encode(encoding: PhotoEncoding): Promise<Bytes>;
  release(): void;
}

/** Rejects with the failure `unsupported` where the platform cannot draw the image. */
export type DecodePhoto = (bytes: Bytes, turnClockwise: boolean) => Promise<DecodedPhoto>;
