import { eq } from 'drizzle-orm';

import { readSettings } from '@/src/features/settings/data/settingsStore';
import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';

import type { Quota } from '../domain/quota';

export async function readQuota(db: Db): Promise<Quota> {
  const { unlocked } = await readSettings(db);
  return { used: await db.$count(receipts, eq(receipts.deleted, false)), unlocked };
}
