import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium.js';
import { DEVICES } from './test/support/devices.js';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...DEVICES.desktop,
    launchOptions,
    actionTimeout: 30_000,
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
