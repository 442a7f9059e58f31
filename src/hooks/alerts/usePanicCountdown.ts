import { useEffect, useEffectEvent, useState } from 'react';

export const PANIC_COUNTDOWN_SECONDS = 3;

/** Counts down from mount and calls `onComplete` at zero. Returns the remaining seconds. */
export function usePanicCountdown(onComplete: () => void): number {
  const [remainingSeconds, setRemainingSeconds] = useState(
    PANIC_COUNTDOWN_SECONDS,
  );
  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (remainingSeconds > 1) {
        setRemainingSeconds(remainingSeconds - 1);
      } else {
        handleComplete();
      }
    }, 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);
  return remainingSeconds;
}
