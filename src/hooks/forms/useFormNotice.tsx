import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/molecules/Banner';

interface FormStatus {
  errorMessage: string | undefined;
  isOffline: boolean;
}

/**
 * Returns a screen's `leadAction` that says why its form cannot be sent. Above
 * an open keyboard it would cover the focused field, so dismiss that on submit.
 */
export function useFormNotice({
  errorMessage,
  isOffline,
}: FormStatus): ReactElement | undefined {
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  if (isKeyboardVisible) {
    return undefined;
  }
  if (isOffline) {
    return (
      <Banner icon={WifiOff} message="You're offline. Reconnect to save." />
    );
  }
  return errorMessage === undefined ? undefined : (
    <Banner icon={CircleAlert} message={errorMessage} tone="danger" />
  );
}
