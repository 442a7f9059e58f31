import { api, CACHE_TAGS } from '@/data/api';
import { toRequestError } from '@/data/errors';
import type { Schemas } from '@/data/types';
import {
  selectConnectionStatus,
  setServerReachable,
} from '@/store/slices/connection';
import { setSiteEmergency } from '@/store/slices/emergency';
import { selectLiveAlertsById } from '@/store/slices/liveAlerts';
import type { DeliveryReceipt } from '@/store/slices/notifications';
import { selectUser } from '@/store/slices/session';
import { ignoreError } from '@/utils/async';

import type { RuntimeContext } from './context';
import type { Inbox } from './inbox';

export interface LiveState {
  confirmDeliveries(receipts: DeliveryReceipt[]): void;
  /** Applies a pushed emergency, which a snapshot in flight must not overwrite. */
  receiveEmergency(event: Parameters<typeof setSiteEmergency>[0]): void;
  /** Like `synchroniseState`, without waiting for a request in flight, which may be hanging. */
  restartSynchronisation(): void;
  /** Fetches the snapshot now, and keeps polling while the socket is down. */
  synchroniseState(): void;
}

const POLL_INTERVAL_MS = 3_000;

/** Reconciles sirens and banners with the server's snapshot. */
export function createLiveState(
  { client, socket, store }: RuntimeContext,
  inbox: Inbox,
): LiveState {
  let emergencyEventCount = 0;
  let isFetching = false;
  let isRefetchRequested = false;
  let latestFetchId = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  const isSignedIn = (): boolean => selectUser(store.getState()) !== null;

  function confirmDeliveries(deliveries: DeliveryReceipt[]): void {
    const unsentDeliveries = deliveries.filter(
      (delivery) => !socket.send({ ...delivery, type: 'confirm' }),
    );
    if (unsentDeliveries.length > 0) {
      // The server repeats a delivery until a confirmation reaches it.
      client.authorized
        .post('/deliveries/confirm', { deliveries: unsentDeliveries })
        .catch(ignoreError);
    }
  }

  async function applySnapshot(fetchId: number): Promise<void> {
    // An alert that is pushed during the request may be newer than the snapshot.
    const knownIds = Object.keys(selectLiveAlertsById(store.getState()));
    const knownEventCount = emergencyEventCount;
    const { data } =
      await client.authorized.get<Schemas['LiveState']>('/alerts/live');
    if (fetchId !== latestFetchId) {
      return;
    }

    data.alerts.forEach((liveAlert) => inbox.receiveAlert(liveAlert));
    data.notices.forEach((notice) => inbox.receiveNotice(notice));
    for (const alertId of knownIds) {
      if (!data.alerts.some(({ alert }) => alert.id === alertId)) {
        inbox.removeAlert(alertId);
      }
    }
    if (knownEventCount === emergencyEventCount) {
      store.dispatch(setSiteEmergency(data));
    }
    confirmDeliveries([
      ...data.alerts.flatMap(({ alert, sequence }) =>
        sequence === null ? [] : [{ sequence, subjectId: alert.id }],
      ),
      ...data.notices.map(({ sequence, subjectId }) => ({
        sequence,
        subjectId,
      })),
    ]);
  }

  function recordReachability(isReachable: boolean): void {
    const wasOffline = selectConnectionStatus(store.getState()) === 'offline';
    store.dispatch(setServerReachable(isReachable));
    if (wasOffline && isReachable) {
      store.dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    }
  }

  async function fetchSnapshot(): Promise<void> {
    isFetching = true;
    const fetchId = ++latestFetchId;
    const failure = await applySnapshot(fetchId).then(
      () => null,
      toRequestError,
    );
    if (fetchId !== latestFetchId) {
      return;
    }
    isFetching = false;
    // A failure may predate the reconnect or sign-in that requested the refetch.
    if (isSignedIn() && !(failure && isRefetchRequested)) {
      // A 403 before the first password change still shows a working connection.
      recordReachability(failure === null || failure.status === 403);
    }
    if (isRefetchRequested) {
      synchroniseState();
    } else if (failure || !socket.isReady) {
      pollTimer = setTimeout(synchroniseState, POLL_INTERVAL_MS);
    }
  }

  function synchroniseState(): void {
    clearTimeout(pollTimer);
    isRefetchRequested = isFetching;
    if (!isFetching && isSignedIn()) {
      void fetchSnapshot();
    }
  }

  return {
    confirmDeliveries,
    receiveEmergency(event) {
      emergencyEventCount += 1;
      store.dispatch(setSiteEmergency(event));
    },
    restartSynchronisation() {
      isFetching = false;
      synchroniseState();
    },
    synchroniseState,
  };
}
