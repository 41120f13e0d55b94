import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  globalSetup: '../support/buildPreview.ts',
  outputDir: '../../test-results',
  use: {
    ...testConfig.use,
    viewport: { width: 360, height: 720 },
    deviceScaleFactor: 1.5,
    contextOptions: { reducedMotion: 'reduce' },
  },
});
