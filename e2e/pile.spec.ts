import { photoOf } from '@/test/support/drawing';
import { slipLines } from '@/test/support/slips';

import { button, chooseFiles, storedFiles, waitForReview } from './support/capture';
import { inspect } from './support/inspect';
import { pdfFile } from './support/pile';
import { expect, test } from './support/test';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a pile of photos and PDFs is grouped, outlasts a reload and is saved', async ({ page }) => {
  const long = slipLines(0);
  const shots = [long.slice(0, 6), long.slice(4)].map(async (lines, index) => ({
    name: `shot-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await photoOf(['', ...lines]),
  }));
  const invoices = [1, 2].map((number) => pdfFile(`${number}.pdf`, slipLines(number)));
  const notes = { name: 'notes.bin', mimeType: '', buffer: Buffer.from([0, 1, 2]) };
  await page.goto('/');
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Import PDF', await Promise.all([...shots, ...invoices, notes]));
  await expect(page.getByRole('progressbar', { name: /^Reading file/ })).toBeVisible();
  // The first photo is still being read, and the other files are not stored yet.
  await expect
    .poll(() => page.evaluate(async () => (await (await caches.open('held-picks')).keys()).length))
    .toBe(4);
  await page.reload();
  await inspect(page, 'a pile being read');

  await expect(heading(page, '3 new receipts')).toBeVisible({ timeout: 120_000 });
  await page.reload();
  await expect(button(page, /€24\.00.*2 pages/)).toBeVisible();
  await expect(page.getByText('notes.bin')).toBeVisible();
  await inspect(page, 'a pile');
  await button(page, 'OK').click();

  await button(page, 'Review each').click();
  await waitForReview(page);
  await inspect(page, 'the queue');
  await button(page, 'Save and next').click();
  await expect(heading(page, '2 of 3')).toBeVisible();
  await page.reload();
  await expect(heading(page, '2 of 3')).toBeVisible();
  await button(page, 'Overview').click();
  await button(page, 'Save 2 ready').click();

  await expect(page.getByText('3 of 20 used')).toBeVisible();
  expect(await storedFiles(page)).toHaveLength(4);
});
