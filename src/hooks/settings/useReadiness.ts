import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Device } from '@/device';
import type { ReadinessCheckId } from '@/device/readiness';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { selectConnectionStatus } from '@/store/slices/connection';

export type CheckId = ReadinessCheckId | 'connection' | 'location';

export interface Check {
  id: CheckId;
  isPassing: boolean;
}

export interface Readiness {
  /** Undefined until the phone's settings have been read. */
  checks: Check[] | undefined;
  failingCount: number;
  fixCheck: (id: CheckId) => void;
  hasError: boolean;
  refreshChecks: () => void;
}

export async function getDeviceChecks({
  location,
  readiness,
}: Device): Promise<Check[]> {
  const [checks, permission] = await Promise.all([
    readiness.getChecks(),
    location.getPermission(),
  ]);
  return [...checks, { id: 'location', isPassing: permission === 'granted' }];
}

/** Reads the checks on focus and on return from the system settings. Only `fixCheck` prompts. */
export function useReadiness(): Readiness {
  const { connection, device } = useRuntime();
  const displayError = useErrorToast();
  const isConnected = useAppSelector(selectConnectionStatus) === 'connected';
  const [deviceChecks, setDeviceChecks] = useState<Check[]>();
  const [hasError, setHasError] = useState(false);

  const refreshChecks = useCallback(() => {
    setHasError(false);
    getDeviceChecks(device).then(setDeviceChecks, () => setHasError(true));
  }, [device]);

  useFocusEffect(
    useCallback(() => {
      refreshChecks();
      return device.lifecycle.onChange(
        (isForeground) => isForeground && refreshChecks(),
      );
    }, [device, refreshChecks]),
  );

  async function applyFix(id: CheckId): Promise<void> {
    if (id === 'connection') {
      connection.synchroniseState();
    } else if (id !== 'location') {
      await device.readiness.fixCheck(id);
    } else if ((await device.location.requestPermission()) === 'blocked') {
      await device.links.openAppSettings();
    }
  }

  const checks: Check[] | undefined = deviceChecks && [
    ...deviceChecks,
    { id: 'connection', isPassing: isConnected },
  ];
  return {
    checks,
    failingCount: checks?.filter(({ isPassing }) => !isPassing).length ?? 0,
    fixCheck: (id) => void applyFix(id).then(refreshChecks, displayError),
    hasError,
    refreshChecks,
  };
}
