import type { Lifecycle } from '@/device/system';
import { getRetryDelayMs } from '@/outbox/retrySchedule';

/**
 * Returns a function that runs `attempt` now. Until `attempt` resolves to true,
 * it runs again on the outbox's schedule and on every foreground.
 */
export function createRetryLoop(
  lifecycle: Lifecycle,
  attempt: () => Promise<boolean>,
): () => Promise<void> {
  let cancelRetry: (() => void) | undefined;
  let failureCount = 0;
  let pendingAttempt: Promise<void> | null = null;

  function scheduleRetry(): void {
    const delayMs = getRetryDelayMs(++failureCount);
    const timer = setTimeout(() => void runAttempt(), delayMs);
    const unsubscribe = lifecycle.onChange((isForeground) => {
      if (isForeground) {
        void runAttempt();
      }
    });
    cancelRetry = () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  function runAttempt(): Promise<void> {
    cancelRetry?.();
    pendingAttempt ??= attempt().then((isComplete) => {
      pendingAttempt = null;
      if (!isComplete) {
        scheduleRetry();
      }
    });
    return pendingAttempt;
  }

  return runAttempt;
}
