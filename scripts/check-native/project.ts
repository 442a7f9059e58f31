import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolvePath(relativePath: string): string {
  return path.resolve(ROOT_DIRECTORY, relativePath);
}

export function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

/** Returns the first capture group of every match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

/** Returns an empty directory, so that no check reads an earlier run's output. */
export function createOutputDirectory(name: string): string {
  const directory = resolvePath(`.local/check-native/${name}`);
  rmSync(directory, { force: true, recursive: true });
  mkdirSync(directory, { recursive: true });
  return directory;
}

/** Runs the React Native CLI and returns its standard output. */
export async function runReactNative(args: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [resolvePath('node_modules/react-native/cli.js'), ...args],
    { cwd: ROOT_DIRECTORY, maxBuffer: 64 * 1024 * 1024 },
  );
  return stdout;
}
