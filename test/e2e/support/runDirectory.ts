import path from 'node:path';

import { LOCAL_DIRECTORY } from '../../../dev/stack/paths';

/** Playwright's workers inherit the variable, so one run shares one directory. */
export function getRunDirectory(): string {
  process.env.E2E_RUN_ID ??= String(process.pid);
  return path.join(LOCAL_DIRECTORY, 'e2e', process.env.E2E_RUN_ID);
}

export function getPreviewDirectory(): string {
  return path.join(getRunDirectory(), 'preview');
}
