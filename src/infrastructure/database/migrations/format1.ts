export const SYNC_COLUMNS = `
  updated_at INTEGER NOT NULL,
  updated_by TEXT NOT NULL,
  queued INTEGER NOT NULL DEFAULT 0,
  deleted INTEGER NOT NULL DEFAULT 0`;

const INDEX_CLUES = `
  DELETE FROM merchant_clues WHERE merchant_id = NEW.id;
  INSERT INTO merchant_clues SELECT value, NEW.id FROM json_each(NEW.clues) WHERE NEW.deleted = 0;`;

// No foreign keys between synced tables: a pulled receipt can arrive a page before its merchant.
export const FORMAT_1 = `
CREATE TABLE merchants (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  name_folded TEXT NOT NULL,
  address TEXT,
  phone TEXT,
  email TEXT,
  website TEXT,
  clues TEXT NOT NULL DEFAULT '[]',
  merged_into TEXT,
  ${SYNC_COLUMNS}
);
CREATE UNIQUE INDEX merchants_by_name ON merchants (name_folded) WHERE deleted = 0;

CREATE TABLE merchant_clues (clue TEXT NOT NULL, merchant_id TEXT NOT NULL);
CREATE INDEX merchant_clues_by_clue ON merchant_clues (clue);
CREATE INDEX merchant_clues_by_merchant ON merchant_clues (merchant_id);
CREATE TRIGGER index_new_clues AFTER INSERT ON merchants BEGIN ${INDEX_CLUES} END;
CREATE TRIGGER index_changed_clues AFTER UPDATE OF clues, deleted ON merchants BEGIN ${INDEX_CLUES} END;

CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT,
  sort INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);
INSERT INTO categories (id, sort, updated_at, updated_by) VALUES
  ('00000000-0000-4000-8000-000000000001', 0, 0, ''),
  ('00000000-0000-4000-8000-000000000002', 1, 0, ''),
  ('00000000-0000-4000-8000-000000000003', 2, 0, ''),
  ('00000000-0000-4000-8000-000000000004', 3, 0, ''),
  ('00000000-0000-4000-8000-000000000005', 4, 0, ''),
  ('00000000-0000-4000-8000-000000000006', 5, 0, ''),
  ('00000000-0000-4000-8000-000000000007', 6, 0, '');

CREATE TABLE receipts (
  id TEXT PRIMARY KEY,
  merchant_id TEXT,
  product TEXT NOT NULL,
  product_folded TEXT NOT NULL,
  amount INTEGER,
  currency TEXT NOT NULL,
  purchase_date TEXT NOT NULL,
  order_number TEXT,
  order_url TEXT,
  category_id TEXT,
  mfr_warranty_months INTEGER NOT NULL,
  return_days INTEGER NOT NULL,
  statutory_months INTEGER NOT NULL,
  notes TEXT NOT NULL,
  archived INTEGER NOT NULL DEFAULT 0,
  sub_totals TEXT NOT NULL,
  source TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);
-- In the list's order, with all that its filters and its search test, so that they never read the table.
CREATE INDEX receipts_by_date ON receipts
  (deleted, purchase_date, created_at, id, archived, category_id, merchant_id, amount, product_folded);
CREATE INDEX receipts_by_shelf ON receipts (deleted, archived);
CREATE INDEX receipts_by_merchant ON receipts (merchant_id, deleted, purchase_date);
CREATE INDEX receipts_by_merchant_as_saved ON receipts (merchant_id, deleted, created_at);
CREATE INDEX receipts_by_link ON receipts (order_url) WHERE order_url IS NOT NULL;
CREATE INDEX receipts_to_push ON receipts (queued);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  receipt_id TEXT NOT NULL,
  position INTEGER NOT NULL,
  kind TEXT NOT NULL,
  mime_type TEXT NOT NULL,
  local_path TEXT NOT NULL,
  page_count INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  sha256 TEXT NOT NULL,
  source_sha256 TEXT NOT NULL
);
CREATE INDEX attachments_by_receipt ON attachments (receipt_id, position);
CREATE INDEX attachments_by_hash ON attachments (sha256);
CREATE INDEX attachments_by_source_hash ON attachments (source_sha256);

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  receipt_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  deadline TEXT NOT NULL,
  fire_at INTEGER NOT NULL,
  state TEXT NOT NULL,
  handed_over INTEGER NOT NULL DEFAULT 0,
  UNIQUE (receipt_id, kind)
);
CREATE INDEX reminders_by_time ON reminders (state, fire_at);
CREATE INDEX reminders_handed_over ON reminders (handed_over, state);

CREATE TABLE drafts (id TEXT PRIMARY KEY, content TEXT NOT NULL, updated_at INTEGER NOT NULL);

CREATE TABLE local_values (key TEXT PRIMARY KEY, value TEXT);
`;
