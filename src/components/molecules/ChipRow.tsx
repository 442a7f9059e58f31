import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Chip, CHIP_ROW_MARGIN } from '@/components/atoms/Chip';

import type { ChoiceProps } from './option';

/** A single-choice filter that scrolls to the screen's edges. */
export function ChipRow<Value extends string>({
  label,
  onChange,
  options,
  value,
}: ChoiceProps<Value>): ReactElement {
  return (
    <ScrollView
      aria-label={label}
      contentContainerStyle={styles.content}
      horizontal
      keyboardShouldPersistTaps="handled"
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {options.map((option) => (
        <Chip
          aria-checked={option.value === value}
          icon={option.icon}
          isSelected={option.value === value}
          key={option.value}
          label={option.label}
          onPress={() => onChange(option.value)}
          role="radio"
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: CHIP_ROW_MARGIN,
  },
});
