import { v4 as createUuid } from 'uuid';

import type { Credentials } from '@/data/credentials';
import type { AlertType } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';
import type { LocationFix } from '@/device/location';
import type { OutboxEntry } from '@/outbox/types';
import { completeOutboxItem, discardOutboxItem } from '@/store/actions';
import {
  addRaisedAlert,
  markAlertSent,
  recordMarkSafe,
  removeMarkSafe,
  removeRaisedAlert,
  selectMarkedSafeIds,
  selectRaisedAlerts,
} from '@/store/slices/raisedAlerts';
import { selectUser } from '@/store/slices/session';
import { ignoreError } from '@/utils/async';

import { watchState, type RuntimeContext } from './context';
import type { LocationService } from './location';

export const RAISE_KIND = 'alert.raise';
export const MARK_SAFE_KIND = 'alert.markSafe';

export interface AlertRaising {
  markSafe(alertId: string, type: AlertType): void;
  /** Returns the alert's id at once. Nothing is awaited but the outbox write. */
  raiseAlert(type: AlertType): string;
  /** Raises the panic of a running countdown, which is about to lose its screen. */
  raisePendingPanic(): void;
  /** True from the start of a countdown until the user cancels it. */
  setPanicPending(isPending: boolean): void;
  /** Resolves once the latest item's first attempt has started: 1 s at most. */
  waitUntilDispatched(): Promise<void>;
}

type RaiseRequest = Schemas['RaiseAlertRequest'] & { createdAt: string };

const MERGE_WINDOW_MS = 10_000;

function toAlertLocation(fix: LocationFix): Schemas['AlertLocationRequest'] {
  const { accuracyM, lat, lng, timestamp } = fix;
  return { accuracyM, lat, lng, locatedAt: new Date(timestamp).toISOString() };
}

export function createAlertRaising(
  context: RuntimeContext,
  location: LocationService,
): AlertRaising {
  const { credentials, outbox, startListening, store } = context;
  let isPanicPending = false;
  let latestEnqueue = Promise.resolve();

  function requireCredentials(): Credentials {
    if (!credentials.current) {
      throw new Error('An alert needs credentials, but no user is signed in');
    }
    return credentials.current;
  }

  function enqueueAlertItem(
    { alertToken, user }: Credentials,
    alert: { id: string; type: AlertType },
    entry: Pick<OutboxEntry, 'kind' | 'label' | 'request'>,
  ): void {
    const isHidden = alert.type === 'duress';
    latestEnqueue = outbox.enqueue(
      {
        ...entry,
        groupId: alert.id,
        invalidatedTags: isHidden ? ['Activity'] : ['Activity', 'Alert'],
        isHidden,
      },
      { alertToken, organisationId: user.organisationId, userId: user.id },
    );
  }

  function enqueueRaise(owner: Credentials, data: RaiseRequest): void {
    enqueueAlertItem(owner, data, {
      kind: RAISE_KIND,
      label: 'Panic alert',
      request: { data, method: 'POST', url: '/alerts' },
    });
  }

  function recordRaise({ createdAt, id, type }: RaiseRequest): void {
    const userId = requireCredentials().user.id;
    store.dispatch(
      addRaisedAlert({ createdAt, id, isSent: false, type, userId }),
    );
  }

  /** After sign-out, a token lasts only while an unsent item holds it. */
  function isAlertTokenInUse(alertToken: string): boolean {
    return [credentials.current, ...outbox.items].some(
      (holder) => holder?.alertToken === alertToken,
    );
  }

  function findMergeableAlertId(type: AlertType): string | undefined {
    const state = store.getState();
    return selectRaisedAlerts(state).find((alert) => {
      const ageMs = Date.now() - Date.parse(alert.createdAt);
      return (
        alert.type === type &&
        ageMs >= 0 &&
        ageMs < MERGE_WINDOW_MS &&
        !selectMarkedSafeIds(state).includes(alert.id)
      );
    })?.id;
  }

  /** The outbox is the durable record: the store may be behind it, or wiped. */
  function reconcileWithOutbox(userId: string): void {
    const items = outbox.items.filter((item) => item.userId === userId);
    // An unsent alert without an item was either sent just before the process
    // died, or never written. Its request is idempotent, so it goes again.
    for (const { isSent, userId: raiserId, ...alert } of selectRaisedAlerts(
      store.getState(),
    )) {
      if (
        !isSent &&
        raiserId === userId &&
        !items.some(
          ({ groupId, kind }) => groupId === alert.id && kind === RAISE_KIND,
        )
      ) {
        enqueueRaise(requireCredentials(), alert);
      }
    }
    for (const { groupId, kind, request } of items) {
      if (kind === RAISE_KIND) {
        recordRaise(request.data as RaiseRequest);
      } else if (kind === MARK_SAFE_KIND) {
        store.dispatch(recordMarkSafe(groupId));
      }
    }
  }

  watchState(
    context,
    (state) => selectUser(state)?.id,
    (userId) => userId !== undefined && reconcileWithOutbox(userId),
  );

  startListening({
    actionCreator: completeOutboxItem,
    effect: ({ payload }) => {
      if (payload.kind === RAISE_KIND) {
        store.dispatch(markAlertSent(payload.groupId));
      }
    },
  });

  startListening({
    actionCreator: discardOutboxItem,
    effect: ({ payload: { groupId, kind } }) => {
      if (kind === RAISE_KIND) {
        store.dispatch(removeRaisedAlert(groupId));
      } else if (kind === MARK_SAFE_KIND) {
        store.dispatch(removeMarkSafe(groupId));
      }
    },
  });

  const alertRaising: AlertRaising = {
    markSafe(id, type) {
      store.dispatch(recordMarkSafe(id));
      enqueueAlertItem(
        requireCredentials(),
        { id, type },
        {
          kind: MARK_SAFE_KIND,
          label: "I'm safe",
          request: { data: {}, method: 'POST', url: `/alerts/${id}/mark-safe` },
        },
      );
    },

    raiseAlert(type) {
      isPanicPending = false;
      const mergedId = findMergeableAlertId(type);
      if (mergedId !== undefined) {
        outbox.retryGroup(mergedId);
        return mergedId;
      }
      const owner = requireCredentials();
      const recentFix = location.getRecentFix();
      const data: RaiseRequest = {
        ...(recentFix && toAlertLocation(recentFix)),
        createdAt: new Date().toISOString(),
        id: createUuid(),
        siteId: owner.user.currentSiteId,
        type,
      };
      enqueueRaise(owner, data);
      recordRaise(data);
      location
        .getFreshFix()
        .then((fix) => {
          if (fix && isAlertTokenInUse(owner.alertToken)) {
            enqueueAlertItem(owner, data, {
              kind: 'alert.location',
              label: 'Your location for the alert',
              request: {
                data: toAlertLocation(fix),
                method: 'POST',
                url: `/alerts/${data.id}/location`,
              },
            });
          }
        })
        .catch(ignoreError);
      return data.id;
    },

    raisePendingPanic() {
      if (isPanicPending && credentials.current) {
        alertRaising.raiseAlert('panic');
      }
      isPanicPending = false;
    },

    setPanicPending(isPending) {
      isPanicPending = isPending;
    },

    async waitUntilDispatched() {
      await latestEnqueue;
      // axios reaches the network in microtasks, which all run before a timer.
      await new Promise<void>((resolve) => setTimeout(resolve, 0));
    },
  };
  return alertRaising;
}
