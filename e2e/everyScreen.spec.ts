import axe from 'axe-core';

import { fixturePath } from '../test/support/fixtures';
import { button, chooseFiles, field, saveReview, waitForReview } from './support/capture';
import { expect, test } from './support/test';

const PLAIN_SCREENS = ['/', '/merchants', '/settings', '/categories', '/unlock', '/sync'];

async function seriousViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Doubles every text as a phone's setting would, and lists those that leave the window sideways. */
function overflowAtDoubleSize(page) {
  return page.evaluate(() => {
    const scrollsSideways = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const texts = [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => /[\p{L}\d]/u.test(element.textContent))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, style: element.style.cssText };
      });
    for (const { element, fontSize, lineHeight } of texts) {
      element.style.fontSize = `calc(2 * ${fontSize})`;
      element.style.lineHeight = `calc(2 * ${lineHeight})`;
    }
    const outside = texts.filter(({ element }) => {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
    });
    for (const { element, style } of texts) element.style.cssText = style;
    return outside.map(({ element }) => `overflow: ${element.textContent}`);
  });
}

async function inspect(page, screen) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  // Polled, because a screen that is still fading in has less contrast.
  await expect
    .configure({ soft: true })
    .poll(async () => [...(await seriousViolations(page)), ...(await overflowAtDoubleSize(page))], {
      message: screen,
      timeout: 10_000,
    })
    .toEqual([]);
}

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

    await page.goto('/share');
    await field(page, 'Link to the order').fill('https://www.lampen-muster.example/orders/88120');
    await inspect(page, 'Paste a link');
    await button(page, 'Continue').click();
    await waitForReview(page);
    await saveReview(page);
    await inspect(page, 'Detail of a link');
  });
}
