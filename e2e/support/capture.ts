import { expect, type FileChooser, type Page } from '@playwright/test';

type Files = Parameters<FileChooser['setFiles']>[0];

// These drive the English interface.

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** An input of Review, by its label. */
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));

/** Presses a row of the Capture sheet, or of Review's sheet for more pages, and answers the file dialog. */
export async function chooseFiles(page: Page, route: string, files: Files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, new RegExp(`^${route}`)).click();
  await (await chooser).setFiles(files);
}

export async function waitForReview(page: Page) {
  await expect(field(page, 'Amount')).toBeVisible({ timeout: 120_000 });
}

/** From any tab to Review, with a PDF or an image read. */
export async function importFile(page: Page, path: string) {
  await button(page, 'Add receipt').click();
  await chooseFiles(page, path.endsWith('.pdf') ? 'Import PDF' : 'Choose photo', path);
  await waitForReview(page);
}

/** Fills Review's fields by their labels, saves, and returns the receipt's id once Detail is open. */
export async function saveReview(page: Page, texts: Record<string, string> = {}) {
  for (const [label, text] of Object.entries(texts)) await field(page, label).fill(text);
  await button(page, 'Save').click();
  await page.waitForURL(/\/receipt\/?\?id=/);
  return new URL(page.url()).searchParams.get('id');
}

/** From any tab to Detail: `saveByHand(page, { Merchant: 'Lindner', 'Purchase date': '2024-03-10' })`. */
export async function saveByHand(page: Page, texts: Record<string, string>) {
  await button(page, 'Add receipt').click();
  await button(page, 'Enter by hand').click();
  return saveReview(page, texts);
}

/** The names of the files that the app keeps for receipts and drafts. */
export function storedFiles(page: Page) {
  return page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('attachments', { create: true });
    return (await Array.fromAsync(folder.keys())).sort();
  });
}

export async function storedBytes(page: Page, name: string) {
  const bytes = await page.evaluate(async (fileName) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('attachments');
    return [...new Uint8Array(await (await (await folder.getFileHandle(fileName)).getFile()).arrayBuffer())];
  }, name);
  return Buffer.from(bytes);
}
