import { v4 as createUuid } from 'uuid';

import type { Credentials } from '@/data/credentials';
import type { AlertType } from '@/data/services/alerts';
import type { Schemas } from '@/data/types';
import type { LocationFix } from '@/device/location';
import type { OutboxEntry } from '@/outbox/types';
import { completeOutboxItem } from '@/store/actions';
import {
  addRaisedAlert,
  markAlertSent,
  recordMarkSafe,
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

  function requireCredentials(): Credentials {
    if (!credentials.current) {
      throw new Error('An alert needs credentials, but no user is signed in');
    }
    return credentials.current;
  }

  function enqueue(
    { alertToken, user }: Credentials,
    alert: { id: string; type: AlertType },
    entry: Pick<OutboxEntry, 'kind' | 'label' | 'request'>,
  ): void {
    const isHidden = alert.type === 'duress';
    void outbox.enqueue(
      {
        ...entry,
        groupId: alert.id,
        invalidatedTags: isHidden ? ['Activity'] : ['Activity', 'Alert'],
        isHidden,
      },
      { alertToken, organisationId: user.organisationId, userId: user.id },
    );
  }

  function recordRaise({ createdAt, id, type }: RaiseRequest): void {
    store.dispatch(addRaisedAlert({ createdAt, id, isSent: false, type }));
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
    selectRaisedAlerts(store.getState())
      .filter(({ isSent }) => !isSent)
      .forEach(({ id }) => store.dispatch(markAlertSent(id)));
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

  return {
    markSafe(id, type) {
      store.dispatch(recordMarkSafe(id));
      enqueue(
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
      enqueue(owner, data, {
        kind: RAISE_KIND,
        label: 'Panic alert',
        request: { data, method: 'POST', url: '/alerts' },
      });
      recordRaise(data);
      location
        .getFreshFix()
        .then((fix) => {
          // After sign-out the token may be revoked, and nothing may be stored.
          if (fix && credentials.current?.alertToken === owner.alertToken) {
            enqueue(owner, data, {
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
  };
}
