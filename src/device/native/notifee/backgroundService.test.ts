import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppRegistry, Platform } from 'react-native';

import { createBackgroundService } from './backgroundService';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);

const {
  FOREGROUND_SERVICE_TYPE_LOCATION: LOCATION,
  FOREGROUND_SERVICE_TYPE_SPECIAL_USE: SPECIAL_USE,
} = AndroidForegroundServiceType;
const library = jest.mocked(notifee);

function createService() {
  const getPermission = jest.fn().mockResolvedValue('granted');
  const isForeground = jest.fn().mockReturnValue(true);
  const service = createBackgroundService({
    lifecycle: { hideSplash: jest.fn(), isForeground, onChange: jest.fn() },
    location: {
      getCurrentFix: jest.fn(),
      getPermission,
      requestPermission: jest.fn(),
      watchFixes: jest.fn(),
    },
  });
  return { getPermission, isForeground, service };
}

function getServiceTypes() {
  return library.displayNotification.mock.lastCall?.[0].android
    ?.foregroundServiceTypes;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
});

test('registers the service and boot tasks at creation', () => {
  createService();

  expect(library.registerForegroundService).toHaveBeenCalledTimes(1);
  expect(AppRegistry.registerHeadlessTask).toHaveBeenCalledWith(
    'BootTask',
    expect.any(Function),
  );
});

test.each([
  [false, [SPECIAL_USE]],
  [true, [SPECIAL_USE, LOCATION]],
])(
  'starts with isSharingLocation %p as types %p',
  async (isSharingLocation, expected) => {
    await createService().service.start({ isSharingLocation });

    expect(getServiceTypes()).toEqual(expected);
  },
);

test('omits the location type without the permission', async () => {
  const { getPermission, service } = createService();
  getPermission.mockResolvedValue('denied');

  await service.start({ isSharingLocation: true });

  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
});

test('does not add the location type from the background', async () => {
  const { isForeground, service } = createService();
  isForeground.mockReturnValue(false);

  await service.start({ isSharingLocation: true });

  expect(getServiceTypes()).toEqual([SPECIAL_USE]);
});

test('keeps the location type in the background', async () => {
  const { isForeground, service } = createService();
  await service.start({ isSharingLocation: true });
  isForeground.mockReturnValue(false);

  await service.start({ isSharingLocation: true });

  expect(getServiceTypes()).toEqual([SPECIAL_USE, LOCATION]);
});

test('stays stopped when a stop follows an unfinished start', async () => {
  const { service } = createService();

  await Promise.all([
    service.start({ isSharingLocation: true }),
    service.stop(),
  ]);

  expect(library.displayNotification).not.toHaveBeenCalled();
  expect(library.stopForegroundService).toHaveBeenCalled();
});

test('starts after an earlier start was refused', async () => {
  const { service } = createService();
  library.displayNotification.mockRejectedValueOnce(new Error('Not allowed'));
  await expect(service.start({ isSharingLocation: false })).rejects.toThrow();

  await service.start({ isSharingLocation: false });

  expect(library.displayNotification).toHaveBeenCalledTimes(2);
});

test('shows no notification on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createService().service.start({ isSharingLocation: true });

  expect(library.displayNotification).not.toHaveBeenCalled();
});
