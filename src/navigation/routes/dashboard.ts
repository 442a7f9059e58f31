import { DashboardScreen } from '@/screens/Dashboard/DashboardScreen';
import { OnShiftScreen } from '@/screens/Dashboard/OnShiftScreen';

import type { DashboardParams } from '../params/dashboard';
import type { Routes } from '../types';

export const dashboardRoutes: Routes<DashboardParams> = {
  Dashboard: { component: DashboardScreen, roles: ['supervisor'] },
  OnShift: { component: OnShiftScreen, roles: ['supervisor'] },
};
