import { api, CURSOR_PAGING } from '../api';
import type { Page, Schemas } from '../types';

export type CheckIn = Schemas['CheckIn'];
export type CheckInRequest = Schemas['CreateCheckInRequest'];
export type FinishRequest = Schemas['FinishPatrolRequest'];
export type PatrolRun = Schemas['PatrolRun'];
export type PatrolRunSummary = Schemas['PatrolRunSummary'];
export type PatrolStatus = Schemas['PatrolStatus'];
export type PatrolView =
  'active' | 'flagged' | 'missed' | 'recent' | 'upcoming';
export type RunCheckpoint = Schemas['RunCheckpoint'];
export type StartRequest = Schemas['PatrolTimeRequest'];

export interface PatrolFilter {
  siteId?: string;
  view: PatrolView;
}

/** The kinds of a run's outbox items. Their `groupId` is the run's id. */
export const PATROL_ITEM_KINDS = {
  checkIn: 'patrol.checkIn',
  finish: 'patrol.finish',
  start: 'patrol.start',
};

const patrolsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCurrentPatrolRuns: build.query<{ results: PatrolRun[] }, void>({
      providesTags: ['Patrol'],
      query: () => ({ url: '/patrol-runs/current' }),
    }),
    getPatrolRun: build.query<PatrolRun, string>({
      providesTags: (_, __, id) => [{ id, type: 'Patrol' }],
      query: (runId) => ({ url: `/patrol-runs/${runId}` }),
    }),
    getPatrolRuns: build.infiniteQuery<
      Page<PatrolRunSummary>,
      PatrolFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Patrol'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/patrol-runs',
      }),
    }),
  }),
});

export const {
  useGetCurrentPatrolRunsQuery,
  useGetPatrolRunQuery,
  useGetPatrolRunsInfiniteQuery,
} = patrolsApi;
