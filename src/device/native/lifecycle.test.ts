import { AppState } from 'react-native';

import { lifecycle } from './lifecycle';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test.each([
  ['active', true],
  ['background', false],
  ['inactive', false],
] as const)('reports state %p as isForeground %p', (state, expected) => {
  const listener = jest.fn();
  lifecycle.onChange(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
