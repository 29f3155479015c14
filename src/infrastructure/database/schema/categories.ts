import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './columns';

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  /** Null for a default category that has not been renamed: its name is translated. */
  name: text('name'),
  sort: integer('sort').notNull(),
  ...syncColumns,
});
