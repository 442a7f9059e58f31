const FIRST_RETRY_DELAYS_MS = [5_000, 15_000];
const STEADY_RETRY_DELAY_MS = 60_000;

/** The delay after failed attempt number `attemptCount`, counted from 1. */
export function getRetryDelayMs(attemptCount: number): number {
  return FIRST_RETRY_DELAYS_MS[attemptCount - 1] ?? STEADY_RETRY_DELAY_MS;
}

/** A `dueTime` beyond the longest delay means that the clock has been set back. */
export function isDue(dueTime: number, now: number): boolean {
  return dueTime <= now || dueTime > now + STEADY_RETRY_DELAY_MS;
}

/** Starts a timer for the earliest of `items` that is not due yet, if any. */
export function scheduleNextAttempt(
  items: { nextAttemptAt: number }[],
  now: number,
  onDue: () => void,
): ReturnType<typeof setTimeout> | undefined {
  const dueTimes = items
    .map((item) => item.nextAttemptAt)
    .filter((time) => !isDue(time, now));
  return dueTimes.length > 0
    ? setTimeout(onDue, Math.min(...dueTimes) - now)
    : undefined;
}
