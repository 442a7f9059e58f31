import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, useTheme, type Tone } from '@/assets/theme';

import { useLoopProgress } from './useLoopProgress';

interface HaloIconProps {
  icon: LucideIcon;
  /** A white disc and rings, for a coloured background. */
  isInverse?: boolean;
  /** Reserved for an active alert. */
  isPulsing?: boolean;
  tone?: Tone;
}

const DISC_SIZE = 88;

export function HaloIcon({
  icon: Glyph,
  isInverse,
  isPulsing = false,
  tone = 'accent',
}: HaloIconProps): ReactElement {
  const { colors, tones } = useTheme();
  const { color, fill, tint } = tones[tone];
  const progress = useLoopProgress(900, isPulsing);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + progress.get() * 0.12 }],
  }));
  const size = isInverse ? 152 : 112;
  const ringColor = { backgroundColor: isInverse ? colors.onFill : color };
  return (
    <View
      aria-hidden
      style={[styles.center, styles.halo, { height: size, width: size }]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, styles.center, pulseStyle]}
      >
        <View
          style={[styles.outerRing, ringColor, { height: size, width: size }]}
        />
        {isInverse && <View style={[styles.innerRing, ringColor]} />}
      </Animated.View>
      <View
        style={[
          styles.center,
          styles.disc,
          { backgroundColor: isInverse ? colors.onFill : tint },
        ]}
      >
        <Glyph color={isInverse ? fill : color} size={44} strokeWidth={1.8} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { borderRadius: radii.round, height: DISC_SIZE, width: DISC_SIZE },
  halo: { alignSelf: 'center' },
  innerRing: {
    borderRadius: radii.round,
    height: 120,
    opacity: 0.14,
    position: 'absolute',
    width: 120,
  },
  outerRing: { borderRadius: radii.round, opacity: 0.07, position: 'absolute' },
});
