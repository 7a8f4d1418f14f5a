import { defineConfig } from '@playwright/test';

import { findBrowser, QUIET_FLAGS } from './scripts/browser.mjs';
import { PHONE } from './tests/support/driver.mjs';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/serveDemo.mjs',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: PHONE,
    locale: 'en-GB',
    actionTimeout: 15_000,
    launchOptions: { executablePath: await findBrowser(), args: QUIET_FLAGS },
  },
});
