import { v4 as createUuid } from 'uuid';

import type { GateEvent } from '@/data/services/gate';

import { SITE_ID, SITE_NAME } from './sites';

export function createGateEvent(overrides: Partial<GateEvent> = {}): GateEvent {
  const at = overrides.at ?? new Date(Date.now() - 3_600_000).toISOString();
  return {
    at,
    direction: 'entry',
    id: createUuid(),
    media: [],
    note: null,
    ocrText: null,
    officerId: 'officer-2',
    officerName: 'Tunde Bello',
    photoUrl: null,
    plate: 'KJA482XA',
    receivedAt: at,
    siteId: SITE_ID,
    siteName: SITE_NAME,
    vehicleId: 'vehicle-1',
    ...overrides,
  };
}
