import { api } from '@/data/api';
import {
  alertsApi,
  getAlertTags,
  type Alert,
  type LiveAlert,
} from '@/data/services/alerts';
import type { Notice } from '@/data/services/deliveries';
import type { LocalNotification } from '@/device/notifier';
import {
  selectClearedEmergency,
  selectEmergency,
} from '@/store/slices/emergency';
import {
  addIncomingAlert,
  dismissIncomingAlert,
  removeLiveAlert,
  selectIncomingDeliveries,
  selectLiveAlertsById,
  storeLiveAlert,
} from '@/store/slices/liveAlerts';
import { selectIsMusterStartStored } from '@/store/slices/musters';
import {
  recordReceipt,
  selectHasReceipt,
  type DeliveryReceipt,
} from '@/store/slices/notifications';
import { selectUser } from '@/store/slices/session';
import { ignoreError } from '@/utils/async';

import { watchState, type RuntimeContext } from './context';
import { NOTICE_TAGS } from './eventTags';
import {
  buildAlertNotification,
  buildAllClearNotification,
  buildEmergencyNotification,
  buildNoticeNotification,
} from './notificationContent';

/** Takes what the server delivers, by socket or by polling, and notifies once. */
export interface Inbox {
  receiveAlert(liveAlert: LiveAlert): void;
  receiveNotice(notice: Notice): void;
  /** Drops an alert that has closed, or is no longer the user's to see. */
  removeAlert(alertId: string): void;
  updateAlert(alert: Alert): void;
}

export function createInbox(context: RuntimeContext): Inbox {
  const { device, startListening, store } = context;

  // A refused notification permission leaves the in-app screens working.
  function showNotification(notification: LocalNotification): void {
    device.notifier.show(notification).catch(ignoreError);
  }

  function cancelNotification(id: string): void {
    device.notifier.cancel(id).catch(ignoreError);
  }

  /** Returns false if this subject and sequence have been received before. */
  function claimReceipt(receipt: DeliveryReceipt): boolean {
    const isNew = !selectHasReceipt(store.getState(), receipt);
    if (isNew) {
      store.dispatch(recordReceipt(receipt));
    }
    return isNew;
  }

  function getLiveAlert(alertId: string): Alert | undefined {
    return selectLiveAlertsById(store.getState())[alertId];
  }

  function hasAcknowledged(alert: Alert): boolean {
    const user = selectUser(store.getState());
    return alert.acks.some(({ userId }) => userId === user?.id);
  }

  function updateAlert(alert: Alert): void {
    const previous = getLiveAlert(alert.id);
    store.dispatch(storeLiveAlert(alert));
    if (getLiveAlert(alert.id) === previous) {
      return;
    }
    store.dispatch(api.util.invalidateTags(getAlertTags(alert.id)));
    if (!previous) {
      return;
    }
    const hasBeenAnswered =
      !alert.isActive ||
      (previous.isAwaitingResponse && !alert.isAwaitingResponse) ||
      (previous.status !== 'escalated' && alert.status === 'escalated');
    if (hasBeenAnswered) {
      cancelNotification(alert.id);
    }
    if (hasAcknowledged(alert) && !hasAcknowledged(previous)) {
      store.dispatch(dismissIncomingAlert(alert.id));
    }
  }

  // Closing an incoming screen stops its siren.
  watchState(context, selectIncomingDeliveries, (current, previous) => {
    previous
      .filter(
        ({ alertId }) => !current.some((item) => item.alertId === alertId),
      )
      .forEach(({ alertId }) => cancelNotification(alertId));
  });

  // Before the session starts, a change comes from rehydration and must not notify.
  const isSignedIn = (): boolean => selectUser(store.getState()) !== null;

  watchState(context, selectEmergency, (emergency, previous) => {
    if (previous) {
      cancelNotification(previous.id);
    }
    if (emergency && !emergency.isSilent && isSignedIn()) {
      showNotification(buildEmergencyNotification(emergency));
    }
  });

  watchState(context, selectClearedEmergency, (emergency, previous) => {
    if (previous) {
      cancelNotification(buildAllClearNotification(previous).id);
    }
    if (emergency && isSignedIn()) {
      showNotification(buildAllClearNotification(emergency));
    }
  });

  startListening({
    effect: ({ payload }) => updateAlert(payload),
    matcher: alertsApi.endpoints.respondToAlert.matchFulfilled,
  });

  return {
    receiveAlert({ alert: deliveredAlert, reason, sequence }) {
      updateAlert(deliveredAlert);
      const alert = getLiveAlert(deliveredAlert.id);
      if (
        !alert?.isActive ||
        sequence === null ||
        reason === null ||
        !claimReceipt({ sequence, subjectId: alert.id })
      ) {
        return;
      }
      const isEscalationRequest =
        reason === 'escalation_requested' && alert.status !== 'escalated';
      if (hasAcknowledged(alert) && !isEscalationRequest) {
        return;
      }
      showNotification(
        buildAlertNotification(alert, isEscalationRequest ? reason : 'raised'),
      );
      if (alert.isAwaitingResponse || isEscalationRequest) {
        store.dispatch(addIncomingAlert({ alertId: alert.id, reason }));
      }
    },

    receiveNotice(notice) {
      const { sequence, subjectId } = notice;
      if (claimReceipt({ sequence, subjectId })) {
        showNotification(buildNoticeNotification(notice));
        if (!selectIsMusterStartStored(store.getState(), notice)) {
          store.dispatch(api.util.invalidateTags(NOTICE_TAGS[notice.topic]));
        }
      }
    },

    removeAlert(alertId) {
      store.dispatch(removeLiveAlert(alertId));
      store.dispatch(api.util.invalidateTags(getAlertTags(alertId)));
      cancelNotification(alertId);
    },

    updateAlert,
  };
}
