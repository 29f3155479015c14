import { fixturePath } from '@/test/support/fixtures';

import {
  button,
  chooseFiles,
  field,
  importFile,
  saveByHand,
  saveReview,
  storedFiles,
  waitForReview,
} from './support/capture';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 1: a fresh install saves a first receipt from a photo', async ({ page }) => {
  await importFile(page, fixturePath('slip.jpg'));
  for (const [label, value] of [
    ['Merchant', /^Elektro Gr.nwald$/],
    ['Purchase date', '2024-03-10'],
    ['Amount', '49.90'],
  ]) {
    await expect(field(page, label)).toHaveValue(value);
    await expect(field(page, label)).toBeInViewport({ ratio: 1 });
  }
  await field(page, 'Amount').focus();
  await expect(page.getByTestId('page-highlight')).toBeInViewport();

  await saveReview(page, { Amount: '45,50' });
  await button(page, 'Back').click();
  await expect(button(page, /^Elektro.*€45\.50/)).toHaveCount(1);
  await expect(page.getByText('1 of 20 used')).toBeVisible();
});

test('acceptance check 3: two invoices in one PDF are summed', async ({ page }) => {
  await importFile(page, fixturePath('two-invoices.pdf'));
  await expect(page.getByText('2 invoices found, total summed')).toBeVisible();
  await expect(field(page, 'Amount')).toHaveValue('42.50');

  await page.getByRole('checkbox', { name: /€12\.50/ }).click();
  await expect(field(page, 'Amount')).toHaveValue('30.00');
});

for (const [check, months, end] of [
  ['4: without a manufacturer warranty, the statutory one sets the end', '0', '10 Mar 2026'],
  ['5: a longer manufacturer warranty sets the end', '36', '10 Mar 2027'],
]) {
  test(`acceptance check ${check}`, async ({ page }) => {
    await saveByHand(page, {
      Product: 'Toaster',
      'Purchase date': '2024-03-10',
      'Manufacturer warranty in months': months,
    });
    await expect(page.getByText('Warranty ends', { exact: true }).locator('..')).toContainText(end);
  });
}

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('acceptance check 11: a receipt of "12 mars 2024" is read and shown as French', async ({ page }) => {
    await button(page, 'Ajouter un reçu').click();
    await chooseFiles(page, 'Choisir une photo', fixturePath('screenshot.png'));
    await expect(field(page, 'Date d’achat')).toHaveValue('2024-03-12', { timeout: 120_000 });
    await button(page, 'Enregistrer').click();
    await expect(page.getByText('1 234,50 €').last()).toBeVisible();
  });
});

test('a reload during Review keeps the pages and what was typed, and the next start offers them', async ({
  page,
}) => {
  await importFile(page, fixturePath('invoice.pdf'));
  await field(page, 'Notes').pressSequentially('Gift for Mia');
  // The question waits for the database, and so for the note to be stored.
  await button(page, 'Cancel').click();
  await button(page, 'Keep').click();

  await page.reload();
  await expect(field(page, 'Notes')).toHaveValue('Gift for Mia');
  await page.goto('/');
  await button(page, 'Continue').click();
  await expect(field(page, 'Amount')).toHaveValue('138.00');
  await saveReview(page);
  expect(await storedFiles(page)).toHaveLength(1);
});

test("the browser's Back asks, then discards the draft and its files", async ({ page }) => {
  await importFile(page, fixturePath('invoice.pdf'));
  const address = page.url();
  await page.goBack();
  await button(page, 'Keep').click();
  await expect(page).toHaveURL(address);

  await page.goBack();
  await button(page, 'Discard').click();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await storedFiles(page)).toEqual([]);
});

test('a saved receipt is edited, and gets another page', async ({ page }) => {
  await saveByHand(page, { Merchant: 'My shop' });
  await button(page, 'Edit').click();
  await button(page, 'Attach a photo or PDF').click();
  await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
  await expect(field(page, 'Amount')).toHaveValue('138.00');
  await expect(field(page, 'Merchant')).toHaveValue('My shop');
  await saveReview(page);
  await expect(page.getByText('£138.00').last()).toBeVisible();

  await button(page, 'Back').click();
  await expect(page.getByText('1 of 20 used')).toBeVisible();
});

test('markup, formulas, emoji and long texts stay text, or are refused at their field', async ({ page }) => {
  const hostile = `<img src=x onerror="throw 1"> =1+1 '); -- %{count} $& 🧾`;
  const long = 'x'.repeat(5000);
  await button(page, 'Add receipt').click();
  await button(page, 'Enter by hand').click();
  await waitForReview(page);

  const texts = ['Merchant', 'Product', 'Order number', 'Notes'];
  const others = ['Amount', 'Return window in days', 'Manufacturer warranty in months', 'Order link'];
  for (const [text, refused] of [
    [long, [...texts.slice(0, 3), ...others]],
    [hostile, others],
  ]) {
    for (const label of [...texts, ...others]) await field(page, label).fill(text);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveCount(refused.length);
    for (const label of refused) await expect(field(page, label)).toHaveAttribute('aria-invalid', 'true');
  }

  await saveReview(page, {
    ...Object.fromEntries(others.map((label) => [label, ''])),
    Notes: hostile + long,
  });
  await page.reload();
  await button(page, 'Edit').click();
  for (const label of texts)
    await expect(field(page, label)).toHaveValue(label === 'Notes' ? hostile + long : hostile);
});

test('on a small phone the strip of the page covers neither a field nor its error', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await importFile(page, fixturePath('invoice.pdf'));
  for (const label of ['Merchant', 'Amount', 'Product', 'Order number']) {
    await field(page, label).focus();
    await expect(button(page, `${label} on the page. Enlarge`)).toBeVisible();
    await expect(field(page, label)).toBeInViewport({ ratio: 1 });
  }
  await field(page, 'Amount').fill('12abc');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

test('the item table, its editor and the currency picker are accessible', async ({ page }) => {
  await importFile(page, fixturePath('two-invoices.pdf'));
  await button(page, /^Items/).click();
  await inspect(page, 'Review with its items');
  await button(page, 'Add item').click();
  await inspect(page, 'item editor');
  await button(page, 'Close').click();
  await button(page, /^Currency/).click();
  await page.getByRole('searchbox').fill('krona');
  await inspect(page, 'currency picker');
  await page.getByRole('radio', { name: /^SEK/ }).click();
  await expect(button(page, 'Currency, SEK')).toBeVisible();
});
