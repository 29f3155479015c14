import type { Step } from '../Step';

const INDEX_CLUES = `
  DELETE FROM receipt_clues WHERE receipt_id = NEW.id;
  INSERT INTO receipt_clues
    SELECT value, NEW.id, json_extract(NEW.origins, '$.merchant') IS 'typed', NEW.updated_at
    FROM json_each(NEW.seller, '$.clues') WHERE NEW.deleted = 0;`;

// Each of these finds a merchant's latest receipt of a kind without passing the others.
const DETAIL_INDEXES = ['address', 'phone', 'email', 'website'].map(
  (detail) => `
CREATE INDEX receipts_with_${detail} ON receipts (merchant_id, deleted, purchase_date, created_at)
  WHERE json_extract(seller, '$.details.${detail}') IS NOT NULL;`,
);
const HABIT_INDEXES = `
CREATE INDEX receipts_with_chosen_category ON receipts (merchant_id, deleted, created_at)
  WHERE json_extract(origins, '$.categoryId') = 'typed';
CREATE INDEX receipts_with_chosen_return ON receipts (merchant_id, deleted, consumable, created_at)
  WHERE json_extract(origins, '$.returnDays') = 'typed';`;

// Format 1 did not record which details were typed, so all of them stay on top of what receipts say.
export const MERCHANT_STEPS: Step[] = [
  `
ALTER TABLE merchants ADD COLUMN origin TEXT NOT NULL DEFAULT 'edited';
DROP INDEX merchants_by_name;
UPDATE merchants SET name_folded = substr(name_folded, 1, instr(name_folded, char(10)) - 1)
  WHERE instr(name_folded, char(10)) > 0;
CREATE INDEX merchants_by_name ON merchants (name_folded) WHERE deleted = 0;

CREATE TABLE receipt_clues (
  clue TEXT NOT NULL,
  receipt_id TEXT NOT NULL,
  typed INTEGER NOT NULL,
  changed_at INTEGER NOT NULL
);
CREATE INDEX receipt_clues_by_clue ON receipt_clues (clue, typed, changed_at, receipt_id);
CREATE INDEX receipt_clues_by_receipt ON receipt_clues (receipt_id);
CREATE TRIGGER index_new_seller AFTER INSERT ON receipts WHEN NEW.seller IS NOT NULL BEGIN ${INDEX_CLUES} END;
CREATE TRIGGER index_changed_seller AFTER UPDATE OF seller, origins, updated_at, deleted ON receipts
  BEGIN ${INDEX_CLUES} END;
${DETAIL_INDEXES.join('')}
${HABIT_INDEXES}
`,
];
