import { api, CURSOR_PAGING } from '../api';
import type { Page, Schemas } from '../types';

export type Dashboard = Schemas['Dashboard'];
export type OfficerPosition = Schemas['OfficerPosition'];
export type OpenShift = Schemas['OpenShift'];

export interface DashboardFilter {
  siteId?: string;
}

export interface OpenShiftFilter extends DashboardFilter {
  isDisconnected?: boolean;
  search?: string;
}

export const dashboardApi = api.injectEndpoints({
  endpoints: (build) => ({
    endForgottenShift: build.mutation<void, string>({
      invalidatesTags: ['Dashboard', 'Shift'],
      query: (shiftId) => ({ method: 'POST', url: `/shifts/${shiftId}/end` }),
    }),
    getDashboard: build.query<Dashboard, DashboardFilter>({
      providesTags: [
        'Dashboard',
        { id: 'LIST', type: 'Alert' },
        'Incident',
        'Patrol',
      ],
      query: (params) => ({ params, url: '/dashboard' }),
    }),
    getOpenShifts: build.infiniteQuery<
      Page<OpenShift>,
      OpenShiftFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      // A duress alert withholds its raiser's phone number.
      providesTags: ['Dashboard', { id: 'LIST', type: 'Alert' }],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/dashboard/shifts',
      }),
    }),
  }),
});

export const {
  useEndForgottenShiftMutation,
  useGetDashboardQuery,
  useGetOpenShiftsInfiniteQuery,
} = dashboardApi;
