import { imageDimensionsFromData } from 'image-dimensions';
import PostalMime, { decodeWords, type Attachment, type Email } from 'postal-mime';

import { cleanText } from '@/src/utils/cleanText';
import { Failure } from '@/src/utils/failure';
import { fold } from '@/src/utils/folding';
import { MAX_PIXELS } from '@/src/utils/limits';

import { textOfHtml } from './htmlText';

export interface EnclosedFile {
  kind: 'pdf' | 'image';
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Mail {
  /** From, Date and Subject as lines above the body. */
  text: string;
  /** The attached files that could be an invoice. */
  files: EnclosedFile[];
}

const MAX_FILES = 20;
const MAX_NESTING = 3;
/** Logos and icons are smaller than a legible receipt. */
const MIN_IMAGE_PIXELS = 250_000;
const SMALL_PRINT =
  /(?:^|[^a-z])(?:agb|cg[uv])(?![a-z])|bedingungen|widerruf|datenschutz|terms|conditions|privacy|policy|retractation/;

const bytesOf = ({ content }: Attachment): EnclosedFile['bytes'] => new Uint8Array(content as ArrayBuffer);

/** By content, since shops often label a PDF as plain bytes. */
function enclosedFileOf(attachment: Attachment): EnclosedFile[] {
  if (SMALL_PRINT.test(fold(attachment.filename ?? ''))) return [];
  const bytes = bytesOf(attachment);
  if (String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-') {
    return [{ kind: 'pdf', mimeType: 'application/pdf', bytes }];
  }
  const image = attachment.related ? undefined : imageDimensionsFromData(bytes);
  if (image?.type !== 'jpeg' && image?.type !== 'png') return [];
  const pixels = image.width * image.height;
  const isLegible = pixels >= MIN_IMAGE_PIXELS && pixels <= MAX_PIXELS;
  return isLegible ? [{ kind: 'image', mimeType: `image/${image.type}`, bytes }] : [];
}

/** The date stays as it was written, since that is the sender's own day. */
function headerLinesOf({ headers }: Email): string[] {
  return ['From', 'Date', 'Subject'].flatMap((name) => {
    const value = headers.find(({ key }) => key === name.toLowerCase())?.value;
    return value ? `${name}: ${decodeWords(value).replace(/"/g, '').replace(/\s+/g, ' ')}` : [];
  });
}

/** A mail that was forwarded as an attachment follows the one that carries it. */
export async function parseMail(bytes: Uint8Array, nesting = 0): Promise<Mail> {
  const email = await PostalMime.parse(bytes, { forceRfc822Attachments: true }).catch((cause: unknown) => {
    throw new Failure('unsupported', { cause });
  });
  // The plain part is often a stub that points to the HTML.
  const body = (email.html && cleanText(textOfHtml(email.html))) || email.text || '';
  const text = [...headerLinesOf(email), '', body].join('\n');
  const parts: Mail[] = [{ text, files: email.attachments.flatMap(enclosedFileOf) }];
  const mails = email.attachments.filter(({ mimeType }) => mimeType === 'message/rfc822');
  for (const inner of nesting < MAX_NESTING ? mails.slice(0, MAX_FILES) : []) {
    parts.push(await parseMail(bytesOf(inner), nesting + 1));
  }
  return {
    text: parts.map((part) => part.text.trimEnd()).join('\n\n'),
    files: parts.flatMap(({ files }) => files).slice(0, MAX_FILES),
  };
}
