import type { Schemas } from '@/data/types';

import { createDashboard } from '../../factories/dashboard';
import type { Handlers } from '../routes';

export function createDashboardRecords() {
  return {
    dashboard: createDashboard(),
    openShifts: [] as Schemas['OpenShift'][],
  };
}

export const dashboardHandlers: Handlers = {
  'GET /dashboard': (_, { dashboard }) => dashboard,
  'GET /dashboard/shifts': ({ query }, { openShifts }) => ({
    nextCursor: null,
    results: openShifts.filter(
      ({ isConnected }) => !(query.isDisconnected && isConnected),
    ),
  }),
  'POST /shifts/{id}/end': ({ params }, records) => {
    records.openShifts = records.openShifts.filter(
      ({ id }) => id !== params.id,
    );
  },
};
