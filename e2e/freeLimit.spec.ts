import { readFileSync } from 'node:fs';

import { button } from './support/capture';
import { numberedReceipts, seedBrowser } from './support/seed';
import { expect, test } from './support/test';

test('acceptance check 2: at 20 receipts + opens Unlock, and they still open and export', async ({
  page,
}) => {
  await seedBrowser(page, numberedReceipts(20));
  await page.goto('/');
  await expect(page.getByText('20 of 20 used')).toBeVisible();
  await button(page, 'Add receipt').click();
  await expect(page.getByRole('heading', { name: 'Unlock', exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /^Product 20,/).click();
  await expect(page.getByRole('heading', { name: 'Receipt', exact: true })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Export' }).click();
  const download = page.waitForEvent('download');
  await button(page, 'Create CSV').click();
  expect(
    readFileSync(await (await download).path(), 'utf8')
      .trim()
      .split('\r\n'),
  ).toHaveLength(21);

  await button(page, 'Add receipt').click();
  await button(page, /^Buy for/).click();
  await expect(button(page, /^Camera photo/)).toBeVisible();
});
