import type { IncidentFilter } from '@/data/services/incidents';

export type IncidentParams = {
  /** Replaces the list's tab and filters, each time that a screen navigates with it. */
  Incidents: Pick<IncidentFilter, 'scope' | 'siteId' | 'status'> | undefined;
  NewIncident: { alertId: string } | undefined;
  IncidentDetail: { incidentId: string };
};
