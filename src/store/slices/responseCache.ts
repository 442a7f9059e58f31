import { createSlice, type UnknownAction } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { api } from '@/data/api';
import { isAccessError, toRequestError } from '@/data/errors';

export interface CachedResponse<Data = unknown> {
  data: Data;
  fetchedAt: number;
}

interface CacheEntry extends CachedResponse {
  /** Queries without arguments (sites, contacts) are never evicted. */
  isPinned: boolean;
  jsonLength: number;
}

export interface QueryIdentity {
  endpointName: string;
  originalArgs?: unknown;
}

interface SettledQueryAction extends UnknownAction {
  meta: { arg: QueryIdentity; fulfilledTimeStamp: number };
  payload: unknown;
}

type ResponseCacheState = Record<string, CacheEntry>;

/** The cache is stored as one row, and an Android row holds about 2 MB. */
export const MAX_TOTAL_JSON_LENGTH = 750_000;

function getCacheKey({ endpointName, originalArgs }: QueryIdentity): string {
  return defaultSerializeQueryArgs({
    endpointDefinition: undefined as never,
    endpointName,
    queryArgs: originalArgs,
  });
}

function matchQuery(outcome: 'fulfilled' | 'rejected') {
  return (action: UnknownAction): action is SettledQueryAction =>
    action.type === `${api.reducerPath}/executeQuery/${outcome}`;
}

function isSearch(args: unknown): boolean {
  // A string argument also has a `search` property: its method.
  return (
    typeof args === 'object' &&
    Boolean((args as { search?: string } | null)?.search)
  );
}

function keepFirstPage(data: unknown): unknown {
  const { pages } = data as { pages?: unknown[] };
  return pages ? { pageParams: [null], pages: pages.slice(0, 1) } : data;
}

function evictOldestEntries(state: ResponseCacheState): void {
  const entries = Object.entries(state).sort(
    ([, a], [, b]) =>
      Number(b.isPinned) - Number(a.isPinned) || b.fetchedAt - a.fetchedAt,
  );
  let totalLength = 0;
  for (const [key, { isPinned, jsonLength }] of entries) {
    totalLength += jsonLength;
    if (totalLength > MAX_TOTAL_JSON_LENGTH && !isPinned) {
      Reflect.deleteProperty(state, key);
    }
  }
}

const initialState: ResponseCacheState = {};

/**
 * The last response of each query, for use offline and at start. RTK Query's
 * own cache cannot serve: it drops unsubscribed entries on every invalidation.
 */
export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(matchQuery('fulfilled'), (state, { meta, payload }) => {
      if (isSearch(meta.arg.originalArgs)) {
        return;
      }
      const data = keepFirstPage(payload);
      state[getCacheKey(meta.arg)] = {
        data,
        fetchedAt: meta.fulfilledTimeStamp,
        isPinned: meta.arg.originalArgs === undefined,
        jsonLength: JSON.stringify(data).length,
      };
      evictOldestEntries(state);
    });
    builder.addMatcher(matchQuery('rejected'), (state, { meta, payload }) => {
      if (isAccessError(toRequestError(payload))) {
        Reflect.deleteProperty(state, getCacheKey(meta.arg));
      }
    });
  },
});

export function selectCachedResponse<Data>(
  state: { responseCache: ResponseCacheState },
  query: QueryIdentity,
): CachedResponse<Data> | undefined {
  return state.responseCache[getCacheKey(query)] as
    CachedResponse<Data> | undefined;
}
