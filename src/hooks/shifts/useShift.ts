import ShieldAlert from 'lucide-react-native/icons/shield-alert';

import { useConfirm } from '@/components/overlays/useConfirm';
import { shiftsApi, type Shift } from '@/data/services/shifts';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { getDeviceChecks } from '@/hooks/settings/useReadiness';
import { optOutOfSharing, selectShift } from '@/store/slices/shift';

interface ShiftControls {
  endShift: () => void;
  isSaving: boolean;
  shift: Shift | null;
  startShift: (siteId: string) => void;
}

export function useShift(): ShiftControls {
  const device = useDevice();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const displayError = useErrorToast();
  const shift = useAppSelector(selectShift);
  const [requestStart, startState] = shiftsApi.useStartShiftMutation();
  const [requestEnd, endState] = shiftsApi.useEndShiftMutation();

  async function warnIfNotReady(): Promise<void> {
    const checks = await getDeviceChecks(device);
    if (checks.every(({ isPassing }) => isPassing)) {
      return;
    }
    const shouldFix = await confirm({
      cancelLabel: 'Later',
      confirmLabel: 'Fix now',
      icon: ShieldAlert,
      message:
        "Your shift has started, but this phone isn't fully set up for alerts.",
      title: 'You may miss an alert',
    });
    if (shouldFix) {
      navigation.navigate('Readiness');
    }
  }

  return {
    endShift() {
      // Stops the pings at once, even if the request fails.
      dispatch(optOutOfSharing());
      requestEnd().unwrap().catch(displayError);
    },
    isSaving: startState.isLoading || endState.isLoading,
    shift,
    startShift(siteId) {
      requestStart(siteId).unwrap().then(warnIfNotReady).catch(displayError);
    },
  };
}
