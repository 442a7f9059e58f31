import { NativeModules, Platform } from 'react-native';

import type { LockScreen } from '../system';

export const lockScreen: LockScreen = {
  setAppVisible(isVisible) {
    if (Platform.OS === 'android') {
      (NativeModules.LockScreen as LockScreen).setAppVisible(isVisible);
    }
  },
};
