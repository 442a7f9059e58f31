import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/assets/theme';

import { Touchable } from './Touchable';

type CardProps = {
  children: ReactNode;
  /** Removes the padding and gap, for content that reaches the edges. */
  isFlush?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Outlines the card. */
  tone?: Tone;
} & (
  { label: string; onPress: () => void } | { label?: never; onPress?: never }
);

export function Card({
  children,
  isFlush,
  label,
  onPress,
  style,
  tone,
}: CardProps): ReactElement {
  const { colors, tones } = useTheme();
  const cardStyle = [
    styles.card,
    !isFlush && styles.padded,
    {
      backgroundColor: colors.surface,
      borderColor: tone ? tones[tone].fill : colors.border,
    },
    style,
  ];
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { gap: spacing.md, padding: spacing.lg },
});
