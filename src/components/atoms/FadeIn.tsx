import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/assets/theme';

interface FadeInProps extends ViewProps {
  /** Added to the vertical position. */
  dragOffset?: SharedValue<number>;
  /** Vertical distance travelled while appearing. */
  offsetY?: number;
}

/** Under reduced motion, `withTiming` jumps to the end value. */
export function FadeIn({
  dragOffset,
  offsetY = 0,
  style,
  ...viewProps
}: FadeInProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: (1 - progress.get()) * offsetY + (dragOffset?.get() ?? 0) },
    ],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
