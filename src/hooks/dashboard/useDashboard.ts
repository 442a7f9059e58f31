import { useIsFocused } from '@react-navigation/native';

import {
  dashboardApi,
  useGetDashboardQuery,
  type Dashboard,
} from '@/data/services/dashboard';
import { useAppDispatch } from '@/hooks/app/useStore';
import { useCachedQuery, type CachedQuery } from '@/hooks/data/useCachedQuery';
import { useServerEvent } from '@/hooks/data/useServerEvent';
import type { ServerEvent } from '@/sockets/events';

/** No event announces a lost connection or a new day. */
const POLLING_INTERVAL_MS = 30_000;

type LocationEvent = Extract<ServerEvent, { type: 'location:update' }>;
type ProgressEvent = Extract<ServerEvent, { type: 'patrol:progress' }>;

function applyLocation(
  dashboard: Dashboard,
  { name, position, userId }: LocationEvent,
): void {
  const others = dashboard.positions.filter((item) => item.userId !== userId);
  dashboard.positions = position
    ? [{ ...position, name, userId }, ...others]
    : others;
}

/** A run that starts or finishes also sends `patrol:update`, which refetches. */
function applyProgress(dashboard: Dashboard, { run }: ProgressEvent): void {
  dashboard.activeRuns = dashboard.activeRuns.map((item) =>
    item.id === run.id && item.version < run.version ? run : item,
  );
}

export function useDashboard(
  siteId: string | undefined,
): CachedQuery<Dashboard> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const query = useGetDashboardQuery(
    { siteId },
    { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0 },
  );

  function updateDashboard(recipe: (dashboard: Dashboard) => void): void {
    dispatch(
      dashboardApi.util.updateQueryData('getDashboard', { siteId }, recipe),
    );
  }

  useServerEvent((event) => {
    if (event.type === 'location:update') {
      if (!siteId || event.siteId === siteId) {
        updateDashboard((dashboard) => applyLocation(dashboard, event));
      }
    } else if (event.type === 'patrol:progress') {
      updateDashboard((dashboard) => applyProgress(dashboard, event));
      if (query.isFetching) {
        // The pending response may predate the event, and would undo it.
        dispatch(dashboardApi.util.invalidateTags(['Dashboard']));
      }
    }
  });

  return useCachedQuery(query);
}
