import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import { getScreenshotOptions } from './support/options';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.ts',
  use: { deviceScaleFactor: 2, viewport: getScreenshotOptions().viewport },
});
