import { SYNC_COLUMNS } from '../format1';
import type { Step } from '../Step';

// A page gets the id of `withAttachmentIds` and its receipt's version, as it does in the server's migration.
// All are queued, since the server may hold a later version of the receipt that lacks one of them.
export const SYNC_STEPS: Step[] = [
  `
ALTER TABLE categories ADD COLUMN merged_into TEXT;

CREATE TABLE attachment_records (
  id TEXT PRIMARY KEY,
  receipt_id TEXT NOT NULL,
  position REAL NOT NULL,
  kind TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  source_sha256 TEXT NOT NULL,
  ${SYNC_COLUMNS}
);
CREATE INDEX attachment_records_by_receipt ON attachment_records (receipt_id);
CREATE INDEX attachment_records_to_push ON attachment_records (queued);

INSERT INTO attachment_records
SELECT
  receipt_id || '.' || sha256 || '.' || (row_number() OVER (PARTITION BY receipt_id, sha256 ORDER BY position) - 1),
  receipt_id, position, kind, mime_type, page_count, bytes, sha256, source_sha256, updated_at, updated_by, 1, 0
FROM attachments JOIN receipts ON receipts.id = receipt_id;
`,
];
