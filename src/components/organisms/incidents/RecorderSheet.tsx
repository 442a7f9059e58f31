import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Badge } from '@/components/atoms/Badge';
import { Button } from '@/components/atoms/Button';
import { BottomSheet } from '@/components/organisms/BottomSheet';
import {
  LEVEL_HISTORY_LENGTH,
  type AudioRecording,
} from '@/hooks/incidents/useAudioRecording';
import { MEDIA_LIMITS } from '@/utils/media';
import { formatTimer } from '@/utils/time';

const METER_HEIGHT = 64;
const BAR_WIDTH = 4;

function LevelMeter({ levels }: { levels: number[] }): ReactElement {
  const { colors } = useTheme();
  const emptyCount = LEVEL_HISTORY_LENGTH - levels.length;
  return (
    <View
      accessible
      aria-label="Sound level"
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={Math.round((levels.at(-1) ?? 0) * 100)}
      role="meter"
      style={styles.meter}
    >
      {Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, index) => {
        const level = levels[index - emptyCount];
        const backgroundColor =
          level === undefined ? colors.border : colors.accent;
        const height = Math.max(BAR_WIDTH, (level ?? 0) * METER_HEIGHT);
        return (
          <View key={index} style={[styles.bar, { backgroundColor, height }]} />
        );
      })}
    </View>
  );
}

/** Dismissing the sheet keeps the recording. Only Discard deletes it. */
export function RecorderSheet({
  discardRecording,
  finishRecording,
  meter,
}: AudioRecording): ReactElement {
  return (
    <BottomSheet
      actions={
        <>
          <Button
            label="Discard"
            onPress={() => void discardRecording()}
            variant="outline"
          />
          <Button
            label="Stop and save"
            onPress={() => void finishRecording()}
          />
        </>
      }
      isOpen={meter !== null}
      isTitleHidden
      onClose={() => void finishRecording()}
      title="Record audio"
    >
      <View style={styles.content}>
        <Badge icon={Mic} label="Recording" tone="danger" />
        <AppText isTabular role="timer" variant="display">
          {formatTimer(meter?.durationMs ?? 0)}
        </AppText>
        <LevelMeter levels={meter?.levels ?? []} />
        <AppText color="textSecondary" isCentered variant="metadata">
          Stops by itself at {formatTimer(MEDIA_LIMITS.audio.maxDurationMs)}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.round, width: BAR_WIDTH },
  content: { alignItems: 'center', gap: spacing.md },
  meter: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: BAR_WIDTH,
    height: METER_HEIGHT,
  },
});
