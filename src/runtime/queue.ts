import type { CacheTag } from '@/data/api';
import { getCreatedRecordId } from '@/outbox/items';
import type { OutboxEntry } from '@/outbox/types';
import { discardOutboxItem } from '@/store/actions';

import type { RuntimeContext } from './context';

export interface QueueEntry<Data = unknown> extends Omit<
  OutboxEntry<Data>,
  'isHidden'
> {
  /** Replaces `request.data` before the first attempt. It must not reject. */
  finalData?: Promise<Data>;
  invalidatedTags: CacheTag[];
}

/** The outbox, as features other than alerts use it. */
export interface Queue {
  discardItem(itemId: string): Promise<void>;
  /** Resolves once `entry` is stored on the phone, and rejects if it was not. */
  enqueue(entry: QueueEntry): Promise<void>;
  retryAll(): void;
  retryGroup(groupId: string): void;
}

export function createQueue({
  credentials,
  outbox,
  persistor,
  store,
  uploadQueue,
}: RuntimeContext): Queue {
  return {
    async discardItem(itemId) {
      const item = outbox.items.find(({ id }) => id === itemId);
      if (item) {
        store.dispatch(
          discardOutboxItem({ groupId: item.groupId, kind: item.kind }),
        );
        await uploadQueue.removeUploads(
          ({ parentId }) => parentId === getCreatedRecordId(item),
        );
        await outbox.removeItems(({ id }) => id === itemId);
      }
    },
    async enqueue({ finalData, ...entry }) {
      const user = credentials.current?.user;
      if (!user) {
        throw new Error(`Cannot enqueue ${entry.kind}: no user is signed in`);
      }
      const { id: userId, organisationId } = user;
      const owner = { alertToken: null, organisationId, userId };
      await outbox.enqueue(entry, owner, finalData);
      // Saved state is written with a delay, and an item is of little use after a
      // restart without the cached records that it refers to.
      void persistor.flush();
    },
    retryAll: () => outbox.retryNow(),
    retryGroup: (groupId) => outbox.retryGroup(groupId),
  };
}
