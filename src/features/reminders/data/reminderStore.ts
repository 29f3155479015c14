import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'expo-crypto';

import { readSettings } from '@/src/features/settings/data';
import type { Db } from '@/src/infrastructure/database/database';
import { receipts, reminders, transcripts } from '@/src/infrastructure/database/schema';
import { shownItems } from '@/src/infrastructure/database/shownItems';
import { plusDays, type CalendarDate } from '@/src/utils/calendar';
import { chunksOf } from '@/src/utils/chunks';

import { remindedDeadlinesOf, URGENT_WITHIN_DAYS } from '../domain/deadlines';
import { CATCH_UP_MS, planReminder, type Reminder } from '../domain/reminder';

const RECEIPTS_AT_ONCE = 500;
const ROWS_AT_ONCE = 1000;

// A receipt that is not archived has a reminder for each open deadline, so lists can ask here in place of its items.

/** For a query on `receipts`: the days on which items' own warranties end. */
export const itemDeadlines = sql`(
  SELECT json_group_array(deadline) FROM reminders WHERE receipt_id = receipts.id AND item_months IS NOT NULL
)`.mapWith((json: string) => JSON.parse(json) as CalendarDate[]);

/** A condition on `receipts`. */
export function hasUrgentDeadline(today: CalendarDate): SQL {
  const [lastReturn, lastWarranty] = [URGENT_WITHIN_DAYS.return, URGENT_WITHIN_DAYS.warranty].map((days) =>
    plusDays(today, days),
  );
  return sql`NOT ${receipts.archived} AND +${receipts.id} IN (SELECT receipt_id FROM reminders
    WHERE deadline BETWEEN ${today} AND ${lastWarranty} AND state <> 'cancelled'
      AND (kind = 'warranty' OR deadline <= ${lastReturn}))`;
}

export function listReminders(db: Db, receiptId: string): Promise<Reminder[]> {
  return db.select().from(reminders).where(eq(reminders.receiptId, receiptId));
}

const slotOf = ({
  receiptId,
  kind,
  itemMonths,
}: Pick<Reminder, 'receiptId' | 'kind' | 'itemMonths'>): string => `${receiptId} ${kind} ${itemMonths}`;

function listTerms(db: Db, ids: string[]) {
  const { id, archived, purchaseDate, returnDays, statutoryMonths, mfrWarrantyMonths } = receipts;
  return db
    .select({ id, archived, purchaseDate, returnDays, statutoryMonths, mfrWarrantyMonths, items: shownItems })
    .from(receipts)
    .leftJoin(transcripts, eq(transcripts.id, id))
    .where(and(inArray(id, ids), sql`NOT ${receipts.deleted}`));
}

/** Brings these receipts' reminders in line with them. Call it in each transaction that writes receipts or transcripts. */
export async function replanReminders(db: Db, receiptIds: readonly string[]): Promise<void> {
  const { returnLeadDays, warrantyLeadDays, reminderTime: timeOfDay } = await readSettings(db);
  const leads = { return: returnLeadDays, warranty: warrantyLeadDays };
  const now = Date.now();

  for (const ids of chunksOf(receiptIds, RECEIPTS_AT_ONCE)) {
    const stored = await db.select().from(reminders).where(inArray(reminders.receiptId, ids));
    const outdated = new Map(stored.map((reminder) => [slotOf(reminder), reminder]));
    const fresh: Reminder[] = [];

    for (const receipt of await listTerms(db, ids)) {
      for (const { kind, itemMonths, deadline } of remindedDeadlinesOf(receipt)) {
        const slot = { receiptId: receipt.id, kind, itemMonths };
        const previous = outdated.get(slotOf(slot));
        const timing = { leadDays: leads[kind], timeOfDay };
        const plan = planReminder(previous, receipt.archived ? null : deadline, timing, now);
        if (plan === previous) outdated.delete(slotOf(slot));
        else if (plan) fresh.push({ ...plan, ...slot, id: previous?.id ?? randomUUID() });
      }
    }
    for (const some of chunksOf([...outdated.values()], ROWS_AT_ONCE)) {
      await db.delete(reminders).where(
        inArray(
          reminders.id,
          some.map(({ id }) => id),
        ),
      );
    }
    for (const some of chunksOf(fresh, ROWS_AT_ONCE)) await db.insert(reminders).values(some);
  }
}

/** Gives a new time to those that the system never had. Call it only when it will take them now. */
export async function makeUpForMissed(db: Db): Promise<void> {
  const now = Date.now();
  await db
    .update(reminders)
    .set({ fireAt: now + CATCH_UP_MS })
    .where(
      and(eq(reminders.state, 'scheduled'), eq(reminders.handedOver, false), lte(reminders.fireAt, now)),
    );
}
