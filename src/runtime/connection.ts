import { api, CACHE_TAGS } from '@/data/api';
import { accountsApi } from '@/data/services/accounts';
import { getAlertTags } from '@/data/services/alerts';
import { contactsApi } from '@/data/services/contacts';
import { GATE_ROLES, gateApi } from '@/data/services/gate';
import { mustersApi } from '@/data/services/musters';
import { shiftsApi } from '@/data/services/shifts';
import { sitesApi } from '@/data/services/sites';
import type { ServerEvent } from '@/sockets/events';
import { receiveServerEvent } from '@/store/actions';
import type { RootState } from '@/store/reducer';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectDeviceToken } from '@/store/slices/preferences';
import { selectUser } from '@/store/slices/session';

import { watchState, type RuntimeContext } from './context';
import { EVENT_TAGS } from './eventTags';
import { createInbox } from './inbox';
import { createLiveState } from './liveState';

export interface Connection {
  /** Refetches the open alerts and the site's emergency. */
  synchroniseState(): void;
}

/** Until the password is changed, the server refuses sockets and most reads. */
function selectUnrestrictedUserId(state: RootState): string | undefined {
  const user = selectUser(state);
  return user && !user.mustChangePassword ? user.id : undefined;
}

/** Synchronises the phone with the server for as long as a user is signed in. */
export function createConnection(context: RuntimeContext): Connection {
  const { device, outbox, pushGateway, socket, store } = context;
  const inbox = createInbox(context);
  const liveState = createLiveState(context, inbox);

  /** The gate's warnings need this list offline, even if Gate has not been opened yet. */
  function prefetchOnSiteVehicles(): void {
    const user = selectUser(store.getState());
    if (user && !user.mustChangePassword && GATE_ROLES.includes(user.role)) {
      void store.dispatch(
        gateApi.endpoints.getOnSiteVehicles.initiate(undefined, {
          subscribe: false,
        }),
      );
    }
  }

  function refetchEverything(): void {
    store.dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    prefetchOnSiteVehicles();
    liveState.restartSynchronisation();
  }

  function handleEvent(event: ServerEvent): void {
    switch (event.type) {
      case 'alert:new':
        inbox.receiveAlert(event);
        liveState.confirmDeliveries([
          { sequence: event.sequence, subjectId: event.alert.id },
        ]);
        break;
      case 'alert:ack':
      case 'alert:escalated':
      case 'alert:resolved':
      case 'alert:safe':
        inbox.updateAlert(event.alert);
        break;
      case 'alert:update':
        inbox.updateAlert(event.alert);
        // Delivery progress changes the detail, even at the same version.
        store.dispatch(api.util.invalidateTags(getAlertTags(event.alert.id)));
        break;
      case 'emergency:update':
        liveState.receiveEmergency(event);
        break;
      case 'notice': {
        const { sequence, subjectId } = event.notice;
        inbox.receiveNotice(event.notice);
        liveState.confirmDeliveries([{ sequence, subjectId }]);
        break;
      }
      case 'ready':
        refetchEverything();
        break;
    }
    context.invalidateThrottled(EVENT_TAGS[event.type] ?? []);
    store.dispatch(receiveServerEvent(event));
    outbox.sendDueItems();
  }

  /** These subscriptions last until sign-out, and keep the data cached offline. */
  function subscribeToAccountData(): void {
    void store.dispatch(accountsApi.endpoints.getMe.initiate());
    void store.dispatch(contactsApi.endpoints.getContacts.initiate());
    void store.dispatch(mustersApi.endpoints.getOpenMusters.initiate());
    void store.dispatch(shiftsApi.endpoints.getCurrentShift.initiate());
    void store.dispatch(sitesApi.endpoints.getSites.initiate());
  }

  pushGateway.onMessage(handleEvent);

  watchState(context, selectUnrestrictedUserId, (userId) => {
    if (userId === undefined) {
      pushGateway.unregister();
    } else {
      pushGateway.register(selectDeviceToken(store.getState()));
      subscribeToAccountData();
    }
  });

  watchState(
    context,
    (state) => {
      const user = selectUser(state);
      return user && `${user.id}/${user.currentSiteId}`;
    },
    () => liveState.synchroniseState(),
  );

  watchState(context, selectConnectionStatus, (status, previousStatus) => {
    if (previousStatus === 'offline' || status === 'connected') {
      socket.checkConnection();
      outbox.retryNow();
    } else if (status === 'connecting') {
      liveState.synchroniseState();
    }
  });

  // NetInfo can be wrong in both directions, so every report only prompts a check.
  device.connectivity.onChange((isConnected) => {
    if (isConnected) {
      outbox.retryNow();
      liveState.restartSynchronisation();
    } else {
      outbox.sendDueItems();
      liveState.synchroniseState();
    }
    socket.checkConnection();
  });

  device.lifecycle.onChange((isForeground) => {
    if (isForeground) {
      outbox.retryNow();
      socket.checkConnection();
      refetchEverything();
    }
  });

  return { synchroniseState: liveState.synchroniseState };
}
