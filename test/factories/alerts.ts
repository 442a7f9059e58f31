import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

import { SITE_ID, SITE_NAME } from './sites';

/** An open panic of another user. A detail also serves wherever an `Alert` does. */
export function createAlert(
  overrides: Partial<Schemas['AlertDetail']> = {},
): Schemas['AlertDetail'] {
  const now = new Date().toISOString();
  return {
    accuracyM: null,
    acks: [],
    allowedActions: ['acknowledge'],
    createdAt: now,
    deliveredCount: 0,
    firstDeliveredAt: null,
    id: createUuid(),
    instruction: null,
    isActive: true,
    isAwaitingResponse: true,
    lat: null,
    lng: null,
    locatedAt: null,
    outcome: null,
    raisedBy: 'raiser-1',
    raiserName: 'Amaka Obi',
    raiserPhone: '+2348030000002',
    raiserRole: 'staff',
    receivedAt: now,
    recipientCount: 1,
    resolutionNote: '',
    responders: [],
    siteId: SITE_ID,
    siteName: SITE_NAME,
    status: 'open',
    timeline: [],
    type: 'panic',
    version: 1,
    ...overrides,
  };
}

export function createEmergency(
  overrides: Partial<Schemas['Emergency']> = {},
): Schemas['Emergency'] {
  return {
    id: createUuid(),
    instruction: 'evacuate',
    isSilent: false,
    siteId: SITE_ID,
    siteName: SITE_NAME,
    startedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function createNotice(
  overrides: Partial<Schemas['Notice']> = {},
): Schemas['Notice'] {
  return {
    body: 'Alerts can reach this phone.',
    sequence: 1,
    subjectId: createUuid(),
    title: 'Test notification',
    topic: 'test',
    ...overrides,
  };
}

export function createNewAlertEvent(
  overrides: Partial<Schemas['AlertNewEvent']> = {},
): Schemas['AlertNewEvent'] {
  return {
    alert: createAlert(),
    reason: 'raised',
    sequence: 1,
    type: 'alert:new',
    ...overrides,
  };
}
