import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationKind } from '../../notifier';
import { ANDROID_APPEARANCE, CHANNEL_IDS } from './channels';

export const ACKNOWLEDGE_ACTION = { id: 'acknowledge', title: 'Acknowledge' };
export const ACKNOWLEDGEABLE_CATEGORY_ID = 'acknowledgeable';

const ANDROID_SIREN: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  channelId: CHANNEL_IDS.siren,
  // With a `mainComponent`, Notifee would report this launch as the user's press.
  fullScreenAction: { id: 'default' },
  lightUpScreen: true,
  visibility: AndroidVisibility.PUBLIC,
};

const ANDROID_OPTIONS: Record<NotificationKind, NotificationAndroid> = {
  duress: {
    category: AndroidCategory.ALARM,
    channelId: CHANNEL_IDS.discreet,
    visibility: AndroidVisibility.PRIVATE,
  },
  emergency: ANDROID_SIREN,
  general: { channelId: CHANNEL_IDS.general },
  panic: { ...ANDROID_SIREN, loopSound: true },
};

const IOS_OPTIONS: Record<NotificationKind, NotificationIOS> = {
  duress: { interruptionLevel: 'timeSensitive', sound: 'silence.wav' },
  emergency: { interruptionLevel: 'timeSensitive', sound: 'siren.wav' },
  general: { sound: 'default' },
  panic: { interruptionLevel: 'timeSensitive', sound: 'siren_long.wav' },
};

/** Notifee parses an Android notification's title and body as HTML. */
function escapeForPlatform(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

export function buildNotification(
  notification: LocalNotification,
): Notification {
  const { body, canAcknowledge, id, kind, target, title } = notification;
  const androidAction = {
    pressAction: { id: ACKNOWLEDGE_ACTION.id },
    title: ACKNOWLEDGE_ACTION.title,
  };
  return {
    android: {
      ...ANDROID_APPEARANCE,
      ...ANDROID_OPTIONS[kind],
      ...(canAcknowledge && { actions: [androidAction] }),
      showTimestamp: true,
    },
    body: escapeForPlatform(body),
    data: { subjectId: target.subjectId, topic: target.topic },
    id,
    ios: {
      ...IOS_OPTIONS[kind],
      ...(canAcknowledge && { categoryId: ACKNOWLEDGEABLE_CATEGORY_ID }),
    },
    title: escapeForPlatform(title),
  };
}
