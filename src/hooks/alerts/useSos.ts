import { useEffect, useState } from 'react';

import type { AlertType } from '@/data/services/alerts';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { selectActivePanicId } from '@/store/selectors';

export interface Sos {
  cancelAlert(): void;
  handleLongPress(): void;
  handlePress(): void;
  mode: 'choice' | 'countdown' | 'idle';
  raiseAlert(type: AlertType): void;
}

export function useSos(): Sos {
  const { alerts, device, lockScreenAccess, store } = useRuntime();
  const navigation = useAppNavigation();
  const [mode, setMode] = useState<Sos['mode']>('idle');

  // A change of role remounts the tree, and must not lose a countdown's alert.
  useEffect(() => alerts.raisePendingPanic, [alerts]);

  // The sheet replaces an incoming alert, and does not cover the screen below it.
  useEffect(
    () => (mode === 'choice' ? lockScreenAccess.suspend() : undefined),
    [lockScreenAccess, mode],
  );

  return {
    cancelAlert() {
      alerts.setPanicPending(false);
      setMode('idle');
    },
    handleLongPress() {
      device.haptics.trigger('impact');
      setMode('choice');
    },
    handlePress() {
      const alertId = selectActivePanicId(store.getState());
      if (alertId === undefined) {
        alerts.setPanicPending(true);
        setMode('countdown');
      } else {
        navigation.navigate('OwnAlert', { alertId });
      }
    },
    mode,
    raiseAlert(type) {
      const alertId = alerts.raiseAlert(type);
      if (type === 'duress') {
        setMode('idle');
        return;
      }
      device.haptics.trigger('success');
      // Rendering is synchronous, and must not delay the request.
      void alerts.waitUntilDispatched().then(() => {
        setMode('idle');
        navigation.navigate('OwnAlert', { alertId });
      });
    },
  };
}
