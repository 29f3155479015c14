import { SYNC_COLUMNS } from '../format1';
import type { Step } from '../Step';

// Not OR IGNORE: an upsert that fires the trigger would overrule it.
const QUEUE = 'INSERT INTO search_due SELECT NEW.id WHERE NEW.id NOT IN (SELECT id FROM search_due);';
const REINDEX_RECEIPT = `
  DELETE FROM search_texts WHERE id = NEW.id; DELETE FROM search_grams WHERE id = NEW.id; ${QUEUE}`;
const REINDEX_MERCHANT = `DELETE FROM search_merchants WHERE id = NEW.id; ${QUEUE}`;

function reindexOnChange(table: string, columns: string[], reindex: string): string {
  return `
CREATE TRIGGER search_new_${table} AFTER INSERT ON ${table} BEGIN ${reindex} END;
CREATE TRIGGER search_changed_${table} AFTER UPDATE OF ${columns.join(', ')} ON ${table}
  WHEN ${columns.map((column) => `NEW.${column} IS NOT OLD.${column}`).join(' OR ')} BEGIN ${reindex} END;`;
}

// Until the index has caught up, the folded product still serves as its key for most words.
const SEARCH = `
ALTER TABLE receipts RENAME COLUMN product_folded TO product_key;
CREATE TABLE search_due (id TEXT PRIMARY KEY);
CREATE TABLE search_merchants (id TEXT PRIMARY KEY, key TEXT NOT NULL) WITHOUT ROWID;
CREATE TABLE search_texts (id TEXT PRIMARY KEY, key TEXT NOT NULL);
CREATE TABLE search_grams (id TEXT PRIMARY KEY, grams TEXT NOT NULL);
INSERT INTO search_due SELECT id FROM receipts WHERE deleted = 0 ORDER BY purchase_date;
INSERT OR IGNORE INTO search_due SELECT id FROM merchants;
${reindexOnChange('receipts', ['product', 'items', 'order_number', 'notes', 'seller', 'deleted'], REINDEX_RECEIPT)}
CREATE TRIGGER search_lost_product_key AFTER UPDATE OF product_key ON receipts
  WHEN NEW.product_key = '' AND NEW.product <> '' BEGIN ${REINDEX_RECEIPT} END;
${reindexOnChange('transcripts', ['text', 'items'], REINDEX_RECEIPT)}
${reindexOnChange('merchants', ['name'], REINDEX_MERCHANT)}
`;

// Made anew, since SQLite cannot drop the rule of one reminder for each kind.
const REMINDERS = `
ALTER TABLE reminders RENAME TO reminders_of_format_1;
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  receipt_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  deadline TEXT NOT NULL,
  fire_at INTEGER NOT NULL,
  state TEXT NOT NULL,
  handed_over INTEGER NOT NULL DEFAULT 0,
  item_months INTEGER,
  lead_days INTEGER
);
INSERT INTO reminders SELECT *, NULL, NULL FROM reminders_of_format_1;
DROP TABLE reminders_of_format_1;
CREATE UNIQUE INDEX reminders_by_receipt ON reminders (receipt_id, kind, coalesce(item_months, 0));
CREATE INDEX reminders_by_time ON reminders (state, fire_at);
CREATE INDEX reminders_by_deadline ON reminders (deadline);
CREATE INDEX reminders_handed_over ON reminders (handed_over, state);
`;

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
CREATE INDEX transcript_tombstones ON transcripts (id) WHERE deleted = 1;

CREATE TABLE reading_attempts (id TEXT PRIMARY KEY, count INTEGER NOT NULL) WITHOUT ROWID;
`,
  SEARCH,
  REMINDERS,
];
