import type { DestinationName, ScreenParams } from '@/navigation/types';

/** Parameters for every route that requires some. The record need not exist. */
export const ROUTE_PARAMS: Omit<ScreenParams, DestinationName> = {
  AdminCheckpoint: { id: 'checkpoint-1' },
  AdminCheckpoints: {},
  AdminContact: {},
  AdminContacts: {},
  AdminSchedule: { id: 'schedule-1' },
  AdminSchedules: {},
  AdminSite: { id: 'site-1' },
  AdminSites: {},
  AdminUser: { id: 'user-2' },
  AdminUsers: {},
  AlertDetail: { alertId: 'alert-1' },
  AuditLog: {},
  IncidentDetail: { incidentId: 'incident-1' },
  MusterDetail: { musterId: 'muster-1' },
  OwnAlert: { alertId: 'alert-1' },
  PatrolLog: { view: 'missed' },
  PatrolRun: { runId: 'run-1' },
  StatusNote: { noteId: 'note-1' },
  VehicleHistory: { plate: 'AB123CD' },
  VisitorDetail: { visitorId: 'visitor-1' },
  VisitorHistory: { siteId: 'site-1' },
};
