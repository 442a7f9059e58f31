import { AdminScreen } from '@/screens/Admin/AdminScreen';
import { AuditLogScreen } from '@/screens/Admin/audit/AuditLogScreen';
import { CheckpointFormScreen } from '@/screens/Admin/checkpoints/CheckpointFormScreen';
import { CheckpointListScreen } from '@/screens/Admin/checkpoints/CheckpointListScreen';
import { ContactFormScreen } from '@/screens/Admin/contacts/ContactFormScreen';
import { ContactListScreen } from '@/screens/Admin/contacts/ContactListScreen';
import { ScheduleFormScreen } from '@/screens/Admin/schedules/ScheduleFormScreen';
import { ScheduleListScreen } from '@/screens/Admin/schedules/ScheduleListScreen';
import { SiteFormScreen } from '@/screens/Admin/sites/SiteFormScreen';
import { SiteListScreen } from '@/screens/Admin/sites/SiteListScreen';
import { UserFormScreen } from '@/screens/Admin/users/UserFormScreen';
import { UserListScreen } from '@/screens/Admin/users/UserListScreen';

import type { AdminParams } from '../params/admin';
import type { Routes } from '../types';

export const adminRoutes: Routes<AdminParams> = {
  Admin: { component: AdminScreen, roles: ['admin'] },
  AdminCheckpoint: { component: CheckpointFormScreen, roles: ['admin'] },
  AdminCheckpoints: { component: CheckpointListScreen, roles: ['admin'] },
  AdminContact: { component: ContactFormScreen, roles: ['admin'] },
  AdminContacts: { component: ContactListScreen, roles: ['admin'] },
  AdminSchedule: { component: ScheduleFormScreen, roles: ['admin'] },
  AdminSchedules: { component: ScheduleListScreen, roles: ['admin'] },
  AdminSite: { component: SiteFormScreen, roles: ['admin'] },
  AdminSites: { component: SiteListScreen, roles: ['admin'] },
  AdminUser: { component: UserFormScreen, roles: ['admin'] },
  AdminUsers: { component: UserListScreen, roles: ['admin'] },
  AuditLog: { component: AuditLogScreen, roles: ['admin'] },
};
