import { api, CURSOR_PAGING, type ApiRequest, type CacheTag } from '../api';
import type { Page, Schemas } from '../types';

export type Visitor = Schemas['Visitor'];
export type VisitorAction = Schemas['VisitorAction'];
export type VisitorCounts = Schemas['VisitorCounts'];
export type VisitorDetail = Schemas['VisitorDetail'];
export type VisitorStatus = Schemas['VisitorStatus'];
export type VisitorTab = 'approved' | 'on_site' | 'pending';

interface VisitorFilter {
  limit?: number;
  search?: string;
  siteId: string;
  view: 'all' | 'history' | VisitorTab;
}

interface VisitorActionRequest {
  action: VisitorAction;
  data?: Schemas['RejectVisitorRequest'];
  visitorId: string;
}

/** A walk-in has no `expectedAt`. */
type NewVisitor =
  Schemas['RegisterWalkInRequest'] | Schemas['RequestVisitRequest'];

interface ListDefinition {
  infiniteQueryOptions: typeof CURSOR_PAGING;
  providesTags: CacheTag[];
  query: (page: { pageParam: string | null; queryArg: object }) => ApiRequest;
}

function defineList(url: string): ListDefinition {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    providesTags: ['Visitor'],
    query: ({ pageParam, queryArg }) => ({
      params: { ...queryArg, cursor: pageParam },
      url,
    }),
  };
}

const visitorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    applyVisitorAction: build.mutation<VisitorDetail, VisitorActionRequest>({
      // A refusal also refetches, which shows what the other officer did.
      invalidatesTags: ['Activity', 'Visitor'],
      query: ({ action, data, visitorId }) => ({
        data,
        method: 'POST',
        url: `/visitors/${visitorId}/${action.replace('_', '-')}`,
      }),
    }),
    createVisitor: build.mutation<VisitorDetail, NewVisitor>({
      invalidatesTags: ['Activity', 'Visitor'],
      query: (data) => ({
        data,
        method: 'POST',
        url: 'expectedAt' in data ? '/visitors' : '/visitors/walk-ins',
      }),
    }),
    getOwnVisitors: build.infiniteQuery<
      Page<Visitor>,
      { search?: string },
      string | null
    >(defineList('/visitors/mine')),
    getVisitor: build.query<VisitorDetail, string>({
      providesTags: ['Visitor'],
      query: (visitorId) => ({ url: `/visitors/${visitorId}` }),
    }),
    getVisitorCounts: build.query<VisitorCounts, string>({
      providesTags: ['Visitor'],
      query: (siteId) => ({ params: { siteId }, url: '/visitors/counts' }),
    }),
    getVisitors: build.infiniteQuery<
      Page<Visitor>,
      VisitorFilter,
      string | null
    >(defineList('/visitors')),
  }),
});

export const {
  useApplyVisitorActionMutation,
  useCreateVisitorMutation,
  useGetOwnVisitorsInfiniteQuery,
  useGetVisitorCountsQuery,
  useGetVisitorQuery,
  useGetVisitorsInfiniteQuery,
} = visitorsApi;
