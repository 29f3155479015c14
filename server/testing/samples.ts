import { createHash, randomUUID } from 'node:crypto';

import { withAttachmentIds } from '../../protocol/records';
import { SAMPLE_RECEIPT } from '../../test/support/sampleReceipt';

const { pages: _pages, ...SAMPLE_CONTENT } = SAMPLE_RECEIPT;

export const hashOf = (bytes: Uint8Array | string) => createHash('sha256').update(bytes).digest('hex');

export function pageOf(bytes: Uint8Array) {
  const sha256 = hashOf(bytes);
  return {
    kind: 'image',
    mimeType: 'image/jpeg',
    pageCount: 1,
    bytes: bytes.length,
    sha256,
    sourceSha256: sha256,
  };
}

export function attachmentRecord(
  { id: receiptId, updatedAt, updatedBy }: ReturnType<typeof receiptRecord>,
  bytes: Uint8Array,
  head = {},
) {
  const { recordId: id, page } = withAttachmentIds(receiptId, [pageOf(bytes)])[0]!;
  const content = { receiptId, position: 0, ...page };
  return { kind: 'attachment', id, updatedAt, updatedBy, deleted: false, ...head, content };
}

export function receiptRecord(head = {}, content = {}) {
  return {
    kind: 'receipt',
    id: randomUUID(),
    updatedAt: 1_700_000_000_000,
    updatedBy: 'phone',
    deleted: false,
    ...head,
    content: { ...SAMPLE_CONTENT, archived: false, createdAt: 1_700_000_000_000, ...content },
  };
}
