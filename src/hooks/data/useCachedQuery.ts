import { useState } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { isAccessError, toRequestError } from '@/data/errors';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectConnectionStatus } from '@/store/slices/connection';
import { selectCachedResponse } from '@/store/slices/responseCache';

/** The part of an RTK Query hook's result that the cache needs. */
export interface QueryResult<Data> {
  currentData?: Data;
  endpointName?: string;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isUninitialized: boolean;
  originalArgs?: unknown;
  refetch(): PromiseLike<unknown>;
}

export interface CachedQuery<Data> {
  data: Data | undefined;
  /** Spread it into ListScreen, or pass it to QueryFallback. */
  state: ListState;
}

/** Backs `query` with the persisted response, and derives the screen's state. */
export function useCachedQuery<Data>(
  query: QueryResult<Data>,
): CachedQuery<Data> {
  const { endpointName, originalArgs } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const cached = useAppSelector((state) =>
    endpointName === undefined || query.currentData !== undefined
      ? undefined
      : selectCachedResponse<Data>(state, { endpointName, originalArgs }),
  );
  const error = query.error ? toRequestError(query.error) : null;
  const isForbidden = error !== null && isAccessError(error);
  const data = isForbidden ? undefined : (query.currentData ?? cached?.data);
  const isStale = data !== undefined && (isOffline || error !== null);

  async function refresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    data,
    state: {
      errorMessage: error?.message,
      isForbidden,
      isLoading: data === undefined && (error === null || isRefreshing),
      isOffline,
      isRefreshing,
      onRefresh: () => {
        if (!query.isUninitialized) {
          void refresh();
        }
      },
      staleSince: isStale
        ? (query.fulfilledTimeStamp ?? cached?.fetchedAt)
        : undefined,
    },
  };
}
