import type { ReactElement } from 'react';

import { SectionLabel } from '@/components/atoms/SectionLabel';
import { useCurrentRuns } from '@/hooks/patrols/useCurrentRuns';

import { CurrentRunCard } from './CurrentRunCard';

/** Its query also caches the runs and their checkpoints, so that one can start offline. */
export function PatrolSection(): ReactElement {
  const { now, runs } = useCurrentRuns();
  const activeRun = runs
    .filter(({ status }) => status === 'in_progress')
    .at(-1);
  const dueRun = runs.find((run) => run.allowedActions.includes('start'));
  const nextRun =
    dueRun ??
    (activeRun ? undefined : runs.find(({ status }) => status === 'scheduled'));
  return (
    <>
      {activeRun && (
        <>
          <SectionLabel label="Patrol in progress" />
          <CurrentRunCard now={now} run={activeRun} />
        </>
      )}
      {nextRun && (
        <>
          <SectionLabel label={dueRun ? 'Patrol due' : 'Next patrol'} />
          <CurrentRunCard now={now} run={nextRun} />
        </>
      )}
    </>
  );
}
