import { useEffect, useEffectEvent } from 'react';

import { useDevice } from './useRuntime';

/** Calls `onReconnect` whenever the phone reports a network connection. */
export function useReconnect(onReconnect: () => void): void {
  const { connectivity } = useDevice();
  const handleReconnect = useEffectEvent(onReconnect);
  useEffect(
    () =>
      connectivity.onChange((isConnected) => isConnected && handleReconnect()),
    [connectivity],
  );
}
