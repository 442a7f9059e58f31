import { useEffect, useState } from 'react';

import type { Coordinates } from '@/device/location';
import { useRuntime } from '@/hooks/app/useRuntime';

/** This phone's position, if permission is already granted. It is not sent. */
export function useOwnPosition(): Coordinates | null {
  const { location } = useRuntime();
  const [position, setPosition] = useState(location.getRecentFix);
  useEffect(() => {
    void location.getFreshFix().then((fix) => fix && setPosition(fix));
  }, [location]);
  return position;
}
