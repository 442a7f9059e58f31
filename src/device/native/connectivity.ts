import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../system';

export function createConnectivity(): Connectivity {
  // The reachability probe polls a Google address on iOS, and nothing reads its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange: (listener) =>
      // `isConnected` is null while the state is unknown.
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
}
