import { plusDays, type CalendarDate } from '@/src/utils/calendar';
import { dayAt, momentAt } from '@/src/utils/wallClock';

export type ReminderKind = 'return' | 'warranty';

export interface ReminderPlan {
  deadline: CalendarDate;
  /** Null where it was not recorded. */
  leadDays: number | null;
  fireAt: number;
  state: 'scheduled' | 'fired' | 'cancelled';
  /** The system has taken it for this `fireAt`. One that it never had cannot have fired. */
  handedOver: boolean;
}

export interface Reminder extends ReminderPlan {
  id: string;
  receiptId: string;
  kind: ReminderKind;
  /** For items whose warranty ends on another day than the receipt's, its length. */
  itemMonths: number | null;
}

export interface ReminderTiming {
  leadDays: number;
  /** `HH:mm`, in local time. */
  timeOfDay: string;
}

export const CATCH_UP_MS = 60_000;

function hasFired({ state, handedOver, fireAt }: ReminderPlan, now: number): boolean {
  return state === 'fired' || (state === 'scheduled' && handedOver && fireAt <= now);
}

function regularTime(deadline: CalendarDate, { leadDays, timeOfDay }: ReminderTiming): number {
  return momentAt(plusDays(deadline, -leadDays), timeOfDay);
}

/**
 * What becomes of one of a receipt's reminders. `deadline` is null where there is nothing to remind of,
 * as on an archived receipt. Null means that there is no reminder.
 */
export function planReminder(
  previous: ReminderPlan | undefined,
  deadline: CalendarDate | null,
  timing: ReminderTiming,
  now: number,
): ReminderPlan | null {
  const fired = previous !== undefined && hasFired(previous, now);
  if (deadline === null || deadline < dayAt(now)) {
    if (!previous) return null;
    const ended = { ...previous, deadline: deadline ?? previous.deadline };
    return fired ? { ...ended, state: 'fired' } : { ...ended, state: 'cancelled', handedOver: false };
  }

  const { leadDays } = timing;
  const regular = regularTime(deadline, timing);
  const sameDeadline = previous?.deadline === deadline;
  // Neither another time of day nor another time zone is a reason to remind twice.
  if (fired && (regular <= now || (sameDeadline && previous.leadDays === leadDays))) {
    return { ...previous, deadline, leadDays, state: 'fired' };
  }

  const fireAt = regular > now ? regular : now + CATCH_UP_MS;
  if (sameDeadline && previous.state === 'scheduled') {
    // One that is late already keeps its time, also while the system refuses it.
    const catchingUp = regular <= now && previous.fireAt <= fireAt;
    if (catchingUp || previous.fireAt === fireAt) return previous;
  }
  return { deadline, leadDays, fireAt, state: 'scheduled', handedOver: false };
}
