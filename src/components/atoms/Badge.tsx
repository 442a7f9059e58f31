import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme, type Tone } from '@/assets/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  icon?: LucideIcon;
  /** White, letter-spaced text on the tone's fill. */
  isFilled?: boolean;
  label: string;
  tone?: Tone;
}

export function Badge({
  icon,
  isFilled,
  label,
  tone = 'neutral',
}: BadgeProps): ReactElement {
  const { fill, tint } = useTheme().tones[tone];
  const content = isFilled ? { color: 'onFill' as const } : { tone };
  return (
    <View style={[styles.badge, { backgroundColor: isFilled ? fill : tint }]}>
      {icon && <Icon icon={icon} size={13} {...content} />}
      <AppText
        isTabular
        style={isFilled && styles.filledLabel}
        variant="badge"
        {...content}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.round,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: 5,
  },
  filledLabel: { letterSpacing: 1 },
});
