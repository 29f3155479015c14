import { eq } from 'drizzle-orm';

import type { Db } from './database';
import { localValues } from './schema';

/** Undefined where nothing is stored. The caller validates the value. */
export async function readLocalValue(db: Db, key: string): Promise<unknown> {
  const [row] = await db.select().from(localValues).where(eq(localValues.key, key));
  return row?.value;
}

export async function writeLocalValue(db: Db, key: string, value: unknown): Promise<void> {
  await db
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
