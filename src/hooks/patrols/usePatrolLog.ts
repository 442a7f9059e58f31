import { useState } from 'react';

import { getNewerRun } from '@/data/patrolRuns';
import {
  useGetPatrolRunsInfiniteQuery,
  type PatrolFilter,
  type PatrolRunSummary,
} from '@/data/services/patrols';
import { usePagedQuery, type PagedQuery } from '@/hooks/data/usePagedQuery';
import { useServerEvent } from '@/hooks/data/useServerEvent';

/** The organisation's runs, with the progress that has arrived since they were fetched. */
export function usePatrolLog(
  filter: PatrolFilter,
): PagedQuery<PatrolRunSummary> {
  const { items, state } = usePagedQuery(useGetPatrolRunsInfiniteQuery(filter));
  const [liveRuns, setLiveRuns] = useState<
    Partial<Record<string, PatrolRunSummary>>
  >({});
  useServerEvent((event) => {
    if (event.type === 'patrol:progress') {
      const { run } = event;
      setLiveRuns((runs) => ({
        ...runs,
        [run.id]: getNewerRun(run, runs[run.id]),
      }));
    }
  });
  return {
    items: items.map((run) => getNewerRun(run, liveRuns[run.id])),
    state,
  };
}
