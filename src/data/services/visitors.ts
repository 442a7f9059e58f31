import { api, CURSOR_PAGING, type ApiRequest } from '../api';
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

export const visitorsApi = api.injectEndpoints({
  endpoints: (build) => ({
    applyVisitorAction: build.mutation<VisitorDetail, VisitorActionRequest>({
      // A refusal also refetches, which shows what the other officer did.
      invalidatesTags: ['Activity', 'Visitor'],
      query: ({ action, data, visitorId }): ApiRequest => ({
        data,
        method: 'POST',
        url: `/visitors/${visitorId}/${action.replace('_', '-')}`,
      }),
    }),
    getOwnVisitors: build.infiniteQuery<
      Page<Visitor>,
      { search?: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Visitor'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/visitors/mine',
      }),
    }),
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
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Visitor'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/visitors',
      }),
    }),
    registerWalkIn: build.mutation<
      VisitorDetail,
      Schemas['RegisterWalkInRequest']
    >({
      invalidatesTags: ['Activity', 'Visitor'],
      query: (data) => ({ data, method: 'POST', url: '/visitors/walk-ins' }),
    }),
    requestVisit: build.mutation<VisitorDetail, Schemas['RequestVisitRequest']>(
      {
        invalidatesTags: ['Activity', 'Visitor'],
        query: (data) => ({ data, method: 'POST', url: '/visitors' }),
      },
    ),
  }),
});

export const {
  useApplyVisitorActionMutation,
  useGetOwnVisitorsInfiniteQuery,
  useGetVisitorCountsQuery,
  useGetVisitorQuery,
  useGetVisitorsInfiniteQuery,
  useRegisterWalkInMutation,
  useRequestVisitMutation,
} = visitorsApi;
