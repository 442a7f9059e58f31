import { v4 as createUuid } from 'uuid';

import type { IncidentDetail, Witness } from '@/data/services/incidents';

import { SITE_ID, SITE_NAME } from './sites';

/** An open theft that someone else reported. */
export function createIncident(
  overrides: Partial<IncidentDetail> = {},
): IncidentDetail {
  const { description = 'A pallet of cable is missing.' } = overrides;
  const createdAt = '2026-03-10T08:30:00Z';
  return {
    alertId: null,
    allowedActions: ['add_media', 'add_note', 'add_witness', 'escalate'],
    assigneeId: null,
    assigneeName: null,
    category: 'theft',
    closedAt: null,
    createdAt,
    description,
    excerpt: description,
    hiddenFromName: null,
    id: createUuid(),
    media: [],
    mediaCount: 0,
    notes: [],
    receivedAt: createdAt,
    reporterId: createUuid(),
    reporterName: 'Ngozi Eze',
    severity: 'medium',
    siteId: SITE_ID,
    siteName: SITE_NAME,
    status: 'open',
    timeline: [],
    witnesses: [],
    ...overrides,
  };
}

export function createWitness(overrides: Partial<Witness> = {}): Witness {
  return {
    confirmed: false,
    confirmedAt: null,
    confirmedBy: null,
    confirmedByName: null,
    contact: '',
    id: createUuid(),
    name: 'Sade Martins',
    ...overrides,
  };
}
