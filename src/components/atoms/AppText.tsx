import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALES,
  typography,
  useTheme,
  type ColorName,
  type TextVariant,
  type Tone,
} from '@/assets/theme';

interface AppTextProps extends TextProps {
  color?: ColorName;
  isCentered?: boolean;
  /** Equal-width digits, for timers and counts. */
  isTabular?: boolean;
  /** Takes precedence over `color`. */
  tone?: Tone;
  variant?: TextVariant;
}

export function AppText({
  color = 'text',
  isCentered,
  isTabular,
  style,
  tone,
  variant = 'body',
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        typography[variant],
        { color: tone ? tones[tone].color : colors[color] },
        variant !== 'body' && styles.leftAligned,
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  // Natural alignment would move a right-to-left name away from its subtitle.
  // Body text keeps it, for right-to-left paragraphs.
  leftAligned: { textAlign: 'left' },
  tabular: { fontVariant: ['tabular-nums'] },
});
