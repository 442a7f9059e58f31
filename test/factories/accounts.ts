import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

import { SITE_ID } from './sites';

export const ORGANISATION_ID = 'organisation-1';

export function createOrganisation(
  overrides: Partial<Schemas['Organisation']> = {},
): Schemas['Organisation'] {
  return {
    hasSso: true,
    id: ORGANISATION_ID,
    name: 'Marina Logistics',
    ...overrides,
  };
}

export function createUser(
  overrides: Partial<Schemas['Me']> = {},
): Schemas['Me'] {
  return {
    currentSiteId: SITE_ID,
    email: 'tunde@example.com',
    hasPassword: true,
    id: createUuid(),
    mustChangePassword: false,
    name: 'Tunde Bello',
    organisationId: ORGANISATION_ID,
    organisationName: 'Marina Logistics',
    orgIds: [ORGANISATION_ID],
    phone: '+2348030000001',
    role: 'officer',
    ...overrides,
  };
}

export function createTokenPair(): Schemas['TokenPair'] {
  return {
    accessToken: `access-${createUuid()}`,
    refreshToken: `refresh-${createUuid()}`,
  };
}

export function createCredentials(
  user = createUser(),
): Schemas['SignInResult'] {
  return { ...createTokenPair(), alertToken: `alert-${createUuid()}`, user };
}
