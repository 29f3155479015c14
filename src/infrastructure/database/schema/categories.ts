import { real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './columns';

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  /** Null for a default category that has not been renamed: its name is translated. */
  name: text('name'),
  sort: real('sort').notNull(),
  /** On the tombstone of a category that sync joined with its namesake, the one that took over. */
  mergedInto: text('merged_into'),
  ...syncColumns,
});
