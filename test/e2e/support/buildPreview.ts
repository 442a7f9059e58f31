import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';

import { getNodeBinaryPath } from '../../../dev/stack/paths';
import { VITE_CONFIG_PATH } from '../../../dev/stack/services';
import { getPreviewDirectory, getRunDirectory } from './runDirectory';

/** Playwright's global setup. Returns the teardown. */
export default function buildPreview(): () => void {
  execFileSync(
    getNodeBinaryPath('vite'),
    [
      'build',
      `--config=${VITE_CONFIG_PATH}`,
      `--outDir=${getPreviewDirectory()}`,
      '--emptyOutDir',
      '--logLevel=error',
    ],
    {
      env: { ...process.env, PREVIEW_CACHE_DIRECTORY: getRunDirectory() },
      stdio: 'inherit',
    },
  );
  return () => rmSync(getRunDirectory(), { force: true, recursive: true });
}
