import { isPermanentError, toRequestError } from '@/data/errors';
import { alertsApi } from '@/data/services/alerts';
import type { NotificationAction } from '@/device/notifier';
import { selectLiveAlertsById } from '@/store/slices/liveAlerts';
import { setPendingTarget } from '@/store/slices/notifications';
import { selectUser } from '@/store/slices/session';

import type { RuntimeContext } from './context';
import { buildAlertNotification } from './notificationContent';

/** Handles presses on notifications. Acknowledge works with no screen mounted. */
export function listenForNotificationActions({
  device,
  store,
}: RuntimeContext): void {
  async function acknowledgeAlert(alertId: string): Promise<void> {
    const { error } = await store.dispatch(
      alertsApi.endpoints.respondToAlert.initiate({
        action: 'acknowledge',
        alertId,
      }),
    );
    const alert = selectLiveAlertsById(store.getState())[alertId];
    if (error && alert && !isPermanentError(toRequestError(error))) {
      await device.notifier.show({
        ...buildAlertNotification(alert, 'raised'),
        body: 'Your response was not sent. Check your connection and try again.',
      });
    } else {
      await device.notifier.cancel(alertId);
    }
  }

  device.notifier.onAction(async ({ target, type }: NotificationAction) => {
    if (!selectUser(store.getState())) {
      return;
    }
    if (type === 'acknowledge') {
      await acknowledgeAlert(target.subjectId);
    } else {
      store.dispatch(setPendingTarget(target));
    }
  });
}
