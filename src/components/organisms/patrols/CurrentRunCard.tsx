import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { formatRunTime } from '@/data/labels/patrols';
import type { LocalRun } from '@/data/patrolRuns';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatCount, joinDetails } from '@/utils/text';
import { formatClockTime } from '@/utils/time';

import { ActiveRunCard } from './ActiveRunCard';
import { StartRunButton } from './StartRunButton';

interface CurrentRunCardProps {
  now: number;
  run: LocalRun;
}

/** The user's own run, when it is running or still to be started. */
export function CurrentRunCard({
  now,
  run,
}: CurrentRunCardProps): ReactElement {
  const navigation = useAppNavigation();
  const openRun = (): void =>
    navigation.navigate('PatrolRun', { runId: run.id });
  if (run.status === 'in_progress') {
    return <ActiveRunCard onPress={openRun} run={run} />;
  }
  const isDue = run.allowedActions.includes('start');
  return (
    <Card tone={isDue ? 'accent' : undefined}>
      <ListRow
        icon={Route}
        isFlush
        onPress={openRun}
        subtitle={joinDetails(
          isDue
            ? `Start by ${formatClockTime(run.windowEndsAt)}`
            : formatRunTime(run.scheduledAt, now),
          formatCount(run.checkpointCount, 'checkpoint'),
        )}
        title={run.name}
      />
      {isDue && <StartRunButton onStarted={openRun} run={run} />}
    </Card>
  );
}
