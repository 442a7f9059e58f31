import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH } from './paths';
import { createServerEnvironment, type StackSettings } from './services';

/** Runs `python -m ...args`, and throws its stderr if it fails. */
export function runPythonModule(settings: StackSettings, args: string[]): void {
  const { status, stderr } = spawnSync(PYTHON_PATH, ['-m', ...args], {
    encoding: 'utf8',
    env: { ...process.env, ...createServerEnvironment(settings) },
  });
  if (
    !existsSync(PYTHON_PATH) ||
    /No module named '(?!config|dev|watchpost)/.test(stderr)
  ) {
    throw new Error(
      "Install the server's packages with `poetry -C server install`.",
    );
  }
  if (status !== 0) {
    throw new Error(stderr.trim());
  }
}
