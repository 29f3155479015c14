import { test as base, expect } from '@playwright/test';

export { expect };

/** Every browser test also fails on an uncaught error, or on a request to another origin. */
export const test = base.extend({
  page: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(page);
    expect(faults).toEqual([]);
  },
});
