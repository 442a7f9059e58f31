import { shallowEqual } from 'react-redux';

import { api, type CacheTag } from '@/data/api';
import { formatBearer } from '@/data/client';
import { isAlertItem } from '@/outbox/items';
import { Outbox } from '@/outbox/Outbox';
import { OutboxStorage } from '@/outbox/OutboxStorage';
import type { OutboxItem } from '@/outbox/types';
import { completeOutboxItem } from '@/store/actions';
import { selectQueuedItems, setQueuedItems } from '@/store/slices/outbox';
import { ignoreError } from '@/utils/async';

import type { RuntimeContext } from './context';
import { revokeUnusedAlertToken } from './revocation';

type Dependencies = Pick<
  RuntimeContext,
  'client' | 'credentials' | 'device' | 'store'
>;

const MIN_BACKLOG_COUNT = 10;

/** Connects the outbox to the HTTP client and mirrors it into the store. */
export function createOutbox({
  client,
  credentials,
  device,
  store,
}: Dependencies): Outbox {
  const outdatedTags = new Set<CacheTag>();
  const getSignedInUserId = (): string | undefined =>
    credentials.current?.user.id;

  async function send(item: OutboxItem): Promise<unknown> {
    const { alertToken, request, userId } = item;
    if (alertToken === null) {
      return (await client.authorized.request({ ...request, userId })).data;
    }
    // The item's own token may have been revoked before its owner signed in again.
    const { current } = credentials;
    const token = current?.user.id === userId ? current.alertToken : alertToken;
    const headers = { Authorization: formatBearer(token) };
    return (await client.anonymous.request({ ...request, headers })).data;
  }

  function onChange(items: OutboxItem[]): void {
    const visibleItems = items
      .filter((item) => item.userId === getSignedInUserId() && !item.isHidden)
      .map(({ alertToken, ...item }) => item);
    const mirroredItems = selectQueuedItems(store.getState());
    const isUnchanged =
      visibleItems.length === mirroredItems.length &&
      visibleItems.every((item, index) =>
        shallowEqual(item, mirroredItems[index]),
      );
    if (!isUnchanged) {
      store.dispatch(setQueuedItems(visibleItems));
    }
  }

  /** A backlog refetches once, near its end: a refetch per item slows the whole app. */
  function invalidateQueries(item: OutboxItem): void {
    item.invalidatedTags.forEach((tag) => outdatedTags.add(tag as CacheTag));
    const pendingCount = selectQueuedItems(store.getState()).filter(
      ({ failureReason }) => failureReason === null,
    ).length;
    if (isAlertItem(item) || pendingCount < MIN_BACKLOG_COUNT) {
      store.dispatch(api.util.invalidateTags([...outdatedTags]));
      outdatedTags.clear();
    }
  }

  function onSent(item: OutboxItem, response: unknown): void {
    const { groupId, kind } = item;
    if (item.userId === getSignedInUserId()) {
      store.dispatch(completeOutboxItem({ groupId, kind, response }));
      invalidateQueries(item);
    }
    releaseAlertToken(item);
  }

  function onRefused(item: OutboxItem): void {
    // Nobody can see or retry the failed item of a user who has signed out.
    if (isAlertItem(item) && item.userId !== getSignedInUserId()) {
      outbox.removeItems(({ id }) => id === item.id).catch(ignoreError);
    }
    releaseAlertToken(item);
  }

  /** Revokes the token of an ended session once its last item has settled. */
  function releaseAlertToken({ alertToken, id }: OutboxItem): void {
    if (alertToken !== null && alertToken !== credentials.current?.alertToken) {
      const otherItems = outbox.items.filter((item) => item.id !== id);
      revokeUnusedAlertToken({ client, device }, alertToken, otherItems);
    }
  }

  const outbox = new Outbox({
    getSignedInUserId,
    onChange,
    onRefused,
    onSent,
    send,
    storage: new OutboxStorage(device.storage, device.keychain),
  });
  return outbox;
}
