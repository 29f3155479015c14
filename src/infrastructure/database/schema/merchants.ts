import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag, syncColumns } from './columns';

export const merchants = sqliteTable('merchants', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `fold(name)`, which search matches. Names are unique but for case, so two can fold alike. */
  nameFolded: text('name_folded').notNull(),
  /** `read` and `typed` were made by saving a receipt, and show only while they have one. */
  origin: text('origin', { enum: ['read', 'typed', 'edited'] })
    .notNull()
    .default('edited'),
  // What the user typed. Null leaves a detail to the receipts, and an empty text hides theirs.
  address: text('address'),
  phone: text('phone'),
  email: text('email'),
  website: text('website'),
  /** Its name, website and former names, and what format 1 learned about it. */
  clues: text('clues', { mode: 'json' }).$type<string[]>().notNull().default([]),
  /** On the tombstone of a merged merchant, the one that took over. */
  mergedInto: text('merged_into'),
  ...syncColumns,
});

/** An index of `merchants.clues`, kept by triggers. */
export const merchantClues = sqliteTable('merchant_clues', {
  clue: text('clue').notNull(),
  merchantId: text('merchant_id').notNull(),
});

/** An index of the clues in `receipts.seller`, kept by triggers. */
export const receiptClues = sqliteTable('receipt_clues', {
  clue: text('clue').notNull(),
  receiptId: text('receipt_id').notNull(),
  /** The user typed the receipt's merchant. */
  typed: flag('typed'),
  changedAt: integer('changed_at').notNull(),
});
