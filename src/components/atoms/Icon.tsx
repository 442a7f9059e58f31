import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme, type ColorName, type Tone } from '@/assets/theme';

interface IconProps {
  color?: ColorName;
  icon: LucideIcon;
  size?: number;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the adjacent text or the parent control carries the label. */
export function Icon({
  color = 'text',
  icon: Glyph,
  size = 20,
  tone,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Glyph
      aria-hidden
      color={tone ? tones[tone].color : colors[color]}
      size={size}
      strokeWidth={1.8}
      style={styles.icon}
    />
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
