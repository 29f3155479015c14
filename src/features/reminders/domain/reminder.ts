import { plusDays, type CalendarDate } from '@/src/utils/calendar';
import { dayAt, momentAt } from '@/src/utils/wallClock';

export type ReminderKind = 'return' | 'warranty';

export interface ReminderPlan {
  deadline: CalendarDate;
  fireAt: number;
  state: 'scheduled' | 'fired' | 'cancelled';
  /** The system has taken it for this `fireAt`. One that it never had cannot have fired. */
  handedOver: boolean;
}

export interface Reminder extends ReminderPlan {
  id: string;
  receiptId: string;
  kind: ReminderKind;
}

export interface ReminderTiming {
  leadDays: number;
  /** `HH:mm`, in local time. */
  timeOfDay: string;
}

const CATCH_UP_MS = 60_000;

export function hasFired({ state, handedOver, fireAt }: ReminderPlan, now: number): boolean {
  return state === 'fired' || (state === 'scheduled' && handedOver && fireAt <= now);
}

function regularTime(deadline: CalendarDate, { leadDays, timeOfDay }: ReminderTiming): number {
  return momentAt(plusDays(deadline, -leadDays), timeOfDay);
}

/**
 * What becomes of a receipt's reminder of one kind. `deadline` is null where there is nothing to remind of,
 * as on an archived receipt. Null means that there is no reminder.
 */
export function planReminder(
  previous: ReminderPlan | undefined,
  deadline: CalendarDate | null,
  timing: ReminderTiming,
  now: number,
): ReminderPlan | null {
  const sameDeadline = previous?.deadline === deadline;
  if (previous && hasFired(previous, now) && (sameDeadline || deadline === null)) {
    return { ...previous, state: 'fired' };
  }
  if (deadline === null || deadline < dayAt(now)) {
    return previous ? { ...previous, state: 'cancelled', handedOver: false } : null;
  }

  const regular = regularTime(deadline, timing);
  const fireAt = regular > now ? regular : now + CATCH_UP_MS;
  if (sameDeadline && previous.state === 'scheduled') {
    const catchingUp = regular <= now && previous.fireAt > now && previous.fireAt <= fireAt;
    if (catchingUp || previous.fireAt === fireAt) return previous;
  }
  return { deadline, fireAt, state: 'scheduled', handedOver: false };
}
