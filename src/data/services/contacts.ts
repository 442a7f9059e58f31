import { api } from '../api';
import type { Schemas } from '../types';

export type EmergencyContact = Schemas['EmergencyContact'];

export const contactsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getContacts: build.query<{ results: EmergencyContact[] }, void>({
      providesTags: ['Contact'],
      query: () => ({ url: '/contacts' }),
    }),
  }),
});

export const { useGetContactsQuery } = contactsApi;
