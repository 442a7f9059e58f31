import type { ReactElement } from 'react';

import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { ListRow } from '@/components/molecules/ListRow';
import { describeProgress } from '@/data/labels/patrols';
import {
  getProgress,
  getRemainingCheckpoints,
  type LocalRun,
} from '@/data/patrolRuns';
import { joinDetails } from '@/utils/text';

interface ActiveRunCardProps {
  onPress?: () => void;
  run: LocalRun;
}

export function ActiveRunCard({
  onPress,
  run,
}: ActiveRunCardProps): ReactElement {
  const [nextCheckpoint] = getRemainingCheckpoints(run);
  const subtitle = nextCheckpoint
    ? `Next: ${nextCheckpoint.label}`
    : 'All checked in. Ready to finish.';
  const tone = nextCheckpoint ? 'accent' : 'success';
  const label = joinDetails(run.name, subtitle, describeProgress(run));
  const content = (
    <>
      <ListRow
        isFlush
        subtitle={subtitle}
        title={run.name}
        badge={<Badge label={describeProgress(run)} tone={tone} />}
      />
      <ProgressBar
        label={`${run.name} progress`}
        progress={getProgress(run)}
        tone={tone}
      />
    </>
  );
  return onPress ? (
    <Card label={label} onPress={onPress}>
      {content}
    </Card>
  ) : (
    <Card>{content}</Card>
  );
}
