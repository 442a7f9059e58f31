import { api, CURSOR_PAGING, type ApiRequest } from '../api';
import type { Page, Schemas } from '../types';

export type Alert = Schemas['Alert'];
export type AlertDetail = Schemas['AlertDetail'];
export type AlertType = Schemas['AlertType'];
export type Emergency = Schemas['Emergency'];
export type LiveAlert = Schemas['LiveAlert'];
export type Responder = Schemas['Responder'];

export interface AlertFilter {
  siteId?: string;
  state: 'active' | 'closed';
}

export type ResponderAction = { alertId: string } & (
  | { action: 'acknowledge' | 'request-escalation' }
  | { action: 'escalate'; data: Schemas['EscalateAlertRequest'] }
  | { action: 'resolve'; data: Schemas['ResolveAlertRequest'] }
);

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getAlert: build.query<AlertDetail, string>({
      providesTags: (_, __, id) => [{ id, type: 'Alert' }],
      query: (alertId) => ({ url: `/alerts/${alertId}` }),
    }),
    getAlerts: build.infiniteQuery<Page<Alert>, AlertFilter, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: [{ id: 'LIST', type: 'Alert' }],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/alerts',
      }),
    }),
    respondToAlert: build.mutation<AlertDetail, ResponderAction>({
      invalidatesTags: (_, __, { alertId }) => getAlertTags(alertId),
      query: ({ action, alertId, ...body }): ApiRequest => ({
        ...body,
        method: 'POST',
        url: `/alerts/${alertId}/${action}`,
      }),
    }),
  }),
});

/** The cache tags that a change to one alert outdates. */
export function getAlertTags(alertId: string): { id: string; type: 'Alert' }[] {
  return [
    { id: alertId, type: 'Alert' },
    { id: 'LIST', type: 'Alert' },
  ];
}

export const {
  useGetAlertQuery,
  useGetAlertsInfiniteQuery,
  useRespondToAlertMutation,
} = alertsApi;
