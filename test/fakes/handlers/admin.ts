import { v4 as createUuid } from 'uuid';

import type { AdminRecord, ResourceName } from '@/data/services/admin';
import type { Schemas } from '@/data/types';

import {
  createAdminCheckpoint,
  createAdminSchedule,
  createAdminSite,
  createAdminUser,
  createAuditEntry,
  createOverview,
} from '../../factories/admin';
import { requireRecord, type FakeRequest, type Handlers } from '../routes';

export function createAdminRecords() {
  return {
    adminOverview: createOverview(),
    adminResources: {
      checkpoints: [
        createAdminCheckpoint(),
        createAdminCheckpoint({ id: 'checkpoint-2', label: 'Fuel store' }),
      ],
      contacts: [] as Schemas['AdminContact'][],
      schedules: [createAdminSchedule()],
      sites: [createAdminSite()],
      users: [createAdminUser()],
    },
    auditEntries: [createAuditEntry()],
    deletionPreview: {
      effects: [],
      refusal: null,
    } as Schemas['DeletionPreview'],
  };
}

type AdminRecords = ReturnType<typeof createAdminRecords>;

/** The routes that every resource has. */
function createResourceHandlers(resource: ResourceName): Handlers {
  const getItems = (records: AdminRecords): AdminRecord[] =>
    records.adminResources[resource];
  const getItem = ({ params }: FakeRequest, records: AdminRecords) =>
    requireRecord(getItems(records), params.id);
  const handlers: Record<
    string,
    (request: FakeRequest, records: AdminRecords) => unknown
  > = {
    [`DELETE /admin/${resource}/{id}`]: (request, records) => {
      const items = getItems(records);
      items.splice(items.indexOf(getItem(request, records)), 1);
    },
    [`GET /admin/${resource}`]: (_, records) => ({
      nextCursor: null,
      results: getItems(records),
    }),
    [`GET /admin/${resource}/{id}`]: getItem,
    [`GET /admin/${resource}/{id}/deletion`]: (_, records) =>
      records.deletionPreview,
    [`PATCH /admin/${resource}/{id}`]: (request, records) =>
      Object.assign(getItem(request, records), request.body),
    [`POST /admin/${resource}`]: ({ body }, records) => {
      const items = getItems(records);
      items.push({ ...items[0], ...(body as AdminRecord), id: createUuid() });
      return items.at(-1);
    },
  };
  return handlers;
}

export const adminHandlers: Handlers = {
  ...createResourceHandlers('checkpoints'),
  ...createResourceHandlers('contacts'),
  ...createResourceHandlers('schedules'),
  ...createResourceHandlers('sites'),
  ...createResourceHandlers('users'),
  'GET /admin/audit-entries': (_, { auditEntries }) => ({
    nextCursor: null,
    results: auditEntries,
  }),
  'GET /admin/organisation': (_, { adminOverview }) => adminOverview,
  'GET /admin/sites/{id}/checkpoints': (_, { adminResources }) => ({
    results: adminResources.checkpoints,
  }),
  'GET /admin/sites/{id}/qr-sheet': () => '%PDF',
  'GET /admin/time-zones': () => ({
    names: ['Africa/Lagos', 'America/New_York', 'UTC'],
  }),
  'PATCH /admin/organisation': ({ body }, { adminOverview }) =>
    Object.assign(adminOverview, body),
  'POST /admin/checkpoints/{id}/replace-code': ({ params }, records) =>
    Object.assign(
      requireRecord(records.adminResources.checkpoints, params.id),
      { qrValue: 'NEWCODE234' },
    ),
  'POST /admin/users/{id}/reset-password': () => undefined,
  'POST /admin/users/{id}/sign-out': () => undefined,
};
