import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from './columns';

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  kind: text('kind', { enum: ['return', 'warranty'] }).notNull(),
  /** For items whose warranty ends on another day than the receipt's, its length. Null otherwise. */
  itemMonths: integer('item_months'),
  /** The lead time that it was planned with. Format 1 did not record it. */
  leadDays: integer('lead_days'),
  deadline: text('deadline').notNull(),
  fireAt: integer('fire_at').notNull(),
  state: text('state', { enum: ['scheduled', 'fired', 'cancelled'] }).notNull(),
  handedOver: flag('handed_over'),
});
