import { notifications, scheduleNotificationAsync } from '@/test/support/standIns/notifications';

import { reminderScheduler } from './reminderScheduler';

test('after a force stop, the alarms that the system still lists are set again, once', async () => {
  notifications.permission = { granted: true };
  const [missed, due] = [Date.now() - 3_600_000, Date.now() + 3_600_000];
  for (const [identifier, fireAt] of Object.entries({ missed, due })) {
    const content = { title: 'Return', body: 'Toaster', data: { receiptId: 'r', fireAt } };
    await scheduleNotificationAsync({ identifier, content, trigger: { date: fireAt } });
  }
  notifications.alarms.clear();

  expect((await reminderScheduler.pending()).map(({ fireAt }) => fireAt)).toEqual([missed, due]);
  expect([...notifications.alarms]).toEqual(['missed', 'due']);
  expect(notifications.scheduled.get('due').trigger.date).toBe(due);
  const late = notifications.scheduled.get('missed');
  expect(late.trigger.date).toBeGreaterThan(Date.now());

  await reminderScheduler.pending();
  expect(notifications.scheduled.get('missed')).toBe(late);
});
