import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { ToggleRow } from '@/components/molecules/ToggleRow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useLocationSharing } from '@/hooks/shifts/useLocationSharing';
import { selectShift } from '@/store/slices/shift';

export function LocationToggle(): ReactElement {
  const isOnShift = useAppSelector(selectShift) !== null;
  const { isSaving, isSharing, setIsSharing } = useLocationSharing();
  return (
    <ToggleRow
      icon={MapPin}
      isDisabled={!isOnShift}
      isLoading={isSaving}
      isOn={isSharing}
      label="Share my location"
      onChange={setIsSharing}
      subtitle={
        isOnShift ? 'Stops when your shift ends' : 'Only while on shift'
      }
    />
  );
}
