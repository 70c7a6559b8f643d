import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/browser/support/browser.js';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'e2e/browser' },
    // These need the real boundaries and places in ../shared/data.
    { name: 'data', testDir: 'e2e/data' },
  ],
  testMatch: '*.spec.js',
  globalSetup: './e2e/browser/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
