import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

import { SITE_ID, SITE_NAME } from './sites';

export const ASSEMBLY_CODE = 'ABCDE23456';

export function createMuster(
  overrides: Partial<Schemas['Muster']> = {},
): Schemas['Muster'] {
  const hash = bytesToHex(sha256(utf8ToBytes(`${SITE_ID}:${ASSEMBLY_CODE}`)));
  return {
    allowedActions: ['check_in'],
    checkedInAt: null,
    checkInMethod: null,
    closedAt: null,
    closedByName: null,
    codeHash: hash.slice(0, 8),
    id: createUuid(),
    isOnRoll: true,
    missingCount: 2,
    presentCount: 0,
    siteId: SITE_ID,
    siteName: SITE_NAME,
    startedAt: new Date().toISOString(),
    startedByName: 'Kemi Adeyemi',
    version: 1,
    ...overrides,
  };
}

export function createRollEntry(
  overrides: Partial<Schemas['RollEntry']> = {},
): Schemas['RollEntry'] {
  return {
    checkedInAt: null,
    checkedOutAt: null,
    hasDuressAlert: false,
    host: '',
    id: createUuid(),
    isExpected: true,
    markedByName: null,
    method: null,
    name: 'Ngozi Eze',
    phone: '+2348030000003',
    receivedAt: null,
    role: 'staff',
    userId: createUuid(),
    ...overrides,
  };
}
