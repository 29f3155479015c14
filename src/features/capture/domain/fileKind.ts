import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import { Failure } from '@/src/utils/failure';
import { MAX_PIXELS } from '@/src/utils/limits';

/** A file outside the app's storage: picked, shared, dropped or just photographed. */
export interface IncomingFile {
  uri: string;
  name?: string | null;
  size?: number | null;
  /** A copy made for this app alone, which is removed once it has been stored. */
  temporary?: boolean;
}

// Readers of PDF accept this much before the header, and some mail programs put a line there.
const PDF_HEADER_REACH = 1024;

const latin1 = (bytes: Uint8Array): string => String.fromCharCode(...bytes);

// Enough for the long trail of servers and signatures that comes before a mail's sender.
const MAIL_HEADER_REACH = 65_536;
const FIRST_HEADER = /^(?:\xef\xbb\xbf)?\s*(?:From [^\n]+\n)?[\w-]+:/;
const SECOND_HEADER = /^(?:date|subject|to|message-id|mime-version|received):/im;

function isMail(bytes: Uint8Array): boolean {
  const start = Array.from(bytes.subarray(0, MAIL_HEADER_REACH), (byte) => String.fromCharCode(byte)).join(
    '',
  );
  const [headers = ''] = start.trimStart().split(/\n\r?\n/, 1);
  return (
    FIRST_HEADER.test(headers) && /^(?:\xef\xbb\xbf)?from:/im.test(headers) && SECOND_HEADER.test(headers)
  );
}

/** Tells by content alone, and refuses an oversized image before anything decodes it. */
export function fileKindOf(bytes: Uint8Array, name?: string | null): ImageType | 'pdf' | 'mail' {
  const image = imageDimensionsFromData(bytes);
  if (image) {
    if (image.width * image.height > MAX_PIXELS) throw new Failure('too-many-pixels');
    return image.type;
  }
  // A mail can hold a PDF's header as it is.
  if (isMail(bytes)) return 'mail';
  if (latin1(bytes.subarray(0, PDF_HEADER_REACH)).includes('%PDF-')) return 'pdf';
  throw new Failure(/\.pdf$/i.test(name ?? '') ? 'pdf-cannot-open' : 'unsupported');
}

const JPEG = { end: 0xffd9, scan: 0xffda, comment: 0xfffe, firstApp: 0xffe0, lastApp: 0xffef };
// JFIF, the colour profile and Adobe's colour transform say how to draw, and nothing else.
const HARMLESS_JPEG_SEGMENTS = [0xffe0, 0xffe2, 0xffee];
const HARMLESS_PNG_CHUNKS = /^(IHDR|PLTE|IDAT|tRNS|gAMA|cHRM|sRGB|iCCP|cICP|sBIT|bKGD|pHYs)$/;

function isBareJpeg(view: DataView): boolean {
  for (let at = 2; at + 4 <= view.byteLength; at += 2 + view.getUint16(at + 2)) {
    const marker = view.getUint16(at);
    if (marker === JPEG.scan) return view.getUint16(view.byteLength - 2) === JPEG.end;
    const isApp = marker >= JPEG.firstApp && marker <= JPEG.lastApp;
    if (marker >= JPEG.comment || marker < 0xffc0) return false;
    if (isApp && !HARMLESS_JPEG_SEGMENTS.includes(marker)) return false;
  }
  return false;
}

function isBarePng(view: DataView, bytes: Uint8Array): boolean {
  for (let at = 8; at + 12 <= view.byteLength; at += 12 + view.getUint32(at)) {
    const chunk = latin1(bytes.subarray(at + 4, at + 8));
    if (chunk === 'IEND') return at + 12 === view.byteLength;
    if (!HARMLESS_PNG_CHUNKS.test(chunk)) return false;
  }
  return false;
}

/** True for a JPEG or PNG of pixels alone. With no rotation or location to lose, it is stored as it is. */
export function isBareImage(bytes: Uint8Array, type: ImageType): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return (type === 'jpeg' && isBareJpeg(view)) || (type === 'png' && isBarePng(view, bytes));
}
