import { useEffect, useState } from 'react';

import { useDevice } from '@/hooks/app/useRuntime';

/** False once the user has refused. Rechecks when they return from Settings. */
export function useLocationAccess(): boolean {
  const { lifecycle, location } = useDevice();
  const [hasAccess, setHasAccess] = useState(true);
  useEffect(() => {
    function checkPermission(): void {
      void location
        .getPermission()
        .then((status) => setHasAccess(status === 'granted'));
    }
    checkPermission();
    return lifecycle.onChange(checkPermission);
  }, [lifecycle, location]);
  return hasAccess;
}
