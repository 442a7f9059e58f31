import { Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

test.each([
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
] as const)(
  'on %s, requests the %s as %s',
  async (platform, name, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await permissions.requestPermission(name);

    expect(request).toHaveBeenLastCalledWith(expected);
  },
);

test.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)('reports %s as %s', async (libraryStatus, expected) => {
  jest.mocked(check).mockResolvedValue(libraryStatus);

  await expect(permissions.getStatus('camera')).resolves.toBe(expected);
});
