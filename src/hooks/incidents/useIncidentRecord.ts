import { useState } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import {
  useGetIncidentQuery,
  type IncidentDetail,
} from '@/data/services/incidents';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';

import { selectQueuedIncidents, type QueuedIncident } from './queuedIncidents';

interface IncidentRecord {
  incident: IncidentDetail | undefined;
  /** Set until the server has accepted the report. */
  outboxItem: QueuedIncident['outboxItem'] | undefined;
  state: ListState;
}

export function useIncidentRecord(incidentId: string): IncidentRecord {
  const queuedIncident = useAppSelector((state) =>
    selectQueuedIncidents(state).find(({ id }) => id === incidentId),
  );
  // Stays on screen between the report's acceptance and the first response.
  const [initialIncident] = useState(queuedIncident);
  const { data, state } = useCachedQuery(
    useGetIncidentQuery(incidentId, { skip: queuedIncident !== undefined }),
  );
  return {
    incident:
      queuedIncident ?? data ?? (state.isLoading ? initialIncident : undefined),
    outboxItem: queuedIncident?.outboxItem,
    state,
  };
}
