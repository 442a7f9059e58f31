import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/molecules/Banner';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { StaleBanner } from '@/components/molecules/StaleBanner';
import { CountTiles } from '@/components/organisms/dashboard/CountTiles';
import { OfficerMapSection } from '@/components/organisms/dashboard/OfficerMapSection';
import {
  FlaggedCheckInsSection,
  LivePatrolsSection,
  MissedRunsSection,
} from '@/components/organisms/dashboard/PatrolSections';
import { LiveBadge } from '@/components/organisms/LiveBadge';
import { SiteFilter } from '@/components/organisms/SiteFilter';
import { Screen } from '@/components/templates/Screen';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatCount } from '@/utils/text';

export function DashboardScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [siteId, setSiteId] = useState<string>();
  const { data: dashboard, state } = useDashboard(siteId);
  return (
    <Screen
      headerRight={<LiveBadge />}
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Dashboard"
    >
      {state.staleSince !== undefined && (
        <StaleBanner isOffline={state.isOffline} updatedAt={state.staleSince} />
      )}
      <SiteFilter onChange={setSiteId} siteId={siteId} />
      {(dashboard ?? state.isLoading) && (
        <CountTiles dashboard={dashboard} siteId={siteId} />
      )}
      {dashboard ? (
        <>
          {dashboard.disconnectedCount > 0 && (
            <Banner
              icon={WifiOff}
              message={`Alerts can't reach ${formatCount(dashboard.disconnectedCount, 'officer')} on shift`}
              onPress={() =>
                navigation.navigate('OnShift', { siteId, view: 'disconnected' })
              }
            />
          )}
          <LivePatrolsSection dashboard={dashboard} siteId={siteId} />
          <OfficerMapSection positions={dashboard.positions} siteId={siteId} />
          <MissedRunsSection dashboard={dashboard} siteId={siteId} />
          <FlaggedCheckInsSection dashboard={dashboard} siteId={siteId} />
        </>
      ) : (
        <QueryFallback state={state} />
      )}
    </Screen>
  );
}
