import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

import { SITE_ID, SITE_NAME } from './sites';

const MINUTE_MS = 60_000;

/** The code of each default checkpoint, in patrol order. */
export const CHECKPOINT_CODES = {
  'Main gate': 'AAAAA22222',
  'Fuel depot': 'BBBBB33333',
  'Cold store': 'CCCCC44444',
  'North fence': 'DDDDD55555',
};

export function createCheckIn(
  overrides: Partial<Schemas['CheckIn']> = {},
): Schemas['CheckIn'] {
  const at = new Date().toISOString();
  return {
    accuracyM: 12,
    at,
    distanceM: 6,
    flagged: false,
    flagReason: null,
    id: createUuid(),
    isTyped: false,
    lat: 6.4433,
    lng: 3.3745,
    receivedAt: at,
    ...overrides,
  };
}

/** `checkIns` fill the checkpoints from the first. */
export function createRunCheckpoints(
  checkIns: Schemas['CheckIn'][] = [],
): Schemas['RunCheckpoint'][] {
  return Object.entries(CHECKPOINT_CODES).map(([label, code], index) => {
    const id = `checkpoint-${index + 1}`;
    const hash = bytesToHex(sha256(utf8ToBytes(`${id}:${code}`)));
    const checkIn = checkIns[index] ?? null;
    return { checkIn, codeHash: hash.slice(0, 8), id, label };
  });
}

/** The times of a run scheduled `offsetMin` from now, with a 30-minute window. */
export function createRunTimes(
  offsetMin = 0,
): Pick<Schemas['PatrolRun'], 'opensAt' | 'scheduledAt' | 'windowEndsAt'> {
  const getTime = (minutes: number): string =>
    new Date(Date.now() + (offsetMin + minutes) * MINUTE_MS).toISOString();
  return {
    opensAt: getTime(-15),
    scheduledAt: getTime(0),
    windowEndsAt: getTime(30),
  };
}

/** A run that is due now. */
export function createPatrolRun(
  overrides: Partial<Schemas['PatrolRun']> = {},
): Schemas['PatrolRun'] {
  return {
    ...createRunTimes(),
    allowedActions: ['start'],
    checkedInCount: 0,
    checkpointCount: 4,
    checkpoints: createRunCheckpoints(),
    endedAt: null,
    finishNote: '',
    flaggedCount: 0,
    id: createUuid(),
    isSuperseded: false,
    lastCheckInAt: null,
    name: 'North perimeter',
    officerId: 'officer-1',
    officerName: 'Amaka Obi',
    officerPhone: '+2348030000002',
    scheduleId: 'schedule-1',
    siteId: SITE_ID,
    siteName: SITE_NAME,
    startedAt: null,
    status: 'scheduled',
    version: 1,
    ...overrides,
  };
}

export function createActivePatrolRun(
  overrides: Partial<Schemas['PatrolRun']> = {},
): Schemas['PatrolRun'] {
  return createPatrolRun({
    allowedActions: ['check_in', 'finish'],
    startedAt: new Date().toISOString(),
    status: 'in_progress',
    ...overrides,
  });
}
