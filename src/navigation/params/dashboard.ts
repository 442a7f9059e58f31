export type DashboardParams = {
  Dashboard: undefined;
  OnShift: { siteId?: string; view?: 'all' | 'disconnected' } | undefined;
};
