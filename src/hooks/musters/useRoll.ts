import { useEffect, useEffectEvent, useState } from 'react';

import {
  mustersApi,
  ROLL_TAG,
  useGetRollInfiniteQuery,
  type RollEntry,
  type RollFilter,
} from '@/data/services/musters';
import { useAppDispatch } from '@/hooks/app/useStore';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';

const REFETCH_DELAY_MS = 1_000;

/** One list of the roll. As the muster's `version` rises, it refetches at most once a second. */
export function useRoll(
  filter: RollFilter,
  version: number,
): PagedQuery<RollEntry> {
  const dispatch = useAppDispatch();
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
  return usePagedQuery(useGetRollInfiniteQuery(filter));
}
