import { api, CURSOR_PAGING } from '../api';
import type { Page, Schemas } from '../types';

export type Muster = Schemas['Muster'];
export type RollEntry = Schemas['RollEntry'];
export type RollStatus = 'missing' | 'present';

export interface RollFilter {
  musterId: string;
  search: string;
  status: RollStatus;
}

export const MUSTER_ITEM_KINDS = {
  checkIn: 'muster.checkIn',
  markPresent: 'muster.markPresent',
};

export const ROLL_TAG = { id: 'ROLL', type: 'Muster' } as const;

export const mustersApi = api.injectEndpoints({
  endpoints: (build) => ({
    closeMuster: build.mutation<Muster, string>({
      invalidatesTags: ['Muster'],
      query: (id) => ({ method: 'POST', url: `/musters/${id}/close` }),
    }),
    getClosedMusters: build.infiniteQuery<
      Page<Muster>,
      { siteId?: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Muster'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/musters',
      }),
    }),
    getMuster: build.query<Muster, string>({
      providesTags: ['Muster'],
      query: (id) => ({ url: `/musters/${id}` }),
    }),
    getOpenMusters: build.query<Schemas['OpenMusters'], void>({
      providesTags: ['Muster'],
      query: () => ({ url: '/musters/open' }),
    }),
    getRoll: build.infiniteQuery<Page<RollEntry>, RollFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      // A duress alert withholds its raiser's phone number.
      providesTags: [ROLL_TAG, { id: 'LIST', type: 'Alert' }],
      query: ({ pageParam, queryArg: { musterId, ...filter } }) => ({
        params: { ...filter, cursor: pageParam },
        url: `/musters/${musterId}/roll`,
      }),
    }),
    markMissing: build.mutation<void, { entryId: string; musterId: string }>({
      invalidatesTags: ['Muster'],
      query: ({ entryId, musterId }) => ({
        method: 'POST',
        url: `/musters/${musterId}/roll/${entryId}/mark-missing`,
      }),
    }),
    startMuster: build.mutation<Muster, string>({
      invalidatesTags: ['Muster'],
      query: (siteId) => ({
        data: { siteId },
        method: 'POST',
        url: '/musters',
      }),
    }),
  }),
});

/** Returns `other` if it is a later version of `muster`. */
export function getNewerMuster(
  muster: Muster,
  other: Muster | undefined,
): Muster {
  return other?.id === muster.id && other.version > muster.version
    ? other
    : muster;
}

export const {
  useCloseMusterMutation,
  useGetClosedMustersInfiniteQuery,
  useGetMusterQuery,
  useGetOpenMustersQuery,
  useGetRollInfiniteQuery,
  useMarkMissingMutation,
  useStartMusterMutation,
} = mustersApi;
