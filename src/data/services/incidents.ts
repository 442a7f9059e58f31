import { api, CURSOR_PAGING, type ApiRequest } from '../api';
import type { operations } from '../generated/schema';
import type { Page, Schemas } from '../types';

export type Incident = Schemas['Incident'];
export type IncidentCategory = Schemas['IncidentCategory'];
export type IncidentDetail = Schemas['IncidentDetail'];
export type IncidentReport = Schemas['FileIncidentRequest'];
export type IncidentSeverity = Schemas['IncidentSeverity'];
export type IncidentStatus = Schemas['IncidentStatus'];
export type NewWitness = Schemas['AddWitnessRequest'];
export type Witness = Schemas['Witness'];

export type IncidentFilter = Omit<
  NonNullable<operations['incidents_list']['parameters']['query']>,
  'cursor' | 'limit'
>;
export type IncidentScope = NonNullable<IncidentFilter['scope']>;

/** A request to `/incidents/:id/<path>`. */
export type IncidentChange =
  | { data: NewWitness; path: 'witnesses' }
  | { data: Schemas['AddNoteRequest']; path: 'notes' }
  | { data: Schemas['AssignIncidentRequest']; path: 'assign' }
  | {
      path:
        'close' | 'escalate' | 'investigate' | `witnesses/${string}/confirm`;
    };

/** The server enforces the same limits. */
export const INCIDENT_LIMITS = {
  descriptionLength: 4000,
  mediaCount: 10,
  noteLength: 2000,
  witnessCount: 20,
  witnessTextLength: 120,
};

const incidentsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changeIncident: build.mutation<
      IncidentDetail,
      IncidentChange & { incidentId: string }
    >({
      // A refusal also invalidates, because it means that the phone's copy is outdated.
      invalidatesTags: (_, error) =>
        error?.status === null ? [] : ['Incident'],
      async onQueryStarted({ incidentId }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            incidentsApi.util.updateQueryData(
              'getIncident',
              incidentId,
              () => result.data,
            ),
          );
        }
      },
      query: ({ incidentId, path, ...body }): ApiRequest => ({
        ...body,
        method: 'POST',
        url: `/incidents/${incidentId}/${path}`,
      }),
    }),
    getIncident: build.query<IncidentDetail, string>({
      providesTags: ['Incident'],
      query: (incidentId) => ({ url: `/incidents/${incidentId}` }),
    }),
    getIncidentAssignees: build.query<
      { results: Schemas['IncidentAssignee'][] },
      { incidentId: string; search: string }
    >({
      query: ({ incidentId, search }) => ({
        params: { search },
        url: `/incidents/${incidentId}/assignees`,
      }),
    }),
    getIncidents: build.infiniteQuery<
      Page<Incident>,
      IncidentFilter,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Incident'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/incidents',
      }),
    }),
  }),
});

export const {
  useChangeIncidentMutation,
  useGetIncidentAssigneesQuery,
  useGetIncidentQuery,
  useGetIncidentsInfiniteQuery,
} = incidentsApi;
