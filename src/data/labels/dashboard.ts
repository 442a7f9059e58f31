import { formatDuration, getElapsedMs } from '@/utils/time';

import type { Schemas } from '../types';

/** The server ignores a position of this age when it ranks the nearest officers. */
const STALE_POSITION_AGE_MS = 5 * 60_000;

export function describePositionAge(
  { at }: Schemas['Position'],
  now: number,
): string {
  return `Seen ${formatDuration(getElapsedMs(at, now))} ago`;
}

export function isPositionStale(
  { at }: Schemas['Position'],
  now: number,
): boolean {
  return getElapsedMs(at, now) >= STALE_POSITION_AGE_MS;
}
