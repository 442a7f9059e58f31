import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/assets/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  progress,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const fraction = Math.min(Math.max(progress, 0), 1);
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round(fraction * 100)}
      role="progressbar"
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor: tones[tone].color, flex: fraction },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round },
  track: { borderRadius: radii.round, flexDirection: 'row', height: 8 },
});
