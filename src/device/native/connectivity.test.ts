import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const netInfo = jest.mocked(NetInfo);

test('disables the reachability probe', () => {
  createConnectivity();

  expect(netInfo.configure.mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(
    false,
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().onChange(listener);

  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});
