import { useMemo } from 'react';

import type { ListState } from '@/components/templates/ListScreen';
import { api } from '@/data/api';
import { buildLocalRun, getNewerRun, type LocalRun } from '@/data/patrolRuns';
import { useGetPatrolRunQuery, type PatrolRun } from '@/data/services/patrols';
import { useNow } from '@/hooks/app/useNow';
import { useAppDispatch, useAppSelector } from '@/hooks/app/useStore';
import { useCachedQuery } from '@/hooks/data/useCachedQuery';
import { useServerEvent } from '@/hooks/data/useServerEvent';
import { selectQueuedItems } from '@/store/slices/outbox';
import { selectStoredRuns } from '@/store/slices/patrolRuns';
import { selectCachedResponse } from '@/store/slices/responseCache';

import { WINDOW_CHECK_INTERVAL_MS } from './useCurrentRuns';

interface RunRecord {
  now: number;
  run: LocalRun | undefined;
  state: ListState;
}

/** The newest copy of the run that this phone has, kept up to date by events. */
export function useRun(runId: string): RunRecord {
  const dispatch = useAppDispatch();
  const { data: fetchedRun, state } = useCachedQuery(
    useGetPatrolRunQuery(runId),
  );
  const listedRun = useAppSelector((rootState) =>
    selectCachedResponse<{ results: PatrolRun[] }>(rootState, {
      endpointName: 'getCurrentPatrolRuns',
    })?.data.results.find(({ id }) => id === runId),
  );
  const storedRun = useAppSelector((rootState) =>
    selectStoredRuns(rootState).find(({ id }) => id === runId),
  );
  const items = useAppSelector(selectQueuedItems);
  const now = useNow(WINDOW_CHECK_INTERVAL_MS);

  const run = useMemo(() => {
    const copies = [fetchedRun, listedRun, storedRun].filter(
      (copy) => copy !== undefined,
    );
    return copies.length === 0
      ? undefined
      : buildLocalRun(copies.reduce(getNewerRun), items, now);
  }, [fetchedRun, items, listedRun, now, storedRun]);

  useServerEvent((event) => {
    const isOutdated =
      event.type === 'patrol:progress' &&
      event.run.id === runId &&
      event.run.version > (run?.version ?? 0);
    // The response to this phone's own action carries the run.
    if (isOutdated && !run?.unsentCount) {
      dispatch(api.util.invalidateTags([{ id: runId, type: 'Patrol' }]));
    }
  });

  return { now, run: state.isForbidden ? undefined : run, state };
}
