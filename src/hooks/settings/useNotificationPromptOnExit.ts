import { useEffect } from 'react';

import { useDevice } from '@/hooks/app/useRuntime';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { ignoreError } from '@/utils/async';

/** Requests notification permission when the screen closes, so that skipping it does not leave alerts silent. */
export function useNotificationPromptOnExit(): void {
  const navigation = useAppNavigation();
  const { readiness } = useDevice();
  useEffect(() => {
    async function requestMissingPermission(): Promise<void> {
      const checks = await readiness.getChecks();
      if (
        checks.some(({ id, isPassing }) => id === 'notifications' && !isPassing)
      ) {
        await readiness.fixCheck('notifications');
      }
    }
    // Home keeps warning if the request fails.
    return navigation.addListener('beforeRemove', () => {
      requestMissingPermission().catch(ignoreError);
    });
  }, [navigation, readiness]);
}
