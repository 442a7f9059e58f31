import { useState } from 'react';

import { api, CACHE_TAGS } from '@/data/api';
import { useRuntime } from '@/hooks/app/useRuntime';
import { useAppDispatch } from '@/hooks/app/useStore';

/** Refetches the live state and every query in use. */
export function useRefreshAll(): {
  isRefreshing: boolean;
  onRefresh: () => void;
} {
  const { connection } = useRuntime();
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshAll(): Promise<void> {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags([...CACHE_TAGS]));
    connection.synchroniseState();
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setIsRefreshing(false);
  }

  return { isRefreshing, onRefresh: () => void refreshAll() };
}
