import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/browser/support/browser.js';

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.js',
  globalSetup: './e2e/browser/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
