import { fixtureBytes } from '@/test/support/fixtures';
import { mailOf } from '@/test/support/mails';

import {
  button,
  chooseFiles,
  field,
  saveReview,
  storedBytes,
  storedFiles,
  waitForReview,
} from './support/capture';
import { expect, test } from './support/test';

const BODY = `<img src="https://track.example/pixel.png"><script>document.title = 'ran'</script>
  <h1>Vielen Dank für Ihre Bestellung</h1><p>Bestellnummer: VK-20417</p>
  <table><tr><td>Fahrradhelm Aero &lt;M&gt;</td><td>80,00 €</td></tr><tr><td>Gesamtbetrag</td><td>80,00 €</td></tr></table>
  <p>Sie können die Ware innerhalb von 30 Tagen ohne Angabe von Gründen zurückgeben.</p>`;

async function importMail(page, attachments = []) {
  const buffer = Buffer.from(mailOf([{ type: 'text/html; charset=utf-8', content: BODY }, ...attachments]));
  await page.goto('/');
  await button(page, 'Add receipt').click();
  await chooseFiles(page, 'Import PDF', { name: 'order.eml', mimeType: 'message/rfc822', buffer });
  await waitForReview(page);
  return buffer;
}

test('a mail is read, kept byte for byte and shown as text', async ({ page }) => {
  const mail = await importMail(page);
  await expect(field(page, 'Amount')).toHaveValue('80.00');
  await saveReview(page);
  const [name] = await storedFiles(page);
  expect(await storedBytes(page, name)).toEqual(mail);

  await button(page, /page 1/i)
    .first()
    .click();
  await expect(page.getByRole('document', { name: 'Page 1' })).toContainText('Fahrradhelm Aero <M>');
  expect(await page.title()).not.toBe('ran');
});

test('an attached invoice counts before the body', async ({ page }) => {
  await importMail(page, [
    { type: 'application/pdf', name: 'invoice.pdf', content: fixtureBytes('two-invoices.pdf') },
  ]);
  await expect(field(page, 'Amount')).toHaveValue('42.50');
});
