import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './test/e2e/support/chromium';
import { getRunDirectory } from './test/e2e/support/runDirectory';

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  globalSetup: require.resolve('./test/e2e/support/buildPreview'),
  outputDir: `${getRunDirectory()}-results`,
  preserveOutput: 'failures-only',
  reporter: 'list',
  // The tests drive real processes and timers. A pass on retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  testDir: './test/e2e',
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    // Looping animations, drawn without a GPU, would starve the other phones.
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    timezoneId: 'Africa/Lagos',
    viewport: { height: 844, width: 390 },
  },
  // Each worker runs its own server stack.
  workers: '50%',
});
