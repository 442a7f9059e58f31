import notifee, {
  AndroidImportance,
  type NativeAndroidChannel,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import * as Permissions from 'react-native-permissions';

import { readiness } from './readiness';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const library = jest.mocked(notifee);
const permissions = jest.mocked(Permissions);

function arrangeChannels(
  changes: Record<string, Partial<NativeAndroidChannel>>,
) {
  library.getChannel.mockImplementation(async (id) => ({
    blocked: false,
    bypassDnd: true,
    id,
    importance: AndroidImportance.HIGH,
    name: id,
    soundURI:
      id === 'siren' ? 'android.resource://app.watchpost/raw/siren' : undefined,
    vibration: true,
    ...changes[id],
  }));
}

async function getFailingIds() {
  const checks = await readiness.getChecks();
  return checks.filter((check) => !check.isPassing).map((check) => check.id);
}

beforeEach(() => {
  jest.clearAllMocks();
  arrangeChannels({});
  library.isBatteryOptimizationEnabled.mockResolvedValue(false);
  permissions.checkNotifications.mockResolvedValue({
    settings: {},
    status: 'granted',
  });
});

describe('Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('passes every check on a prepared phone', async () => {
    await expect(getFailingIds()).resolves.toEqual([]);
  });

  test.each([
    [{ siren: { importance: AndroidImportance.LOW } }, 'alertChannel'],
    [{ siren: { soundURI: undefined } }, 'alertChannel'],
    [{ discreet: { vibration: false } }, 'alertChannel'],
    [{ siren: { bypassDnd: false } }, 'doNotDisturb'],
  ])('channel change %j fails %s', async (changes, expectedId) => {
    arrangeChannels(changes);

    await expect(getFailingIds()).resolves.toEqual([expectedId]);
  });

  test('fails while battery optimisation is on', async () => {
    library.isBatteryOptimizationEnabled.mockResolvedValue(true);

    await expect(getFailingIds()).resolves.toEqual(['batteryOptimisation']);
  });

  test('opens the settings of the failing channel', async () => {
    arrangeChannels({ discreet: { bypassDnd: false } });

    await readiness.fixCheck('doNotDisturb');

    expect(library.openNotificationSettings).toHaveBeenCalledWith('discreet');
  });

  test('opens the settings when the notification prompt is blocked', async () => {
    permissions.requestNotifications.mockResolvedValue({
      settings: {},
      status: 'blocked',
    });

    await readiness.fixCheck('notifications');

    expect(permissions.openSettings).toHaveBeenCalledWith('notifications');
  });
});

describe('iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('has only the notification and sound checks', async () => {
    const checks = await readiness.getChecks();

    expect(checks.map((check) => check.id)).toEqual([
      'notifications',
      'alertChannel',
    ]);
  });

  test('prompts when the user has not been asked', async () => {
    permissions.checkNotifications.mockResolvedValue({
      settings: {},
      status: 'denied',
    });

    await readiness.fixCheck('notifications');

    expect(permissions.requestNotifications).toHaveBeenCalledWith([
      'alert',
      'sound',
    ]);
  });
});
