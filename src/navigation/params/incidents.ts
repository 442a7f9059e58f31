export type IncidentParams = {
  Incidents: undefined;
  NewIncident: { alertId: string } | undefined;
  IncidentDetail: { incidentId: string };
};
