import { api } from '../api';
import type { Schemas } from '../types';

export type CurrentShift = Schemas['CurrentShift'];
export type Shift = Schemas['Shift'];

export const shiftsApi = api.injectEndpoints({
  endpoints: (build) => ({
    endShift: build.mutation<CurrentShift, void>({
      invalidatesTags: ['Activity', 'Shift'],
      query: () => ({ method: 'POST', url: '/shifts/current/end' }),
    }),
    getCurrentShift: build.query<CurrentShift, void>({
      providesTags: ['Shift'],
      query: () => ({ url: '/shifts/current' }),
    }),
    sendLocationPing: build.mutation<void, Schemas['PositionRequest']>({
      // A 409 means that the shift or its sharing has ended on the server.
      invalidatesTags: (_, error) => (error?.status === 409 ? ['Shift'] : []),
      query: (data) => ({ data, method: 'POST', url: '/location-pings' }),
    }),
    setLocationSharing: build.mutation<CurrentShift, boolean>({
      // Not after a failure: each refetch repeats an unsent opt-out.
      invalidatesTags: (result) => (result ? ['Shift'] : []),
      query: (shareLocation) => ({
        data: { shareLocation },
        method: 'PATCH',
        url: '/shifts/current',
      }),
    }),
    startShift: build.mutation<CurrentShift, string>({
      invalidatesTags: ['Account', 'Activity', 'Shift'],
      query: (siteId) => ({ data: { siteId }, method: 'POST', url: '/shifts' }),
    }),
  }),
});
