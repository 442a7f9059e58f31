import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE, type ColorName } from '@/assets/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  color?: ColorName;
  icon: LucideIcon;
  isDisabled?: boolean;
  label: string;
  onPress: () => void;
  size?: number;
}

export function IconButton({
  color,
  icon,
  isDisabled,
  label,
  onPress,
  size = 24,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      label={label}
      onPress={onPress}
      style={styles.button}
    >
      <Icon
        color={isDisabled ? 'controlBorder' : color}
        icon={icon}
        size={size}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE,
  },
});
