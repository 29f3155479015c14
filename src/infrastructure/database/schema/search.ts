import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The search index, which stays on the device. Triggers empty a changed record's rows and queue it.

/** Receipts and merchants that are still to be indexed. */
export const searchDue = sqliteTable('search_due', { id: text('id').primaryKey() });

export const searchMerchants = sqliteTable('search_merchants', {
  id: text('id').primaryKey(),
  key: text('key').notNull(),
});

/** A receipt's items, numbers, notes and text. */
export const searchTexts = sqliteTable('search_texts', {
  id: text('id').primaryKey(),
  key: text('key').notNull(),
});

/** Apart from the texts, so that passing over all of them reads little. */
export const searchGrams = sqliteTable('search_grams', {
  id: text('id').primaryKey(),
  grams: text('grams').notNull(),
});
