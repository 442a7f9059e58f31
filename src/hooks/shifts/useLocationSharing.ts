import MapPinOff from 'lucide-react-native/icons/map-pin-off';

import { useConfirm } from '@/components/overlays/useConfirm';
import { shiftsApi } from '@/data/services/shifts';
import { useDevice } from '@/hooks/app/useRuntime';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { useErrorToast } from '@/hooks/data/useErrorToast';
import {
  clearSharingOptOut,
  optOutOfSharing,
  selectIsSharingLocation,
} from '@/store/slices/shift';

interface LocationSharing {
  isSaving: boolean;
  isSharing: boolean;
  setIsSharing: (isSharing: boolean) => void;
}

export function useLocationSharing(): LocationSharing {
  const { links, location } = useDevice();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const displayError = useErrorToast();
  const isSharing = useAppSelector(selectIsSharingLocation);
  const [requestSharing, { isLoading }] =
    shiftsApi.useSetLocationSharingMutation();

  async function startSharing(): Promise<void> {
    if ((await location.requestPermission()) === 'granted') {
      dispatch(clearSharingOptOut());
      await requestSharing(true).unwrap();
      return;
    }
    const shouldOpenSettings = await confirm({
      cancelLabel: 'Not now',
      confirmLabel: 'Open settings',
      icon: MapPinOff,
      message:
        'Sharing needs your location, so that supervisors can see who is nearest. Alerts still send without it.',
      title: 'Location is turned off',
    });
    if (shouldOpenSettings) {
      await links.openAppSettings();
    }
  }

  return {
    isSaving: isLoading,
    isSharing,
    setIsSharing(shouldShare) {
      if (shouldShare) {
        startSharing().catch(displayError);
      } else {
        dispatch(optOutOfSharing());
      }
    },
  };
}
