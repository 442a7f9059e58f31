import { act } from '@testing-library/react-native';

/** The fake clock's time at the start of each test: 10:00 in Lagos. */
export const START_TIME = Date.parse('2026-03-10T09:00:00Z');

/** Covers an animation frame and the store's persistence throttle. */
const FLUSH_DURATION_MS = 100;

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask'],
    now: START_TIME,
  });
});

/** Advances the fake clock, and runs the timers, promises and renders that fall due. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, then the requests and renders that follow from it. */
export async function flushUpdates(action?: () => unknown): Promise<void> {
  await act(async () => {
    action?.();
    await jest.advanceTimersByTimeAsync(FLUSH_DURATION_MS);
  });
}
