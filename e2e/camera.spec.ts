import { mkdirSync } from 'node:fs';
import { resolve } from 'node:path';

import sharp from 'sharp';

import { fixturePath } from '@/test/support/fixtures';

import {
  button,
  chooseFiles,
  field,
  saveReview,
  storedBytes,
  storedFiles,
  waitForReview,
} from './support/capture';
import { chromiumOptions } from './support/chromium';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

// Chromium's fake camera plays this file: a video whose one frame is the slip.
const VIDEO = resolve('test-results/camera/slip.mjpeg');

test.use({
  permissions: ['camera'],
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${VIDEO}`,
    '--deny-permission-prompts',
  ),
});

test.beforeAll(async () => {
  mkdirSync(resolve(VIDEO, '..'), { recursive: true });
  await sharp(fixturePath('slip.jpg')).resize(1440, 1920).jpeg({ quality: 90 }).toFile(VIDEO);
});

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Add receipt').click();
});

test("a receipt is saved in four taps, at the camera's full resolution", async ({ page }) => {
  await button(page, /^Camera photo/).click();
  await button(page, 'Take photo').click();
  await waitForReview(page);
  await saveReview(page);

  await expect(page.getByText('€49.90').last()).toBeVisible();
  const [name] = await storedFiles(page);
  expect(await sharp(await storedBytes(page, name)).metadata()).toMatchObject({ width: 1440, height: 1920 });
});

test('shots of a scan outlast a reload, and two of one slip are one invoice', async ({ page }) => {
  await button(page, /^Scan document/).click();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();
  await page.reload();
  await button(page, 'Take photo').click();
  await expect(page.getByRole('heading', { name: '2 pages' })).toBeVisible();
  await inspect(page, 'the camera during a scan');
  await button(page, 'Done').click();

  await waitForReview(page);
  await expect(button(page, /^Page \d+ of/)).toHaveCount(2);
  await expect(field(page, 'Amount')).toHaveValue('49.90');
});

test('closing the camera leaves no trace', async ({ page }) => {
  await button(page, /^Camera photo/).click();
  await expect(button(page, 'Take photo')).toBeEnabled();
  await inspect(page, 'the camera');
  await button(page, 'Close').click();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('the camera is explained, and Import PDF still works', async ({ page }) => {
    await button(page, /^Camera photo/).click();
    await expect(page.getByText('The camera is turned off for this app')).toBeVisible();
    await inspect(page, 'the camera without permission');
    await button(page, 'Open settings').click();
    await button(page, 'OK').click();
    await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
    await expect(field(page, 'Amount')).toHaveValue('138.00');
  });
});
