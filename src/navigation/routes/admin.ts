import { AdminScreen } from '@/screens/Admin/AdminScreen';

import type { AdminParams } from '../params/admin';
import type { Routes } from '../types';

export const adminRoutes: Routes<AdminParams> = {
  Admin: { component: AdminScreen, roles: ['admin'] },
};
