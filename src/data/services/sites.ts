import { api } from '../api';
import type { Schemas } from '../types';

export type Site = Schemas['Site'];

export const sitesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSites: build.query<{ results: Site[] }, void>({
      providesTags: ['Site'],
      query: () => ({ url: '/sites' }),
    }),
  }),
});
