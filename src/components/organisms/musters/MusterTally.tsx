import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import type { MusterCounts } from '@/hooks/musters/useMusterCounts';

interface FigureProps {
  count: number;
  label: string;
  tone: Tone;
}

function Figure({ count, label, tone }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${count} ${label}`} style={styles.figure}>
      <AppText isTabular tone={tone} variant="display">
        {count.toLocaleString('en-GB')}
      </AppText>
      <AppText color="textSecondary" variant="label">
        {label}
      </AppText>
    </View>
  );
}

/** The missing and present counts, large enough to read outdoors. Place it in a Card. */
export function MusterTally({
  counts: { missingCount, presentCount },
}: {
  counts: MusterCounts;
}): ReactElement {
  return (
    <>
      <View style={styles.figures}>
        <Figure
          count={missingCount}
          label="missing"
          tone={missingCount > 0 ? 'danger' : 'neutral'}
        />
        <Figure count={presentCount} label="present" tone="success" />
      </View>
      <ProgressBar
        label="People present"
        progress={presentCount / Math.max(1, presentCount + missingCount)}
        tone="success"
      />
    </>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.sm },
  figures: {
    columnGap: spacing.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
