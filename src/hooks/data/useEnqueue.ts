import { useToast } from '@/components/overlays/useToast';
import { useRuntime } from '@/hooks/app/useRuntime';
import type { QueueEntry } from '@/runtime/queue';

/** Returns a function that resolves to whether `entry` was stored, and says so if it was not. */
export function useEnqueue(): (entry: QueueEntry) => Promise<boolean> {
  const { queue } = useRuntime();
  const displayToast = useToast();
  return async (entry) => {
    try {
      await queue.enqueue(entry);
      return true;
    } catch {
      displayToast({
        message:
          "Couldn't save that. Free some space on this phone and try again.",
        tone: 'danger',
      });
      return false;
    }
  };
}
