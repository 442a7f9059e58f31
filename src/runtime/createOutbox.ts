import { formatBearer } from '@/data/client';
import { isAlertItem } from '@/outbox/items';
import { Outbox } from '@/outbox/Outbox';
import { OutboxStorage } from '@/outbox/OutboxStorage';
import type { OutboxItem } from '@/outbox/types';
import { ignoreError } from '@/utils/async';

import type { RuntimeContext } from './context';
import type { OutboxMirror } from './outboxMirror';
import { revokeUnusedAlertToken } from './revocation';

type Dependencies = Pick<RuntimeContext, 'client' | 'credentials' | 'device'>;

/** Connects the outbox to the HTTP client and the tokens. */
export function createOutbox(
  { client, credentials, device }: Dependencies,
  mirror: OutboxMirror,
): Outbox {
  const getSignedInUserId = (): string | undefined =>
    credentials.current?.user.id;

  async function sendItem(item: OutboxItem): Promise<unknown> {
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

  function onSent(item: OutboxItem, response: unknown): void {
    mirror.recordSentItem(item, response);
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
    onChange: mirror.setItems,
    onRefused,
    onSent,
    send: sendItem,
    storage: new OutboxStorage(device.storage, device.keychain),
  });
  return outbox;
}
