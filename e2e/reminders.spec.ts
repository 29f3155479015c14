import { button, saveByHand } from './support/capture';
import { expect, test } from './support/test';

test.use({ timezoneId: 'Europe/Berlin', permissions: ['notifications'] });

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date('2026-05-01T10:00Z') });
  await page.addInitScript(() => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, values) => window.shown[window.shown.push(new Real(...values)) - 1],
    });
  });
  await page.goto('/');
  await saveByHand(page, { Product: 'Kettle' });
  await expect(page.getByText('Reminder: 12 May 2026, 09:00')).toBeVisible();
  await expect.poll(() => pendingTimes(page)).toContain(Date.parse('2026-05-12T07:00Z'));
});

const pendingTimes = (page) =>
  page.evaluate(() => JSON.parse(localStorage.pendingReminders ?? '[]').map(({ fireAt }) => fireAt));

test('acceptance check 6: a return reminder is set for day 11 at 09:00, and archiving cancels it', async ({
  page,
}) => {
  await button(page, 'Archive').click();
  await expect(page.getByText('Reminder cancelled')).toHaveCount(2);
  await expect.poll(() => pendingTimes(page)).toEqual([]);
});

test('a reminder that fell due while the app was closed shows when it opens, and leads to its receipt', async ({
  page,
}) => {
  await page.clock.setSystemTime(new Date('2026-05-13T10:00Z'));
  await page.goto('/');
  await expect(page.getByText('Return ends in 2 d')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => window.shown.map(({ title }) => title)), { timeout: 90_000 })
    .toEqual(['Return window ends on 15 May 2026']);

  await page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));
  await expect(page.getByRole('heading', { name: 'Receipt', exact: true })).toBeVisible();
});
