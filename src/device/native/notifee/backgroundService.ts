import notifee, {
  AndroidForegroundServiceType,
  type Notification,
} from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';

import type { LocationProvider } from '../../location';
import type { BackgroundService, Lifecycle } from '../../system';
import { ANDROID_APPEARANCE, CHANNEL_IDS } from './channels';

const {
  FOREGROUND_SERVICE_TYPE_LOCATION,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
} = AndroidForegroundServiceType;

/** The task key in BootTaskService.kt. */
const BOOT_TASK_KEY = 'BootTask';

interface Dependencies {
  lifecycle: Lifecycle;
  location: LocationProvider;
}

/** JavaScript timers run in the background only while a headless task is pending. */
function keepTaskPending(): Promise<void> {
  return new Promise(() => undefined);
}

function buildServiceNotification(hasLocationType: boolean): Notification {
  return {
    android: {
      ...ANDROID_APPEARANCE,
      asForegroundService: true,
      autoCancel: false,
      channelId: CHANNEL_IDS.connection,
      foregroundServiceTypes: [
        FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
        ...(hasLocationType ? [FOREGROUND_SERVICE_TYPE_LOCATION] : []),
      ],
      ongoing: true,
    },
    body: hasLocationType
      ? 'Sharing your location for this shift.'
      : 'Alerts can arrive while the app is closed.',
    id: 'background-service',
    title: 'Watchpost is running',
  };
}

function createAndroidService({
  lifecycle,
  location,
}: Dependencies): BackgroundService {
  let requestedOptions: { isSharingLocation: boolean } | null = null;
  let hasLocationType = false;
  let lastUpdate = Promise.resolve();

  async function applyRequestedOptions(): Promise<void> {
    if (!requestedOptions) {
      hasLocationType = false;
      await notifee.stopForegroundService();
      return;
    }
    // Android kills an app that adds the location type without the permission,
    // or from the background. The next start in the foreground adds it.
    const shouldUseLocationType =
      requestedOptions.isSharingLocation &&
      (await location.getPermission()) === 'granted' &&
      (hasLocationType || lifecycle.isForeground());
    await notifee.displayNotification(
      buildServiceNotification(shouldUseLocationType),
    );
    hasLocationType = shouldUseLocationType;
  }

  /** Serialises updates: Notifee starts on a thread pool, so a stop could overtake a start. */
  function enqueueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(applyRequestedOptions, applyRequestedOptions);
    return lastUpdate;
  }

  notifee.registerForegroundService(keepTaskPending);
  AppRegistry.registerHeadlessTask(BOOT_TASK_KEY, () => keepTaskPending);

  return {
    start(options) {
      requestedOptions = options;
      return enqueueUpdate();
    },
    stop() {
      requestedOptions = null;
      return enqueueUpdate();
    },
  };
}

/** Registers the headless tasks, so call it once per process. */
export function createBackgroundService(
  dependencies: Dependencies,
): BackgroundService {
  return Platform.OS === 'android'
    ? createAndroidService(dependencies)
    : { start: () => Promise.resolve(), stop: () => Promise.resolve() };
}
