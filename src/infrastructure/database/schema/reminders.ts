import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { flag } from './columns';

export const reminders = sqliteTable('reminders', {
  id: text('id').primaryKey(),
  receiptId: text('receipt_id').notNull(),
  kind: text('kind', { enum: ['return', 'warranty'] }).notNull(),
  deadline: text('deadline').notNull(),
  fireAt: integer('fire_at').notNull(),
  state: text('state', { enum: ['scheduled', 'fired', 'cancelled'] }).notNull(),
  handedOver: flag('handed_over'),
});
