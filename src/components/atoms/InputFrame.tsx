import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, radii, useTheme, type Tone } from '@/assets/theme';

interface InputFrameProps {
  children: ReactNode;
  /** Highlights the border, for focus, an error or a warning. */
  tone?: Tone;
}

export function InputFrame({ children, tone }: InputFrameProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View
      style={[
        styles.frame,
        tone && styles.highlighted,
        {
          backgroundColor: colors.surface,
          borderColor: tone ? tones[tone].color : colors.controlBorder,
        },
      ]}
    >
      {children}
    </View>
  );
}

// Border width and padding always sum to 2, so highlighting does not move the content.
const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: BUTTON_HEIGHT,
    padding: 1,
  },
  highlighted: { borderWidth: 2, padding: 0 },
});
