import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { Lifecycle } from '../system';

export const lifecycle: Lifecycle = {
  hideSplash() {
    void BootSplash.hide({ fade: true });
  },

  isForeground: () => AppState.currentState === 'active',

  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
