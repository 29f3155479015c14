import type { SQLiteDatabase } from 'expo-sqlite';

import { Failure } from '@/src/utils/failure';

import { FORMAT_1 } from './format1';
import { DRAFT_STEPS } from './format2/drafts';
import { MERCHANT_STEPS } from './format2/merchants';
import { RECEIPT_STEPS } from './format2/receipts';
import { SYNC_STEPS } from './format2/sync';
import type { Step } from './Step';

/** Entry n takes the format from version n to n + 1. A released entry is never changed: add the next. */
export const MIGRATIONS: readonly (readonly Step[])[] = [
  [FORMAT_1],
  [...RECEIPT_STEPS, ...MERCHANT_STEPS, ...SYNC_STEPS, ...DRAFT_STEPS],
];

/** Each format is one transaction: if it fails, closing the connection leaves the format before it whole. */
export async function migrate(connection: SQLiteDatabase): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Failure('newer-data');

  for (const [index, steps] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await connection.execAsync('BEGIN');
    for (const step of steps)
      await (typeof step === 'string' ? connection.execAsync(step) : step(connection));
    await connection.execAsync(`PRAGMA user_version = ${index + 1}; COMMIT`);
  }
}
