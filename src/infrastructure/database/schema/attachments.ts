import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './columns';

const pageColumns = {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  position: real('position').notNull(),
  kind: text('kind', { enum: ['image', 'pdf', 'text'] }).notNull(),
  mimeType: text('mime_type').notNull(),
  pageCount: integer('page_count').notNull(),
  bytes: integer('bytes').notNull(),
  sha256: text('sha256').notNull(),
  sourceSha256: text('source_sha256').notNull(),
};

/** The pages that receipts have now, with their files. Change them through `attachmentStore.ts`. */
export const attachments = sqliteTable('attachments', {
  ...pageColumns,
  localPath: text('local_path').notNull(),
});

/** The same pages as they sync, with those that were removed and those of deleted receipts. */
export const attachmentRecords = sqliteTable('attachment_records', { ...pageColumns, ...syncColumns });
