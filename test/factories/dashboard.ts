import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

import { SITE_NAME } from './sites';

export function createDashboard(
  overrides: Partial<Schemas['Dashboard']> = {},
): Schemas['Dashboard'] {
  return {
    activeRunCount: 0,
    activeRuns: [],
    disconnectedCount: 0,
    flaggedCheckInCount: 0,
    flaggedCheckIns: [],
    missedRunCount: 0,
    missedRuns: [],
    onShiftCount: 0,
    openAlertCount: 0,
    openIncidentCount: 0,
    positions: [],
    ...overrides,
  };
}

export function createOfficerPosition(
  overrides: Partial<Schemas['OfficerPosition']> = {},
): Schemas['OfficerPosition'] {
  return {
    accuracyM: 8,
    at: new Date().toISOString(),
    lat: 6.4441,
    lng: 3.3752,
    name: 'Amaka Obi',
    userId: createUuid(),
    ...overrides,
  };
}

export function createOpenShift(
  overrides: Partial<Schemas['OpenShift']> = {},
): Schemas['OpenShift'] {
  return {
    id: createUuid(),
    isConnected: true,
    name: 'Amaka Obi',
    phone: '+2348030000002',
    position: null,
    role: 'officer',
    siteName: SITE_NAME,
    startedAt: new Date().toISOString(),
    userId: createUuid(),
    ...overrides,
  };
}
