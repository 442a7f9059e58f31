import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '../system';

const FEEDBACK_TYPES = {
  error: 'notificationError',
  impact: 'impactHeavy',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  trigger: (pattern) =>
    trigger(FEEDBACK_TYPES[pattern], { enableVibrateFallback: true }),
};
