import { v4 as createUuid } from 'uuid';

import type { Schemas } from '@/data/types';

export function createContact(
  overrides: Partial<Schemas['EmergencyContact']> = {},
): Schemas['EmergencyContact'] {
  return {
    id: createUuid(),
    label: 'National emergency line',
    number: '112',
    scope: 'national',
    service: 'all',
    state: null,
    ...overrides,
  };
}
