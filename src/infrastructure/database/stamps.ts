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

/** Spread into every insert of a receipt, merchant or category. */
export async function insertStamp(db: Db): Promise<Stamp<number>> {
  return { updatedAt: Date.now(), updatedBy: await deviceId(db), queued: true };
}

/** Spread into every update of one. The time never runs backwards, whatever the clock does. */
export async function updateStamp(db: Db): Promise<Stamp<SQL>> {
  const stamp = await insertStamp(db);
  return { ...stamp, updatedAt: sql`max(${stamp.updatedAt}, updated_at + 1)` };
}
