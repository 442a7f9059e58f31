import { useEffect } from 'react';

import type { MapViewProps } from '@/device/views';

/** Has no tiles, so the app draws its own fallback. */
export function FakeMapView({ onTilesUnavailable }: MapViewProps): null {
  useEffect(() => {
    onTilesUnavailable();
  }, [onTilesUnavailable]);
  return null;
}
