import axe from 'axe-core';

import { expect } from './test';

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

/** Holds what is on the screen to axe, and to the window's width at 200% text. `screen` names it in a failure. */
export async function inspect(page, screen) {
  await expect(page.getByRole('heading').or(page.getByRole('dialog')).first()).toBeVisible();
  // Polled, because a screen that is still fading in has less contrast.
  await expect
    .configure({ soft: true })
    .poll(async () => [...(await seriousViolations(page)), ...(await overflowAtDoubleSize(page))], {
      message: screen,
      timeout: 10_000,
    })
    .toEqual([]);
}
