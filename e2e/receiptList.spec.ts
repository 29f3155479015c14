import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { numberedReceipts, seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const card = (page, name) => page.getByRole('button', { name });

test('acceptance check 8: "49,90" finds an archived receipt with "Include archived" checked', async ({
  page,
}) => {
  await seedBrowser(page, [
    { product: 'Kettle', amount: 4990 },
    { product: 'Lamp', amount: 14990 },
  ]);
  await page.goto('/');
  await card(page, /^Kettle/).click();
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unarchive' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('searchbox').fill('49,90');
  await expect(page.getByText('Only archived receipts match')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Include archived' }).click();
  await expect(card(page, 'Kettle, €49.90, 10 Mar 2024, Archived')).toBeVisible();
  await expect(card(page, /^Lamp/)).toHaveCount(0);
});

test('acceptance check 10: three receipts give a header and three rows, correctly quoted', async ({
  page,
}) => {
  await seedBrowser(page, [
    { merchant: 'Müller, Meier & Co.', amount: 4990 },
    { product: 'TV 55"', amount: 123450, archived: true },
    { product: '=1+1', amount: null },
  ]);
  await page.goto('/export');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create CSV' }).click();
  const text = readFileSync(await (await download).path(), 'utf8');

  expect((await download).suggestedFilename()).toMatch(/^Receipts .*\.csv$/);
  expect(text).toMatch(/^\ufeffid,date,merchant,.*,archived\r\n/);
  expect(text).toContain(',"Müller, Meier & Co.","Toaster","49.90",');
  expect(parse(text, { bom: true, columns: true })).toMatchObject([
    { merchant: 'Müller, Meier & Co.', amount: '49.90', archived: 'false' },
    { product: 'TV 55"', amount: '1234.50', archived: 'true' },
    { product: "'=1+1", amount: '' },
  ]);
});

test('acceptance check 11: in French the list and Detail show "1 234,50 €" and "12 mars 2024"', async ({
  page,
}) => {
  await seedBrowser(page, [{ amount: 123450, purchaseDate: '2024-03-12' }], { language: 'fr' });
  await page.goto('/');
  await card(page, 'Toaster, 1 234,50 €, 12 mars 2024').click();
  const detail = page.getByRole('main').filter({ hasText: 'Date d’achat' });
  await expect(detail).toContainText('1 234,50 €');
  await expect(detail).toContainText('12 mars 2024');
});

test('a long list shows the right rows wherever it is scrolled, and a search starts at its top', async ({
  page,
}) => {
  await seedBrowser(page, numberedReceipts(600), { unlocked: true });
  await page.goto('/');
  const row = (number) => card(page, `Product ${number},`);
  const wheelTo = (number, distance) =>
    expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, distance);
      await expect(row(number)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0], timeout: 60_000 });

  await expect(row(600)).toBeInViewport();
  await wheelTo(1, 100_000);
  await expect(row(600)).toHaveCount(0);

  await row(2).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row(3)).toBeInViewport();
  await expect(row(2)).toHaveCount(0);

  const search = page.getByRole('searchbox');
  await search.fill('product 5');
  await expect(row(599)).toBeInViewport();
  await expect(search).toBeFocused();

  await search.clear();
  await wheelTo(1, 100_000);
  await wheelTo(600, -100_000);
});

test('the list behind a Detail that was opened by its address is whole', async ({ page }) => {
  const [id] = await seedBrowser(page, numberedReceipts(600), { unlocked: true });
  await page.goto(`/receipt?id=${id}`);
  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Unarchive' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(card(page, 'Product 600,')).toBeInViewport({ ratio: 1 });
  await expect(card(page, 'Product 597,')).toBeInViewport();
  expect(await card(page, /^Product/).count()).toBeLessThan(30);
});

test('a sheet follows a drag, and closes on a long one', async ({ page }) => {
  await page.goto('/');
  await card(page, 'Add receipt').click();
  const heading = page.getByRole('heading', { name: 'Add receipt' });
  async function dragBy(distance) {
    await heading.hover();
    const { x, y } = await heading.boundingBox();
    await page.mouse.move(x + 20, y + 10);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 10 + distance, { steps: 20 });
    await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(y + distance / 2);
    await page.mouse.up();
    return y;
  }
  const rest = await dragBy(50);
  await expect.poll(async () => (await heading.boundingBox()).y).toBeCloseTo(rest, 0);
  await dragBy(200);
  await expect(heading).toHaveCount(0);
});

test('a receipt can be deleted with storage full', async ({ page, baseURL }) => {
  await seedBrowser(page, numberedReceipts(2));
  await page.goto('/');
  await card(page, /^Product 1/).click();
  const usage = () => page.evaluate(async () => (await navigator.storage.estimate()).usage);
  // The reserve is written a moment after the start.
  await expect.poll(usage).toBeGreaterThan(2 ** 20);
  const session = await page.context().newCDPSession(page);
  await session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: await usage() });
  await page.reload();

  await page.getByRole('button', { name: 'Archive', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await card(page, 'Delete').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(card(page, /^Product 2/)).toBeVisible();
  await expect(card(page, /^Product 1/)).toHaveCount(0);
});
