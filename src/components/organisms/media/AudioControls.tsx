import FastForward from 'lucide-react-native/icons/fast-forward';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Rewind from 'lucide-react-native/icons/rewind';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { HaloIcon } from '@/components/atoms/HaloIcon';
import { Icon } from '@/components/atoms/Icon';
import { IconButton } from '@/components/atoms/IconButton';
import { ProgressBar } from '@/components/atoms/ProgressBar';
import { Touchable } from '@/components/atoms/Touchable';
import type { AudioPlayerHandle, MediaSource } from '@/device/media';
import { useDevice } from '@/hooks/app/useRuntime';
import { formatTimer } from '@/utils/time';

interface AudioControlsProps {
  durationMs: number;
  onError: () => void;
  source: MediaSource;
}

const SKIP_DURATION_MS = 10_000;

export function AudioControls({
  durationMs,
  onError,
  source,
}: AudioControlsProps): ReactElement {
  const { tones } = useTheme();
  const { AudioPlayer } = useDevice();
  const playerRef = useRef<AudioPlayerHandle>(null);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);

  function seekBy(offsetMs: number): void {
    const targetMs = Math.max(0, Math.min(positionMs + offsetMs, durationMs));
    setPositionMs(targetMs);
    playerRef.current?.seekTo(targetMs);
  }

  return (
    <View style={styles.player}>
      <AudioPlayer
        isPlaying={isPlaying}
        onEnd={() => {
          setIsPlaying(false);
          setPositionMs(0);
        }}
        onError={onError}
        onProgress={setPositionMs}
        ref={playerRef}
        source={source}
      />
      <View style={styles.row}>
        <HaloIcon icon={Mic} tone="accent" />
      </View>
      <View style={styles.timeline}>
        <ProgressBar
          label="Playback position"
          progress={durationMs > 0 ? positionMs / durationMs : 0}
        />
        <View style={styles.times}>
          <AppText isTabular variant="metadata">
            {formatTimer(positionMs)}
          </AppText>
          <AppText color="textSecondary" isTabular variant="metadata">
            {formatTimer(durationMs)}
          </AppText>
        </View>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={Rewind}
          label="Back 10 seconds"
          onPress={() => seekBy(-SKIP_DURATION_MS)}
        />
        <Touchable
          label={isPlaying ? 'Pause' : 'Play'}
          onPress={() => setIsPlaying(!isPlaying)}
          style={[styles.playButton, { backgroundColor: tones.accent.fill }]}
        >
          <Icon color="onFill" icon={isPlaying ? Pause : Play} size={28} />
        </Touchable>
        <IconButton
          icon={FastForward}
          label="Forward 10 seconds"
          onPress={() => seekBy(SKIP_DURATION_MS)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  playButton: { borderRadius: radii.round, padding: 18 },
  player: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xl,
    justifyContent: 'center',
  },
  timeline: { gap: spacing.sm },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
