import { setTimeout as sleep } from 'node:timers/promises';

import { attachments, drafts, receipts } from '@/src/infrastructure/database/schema';
import { fixtureBytes } from '@/test/support/fixtures';

import { button, chooseFiles, field, storedBytes, storedFiles, waitForReview } from './support/capture';
import { editDatabase, seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const RELOADS = Number(process.env.RELOADS ?? 6);

/** The invoice with a comment after its end, so that no round's file is a copy of another's. */
const invoiceNumber = (round) => Buffer.concat([fixtureBytes('invoice.pdf'), Buffer.from(`\n% ${round}\n`)]);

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

  async function timeOf(step) {
    const start = Date.now();
    await step();
    return Date.now() - start;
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

  let rows;
  await editDatabase(page, (db) => {
    rows = Object.fromEntries(
      Object.entries({ receipts, attachments, drafts }).map(([name, table]) => [
        name,
        db.select().from(table).all(),
      ]),
    );
  });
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
