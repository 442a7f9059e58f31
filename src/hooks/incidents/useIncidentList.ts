import { useMemo } from 'react';

import {
  useGetIncidentsInfiniteQuery,
  type Incident,
  type IncidentFilter,
} from '@/data/services/incidents';
import { useAppSelector } from '@/hooks/app/useStore';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';

import { selectQueuedIncidents, type QueuedIncident } from './queuedIncidents';

export type ListedIncident = Incident &
  Partial<Pick<QueuedIncident, 'outboxItem'>>;

function matchesFilter(
  incident: QueuedIncident,
  { alertId, scope, search = '', severity, siteId, status }: IncidentFilter,
): boolean {
  return (
    scope !== 'assigned' &&
    [undefined, 'active', 'open'].includes(status) &&
    [undefined, incident.alertId].includes(alertId) &&
    [undefined, incident.severity].includes(severity) &&
    [undefined, incident.siteId].includes(siteId) &&
    incident.description.toLowerCase().includes(search.toLowerCase())
  );
}

/** The server's incidents, after the matching reports that are still in the outbox. */
export function useIncidentList(
  filter: IncidentFilter,
  { skip = false } = {},
): PagedQuery<ListedIncident> {
  const queuedIncidents = useAppSelector(selectQueuedIncidents);
  const { items: sentIncidents, state } = usePagedQuery(
    useGetIncidentsInfiniteQuery(filter, { skip }),
  );
  const items = useMemo(() => {
    const incidents = [
      ...queuedIncidents.filter((incident) => matchesFilter(incident, filter)),
      ...sentIncidents,
    ];
    // A report whose response was lost is in both lists. The server's copy wins.
    return [...new Map(incidents.map((item) => [item.id, item])).values()];
  }, [filter, queuedIncidents, sentIncidents]);
  return { items, state };
}
