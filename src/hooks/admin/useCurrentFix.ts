import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import type { LocationFix } from '@/device/location';
import { useDevice } from '@/hooks/app/useRuntime';

interface CurrentFix {
  isLocating: boolean;
  /** Resolves to null after telling the user why there is no fix. */
  requestFix: () => Promise<LocationFix | null>;
}

export function useCurrentFix(): CurrentFix {
  const { links, location } = useDevice();
  const confirm = useConfirm();
  const displayToast = useToast();
  const [isLocating, setIsLocating] = useState(false);

  async function explainDeniedPermission(): Promise<void> {
    const shouldOpenSettings = await confirm({
      cancelLabel: 'Type them',
      confirmLabel: 'Open settings',
      icon: MapPinOff,
      message:
        'Allow location to fill in the coordinates of where you stand, or type them yourself.',
      title: 'Location is turned off',
    });
    if (shouldOpenSettings) {
      await links.openAppSettings();
    }
  }

  async function requestFix(): Promise<LocationFix | null> {
    if ((await location.requestPermission()) !== 'granted') {
      await explainDeniedPermission();
      return null;
    }
    setIsLocating(true);
    const fix = await location.getCurrentFix().catch(() => null);
    setIsLocating(false);
    if (fix === null) {
      displayToast({
        message: "Couldn't find you. Try outdoors, or type the coordinates.",
        tone: 'danger',
      });
    }
    return fix;
  }

  return { isLocating, requestFix };
}
