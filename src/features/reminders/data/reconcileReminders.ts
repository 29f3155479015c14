import { and, eq, gte, inArray, lte, notInArray, or } from 'drizzle-orm';

import { readSettings } from '@/src/features/settings/data';
import { writeDb, type Db } from '@/src/infrastructure/database/database';
import { readLocalValue, writeLocalValue } from '@/src/infrastructure/database/localValues';
import { merchants, receipts, reminders, transcripts } from '@/src/infrastructure/database/schema';
import { shownItems } from '@/src/infrastructure/database/shownItems';
import { currentLocale } from '@/src/infrastructure/localization/locale';
import { today } from '@/src/utils/calendar';
import { createSerialQueue } from '@/src/utils/serialQueue';
import { currentTimeZone } from '@/src/utils/wallClock';

import { ownWarrantiesOf } from '../domain/deadlines';
import type { ReminderMessage } from '../domain/ReminderScheduler';
import { reminderScheduler } from './reminderScheduler';
import { makeUpForMissed, replanReminders } from './reminderStore';

// iOS keeps the soonest 64 and drops the rest without a word.
const MOST_HANDED_OVER = 60;
const MOST_BODY_CHARACTERS = 120;

const isScheduled = eq(reminders.state, 'scheduled');
const enqueue = createSerialQueue();

/** Replans the reminders whose time has come, or all of them if the timing settings or the time zone changed. */
async function catchUp(db: Db): Promise<void> {
  const { returnLeadDays, warrantyLeadDays, reminderTime } = await readSettings(db);
  const timing = [returnLeadDays, warrantyLeadDays, reminderTime, currentTimeZone()].join(' ');
  const sameTiming = timing === (await readLocalValue(db, 'reminderTiming'));
  if (!sameTiming) await writeLocalValue(db, 'reminderTiming', timing);

  const stale = await db
    .select({ receiptId: reminders.receiptId })
    .from(reminders)
    .where(
      sameTiming
        ? and(isScheduled, lte(reminders.fireAt, Date.now()))
        : or(isScheduled, and(eq(reminders.state, 'fired'), gte(reminders.deadline, today()))),
    );
  await replanReminders(db, [...new Set(stale.map(({ receiptId }) => receiptId))]);
}

async function soonestMessages(db: Db): Promise<ReminderMessage[]> {
  const { t, formatDate } = currentLocale();
  const { product, purchaseDate, returnDays, statutoryMonths, mfrWarrantyMonths } = receipts;
  const terms = { purchaseDate, returnDays, statutoryMonths, mfrWarrantyMonths, items: shownItems };
  const rows = await db
    .select({ reminder: reminders, terms, product, merchant: merchants.name })
    .from(reminders)
    .innerJoin(receipts, eq(receipts.id, reminders.receiptId))
    .leftJoin(merchants, eq(merchants.id, receipts.merchantId))
    .leftJoin(transcripts, eq(transcripts.id, receipts.id))
    .where(isScheduled)
    .orderBy(reminders.fireAt)
    .limit(MOST_HANDED_OVER);

  return rows.map(({ reminder: { id, receiptId, fireAt, kind, deadline, itemMonths }, ...row }) => {
    const goods =
      ownWarrantiesOf(row.terms).find(({ months }) => months === itemMonths)?.names ?? row.product;
    return {
      id,
      receiptId,
      fireAt,
      title: t(`reminders.message.${kind}`, { date: formatDate(deadline) }),
      body: [...[goods, row.merchant].filter(Boolean).join(' · ')].slice(0, MOST_BODY_CHARACTERS).join(''),
    };
  });
}

/** Android can deliver late, and a browser only while it is open: these are due but still worth showing. */
async function stillOnTheirWay(db: Db, pendingIds: string[]): Promise<string[]> {
  const rows = await db
    .select({ id: reminders.id })
    .from(reminders)
    .innerJoin(receipts, eq(receipts.id, reminders.receiptId))
    .where(
      and(
        inArray(reminders.id, pendingIds),
        eq(reminders.state, 'fired'),
        gte(reminders.deadline, today()),
        eq(receipts.archived, false),
        eq(receipts.deleted, false),
      ),
    );
  return rows.map(({ id }) => id);
}

async function recordHandedOver(db: Db, handed: ReminderMessage[]): Promise<void> {
  // A save may have moved a reminder while the system was being asked.
  const times = new Map(handed.map(({ id, fireAt }) => [id, fireAt]));
  const rows = await db
    .select()
    .from(reminders)
    .where(inArray(reminders.id, [...times.keys()]));
  const ids = rows.filter(({ id, fireAt }) => times.get(id) === fireAt).map(({ id }) => id);
  const marked = eq(reminders.handedOver, true);
  await db
    .update(reminders)
    .set({ handedOver: false })
    .where(and(marked, isScheduled, notInArray(reminders.id, ids)));
  await db
    .update(reminders)
    .set({ handedOver: true })
    .where(and(eq(reminders.handedOver, false), inArray(reminders.id, ids)));
}

async function reconcile(): Promise<void> {
  const granted = (await reminderScheduler.permissionState()) === 'granted';
  const pending = new Map((await reminderScheduler.pending()).map((message) => [message.id, message]));
  const { wanted, late } = await writeDb([], async (db) => {
    await catchUp(db);
    if (granted) await makeUpForMissed(db);
    return {
      wanted: granted ? await soonestMessages(db) : [],
      late: await stillOnTheirWay(db, [...pending.keys()]),
    };
  });

  const kept = new Set([...late, ...wanted.map(({ id }) => id)]);
  for (const id of pending.keys()) if (!kept.has(id)) await reminderScheduler.cancel(id);

  const handed: ReminderMessage[] = [];
  for (const message of wanted) {
    const held = pending.get(message.id);
    const unchanged =
      held?.fireAt === message.fireAt && held.title === message.title && held.body === message.body;
    if (unchanged || (await reminderScheduler.schedule(message)) === 'scheduled') handed.push(message);
  }
  await writeDb(['reminders'], (db) => recordHandedOver(db, handed));
}

/** Makes the system hold exactly the soonest reminders. */
export function reconcileReminders(): Promise<void> {
  return enqueue(reconcile);
}

/** Asks once, when there is first something to remind of. */
export async function askPermissionIfNeeded(): Promise<void> {
  if ((await reminderScheduler.permissionState()) !== 'undetermined') return;
  const needed = await writeDb([], async (db) => {
    const [scheduled] = await db.select({ id: reminders.id }).from(reminders).where(isScheduled).limit(1);
    if (!scheduled || (await readLocalValue(db, 'askedToNotify'))) return false;
    await writeLocalValue(db, 'askedToNotify', true);
    return true;
  });
  if (needed) await reminderScheduler.requestPermission();
}
