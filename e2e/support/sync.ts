import type { Page } from '@playwright/test';

// These drive the English interface.

const SYNC_LIMIT_MS = 170_000;

export function waitUntilSynced(page: Page): Promise<void> {
  return page
    .getByRole('main')
    .last()
    .getByText(/^Last synced/)
    .waitFor({ timeout: SYNC_LIMIT_MS });
}

/** Switches sync on and fills in the form, up to the press of "Connect". */
export async function fillConnectForm(page: Page, address: string, code: string): Promise<void> {
  await page.goto('/sync');
  await page.getByRole('switch').click();
  await page.getByLabel('Server address').fill(address);
  await page.getByLabel('Code', { exact: true }).fill(code);
}

export async function pressConnect(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Connect', exact: true }).click();
  await waitUntilSynced(page);
}

export async function codeForNextDevice(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Show a code for another device' }).click();
  return page.getByText(/^\w{5}-\w{5}$/).innerText();
}
