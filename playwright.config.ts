import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/buildPreview.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    locale: 'fr-CA',
    timezoneId: 'America/Toronto',
    viewport: { width: 360, height: 640 },
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
