import type { Schemas } from '@/data/types';

import { createShift } from '../../factories/sites';
import type { Handlers } from '../routes';

export function createShiftRecords() {
  return { shift: null as Schemas['Shift'] | null };
}

export const shiftHandlers: Handlers = {
  'GET /shifts/current': (_, { shift }) => ({ shift }),
  'PATCH /shifts/current': ({ body }, records) => {
    records.shift &&= { ...records.shift, ...body };
    return { shift: records.shift };
  },
  'POST /location-pings': () => undefined,
  'POST /shifts': ({ body }, records) => {
    records.shift = createShift(body);
    return { shift: records.shift };
  },
  'POST /shifts/current/end': (_, records) => {
    records.shift = null;
    return { shift: null };
  },
};
