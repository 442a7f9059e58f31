import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS, radii, useTheme } from '@/assets/theme';

interface SwitchIndicatorProps {
  isLoading?: boolean;
  isOn: boolean;
}

const THUMB_TRAVEL = 20;

/** Draws a switch. The enclosing row is the control. */
export function SwitchIndicator({
  isLoading,
  isOn,
}: SwitchIndicatorProps): ReactElement {
  const { colors, tones } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { backgroundColor: isOn ? tones.accent.fill : colors.controlBorder },
      ]}
    >
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]}
      >
        {isLoading && <ActivityIndicator color={tones.accent.fill} />}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    borderRadius: radii.round,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  track: { borderRadius: radii.round, padding: 3, width: 48 },
});
