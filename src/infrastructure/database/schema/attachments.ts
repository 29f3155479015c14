import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** A receipt's files. They sync as part of their receipt. */
export const attachments = sqliteTable('attachments', {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  position: integer('position').notNull(),
  kind: text('kind', { enum: ['image', 'pdf', 'text'] }).notNull(),
  mimeType: text('mime_type').notNull(),
  localPath: text('local_path').notNull(),
  pageCount: integer('page_count').notNull(),
  bytes: integer('bytes').notNull(),
  sha256: text('sha256').notNull(),
  sourceSha256: text('source_sha256').notNull(),
});
