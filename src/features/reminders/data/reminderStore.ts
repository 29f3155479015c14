import { eq, inArray, sql } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { readSettings } from '@/src/features/settings/data/settingsStore';
import type { Db } from '@/src/infrastructure/database/database';
import { receipts, reminders } from '@/src/infrastructure/database/schema';
import { chunksOf } from '@/src/utils/chunks';

import { deadlinesOf } from '../domain/deadlines';
import { planReminder, type Reminder } from '../domain/reminder';

const RECEIPTS_AT_ONCE = 500;

export function listReminders(db: Db, receiptId: string): Promise<Reminder[]> {
  return db.select().from(reminders).where(eq(reminders.receiptId, receiptId));
}

async function storeReminders(db: Db, changed: Reminder[]): Promise<void> {
  if (changed.length === 0) return;
  await db
    .insert(reminders)
    .values(changed)
    .onConflictDoUpdate({
      target: reminders.id,
      set: {
        deadline: sql`excluded.deadline`,
        fireAt: sql`excluded.fire_at`,
        state: sql`excluded.state`,
        handedOver: sql`excluded.handed_over`,
      },
    });
}

/** Brings these receipts' reminders in line with them. Call it in every transaction that writes receipts. */
export async function replanReminders(db: Db, receiptIds: readonly string[]): Promise<void> {
  const { returnLeadDays, warrantyLeadDays, reminderTime: timeOfDay } = await readSettings(db);
  const now = Date.now();

  for (const ids of chunksOf(receiptIds, RECEIPTS_AT_ONCE)) {
    const stored = await db.select().from(reminders).where(inArray(reminders.receiptId, ids));
    const storedByOwner = new Map(stored.map((reminder) => [reminder.receiptId + reminder.kind, reminder]));
    const changed: Reminder[] = [];

    for (const receipt of await db.select().from(receipts).where(inArray(receipts.id, ids))) {
      const deadlines = receipt.archived || receipt.deleted ? null : deadlinesOf(receipt);
      for (const [kind, deadline, leadDays] of [
        ['return', deadlines?.returnEnd, returnLeadDays],
        ['warranty', deadlines?.warrantyEnd, warrantyLeadDays],
      ] as const) {
        const previous = storedByOwner.get(receipt.id + kind);
        const plan = planReminder(previous, deadline ?? null, { leadDays, timeOfDay }, now);
        if (plan && plan !== previous) {
          changed.push({ ...plan, id: previous?.id ?? randomUUID(), receiptId: receipt.id, kind });
        }
      }
    }
    await storeReminders(db, changed);
  }
}
