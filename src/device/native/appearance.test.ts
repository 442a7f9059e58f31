import { Appearance } from 'react-native';

import { appearance } from './appearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('sets scheme %p as %p', (scheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setColorScheme(scheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
