import type { ReactElement } from 'react';

import { useUser } from '@/hooks/account/useUser';
import { useAppSelector } from '@/hooks/app/useStore';
import { hasShifts } from '@/hooks/shifts/hasShifts';
import type { ScreenProps } from '@/navigation/types';
import { selectSites } from '@/store/selectors';

import { OwnVisitorsScreen } from './OwnVisitorsScreen';
import { SiteVisitors } from './SiteVisitors';

/** Officers and supervisors see a site's visitors, and everyone else their own requests. */
export function VisitorsScreen({
  route,
}: ScreenProps<'Visitors'>): ReactElement {
  const { currentSiteId, role } = useUser();
  const [firstSite] = useAppSelector(selectSites);
  const siteId = currentSiteId ?? firstSite?.id;
  const initialTab = route.params?.tab ?? 'pending';
  return hasShifts(role) && siteId ? (
    <SiteVisitors
      initialSiteId={siteId}
      initialTab={initialTab}
      key={`${siteId}/${initialTab}`}
    />
  ) : (
    <OwnVisitorsScreen />
  );
}
