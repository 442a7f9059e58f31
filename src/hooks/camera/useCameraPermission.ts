import { useEffect, useRef, useState } from 'react';

import type { PermissionStatus } from '@/device/system';
import { useDevice } from '@/hooks/app/useRuntime';

import { useIsCameraActive } from './useIsCameraActive';

interface CameraPermission {
  openSettings: () => void;
  status: PermissionStatus | 'checking';
}

/** Prompts when the screen is first shown, and rechecks whenever the user returns. */
export function useCameraPermission(): CameraPermission {
  const { links, permissions } = useDevice();
  const isVisible = useIsCameraActive();
  const [status, setStatus] = useState<CameraPermission['status']>('checking');
  const hasRequested = useRef(false);

  useEffect(() => {
    if (!isVisible) {
      return;
    }
    // Android's prompt backgrounds the app, so a request on each return would loop.
    const result = hasRequested.current
      ? permissions.getStatus('camera')
      : permissions.requestPermission('camera');
    hasRequested.current = true;
    result.then(setStatus, () => setStatus('denied'));
  }, [isVisible, permissions]);

  return { openSettings: () => void links.openAppSettings(), status };
}
