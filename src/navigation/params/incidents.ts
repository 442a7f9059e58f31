import type { IncidentFilter } from '@/data/services/incidents';

export type IncidentParams = {
  /** The list's tab and filters. */
  Incidents: Omit<IncidentFilter, 'alertId' | 'search'> | undefined;
  NewIncident: { alertId: string } | undefined;
  IncidentDetail: { incidentId: string };
};
