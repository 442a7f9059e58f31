import type { Schemas } from '@/data/types';

import type { Handlers } from '../routes';

export function createActivityRecords() {
  return { activity: [] as Schemas['ActivityEntry'][] };
}

export const activityHandlers: Handlers = {
  'GET /activity': (_, { activity }) => ({ results: activity }),
};
