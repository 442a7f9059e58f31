import { api, CURSOR_PAGING, type CacheTag } from '../api';
import type { Page, Schemas } from '../types';

interface Resources {
  checkpoints: [Schemas['AdminCheckpoint'], Schemas['AdminCheckpointRequest']];
  contacts: [Schemas['AdminContact'], Schemas['AdminContactRequest']];
  schedules: [Schemas['AdminSchedule'], Schemas['AdminScheduleRequest']];
  sites: [Schemas['AdminSite'], Schemas['AdminSiteRequest']];
  users: [Schemas['AdminUser'], Schemas['AdminUserRequest']];
}

/** A path segment below `/admin`. Every resource has the same routes. */
export type ResourceName = keyof Resources;
export type AdminRecord<Name extends ResourceName = ResourceName> =
  Resources[Name][0];
export type AdminRequest<Name extends ResourceName = ResourceName> =
  Resources[Name][1];

export type AdminOverview = Schemas['AdminOverview'];
export type AuditEntry = Schemas['AuditEntry'];

export interface RecordKey {
  id: string;
  resource: ResourceName;
}

export interface RecordFilter {
  canPatrol?: boolean;
  role?: Schemas['Role'];
  search?: string;
  siteId?: string;
}

export interface AuditFilter {
  category?: 'changes' | 'sign_ins';
  subjectId?: string;
}

const LIST_TAG = { id: 'LIST', type: 'Admin' } as const;

/** The admin's own phone shows these too, and may have no socket. */
const SHARED_TAGS: CacheTag[] = ['Account', 'Contact', 'Site'];

function getRecordUrl({ id, resource }: RecordKey): string {
  return `/admin/${resource}/${id}`;
}

export function getQrSheetPath(siteId: string): string {
  return `/admin/sites/${siteId}/qr-sheet`;
}

export const adminApi = api.injectEndpoints({
  endpoints: (build) => ({
    createAdminRecord: build.mutation<
      AdminRecord,
      { data: AdminRequest; resource: ResourceName }
    >({
      invalidatesTags: [LIST_TAG, ...SHARED_TAGS],
      query: ({ data, resource }) => ({
        data,
        method: 'POST',
        url: `/admin/${resource}`,
      }),
    }),
    deleteAdminRecord: build.mutation<void, RecordKey>({
      // Refetching the record itself would show a 404 while its screen closes.
      invalidatesTags: [LIST_TAG, ...SHARED_TAGS],
      query: (key) => ({ method: 'DELETE', url: getRecordUrl(key) }),
    }),
    getAdminOverview: build.query<AdminOverview, void>({
      providesTags: [LIST_TAG],
      query: () => ({ url: '/admin/organisation' }),
    }),
    getAdminRecord: build.query<AdminRecord, RecordKey>({
      providesTags: ['Admin'],
      query: (key) => ({ url: getRecordUrl(key) }),
    }),
    getAdminRecords: build.infiniteQuery<
      Page<AdminRecord>,
      RecordFilter & { resource: ResourceName },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: [LIST_TAG],
      query: ({ pageParam, queryArg: { resource, ...filter } }) => ({
        params: { ...filter, cursor: pageParam },
        url: `/admin/${resource}`,
      }),
    }),
    getAuditEntries: build.infiniteQuery<
      Page<AuditEntry>,
      AuditFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: [LIST_TAG],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/admin/audit-entries',
      }),
    }),
    getSiteCheckpoints: build.query<Schemas['SiteCheckpoints'], string>({
      providesTags: [LIST_TAG],
      query: (siteId) => ({ url: `/admin/sites/${siteId}/checkpoints` }),
    }),
    getTimeZones: build.query<Schemas['TimeZoneList'], void>({
      query: () => ({ url: '/admin/time-zones' }),
    }),
    // A mutation, so that a confirmation never shows a cached answer.
    previewDeletion: build.mutation<Schemas['DeletionPreview'], RecordKey>({
      query: (key) => ({ url: `${getRecordUrl(key)}/deletion` }),
    }),
    replaceCode: build.mutation<AdminRecord, RecordKey>({
      invalidatesTags: ['Admin'],
      query: (key) => ({
        method: 'POST',
        url: `${getRecordUrl(key)}/replace-code`,
      }),
    }),
    resetPassword: build.mutation<
      void,
      Schemas['ResetPasswordRequest'] & { userId: string }
    >({
      invalidatesTags: ['Admin'],
      query: ({ userId, ...data }) => ({
        data,
        method: 'POST',
        url: `/admin/users/${userId}/reset-password`,
      }),
    }),
    signOutUser: build.mutation<void, string>({
      query: (userId) => ({
        method: 'POST',
        url: `/admin/users/${userId}/sign-out`,
      }),
    }),
    updateAdminRecord: build.mutation<
      AdminRecord,
      RecordKey & { data: Partial<AdminRequest> }
    >({
      invalidatesTags: (_, error) => (error ? [] : ['Admin', ...SHARED_TAGS]),
      query: ({ data, ...key }) => ({
        data,
        method: 'PATCH',
        url: getRecordUrl(key),
      }),
    }),
    updateOrganisation: build.mutation<
      AdminOverview,
      Schemas['OrganisationSettingsRequest']
    >({
      invalidatesTags: [LIST_TAG],
      query: (data) => ({ data, method: 'PATCH', url: '/admin/organisation' }),
    }),
  }),
});
