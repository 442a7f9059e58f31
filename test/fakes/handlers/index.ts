import type { Handlers } from '../routes';
import { accountHandlers, createAccountRecords } from './accounts';
import { activityHandlers, createActivityRecords } from './activity';
import { alertHandlers, createAlertRecords } from './alerts';
import { contactHandlers, createContactRecords } from './contacts';
import { createShiftRecords, shiftHandlers } from './shifts';
import { createSiteRecords, siteHandlers } from './sites';

export const HANDLERS: Handlers = {
  ...accountHandlers,
  ...activityHandlers,
  ...alertHandlers,
  ...contactHandlers,
  ...shiftHandlers,
  ...siteHandlers,
};

export function createRecords() {
  return {
    ...createAccountRecords(),
    ...createActivityRecords(),
    ...createAlertRecords(),
    ...createContactRecords(),
    ...createShiftRecords(),
    ...createSiteRecords(),
  };
}

export type FakeRecords = ReturnType<typeof createRecords>;
