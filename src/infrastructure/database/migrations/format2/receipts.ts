import { SYNC_COLUMNS } from '../format1';
import type { Step } from '../Step';

export const RECEIPT_STEPS: Step[] = [
  `
ALTER TABLE receipts ADD COLUMN items TEXT;
ALTER TABLE receipts ADD COLUMN seller TEXT;
ALTER TABLE receipts ADD COLUMN origins TEXT NOT NULL DEFAULT '{}';
ALTER TABLE receipts ADD COLUMN consumable INTEGER NOT NULL DEFAULT 0;
UPDATE receipts SET sub_totals = (
  SELECT json_group_array(json_object('amount', value, 'leftOut', json('false'))) FROM json_each(receipts.sub_totals)
) WHERE sub_totals <> '[]';

CREATE TABLE transcripts (
  id TEXT PRIMARY KEY,
  text TEXT NOT NULL,
  items TEXT NOT NULL,
  language TEXT,
  ${SYNC_COLUMNS}
);
CREATE INDEX transcripts_to_push ON transcripts (queued);
`,
];
