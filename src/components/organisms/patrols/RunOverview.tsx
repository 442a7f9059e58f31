import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { IconButton } from '@/components/atoms/IconButton';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Banner } from '@/components/molecules/Banner';
import { ListRow } from '@/components/molecules/ListRow';
import { StatRow, type Stat } from '@/components/molecules/StatRow';
import { DuressWarning } from '@/components/organisms/alerts/DuressWarning';
import { describeProgress, formatRunTime } from '@/data/labels/patrols';
import { getProgress, type LocalRun } from '@/data/patrolRuns';
import { useUser } from '@/hooks/account/useUser';
import { useDialler } from '@/hooks/app/useDialler';
import { useAppSelector } from '@/hooks/app/useStore';
import { selectActiveAlerts } from '@/store/slices/liveAlerts';
import { joinDetails } from '@/utils/text';
import { formatClockTime, formatDuration, getElapsedMs } from '@/utils/time';

import { getRunAppearance } from './appearance';

interface RunOverviewProps {
  now: number;
  run: LocalRun;
}

function getStats(run: LocalRun, startedAt: string): Stat[] {
  return [
    { label: 'checked in', value: describeProgress(run) },
    run.endedAt
      ? {
          label: `${formatClockTime(startedAt)} to ${formatClockTime(run.endedAt)}`,
          value: formatDuration(getElapsedMs(startedAt, run.endedAt)),
        }
      : { label: 'started', value: formatClockTime(startedAt) },
    {
      label: run.unsentCount > 0 ? 'flagged so far' : 'flagged',
      value: String(run.flaggedCount),
    },
  ];
}

function StatusBanner({ run }: { run: LocalRun }): ReactElement | null {
  const windowEnd = formatClockTime(run.windowEndsAt);
  if (run.isSuperseded && !run.startedAt) {
    const message =
      'The schedule has changed, so this patrol no longer applies.';
    return <Banner icon={CalendarX} message={message} />;
  }
  if (run.status === 'scheduled') {
    const message = `Can start between ${formatClockTime(run.opensAt)} and ${windowEnd}.`;
    return <Banner icon={Clock} message={message} tone="accent" />;
  }
  if (run.status === 'missed') {
    const message = `Not started by ${windowEnd}.`;
    return <Banner icon={CircleX} message={message} tone="danger" />;
  }
  if (run.status === 'completed' && !run.endedAt) {
    const message = 'Never finished, so it was closed after 12 hours.';
    return <Banner icon={Clock} message={message} />;
  }
  if (run.finishNote) {
    return (
      <Banner
        icon={MessageSquareText}
        message={run.finishNote}
        title="Reason for missed checkpoints"
      />
    );
  }
  return null;
}

function OfficerRow({ run }: { run: LocalRun }): ReactElement {
  const dialNumber = useDialler();
  // A duress alert can arrive after the run, with its phone number, was fetched.
  const isUnderDuress = useAppSelector(selectActiveAlerts).some(
    (alert) => alert.type === 'duress' && alert.raisedBy === run.officerId,
  );
  return (
    <>
      <ListRow
        isFlush
        leading={<Avatar name={run.officerName} />}
        title={run.officerName}
        trailing={
          run.officerPhone !== '' &&
          !isUnderDuress && (
            <IconButton
              color="accent"
              icon={Phone}
              label={`Call ${run.officerName}`}
              onPress={() => dialNumber(run.officerPhone)}
            />
          )
        }
      />
      {isUnderDuress && <DuressWarning />}
    </>
  );
}

export function RunOverview({ now, run }: RunOverviewProps): ReactElement {
  const user = useUser();
  return (
    <>
      <Card>
        <ListRow
          isFlush
          subtitle={joinDetails(
            run.siteName,
            formatRunTime(run.scheduledAt, now),
          )}
          title={run.name}
          titleVariant="header"
        />
        {run.startedAt && (
          <ProgressBar
            label={`${run.name} progress`}
            progress={getProgress(run)}
            tone={getRunAppearance(run).tone}
          />
        )}
        <StatusBanner run={run} />
        {run.officerId !== user.id && <OfficerRow run={run} />}
      </Card>
      {run.startedAt && <StatRow stats={getStats(run, run.startedAt)} />}
    </>
  );
}
