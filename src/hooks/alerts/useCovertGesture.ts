import { useRef } from 'react';

const TAP_COUNT = 5;
const TAP_WINDOW_MS = 3_000;

/** Returns a tap handler that calls `onComplete` after five taps within 3 s. */
export function useCovertGesture(onComplete: () => void): () => void {
  const tapTimesRef = useRef<number[]>([]);
  return () => {
    const now = Date.now();
    tapTimesRef.current = [...tapTimesRef.current, now].filter(
      (time) => now - time <= TAP_WINDOW_MS,
    );
    if (tapTimesRef.current.length >= TAP_COUNT) {
      tapTimesRef.current = [];
      onComplete();
    }
  };
}
