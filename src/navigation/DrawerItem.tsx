import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

interface DrawerItemProps {
  icon: LucideIcon;
  isCurrent?: boolean;
  isLoading?: boolean;
  label: string;
  onPress: () => void;
}

export function DrawerItem({
  icon,
  isCurrent,
  isLoading,
  label,
  onPress,
}: DrawerItemProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Touchable
      aria-busy={isLoading}
      aria-selected={isCurrent}
      disabled={isLoading}
      label={label}
      onPress={onPress}
      style={[styles.item, isCurrent && { backgroundColor: tones.accent.tint }]}
    >
      <Icon
        color={isCurrent ? 'accent' : 'textSecondary'}
        icon={icon}
        size={22}
      />
      <AppText
        color={isCurrent ? 'accent' : 'text'}
        style={styles.label}
        variant="rowTitle"
      >
        {label}
      </AppText>
      {isLoading && <ActivityIndicator color={colors.accent} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    alignItems: 'center',
    borderRadius: radii.input,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg + 1,
  },
  label: { flex: 1 },
});
