/** Without `id`, the form creates a record. */
export type AdminFormParams = { id?: string; siteId?: string };

/** Unlike `undefined`, it keeps a screen from counting as a tab or drawer destination. */
type NoParams = Record<string, never>;

export type AdminParams = {
  Admin: undefined;
  AdminCheckpoint: AdminFormParams;
  AdminCheckpoints: NoParams;
  AdminContact: AdminFormParams;
  AdminContacts: NoParams;
  AdminSchedule: AdminFormParams;
  AdminSchedules: NoParams;
  AdminSite: AdminFormParams;
  AdminSites: NoParams;
  AdminUser: AdminFormParams;
  AdminUsers: NoParams;
  AuditLog: { subjectId?: string };
};
