import { NativeModules, Platform } from 'react-native';

import { lockScreen } from './lockScreen';

test.each([
  ['android', [[true]]],
  ['ios', []],
] as const)('on %s, the native calls are %j', (platform, expectedCalls) => {
  const setAppVisible = jest.fn();
  NativeModules.LockScreen = { setAppVisible };
  jest.replaceProperty(Platform, 'OS', platform);

  lockScreen.setAppVisible(true);

  expect(setAppVisible.mock.calls).toEqual(expectedCalls);
});
