import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './dev/support/chromium.mjs';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/e2e-results',
  globalSetup: './test/e2e/support/globalSetup.mjs',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
