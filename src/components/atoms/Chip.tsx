import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Omit<ComponentProps<typeof Touchable>, 'style'> {
  icon?: LucideIcon;
  isSelected: boolean;
  /** The visible text. Defaults to `label`. */
  text?: string;
  trailingIcon?: LucideIcon;
}

const CHIP_HEIGHT = 36;

/** The vertical margin by which a row of chips cancels their taller touch targets. */
export const CHIP_ROW_MARGIN = (CHIP_HEIGHT - TOUCH_TARGET_SIZE) / 2;

export function Chip({
  icon,
  isSelected,
  label,
  text = label,
  trailingIcon,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const { fill } = tones.accent;
  const color = isSelected ? 'onFill' : 'textSecondary';
  return (
    <Touchable label={label} style={styles.target} {...touchableProps}>
      <View
        style={[
          styles.chip,
          trailingIcon && styles.withTrailingIcon,
          isSelected
            ? { backgroundColor: fill, borderColor: fill }
            : { borderColor: colors.border },
        ]}
      >
        {icon && <Icon color={color} icon={icon} size={16} />}
        <AppText
          color={color}
          numberOfLines={1}
          style={styles.text}
          variant="label"
        >
          {text}
        </AppText>
        {trailingIcon && <Icon color={color} icon={trailingIcon} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 14,
  },
  target: { justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
  text: { flexShrink: 1 },
  withTrailingIcon: { gap: 4, paddingRight: 10 },
});
