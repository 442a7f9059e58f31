import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationAction, Notifier } from '../../notifier';
import {
  ACKNOWLEDGE_ACTION,
  ACKNOWLEDGEABLE_CATEGORY_ID,
  buildNotification,
} from './buildNotification';

type ActionHandler = (action: NotificationAction) => Promise<void>;

/** Registers Notifee's one background handler, so call it once per process. */
export function createNotifier(): Notifier {
  let currentHandler: ActionHandler | null = null;
  const handlerWaiters: ((handler: ActionHandler) => void)[] = [];

  /** A press can start the process, and then arrives before `onAction` is called. */
  async function waitForHandler(): Promise<ActionHandler> {
    return (
      currentHandler ?? new Promise((resolve) => handlerWaiters.push(resolve))
    );
  }

  async function dispatchAction(
    type: NotificationAction['type'],
    notification: Notification | undefined,
  ): Promise<void> {
    const { subjectId, topic } = notification?.data ?? {};
    // The foreground service's notification has no target.
    if (typeof subjectId === 'string' && typeof topic === 'string') {
      const handler = await waitForHandler();
      await handler({ target: { subjectId, topic }, type });
    }
  }

  async function handleEvent({ detail, type }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      await dispatchAction('open', detail.notification);
    } else if (
      type === EventType.ACTION_PRESS &&
      detail.pressAction?.id === ACKNOWLEDGE_ACTION.id
    ) {
      await dispatchAction('acknowledge', detail.notification);
    }
  }

  /** Android can drop the press that launched the app. iOS replays it as an event. */
  async function dispatchLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    // Despite its type, `pressAction` is absent when Notifee reads the activity's intent.
    if (launch && launch.pressAction?.id !== ACKNOWLEDGE_ACTION.id) {
      await dispatchAction('open', launch.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  if (Platform.OS === 'android') {
    void dispatchLaunchPress();
  } else {
    void notifee.setNotificationCategories([
      { actions: [ACKNOWLEDGE_ACTION], id: ACKNOWLEDGEABLE_CATEGORY_ID },
    ]);
  }

  return {
    cancel: (id) => notifee.cancelDisplayedNotification(id),

    // Android exempts a foreground service's notification from this call.
    cancelAll: () => notifee.cancelDisplayedNotifications(),

    onAction(handler) {
      currentHandler = handler;
      handlerWaiters.splice(0).forEach((resolve) => resolve(handler));
      return () => {
        if (currentHandler === handler) {
          currentHandler = null;
        }
      };
    },

    async show(notification) {
      await notifee.displayNotification(buildNotification(notification));
    },
  };
}
