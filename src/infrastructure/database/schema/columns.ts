import { integer, text } from 'drizzle-orm/sqlite-core';

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle's builder type is inferred.
export const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull().default(false);

/** Columns of every record that syncs. Set them through `stamps.ts`. */
export const syncColumns = {
  updatedAt: integer('updated_at').notNull(),
  /** The device that made the last change; it breaks ties on `updatedAt`. */
  updatedBy: text('updated_by').notNull(),
  /** True until the sync server has acknowledged this version. */
  queued: flag('queued'),
  deleted: flag('deleted'),
};
