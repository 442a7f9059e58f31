import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, radii, spacing, TOUCH_TARGET_SIZE } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

interface ViewfinderButtonProps {
  icon: LucideIcon;
  isLabelHidden?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
  label: string;
  onPress: () => void;
}

/** A button that stays legible over a camera image, in either theme. */
export function ViewfinderButton({
  icon,
  isLabelHidden,
  isOn,
  label,
  onPress,
}: ViewfinderButtonProps): ReactElement {
  const color = isOn ? 'onInverse' : 'onFill';
  return (
    <Touchable
      aria-checked={isOn}
      label={label}
      onPress={onPress}
      role={isOn === undefined ? 'button' : 'switch'}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon color={color} icon={icon} size={20} />
      {!isLabelHidden && (
        <AppText color={color} style={styles.label} variant="label">
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    backgroundColor: darkTheme.colors.scrim,
    borderRadius: radii.round,
    flexDirection: 'row',
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    paddingHorizontal: 14,
  },
  label: { flexShrink: 1 },
  on: { backgroundColor: darkTheme.colors.onFill },
});
