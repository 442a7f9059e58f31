/** npm run screenshots -- [name filter] [--width 320|390|430] [--large-text] [--theme dark|light] */
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { getNodeBinaryPath } from '../../dev/stack/paths';
import { writeContactSheets } from './support/contactSheets';
import { getScreenshotOptions } from './support/options';

process.env.SCREENSHOT_ARGS = JSON.stringify(process.argv.slice(2));
const { fontScale, nameFilter, outputDirectory, viewport } =
  getScreenshotOptions();
const startMs = Date.now();
mkdirSync(outputDirectory, { recursive: true });

const { status } = spawnSync(
  getNodeBinaryPath('playwright'),
  ['test', `--config=${__dirname}`, `--grep=${nameFilter || '.'}`],
  {
    env: { ...process.env, VITE_FONT_SCALE: String(fontScale) },
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;

void writeContactSheets(outputDirectory, viewport.width, startMs).then(
  (sheetPaths) => console.log(['Contact sheets:', ...sheetPaths].join('\n  ')),
);
