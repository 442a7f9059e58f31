import { api, CURSOR_PAGING } from '../api';
import type { Page, Schemas } from '../types';
import type { Role } from './accounts';

export type GateDirection = Schemas['GateDirection'];
export type GateEvent = Schemas['GateEvent'];
export type GateEventBody = Required<Schemas['RecordGateEventRequest']>;
export type Vehicle = Schemas['Vehicle'];

type OnSitePage = Schemas['PaginatedOnSiteVehicleList'];

export const GATE_EVENT_KIND = 'gate.record';
export const GATE_ROLES: Role[] = ['officer', 'supervisor'];
export const MAX_NOTE_LENGTH = 500;
export const MAX_OCR_TEXT_LENGTH = 2000;

export const gateApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOnSiteVehicles: build.infiniteQuery<OnSitePage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Gate'],
      query: ({ pageParam }) => ({
        params: { cursor: pageParam },
        url: '/vehicles/on-site',
      }),
    }),
    getVehicleHistory: build.infiniteQuery<
      Page<GateEvent>,
      string,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Gate'],
      query: ({ pageParam, queryArg }) => ({
        params: { cursor: pageParam, plate: queryArg },
        url: '/gate-events',
      }),
    }),
    getVehicles: build.infiniteQuery<
      Page<Vehicle>,
      { search: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      providesTags: ['Gate'],
      query: ({ pageParam, queryArg }) => ({
        params: { ...queryArg, cursor: pageParam },
        url: '/vehicles',
      }),
    }),
  }),
});
