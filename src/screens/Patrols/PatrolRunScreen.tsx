import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { QueryFallback } from '@/components/molecules/QueryFallback';
import { getRunAppearance } from '@/components/organisms/patrols/appearance';
import { CheckpointList } from '@/components/organisms/patrols/CheckpointList';
import { RunBanners } from '@/components/organisms/patrols/RunBanners';
import { RunOverview } from '@/components/organisms/patrols/RunOverview';
import { StartRunButton } from '@/components/organisms/patrols/StartRunButton';
import { Screen } from '@/components/templates/Screen';
import { useRun } from '@/hooks/patrols/useRun';
import type { ScreenProps } from '@/navigation/types';

import { RunScanner } from './RunScanner';

export function PatrolRunScreen({
  route,
}: ScreenProps<'PatrolRun'>): ReactElement {
  const { now, run, state } = useRun(route.params.runId);
  if (run?.allowedActions.includes('check_in')) {
    return <RunScanner key={run.id} run={run} state={state} />;
  }
  // Before the window opens, the button is shown disabled.
  const hasStartButton =
    run?.status === 'scheduled' &&
    run.serverRun.allowedActions.includes('start');
  const hasBadge = run && (!run.isSuperseded || run.startedAt !== null);
  return (
    <Screen
      actions={hasStartButton && <StartRunButton run={run} />}
      headerRight={hasBadge && <Badge {...getRunAppearance(run)} />}
      isRefreshing={state.isRefreshing}
      onRefresh={state.onRefresh}
      title="Patrol"
    >
      {run ? (
        <>
          <RunBanners run={run} state={state} />
          <RunOverview now={now} run={run} />
          <CheckpointList run={run} />
        </>
      ) : (
        <QueryFallback state={state} />
      )}
    </Screen>
  );
}
