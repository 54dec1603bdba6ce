import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'tests',
  forbidOnly: Boolean(process.env.CI),
  // Each worker starts a server and a browser of its own.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    permissions: ['microphone'],
    actionTimeout: 40_000,
    screenshot: 'only-on-failure',
  },
});
