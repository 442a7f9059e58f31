import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { buildLocalRun, getNewerRun, type LocalRun } from '@/data/patrolRuns';
import { useGetCurrentPatrolRunsQuery } from '@/data/services/patrols';
import { useNow } from '@/hooks/app/useNow';
import { useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { selectQueuedItems } from '@/store/slices/outbox';
import { selectStoredRuns } from '@/store/slices/patrolRuns';

export const WINDOW_CHECK_INTERVAL_MS = 10_000;

interface CurrentRuns {
  now: number;
  /** Earliest first. */
  runs: LocalRun[];
  state: ListState;
}

/** The user's scheduled and running patrols, and any with unsent actions. */
export function useCurrentRuns(): CurrentRuns {
  const { data, state } = useCachedQuery(useGetCurrentPatrolRunsQuery());
  const storedRuns = useAppSelector(selectStoredRuns);
  const items = useAppSelector(selectQueuedItems);
  const now = useNow(WINDOW_CHECK_INTERVAL_MS);
  const runs = useMemo(() => {
    const listedRuns = (data?.results ?? []).map((run) =>
      getNewerRun(
        run,
        storedRuns.find(({ id }) => id === run.id),
      ),
    );
    // The server omits a run that it has marked missed, until the start arrives.
    const unlistedRuns = storedRuns.filter(
      (run) =>
        !listedRuns.some(({ id }) => id === run.id) &&
        items.some(({ groupId }) => groupId === run.id),
    );
    return [...unlistedRuns, ...listedRuns]
      .map((run) => buildLocalRun(run, items, now))
      .sort((a, b) => Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt));
  }, [data, items, now, storedRuns]);
  return { now, runs, state };
}
