import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { attachments, drafts, receipts } from '@/src/infrastructure/database/schema';
import { fixtureBytes } from '@/test/support/fixtures';
import { slipLines } from '@/test/support/slips';

import { button, chooseFiles, field, storedBytes, storedFiles, waitForReview } from './support/capture';
import { pdfFile } from './support/pile';
import { editDatabase, seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const RELOADS = Number(process.env.RELOADS ?? 6);

/** The invoice with a comment after its end, so that no round's file is a copy of another's. */
const invoiceNumber = (round) => Buffer.concat([fixtureBytes('invoice.pdf'), Buffer.from(`\n% ${round}\n`)]);

async function timeOf(step) {
  const start = Date.now();
  await step();
  return Date.now() - start;
}

async function storedRows(page) {
  let rows;
  await editDatabase(page, (db) => {
    const tables = Object.entries({ receipts, attachments, drafts });
    rows = Object.fromEntries(tables.map(([name, table]) => [name, db.select().from(table).all()]));
  });
  return rows;
}

test('reloads at random moments of capture and save lose no receipt and leave no stray file', async ({
  page,
}) => {
  test.setTimeout(120_000 + RELOADS * 20_000);
  await seedBrowser(page, [], { unlocked: true });
  const seenSaved = [];

  async function pick(round) {
    await page.goto('/capture');
    await chooseFiles(page, 'Import PDF', {
      name: 'invoice.pdf',
      mimeType: '',
      buffer: invoiceNumber(round),
    });
  }

  async function pressSave(round) {
    await waitForReview(page);
    await field(page, 'Product').fill(`Round ${round}`);
    await button(page, 'Save').click();
  }

  // An undisturbed round tells how long the steps take on this computer.
  await pick(0);
  const importMs = await timeOf(() => waitForReview(page));
  await pressSave(0);
  const saveMs = await timeOf(() => page.waitForURL(/\/receipt/));
  seenSaved.push('Round 0');

  for (let round = 1; round <= RELOADS; round++) {
    const duringSave = round % 2 === 0;
    await pick(round);
    if (duringSave) await pressSave(round);
    await sleep(Math.random() * 1.5 * (duringSave ? saveMs : importMs));
    if (page.url().includes('/receipt')) seenSaved.push(`Round ${round}`);
    await page.reload();
  }

  // The database must take a write again, too.
  await page.goto('/capture');
  await button(page, 'Enter by hand').click();
  await waitForReview(page);

  const rows = await storedRows(page);
  const pages = [...rows.attachments, ...rows.drafts.flatMap(({ content }) => content.pages)];
  const names = pages.map(({ localPath }) => localPath.split('/')[1]);

  expect(rows.receipts.map(({ product }) => product)).toEqual(expect.arrayContaining(seenSaved));
  expect(rows.attachments.map(({ receiptId }) => receiptId).sort()).toEqual(
    rows.receipts.map(({ id }) => id).sort(),
  );
  // Whatever reached Review is there exactly once, as a receipt or as a draft, and whole.
  const contents = [];
  for (const name of names) contents.push(await storedBytes(page, name));
  for (let round = 0; round <= RELOADS; round += 2) {
    expect(contents.filter((bytes) => bytes.equals(invoiceNumber(round)))).toHaveLength(1);
  }
  expect(contents.map((bytes) => bytes.length)).toEqual(pages.map(({ bytes }) => bytes));

  await page.goto('/');
  await expect.poll(() => storedFiles(page)).toEqual([...names].sort());
});

test('reloads at random moments of a pile lose no file unnamed, save none twice and leave no stray file', async ({
  page,
}) => {
  test.setTimeout(120_000 + RELOADS * 30_000);
  await seedBrowser(page, [], { unlocked: true });
  const [perPile, notAdded, picked] = [4, [], []];
  const saveAll = button(page, /^Save \d+ ready/);
  const list = page.getByRole('heading', { name: 'Receipts', exact: true });
  const allRead = page.getByRole('heading', { name: /^\d+ new receipts?$/ });
  const interrupted = page.getByText(/^slip-\d+\.pdf/);
  const review = field(page, 'Amount');

  async function pick() {
    const numbers = Array.from({ length: perPile }, (_, index) => picked.length + index);
    const files = await Promise.all(
      numbers.map((number) => pdfFile(`slip-${number}.pdf`, slipLines(number))),
    );
    picked.push(...files);
    await page.goto('/capture');
    await chooseFiles(page, 'Import PDF', files);
    await page.waitForURL(/\/pile/);
  }

  /** Goes on from wherever the reload has left the pile. One that is down to a single file opens in Review. */
  async function finish() {
    await expect(async () => {
      const soon = { timeout: 2000 };
      if (await review.isVisible()) await button(page, 'Save').click(soon);
      else if (page.url().includes('/receipt')) await page.goto('/');
      else if (!(await page.getByText(/^Reading file/).isVisible()) && (await interrupted.isVisible())) {
        notAdded.push(...(await interrupted.innerText()).split(', '));
        await button(page, 'OK').click(soon);
      } else if (await allRead.isVisible()) await saveAll.click(soon);
      await expect(list).toBeVisible({ timeout: 500 });
    }).toPass({ timeout: 90_000, intervals: [100] });
  }

  await pick();
  const readMs = await timeOf(() => allRead.waitFor());
  const saveMs = await timeOf(finish);

  for (let round = 1; round <= RELOADS; round++) {
    const duringSave = round % 2 === 0;
    await pick();
    if (duringSave) await allRead.waitFor().then(() => saveAll.click());
    await sleep(Math.random() * (duringSave ? saveMs / 2 : readMs));
    await page.reload();
    await finish();
  }

  expect(await page.evaluate(() => caches.has('held-picks'))).toBe(false);
  const rows = await storedRows(page);
  const hashOf = ({ buffer }) => createHash('sha256').update(buffer).digest('hex');
  const expected = picked.filter(({ name }) => !notAdded.includes(name));
  expect(rows.drafts).toEqual([]);
  expect(rows.receipts).toHaveLength(expected.length);
  expect(rows.attachments.map(({ sha256 }) => sha256).sort()).toEqual(expected.map(hashOf).sort());

  await page.goto('/');
  await expect
    .poll(() => storedFiles(page))
    .toEqual(rows.attachments.map(({ localPath }) => localPath.split('/')[1]).sort());
});
