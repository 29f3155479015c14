import { randomUUID } from 'expo-crypto';

import { countPdfPages } from '@/src/infrastructure/pdf/pdfDocuments';
import { openTextFile } from '@/src/features/reading/data';
import { pageCountOf } from '@/src/features/reading/domain';
import type { Attachment } from '@/src/features/receipts/domain';
import { removeAttachmentFiles, writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { documentFiles } from '@/src/infrastructure/files/documentFiles';
import type { Bytes } from '@/src/infrastructure/files/FileStorage';
import { sha256Of } from '@/src/infrastructure/files/sha256';
import { Failure } from '@/src/utils/failure';
import { MAX_FILE_BYTES } from '@/src/utils/limits';

import { fileKindOf, isBareImage, type IncomingFile } from '../domain/fileKind';
import type { PhotoEncoding } from './DecodedPhoto';
import { decodePhoto } from './decodePhoto';
import { bytesAt, sizeAt } from './incomingFiles';

type Content = Pick<Attachment, 'kind' | 'mimeType'> & { bytes: Bytes };

const PAGE_COUNTERS: Record<Attachment['kind'], (localPath: string) => Promise<number>> = {
  image: async () => 1,
  pdf: countPdfPages,
  text: (localPath) => openTextFile(localPath).then(pageCountOf),
};

// Encoding again can push a file past the size limit. The next step is taken only then.
const PNG: PhotoEncoding = { mimeType: 'image/png', quality: 1 };
const JPEG_STEPS = [0.92, 0.75, 0.5].map((quality): PhotoEncoding => ({ mimeType: 'image/jpeg', quality }));

/** Refuses an oversized file before reading it. */
export async function readIncoming({ uri, size }: IncomingFile): Promise<Bytes> {
  if ((size || (await sizeAt(uri))) > MAX_FILE_BYTES) throw new Failure('too-large');
  const bytes = await bytesAt(uri);
  // Another app may have stated a wrong size.
  if (bytes.length > MAX_FILE_BYTES) throw new Failure('too-large');
  return bytes;
}

/** The content to store: a PDF or a mail as it is, a photo upright and without its location. */
async function contentOf(bytes: Bytes, name: IncomingFile['name'], turnClockwise = false): Promise<Content> {
  const kind = fileKindOf(bytes, name);
  if (kind === 'pdf') return { bytes, kind, mimeType: 'application/pdf' };
  if (kind === 'mail') return { bytes, kind: 'text', mimeType: 'message/rfc822' };

  const photo = await decodePhoto(bytes, turnClockwise);
  try {
    if (!turnClockwise && isBareImage(bytes, kind))
      return { bytes, kind: 'image', mimeType: `image/${kind}` };
    for (const encoding of kind === 'png' || kind === 'gif' ? [PNG, ...JPEG_STEPS] : JPEG_STEPS) {
      const encoded = await photo.encode(encoding);
      if (encoded.length <= MAX_FILE_BYTES)
        return { bytes: encoded, kind: 'image', mimeType: encoding.mimeType };
    }
    throw new Failure('too-large');
  } finally {
    photo.release();
  }
}

async function store({ bytes, kind, mimeType }: Content, sourceSha256: string): Promise<Attachment> {
  const sha256 = await sha256Of(bytes);
  const localPath = await writeAttachmentFile(bytes, mimeType);
  try {
    const pageCount = await PAGE_COUNTERS[kind](localPath);
    return {
      id: randomUUID(),
      kind,
      mimeType,
      localPath,
      pageCount,
      bytes: bytes.length,
      sha256,
      sourceSha256,
    };
  } catch (error) {
    await removeAttachmentFiles([localPath]);
    throw error;
  }
}

/** Checks a file against the limits and writes it to the app's storage. No row names it yet. */
export async function storeIncoming(file: IncomingFile): Promise<Attachment> {
  const bytes = await readIncoming(file);
  return store(await contentOf(bytes, file.name), await sha256Of(bytes));
}

/** Writes shared text to the app's storage as a page. No row names it yet. */
export async function storeText(text: string): Promise<Attachment> {
  const bytes = new TextEncoder().encode(text);
  return store({ bytes, kind: 'text', mimeType: 'text/plain' }, await sha256Of(bytes));
}

/** Writes a copy of a photo, turned a quarter clockwise. The original may belong to a saved receipt. */
export async function storeTurned(page: Attachment): Promise<Attachment> {
  return store(await contentOf(await documentFiles.read(page.localPath), null, true), page.sourceSha256);
}
