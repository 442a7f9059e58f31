import { shallowEqual } from 'react-redux';

import { api, type CacheTag } from '@/data/api';
import { isAlertItem } from '@/outbox/items';
import type { OutboxItem } from '@/outbox/types';
import { completeOutboxItem } from '@/store/actions';
import { selectQueuedItems, setQueuedItems } from '@/store/slices/outbox';

import type { RuntimeContext } from './context';

type Dependencies = Pick<
  RuntimeContext,
  'credentials' | 'invalidateThrottled' | 'store'
>;

export interface OutboxMirror {
  recordSentItem(item: OutboxItem, response: unknown): void;
  setItems(items: OutboxItem[]): void;
}

const MIN_BACKLOG_COUNT = 10;
const BACKLOG_UPDATE_INTERVAL_MS = 1_000;

/**
 * Copies the signed-in user's visible items into the store. The progress of a
 * backlog is copied in batches, because a render per item slows every screen.
 */
export function createOutboxMirror({
  credentials,
  invalidateThrottled,
  store,
}: Dependencies): OutboxMirror {
  const sentItems: { item: OutboxItem; response: unknown }[] = [];
  let batchTimer: ReturnType<typeof setTimeout> | undefined;
  let visibleItems: OutboxItem[] = [];

  const isOwnItem = ({ userId }: OutboxItem): boolean =>
    userId === credentials.current?.user.id;

  function dispatchSentItems(): CacheTag[] {
    const ownItems = sentItems.splice(0).filter(({ item }) => isOwnItem(item));
    for (const { item, response } of ownItems) {
      const { groupId, kind } = item;
      store.dispatch(completeOutboxItem({ groupId, kind, response }));
    }
    return ownItems.flatMap(({ item }) => item.invalidatedTags as CacheTag[]);
  }

  function dispatchVisibleItems(): void {
    const items = visibleItems.map(({ alertToken, ...item }) => item);
    const storeItems = selectQueuedItems(store.getState());
    const isUnchanged =
      items.length === storeItems.length &&
      items.every((item, index) => shallowEqual(item, storeItems[index]));
    if (!isUnchanged) {
      store.dispatch(setQueuedItems(items));
    }
  }

  function flushBatch(): void {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    invalidateThrottled(dispatchSentItems());
    dispatchVisibleItems();
  }

  /** A new item and an alert's state must show at once. */
  function hasUrgentChange(): boolean {
    const lastStoreItem = selectQueuedItems(store.getState()).at(-1);
    return (
      visibleItems.at(-1)?.id !== lastStoreItem?.id ||
      visibleItems.some(isAlertItem)
    );
  }

  return {
    recordSentItem(item, response) {
      sentItems.push({ item, response });
      const pendingCount = visibleItems.filter(
        ({ failureReason }) => failureReason === null,
      ).length;
      if (isAlertItem(item) || pendingCount < MIN_BACKLOG_COUNT) {
        store.dispatch(api.util.invalidateTags(dispatchSentItems()));
        flushBatch();
      } else {
        batchTimer ??= setTimeout(flushBatch, BACKLOG_UPDATE_INTERVAL_MS);
      }
    },

    setItems(items) {
      visibleItems = items.filter((item) => isOwnItem(item) && !item.isHidden);
      if (batchTimer === undefined || hasUrgentChange()) {
        flushBatch();
      }
    },
  };
}
