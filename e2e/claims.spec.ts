import { fixturePath } from '../test/support/fixtures';
import { button, importFile, saveReview } from './support/capture';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

test('a read invoice fills its merchant’s page, and its claim is a mail link and a download', async ({
  page,
}) => {
  const opened = [];
  await page.exposeFunction('open', (url) => void opened.push(url));
  await page.goto('/');
  await importFile(page, fixturePath('invoice.pdf'));
  const id = await saveReview(page, { Product: 'Amp & lead 100%' });

  await page.getByRole('link', { name: /merchant page/ }).click();
  await expect(page.getByRole('link', { name: /^Address, From the receipt of/ })).toBeVisible();
  await inspect(page, 'merchant page');
  await button(page, 'Edit').click();
  await page.getByLabel('Address', { exact: true }).fill('');
  await page.getByLabel('Email', { exact: true }).fill('claims@shop.example');
  await expect(button(page, /^Use the receipt/).first()).toBeVisible();
  await inspect(page, 'merchant editor');
  await button(page, 'Save').click();
  await expect(button(page, 'Write')).toBeVisible();

  await page.goto(`/receipt?id=${id}`);
  await button(page, 'Make a claim').click();
  const download = page.waitForEvent('download');
  await button(page, 'Open in mail app').click();
  expect((await download).suggestedFilename()).toMatch(/Amp & lead 100\.pdf$/);
  await expect(page.getByText(/^A browser can’t attach files/)).toBeVisible();
  expect(opened).toEqual([expect.stringMatching(/^mailto:claims@shop\.example\?subject=[^+]+&body=[^+]+$/)]);
  await inspect(page, 'claim');
});
