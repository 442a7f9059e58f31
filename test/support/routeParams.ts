import type { DestinationName, ScreenParams } from '@/navigation/types';

/** Parameters for every route that requires some. The record need not exist. */
export const ROUTE_PARAMS: Omit<ScreenParams, DestinationName> = {
  AlertDetail: { alertId: 'alert-1' },
  IncidentDetail: { incidentId: 'incident-1' },
  MusterDetail: { musterId: 'muster-1' },
  OwnAlert: { alertId: 'alert-1' },
  PatrolLog: { view: 'missed' },
  PatrolRun: { runId: 'run-1' },
  StatusNote: { noteId: 'note-1' },
  VisitorDetail: { visitorId: 'visitor-1' },
  VisitorHistory: { siteId: 'site-1' },
};
