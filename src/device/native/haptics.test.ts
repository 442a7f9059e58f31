import { trigger } from 'react-native-haptic-feedback';

import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('vibrates on phones without a haptic engine', () => {
  haptics.trigger('impact');

  expect(trigger).toHaveBeenCalledWith('impactHeavy', {
    enableVibrateFallback: true,
  });
});
