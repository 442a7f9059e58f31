import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BUTTON_HEIGHT, type Tone } from '@/assets/theme';
import { Icon } from '@/components/atoms/Icon';
import { SwitchIndicator } from '@/components/atoms/SwitchIndicator';
import { Touchable } from '@/components/atoms/Touchable';

import { ListRow } from './ListRow';

interface ToggleRowProps {
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
  isOn: boolean;
  label: string;
  onChange: (isOn: boolean) => void;
  subtitle?: string;
  /** The icon's colour while on. */
  tone?: Tone;
}

export function ToggleRow({
  icon,
  isDisabled = false,
  isLoading = false,
  isOn,
  label,
  onChange,
  subtitle,
  tone = 'accent',
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      accessibilityHint={subtitle}
      aria-busy={isLoading}
      aria-checked={isOn}
      disabled={isDisabled || isLoading}
      label={label}
      onPress={() => {
        onChange(!isOn);
      }}
      role="switch"
      style={styles.row}
    >
      <ListRow
        leading={
          icon && <Icon icon={icon} size={22} tone={isOn ? tone : 'neutral'} />
        }
        subtitle={subtitle}
        title={label}
        trailing={
          <View style={isDisabled && styles.disabled}>
            <SwitchIndicator isLoading={isLoading} isOn={isOn} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.4 },
  row: { justifyContent: 'center', minHeight: BUTTON_HEIGHT },
});
