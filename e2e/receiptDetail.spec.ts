import { readFileSync } from 'node:fs';

import { PDFDocument } from '@cantoo/pdf-lib';

import { seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const SLIP = { path: 'test/fixtures/slip.jpg' };
const INVOICES = { path: 'test/fixtures/two-invoices.pdf', pageCount: 2 };

async function openDetail(page, receipt) {
  const [id] = await seedBrowser(page, [{ merchant: 'Müller & Söhne', ...receipt }]);
  await page.goto(`/receipt?id=${id}`);
}

async function openViewer(page) {
  await openDetail(page, { files: [SLIP, INVOICES] });
  await page.getByRole('button', { name: 'Enlarge page 1' }).click();
  const viewer = page.getByRole('dialog', { name: 'Original pages' });
  const image = viewer.locator('img');
  const loaded = () =>
    expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  await loaded();
  // The image's box is as wide as the window until it is enlarged.
  const zoom = () => expect.poll(async () => (await image.boundingBox()).width / 390);
  return { viewer, image, loaded, zoom };
}

test('the viewer zooms by wheel, double click and keys, and pages through images and PDFs', async ({
  page,
}) => {
  const { viewer, image, loaded, zoom } = await openViewer(page);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, -600);
  await zoom().toBeCloseTo(4, 1);
  const { y } = await image.boundingBox();
  await page.keyboard.press('ArrowDown');
  await expect.poll(async () => (await image.boundingBox()).y).toBeLessThan(y);
  await page.keyboard.press('0');
  await zoom().toBeCloseTo(1, 1);
  await page.keyboard.press('+');
  await zoom().toBeCloseTo(1.5, 1);

  await page.keyboard.press('PageDown');
  await expect(viewer.getByText('Page 2 of 3')).toBeVisible();
  await loaded();
  await zoom().toBeCloseTo(1, 1);
  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByText('Page 3 of 3')).toBeVisible();
  await loaded();
  await page.mouse.dblclick(195, 400, { delay: 20 });
  await zoom().toBeGreaterThan(2);

  await page.keyboard.press('Escape');
  await expect(viewer).toHaveCount(0);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the viewer turns the page at a swipe and zooms at a pinch', async ({ page, context }) => {
    const { viewer, loaded, zoom } = await openViewer(page);
    const session = await context.newCDPSession(page);
    async function touch(fingersAt) {
      for (let step = 0; step <= 5; step++) {
        const touchPoints = fingersAt(step).map((x, id) => ({ x, y: 420, id }));
        await session.send('Input.dispatchTouchEvent', {
          type: step ? 'touchMove' : 'touchStart',
          touchPoints,
        });
      }
      await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }

    await touch((step) => [340 - 55 * step]);
    await expect(viewer.getByText('Page 2 of 3')).toBeVisible();
    await loaded();
    await touch((step) => [170 - 28 * step, 220 + 28 * step]);
    await zoom().toBeGreaterThan(1.5);
  });
});

test('each original is downloaded unchanged, under a readable name', async ({ page }) => {
  await openDetail(page, { files: [SLIP, INVOICES] });
  await page.getByRole('button', { name: 'Share original' }).click();

  for (const [part, extension, { path }] of [
    ['Page 1', 'jpg', SLIP],
    ['Pages 2 to 3', 'pdf', INVOICES],
  ]) {
    const download = page.waitForEvent('download');
    await page.getByRole('dialog').getByRole('button', { name: part }).click();
    expect((await download).suggestedFilename()).toBe(
      `2024-03-10 Müller & Söhne Toaster - ${part}.${extension}`,
    );
    expect(readFileSync(await (await download).path()).equals(readFileSync(path))).toBe(true);
  }
});

for (const file of [SLIP, INVOICES]) {
  test(`the summary of ${file.path} prints as one sheet, with its first page`, async ({ page, context }) => {
    await page.addInitScript(() => {
      window.print = () => (top.printed = document.documentElement.outerHTML);
    });
    await openDetail(page, { product: '<img src=x> & more', orderNumber: 'A-1', files: [file] });
    await page.getByRole('button', { name: 'Share summary PDF' }).click();
    const html = await (await page.waitForFunction(() => window.printed)).jsonValue();

    const sheet = await context.newPage();
    await sheet.setContent(`<!DOCTYPE html>${html}`);
    await expect(sheet).toHaveTitle(/^2024-03-10 Müller & Söhne .* - Summary$/);
    await expect(sheet.getByRole('cell')).toHaveText([
      '<img src=x> & more',
      '€49.90',
      '10 Mar 2024',
      'A-1',
      '10 Mar 2026',
    ]);
    expect(await sheet.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(500);
    const pdf = await PDFDocument.load(await sheet.pdf({ preferCSSPageSize: true }));
    expect(pdf.getPageCount()).toBe(1);
  });
}
