import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './columns';

export const merchants = sqliteTable('merchants', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  /** `fold(name)`: unique among merchants that are not deleted, and what search matches. */
  nameFolded: text('name_folded').notNull(),
  address: text('address'),
  phone: text('phone'),
  email: text('email'),
  website: text('website'),
  /** What this shop has been recognised by: printed names, VAT numbers, phones and domains. */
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
