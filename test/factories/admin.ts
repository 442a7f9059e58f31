import type { Schemas } from '@/data/types';

import { createSite, SITE_ID, SITE_NAME } from './sites';

export function createOverview(
  overrides: Partial<Schemas['AdminOverview']> = {},
): Schemas['AdminOverview'] {
  return {
    acknowledgementTimeoutSeconds: 30,
    checkpointCount: 2,
    contactCount: 1,
    hasSso: true,
    scheduleCount: 1,
    siteCount: 1,
    supervisorCount: 2,
    userCount: 12,
    ...overrides,
  };
}

export function createAdminSite(
  overrides: Partial<Schemas['AdminSite']> = {},
): Schemas['AdminSite'] {
  return { ...createSite(), assemblyQrValue: 'ASSEMBY234', ...overrides };
}

export function createAdminUser(
  overrides: Partial<Schemas['AdminUser']> = {},
): Schemas['AdminUser'] {
  return {
    allowedActions: ['reset_password', 'sign_out'],
    email: 'tunde@example.com',
    hasPassword: true,
    id: 'user-2',
    isActive: true,
    mustChangePassword: false,
    name: 'Tunde Bello',
    phone: '',
    role: 'officer',
    siteId: SITE_ID,
    siteName: SITE_NAME,
    ...overrides,
  };
}

export function createAdminCheckpoint(
  overrides: Partial<Schemas['AdminCheckpoint']> = {},
): Schemas['AdminCheckpoint'] {
  return {
    id: 'checkpoint-1',
    label: 'North gate',
    lat: 6.4441,
    lng: 3.3752,
    qrValue: 'ABCDEFGHJK',
    siteId: SITE_ID,
    siteName: SITE_NAME,
    ...overrides,
  };
}

export function createAdminSchedule(
  overrides: Partial<Schemas['AdminSchedule']> = {},
): Schemas['AdminSchedule'] {
  return {
    assigneeId: 'user-2',
    assigneeName: 'Tunde Bello',
    checkpointIds: ['checkpoint-1', 'checkpoint-2'],
    hasEligibleAssignee: true,
    id: 'schedule-1',
    name: 'Perimeter',
    siteId: SITE_ID,
    siteName: SITE_NAME,
    startTime: '08:30',
    weekdays: [1, 2, 3, 4, 5],
    windowMin: 30,
    ...overrides,
  };
}

export function createAuditEntry(
  overrides: Partial<Schemas['AuditEntry']> = {},
): Schemas['AuditEntry'] {
  return {
    action: 'updated',
    actorName: 'Chidi Okafor',
    at: new Date().toISOString(),
    changes: [{ label: 'Role', newValue: 'Supervisor', oldValue: 'Officer' }],
    id: 'entry-1',
    signInMethod: null,
    subjectName: 'Tunde Bello',
    subjectType: 'user',
    ...overrides,
  };
}
