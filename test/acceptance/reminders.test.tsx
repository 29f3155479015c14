import { act, screen, waitFor } from 'expo-router/testing-library';

import { plusDays, today, toLocalMoment } from '@/src/utils/calendar';
import { launchApp, press } from '@/test/support/app';
import { capture, save, type } from '@/test/support/review';
import { seedReceipt } from '@/test/support/seed';
import { notifications } from '@/test/support/standIns/notifications';

async function saveTodaysReceipt() {
  await launchApp();
  await capture('Enter by hand');
  await type('Product', 'Kettle');
  await save();
}

test('acceptance check 6: a return reminder is set for day 11 at 09:00, and archiving cancels it', async () => {
  await saveTodaysReceipt();
  await waitFor(() => expect(notifications.scheduled.size).toBe(2));
  const [{ trigger, content }] = notifications.scheduled.values();
  expect(trigger.date).toBe(toLocalMoment(plusDays(today(), 11), 9, 0).getTime());
  expect(content.title).toMatch(/^Return window ends on/);
  expect(await screen.findAllByText(/^Reminder: .*09:00$/)).toHaveLength(2);

  await press('Archive');
  await waitFor(() => expect(notifications.scheduled.size).toBe(0));
  expect(await screen.findAllByText('Reminder cancelled')).toHaveLength(2);
});

test('without permission, Detail shows the banner and the list still shows the badge', async () => {
  notifications.willAllow = false;
  await saveTodaysReceipt();
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByText('Return ends in 14 d')).toBeOnTheScreen();
  expect(notifications.scheduled.size).toBe(0);
});

test('tapping a notification opens its receipt', async () => {
  await saveTodaysReceipt();
  await waitFor(() => expect(notifications.scheduled.size).toBe(2));
  await press('Back');
  await act(async () => notifications.fireNext()());
  expect(await screen.findByRole('heading', { name: 'Receipt' })).toBeOnTheScreen();
  expect(screen.getAllByText('Kettle').length).toBeGreaterThan(0);
});

test.each([
  [true, /^Reminded: /],
  [false, /^Reminder not delivered: /],
])('Detail stops promising a reminder once its time has come (allowed: %s)', async (allowed, state) => {
  notifications.permission = { granted: allowed, canAskAgain: false };
  const id = await seedReceipt({ purchaseDate: plusDays(today(), -13), statutoryMonths: 0 });
  await launchApp(`/receipt?id=${id}`);
  await screen.findByText(/^Reminder: /);
  await act(() => jest.advanceTimersByTimeAsync(90_000));
  expect(screen.getByText(state)).toBeOnTheScreen();
});
