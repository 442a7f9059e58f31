export type AlertParams = {
  Activity: undefined;
  AlertDetail: { alertId: string };
  Alerts: { siteId?: string } | undefined;
  OwnAlert: { alertId: string };
  StatusNote: { noteId: string };
};
