import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';

const chromiumOnPath = (process.env.PATH ?? '')
  .split(delimiter)
  .map(folder => join(folder, 'chromium'))
  .find(existsSync);

export default defineConfig({
  testDir: 'specs',
  outputDir: 'test-results',
  globalSetup: './support/build-preview.ts',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    // Not the school's zone, so that any reliance on the phone's own shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      // Without either, Playwright uses its own browser.
      executablePath: process.env.CHROMIUM_PATH || chromiumOnPath,
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
});
