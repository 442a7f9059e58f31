export type AlertParams = {
  Activity: undefined;
  AlertDetail: { alertId: string };
  Alerts: undefined;
  OwnAlert: { alertId: string };
  StatusNote: { noteId: string };
};
