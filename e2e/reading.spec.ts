import { fixturePath } from '../test/support/fixtures';
import { button, chooseFiles, field, importFile, saveReview, waitForReview } from './support/capture';
import { expect, test } from './support/test';

const ENGINE_FILES = /\.onnx|\.worker|runtime\..*wasm|pageRuntime/;

async function expectSlip(page) {
  await expect(field(page, 'Merchant')).toHaveValue('Elektro Grünwald');
  await expect(field(page, 'Amount')).toHaveValue('49.90');
}

test('loads no engine at start-up, and OCR while the user is still picking', async ({ page, context }) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await page.goto('/');
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(requested.filter((url) => ENGINE_FILES.test(url))).toEqual([]);
  await button(page, 'Add receipt').click();
  await expect.poll(() => requested.filter((url) => url.endsWith('.onnx')).length).toBe(2);
});

test('reads a photo on a server that sends no isolation headers', async ({ page }) => {
  await page.goto('/');
  expect(await page.evaluate(() => crossOriginIsolated)).toBe(false);
  await importFile(page, fixturePath('slip.jpg'));
  await expectSlip(page);
});

test('reads a scanned PDF by OCR, after a reading that was cancelled while the models loaded', async ({
  page,
  context,
}) => {
  let letModelsThrough;
  const held = new Promise((resolve) => (letModelsThrough = resolve));
  await context.route(/\.onnx$/, (route) => held.then(() => route.continue()).catch(() => undefined));
  await page.goto('/');
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Choose photo', fixturePath('screenshot.png'));
  await expect(page.getByText('Reading page 1 of 1')).toBeVisible();
  await button(page, 'Cancel').click();
  await waitForReview(page);
  await saveReview(page, { Merchant: 'Typed', 'Purchase date': '2024-03-10' });
  await page.goBack();
  letModelsThrough();
  await importFile(page, fixturePath('scanned-slip.pdf'));
  await expectSlip(page);
});
