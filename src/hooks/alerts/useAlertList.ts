import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { useGetAlertsInfiniteQuery, type Alert } from '@/data/services/alerts';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppSelector } from '@/hooks/app/useStore';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';

export type AlertListItem = { key: string } & (
  | { alert: Alert; isFirst: boolean; isLast: boolean; type: 'closed' }
  | { alert: Alert; type: 'open' }
  | { count?: number; label: string; type: 'section' }
);

export interface AlertList {
  items: AlertListItem[];
  state: ListState;
}

function buildItems(
  openAlerts: Alert[],
  closedAlerts: Alert[],
): AlertListItem[] {
  const items: AlertListItem[] = [];
  if (openAlerts.length > 0) {
    const count = openAlerts.length;
    items.push({ count, key: 'open', label: 'Open', type: 'section' });
  }
  for (const alert of openAlerts) {
    items.push({ alert, key: alert.id, type: 'open' });
  }
  if (closedAlerts.length > 0) {
    items.push({ key: 'closed', label: 'Closed', type: 'section' });
  }
  closedAlerts.forEach((alert, index) => {
    const isLast = index === closedAlerts.length - 1;
    items.push({
      alert,
      isFirst: index === 0,
      isLast,
      key: alert.id,
      type: 'closed',
    });
  });
  return items;
}

/** Open alerts come from the live state, and closed ones from the paged list. */
export function useAlertList(siteId: string | undefined): AlertList {
  const { connection } = useRuntime();
  const activeAlerts = useAppSelector(selectActiveAlerts);
  const { items: closedAlerts, state } = usePagedQuery(
    useGetAlertsInfiniteQuery({ siteId, state: 'closed' }),
  );
  const items = useMemo(
    () =>
      buildItems(
        activeAlerts.filter((alert) => !siteId || alert.siteId === siteId),
        closedAlerts.filter(
          ({ id }) => !activeAlerts.some((alert) => alert.id === id),
        ),
      ),
    [activeAlerts, closedAlerts, siteId],
  );
  return {
    items,
    state: {
      ...state,
      onRefresh() {
        connection.synchroniseState();
        state.onRefresh();
      },
    },
  };
}
