import { fixturePath } from '../test/support/fixtures';
import { button, chooseFiles, field, saveReview, waitForReview } from './support/capture';
import { inspect } from './support/inspect';
import { expect, test } from './support/test';

const PLAIN_SCREENS = ['/', '/merchants', '/settings', '/categories', '/unlock', '/sync'];

// The `page` fixture fails the test on any request to another origin.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`every screen stays local, accessible and within the window in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/');
    await button(page, 'Add receipt').click();
    await inspect(page, 'Capture');
    await chooseFiles(page, 'Import PDF', fixturePath('invoice.pdf'));
    await waitForReview(page);
    await inspect(page, 'Review');
    await saveReview(page);
    await inspect(page, 'Detail');
    await button(page, 'Enlarge page 1').click();
    await inspect(page, 'Viewer');
    await button(page, 'Close').click();
    await Promise.all([page.waitForEvent('download'), button(page, 'Share original').click()]);

    await page.getByRole('link', { name: /merchant page/ }).click();
    await expect(page.getByRole('heading', { name: 'Contact' })).toBeVisible();
    await inspect(page, 'Merchant');

    await page.goto('/export');
    await Promise.all([page.waitForEvent('download'), button(page, 'Create CSV').click()]);
    await inspect(page, 'Export');

    for (const path of PLAIN_SCREENS) {
      await page.goto(path);
      await inspect(page, path);
    }

    await page.goto('/');
    await page.getByRole('searchbox').fill('quay street');
    const card = page.getByRole('button', { name: /14 Quay Street/ });
    await card.waitFor();
    await inspect(page, 'Search');
    await card.click({ delay: 700 });
    await button(page, 'Archive').waitFor();
    await inspect(page, 'Menu');
    await button(page, 'Archive').click();
    await expect(button(page, 'Undo')).toBeEnabled();
    await inspect(page, 'Undo');

    await page.goto('/share');
    await field(page, 'Link or text of the order').fill('https://www.lampen-muster.example/orders/88120');
    await inspect(page, 'Paste a link');
    await button(page, 'Continue').click();
    await waitForReview(page);
    await saveReview(page);
    await inspect(page, 'Detail of a link');
  });
}
