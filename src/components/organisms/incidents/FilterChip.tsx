import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, TOUCH_TARGET_SIZE, useTheme } from '@/assets/theme';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import type { Option } from '@/components/molecules/option';
import { OptionSheet } from '@/components/organisms/OptionSheet';

interface FilterChipProps<Value extends string> {
  /** The option that removes the filter. */
  anyLabel: string;
  label: string;
  onChange: (value: Value | undefined) => void;
  options: readonly Option<Value>[];
  value: Value | undefined;
}

export const FILTER_CHIP_HEIGHT = 36;

/** A chip that shows one filter's value and opens its options in a sheet. */
export function FilterChip<Value extends string>({
  anyLabel,
  label,
  onChange,
  options,
  value,
}: FilterChipProps<Value>): ReactElement {
  const { colors, tones } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const { fill } = tones.accent;
  const color = value ? 'onFill' : 'textSecondary';
  return (
    <>
      <Touchable
        label={`${label}, ${selectedLabel ?? anyLabel}`}
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View
          style={[
            styles.chip,
            value
              ? { backgroundColor: fill, borderColor: fill }
              : { borderColor: colors.border },
          ]}
        >
          <AppText
            color={color}
            numberOfLines={1}
            style={styles.label}
            variant="label"
          >
            {selectedLabel ?? label}
          </AppText>
          <Icon color={color} icon={ChevronDown} size={16} />
        </View>
      </Touchable>
      <OptionSheet<Value | ''>
        isOpen={isOpen}
        isSearchable={options.length > 7}
        label={label}
        onChange={(chosenValue) => onChange(chosenValue || undefined)}
        onClose={() => setIsOpen(false)}
        options={[{ label: anyLabel, value: '' }, ...options]}
        value={value ?? ''}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    minHeight: FILTER_CHIP_HEIGHT,
    paddingLeft: 14,
    paddingRight: 10,
  },
  label: { flexShrink: 1 },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
  },
});
