import { createHash, randomUUID } from 'node:crypto';

import { create } from 'axios';

import { FORMAT, withAttachmentIds } from '../../protocol/records';
import { SAMPLE_RECEIPT } from '../../test/support/sampleReceipt';

const { pages: _pages, ...SAMPLE_CONTENT } = SAMPLE_RECEIPT;

export const hashOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

export function pageOf(bytes) {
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

export function attachmentRecord({ id: receiptId, updatedAt, updatedBy }, bytes, head = {}) {
  const [{ recordId: id, page }] = withAttachmentIds(receiptId, [pageOf(bytes)]);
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

/** Plain HTTP calls, which resolve whatever the status. */
export function callerOf(target, token?) {
  const http = create({
    ...target,
    proxy: false,
    params: { format: FORMAT },
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  return {
    http,
    join: (code) => http.post('/devices', { code, deviceName: 'Test phone' }),
    push: (...records) => http.post('/sync/push', { records }),
    upload: (bytes, sha256 = hashOf(bytes)) =>
      http.put(`/media/${sha256}`, bytes, { headers: { 'Content-Type': 'application/octet-stream' } }),
    download: (sha256) => http.get(`/media/${sha256}`, { responseType: 'arraybuffer' }),
    async pullAll(since = 0) {
      const changes = [];
      for (let more = true; more;) {
        const { data } = await http.get('/sync/pull', { params: { since: changes.at(-1)?.stamp ?? since } });
        changes.push(...data.changes);
        more = data.more;
      }
      return changes;
    },
  };
}
