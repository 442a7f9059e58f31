import { useRef } from 'react';

/** A code absent from every frame for this long has left the viewfinder. */
const ABSENCE_MS = 3_000;

/** Turns per-frame detections into one `onCode` call for each time a code is shown. */
export function useCodeDeduplication(
  onCode: (value: string) => void,
  isPaused: boolean,
): (value: string) => void {
  const lastSeenTimes = useRef(new Map<string, number>());

  return (value) => {
    const now = Date.now();
    const lastSeenTime = lastSeenTimes.current.get(value) ?? -Infinity;
    const isNew = now - lastSeenTime >= ABSENCE_MS;
    if (isNew && isPaused) {
      return;
    }
    lastSeenTimes.current.set(value, now);
    if (isNew) {
      onCode(value);
    }
  };
}
