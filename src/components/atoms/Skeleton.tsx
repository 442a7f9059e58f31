import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii, useTheme } from '@/assets/theme';

import { useLoopProgress } from './useLoopProgress';

interface SkeletonProps {
  height: number;
  radius?: number;
  width?: DimensionValue;
}

export function Skeleton({
  height,
  radius = radii.card,
  width = '100%',
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const progress = useLoopProgress(800);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get() / 2,
  }));
  return (
    <Animated.View
      style={[
        {
          backgroundColor: colors.surfaceRaised,
          borderRadius: radius,
          height,
          width,
        },
        pulseStyle,
      ]}
    />
  );
}
