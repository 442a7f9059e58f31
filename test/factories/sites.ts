import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

/** The default site of every factory. */
export const SITE_ID = 'site-1';
export const SITE_NAME = 'Harbour Terminal';

export function createSite(
  overrides: Partial<Schemas['Site']> = {},
): Schemas['Site'] {
  return {
    id: SITE_ID,
    lat: 6.4433,
    lng: 3.3745,
    name: SITE_NAME,
    state: 'Lagos',
    timeZone: 'Africa/Lagos',
    ...overrides,
  };
}

export function createShift(
  overrides: Partial<Schemas['Shift']> = {},
): Schemas['Shift'] {
  return {
    endedAt: null,
    id: createUuid(),
    shareLocation: false,
    siteId: SITE_ID,
    startedAt: new Date().toISOString(),
    ...overrides,
  };
}
