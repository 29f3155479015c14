import { cpSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { fixturePath } from '../test/support/fixtures';
import { button, field, importFile, saveReview, waitForReview } from './support/capture';
import { serveCounted } from './support/countedServer';

// Not the shared `test`: its watch on requests would turn off the browser's cache.
const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright demands a pattern here.
  site: async ({}, provide, { outputDir }) => {
    const folder = join(outputDir, 'site');
    cpSync('dist', folder, { recursive: true });
    const site = await serveCounted(folder);
    await provide({ ...site, folder });
    site.stop();
    rmSync(folder, { recursive: true });
  },
  baseURL: ({ site }, provide) => provide(site.url),
});
test.use({ serviceWorkers: 'allow' });

async function install(page) {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 120_000 });
}

/** Posts to the share target as the system's share sheet does. */
async function share(page, { text = '', file = '' }) {
  await page.evaluate(() => {
    document.body.innerHTML = `<form action="/share" method="post" enctype="multipart/form-data">
      <textarea name="text"></textarea><input type="file" name="files"><button>Send</button></form>`;
  });
  await page.locator('textarea').fill(text);
  if (file) await page.locator('input').setInputFiles(file);
  await button(page, 'Send').click();
  await waitForReview(page);
}

/** A version with another main script, whose former one is gone from the server. */
function release(folder) {
  const entry = /_expo\/[^"]*entry-\w+\.js/.exec(readFileSync(join(folder, 'index.html'), 'utf8'))[0];
  const next = entry.replace(/\w{32}/, '0'.repeat(32));
  for (const ending of ['', '.br', '.gz'])
    renameSync(join(folder, entry + ending), join(folder, next + ending));
  for (const path of ['index.html', 'service-worker.js'].map((name) => join(folder, name))) {
    const text = readFileSync(path, 'utf8').replace(entry, next);
    writeFileSync(path, text.replace(/(revision:")\w+/g, '$1next'));
    for (const ending of ['.br', '.gz']) rmSync(path + ending);
  }
  return next;
}

test('after one visit, the next costs under 50 KB, and the app starts and reads with no server', async ({
  page,
  context,
  site,
}) => {
  await install(page);
  const { errors, data } = await (await context.newCDPSession(page)).send('Page.getAppManifest');
  expect([errors, JSON.parse(data).share_target.action]).toEqual([[], '/share']);

  site.resetTraffic();
  await page.goto('/');
  await importFile(page, fixturePath('invoice.pdf'));
  await saveReview(page);
  expect(site.traffic.bytes).toBeLessThan(50_000);

  site.stop();
  await page.goto('/merchants');
  await importFile(page, fixturePath('slip.jpg'));
  await expect(field(page, 'Amount')).toHaveValue(/\d\.\d\d$/, { timeout: 120_000 });
});

test('shared text and files arrive without reaching the server', async ({ page, site }) => {
  await install(page);
  await share(page, { text: 'https://lampen-muster.example/private-order' });
  await expect(field(page, 'Order link')).toHaveValue(/private-order/);
  await saveReview(page);

  await share(page, { file: fixturePath('invoice.pdf') });
  await expect(field(page, 'Amount')).toHaveValue('138.00');
  await expect.poll(() => page.evaluate(async () => (await caches.open('parked-files')).keys())).toEqual([]);

  await page.goto('/share?text=https://lampen-muster.example/private-link');
  await waitForReview(page);
  expect(site.traffic.requests).not.toMatch(/POST|private|\/share|\/parked/);
});

test('a new version waits for the next start, and keeps the draft', async ({ page, context, site }) => {
  const script = () => page.locator('script[src*="entry-"]').getAttribute('src');
  await install(page);
  await button(page, 'Add receipt').click();
  await button(page, 'Enter by hand').click();
  await field(page, 'Product').fill('Not saved yet');

  const next = release(site.folder);
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await second.close();
  expect(await script()).not.toContain(next);

  await page.reload();
  await expect(field(page, 'Product')).toHaveValue('Not saved yet');
  expect(await script()).toContain(next);
});

test('the server takes the longest text that may be shared, in any script', async ({ request }) => {
  const response = await request.get(`/share?text=${encodeURIComponent('€'.repeat(20_000))}`);
  expect(response.status()).toBe(200);
});
