import { useEffect, useEffectEvent, useState } from 'react';

import {
  mustersApi,
  ROLL_TAG,
  useGetRollInfiniteQuery,
  type RollEntry,
  type RollFilter,
} from '@/data/services/musters';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';
import { selectConnectionStatus } from '@/store/slices/connection';

const REFETCH_DELAY_MS = 1_000;

function matchesSearch({ name }: RollEntry, search: string): boolean {
  const words = search.toLowerCase().split(/\s+/);
  return words.every((word) => name.toLowerCase().includes(word));
}

/**
 * One list of the roll. As the muster's `version` rises, it refetches at most once a
 * second. Offline, the search applies to the cached entries.
 */
export function useRoll(
  filter: RollFilter,
  version: number,
): PagedQuery<RollEntry> {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectConnectionStatus) === 'offline';
  const [fetchedVersion, setFetchedVersion] = useState(version);
  const isOutdated = fetchedVersion < version;
  const refetchRoll = useEffectEvent(() => {
    setFetchedVersion(version);
    dispatch(mustersApi.util.invalidateTags([ROLL_TAG]));
  });
  useEffect(() => {
    const timer = isOutdated
      ? setTimeout(() => refetchRoll(), REFETCH_DELAY_MS)
      : undefined;
    return () => clearTimeout(timer);
  }, [fetchedVersion, isOutdated]);
  const { items, state } = usePagedQuery(
    useGetRollInfiniteQuery(isOffline ? { ...filter, search: '' } : filter),
  );
  return {
    items: isOffline
      ? items.filter((entry) => matchesSearch(entry, filter.search))
      : items,
    state,
  };
}
