import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '@/assets/theme';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';

import { ListRow } from './ListRow';
import type { Option } from './option';

interface RadioRowProps {
  isSelected: boolean;
  onPress: () => void;
  option: Option;
}

export function RadioRow({
  isSelected,
  onPress,
  option,
}: RadioRowProps): ReactElement {
  return (
    <Touchable
      accessibilityHint={option.description}
      aria-checked={isSelected}
      label={option.label}
      onPress={onPress}
      role="radio"
      style={styles.row}
    >
      <ListRow
        icon={option.icon}
        subtitle={option.description}
        title={option.label}
        tone={isSelected ? 'accent' : 'neutral'}
        trailing={
          <Icon
            color={isSelected ? 'accent' : 'controlBorder'}
            icon={isSelected ? CircleCheck : Circle}
            size={24}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', minHeight: BUTTON_HEIGHT },
});
