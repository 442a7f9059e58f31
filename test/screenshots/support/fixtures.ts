import path from 'node:path';

import { test as base } from '../../e2e/support/fixtures';
import type { Phone } from '../../e2e/support/Phone';
import { getScreenshotOptions } from './options';
import { scaleText } from './scaleText';

/** Longer than the app's 250 ms transitions. */
const ANIMATION_DELAY_MS = 400;

interface ScreenshotFixtures {
  /** Saves the phone's current screen in each theme. */
  capture: (phone: Phone, name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  // Following the system lets one run capture both themes.
  theme: 'system',

  capture: async ({}, use, { file }) => {
    const { fontScale, outputDirectory, themes } = getScreenshotOptions();
    const feature = path.basename(file, '.screens.ts');
    await use(async ({ page }, name) => {
      await page.mouse.move(0, 0);
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        if (fontScale !== 1) {
          await page.evaluate(scaleText, fontScale);
        }
        await page.waitForTimeout(ANIMATION_DELAY_MS);
        await page.screenshot({
          path: path.join(outputDirectory, feature, theme, `${name}.png`),
        });
      }
    });
  },
});

export { expect } from '@playwright/test';
