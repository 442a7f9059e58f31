import type { ListState } from '@/components/templates/ListScreen';
import type { LocalRun } from '@/data/patrolRuns';
import {
  useGetPatrolRunsInfiniteQuery,
  type PatrolRunSummary,
} from '@/data/services/patrols';
import { usePagedQuery } from '@/hooks/data/usePagedQuery';
import { isSameDay } from '@/utils/time';

import { useCurrentRuns } from './useCurrentRuns';

export type PatrolListItem = { key: string } & (
  | { isFirst: boolean; isLast: boolean; run: PatrolRunSummary; type: 'row' }
  | { label: string; type: 'section' }
  | { run: LocalRun; type: 'card' }
);

interface PatrolList {
  items: PatrolListItem[];
  now: number;
  state: ListState;
}

function buildSection(
  label: string,
  items: PatrolListItem[],
): PatrolListItem[] {
  return items.length > 0
    ? [{ key: label, label, type: 'section' }, ...items]
    : [];
}

function buildCards(runs: LocalRun[]): PatrolListItem[] {
  return runs.map((run) => ({ key: run.id, run, type: 'card' }));
}

function buildRows(runs: PatrolRunSummary[]): PatrolListItem[] {
  return runs.map((run, index) => ({
    isFirst: index === 0,
    isLast: index === runs.length - 1,
    key: run.id,
    run,
    type: 'row',
  }));
}

/** An officer's runs: those to act on now, today's, tomorrow's, then earlier results. */
export function usePatrolList(): PatrolList {
  const { now, runs: currentRuns, state: currentState } = useCurrentRuns();
  const { items: recentRuns, state: recentState } = usePagedQuery(
    useGetPatrolRunsInfiniteQuery({ view: 'recent' }),
  );
  const getTime = (run: PatrolRunSummary): number =>
    Date.parse(run.scheduledAt);
  const otherRuns = [
    ...currentRuns.filter((run) => run.allowedActions.length === 0),
    ...recentRuns.filter(({ id }) => !currentRuns.some((run) => run.id === id)),
  ].sort((a, b) => getTime(a) - getTime(b));
  const todayRuns = otherRuns.filter((run) => isSameDay(run.scheduledAt, now));
  const otherDayRuns = otherRuns.filter((run) => !todayRuns.includes(run));

  return {
    items: [
      ...buildSection(
        'In progress',
        buildCards(currentRuns.filter((run) => run.status === 'in_progress')),
      ),
      ...buildSection(
        'Due now',
        buildCards(
          currentRuns.filter((run) => run.allowedActions.includes('start')),
        ),
      ),
      ...buildSection('Today', buildRows(todayRuns)),
      ...buildSection(
        'Coming up',
        buildRows(otherDayRuns.filter((run) => getTime(run) > now)),
      ),
      ...buildSection(
        'Recent',
        buildRows(otherDayRuns.filter((run) => getTime(run) < now).reverse()),
      ),
    ],
    now,
    state: {
      ...recentState,
      ...currentState,
      errorMessage: currentState.errorMessage ?? recentState.errorMessage,
      isLoading: currentState.isLoading === true || recentState.isLoading,
      onRefresh() {
        currentState.onRefresh();
        recentState.onRefresh();
      },
    },
  };
}
