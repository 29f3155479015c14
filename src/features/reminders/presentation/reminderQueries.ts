import { readDb } from '@/src/infrastructure/database/database';
import { queries } from '@/src/infrastructure/state/queries';

import { reminderScheduler } from '../data/reminderScheduler';
import { listReminders } from '../data/reminderStore';
import type { Reminder } from '../domain/reminder';
import type { PermissionState } from '../domain/ReminderScheduler';

export const { useReceiptRemindersQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    receiptReminders: build.query<{ reminders: Reminder[]; permission: PermissionState }, string>({
      query: (receiptId) => async () => ({
        reminders: await readDb((db) => listReminders(db, receiptId)),
        permission: await reminderScheduler.permissionState(),
      }),
      providesTags: ['reminders'],
    }),
  }),
});
