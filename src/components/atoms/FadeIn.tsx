import { useEffect, useState, type ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/assets/theme';

interface FadeInProps extends ViewProps {
  /** Vertical distance travelled while appearing. */
  offsetY?: number;
}

export function FadeIn({
  offsetY = 0,
  style,
  ...viewProps
}: FadeInProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(
    () => new Animated.Value(isMotionReduced ? 1 : 0),
  );
  useEffect(() => {
    const animation = Animated.timing(progress, {
      duration: MOTION_DURATION_MS,
      toValue: 1,
      useNativeDriver: true,
    });
    animation.start();
    return animation.stop;
  }, [progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [offsetY, 0],
  });
  return (
    <Animated.View
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
