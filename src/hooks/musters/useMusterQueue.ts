import {
  MUSTER_ITEM_KINDS,
  type Muster,
  type RollEntry,
} from '@/data/services/musters';
import type { Site } from '@/data/services/sites';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { useEnqueue } from '@/hooks/data/useEnqueue';
import type { QueueEntry } from '@/runtime/queue';
import { selectQueuedItems } from '@/store/slices/outbox';

/** Each function resolves to whether the phone stored the request. */
export interface MusterQueue {
  checkIn(muster: Muster, code?: string): Promise<boolean>;
  /** For a phone that has been offline since before the muster started. */
  checkInAtSite(site: Site): Promise<boolean>;
  markPresent(muster: Muster, entry: RollEntry): Promise<boolean>;
}

export function useMusterQueue(): MusterQueue {
  const { queue } = useRuntime();
  const enqueue = useEnqueue();
  const items = useAppSelector(selectQueuedItems);

  async function enqueuePost(
    url: string,
    fields: object,
    entry: Omit<QueueEntry, 'request'>,
  ): Promise<boolean> {
    const data = { ...fields, at: new Date().toISOString() };
    // The new item replaces a refused one, whose reason would stay on screen.
    for (const { failureReason, groupId, id } of items) {
      if (groupId === entry.groupId && failureReason !== null) {
        await queue.discardItem(id);
      }
    }
    return enqueue({ ...entry, request: { data, method: 'POST', url } });
  }

  return {
    checkIn: ({ id, siteName }, code) =>
      enqueuePost(
        `/musters/${id}/check-in`,
        { code },
        {
          groupId: id,
          invalidatedTags: ['Activity'],
          kind: MUSTER_ITEM_KINDS.checkIn,
          label: `Muster check-in at ${siteName}`,
        },
      ),
    checkInAtSite: ({ id, name }) =>
      enqueuePost(
        '/musters/check-in',
        { siteId: id },
        {
          groupId: id,
          invalidatedTags: ['Activity', 'Muster'],
          kind: MUSTER_ITEM_KINDS.checkIn,
          label: `Muster check-in at ${name}`,
        },
      ),
    markPresent: (muster, { id, name }) =>
      enqueuePost(
        `/musters/${muster.id}/roll/${id}/mark-present`,
        {},
        {
          groupId: id,
          invalidatedTags: ['Muster'],
          kind: MUSTER_ITEM_KINDS.markPresent,
          label: `${name} marked present`,
        },
      ),
  };
}
