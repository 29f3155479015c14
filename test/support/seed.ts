import { randomUUID } from 'node:crypto';

import { blankMerchant, putMerchant } from '@/src/features/merchants/data/merchantStore';
import { withClues } from '@/src/features/merchants/domain/clues';
import { putReceipt } from '@/src/features/receipts/data/receiptStore';
import { putTranscript } from '@/src/features/receipts/data/transcriptStore';
import { writeDb } from '@/src/infrastructure/database/database';
import { writeAttachmentFile } from '@/src/infrastructure/files/attachmentFiles';
import { sha256Of } from '@/src/infrastructure/files/sha256';

import { SAMPLE_RECEIPT } from './sampleReceipt';

export async function seedMerchant(name, contact = {}) {
  const merchant = withClues({ ...blankMerchant(name), ...contact }, []);
  await writeDb(['merchants'], (db) => putMerchant(db, merchant));
  return merchant.id;
}

export async function seedReceipt(content = {}, id = randomUUID()) {
  await writeDb(['receipts', 'reminders'], (db) =>
    putReceipt(db, id, {
      ...SAMPLE_RECEIPT,
      ...content,
    }),
  );
  return id;
}

export async function seedTranscript(receiptId, text, items = []) {
  await writeDb(['receipts', 'reminders'], (db) =>
    putTranscript(db, receiptId, { text, items, language: null }),
  );
}

export const itemNamed = (name, more = {}) => ({
  name,
  amount: null,
  serial: null,
  warrantyMonths: null,
  ...more,
});

/** Stores a file and returns it as a page for `seedReceipt`. */
export async function seedPage(
  content: string | Uint8Array = 'page',
  mimeType = 'image/jpeg',
  pageCount = 1,
) {
  const bytes = new Uint8Array(Buffer.from(content));
  const sha256 = await sha256Of(bytes);
  return {
    id: randomUUID(),
    kind: mimeType === 'application/pdf' ? 'pdf' : 'image',
    mimeType,
    localPath: await writeAttachmentFile(bytes, mimeType),
    pageCount,
    bytes: bytes.length,
    sha256,
    sourceSha256: sha256,
  };
}
