import type { ReactElement } from 'react';

import { RowGroup } from '@/components/molecules/RowGroup';
import { UserRow } from '@/components/molecules/UserRow';
import { LocationToggle } from '@/components/organisms/shifts/LocationToggle';
import { ShiftToggle } from '@/components/organisms/shifts/ShiftToggle';
import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { hasShifts } from '@/hooks/shifts/hasShifts';
import { selectShift } from '@/store/slices/shift';

import { CurrentSiteRow } from './CurrentSiteRow';

export function UserSection(): ReactElement {
  const user = useUser();
  const isOnShift = useAppSelector(selectShift) !== null;
  return (
    <RowGroup>
      <UserRow user={user} />
      {hasShifts(user.role) && <ShiftToggle />}
      {hasShifts(user.role) && <LocationToggle />}
      {/* A shift fixes the site, which the header names. */}
      {!isOnShift && <CurrentSiteRow />}
    </RowGroup>
  );
}
