import { execFileSync } from 'node:child_process';
import type { LaunchOptions } from '@playwright/test';

export function getLaunchOptions(): LaunchOptions {
  return {
    args: ['--disable-gpu', '--disable-quic'],
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  };
}

function findChromium(): string {
  try {
    return execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  } catch {
    throw new Error('Put chromium on PATH, or set CHROMIUM_PATH.');
  }
}
