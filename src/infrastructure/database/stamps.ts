import { sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import type { Db } from './database';
import { readLocalValue, writeLocalValue } from './localValues';

type Stamp<Time> = { updatedAt: Time; updatedBy: string; queued: true };

/** This installation's id, made on first use. Call it inside `writeDb`. */
export async function deviceId(db: Db): Promise<string> {
  const stored = await readLocalValue(db, 'deviceId');
  if (typeof stored === 'string') return stored;
  const id = randomUUID();
  await writeLocalValue(db, 'deviceId', id);
  return id;
}

/** Spread into every insert of a record that syncs. */
export async function insertStamp(db: Db): Promise<Stamp<number>> {
  return { updatedAt: Date.now(), updatedBy: await deviceId(db), queued: true };
}

/** Spread into every update of one. The time never runs backwards, whatever the clock does. */
export async function updateStamp(db: Db): Promise<Stamp<SQL>> {
  const stamp = await insertStamp(db);
  return { ...stamp, updatedAt: sql`max(${stamp.updatedAt}, updated_at + 1)` };
}

/**
 * Spread into an update that is not the user's own edit of that record. The result beats the version that it
 * changes and nothing else, so it cannot undo an edit that is still waiting on another device.
 */
export const repairStamp = { updatedBy: sql`updated_by || '+'`, queued: true };
