import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { getProgress } from '@/data/patrolRuns';
import type { PatrolRunSummary } from '@/data/services/patrols';
import { useNow } from '@/hooks/app/useNow';
import { joinDetails } from '@/utils/text';
import { formatRelativeTime } from '@/utils/time';

import { describeRunDetails, RunDetails } from './RunDetails';

interface PatrolProgressRowProps {
  onPress: () => void;
  run: PatrolRunSummary;
}

/** A running patrol, as a supervisor sees it. Place it in a RowGroup or GroupedRow. */
export function PatrolProgressRow({
  onPress,
  run,
}: PatrolProgressRowProps): ReactElement {
  const now = useNow();
  const progress = getProgress(run);
  const percentage = `${Math.round(progress * 100)}%`;
  const lastScan = run.lastCheckInAt
    ? `last scan ${formatRelativeTime(run.lastCheckInAt, now).toLowerCase()}`
    : 'no scans yet';
  const details = {
    flaggedCount: run.flaggedCount,
    text: joinDetails(run.officerName, lastScan),
  };
  return (
    <Touchable
      label={[run.name, describeRunDetails(details), percentage].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <ListRow
        isFlush
        leading={<Avatar name={run.officerName} />}
        subtitle={<RunDetails {...details} />}
        title={run.name}
        badge={
          <AppText isTabular style={styles.percentage} variant="rowTitle">
            {percentage}
          </AppText>
        }
      />
      <ProgressBar
        label={`${run.name} progress`}
        progress={progress}
        tone={run.flaggedCount > 0 ? 'warning' : 'accent'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  percentage: { paddingLeft: spacing.xs },
  row: { gap: spacing.sm + 2, paddingVertical: spacing.md + 2 },
});
