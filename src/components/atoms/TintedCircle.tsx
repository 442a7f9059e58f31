import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme, type Tone } from '@/assets/theme';

interface TintedCircleProps {
  children: ReactNode;
  size: number;
  tone: Tone;
}

export function TintedCircle({
  children,
  size,
  tone,
}: TintedCircleProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        { backgroundColor: tones[tone].tint, height: size, width: size },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    borderRadius: radii.round,
    justifyContent: 'center',
  },
});
