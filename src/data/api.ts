import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { createApi } from '@reduxjs/toolkit/query/react';

import type { ApiClient } from './client';
import { toRequestError, type RequestError } from './errors';
import type { Page } from './types';

export interface ApiRequest {
  data?: unknown;
  /** Sends the request without the access token. */
  isAnonymous?: boolean;
  method?: 'DELETE' | 'GET' | 'PATCH' | 'POST' | 'PUT';
  params?: object;
  url: string;
}

export const CACHE_TAGS = [
  'Account',
  'Activity',
  'Admin',
  'Alert',
  'Contact',
  'Dashboard',
  'Gate',
  'Incident',
  'Muster',
  'Patrol',
  'Shift',
  'Site',
  'Visitor',
] as const;

export type CacheTag = (typeof CACHE_TAGS)[number];

/** The `infiniteQueryOptions` of every cursor-paged list. */
export const CURSOR_PAGING = {
  getNextPageParam: (page: Page<unknown>): string | null => page.nextCursor,
  initialPageParam: null,
};

const sendRequest: BaseQueryFn<ApiRequest, unknown, RequestError> = async (
  { isAnonymous, ...config },
  { extra, signal },
) => {
  const client = extra as ApiClient;
  const http = isAnonymous ? client.anonymous : client.authorized;
  try {
    const { data } = await http.request<unknown>({ ...config, signal });
    return { data };
  } catch (error) {
    return { error: toRequestError(error) };
  }
};

/** Each file in `services/` injects its domain's endpoints. */
export const api = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  // The default defers every refetch until no request at all is in flight.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  tagTypes: CACHE_TAGS,
});
