import { api } from '../api';
import type { Schemas } from '../types';

export type ActivityEntry = Schemas['ActivityEntry'];

export const { useGetActivityQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getActivity: build.query<{ results: ActivityEntry[] }, void>({
      providesTags: ['Activity'],
      query: () => ({ url: '/activity' }),
    }),
  }),
});
