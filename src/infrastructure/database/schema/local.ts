import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Captures and edits that are not saved yet. */
export const drafts = sqliteTable('drafts', {
  id: text('id').primaryKey(),
  content: text('content', { mode: 'json' }).notNull(),
  updatedAt: integer('updated_at').notNull(),
});

/** Settings and other single values that stay on this device. */
export const localValues = sqliteTable('local_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }),
});
