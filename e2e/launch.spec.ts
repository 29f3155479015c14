import { expect, test } from './support/test';

test('a second tab says why it cannot start, and starts once the first is closed', async ({
  page,
  context,
}) => {
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Receipts' })).toBeVisible();

  const second = await context.newPage();
  await second.goto('/settings');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();

  await page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await expect(second.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
