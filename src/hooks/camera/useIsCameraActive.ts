import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useDevice } from '@/hooks/app/useRuntime';

/** True while the screen is focused and the app is in the foreground. */
export function useIsCameraActive(): boolean {
  const { lifecycle } = useDevice();
  const isFocused = useIsFocused();
  const isForeground = useSyncExternalStore(
    (listener) => lifecycle.onChange(listener),
    () => lifecycle.isForeground(),
  );
  return isFocused && isForeground;
}
