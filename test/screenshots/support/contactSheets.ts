import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../../e2e/support/chromium';

const SCREENS_PER_SHEET = 4;

function renderSheet(imagePaths: string[], width: number): string {
  const figures = imagePaths.map(
    (imagePath) =>
      `<figure><img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}"><figcaption>${path.parse(imagePath).name}</figcaption></figure>`,
  );
  return `<style>
    body { background: #0a0b16; display: inline-flex; gap: 24px; margin: 0; padding: 24px; }
    figure { color: #aeb9d2; font: 600 14px/32px sans-serif; margin: 0; text-align: center; }
    img { border: 1px solid #2f3a66; border-radius: 32px; display: block; width: ${width}px; }
  </style>${figures.join('')}`;
}

/** Rebuilds the sheets of each feature and theme that changed after `sinceMs`, and returns their paths. */
export async function writeContactSheets(
  outputDirectory: string,
  width: number,
  sinceMs: number,
): Promise<string[]> {
  const imagesBySheetName = new Map<string, string[]>();
  const fileNames = readdirSync(outputDirectory, {
    encoding: 'utf8',
    recursive: true,
  }).sort();
  for (const fileName of fileNames) {
    const [feature, theme, imageName] = fileName.split(path.sep);
    if (imageName) {
      const sheetName = `${feature}-${theme}`;
      imagesBySheetName.set(sheetName, [
        ...(imagesBySheetName.get(sheetName) ?? []),
        path.join(outputDirectory, fileName),
      ]);
    }
  }

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({
    viewport: { height: 1100, width: 2000 },
  });
  const sheetPaths = [];
  for (const [sheetName, imagePaths] of imagesBySheetName) {
    if (
      imagePaths.every((imagePath) => statSync(imagePath).mtimeMs < sinceMs)
    ) {
      continue;
    }
    for (let start = 0; start < imagePaths.length; start += SCREENS_PER_SHEET) {
      const sheetPath = path.join(
        outputDirectory,
        `${sheetName}-${start / SCREENS_PER_SHEET + 1}.png`,
      );
      await page.setContent(
        renderSheet(imagePaths.slice(start, start + SCREENS_PER_SHEET), width),
      );
      await page.locator('body').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  await browser.close();
  return sheetPaths;
}
