import { readFileSync, writeFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import { fixtureBytes } from '@/test/support/fixtures';

import { backUp, startRestore, waitUntilRestored, writeSampleBackup } from './support/backup';
import { button, storedBytes, storedFiles } from './support/capture';
import { inspect } from './support/inspect';
import { seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const RELOADS = Number(process.env.RELOADS ?? 6);

test('a backup restores in another browser, and a cut one is refused', async ({ page, browser }, info) => {
  const files = [{ path: 'test/fixtures/slip.jpg' }];
  await seedBrowser(page, [{ merchant: 'Müller', product: 'Kettle', text: 'WK-200', files }]);
  await page.goto('/export');
  await expect(page.getByText(/No backup yet/)).toBeVisible();
  const download = await backUp(page);
  expect(download.suggestedFilename()).toMatch(/^Receipts backup [\d-]+\.zip$/);
  await download.saveAs(info.outputPath('whole.zip'));
  await expect(page.getByText(/Last backup: /)).toBeVisible();
  await inspect(page, 'Export after a backup');

  const other = await browser.newPage();
  await other.goto('/export');
  writeFileSync(info.outputPath('cut.zip'), readFileSync(info.outputPath('whole.zip')).subarray(0, 50_000));
  await startRestore(other, info.outputPath('cut.zip'));
  await expect(other.getByRole('alert')).toContainText('cut short or damaged');

  await startRestore(other, info.outputPath('whole.zip'));
  await expect(other.getByText('1 receipt restored. 1 file restored.')).toBeVisible();
  expect((await storedBytes(other, (await storedFiles(other))[0])).equals(fixtureBytes('slip.jpg'))).toBe(
    true,
  );
  await other.goto('/');
  await expect(button(other, /Müller.*Kettle/)).toBeVisible();
  await other.close();
});

test('reloads at random moments of a restore lose nothing and leave no stray file', async ({
  page,
}, info) => {
  test.setTimeout(120_000 + RELOADS * 20_000);
  const EACH = 15;
  let count = 0;
  async function begin(round) {
    const path = info.outputPath(`${round}.zip`);
    await writeSampleBackup(path, EACH, 20_000);
    await startRestore(page, path);
    return path;
  }

  await page.goto('/export');
  await begin(0);
  const start = Date.now();
  await waitUntilRestored(page);
  const restoreMs = Date.now() - start;
  count += EACH;

  let path;
  for (let round = 1; round <= RELOADS; round++) {
    path = await begin(round);
    await sleep(Math.random() * restoreMs * 1.2);
    await page.reload();
    const shown = parseInt(await page.getByText(/^\d+ receipts$/).innerText());
    expect([count, count + EACH]).toContain(shown);
    count = shown;
    await expect.poll(() => storedFiles(page)).toHaveLength(count);
  }

  await startRestore(page, path);
  await waitUntilRestored(page);
  await backUp(page);
  await expect(page.getByText(/^Backup of \d+ receipts made/)).toBeVisible();
  await expect(page.getByText(/missing or damaged/)).toBeHidden();
});

test('a backup that is cancelled or cut off by a reload leaves no file', async ({ page }, info) => {
  const workFiles = () =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('backups');
      return Array.fromAsync(folder.keys());
    });
  await writeSampleBackup(info.outputPath('many.zip'), 150, 200_000);
  await page.goto('/export');
  await startRestore(page, info.outputPath('many.zip'));
  await waitUntilRestored(page);

  await button(page, /^Back up everything/).click();
  await button(page, 'Cancel').dispatchEvent('click');
  await expect(page.getByText('Cancelled. Nothing was changed.')).toBeVisible();
  expect(await workFiles()).toEqual([]);

  await button(page, /^Back up everything/).click();
  await page.getByText(/ of 150 files/).waitFor();
  await page.reload();
  await expect(page.getByText(/No backup yet/)).toBeVisible();
  await expect.poll(workFiles).toEqual([]);
});
