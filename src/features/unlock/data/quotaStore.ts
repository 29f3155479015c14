import { eq } from 'drizzle-orm';

import { readSettings } from '@/src/features/settings/data';
import { readDb, type Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';

import { allowsNewReceipt, type Quota } from '../domain/quota';

export async function readQuota(db: Db): Promise<Quota> {
  const { unlocked } = await readSettings(db);
  return { used: await db.$count(receipts, eq(receipts.deleted, false)), unlocked };
}

export async function hasFreeSlot(): Promise<boolean> {
  return allowsNewReceipt(await readDb(readQuota));
}
