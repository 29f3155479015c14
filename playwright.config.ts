import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './e2e/support/chromium';

const port = process.env.E2E_PORT ?? '8790';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // It would fetch the whole app into every fresh profile. offline.spec.ts lets it.
    serviceWorkers: 'block',
    actionTimeout: 60_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: 'node scripts/serve.mjs', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
});
