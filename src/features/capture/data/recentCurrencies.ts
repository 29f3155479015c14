import { desc, eq, max } from 'drizzle-orm';

import type { Db } from '@/src/infrastructure/database/database';
import { receipts } from '@/src/infrastructure/database/schema';

const MAX_RECENT = 4;

export async function listRecentCurrencies(db: Db): Promise<string[]> {
  const rows = await db
    .select({ currency: receipts.currency })
    .from(receipts)
    .where(eq(receipts.deleted, false))
    .groupBy(receipts.currency)
    .orderBy(desc(max(receipts.createdAt)))
    .limit(MAX_RECENT);
  return rows.map(({ currency }) => currency);
}
