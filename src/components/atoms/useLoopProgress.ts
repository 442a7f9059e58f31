import { useEffect } from 'react';
import {
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Oscillates between 0 and 1 while `isActive`. Stays at 0 under reduced motion. */
export function useLoopProgress(
  durationMs: number,
  isActive = true,
): SharedValue<number> {
  const progress = useSharedValue(0);
  const isLooping = !useReducedMotion() && isActive;
  useEffect(() => {
    progress.set(
      isLooping
        ? withRepeat(withTiming(1, { duration: durationMs }), -1, true)
        : 0,
    );
  }, [durationMs, isLooping, progress]);
  return progress;
}
