import { codeIn, startServer } from '@/server/testing/serverProcess';

import { button, importFile, saveByHand, saveReview, storedBytes, storedFiles } from './support/capture';
import { codeForNextDevice, fillConnectForm, pressConnect, waitUntilSynced } from './support/sync';
import { expect, test } from './support/test';

let server;
test.beforeEach(async () => {
  server = await startServer();
});
test.afterEach(() => server.dispose());

/** A browser profile of its own that may reach the app and the sync server, and nothing else. */
async function newDevice(browser, baseURL, faults) {
  const context = await browser.newContext();
  const device = { page: await context.newPage(), online: true };
  device.page.on('pageerror', (error) => faults.push(error.message));
  await context.route(
    (url) => url.origin !== baseURL && (url.origin !== server.address || !device.online),
    (route) => {
      const url = route.request().url();
      if (!url.startsWith(`${server.address}/`)) faults.push(`request to ${url}`);
      return route.abort('internetdisconnected');
    },
  );
  return device;
}

async function reopenSync({ page }) {
  await page.goto('/sync');
  await waitUntilSynced(page);
}

test('acceptance check 12: a photo opens on the other device, and the later offline edit wins on both', async ({
  browser,
  baseURL,
}) => {
  const faults = [];
  const phone = await newDevice(browser, baseURL, faults);
  const tablet = await newDevice(browser, baseURL, faults);

  await phone.page.goto('/');
  await importFile(phone.page, 'test/fixtures/slip.jpg');
  const id = await saveReview(phone.page, { Merchant: 'Lindner', Product: 'Kettle' });
  await fillConnectForm(phone.page, server.address, server.code);
  await pressConnect(phone.page);
  await fillConnectForm(tablet.page, server.address, await codeForNextDevice(phone.page));
  await pressConnect(tablet.page);

  await tablet.page.goto('/');
  await button(tablet.page, /Lindner.*Kettle/).click();
  await button(tablet.page, 'Enlarge page 1').click();
  const image = tablet.page.getByRole('dialog', { name: 'Original pages' }).locator('img');
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBeGreaterThan(0);
  const photoOn = async ({ page }) => storedBytes(page, (await storedFiles(page))[0]);
  expect((await photoOn(tablet)).equals(await photoOn(phone))).toBe(true);

  for (const [device, Product] of [
    [phone, 'Earlier edit'],
    [tablet, 'Later edit'],
  ]) {
    device.online = false;
    await device.page.goto(`/review?receipt=${id}`);
    await saveReview(device.page, { Product });
    await device.page.goto('/sync');
    await expect(device.page.getByText("The server can't be reached")).toBeVisible();
  }

  // The earlier edit reaches the server last. The tablet gets there by its own retry.
  tablet.online = true;
  await waitUntilSynced(tablet.page);
  phone.online = true;
  for (const device of [phone, tablet]) {
    await reopenSync(device);
    await device.page.goto('/');
    await expect(button(device.page, /Lindner.*Later edit/)).toBeVisible();
  }
  expect(faults).toEqual([]);
  for (const { page } of [phone, tablet]) await page.context().close();
});

test('a revoked device is told to sign in, keeps working, and connects again with a new code', async ({
  browser,
  baseURL,
}) => {
  const faults = [];
  const { page } = await newDevice(browser, baseURL, faults);
  await fillConnectForm(page, server.address, server.code);
  await pressConnect(page);
  server.command('revoke', server.command('devices').stdout.split(' ')[0]);

  await page.goto('/');
  await saveByHand(page, { Merchant: 'Lindner' });
  await page.goto('/settings');
  await button(page, /Sign in to your cloud account in system settings/).click();
  await page.getByLabel('Code', { exact: true }).fill(server.code);
  await button(page, 'Connect').click();
  await expect(page.getByText('This code is wrong, used or expired.')).toBeVisible();

  await page.getByLabel('Code', { exact: true }).fill(codeIn(server.command('code').stdout).toLowerCase());
  await pressConnect(page);
  await expect(page.getByText('Changes to send').locator('..')).toHaveText(/\D0$/);
  expect(faults).toEqual([]);
  await page.context().close();
});
