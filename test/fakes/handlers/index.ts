import type { Handlers } from '../routes';
import { accountHandlers, createAccountRecords } from './accounts';
import { activityHandlers, createActivityRecords } from './activity';
import { adminHandlers, createAdminRecords } from './admin';
import { alertHandlers, createAlertRecords } from './alerts';
import { contactHandlers, createContactRecords } from './contacts';
import { createDashboardRecords, dashboardHandlers } from './dashboard';
import { createGateRecords, gateHandlers } from './gate';
import { createIncidentRecords, incidentHandlers } from './incidents';
import { createMediaRecords, mediaHandlers } from './media';
import { createMusterRecords, musterHandlers } from './musters';
import { createPatrolRecords, patrolHandlers } from './patrols';
import { createShiftRecords, shiftHandlers } from './shifts';
import { createSiteRecords, siteHandlers } from './sites';
import { createVisitorRecords, visitorHandlers } from './visitors';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...adminHandlers,
  ...alertHandlers,
  ...contactHandlers,
  ...dashboardHandlers,
  ...gateHandlers,
  ...incidentHandlers,
  ...mediaHandlers,
  ...musterHandlers,
  ...patrolHandlers,
  ...shiftHandlers,
  ...siteHandlers,
  ...visitorHandlers,
};

export function createRecords() {
  return {
    ...createAccountRecords(),
    ...createActivityRecords(),
    ...createAdminRecords(),
    ...createAlertRecords(),
    ...createContactRecords(),
    ...createDashboardRecords(),
    ...createGateRecords(),
    ...createIncidentRecords(),
    ...createMediaRecords(),
    ...createMusterRecords(),
    ...createPatrolRecords(),
    ...createShiftRecords(),
    ...createSiteRecords(),
    ...createVisitorRecords(),
  };
}

export type FakeRecords = ReturnType<typeof createRecords>;
