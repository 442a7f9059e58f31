/** Without `id`, the form creates a record. */
export type AdminFormParams = { id?: string; siteId?: string };

export type AdminParams = {
  Admin: undefined;
  AdminCheckpoint: AdminFormParams;
  AdminCheckpoints: undefined;
  AdminContact: AdminFormParams;
  AdminContacts: undefined;
  AdminSchedule: AdminFormParams;
  AdminSchedules: undefined;
  AdminSite: AdminFormParams;
  AdminSites: undefined;
  AdminUser: AdminFormParams;
  AdminUsers: undefined;
  AuditLog: { subjectId?: string };
};
