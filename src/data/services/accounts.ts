import { api } from '../api';
import type { Schemas } from '../types';

export type Me = Schemas['Me'];
export type Organisation = Schemas['Organisation'];
export type Role = Schemas['Role'];

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    changePassword: build.mutation<Me, Schemas['ChangePasswordRequest']>({
      query: (data) => ({ data, method: 'POST', url: '/auth/change-password' }),
    }),
    getMe: build.query<Me, void>({
      providesTags: ['Account'],
      query: () => ({ url: '/me' }),
    }),
    getOrganisations: build.query<
      { results: Organisation[] },
      { search: string }
    >({
      query: (params) => ({ isAnonymous: true, params, url: '/organisations' }),
    }),
    setCurrentSite: build.mutation<Me, string>({
      invalidatesTags: ['Account'],
      query: (currentSiteId) => ({
        data: { currentSiteId },
        method: 'PATCH',
        url: '/me',
      }),
    }),
  }),
});

export const {
  useChangePasswordMutation,
  useGetOrganisationsQuery,
  useSetCurrentSiteMutation,
} = accountsApi;
