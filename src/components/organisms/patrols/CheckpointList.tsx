import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Card } from '@/components/atoms/Card';
import { SectionLabel } from '@/components/atoms/SectionLabel';
import { TintedCircle } from '@/components/atoms/TintedCircle';
import { ListRow } from '@/components/molecules/ListRow';
import {
  describeDelay,
  describeEvidence,
  FLAG_LABELS,
} from '@/data/labels/patrols';
import {
  getRemainingCheckpoints,
  type LocalCheckpoint,
  type LocalRun,
} from '@/data/patrolRuns';
import { joinDetails } from '@/utils/text';
import { formatClockTime } from '@/utils/time';

type RowProps = Partial<ComponentProps<typeof ListRow>>;

interface CheckpointListProps {
  locatingIds?: string[];
  run: LocalRun;
}

function getResultProps({
  checkIn,
  queuedCheckIn,
}: LocalCheckpoint): RowProps | undefined {
  if (checkIn) {
    const { at, flagReason } = checkIn;
    const subtitle = joinDetails(
      formatClockTime(at),
      describeEvidence(checkIn),
      describeDelay(checkIn),
    );
    return flagReason
      ? {
          icon: Flag,
          subtitle,
          tone: 'warning',
          badge: <Badge label={FLAG_LABELS[flagReason]} tone="warning" />,
        }
      : { icon: Check, subtitle, tone: 'success' };
  }
  return (
    queuedCheckIn && {
      icon: Check,
      subtitle: joinDetails(
        formatClockTime(queuedCheckIn.at),
        !queuedCheckIn.location && FLAG_LABELS.no_location,
        queuedCheckIn.isTyped && 'Typed',
      ),
      tone: 'success',
      badge: <Badge icon={CloudOff} label="Not sent yet" />,
    }
  );
}

function renderNumber(index: number, tone: Tone): ReactElement {
  return (
    <TintedCircle size={36} tone={tone}>
      <AppText
        isTabular
        maxFontSizeMultiplier={1.3}
        tone={tone}
        variant="label"
      >
        {index + 1}
      </AppText>
    </TintedCircle>
  );
}

/** The run's checkpoints in order, with the next one outlined. */
export function CheckpointList({
  locatingIds = [],
  run,
}: CheckpointListProps): ReactElement {
  const nextCheckpoint =
    run.status === 'in_progress' ? getRemainingCheckpoints(run)[0] : undefined;

  function getRowProps(checkpoint: LocalCheckpoint, index: number): RowProps {
    if (locatingIds.includes(checkpoint.id)) {
      return { icon: LocateFixed, subtitle: 'Finding your location…' };
    }
    const resultProps = getResultProps(checkpoint);
    if (resultProps) {
      return resultProps;
    }
    if (checkpoint === nextCheckpoint) {
      return {
        leading: renderNumber(index, 'accent'),
        badge: <Badge label="Next" tone="accent" />,
      };
    }
    return {
      leading: renderNumber(index, 'neutral'),
      badge: run.status === 'completed' && (
        <Badge icon={X} label="Missed" tone="danger" />
      ),
    };
  }

  return (
    <>
      <SectionLabel count={run.checkpointCount} label="Checkpoints" />
      <View role="list" style={styles.list}>
        {run.checkpoints.map((checkpoint, index) => (
          <View accessible key={checkpoint.id} role="listitem">
            <Card
              isFlush
              style={styles.card}
              tone={checkpoint === nextCheckpoint ? 'accent' : undefined}
            >
              <ListRow
                {...getRowProps(checkpoint, index)}
                title={checkpoint.label}
              />
            </Card>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  list: { gap: spacing.sm },
});
