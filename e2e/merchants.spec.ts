import { today } from '../src/utils/calendar';
import { fixturePath } from '../test/support/fixtures';
import {
  button,
  chooseFiles,
  field,
  importFile,
  saveByHand,
  saveReview,
  waitForReview,
} from './support/capture';
import { numberedReceipts, seedBrowser } from './support/seed';
import { expect, test } from './support/test';

const ORDER = 'https://www.lampen-muster.example/bestellungen/88120?key=a%26b%2Bc+d&x=1';
const shareAddress = (text) => `/share?text=${encodeURIComponent(text)}`;

/** Records what the app hands to the browser, and opens none of it. */
async function recordOpenedLinks(page) {
  const opened = [];
  await page.exposeFunction('open', (url) => void opened.push(url));
  return opened;
}

async function openMerchantOfReceipt(page) {
  await page.getByRole('link', { name: /merchant page/ }).click();
  await expect(page.getByRole('heading', { name: 'Contact' })).toBeVisible();
}

test('acceptance check 7: a merchant with a phone but no email has Call and no Write', async ({ page }) => {
  const opened = await recordOpenedLinks(page);
  await page.goto('/');
  await saveByHand(page, { Merchant: 'Elektro Muster' });
  await openMerchantOfReceipt(page);
  await button(page, /^Add contact details/).click();
  await field(page, 'Phone').fill('0341 / 55 66 77');
  await button(page, 'Save').click();

  await button(page, 'Call').click();
  await expect.poll(() => opened).toEqual(['tel:0341556677']);
  await expect(button(page, 'Write')).toHaveCount(0);
});

test('acceptance check 9: a shared link opens Review with the link and today’s date', async ({ page }) => {
  await page.goto(shareAddress(`Meine Bestellung: ${ORDER}.`));
  await waitForReview(page);
  await page.reload();
  await waitForReview(page);
  await expect(field(page, 'Order link')).toHaveValue(ORDER);
  await expect(field(page, 'Purchase date')).toHaveValue(today());
  await expect(field(page, 'Merchant')).toHaveValue('Lampen Muster');
  await expect(field(page, 'Order number')).toHaveValue('');
  await expect(button(page, '88120')).toBeVisible();
  const id = await saveReview(page);

  await page.goto(shareAddress(ORDER));
  await expect(page.getByText('Already saved')).toBeVisible();
  await button(page, 'Open').click();
  await page.waitForURL(new RegExp(`id=${id}`));

  await button(page, /^Attach/).click();
  await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
  await expect(field(page, 'Amount')).toHaveValue('138.00', { timeout: 120_000 });
  await expect(field(page, 'Merchant')).toHaveValue('Lampen Muster');
});

test('a shared text without a web link is explained, and a link waits through Unlock', async ({ page }) => {
  await seedBrowser(page, numberedReceipts(20));
  await page.goto(shareAddress('javascript:alert(1)'));
  await expect(page.getByText('Only web links can be saved')).toBeVisible();
  await field(page, 'Link or text of the order').fill(ORDER);
  await button(page, 'Continue').click();
  await button(page, /^Buy/).click();
  await waitForReview(page);
  await expect(field(page, 'Order link')).toHaveValue(ORDER);
});

test('a corrected merchant is right on the next receipt from that shop', async ({ page }) => {
  await page.goto('/');
  await importFile(page, fixturePath('invoice.pdf'));
  await saveReview(page, { Merchant: 'My hi-fi shop' });
  await page.goto('/');
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
  await button(page, 'Save anyway').click();
  await waitForReview(page);
  await expect(field(page, 'Merchant')).toHaveValue('My hi-fi shop');
});
